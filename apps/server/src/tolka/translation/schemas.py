from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tolka.core.schemas import ApiModel, ErrorBody, LanguageTag

AUTO_DETECT = "auto"
MAX_TEXT_LENGTH = 5_000

GlossaryText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=r"^[^\x00-\x1f\x7f]*$"
    ),
]


class LanguageView(ApiModel):
    """A pair is served if its source has `textSource` and its target has `textTarget`."""

    code: str
    name: str
    native_name: str
    direction: Literal["ltr", "rtl"]
    experimental: bool
    text_source: bool
    text_target: bool
    speech_in: bool
    speech_out: bool
    camera: bool
    # The caller is a healthcare account, and only engines without approval translate the language.
    awaiting_approval: bool


class LanguageList(ApiModel):
    items: list[LanguageView]


class TranslationRequest(ApiModel):
    text: str = Field(max_length=MAX_TEXT_LENGTH)
    source_lang: LanguageTag = Field(description='A language code, or "auto" to detect it.')
    target_lang: LanguageTag


class TranslationView(ApiModel):
    translated_text: str
    source_lang: str
    target_lang: str
    session_id: UUID
    tokens_used: int
    engine: str
    # False when the numbers, units or symbols differ from the source's even after a retry.
    values_preserved: bool
    romanization: str | None


class UncertainLanguageBody(ErrorBody):
    # Most likely first.
    candidates: list[str]


class BackTranslationRequest(ApiModel):
    session_id: UUID
    segment_index: int = 0


class BackTranslationView(ApiModel):
    text: str
    language: str


class GlossaryEntryInput(ApiModel):
    source_lang: LanguageTag
    target_lang: LanguageTag
    term: GlossaryText
    translation: GlossaryText


class GlossaryEntryView(GlossaryEntryInput):
    id: UUID


class GlossaryView(ApiModel):
    items: list[GlossaryEntryView]
