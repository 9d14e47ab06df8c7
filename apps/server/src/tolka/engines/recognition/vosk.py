import json
import threading
from collections import OrderedDict
from collections.abc import Callable
from pathlib import Path

from vosk import KaldiRecognizer, Model, SetLogLevel

from tolka.engines.audio import SAMPLE_RATE, Samples, encode_pcm
from tolka.engines.recognition.base import UtteranceDecoder, get_word_separator
from tolka.engines.recognition.decoding import DecoderThreadPool

# A 40 MB model occupies about 300 MB once loaded.
_MEMORY_OVERHEAD_BYTES = 230 * 2**20


class VoskRecognizer:
    """Serves each language that has a model in `<model_directory>/<BCP 47 tag>/`."""

    name = "vosk"

    def __init__(
        self, model_directory: Path, thread_pool: DecoderThreadPool, memory_limit_mb: int
    ) -> None:
        SetLogLevel(-1)
        self.languages = frozenset(
            path.name for path in model_directory.glob("[a-z]*") if path.is_dir()
        )
        self._model_directory = model_directory
        self._thread_pool = thread_pool
        self._memory_limit_bytes = memory_limit_mb * 2**20
        self._models: OrderedDict[str, Model] = OrderedDict()
        self._lock = threading.Lock()

    @property
    def is_saturated(self) -> bool:
        return self._thread_pool.is_saturated

    @property
    def loaded_languages(self) -> list[str]:
        return list(self._models)

    def create_decoder(self, language: str) -> UtteranceDecoder:
        # Vosk separates words with spaces in every language.
        separator = get_word_separator(language)
        return _IncrementalDecoder(lambda: self._get_model(language), self._thread_pool, separator)

    async def load(self, language: str) -> None:
        await self._thread_pool.run(lambda: self._get_model(language))

    async def close(self) -> None:
        await self._thread_pool.close()

    def _get_model(self, language: str) -> Model:
        with self._lock:
            if language not in self._models:
                self._evict_models(self._estimate_memory(language))
                self._models[language] = Model(str(self._model_directory / language))
            self._models.move_to_end(language)
            return self._models[language]

    def _evict_models(self, required_bytes: int) -> None:
        # Vosk counts references, so a decoder that still uses an evicted model keeps it alive.
        available_bytes = self._memory_limit_bytes - required_bytes
        while self._models and sum(map(self._estimate_memory, self._models)) > available_bytes:
            self._models.popitem(last=False)

    def _estimate_memory(self, language: str) -> int:
        paths = (self._model_directory / language).rglob("*")
        return _MEMORY_OVERHEAD_BYTES + sum(path.stat().st_size for path in paths)


class _IncrementalDecoder:
    def __init__(
        self, get_model: Callable[[], Model], thread_pool: DecoderThreadPool, separator: str
    ) -> None:
        self._get_model = get_model
        self._thread_pool = thread_pool
        self._separator = separator
        self._recognizer: KaldiRecognizer | None = None
        self._accepted_sample_count = 0
        self._completed_words: list[str] = []
        # The thread of a cancelled call may still be running.
        self._lock = threading.Lock()

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        def decode_exclusively() -> str:
            with self._lock:
                return self._decode_in_thread(audio, is_final)

        return await self._thread_pool.run(decode_exclusively)

    def _decode_in_thread(self, audio: Samples, is_final: bool) -> str:
        # An over-long utterance is cut at an earlier pause, so `audio` can shrink.
        if self._recognizer is None or len(audio) < self._accepted_sample_count:
            self._recognizer = KaldiRecognizer(self._get_model(), SAMPLE_RATE)
            self._accepted_sample_count = 0
            self._completed_words = []

        new_pcm = encode_pcm(audio[self._accepted_sample_count :])
        self._accepted_sample_count = len(audio)
        has_reached_endpoint = self._recognizer.AcceptWaveform(new_pcm)
        if has_reached_endpoint:
            self._completed_words += json.loads(self._recognizer.Result())["text"].split()

        if is_final:
            open_text = json.loads(self._recognizer.FinalResult())["text"]
        else:
            open_text = json.loads(self._recognizer.PartialResult()).get("partial", "")
        return self._separator.join([*self._completed_words, *open_text.split()])
