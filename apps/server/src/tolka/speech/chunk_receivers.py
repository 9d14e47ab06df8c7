"""Routes `stream:audio` to a stream that another feature runs, such as speech in a room."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

from tolka.realtime.connection import Connection
from tolka.speech.schemas import StreamAudioAck
from tolka.speech.streams import get_live_stream

# Takes a chunk's sequence number and its PCM.
ChunkReceiver = Callable[[int, bytes], StreamAudioAck]

_receivers: dict[tuple[Connection, UUID], ChunkReceiver] = {}


@contextmanager
def register_chunk_receiver(
    connection: Connection, stream_id: UUID, receiver: ChunkReceiver
) -> Iterator[None]:
    _receivers[connection, stream_id] = receiver
    try:
        yield
    finally:
        del _receivers[connection, stream_id]


def get_chunk_receiver(connection: Connection, stream_id: UUID) -> ChunkReceiver:
    """Raises StreamNotAttachedError if no stream with `stream_id` runs on `connection`."""
    receiver = _receivers.get((connection, stream_id))
    return receiver or get_live_stream(connection, stream_id).accept_chunk
