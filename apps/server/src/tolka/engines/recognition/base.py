from typing import Protocol

from tolka.engines.audio import Samples

_UNSPACED_LANGUAGES = frozenset({"ja", "yue", "zh"})


def get_word_separator(language: str) -> str:
    """Return the text between two words or two sentences of `language`, a BCP 47 tag."""
    return "" if language.partition("-")[0] in _UNSPACED_LANGUAGES else " "


class RecognitionError(Exception):
    """Base class of recognition failures. Messages never contain recognised text."""


class UnsupportedSpeechLanguageError(RecognitionError):
    """No installed recogniser serves the language."""


class NoApprovedRecognizerError(RecognitionError):
    """A recogniser serves the language, but none that is approved for healthcare content."""


class RecognitionEngineError(RecognitionError):
    """The engine failed to load or to decode."""


class UtteranceDecoder(Protocol):
    """Decodes one utterance while it grows. A call must end or be cancelled before the next."""

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        """Return the text of `audio`, which is the utterance from its first sample.

        `audio` must contain speech: engines invent words for silence and noise.
        """
        ...


class Recognizer(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def languages(self) -> frozenset[str]:
        """BCP 47 tags."""
        ...

    @property
    def is_saturated(self) -> bool:
        """Whether a decode that starts now would wait for another to finish."""
        ...

    def create_decoder(self, language: str) -> UtteranceDecoder: ...

    async def load(self, language: str) -> None:
        """Load the model for `language` now, so that the first decode does not wait for it."""
        ...

    async def close(self) -> None: ...
