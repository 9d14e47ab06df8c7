import pytest

from dev.scripted_recognizer import SCRIPTS
from dev.synthetic_speech import synthesize_pcm
from tests.speech.support import STATION, speak_sentences


async def get_analytics(member, room, run_queued_jobs):
    session = await member.get_transcript(room)
    await run_queued_jobs()
    return (await member.account.client.get(f"/sessions/{session['id']}/analytics")).json()


async def test_utterance_that_is_open_at_the_end_is_kept(room, host, join_room, second_server_url):
    guest = await join_room(url=second_server_url)
    await guest.send("room:start-speech", roomId=room["id"])
    await guest.send_audio(room, synthesize_pcm(STATION))

    await host.send("room:end", roomId=room["id"])

    session = await host.get_transcript(room)
    assert [segment["sourceText"] for segment in session["segments"]] == [SCRIPTS["en"][0]]
    await guest.socket.disconnect()


async def test_speakers_who_share_a_name_stay_apart(room, host, join_room):
    namesake = await join_room(display_name="Hana")
    for member in (host, namesake, host):
        await member.type_message(room, "Yes.")

    await host.send("room:end", roomId=room["id"])

    segments = (await host.get_transcript(room))["segments"]
    assert [segment["speakerLabel"] for segment in segments] == ["Hana", "Hana (2)", "Hana"]


async def test_offsets_leave_out_the_time_before_anyone_spoke_or_joined(
    clock, room, host, join_room
):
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
