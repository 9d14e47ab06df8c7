from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol

from tolka.core.settings.assistant import ChatModelSettings


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    content: str


@dataclass(frozen=True)
class TextDelta:
    text: str


@dataclass(frozen=True)
class Completion:
    """The last event of a complete stream."""

    # Prompt and output together. None if the server reported no usage.
    model_token_count: int | None
    reached_output_limit: bool


@dataclass(frozen=True)
class GeneratedImage:
    content: bytes
    mime: str


class ChatFailure(StrEnum):
    TIMEOUT = "model_timeout"
    RATE_LIMITED = "model_rate_limited"
    UNAVAILABLE = "model_unavailable"
    REJECTED = "model_rejected"
    CONTEXT_EXCEEDED = "prompt_too_long"
    INTERRUPTED = "reply_interrupted"
    INVALID_OUTPUT = "model_output_invalid"


class ChatEngineError(Exception):
    def __init__(self, failure: ChatFailure) -> None:
        super().__init__(failure.value)
        self.failure = failure


class ChatModel(Protocol):
    """Both operations raise ChatEngineError, and end their request when they are cancelled."""

    settings: ChatModelSettings

    def stream_reply(
        self, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[TextDelta | Completion]: ...

    async def generate_image(self, prompt: str) -> GeneratedImage: ...

    async def close(self) -> None: ...
