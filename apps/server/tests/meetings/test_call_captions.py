import wave

import pytest
from aiortc import RTCConfiguration, RTCPeerConnection, RTCSessionDescription
from aiortc.contrib.media import MediaPlayer

from dev.scripted_recognizer import SCRIPTS
from dev.synthetic_speech import create_silence
from tests.meetings.support import establish_call, list_calls
from tests.speech.support import STATION, get_final_segments, record_stream, speak_sentences


async def connect_uplink(member, call, peer):
    offer = peer.localDescription.sdp
    answer = await member.send("call:start-speech", callId=call["id"], sdp=offer)
    await peer.setRemoteDescription(RTCSessionDescription(answer["sdp"], "answer"))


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


async def test_uplink_audio_becomes_translated_captions(connect_contacts, microphone_peer):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)

    await connect_uplink(caller, call, microphone_peer)

    [caption] = await callee.socket.wait_for_events("call:caption")
    assert caption["sourceText"] == SCRIPTS["en"][0]
    assert caption["text"].startswith("Buenos días")


async def test_uplink_and_stream_yield_the_same_transcript(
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
    error_code = await caller.get_error_code("call:start-speech", callId=call["id"], sdp=offer)

    assert error_code == "insufficient_tokens"
    assert (await list_calls(caller))["items"][0]["status"] == "accepted"


async def test_malformed_offer_is_refused(connect_contacts):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)

    error_code = await caller.get_error_code("call:start-speech", callId=call["id"], sdp="not sdp")

    assert error_code == "invalid_offer"
