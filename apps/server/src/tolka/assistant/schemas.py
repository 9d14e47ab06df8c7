from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from tolka.core.schemas import ApiModel, LanguageTag
from tolka.core.settings.assistant import ModelCapability
from tolka.models.assistant import OmittedContext, ReplyStatus
from tolka.sessions.schemas import SessionSummary

MAX_PROMPT_LENGTH = 20_000

PromptText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PROMPT_LENGTH)
]


class AssistantModelView(ApiModel):
    name: str
    description: str
    capabilities: list[ModelCapability]
    approved_for_healthcare: bool


class AssistantModelList(ApiModel):
    items: list[AssistantModelView]
    # True when models are configured that this healthcare account may not use.
    has_unapproved_models: bool
    image_tokens: int


class ReplyRequest(ApiModel):
    # Chosen by the client, so that a repeated request creates and charges nothing.
    reply_id: UUID
    # None starts a conversation.
    session_id: UUID | None = None
    # None asks for another reply to the last prompt.
    prompt: PromptText | None = None
    model_name: str
    kind: ModelCapability = ModelCapability.CHAT
    # The language in which the user writes.
    language: LanguageTag = "en"
    # A Session whose transcript the model reads in every turn of the new conversation.
    source_session_id: UUID | None = None

    @model_validator(mode="after")
    def check_fields_of_conversation(self) -> Self:
        if self.session_id is None and self.prompt is None:
            raise ValueError("prompt is required when session_id is null")
        if self.session_id is not None and self.source_session_id is not None:
            raise ValueError("source_session_id requires that session_id is null")
        return self


class ReplyView(ApiModel):
    id: UUID
    session_id: UUID
    kind: ModelCapability
    model_name: str
    status: ReplyStatus
    error_code: str | None
    text: str
    image_file_id: UUID | None
    omitted_context: OmittedContext | None
    reached_output_limit: bool
    # The estimate while the reply is generating, and then the charge.
    tokens_used: int
    is_cost_exact: bool


class ReplyDelta(ApiModel):
    reply_id: UUID
    # The length of the preceding text, in UTF-16 code units.
    offset: int
    text: str


class AssistantTurn(ApiModel):
    index: int
    prompt: str
    # Oldest first.
    replies: list[ReplyView]


class AssistantConversation(ApiModel):
    session: SessionSummary
    source_session: SessionSummary | None
    turns: list[AssistantTurn]
