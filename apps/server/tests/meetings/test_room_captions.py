from uuid import uuid4

import pytest

from dev.scripted_recognizer import SCRIPTS
from dev.synthetic_speech import synthesize_pcm
from tests.fixtures.waiting import wait_until
from tests.speech.support import STATION, pad_to_seconds, speak_sentences

THANKS = "Thank you."


@pytest.fixture
def translated_langs(context, monkeypatch):
    """The target language of each call to the translator."""
    translator, target_langs = context.providers.translator, []
    translate_batch = translator.translate_batch

    async def record_call(texts, source_lang, target_lang, options):
        target_langs.append(target_lang)
        return await translate_batch(texts, source_lang, target_lang, options)

    monkeypatch.setattr(translator, "translate_batch", record_call)
    return target_langs


async def fetch_captions(member, room, start_index=0):
    url = f"/meetings/{room['id']}/captions"
    return (await member.account.client.get(url, params={"startIndex": start_index})).json()


async def test_each_participant_reads_a_message_in_their_own_language(room, host, join_room):
    guest = await join_room(language="es")

    await host.type_message(room, THANKS)

    [caption] = await guest.socket.wait_for_events("room:caption")
    assert (caption["speaker"]["name"], caption["lang"]) == ("Hana", "es")
    assert "gracias" in caption["text"].lower()
    assert await host.wait_for_texts("room:caption") == [THANKS]


async def test_message_is_translated_once_per_language(room, host, join_room, translated_langs):
    for language in ("es", "es", "en"):
        await join_room(language=language)

    await host.type_message(room, THANKS)

    assert translated_langs == ["es"]


async def test_sender_pays_once_for_all_languages(room, host, join_room):
    guest = await join_room(language="es", token_balance=10)
    await join_room(language="ca")

    await guest.type_message(room, "Gracias.")

    assert await guest.account.get_balance() == 9


async def test_repeated_message_is_stored_once(room, host):
    message = {"roomId": room["id"], "messageId": str(uuid4()), "text": THANKS}

    await host.send("room:message", **message)
    await host.send("room:message", **message)

    assert len((await fetch_captions(host, room))["items"]) == 1


async def test_speech_reaches_a_listener_on_another_api_instance(
    room, host, join_room, second_server_url
):
    guest = await join_room(language="es", url=second_server_url)

    await host.speak(room, speak_sentences(STATION))

    [caption] = await guest.socket.wait_for_events("room:caption")
    assert caption["sourceText"] == SCRIPTS["en"][0]
    assert caption["text"].startswith("Buenos días")
    await guest.socket.disconnect()


async def test_speech_stops_when_the_tokens_run_out(room, join_room):
    guest = await join_room(token_balance=1)

    await guest.speak(room, pad_to_seconds(speak_sentences(STATION), 10))

    [ended] = await guest.socket.wait_for_events("room:speech-ended")
    assert ended["errorCode"] == "insufficient_tokens"
    assert await guest.account.get_balance() == 0


async def test_late_joiners_share_one_translation_of_earlier_captions(
    room, host, join_room, translated_langs
):
    await host.type_message(room, THANKS)

    pages = [await fetch_captions(await join_room(language="es"), room) for _ in range(2)]

    assert all("gracias" in page["items"][0]["text"].lower() for page in pages)
    assert translated_langs == ["es"]


async def test_catch_up_starts_at_the_given_index(room, host):
    for text in ("One.", "Two."):
        await host.type_message(room, text)

    page = await fetch_captions(host, room, start_index=1)

    assert [caption["text"] for caption in page["items"]] == ["Two."]


async def test_outsider_cannot_fetch_captions(room, connect_member):
    assert (await fetch_captions(await connect_member(), room))["code"] == "not_participant"


async def test_removed_participant_on_another_instance_receives_no_caption(
    context, room, host, join_room, second_server_url
):
    removed, remaining = [await join_room(url=second_server_url) for _ in range(2)]
    await host.send("room:remove", roomId=room["id"], userId=removed.id)

    await host.type_message(room, THANKS)

    await remaining.socket.wait_for_events("room:caption")
    # An ack follows every event that the server sent to this socket before it.
    assert await removed.get_error_code("room:join", code=room["code"]) == "room_removed"
    assert removed.socket.received["room:caption"] == []
    await removed.socket.disconnect()
    await remaining.socket.disconnect()


async def test_healthcare_participant_restricts_every_speaker_to_approved_engines(
    room, host, join_room
):
    await join_room(account_type="healthcare")

    error_code = await host.get_error_code("room:start-speech", roomId=room["id"])

    assert error_code == "recognition_not_approved"


async def test_healthcare_participant_stops_a_running_stream(room, host, join_room):
    await host.send("room:start-speech", roomId=room["id"])

    await join_room(account_type="healthcare")

    [ended] = await wait_until(lambda: host.socket.received["room:speech-ended"])
    assert ended["errorCode"] == "healthcare_participant_joined"


async def test_speech_resumes_on_a_new_socket(room, host, connect_socket):
    await host.send("room:start-speech", roomId=room["id"])
    sequence = (await host.send_audio(room, speak_sentences(STATION)))["checkpointSequence"]
    await host.socket.disconnect()
    host.socket = await connect_socket(host.account)
    await host.send("room:join", code=room["code"])

    await host.send("room:start-speech", roomId=room["id"], firstSequence=sequence)
    await host.send_audio(room, speak_sentences(STATION), sequence)

    await host.send("room:end", roomId=room["id"])
    assert (await host.get_transcript(room))["segmentCount"] == 2


async def test_repeated_chunks_are_captioned_once(room, host):
    await host.send("room:start-speech", roomId=room["id"])

    for _ in range(2):
        await host.send_audio(room, speak_sentences(STATION))

    await host.send("room:stop-speech", roomId=room["id"])
    assert len((await fetch_captions(host, room))["items"]) == 1


async def test_outsider_cannot_send_audio_to_a_room(room, host, connect_member):
    await host.send("room:start-speech", roomId=room["id"])
    non_participant = await connect_member()

    error_code = await non_participant.get_error_code(
        "stream:audio", streamId=room["id"], sequence=0, audio="AAAAAA=="
    )

    assert error_code == "stream_not_attached"


async def test_reconnection_completes_the_utterance_of_a_half_open_socket(
    room, host, connect_member
):
    await host.send("room:start-speech", roomId=room["id"])
    await host.send_audio(room, synthesize_pcm(STATION))
    reconnected = await connect_member(email=host.account.user.email)

    await reconnected.send("room:join", code=room["code"])

    assert await reconnected.wait_for_texts("room:caption") == [SCRIPTS["en"][0]]
    assert host.socket.received["room:speech-ended"] == []


async def test_joining_again_changes_the_language_of_captions(room, host, join_room):
    guest = await join_room(language="en")
    await guest.send("room:join", code=room["code"], language="es")

    await host.type_message(room, THANKS)

    # An ack follows every event that the server sent to this socket before it.
    await guest.socket.wait_for_events("room:caption")
    await guest.send("room:stop-speech", roomId=room["id"])
    assert [caption["lang"] for caption in guest.socket.received["room:caption"]] == ["es"]
