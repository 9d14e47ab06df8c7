from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Column, Uuid
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class ExportStatus(StrEnum):
    QUEUED = "queued"
    READY = "ready"
    FAILED = "failed"
    # Never stored: it is how a ready export reads after `expires_at`.
    EXPIRED = "expired"


class DataExport(Table, table=True):
    """The newest export of a user."""

    __tablename__ = "data_exports"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
    status: ExportStatus = Field(sa_type=create_enum_type(ExportStatus))
    # The stored ZIP file of each part.
    file_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    size_bytes: int = Field(default=0, sa_type=BigInteger)
    attempt_count: int = 0
    is_notice_sent: bool = False
    created_at: datetime
    expires_at: datetime | None = None
