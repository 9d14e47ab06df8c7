import asyncio
from base64 import b64decode
from collections.abc import AsyncGenerator, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import asdict
from io import BytesIO
from typing import cast

import openai
import structlog
from openai.types.chat import ChatCompletionMessageParam
from PIL import Image

from tolka.core.settings.assistant import ChatModelSettings
from tolka.engines.chat.base import (
    ChatEngineError,
    ChatFailure,
    ChatMessage,
    Completion,
    GeneratedImage,
    TextDelta,
)

logger = structlog.get_logger()

IMAGE_FORMATS = ("PNG", "JPEG", "WEBP")
# OpenAI sets the first as `code`, and llama.cpp the second as `type`.
CONTEXT_ERROR_NAMES = {"context_length_exceeded", "exceed_context_size_error"}


class OpenAiCompatibleModel:
    """The client of every model. Vendors differ only in `settings`."""

    def __init__(self, settings: ChatModelSettings) -> None:
        self.settings = settings
        client = openai.AsyncOpenAI(
            base_url=str(settings.base_url),
            # Without a value, the library would send the environment's OPENAI_API_KEY.
            api_key=settings.api_key.get_secret_value() if settings.api_key else "none",
            max_retries=0,
            # A redirect would send the prompt to a host that the operator has not approved.
            http_client=openai.DefaultAsyncHttpxClient(follow_redirects=False),
        )
        self._client = client
        # The library imports a resource on first access, which would delay the first reply.
        self._completions = client.chat.completions

    async def stream_reply(
        self, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[TextDelta | Completion]:
        finish_reason, token_count = None, None
        with _convert_errors(ChatFailure.UNAVAILABLE):
            stream = await self._completions.create(
                model=self.settings.model,
                messages=[cast(ChatCompletionMessageParam, asdict(item)) for item in messages],
                stream=True,
                stream_options={"include_usage": True},
                extra_body={self.settings.output_limit_parameter: self.settings.max_output_tokens},
                timeout=self.settings.idle_timeout.total_seconds(),
            )
        with _convert_errors(ChatFailure.INTERRUPTED):
            async with stream:
                async for chunk in stream:
                    if chunk.usage and chunk.usage.total_tokens:
                        token_count = chunk.usage.total_tokens
                    for choice in chunk.choices or []:
                        finish_reason = choice.finish_reason or finish_reason
                        if choice.delta and choice.delta.content:
                            # JSON can carry an unpaired surrogate, which UTF-8 cannot.
                            yield TextDelta(choice.delta.content.encode(errors="replace").decode())
        if finish_reason is None:
            raise ChatEngineError(ChatFailure.INTERRUPTED)
        if finish_reason == "content_filter":
            raise ChatEngineError(ChatFailure.REJECTED)
        yield Completion(token_count, reached_output_limit=finish_reason == "length")

    async def generate_image(self, prompt: str) -> GeneratedImage:
        """Accepts inline data only, and never fetches a URL that the model server names."""
        with _convert_errors(ChatFailure.UNAVAILABLE):
            response = await self._client.images.generate(
                model=self.settings.model, prompt=prompt, extra_body=self.settings.image_parameters
            )
        if not response.data or not response.data[0].b64_json:
            raise ChatEngineError(ChatFailure.INVALID_OUTPUT)
        return await asyncio.to_thread(_decode_image, response.data[0].b64_json)

    async def close(self) -> None:
        await self._client.close()


def _decode_image(encoded_image: str) -> GeneratedImage:
    try:
        content = b64decode(encoded_image)
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            image.load()
            return GeneratedImage(content, Image.MIME[image.format or ""])
    except (ValueError, OSError, Image.DecompressionBombError):
        raise ChatEngineError(ChatFailure.INVALID_OUTPUT) from None


@contextmanager
def _convert_errors(default_failure: ChatFailure) -> Iterator[None]:
    """Drops the cause, because a response body can quote the prompt."""
    try:
        yield
    except openai.APITimeoutError:
        raise ChatEngineError(ChatFailure.TIMEOUT) from None
    except openai.APIStatusError as error:
        logger.warning("model_request_failed", status_code=error.status_code)
        raise ChatEngineError(_classify_status_error(error)) from None
    except (openai.OpenAIError, ValueError):
        raise ChatEngineError(default_failure) from None


def _classify_status_error(error: openai.APIStatusError) -> ChatFailure:
    if CONTEXT_ERROR_NAMES & {error.code, error.type}:
        return ChatFailure.CONTEXT_EXCEEDED
    if isinstance(error, openai.RateLimitError):
        return ChatFailure.RATE_LIMITED
    if isinstance(error, openai.BadRequestError):
        return ChatFailure.REJECTED
    return ChatFailure.UNAVAILABLE
