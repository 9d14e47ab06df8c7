"""Scripted captions. `SCRIPTED_CAPTIONS=en,es npm run dev` replays them for these languages.

Only the recogniser is replaced, so the Socket.IO events, faults and metering are the real ones.
"""

import os
from collections.abc import Iterator, Mapping, Sequence
from itertools import cycle

from tolka.engines.audio import SAMPLE_RATE, Samples
from tolka.engines.recognition.base import UtteranceDecoder
from tolka.engines.recognition.router import RecognitionRouter

_WORDS_PER_SECOND = 3

SCRIPTS = {
    "en": (
        "Good morning, where is the station?",
        "The train leaves at nine.",
        "Thank you very much for your help.",
    ),
    "es": (
        "Buenos días, ¿dónde está la estación?",
        "El tren sale a las nueve.",
        "Muchas gracias por su ayuda.",
    ),
}


class ScriptedRecognizer:
    """Answers each utterance with the next line of its language's script, whatever was said."""

    name = "scripted"
    is_saturated = False

    def __init__(self, scripts: Mapping[str, Sequence[str]]) -> None:
        self.languages = frozenset(scripts)
        self._lines: dict[str, Iterator[str]] = {
            language: cycle(lines) for language, lines in scripts.items()
        }

    def create_decoder(self, language: str) -> UtteranceDecoder:
        return _ScriptedDecoder(next(self._lines[language]))

    async def load(self, language: str) -> None:
        """There is no model."""

    async def close(self) -> None:
        """There is nothing to release."""


class _ScriptedDecoder:
    def __init__(self, line: str) -> None:
        self._line = line

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        if is_final:
            return self._line
        word_count = len(audio) * _WORDS_PER_SECOND // SAMPLE_RATE
        return " ".join(self._line.split()[:word_count])


def add_scripted_captions(router: RecognitionRouter) -> RecognitionRouter:
    """Return a router that approves every recogniser and prefers the scripts that are enabled."""
    languages = os.environ.get("SCRIPTED_CAPTIONS", "").replace(",", " ").split()
    scripted = ScriptedRecognizer({language: SCRIPTS[language] for language in languages})
    recognizers = [scripted, *router.recognizers]
    return RecognitionRouter(recognizers, [recognizer.name for recognizer in recognizers])
