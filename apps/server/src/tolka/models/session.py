from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, text
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type

# Queries repeat this SQL verbatim so that PostgreSQL selects the partial index.
IS_UNINDEXED = text("indexed_segment_count IS DISTINCT FROM segment_count")


class SessionMode(StrEnum):
    VOICE = "voice"
    STREAM = "stream"
    TEXT = "text"
    DOCUMENT = "document"
    IMAGE = "image"
    CALL = "call"
    ROOM = "room"
    TRANSCRIPTION = "transcription"
    ASSISTANT = "assistant"


class SessionStatus(StrEnum):
    RECORDING = "recording"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class TranslationSession(Table, table=True):
    __tablename__ = "translation_sessions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "mode", "created_at", "id"),
        Index("ix_translation_sessions_unindexed", "user_id", postgresql_where=IS_UNINDEXED),
        Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    mode: SessionMode = Field(sa_type=create_enum_type(SessionMode))
    source_lang: str
    target_lang: str
    status: SessionStatus = Field(sa_type=create_enum_type(SessionStatus))
    tokens_used: int = 0
    phi: bool
    # The translation engine that served the session.
    engine: str | None = None
    # A file name, a contact's name, or else the start of the first segment.
    encrypted_title: bytes | None = None
    # The start of the first segment's translation.
    encrypted_preview: bytes | None = None
    # A JSON object that maps a speaker label to the name that the user gave it.
    encrypted_speaker_names: bytes | None = None
    segment_count: int = 0
    # The number of segments in the search index; None until the title is indexed too.
    indexed_segment_count: int | None = None
    duration_ms: int = 0
    created_at: datetime
    # Set when a healthcare account deletes the session, which is then hidden until it is purged.
    purge_at: datetime | None = None


class Segment(Table, table=True):
    __tablename__ = "segments"

    session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", primary_key=True
    )
    index: int = Field(primary_key=True)
    # The JSON of `sessions.schemas.SegmentView`.
    encrypted_content: bytes


class SearchToken(Table, table=True):
    """One keyed hash of a search term. The key order returns a term's sessions by date."""

    __tablename__ = "search_tokens"

    token: int = Field(sa_type=BigInteger, primary_key=True)
    session_created_at: datetime = Field(primary_key=True)
    session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", primary_key=True, index=True
    )


class StarredSegment(Table, table=True):
    __tablename__ = "starred_segments"
    __table_args__ = (
        ForeignKeyConstraint(
            ["session_id", "segment_index"],
            ["segments.session_id", "segments.index"],
            ondelete="CASCADE",
        ),
    )

    session_id: UUID = Field(primary_key=True)
    segment_index: int = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
