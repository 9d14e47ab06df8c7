from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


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
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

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
    segment_count: int = 0
    duration_ms: int = 0
    created_at: datetime


class Segment(Table, table=True):
    __tablename__ = "segments"

    session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", primary_key=True
    )
    index: int = Field(primary_key=True)
    # The JSON of `sessions.schemas.SegmentView`.
    encrypted_content: bytes
