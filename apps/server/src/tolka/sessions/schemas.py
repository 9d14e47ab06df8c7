from datetime import datetime
from uuid import UUID

from pydantic import Field

from tolka.core.schemas import ApiModel, DisplayName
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
    preview: str | None
    segment_count: int
    duration_ms: int
    created_at: datetime


class SessionDetail(SessionSummary):
    segments: list[SegmentView]
    speaker_names: dict[str, str]


class SessionSearch(ApiModel):
    query: str = Field(max_length=100)
    mode: SessionMode | None = None


class SpeakerRename(ApiModel):
    speaker_label: str = Field(max_length=200)
    name: DisplayName


class Phrase(ApiModel):
    session_id: UUID
    segment: SegmentView


class Phrasebook(ApiModel):
    items: list[Phrase]
