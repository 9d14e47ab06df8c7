from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class StoredFile(Table, table=True):
    """An encrypted blob, kept while its Session exists or else until `expires_at`.

    The row outlives its owner and its Session, so that the sweep can still find the blob.
    """

    __tablename__ = "stored_files"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    session_id: UUID | None = Field(
        default=None, foreign_key="translation_sessions.id", ondelete="SET NULL", index=True
    )
    expires_at: datetime | None = None
    encrypted_name: bytes
    mime: str
    size_bytes: int
    counts_toward_quota: bool
    created_at: datetime


class FileJobStatus(StrEnum):
    # Uploaded and priced, and waiting for the user to start it. No tokens are reserved.
    ESTIMATED = "estimated"
    # Waiting for a worker or, once `stage` is set, being processed.
    QUEUED = "queued"
    DONE = "done"
    FAILED = "failed"


class FileJobStage(StrEnum):
    READING = "reading"
    TRANSLATING = "translating"
    WRITING = "writing"


class FileJob(Table, table=True):
    __tablename__ = "file_jobs"
    __table_args__ = (
        Index(None, "updated_at", postgresql_where=text("status IN ('estimated', 'queued')")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Set when the job starts. It equals `id`, so History can open a job by its Session.
    session_id: UUID | None = Field(
        default=None, foreign_key="translation_sessions.id", ondelete="CASCADE", index=True
    )
    reservation_id: UUID | None = None
    source_file_id: UUID | None = Field(
        foreign_key="stored_files.id", ondelete="SET NULL", index=True
    )
    output_file_id: UUID | None = Field(
        default=None, foreign_key="stored_files.id", ondelete="SET NULL", index=True
    )
    encrypted_file_name: bytes
    mime: str
    size_bytes: int
    # "auto" until the worker has detected the language.
    source_lang: str
    target_lang: str
    status: FileJobStatus = Field(sa_type=create_enum_type(FileJobStatus))
    stage: FileJobStage | None = Field(default=None, sa_type=create_enum_type(FileJobStage))
    # A `files.failures.FailureCode`.
    failure_code: str | None = None
    page_count: int
    # The pages that have passed the current stage.
    completed_page_count: int = 0
    estimated_tokens: int
    is_estimate_exact: bool
    tokens_used: int = 0
    attempt_count: int = 0
    created_at: datetime
    # A running worker renews this; the sweep takes over a job whose value is stale.
    updated_at: datetime
