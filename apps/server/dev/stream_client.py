"""The client side of the stream events, for tests and benchmarks."""

from base64 import b64encode
from dataclasses import dataclass, field
from typing import Any

import socketio

from dev.synthetic_speech import split_chunks

ACK_TIMEOUT_SECONDS = 120

Payload = dict[str, Any]


class StreamEventError(Exception):
    """The server refused an event. The message is the error code."""


async def call_event(socket: socketio.AsyncClient, event: str, **payload: object) -> Payload:
    ack = await socket.call(event, payload, timeout=ACK_TIMEOUT_SECONDS)
    if "error" in ack:
        raise StreamEventError(ack["error"]["code"])
    data: Payload = ack["data"]
    return data


@dataclass
class StreamClient:
    socket: socketio.AsyncClient
    stream_id: str
    session_id: str
    chunks: list[bytes] = field(default_factory=list)

    async def send_chunk(self, sequence: int, pcm: bytes) -> Payload:
        audio = b64encode(pcm).decode()
        return await self._send_request("stream:audio", sequence=sequence, audio=audio)

    async def send_audio(self, pcm: bytes, chunk_bytes: int = 16_000) -> None:
        for chunk in split_chunks(pcm, chunk_bytes):
            self.chunks.append(chunk)
            await self.send_chunk(len(self.chunks) - 1, chunk)

    async def resume(self, socket: socketio.AsyncClient, next_index: int = 0) -> Payload:
        """Continue on `socket`, and send the chunks that the server asks for again."""
        self.socket = socket
        resumed = await self._send_request("stream:resume", nextIndex=next_index)
        if resumed["ended"] is None:
            for sequence in range(resumed["nextSequence"], len(self.chunks)):
                await self.send_chunk(sequence, self.chunks[sequence])
        return resumed

    async def stop(self) -> Payload:
        return await self._send_request("stream:stop", chunkCount=len(self.chunks))

    async def _send_request(self, event: str, **payload: object) -> Payload:
        return await call_event(self.socket, event, streamId=self.stream_id, **payload)


async def start_stream(socket: socketio.AsyncClient, **fields: object) -> StreamClient:
    """Takes the fields of `stream:start`, and defaults to captions from English to Spanish."""
    request = {"mode": "stream", "sourceLang": "en", "targetLang": "es", **fields}
    started = await call_event(socket, "stream:start", **request)
    return StreamClient(socket, started["streamId"], started["sessionId"])
