from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    HARMFUL = "harmful"
    OTHER = "other"


class Report(Table, table=True):
    """Outlives its conversation, which a user may well delete after reporting it."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("user_id", "item_ref"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    session_id: UUID | None = Field(
        foreign_key="translation_sessions.id", ondelete="SET NULL", index=True
    )
    # The ID of the assistant reply, which is text or an image.
    item_ref: UUID
    model_name: str
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    phi: bool
    # The JSON of `reports.schemas.ReportContent`, bound to `item_ref`.
    encrypted_content: bytes
    at: datetime
