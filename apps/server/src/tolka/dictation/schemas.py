from datetime import datetime

from tolka.core.schemas import ApiModel, LanguageTag


class OverlayPreferenceView(ApiModel):
    enabled: bool
    disclosure_accepted_at: datetime | None
    language: str


class OverlayPreferenceUpdate(ApiModel):
    enabled: bool | None = None
    accepts_disclosure: bool = False
    language: LanguageTag | None = None


class DictationToken(ApiModel):
    token: str


class DictationResult(ApiModel):
    text: str
    tokens_used: int
