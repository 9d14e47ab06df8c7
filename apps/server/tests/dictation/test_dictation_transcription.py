import re

import pytest

from dev.scripted_recognizer import ScriptedRecognizer
from dev.synthetic_speech import create_fan_noise, create_silence, synthesize_pcm
from tests.speech.support import CrashingRecognizer
from tolka.engines.recognition.router import RecognitionRouter


def create_recording(seconds):
    return synthesize_pcm("We need some milk.").ljust(len(create_silence(seconds)), b"\0")


def create_two_utterances():
    first, second = synthesize_pcm("We need some milk."), synthesize_pcm("I will be home late.")
    return first + create_silence(2) + second


async def test_every_utterance_of_a_recording_is_transcribed(bubble):
    text = (await bubble.dictate(create_two_utterances())).json()["text"]

    assert re.sub(r"[.,]", "", text.lower()) == "we need some milk i will be home late"


async def test_chinese_utterances_are_joined_without_a_space(enable_bubble, replace_providers):
    recognizer = ScriptedRecognizer({"zh": ["你好。", "再见。"]})
    replace_providers(recognition=RecognitionRouter([recognizer]))
    bubble = await enable_bubble(language="zh")

    assert (await bubble.dictate(create_two_utterances())).json()["text"] == "你好。再见。"


@pytest.mark.parametrize(("seconds", "expected_cost"), [(6, 1), (6.1, 2), (60, 10)])
async def test_each_started_six_seconds_cost_one_token(enable_bubble, seconds, expected_cost):
    bubble = await enable_bubble(token_balance=100)

    response = await bubble.dictate(create_recording(seconds))

    assert response.json()["tokensUsed"] == expected_cost
    assert await bubble.account.get_balance() == 100 - expected_cost


async def test_dictation_leaves_a_ledger_entry_and_no_session(bubble):
    await bubble.dictate()

    entry = (await bubble.account.list_ledger_entries())[0]
    assert (entry["mode"], entry["delta"], entry["sessionId"]) == ("dictation", -1, None)
    assert (await bubble.account.client.get("/sessions")).json()["items"] == []


async def test_noise_gives_no_text_and_costs_nothing(enable_bubble):
    bubble = await enable_bubble(token_balance=100)

    response = await bubble.dictate(create_fan_noise(10))

    assert response.json() == {"text": "", "tokensUsed": 0}
    assert await bubble.account.get_balance() == 100


async def test_balance_below_the_cost_is_refused(enable_bubble):
    bubble = await enable_bubble(token_balance=1)

    response = await bubble.dictate(create_recording(7))

    assert (response.status_code, response.json()["code"]) == (402, "insufficient_tokens")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(0, 422), (3_201, 422), (len(create_silence(60)) + 2, 413)]
)
async def test_invalid_recording_is_refused_without_a_charge(
    enable_bubble, byte_count, expected_status
):
    bubble = await enable_bubble(token_balance=100)

    response = await bubble.dictate(b"\x01" * byte_count)

    assert response.status_code == expected_status
    assert await bubble.account.get_balance() == 100


async def test_recognizer_failure_is_refunded(enable_bubble, replace_providers):
    replace_providers(recognition=RecognitionRouter([CrashingRecognizer()]))
    bubble = await enable_bubble(token_balance=100)

    response = await bubble.dictate()

    assert (response.status_code, response.json()["code"]) == (503, "recognition_failed")
    assert await bubble.account.get_balance() == 100


async def test_healthcare_audio_needs_an_approved_recognizer(enable_bubble, replace_providers):
    replace_providers(recognition=RecognitionRouter([ScriptedRecognizer({"en": ["Hello."]})]))
    bubble = await enable_bubble(account_type="healthcare")

    response = await bubble.dictate()

    assert (response.status_code, response.json()["code"]) == (403, "recognition_not_approved")
