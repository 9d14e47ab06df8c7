from collections.abc import Mapping, Sequence
from typing import NamedTuple, Protocol

from tolka.engines.languages import ModelDirection


class LanguagePair(NamedTuple):
    source: str
    target: str

    def __str__(self) -> str:
        return f"{self.source} to {self.target}"


class UnsupportedPairError(Exception):
    """No installed engine serves the pair, directly or through a pivot language."""


class NoApprovedEngineError(UnsupportedPairError):
    """The pair is served only by engines that are not approved."""


class TranslationEngineError(Exception):
    """An engine crashed, timed out or returned nothing. The message never contains user text."""


class TranslationEngine(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def pairs(self) -> Mapping[LanguagePair, float]:
        """The installed pairs, each with a quality between 0 and 1 that ranks the routes."""

    async def translate_sentences(self, sentences: Sequence[str], pair: LanguagePair) -> list[str]:
        """Return one output for each single-line input, or raise `TranslationEngineError`."""

    async def close(self) -> None: ...


def get_model_pair(language: str, direction: ModelDirection) -> LanguagePair:
    if direction == "from_english":
        return LanguagePair("en", language)
    return LanguagePair(language, "en")
