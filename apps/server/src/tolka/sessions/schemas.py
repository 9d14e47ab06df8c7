from datetime import datetime
from uuid import UUID

from tolka.core.schemas import ApiModel
from tolka.models.session import SessionMode, SessionStatus


class SegmentView(ApiModel):
    index: int
    # "1", "2" and so on for detected voices; the participant's name in a call or room.
    speaker_label: str | None = None
    source_lang: str
    target_lang: str
    source_text: str
    # Empty in a transcription.
    translated_text: str
    # False when the numbers of the translation differ from those of the source.
    values_preserved: bool = True
    start_ms: int = 0
    end_ms: int = 0


class SessionSummary(ApiModel):
    id: UUID
    mode: SessionMode
    source_lang: str
    target_lang: str
    status: SessionStatus
    tokens_used: int
    phi: bool
    engine: str | None
    title: str | None
    segment_count: int
    duration_ms: int
    created_at: datetime


class SessionDetail(SessionSummary):
    segments: list[SegmentView]
