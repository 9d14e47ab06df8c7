"""What calls and rooms share: participants and an ordered log of captions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type
from tolka.models.session import SessionMode

# The `final_caption_count` of whoever stayed to the end, after which open utterances still arrive.
END_OF_LOG = 2**31 - 1


class Meeting(Table, table=True):
    __tablename__ = "meetings"
    __table_args__ = (
        Index("ix_meetings_running", "created_at", postgresql_where=text("ended_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    mode: SessionMode = Field(sa_type=create_enum_type(SessionMode))
    # Set permanently when a healthcare account takes part.
    phi: bool = False
    caption_count: int = 0
    # For a call, reset when it is accepted.
    created_at: datetime
    ended_at: datetime | None = None


class MeetingParticipant(Table, table=True):
    """One attendance, which lasts through reconnections. Joining after leaving adds a row."""

    __tablename__ = "meeting_participants"
    __table_args__ = (
        Index(
            "ix_meeting_participants_unsaved",
            "expires_at",
            postgresql_where=text("NOT is_transcript_saved"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    meeting_id: UUID = Field(foreign_key="meetings.id", ondelete="CASCADE", index=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    language: str
    # The title of the Session: the other person's name, or the room's code.
    encrypted_title: bytes
    # The ID that the participant's Session will have. Charges refer to it from the start.
    session_id: UUID = Field(default_factory=uuid4)
    # None while the participant is disconnected.
    socket_id: str | None = None
    # A connected participant's process renews it. After it, the worker records a departure.
    expires_at: datetime
    billable_ms: int = 0
    tokens_used: int = 0
    joined_at: datetime
    left_at: datetime | None = None
    # Where the transcript stops: the meeting's `caption_count` at `left_at`, or END_OF_LOG.
    final_caption_count: int = 0
    is_removed: bool = False
    is_transcript_saved: bool = False


class MeetingCaption(Table, table=True):
    """Deleted once the meeting has ended and every participant has a Session."""

    __tablename__ = "meeting_captions"
    __table_args__ = (UniqueConstraint("meeting_id", "index"),)

    id: UUID = Field(primary_key=True)
    meeting_id: UUID = Field(foreign_key="meetings.id", ondelete="CASCADE")
    index: int
    speaker_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The JSON of `meetings.schemas.CaptionContent`, under the speaker's key.
    encrypted_content: bytes
