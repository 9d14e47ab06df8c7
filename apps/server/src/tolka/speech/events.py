from tolka.realtime.connection import Connection
from tolka.realtime.event_table import EventTable
from tolka.speech import streams
from tolka.speech.chunk_receivers import get_chunk_receiver
from tolka.speech.schemas import (
    StreamAudio,
    StreamAudioAck,
    StreamEnded,
    StreamFinal,
    StreamPartial,
    StreamResume,
    StreamResumed,
    StreamStart,
    StreamStarted,
    StreamStop,
    StreamUsage,
)

events = EventTable(
    {
        "stream:partial": StreamPartial,
        "stream:final": StreamFinal,
        "stream:usage": StreamUsage,
        "stream:ended": StreamEnded,
    }
)


@events.handle("stream:start")
async def start_stream(connection: Connection, payload: StreamStart) -> StreamStarted:
    return await streams.start_stream(connection, payload)


@events.handle("stream:audio")
async def accept_audio(connection: Connection, payload: StreamAudio) -> StreamAudioAck:
    # There is no `await` here, so chunks are accepted in the order of their arrival.
    accept_chunk = get_chunk_receiver(connection, payload.stream_id)
    return accept_chunk(payload.sequence, payload.audio)


@events.handle("stream:resume")
async def resume_stream(connection: Connection, payload: StreamResume) -> StreamResumed:
    return await streams.resume_stream(connection, payload)


@events.handle("stream:stop")
async def stop_stream(connection: Connection, payload: StreamStop) -> StreamEnded:
    return await streams.get_live_stream(connection, payload.stream_id).stop(payload.chunk_count)
