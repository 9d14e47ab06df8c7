from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class StreamEndReason(StrEnum):
    STOPPED = "stopped"
    INSUFFICIENT_TOKENS = "insufficient_tokens"
    DISCONNECTED = "disconnected"
    ENGINE_FAILED = "engine_failed"


class SpeechStream(Table, table=True):
    """One recording in a Session, with what any API process needs to resume it. No audio."""

    __tablename__ = "speech_streams"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # None once the Session is deleted, or discarded for having no segment.
    session_id: UUID | None = Field(
        foreign_key="translation_sessions.id", ondelete="SET NULL", index=True
    )
    reservation_id: UUID = Field(
        foreign_key="token_reservations.id", ondelete="CASCADE", index=True
    )
    source_lang: str
    target_lang: str
    # Incremented by each resume. A process that holds an older value can no longer write.
    epoch: int = 0
    # The Session's segment count, duration and charged audio when this stream started.
    first_index: int
    start_offset_ms: int
    prior_billable_ms: int
    segment_count: int = 0
    # 0 until the stream has delivered a usable segment.
    billable_ms: int = 0
    # A resume restarts at `committed_ms`, which lies in chunk `checkpoint_sequence`.
    # That chunk starts `checkpoint_byte_offset` bytes into the stream.
    committed_ms: int = 0
    checkpoint_sequence: int = 0
    checkpoint_byte_offset: int = Field(default=0, sa_type=BigInteger)
    # The JSON of `SpeakerClusters`. Erased when the stream ends.
    encrypted_speakers: bytes | None = None
    # When the worker ends an open stream, or deletes an ended one.
    expires_at: datetime = Field(index=True)
    end_reason: StreamEndReason | None = Field(
        default=None, sa_type=create_enum_type(StreamEndReason)
    )
