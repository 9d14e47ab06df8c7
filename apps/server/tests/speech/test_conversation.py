import pytest

from dev.stream_client import StreamEventError, start_stream
from dev.synthetic_speech import create_silence
from tests.speech.support import (
    STATION,
    get_session,
    get_transcript,
    pad_to_seconds,
    record_stream,
    speak_sentences,
)


async def speak_turn(socket, **fields):
    pcm = pad_to_seconds(speak_sentences(STATION), 3)
    return await record_stream(socket, pcm, mode="voice", **fields)


async def type_turn(account, **fields):
    body = {"text": "Buenos días", "sourceLang": "es", "targetLang": "en", **fields}
    return await account.client.post("/speech/turns", json=body)


@pytest.mark.usefixtures("scripted_recognizer")
async def test_turns_of_both_sides_share_one_session_with_a_scripted_recognizer(account, socket):
    session_id = (await speak_turn(socket))["sessionId"]

    await speak_turn(socket, sessionId=session_id, sourceLang="es", targetLang="en")
    await type_turn(account, sessionId=session_id)

    segments = (await get_session(account, session_id))["segments"]
    turns = [(turn["index"], turn["sourceLang"], turn["speakerLabel"]) for turn in segments]
    assert turns == [(0, "en", "1"), (1, "es", "2"), (2, "es", "2")]


async def test_spoken_turns_are_rounded_once_per_session(socket):
    session_id = (await speak_turn(socket))["sessionId"]

    totals = [(await speak_turn(socket, sessionId=session_id))["tokensUsed"] for _ in range(2)]

    assert totals == [1, 2]


async def test_silent_turn_keeps_the_conversation(account, socket):
    session_id = (await speak_turn(socket))["sessionId"]

    ended = await record_stream(socket, create_silence(4), mode="voice", sessionId=session_id)

    assert (ended["sessionId"], ended["segmentCount"], ended["tokensUsed"]) == (session_id, 0, 1)


async def test_new_turn_ends_the_turn_of_a_lost_connection(account, socket, connect_socket):
    abandoned = await start_stream(socket, mode="voice")

    await speak_turn(await connect_socket(account), sessionId=abandoned.session_id)

    assert await account.get_balance() == 35_000 - 1


async def test_typed_turn_starts_a_conversation(account):
    turn = (await type_turn(account)).json()

    assert turn["segment"]["translatedText"].lower() == "good morning"
    assert (await get_session(account, turn["sessionId"]))["mode"] == "voice"


async def test_typed_turn_cannot_join_another_users_conversation(account, sign_in):
    session_id = (await type_turn(account)).json()["sessionId"]
    other_account = await sign_in()

    response = await type_turn(other_account, sessionId=session_id)

    assert (response.status_code, await other_account.get_balance()) == (404, 35_000)
    assert await get_transcript(account, session_id) == ["Buenos días"]


async def test_spoken_turn_cannot_join_another_users_conversation(sign_in, socket):
    session_id = (await type_turn(await sign_in())).json()["sessionId"]

    with pytest.raises(StreamEventError, match="not_found"):
        await start_stream(socket, mode="voice", sessionId=session_id)


@pytest.mark.parametrize("text", ["   ", "a" * 5_001], ids=["blank", "too_long"])
async def test_invalid_typed_turn_is_refused(account, text):
    assert (await type_turn(account, text=text)).status_code == 422
