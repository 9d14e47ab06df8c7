"""The pipeline with admission and metering, for modes that store their own results or none."""

from collections.abc import AsyncIterator, Callable, Collection
from contextlib import ExitStack, asynccontextmanager
from dataclasses import replace
from uuid import UUID

from tolka.billing.errors import InsufficientTokensError
from tolka.billing.metering import settle_reservation
from tolka.context import AppContext
from tolka.engines.recognition.base import RecognitionEngineError
from tolka.models.billing import UsageMode
from tolka.models.user import User
from tolka.speech.caption_translation import CaptionTranslator
from tolka.speech.errors import RecognitionFailedError
from tolka.speech.meter import AudioMeter, compute_stream_cost, reserve_first_minute
from tolka.speech.pipeline import AudioProgress, FinalCaption, PartialCaption, SpeechPipeline
from tolka.speech.service import acquire_stream_slot, select_recognition_route
from tolka.translation.service import get_user_translator


class MeteredSpeech:
    """Feed and close `pipeline` from one task, and iterate `generate_captions` in another."""

    def __init__(self, context: AppContext, pipeline: SpeechPipeline, meter: AudioMeter) -> None:
        self.pipeline = pipeline
        # 0 until a final caption is delivered, so silence costs nothing.
        self.billable_ms = 0
        # Set when the block of `open_metered_speech` exits.
        self.tokens_used = 0
        self._context = context
        self._meter = meter

    async def generate_captions(self) -> AsyncIterator[PartialCaption | FinalCaption]:
        """At zero balance, yields the last caption and then raises InsufficientTokensError."""
        is_exhausted = False
        try:
            async for event in self.pipeline.generate_events():
                if isinstance(event, AudioProgress):
                    await self._record_progress(event.processed_ms)
                    if event.processed_ms > self._meter.limit_ms:
                        is_exhausted = True
                        self.pipeline.discard_input()
                    continue
                if isinstance(event, FinalCaption):
                    self.billable_ms = min(event.end_ms, self._meter.limit_ms)
                yield event
        except RecognitionEngineError:
            raise RecognitionFailedError from None
        if is_exhausted:
            raise InsufficientTokensError

    async def _record_progress(self, processed_ms: int) -> None:
        if self.billable_ms:
            self.billable_ms = min(processed_ms, self._meter.limit_ms)
        if not self._meter.is_record_due(processed_ms):
            return
        async with self._context.database.begin() as db_session:
            await self._meter.record_usage(
                db_session, processed_ms=processed_ms, billable_ms=self.billable_ms
            )


@asynccontextmanager
async def open_metered_speech(
    context: AppContext,
    user: User,
    mode: UsageMode,
    source_lang: str,
    *,
    get_target_langs: Callable[[], Collection[str]] | None = None,
    session_id: UUID | None = None,
    prior_ms: int = 0,
    approved_only: bool = False,
) -> AsyncIterator[MeteredSpeech]:
    """Reserves on entry and settles on exit. Raises API errors.

    `prior_ms` is the `billable_ms` of the user's earlier streams in the same Session.
    `approved_only` applies the healthcare restriction on engines to a standard account too.
    """
    route = select_recognition_route(context, user, source_lang, approved_only=approved_only)
    capacity = context.providers.stream_capacity
    with ExitStack() as cleanup:
        cleanup.callback(acquire_stream_slot(context, user).release)
        async with context.database.begin() as db_session:
            reservation = await reserve_first_minute(db_session, context, user, mode, session_id)
            translator = None
            if get_target_langs is not None:
                user_translator = await get_user_translator(db_session, context, user)
                if approved_only:
                    user_translator = replace(user_translator, approved_only=True)
                translator = CaptionTranslator(user_translator, source_lang, get_target_langs)
        pipeline = SpeechPipeline(
            route,
            translator=translator,
            get_update_interval=capacity.get_update_interval,
        )
        speech = MeteredSpeech(context, pipeline, AudioMeter(context, reservation, prior_ms))
        try:
            yield speech
        finally:
            cost = compute_stream_cost(speech.billable_ms, prior_ms)
            async with context.database.begin() as db_session:
                speech.tokens_used = await settle_reservation(
                    db_session, context, reservation.id, cost
                )
