from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from tolka.models.base import Table


class ContactLink(Table, table=True):
    """One direction of an accepted invitation. Both directions are added and removed together."""

    __tablename__ = "contact_links"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    contact_id: UUID = Field(
        foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime


class ContactInvitation(Table, table=True):
    """Names an address, not a user, so that it reveals nothing about who has an account."""

    __tablename__ = "contact_invitations"
    __table_args__ = (UniqueConstraint("sender_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sender_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    email: str = Field(index=True)
    # The sender keeps seeing a declined invitation as pending.
    is_declined: bool = False
    created_at: datetime


class ContactBlock(Table, table=True):
    __tablename__ = "contact_blocks"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    blocked_id: UUID = Field(
        foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime
