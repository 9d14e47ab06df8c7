from datetime import timedelta
from enum import StrEnum
from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, JsonValue, SecretStr, model_validator


class ModelCapability(StrEnum):
    CHAT = "chat"
    IMAGE = "image"


class ChatModelSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    # Shown in the picker, and identifies the model in the API.
    name: str = Field(min_length=1, max_length=80)
    description: str = ""
    # An OpenAI-compatible root, such as https://models.example.org/v1.
    base_url: HttpUrl
    api_key: SecretStr | None = None
    # The `model` parameter of each request.
    model: str
    capabilities: frozenset[ModelCapability] = Field(
        frozenset({ModelCapability.CHAT}), min_length=1
    )
    approved_for_healthcare: bool = False
    context_tokens: int = 8_192
    max_output_tokens: int = Field(1_024, gt=0)
    output_limit_parameter: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    # Added to each image request, such as {"size": "512x512"}.
    image_parameters: dict[str, JsonValue] = {"response_format": "b64_json"}
    # The longest wait for the first chunk of a reply, and between two chunks.
    idle_timeout: timedelta = timedelta(seconds=60)

    @model_validator(mode="after")
    def check_output_limit(self) -> Self:
        if self.max_output_tokens > self.context_tokens / 2:
            raise ValueError("max_output_tokens must be at most half of context_tokens")
        return self


class AssistantSettings(BaseModel):
    models: list[ChatModelSettings] = []
    # The longest duration of one reply or image.
    reply_timeout: timedelta = timedelta(minutes=10)
    rate_limit_per_user: str = "30/minute"

    @model_validator(mode="after")
    def check_unique_names(self) -> Self:
        if len({model.name for model in self.models}) < len(self.models):
            raise ValueError("each of models must have a unique name")
        return self
