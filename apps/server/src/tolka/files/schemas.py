from datetime import datetime
from enum import StrEnum
from uuid import UUID

from tolka.core.schemas import ApiModel, LanguageTag
from tolka.files.failures import FailureCode
from tolka.models.files import FileJobStage, FileJobStatus


class JobLanguages(ApiModel):
    source_lang: LanguageTag
    target_lang: LanguageTag


class UploadOptions(JobLanguages):
    # When true, the job only reports its cost until POST /files/{id}/start.
    estimate_only: bool = False


class FileVersion(StrEnum):
    ORIGINAL = "original"
    TRANSLATED = "translated"


class FileJobView(ApiModel):
    id: UUID
    session_id: UUID | None
    status: FileJobStatus
    stage: FileJobStage | None
    failure_code: FailureCode | None
    file_name: str
    mime: str
    size_bytes: int
    source_lang: str
    target_lang: str
    page_count: int
    completed_page_count: int
    estimated_tokens: int
    # False when the charge depends on how much text OCR finds.
    is_estimate_exact: bool
    tokens_used: int
    output_url: str | None
    output_name: str | None
    created_at: datetime
