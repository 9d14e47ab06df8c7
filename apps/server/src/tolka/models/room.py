from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class RoomState(StrEnum):
    OPEN = "open"
    LIVE = "live"
    ENDED = "ended"


class Room(Table, table=True):
    __tablename__ = "rooms"

    id: UUID = Field(foreign_key="meetings.id", ondelete="CASCADE", primary_key=True)
    code: str = Field(unique=True)
    host_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Open until someone other than the host joins.
    state: RoomState = Field(default=RoomState.OPEN, sa_type=create_enum_type(RoomState))
    is_locked: bool = False
