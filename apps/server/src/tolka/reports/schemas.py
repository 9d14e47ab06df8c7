from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tolka.core.schemas import ApiModel
from tolka.models.report import ReportReason

MAX_NOTE_LENGTH = 1_000

ReportNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]


class ReportRequest(ApiModel):
    item_ref: UUID
    reason: ReportReason
    note: ReportNote | None = None


class ReportContent(ApiModel):
    note: str | None = None
    # Copies from the time of the report. None for a `phi` conversation.
    prompt: str | None = None
    reply: str | None = None
    image_file_id: UUID | None = None


class ReportView(ReportContent):
    id: UUID
    user_id: UUID
    session_id: UUID | None
    item_ref: UUID
    model_name: str
    reason: ReportReason
    phi: bool
    at: datetime
