import asyncio

import pytest

from dev.stream_client import StreamEventError, call_event, start_stream
from dev.synthetic_speech import create_fan_noise, create_silence, split_chunks, synthesize_pcm
from tests.speech.support import (
    CHEST_PAIN,
    DINNER,
    STATION,
    CrashingRecognizer,
    get_final_segments,
    get_session,
    get_transcript,
    record_stream,
    speak_sentences,
)
from tolka.engines.recognition.capacity import StreamCapacity

TWO_VOICES = [
    ("Good morning, how was your trip to London?", "rms"),
    ("It was wonderful, thank you for asking.", "slt"),
    ("The meeting starts in the large room upstairs.", "rms"),
]


def speak_in_two_voices():
    return b"".join(speak_sentences(text, voice=voice) for text, voice in TWO_VOICES)


@pytest.fixture
def single_stream_capacity(replace_providers):
    capacity = StreamCapacity(
        thread_count=1, streams_per_thread=1, max_streams_per_owner=1, update_interval_seconds=1
    )
    replace_providers(stream_capacity=capacity)


async def test_spoken_sentence_is_translated(socket):
    await record_stream(socket, speak_sentences(STATION))

    [segment] = get_final_segments(socket)
    assert segment["sourceText"] == STATION
    assert "tren" in segment["translatedText"]


async def test_stopped_stream_is_saved_as_a_session(account, socket):
    ended = await record_stream(socket, speak_sentences(CHEST_PAIN, STATION))

    session = await get_session(account, ended["sessionId"])
    assert (session["mode"], session["status"]) == ("stream", "done")
    assert session["segments"] == get_final_segments(socket)


async def test_partial_caption_arrives_before_the_utterance_ends(socket):
    stream = await start_stream(socket)

    await stream.send_audio(synthesize_pcm(DINNER)[:40_000], chunk_bytes=32_000)

    [partial, *_] = await socket.wait_for_events("stream:partial")
    assert partial["text"].startswith("We need")
    assert socket.received["stream:final"] == []


async def test_transcription_has_no_translation(socket):
    await record_stream(socket, speak_sentences(STATION), mode="transcription", targetLang=None)

    [segment] = get_final_segments(socket)
    assert (segment["sourceText"], segment["translatedText"]) == (STATION, "")


@pytest.mark.parametrize("create_audio", [create_silence, create_fan_noise])
async def test_30_seconds_without_speech_give_no_text(socket, create_audio):
    ended = await record_stream(socket, create_audio(30))

    assert socket.received["stream:partial"] == socket.received["stream:final"] == []
    assert ended["sessionId"] is None


async def test_word_at_0_ms_is_kept(socket):
    # flite starts with 180 ms of silence.
    pcm = synthesize_pcm("No, don't take it.")[180 * 32 :]

    await record_stream(socket, pcm)

    assert get_final_segments(socket)[0]["sourceText"].startswith("No")


async def test_two_users_speaking_at_once_each_get_their_own_transcript(sign_in, connect_socket):
    scripts = [[CHEST_PAIN, DINNER], [STATION, CHEST_PAIN]]
    sockets = [await connect_socket(await sign_in()) for _ in scripts]

    await asyncio.gather(
        *(
            record_stream(socket, speak_sentences(*script))
            for socket, script in zip(sockets, scripts, strict=True)
        )
    )

    transcripts = [[s["sourceText"] for s in get_final_segments(socket)] for socket in sockets]
    assert transcripts == scripts


async def test_user_cut_off_mid_word_leaves_nothing_in_the_next_transcript(
    socket, sign_in, connect_socket
):
    await record_stream(socket, synthesize_pcm(DINNER)[:30_000])
    next_account = await sign_in()

    ended = await record_stream(await connect_socket(next_account), speak_sentences(STATION))

    assert await get_transcript(next_account, ended["sessionId"]) == [STATION]


async def test_pro_account_gets_speaker_labels(socket):
    await record_stream(socket, speak_in_two_voices())

    assert [segment["speakerLabel"] for segment in get_final_segments(socket)] == ["1", "2", "1"]


async def test_personal_account_gets_no_speaker_labels(sign_in, connect_socket):
    socket = await connect_socket(await sign_in(plan="personal"))

    await record_stream(socket, speak_sentences(STATION))

    assert get_final_segments(socket)[0]["speakerLabel"] is None


async def test_repeated_chunks_are_ignored(account, socket):
    stream = await start_stream(socket)
    for sequence, chunk in enumerate(split_chunks(speak_sentences(STATION), 16_000)):
        await stream.send_audio(chunk)
        await stream.send_chunk(sequence, chunk)

    await stream.stop()

    assert await get_transcript(account, stream.session_id) == [STATION]


async def test_skipped_sequence_number_is_refused(socket):
    stream = await start_stream(socket)

    with pytest.raises(StreamEventError, match="stream_sequence_gap"):
        await stream.send_chunk(1, create_silence(0.1))


async def test_stop_before_the_last_chunk_is_refused(socket):
    stream = await start_stream(socket)

    with pytest.raises(StreamEventError, match="stream_sequence_gap"):
        await call_event(socket, "stream:stop", streamId=stream.stream_id, chunkCount=1)


@pytest.mark.parametrize("audio", ["", "not base64!", "AAAA", "A" * 48_000, 7, None])
async def test_malformed_audio_is_refused(socket, audio):
    stream = await start_stream(socket)

    with pytest.raises(StreamEventError, match="invalid_request"):
        await call_event(socket, "stream:audio", streamId=stream.stream_id, sequence=0, audio=audio)


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"sourceLang": "sw"}, "recognition_unavailable"),
        ({"targetLang": "xx"}, "unsupported_pair"),
        ({"targetLang": "en"}, "same_language"),
        ({"targetLang": None}, "invalid_request"),
    ],
)
async def test_refused_start_leaves_no_session_and_no_charge(account, socket, fields, code):
    balance = await account.get_balance()

    with pytest.raises(StreamEventError, match=code):
        await start_stream(socket, **fields)

    assert await account.get_balance() == balance
    assert (await account.client.get("/sessions")).json()["items"] == []


@pytest.mark.usefixtures("scripted_recognizer")
async def test_healthcare_audio_is_refused_without_an_approved_recognizer(sign_in, connect_socket):
    socket = await connect_socket(await sign_in(account_type="healthcare"))

    with pytest.raises(StreamEventError, match="recognition_not_approved"):
        await start_stream(socket)


async def test_crashed_recognizer_ends_the_stream_without_a_charge(
    account, socket, use_recognizers
):
    use_recognizers(CrashingRecognizer())
    balance = await account.get_balance()
    stream = await start_stream(socket)

    await stream.send_audio(synthesize_pcm(STATION)[:32_000], chunk_bytes=32_000)

    [ended] = await socket.wait_for_events("stream:ended")
    assert ended["reason"] == "engine_failed"
    assert await account.get_balance() == balance


@pytest.mark.usefixtures("single_stream_capacity")
async def test_stream_past_capacity_is_refused(socket, sign_in, connect_socket):
    await start_stream(socket)

    with pytest.raises(StreamEventError, match="speech_capacity_exceeded"):
        await start_stream(await connect_socket(await sign_in()))


@pytest.mark.usefixtures("single_stream_capacity")
async def test_new_start_ends_the_previous_stream_of_the_socket(account, socket):
    previous = await start_stream(socket)
    await previous.send_audio(synthesize_pcm(STATION))

    await start_stream(socket)

    assert (await get_session(account, previous.session_id))["status"] == "done"
