"""Feeds a participant's `stream:audio` chunks to the room's captions."""

from tolka.meetings.attachments import Attachment
from tolka.speech.chunk_receivers import register_chunk_receiver
from tolka.speech.chunk_sequence import ChunkPosition, ChunkSequence
from tolka.speech.schemas import StreamAudioAck


async def open_speech_stream(attachment: Attachment, first_sequence: int) -> None:
    """The ID of the stream is that of the room, since a socket has one stream in it."""
    speech = await attachment.start_speech()
    chunks = ChunkSequence(ChunkPosition(first_sequence, 0), committed_byte_offset=0)

    def accept_chunk(sequence: int, pcm: bytes) -> StreamAudioAck:
        speech.feed_audio(chunks.extract_new_audio(sequence, pcm))
        chunks.record_chunk(sequence, len(pcm))
        # Received audio is captioned even after a disconnect, so no chunk is needed twice.
        checkpoint = chunks.advance_checkpoint(chunks.received_byte_count)
        return StreamAudioAck(checkpoint_sequence=checkpoint.sequence)

    speech.resources.enter_context(
        register_chunk_receiver(
            attachment.connection, attachment.participant.meeting_id, accept_chunk
        )
    )
