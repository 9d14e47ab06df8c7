from datetime import timedelta
from uuid import UUID

import pytest

from dev.providers import create_dev_providers
from dev.stream_client import StreamEventError, start_stream
from dev.synthetic_speech import create_silence, synthesize_pcm
from tests.fixtures.server import serve_app
from tests.fixtures.waiting import wait_until
from tests.speech.support import (
    CHEST_PAIN,
    DINNER,
    STATION,
    get_final_segments,
    get_session,
    get_transcript,
    speak_sentences,
)
from tolka.app import create_app
from tolka.models.speech import SpeechStream
from tolka.speech.jobs import delete_ended_streams, end_expired_streams


@pytest.fixture(scope="module")
async def second_server_url(settings):
    async with serve_app(create_app(settings, create_dev_providers(settings))) as url:
        yield url


@pytest.fixture
async def interrupted_stream(socket):
    """Has delivered CHEST_PAIN, and has sent only the start of STATION."""
    stream = await start_stream(socket)
    await stream.send_audio(speak_sentences(CHEST_PAIN) + speak_sentences(STATION)[:30_000])
    await socket.wait_for_events("stream:final")
    return stream


async def finish_speaking(stream):
    await stream.send_audio(speak_sentences(STATION, DINNER)[30_000:])
    return await stream.stop()


async def load_stream_row(context, stream):
    async with context.database.read() as db_session:
        return await db_session.get(SpeechStream, UUID(stream.stream_id))


async def test_resume_loses_and_duplicates_no_segment(account, interrupted_stream, connect_socket):
    await interrupted_stream.socket.disconnect()

    await interrupted_stream.resume(await connect_socket(account))
    ended = await finish_speaking(interrupted_stream)

    assert await get_transcript(account, ended["sessionId"]) == [CHEST_PAIN, STATION, DINNER]


async def test_resume_on_another_server_loses_and_duplicates_no_segment(
    account, interrupted_stream, connect_socket, second_server_url
):
    await interrupted_stream.resume(await connect_socket(account, second_server_url))
    ended = await finish_speaking(interrupted_stream)

    assert await get_transcript(account, ended["sessionId"]) == [CHEST_PAIN, STATION, DINNER]


async def test_stream_survives_the_shutdown_of_its_server(
    account, socket, connect_socket, settings
):
    async with serve_app(create_app(settings, create_dev_providers(settings))) as url:
        stream = await start_stream(await connect_socket(account, url))
        await stream.send_audio(speak_sentences(CHEST_PAIN, STATION, DINNER))

    await stream.resume(socket)
    await stream.stop()

    assert await get_transcript(account, stream.session_id) == [CHEST_PAIN, STATION, DINNER]


async def test_previous_server_cannot_write_after_a_resume(
    account, socket, interrupted_stream, connect_socket, second_server_url
):
    await interrupted_stream.resume(await connect_socket(account, second_server_url))
    interrupted_stream.socket = socket

    with pytest.raises(StreamEventError, match="stream_not_attached"):
        await interrupted_stream.stop()

    assert await get_transcript(account, interrupted_stream.session_id) == [CHEST_PAIN]


async def test_speaker_labels_continue_after_a_resume(account, interrupted_stream, connect_socket):
    socket = await connect_socket(account)
    await interrupted_stream.resume(socket)

    await interrupted_stream.send_audio(create_silence(1) + speak_sentences(DINNER, voice="slt"))
    await interrupted_stream.stop()

    assert [segment["speakerLabel"] for segment in get_final_segments(socket)] == ["1", "2"]


@pytest.mark.parametrize(("next_index", "expected_texts"), [(0, [CHEST_PAIN]), (1, [])])
async def test_resume_returns_the_missed_segments(
    socket, interrupted_stream, next_index, expected_texts
):
    resumed = await interrupted_stream.resume(socket, next_index)

    assert [segment["sourceText"] for segment in resumed["segments"]] == expected_texts


async def test_resume_after_a_lost_stop_ack_repeats_the_result(socket, interrupted_stream):
    ended = await interrupted_stream.stop()

    assert (await interrupted_stream.resume(socket))["ended"] == ended


async def test_another_user_cannot_resume(interrupted_stream, sign_in, connect_socket):
    with pytest.raises(StreamEventError, match="not_found"):
        await interrupted_stream.resume(await connect_socket(await sign_in()))


async def test_another_socket_cannot_send_audio(interrupted_stream, sign_in, connect_socket):
    interrupted_stream.socket = await connect_socket(await sign_in())

    with pytest.raises(StreamEventError, match="stream_not_attached"):
        await interrupted_stream.send_audio(create_silence(0.1))


async def test_timed_out_stream_is_saved_with_its_open_utterance(
    account, socket, context, monkeypatch
):
    pcm = synthesize_pcm(STATION)
    stream = await start_stream(socket)
    await stream.send_audio(pcm[:-3_200])
    monkeypatch.setattr(context.settings.speech, "resume_timeout", timedelta())

    await stream.send_audio(pcm[-3_200:])
    await socket.disconnect()

    async def is_done():
        return (await get_session(account, stream.session_id))["status"] == "done"

    await wait_until(is_done)
    assert await get_transcript(account, stream.session_id) == [STATION]


async def test_worker_saves_and_settles_the_stream_of_a_crashed_server(
    account, interrupted_stream, context, clock
):
    clock.advance(minutes=1)

    await end_expired_streams(context)

    session = await get_session(account, interrupted_stream.session_id)
    assert (session["status"], session["tokensUsed"], session["segmentCount"]) == ("done", 1, 1)
    assert await account.get_balance() == 35_000 - 1


async def test_worker_does_not_end_a_running_stream(interrupted_stream, context):
    await end_expired_streams(context)

    assert (await interrupted_stream.stop())["reason"] == "stopped"


async def test_deleting_the_session_ends_its_stream(account, socket, interrupted_stream):
    await account.client.delete(f"/sessions/{interrupted_stream.session_id}")

    ended = await interrupted_stream.stop()

    assert (ended["sessionId"], await account.get_balance()) == (None, 35_000 - 1)


async def test_voiceprints_are_erased_when_the_stream_ends(interrupted_stream, context):
    assert (await load_stream_row(context, interrupted_stream)).encrypted_speakers

    await interrupted_stream.stop()

    assert (await load_stream_row(context, interrupted_stream)).encrypted_speakers is None


async def test_ended_stream_is_deleted_after_a_day(interrupted_stream, context, clock):
    await interrupted_stream.stop()
    clock.advance(hours=25)

    await delete_ended_streams(context)

    assert await load_stream_row(context, interrupted_stream) is None
