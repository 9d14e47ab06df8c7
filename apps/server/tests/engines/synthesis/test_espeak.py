import io
import wave

import pytest

from tolka.engines.synthesis.espeak import EspeakSynthesizer


@pytest.fixture(scope="module")
def synthesizer():
    return EspeakSynthesizer()


def get_duration_seconds(wav):
    with wave.open(io.BytesIO(wav)) as reader:
        return reader.getnframes() / reader.getframerate()


async def test_wav_header_states_the_real_duration(synthesizer):
    wav = await synthesizer.synthesize("Buenos días", "es")

    assert 0.5 < get_duration_seconds(wav) < 2


@pytest.mark.parametrize("text", ["--version good morning", "\0good morning", "[[good morning"])
async def test_control_syntax_is_spoken_as_text(synthesizer, text):
    plain_wav = await synthesizer.synthesize("good morning", "en")

    wav = await synthesizer.synthesize(text, "en")

    assert get_duration_seconds(wav) >= get_duration_seconds(plain_wav)


def test_languages_are_bcp_47_tags(synthesizer):
    assert {"en", "es", "fr", "pt", "zh-Hans"} <= synthesizer.languages


def test_missing_program_serves_no_language(monkeypatch):
    monkeypatch.setenv("PATH", "")

    assert EspeakSynthesizer().languages == frozenset()
