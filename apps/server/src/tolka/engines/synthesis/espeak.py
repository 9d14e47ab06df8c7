import asyncio
import io
import os
import shutil
import subprocess
import wave

import structlog

from tolka.engines.audio import encode_wav
from tolka.engines.synthesis.base import SynthesisEngineError

logger = structlog.get_logger()

_PROGRAM = "espeak-ng"
_TIMEOUT_SECONDS = 10
_WORDS_PER_MINUTE = 160
_VOICES_BY_TAG = {"en": "en-us", "fr": "fr-fr", "pt": "pt-br", "zh-Hans": "cmn", "zh-Hant": "cmn"}
# The Japanese voice cannot read kanji, and says "Chinese letter" for each one.
_UNUSABLE_VOICES = frozenset({"ja"})


def _list_voices() -> dict[str, str]:
    """Map BCP 47 tags to installed voices."""
    if shutil.which(_PROGRAM) is None:
        logger.warning("engine_unavailable", engine=_PROGRAM)
        return {}
    listing = subprocess.run([_PROGRAM, "--voices"], capture_output=True, text=True, check=True)
    installed = {row.split()[1] for row in listing.stdout.splitlines()[1:]} - _UNUSABLE_VOICES
    base_voices = {voice: voice for voice in installed if "-" not in voice}
    return base_voices | {tag: voice for tag, voice in _VOICES_BY_TAG.items() if voice in installed}


class EspeakSynthesizer:
    def __init__(self) -> None:
        self._voices = _list_voices()
        self.languages = frozenset(self._voices)
        self._process_limit = asyncio.Semaphore(os.cpu_count() or 1)

    async def synthesize(self, text: str, language: str) -> bytes:
        async with self._process_limit:
            return await asyncio.to_thread(_run_espeak, text, self._voices[language])


def _run_espeak(text: str, voice: str) -> bytes:
    # espeak-ng reads control characters as commands, and text after "[[" as phoneme codes.
    plain_text = "".join(" " if char < " " or char in "[]" else char for char in text)
    # The text goes through stdin, where it cannot be an option or appear in a process listing.
    command = [
        _PROGRAM,
        "-v",
        voice,
        "-s",
        str(_WORDS_PER_MINUTE),
        "-b",
        "1",
        "--stdin",
        "--stdout",
    ]
    try:
        output = subprocess.run(
            command,
            input=f"{plain_text}\n".encode(),
            capture_output=True,
            check=True,
            timeout=_TIMEOUT_SECONDS,
        ).stdout
        # The header on stdout holds a placeholder length, which players reject.
        with wave.open(io.BytesIO(output)) as reader:
            return encode_wav(reader.readframes(len(output)), reader.getframerate())
    except (OSError, EOFError, subprocess.SubprocessError, wave.Error) as error:
        raise SynthesisEngineError(
            f"{_PROGRAM} voice={voice} raised {type(error).__name__}"
        ) from None
