from collections.abc import Collection, Sequence

import structlog

from tolka.engines.audio import Samples
from tolka.engines.recognition.base import (
    NoApprovedRecognizerError,
    RecognitionEngineError,
    Recognizer,
    UnsupportedSpeechLanguageError,
    UtteranceDecoder,
)

logger = structlog.get_logger()


class RecognitionRouter:
    """Selects recognisers by language. `recognizers` is ordered best first."""

    def __init__(
        self, recognizers: Sequence[Recognizer], approved_names: Collection[str] = ()
    ) -> None:
        self.recognizers = list(recognizers)
        self._approved = [engine for engine in recognizers if engine.name in approved_names]

    @property
    def languages(self) -> frozenset[str]:
        return self.get_languages()

    def get_languages(self, *, approved_only: bool = False) -> frozenset[str]:
        recognizers = self._approved if approved_only else self.recognizers
        return frozenset(language for engine in recognizers for language in engine.languages)

    def select_route(self, language: str, *, approved_only: bool = False) -> "RecognitionRoute":
        if language not in self.languages:
            raise UnsupportedSpeechLanguageError(f"No recogniser serves language={language}")
        recognizers = self._approved if approved_only else self.recognizers
        candidates = [engine for engine in recognizers if language in engine.languages]
        if not candidates:
            raise NoApprovedRecognizerError(f"No approved recogniser serves language={language}")
        return RecognitionRoute(language, candidates)

    async def close(self) -> None:
        for recognizer in self.recognizers:
            await recognizer.close()


class RecognitionRoute:
    """One stream's recognisers. After a failure the stream stays on the next one."""

    def __init__(self, language: str, candidates: Sequence[Recognizer]) -> None:
        self.language = language
        self._candidates = list(candidates)
        self._decoder: UtteranceDecoder | None = None

    @property
    def engine_name(self) -> str:
        return self._candidates[0].name

    @property
    def is_saturated(self) -> bool:
        return self._candidates[0].is_saturated

    async def load(self) -> None:
        while True:
            try:
                return await self._candidates[0].load(self.language)
            except RecognitionEngineError as error:
                self._select_next_recognizer(error)

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        """Decode the open utterance. The call after a final one starts a new utterance."""
        while True:
            decoder = self._decoder or self._candidates[0].create_decoder(self.language)
            self._decoder = None if is_final else decoder
            try:
                return await decoder.decode(audio, is_final=is_final)
            except RecognitionEngineError as error:
                self._select_next_recognizer(error)

    def _select_next_recognizer(self, error: RecognitionEngineError) -> None:
        logger.warning("recognizer_failed", engine=self.engine_name)
        self._decoder = None
        if len(self._candidates) == 1:
            raise error
        del self._candidates[0]
