"""Builds the speech engines that the settings and the model directory call for."""

from pathlib import Path

from tolka.core.settings.speech import SpeechSettings
from tolka.engines.recognition.base import Recognizer
from tolka.engines.recognition.capacity import StreamCapacity
from tolka.engines.recognition.decoding import DecoderThreadPool
from tolka.engines.recognition.moonshine import MoonshineRecognizer
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.recognition.vosk import VoskRecognizer
from tolka.engines.speakers.base import SpeakerEmbedder
from tolka.engines.speakers.spectral import SpectralSpeakerEmbedder


def create_recognition_router(
    settings: SpeechSettings, models_directory: Path
) -> RecognitionRouter:
    thread_pool = DecoderThreadPool(settings.thread_count)
    recognizers: list[Recognizer] = [MoonshineRecognizer(thread_pool)]
    if settings.whisper_url:
        # Imported on demand: the OpenAI client takes about a second to import.
        from tolka.engines.recognition.whisper import WhisperServerRecognizer

        recognizers.append(
            WhisperServerRecognizer(
                settings.whisper_url,
                api_key=settings.whisper_api_key.get_secret_value(),
                model=settings.whisper_model,
                concurrency=settings.whisper_concurrency,
            )
        )
    recognizers.append(
        VoskRecognizer(models_directory / "vosk", thread_pool, settings.vosk_memory_limit_mb)
    )
    return RecognitionRouter(recognizers, settings.approved_engines)


def create_stream_capacity(settings: SpeechSettings) -> StreamCapacity:
    return StreamCapacity(
        thread_count=settings.thread_count,
        streams_per_thread=settings.streams_per_thread,
        max_streams_per_owner=settings.max_streams_per_user,
        update_interval_seconds=settings.update_interval.total_seconds(),
    )


def create_speaker_embedder(models_directory: Path) -> SpeakerEmbedder:
    model_path = models_directory / "speakers" / "campplus.onnx"
    if not model_path.is_file():
        return SpectralSpeakerEmbedder()
    # Imported on demand: sherpa-onnx loads its own copy of ONNX Runtime.
    from tolka.engines.speakers.neural import NeuralSpeakerEmbedder

    return NeuralSpeakerEmbedder(model_path)
