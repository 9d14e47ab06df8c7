from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from tolka.core.schemas import ApiModel


class CaptionTranslation(BaseModel):
    text: str
    values_preserved: bool


class CaptionContent(BaseModel):
    """The stored form of a caption. `translations` is keyed by language."""

    speaker_name: str
    source_lang: str
    source_text: str
    translations: dict[str, CaptionTranslation]
    duration_ms: int = 0
    created_at: datetime


class Speaker(ApiModel):
    id: UUID
    name: str


class MeetingText(ApiModel):
    """`lang` is the reader's language, or `source_lang` if the translation failed."""

    meeting_id: UUID
    speaker: Speaker
    lang: str
    text: str
    source_lang: str
    source_text: str


class MeetingCaptionView(MeetingText):
    index: int
    values_preserved: bool
    created_at: datetime


class MeetingPartial(MeetingText):
    """The speaker's open utterance. Empty `source_text` withdraws it."""

    # A prefix of `text` that no longer changes.
    stable_text: str


class MeetingCaptionPage(ApiModel):
    items: list[MeetingCaptionView]
    next_index: int
    has_more: bool


class SpeechEnded(ApiModel):
    """The server stopped captioning the recipient's speech, for the reason in `error_code`."""

    meeting_id: UUID
    error_code: str


class SavedTranscript(ApiModel):
    # None if nothing was said.
    session_id: UUID | None
