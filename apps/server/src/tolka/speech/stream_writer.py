from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.engines.audio import PCM_BYTES_PER_MS
from tolka.engines.speakers.clustering import SpeakerLabeler
from tolka.models.session import SessionMode, TranslationSession
from tolka.models.speech import SpeechStream, StreamEndReason
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import append_segments
from tolka.speech.chunk_sequence import ChunkPosition, ChunkSequence
from tolka.speech.errors import StreamNotAttachedError
from tolka.speech.meter import AudioMeter, compute_stream_cost
from tolka.speech.pipeline import AudioProgress, FinalCaption
from tolka.speech.schemas import StreamEnded, StreamUsage
from tolka.speech.stream_store import (
    compute_lease_expiry,
    end_stream,
    lock_stream,
    lock_stream_session,
)


class StreamWriter:
    """Stores the results of one epoch of a stream, each together with its checkpoint.

    Every method raises StreamNotAttachedError once the stream has ended or was resumed elsewhere.
    """

    def __init__(
        self,
        context: AppContext,
        user: User,
        stream: SpeechStream,
        session: TranslationSession,
        meter: AudioMeter,
        *,
        speaker_labeler: SpeakerLabeler | None,
        side_label: str | None,
    ) -> None:
        # The row as last committed.
        self.stream = stream
        self.meter = meter
        self.next_index = session.segment_count
        self.chunks = ChunkSequence(
            ChunkPosition(stream.checkpoint_sequence, stream.checkpoint_byte_offset),
            stream.committed_ms * PCM_BYTES_PER_MS,
        )
        self._context = context
        self._user = user
        self._prior_tokens = session.tokens_used
        self._speaker_labeler = speaker_labeler
        self._side_label = side_label

    async def save_segment(self, caption: FinalCaption) -> SegmentView | None:
        """Return None if the user has deleted the Session."""
        async with self._begin_write() as (db_session, stream):
            session = await lock_stream_session(db_session, stream)
            if session is None:
                return None
            translation = caption.translations.get(stream.target_lang)
            segment = SegmentView(
                index=session.segment_count,
                speaker_label=caption.speaker_label or self._side_label,
                source_lang=stream.source_lang,
                target_lang=stream.target_lang,
                source_text=caption.text,
                translated_text=translation.text if translation else "",
                values_preserved=translation.values_preserved if translation else True,
                start_ms=stream.start_offset_ms + caption.start_ms,
                end_ms=stream.start_offset_ms + caption.end_ms,
            )
            await append_segments(db_session, self._context, self._user, session, [segment])
            stream.segment_count += 1
            if translation:
                session.engine = translation.engine
            if translation or session.mode == SessionMode.TRANSCRIPTION:
                stream.billable_ms = min(caption.end_ms, self.meter.limit_ms)
            if self._speaker_labeler:
                stream.encrypted_speakers = self._context.get_cipher(self._user).encrypt_text(
                    self._speaker_labeler.state.model_dump_json(), stream.id
                )
            self._set_checkpoint(stream, caption.end_ms)
        self.next_index = segment.index + 1
        return segment

    async def save_progress(self, progress: AudioProgress) -> StreamUsage:
        async with self._begin_write() as (db_session, stream):
            self._set_checkpoint(stream, progress.committed_ms)
            await self.meter.record_usage(
                db_session, processed_ms=progress.processed_ms, billable_ms=stream.billable_ms
            )
        cost = compute_stream_cost(self._get_billable_ms(progress), stream.prior_billable_ms)
        return StreamUsage(
            stream_id=stream.id,
            tokens_used=self._prior_tokens + cost,
            remaining_seconds=self.meter.get_remaining_seconds(progress.processed_ms),
        )

    async def save_end(self, reason: StreamEndReason, progress: AudioProgress) -> StreamEnded:
        async with self._begin_write() as (db_session, stream):
            # After a failure, the charge stops at the last delivered segment.
            if reason != StreamEndReason.ENGINE_FAILED:
                stream.billable_ms = self._get_billable_ms(progress)
            return await end_stream(db_session, self._context, stream, reason)

    def _get_billable_ms(self, progress: AudioProgress) -> int:
        return min(progress.processed_ms, self.meter.limit_ms) if self.stream.billable_ms else 0

    def _set_checkpoint(self, stream: SpeechStream, committed_ms: int) -> None:
        stream.committed_ms = committed_ms
        position = self.chunks.advance_checkpoint(committed_ms * PCM_BYTES_PER_MS)
        stream.checkpoint_sequence, stream.checkpoint_byte_offset = position
        stream.expires_at = compute_lease_expiry(self._context)

    @asynccontextmanager
    async def _begin_write(self) -> AsyncIterator[tuple[AsyncSession, SpeechStream]]:
        async with self._context.database.begin() as db_session:
            stream = await lock_stream(db_session, self._user, self.stream.id)
            if stream.epoch != self.stream.epoch or stream.end_reason is not None:
                raise StreamNotAttachedError
            yield db_session, stream
        self.stream = stream
