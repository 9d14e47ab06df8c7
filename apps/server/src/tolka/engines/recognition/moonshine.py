import os
import threading
from queue import Empty, LifoQueue

import numpy as np
from moonshine_voice import ModelArch
from moonshine_voice.transcriber import Transcriber
from moonshine_voice.utils import get_assets_path

from tolka.engines.audio import SAMPLE_RATE, SAMPLES_PER_MS, Samples
from tolka.engines.recognition.base import UtteranceDecoder
from tolka.engines.recognition.decoding import DecoderThreadPool, WholeUtteranceDecoder

# Audio that ends in the middle of speech makes the model repeat or invent words. Silence after it
# keeps successive partials in agreement.
_PADDING_SAMPLES = 320 * SAMPLES_PER_MS
# The package initialises its native library on first use, and that step is not thread-safe.
_load_lock = threading.Lock()


def load_transcriber() -> Transcriber:
    # Multi-threaded inference triples the CPU time without decoding faster.
    os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")
    # The built-in voice detector keeps state between calls, which would carry one user's words
    # into the next user's utterance. A threshold of 0 disables it.
    options = {"vad_threshold": 0, "return_audio_data": "false"}
    with _load_lock:
        return Transcriber(get_assets_path() / "tiny-en", ModelArch.TINY, options=options)


def transcribe_audio(transcriber: Transcriber, audio: Samples) -> str:
    transcript = transcriber.transcribe_without_streaming(audio.tolist(), SAMPLE_RATE)
    return " ".join(line.text for line in transcript.lines).strip()


class MoonshineRecognizer:
    """The English model that ships inside `moonshine-voice`."""

    name = "moonshine"
    languages = frozenset({"en"})

    def __init__(self, thread_pool: DecoderThreadPool) -> None:
        self._thread_pool = thread_pool
        # A Transcriber serves one call at a time and takes about 130 MB, so another one is
        # loaded only when all are in use.
        self._idle_transcribers: LifoQueue[Transcriber] = LifoQueue()
        self._is_loaded = False

    @property
    def is_saturated(self) -> bool:
        return self._thread_pool.is_saturated

    def create_decoder(self, language: str) -> UtteranceDecoder:
        return WholeUtteranceDecoder(self._transcribe)

    async def load(self, language: str) -> None:
        if not self._is_loaded:
            await self._transcribe(np.zeros(SAMPLE_RATE // 2, dtype=np.float32))
            self._is_loaded = True

    async def close(self) -> None:
        await self._thread_pool.close()

    async def _transcribe(self, audio: Samples) -> str:
        return await self._thread_pool.run(lambda: self._transcribe_in_thread(audio))

    def _transcribe_in_thread(self, audio: Samples) -> str:
        try:
            transcriber = self._idle_transcribers.get_nowait()
        except Empty:
            transcriber = load_transcriber()
        text = transcribe_audio(transcriber, np.pad(audio, (0, _PADDING_SAMPLES)))
        # Not in a `finally` block: a Transcriber that raised is discarded.
        self._idle_transcribers.put(transcriber)
        return text
