"""Receives a participant's microphone over a send-only peer connection, for captions."""

import asyncio
from contextlib import suppress

from aiortc import (
    MediaStreamTrack,
    RTCConfiguration,
    RTCIceServer,
    RTCPeerConnection,
    RTCSessionDescription,
)
from aiortc.mediastreams import MediaStreamError
from av import AudioFrame, AudioResampler

from tolka.calls.errors import InvalidOfferError
from tolka.engines.audio import SAMPLE_RATE
from tolka.meetings.attachments import Attachment
from tolka.meetings.speaker_stream import SpeakerStream

# The event loop holds only weak references to tasks.
_relay_tasks: set[asyncio.Task[None]] = set()


async def open_uplink(attachment: Attachment, offer_sdp: str) -> str:
    """Returns the answer. The connection closes when the attachment's speech stream ends."""
    stun_urls = attachment.connection.context.settings.calls.stun_urls
    # Without an explicit list, aiortc contacts a public STUN server.
    peer = RTCPeerConnection(RTCConfiguration([RTCIceServer(url) for url in stun_urls]))
    try:
        track = await _accept_offer(peer, offer_sdp)
        speech = await attachment.start_speech()
    except BaseException:
        await peer.close()
        raise
    task = asyncio.create_task(_relay_until_ended(peer, track, speech))
    _relay_tasks.add(task)
    task.add_done_callback(_relay_tasks.discard)
    return peer.localDescription.sdp


def _remove_candidates(sdp: str) -> str:
    """The client connects to the server, so the server probes no address that a client names."""
    prefixes = ("a=candidate", "a=end-of-candidates")
    return "".join(line for line in sdp.splitlines(keepends=True) if not line.startswith(prefixes))


async def _accept_offer(peer: RTCPeerConnection, sdp: str) -> MediaStreamTrack:
    try:
        await peer.setRemoteDescription(RTCSessionDescription(_remove_candidates(sdp), "offer"))
    except Exception:
        # aiortc's parser raises many exception types for malformed SDP.
        raise InvalidOfferError from None
    tracks = [receiver.track for receiver in peer.getReceivers()]
    if len(tracks) != 1 or tracks[0] is None or tracks[0].kind != "audio":
        raise InvalidOfferError
    await peer.setLocalDescription(await peer.createAnswer())
    return tracks[0]


async def _relay_until_ended(
    peer: RTCPeerConnection, track: MediaStreamTrack, speech: SpeakerStream
) -> None:
    forwarding = asyncio.create_task(_forward_audio(track, speech))
    try:
        await asyncio.wait([speech.task])
    finally:
        forwarding.cancel()
        await peer.close()


async def _forward_audio(track: MediaStreamTrack, speech: SpeakerStream) -> None:
    resampler = AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with suppress(MediaStreamError):
        while isinstance(frame := await track.recv(), AudioFrame):
            for resampled in resampler.resample(frame):
                speech.feed_audio(resampled.to_ndarray().tobytes())
    await speech.finish()
