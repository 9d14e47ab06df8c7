from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class CallStatus(StrEnum):
    RINGING = "ringing"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    BUSY = "busy"
    MISSED = "missed"
    ENDED = "ended"


OPEN_CALL_STATUSES = (CallStatus.RINGING, CallStatus.ACCEPTED)


class Call(Table, table=True):
    __tablename__ = "calls"

    id: UUID = Field(foreign_key="meetings.id", ondelete="CASCADE", primary_key=True)
    caller_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    callee_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    caller_language: str
    callee_language: str
    has_video: bool
    has_captions: bool = True
    status: CallStatus = Field(sa_type=create_enum_type(CallStatus), index=True)
    # Incremented by each change, so that a client can discard an older state.
    revision: int = 0
    # True for a missed or busy call until the callee opens the list of calls.
    is_unseen: bool = False
    created_at: datetime
    accepted_at: datetime | None = None
    ended_at: datetime | None = None
