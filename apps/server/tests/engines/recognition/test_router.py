import numpy as np
import pytest

from dev.scripted_recognizer import ScriptedRecognizer
from tests.speech.support import CrashingRecognizer
from tolka.engines.recognition.base import (
    NoApprovedRecognizerError,
    RecognitionEngineError,
    UnsupportedSpeechLanguageError,
)
from tolka.engines.recognition.router import RecognitionRouter

AUDIO = np.zeros(16_000, dtype=np.float32)


def create_router(approved_names=()):
    crashing = CrashingRecognizer(["es", "fr"])
    return RecognitionRouter([crashing, ScriptedRecognizer({"es": ["hola"]})], approved_names)


async def test_route_falls_back_to_the_next_recognizer():
    assert await create_router().select_route("es").decode(AUDIO, is_final=True) == "hola"


async def test_route_raises_when_its_last_recognizer_fails():
    with pytest.raises(RecognitionEngineError):
        await create_router().select_route("fr").decode(AUDIO, is_final=True)


async def test_approved_route_never_falls_back_to_an_unapproved_recognizer():
    route = create_router(["crashing"]).select_route("es", approved_only=True)

    with pytest.raises(RecognitionEngineError):
        await route.decode(AUDIO, is_final=True)


def test_language_without_an_approved_recognizer_is_refused():
    with pytest.raises(NoApprovedRecognizerError):
        create_router(["scripted"]).select_route("fr", approved_only=True)


def test_language_without_a_recognizer_is_refused():
    with pytest.raises(UnsupportedSpeechLanguageError):
        create_router().select_route("de")
