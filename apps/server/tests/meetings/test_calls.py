import wave
from datetime import UTC, datetime
from uuid import UUID

import pytest
from aiortc import RTCConfiguration, RTCPeerConnection, RTCSessionDescription
from aiortc.contrib.media import MediaPlayer

from dev.scripted_recognizer import SCRIPTS
from dev.synthetic_speech import create_silence
from tests.fixtures.waiting import wait_until
from tests.speech.support import STATION, get_final_segments, record_stream, speak_sentences
from tolka.calls.ice import build_ice_configuration
from tolka.calls.jobs import close_disconnected_calls, close_unanswered_calls
from tolka.contacts.service import link_users
from tolka.core.settings.calls import CallSettings

OFFER = {"type": "offer", "sdp": "v=0", "offerNumber": 1}


def build_start(callee):
    return {"calleeId": callee.id, "hasVideo": False, "language": "en"}


async def start_call(caller, callee):
    return await caller.send("call:start", **build_start(callee))


async def establish_call(caller, callee):
    call = await start_call(caller, callee)
    return await callee.send("call:accept", callId=call["id"], language="es")


async def connect_uplink(member, call, peer):
    offer = peer.localDescription.sdp
    answer = await member.send("call:start-speech", callId=call["id"], sdp=offer)
    await peer.setRemoteDescription(RTCSessionDescription(answer["sdp"], "answer"))


async def wait_for_status(member, status):
    states = member.socket.received["call:state"]
    return await wait_until(lambda: [state for state in states if state["status"] == status])


async def list_calls(member):
    return (await member.account.client.get("/calls")).json()


@pytest.fixture
async def microphone_peer(tmp_path):
    """A send-only peer connection that has made its offer, and plays one sentence."""
    path = str(tmp_path / "microphone.wav")
    with wave.open(path, "wb") as writer:
        writer.setparams((1, 2, 16_000, 0, "NONE", ""))
        writer.writeframes(speak_sentences(STATION) + create_silence(30))
    peer, player = RTCPeerConnection(RTCConfiguration([])), MediaPlayer(path)
    peer.addTransceiver(player.audio, "sendonly")
    await peer.setLocalDescription(await peer.createOffer())
    yield peer
    player.audio.stop()
    await peer.close()


async def test_call_rings_on_every_device_of_the_callee(connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    second_device = await connect_member(email=callee.account.user.email)

    call = await start_call(caller, callee)

    assert await wait_for_status(callee, "ringing") == [call]
    assert await wait_for_status(second_device, "ringing") == [call]


async def test_only_one_device_can_accept(connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    second_device = await connect_member(email=callee.account.user.email)
    call = await establish_call(caller, callee)

    refusal = await second_device.get_refusal("call:accept", callId=call["id"], language="es")

    assert refusal == "call_unavailable"


async def test_caller_learns_of_a_decline(connect_contacts):
    caller, callee = await connect_contacts()
    call = await start_call(caller, callee)

    await callee.send("call:decline", callId=call["id"])

    assert await wait_for_status(caller, "declined")


async def test_callee_in_a_call_is_busy(context, connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    await establish_call(caller, callee)
    third = await connect_member()
    async with context.database.begin() as db_session:
        await link_users(db_session, context, third.account.user, callee.account.user)

    assert (await start_call(third, callee))["status"] == "busy"


async def test_unanswered_call_is_missed(context, clock, connect_contacts):
    caller, callee = await connect_contacts()
    await start_call(caller, callee)

    clock.advance(seconds=46)
    await close_unanswered_calls(context)

    calls = await list_calls(callee)
    assert (calls["items"][0]["status"], calls["unseenCount"]) == ("missed", 1)


async def test_missed_call_can_be_marked_seen(connect_contacts):
    caller, callee = await connect_contacts()
    await caller.send("call:end", callId=(await start_call(caller, callee))["id"])

    await callee.account.client.post("/calls/seen")

    assert (await list_calls(callee))["unseenCount"] == 0


async def test_blocked_contact_cannot_ring(connect_contacts):
    caller, callee = await connect_contacts()
    await callee.account.client.put(f"/contacts/blocks/{caller.id}")

    assert await caller.get_refusal("call:start", **build_start(callee)) == "not_reachable"


async def test_signal_reaches_the_peer_on_another_api_instance(connect_contacts, second_server_url):
    caller, callee = await connect_contacts(callee_url=second_server_url)
    call = await establish_call(caller, callee)

    await caller.send("call:signal", callId=call["id"], signal=OFFER)

    signals = await callee.socket.wait_for_events("call:signal")
    assert signals == [{"callId": call["id"], "signal": OFFER}]
    await callee.socket.disconnect()


async def test_outsider_cannot_signal(connect_contacts, connect_member):
    call = await establish_call(*await connect_contacts())
    outsider = await connect_member()

    refusal = await outsider.get_refusal("call:signal", callId=call["id"], signal=OFFER)

    assert refusal == "not_participant"


async def test_resumed_socket_receives_signals(connect_contacts, connect_socket):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)
    await callee.socket.disconnect()
    callee.socket = await connect_socket(callee.account)

    await callee.send("call:resume", callId=call["id"])

    await caller.send("call:signal", callId=call["id"], signal=OFFER)
    assert await callee.socket.wait_for_events("call:signal")


async def test_call_ends_when_a_lease_expires(context, clock, connect_contacts):
    caller, callee = await connect_contacts()
    await establish_call(caller, callee)
    await callee.socket.disconnect()

    clock.advance(minutes=2)
    await close_disconnected_calls(context)

    assert await wait_for_status(caller, "ended")


async def test_same_sockets_can_call_again(connect_contacts):
    caller, callee = await connect_contacts()
    await caller.send("call:end", callId=(await establish_call(caller, callee))["id"])

    assert (await establish_call(callee, caller))["status"] == "accepted"


async def test_uplink_audio_becomes_translated_captions(connect_contacts, microphone_peer):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)

    await connect_uplink(caller, call, microphone_peer)

    [caption] = await callee.socket.wait_for_events("call:caption")
    assert caption["sourceText"] == SCRIPTS["en"][0]
    assert caption["text"].startswith("Buenos días")


async def test_recogniser_hears_the_same_words_by_uplink_and_by_stream(
    connect_contacts, microphone_peer, replace_providers, installed_recognition
):
    replace_providers(recognition=installed_recognition)
    caller, callee = await connect_contacts()
    await record_stream(caller.socket, speak_sentences(STATION))
    [segment] = get_final_segments(caller.socket)

    await connect_uplink(caller, await establish_call(caller, callee), microphone_peer)

    [caption] = await callee.socket.wait_for_events("call:caption")
    assert caption["sourceText"] == segment["sourceText"]


async def test_hanging_up_keeps_the_unfinished_sentence_of_the_peer(
    connect_contacts, microphone_peer
):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)
    await connect_uplink(caller, call, microphone_peer)
    await callee.socket.wait_for_events("call:partial")

    await callee.send("call:end", callId=call["id"])

    [segment] = (await callee.get_transcript(call))["segments"]
    assert segment["speakerLabel"] == "Ada"


async def test_zero_balance_refuses_captions_and_keeps_the_call(connect_contacts, microphone_peer):
    caller, callee = await connect_contacts({"token_balance": 0})
    call = await establish_call(caller, callee)

    offer = microphone_peer.localDescription.sdp
    refusal = await caller.get_refusal("call:start-speech", callId=call["id"], sdp=offer)

    assert refusal == "insufficient_tokens"
    assert (await list_calls(caller))["items"][0]["status"] == "accepted"


async def test_malformed_offer_is_refused(connect_contacts):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)

    refusal = await caller.get_refusal("call:start-speech", callId=call["id"], sdp="not sdp")

    assert refusal == "invalid_offer"


def test_turn_credential_expires_after_its_lifetime():
    settings = CallSettings(turn_urls=["turn:127.0.0.1"], turn_secret="secret")
    user_id, now = UUID(int=1), datetime.fromtimestamp(0, UTC)

    [server] = build_ice_configuration(settings, user_id, now).ice_servers

    assert server.username == f"43200:{user_id}"
    # printf %s "$username" | openssl dgst -sha1 -hmac secret -binary | base64
    assert server.credential == "CSLmW7lTBN6k0n/ITddIiJeupLM="
