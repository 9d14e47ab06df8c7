from uuid import UUID

import pytest
from sqlmodel import select

from dev.scripted_recognizer import SCRIPTS
from dev.synthetic_speech import synthesize_pcm
from tests.speech.support import STATION, speak_sentences
from tolka.meetings.jobs import delete_saved_captions
from tolka.models.meeting import MeetingCaption

THANKS = "Thank you."


async def get_analytics(member, room, run_queued_jobs):
    session = await member.get_transcript(room)
    await run_queued_jobs()
    return (await member.account.client.get(f"/sessions/{session['id']}/analytics")).json()


async def test_session_names_the_speakers(room, host, join_room):
    guest = await join_room(language="es", display_name="Gil")
    await host.type_message(room, THANKS)
    await guest.type_message(room, "Hola.")

    await host.send("room:end", roomId=room["id"])

    session = await guest.get_transcript(room)
    assert [segment["speakerLabel"] for segment in session["segments"]] == ["Hana", "Gil"]


async def test_session_records_the_language_and_tokens_of_its_owner(room, host, join_room):
    guest = await join_room(language="es")
    await host.type_message(room, THANKS)
    await guest.type_message(room, "Hola.")

    await host.send("room:end", roomId=room["id"])

    session = await guest.get_transcript(room)
    assert (session["mode"], session["targetLang"], session["tokensUsed"]) == ("room", "es", 1)


async def test_session_stops_where_the_participant_left(room, host, join_room):
    guest = await join_room()
    await host.type_message(room, "Before.")
    await guest.send("room:leave", roomId=room["id"])
    await host.type_message(room, "After.")

    session = await guest.get_transcript(room)

    assert [segment["sourceText"] for segment in session["segments"]] == ["Before."]


async def test_caption_log_is_deleted_once_every_session_is_saved(
    context, room, host, run_queued_jobs
):
    await host.type_message(room, THANKS)
    await host.send("room:end", roomId=room["id"])
    await delete_saved_captions(context)
    await run_queued_jobs()

    await delete_saved_captions(context)

    statement = select(MeetingCaption).where(MeetingCaption.meeting_id == UUID(room["id"]))
    async with context.database.read() as db_session:
        assert (await db_session.exec(statement)).all() == []
    assert (await host.get_transcript(room))["segmentCount"] == 1


async def test_healthcare_participant_flags_every_session(room, host, join_room):
    await join_room(account_type="healthcare")
    await host.type_message(room, THANKS)

    await host.send("room:end", roomId=room["id"])

    assert (await host.get_transcript(room))["phi"]


async def test_utterance_that_is_open_at_the_end_is_kept(room, host, join_room, second_server_url):
    guest = await join_room(url=second_server_url)
    await guest.send("room:start-speech", roomId=room["id"])
    await guest.send_audio(room, synthesize_pcm(STATION))

    await host.send("room:end", roomId=room["id"])

    session = await host.get_transcript(room)
    assert [segment["sourceText"] for segment in session["segments"]] == [SCRIPTS["en"][0]]
    await guest.socket.disconnect()


async def test_speakers_with_the_same_name_get_distinct_labels(room, host, join_room):
    same_name_guest = await join_room(display_name="Hana")
    for member in (host, same_name_guest, host):
        await member.type_message(room, "Yes.")

    await host.send("room:end", roomId=room["id"])

    segments = (await host.get_transcript(room))["segments"]
    assert [segment["speakerLabel"] for segment in segments] == ["Hana", "Hana (2)", "Hana"]


async def test_offsets_exclude_the_time_before_anyone_spoke_or_joined(clock, room, host, join_room):
    clock.advance(minutes=5)
    guest = await join_room()
    await guest.type_message(room, "Hello.")

    await guest.send("room:leave", roomId=room["id"])

    assert (await guest.get_transcript(room))["segments"][0]["startMs"] < 60_000


async def test_session_is_analysed_in_any_language(room, host, join_room, run_queued_jobs):
    guest = await join_room(language="ca", plan="pro")
    await host.speak(room, speak_sentences(STATION))
    await guest.type_message(room, "El menjar és excel·lent.")
    await host.send("room:end", roomId=room["id"])

    response = await get_analytics(guest, room, run_queued_jobs)

    assert response["analytics"]["sentiment"] == "positive"


@pytest.fixture
async def personal_guest(room, host, join_room):
    guest = await join_room(plan="personal")
    await host.type_message(room, "Great news.")
    await host.send("room:end", roomId=room["id"])
    return guest


async def test_personal_plan_gets_no_analytics(room, personal_guest, run_queued_jobs):
    assert (await get_analytics(personal_guest, room, run_queued_jobs))["status"] == "locked"


async def test_personal_plan_keeps_the_names_of_speakers(room, personal_guest):
    assert (await personal_guest.get_transcript(room))["segments"][0]["speakerLabel"] == "Hana"
