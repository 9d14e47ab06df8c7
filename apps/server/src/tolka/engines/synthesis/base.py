from typing import Protocol


class SynthesisEngineError(Exception):
    """The engine failed. Messages never contain the text."""


class SpeechSynthesizer(Protocol):
    @property
    def languages(self) -> frozenset[str]:
        """BCP 47 tags."""
        ...

    async def synthesize(self, text: str, language: str) -> bytes:
        """Return a WAV file. `language` must be in `languages`."""
        ...
