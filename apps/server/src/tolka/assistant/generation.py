"""Generates one reply in the background, so that it survives a lost connection."""

import asyncio
from contextlib import aclosing
from uuid import UUID

import structlog
from sqlmodel import col, update

from tolka.assistant.errors import PromptTooLongError
from tolka.assistant.prompts import Prompt, estimate_model_tokens
from tolka.assistant.queries import build_reply_view
from tolka.assistant.schemas import ReplyDelta
from tolka.assistant.settlement import settle_reply
from tolka.auth.service import Principal
from tolka.billing.costs import compute_chat_cost
from tolka.context import AppContext
from tolka.core.error_handlers import convert_exception
from tolka.core.schemas import ApiModel
from tolka.core.settings.assistant import ModelCapability
from tolka.core.sockets import get_sign_in_room
from tolka.engines.chat.base import (
    ChatEngineError,
    ChatFailure,
    ChatMessage,
    ChatModel,
    Completion,
)
from tolka.models.assistant import AssistantReply, ReplyStatus
from tolka.storage.service import save_file

logger = structlog.get_logger()

CHECKPOINT_INTERVAL_SECONDS = 1


def get_input_limit(model: ChatModel) -> int:
    return model.settings.context_tokens - model.settings.max_output_tokens


class Generation:
    def __init__(
        self,
        context: AppContext,
        principal: Principal,
        reply: AssistantReply,
        model: ChatModel,
        prompt: Prompt,
    ) -> None:
        self.context = context
        self.reply = reply
        self._user = principal.user
        self._cipher = context.get_cipher(principal.user)
        self._room = get_sign_in_room(principal.sign_in.id)
        self._model = model
        self._prompt = prompt
        self._messages: list[ChatMessage] = []
        self._text = ""
        self._reported_token_count: int | None = None
        self._producer: asyncio.Task[None] | None = None
        self._is_stop_requested = False

    def stop(self) -> None:
        self._is_stop_requested = True
        self.interrupt()

    def interrupt(self) -> None:
        if self._producer is not None:
            self._producer.cancel()

    async def run(self) -> None:
        producer = self._producer = asyncio.create_task(self._produce_output())
        try:
            while not producer.done():
                await asyncio.wait([producer], timeout=CHECKPOINT_INTERVAL_SECONDS)
                if not producer.done():
                    await self._save_checkpoint()
            self._record_outcome(producer)
            async with self.context.database.begin() as db_session:
                reply = await settle_reply(db_session, self.context, self.reply)
            await self._emit_event("assistant:reply", build_reply_view(self._cipher, reply))
        except Exception:
            # After a database outage, for example. `fail_abandoned_replies` refunds the reply.
            logger.exception("reply_abandoned", session_id=str(self.reply.session_id))
        finally:
            producer.cancel()

    async def _produce_output(self) -> None:
        async with asyncio.timeout(self.context.settings.assistant.reply_timeout.total_seconds()):
            if self.reply.kind == ModelCapability.IMAGE:
                await self._produce_image()
            else:
                await self._produce_text()

    async def _produce_image(self) -> None:
        image = await self._model.generate_image(self._prompt.text)
        name = f"image.{image.mime.removeprefix('image/')}"
        file = await save_file(self.context, self._user, image.content, name=name, mime=image.mime)
        self.reply.image_file_id = file.id

    async def _produce_text(self) -> None:
        """Shrinks the input while the model reports that the size estimate was too low."""
        input_limit = get_input_limit(self._model)
        while True:
            model_input = self._prompt.fit_to_context(input_limit)
            if model_input.messages == self._messages:
                raise PromptTooLongError
            self._messages = model_input.messages
            self.reply.omitted_context = model_input.omitted_context
            try:
                await self._relay_stream()
            except ChatEngineError as error:
                if error.failure != ChatFailure.CONTEXT_EXCEEDED:
                    raise
                input_limit = estimate_model_tokens(self._messages) * 2 // 3
            else:
                return

    async def _relay_stream(self) -> None:
        offset = 0
        async with aclosing(self._model.stream_reply(self._messages)) as events:
            async for event in events:
                if isinstance(event, Completion):
                    self._reported_token_count = event.model_token_count
                    self.reply.reached_output_limit = event.reached_output_limit
                    continue
                self._text += event.text
                delta = ReplyDelta(reply_id=self.reply.id, offset=offset, text=event.text)
                offset += len(event.text.encode("utf-16-le")) // 2
                await self._emit_event("assistant:delta", delta)
        if not self._text.strip():
            raise ChatEngineError(ChatFailure.INVALID_OUTPUT)

    async def _save_checkpoint(self) -> None:
        """Also sends the whole text, which repairs a client that missed a delta."""
        self._encrypt_text()
        async with self.context.database.begin() as db_session:
            result = await db_session.exec(
                update(AssistantReply)
                .where(
                    col(AssistantReply.id) == self.reply.id,
                    col(AssistantReply.status) == ReplyStatus.GENERATING,
                )
                .values(
                    encrypted_text=self.reply.encrypted_text, updated_at=self.context.get_time()
                )
                .returning(col(AssistantReply.is_stop_requested))
            )
            row = result.first()
        if row is None or row.is_stop_requested:
            self.stop()
        else:
            self._encrypt_text()
            await self._emit_event("assistant:reply", build_reply_view(self._cipher, self.reply))

    def _record_outcome(self, producer: asyncio.Task[None]) -> None:
        reply = self.reply
        self._encrypt_text()
        if not producer.cancelled():
            reply.error_code = _get_error_code(producer.exception())
        elif not self._is_stop_requested:
            reply.error_code = ChatFailure.INTERRUPTED

        if reply.error_code is not None:
            reply.status, reply.tokens_used = ReplyStatus.FAILED, 0
            return
        reply.status = ReplyStatus.STOPPED if producer.cancelled() else ReplyStatus.DONE
        reply.tokens_used, reply.is_cost_exact = self._compute_cost()

    def _compute_cost(self) -> tuple[int, bool]:
        """Returns the cost, and whether it is exact."""
        if self.reply.image_file_id is not None:
            return self.context.settings.billing.generated_image_tokens, True
        if not self._text:
            return 0, True
        if self._reported_token_count is not None:
            return compute_chat_cost(self._reported_token_count), True
        messages = [*self._messages, ChatMessage("assistant", self._text)]
        return compute_chat_cost(estimate_model_tokens(messages)), False

    def _encrypt_text(self) -> None:
        self.reply.encrypted_text = self._cipher.encrypt_text(self._text, self.reply.id)

    async def _emit_event(self, event: str, payload: ApiModel) -> None:
        await self.context.sockets.emit_to_room(self._room, event, payload)


def _get_error_code(exception: BaseException | None) -> str | None:
    match exception:
        case ChatEngineError():
            return exception.failure
        case TimeoutError():
            return ChatFailure.TIMEOUT
        case Exception():
            return convert_exception(exception).code
    return None


_running: dict[Generation, asyncio.Task[None]] = {}


async def start_generation(generation: Generation) -> None:
    task = _running[generation] = asyncio.create_task(generation.run())
    task.add_done_callback(lambda _: _running.pop(generation))


async def stop_local_generation(reply_id: UUID) -> None:
    """Waits for the settlement if this process generates the reply."""
    for generation, task in list(_running.items()):
        if generation.reply.id == reply_id:
            generation.stop()
            await asyncio.wait([task])


async def interrupt_generations(context: AppContext) -> None:
    """Call at shutdown. Each reply keeps its partial text, fails and is refunded."""
    generations = [generation for generation in _running if generation.context is context]
    for generation in generations:
        generation.interrupt()
    await asyncio.gather(*(_running[generation] for generation in generations))
