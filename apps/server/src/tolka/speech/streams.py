"""Starts and resumes the streams of Voice, Live captions and Transcribe."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.subscriptions import get_subscription, includes_analytics
from tolka.context import AppContext
from tolka.engines.recognition.capacity import StreamSlot
from tolka.engines.speakers.clustering import SpeakerClusters, SpeakerLabeler
from tolka.models.billing import TokenReservation
from tolka.models.session import SessionMode, TranslationSession
from tolka.models.speech import SpeechStream, StreamEndReason
from tolka.models.user import User
from tolka.realtime.connection import Connection
from tolka.sessions.queries import list_segments
from tolka.speech import stream_store
from tolka.speech.caption_translation import CaptionTranslator
from tolka.speech.errors import StreamNotAttachedError
from tolka.speech.live_stream import LiveStream
from tolka.speech.meter import AudioMeter
from tolka.speech.pipeline import SpeechPipeline
from tolka.speech.schemas import StreamResume, StreamResumed, StreamStart, StreamStarted
from tolka.speech.service import acquire_stream_slot, ensure_translatable, select_recognition_route
from tolka.speech.stream_writer import StreamWriter
from tolka.translation.service import get_user_translator

# Bounded by the stream capacity. A stream outlives its connection until the resume timeout.
_live_streams: set[LiveStream] = set()


def get_live_stream(connection: Connection, stream_id: UUID) -> LiveStream:
    for live_stream in _live_streams:
        if live_stream.id == stream_id and live_stream.connection is connection:
            return live_stream
    raise StreamNotAttachedError


async def start_stream(connection: Connection, request: StreamStart) -> StreamStarted:
    context, user = connection.context, connection.user
    await context.rate_limiter.enforce_limit(
        context.settings.speech.start_rate_limit, "stream starts", user.id
    )
    for previous in [live for live in _live_streams if live.connection is connection]:
        await previous.finish()

    with _acquire_slot(context, user) as slot:
        async with context.database.begin() as db_session:
            stream, session = await stream_store.create_stream(db_session, context, user, request)
            pipeline, writer = await _build_pipeline(db_session, context, user, stream, session)
    _register_stream(LiveStream(connection, pipeline, writer, slot))
    return StreamStarted(stream_id=stream.id, session_id=session.id, next_index=stream.first_index)


async def resume_stream(connection: Connection, request: StreamResume) -> StreamResumed:
    """Restarts from the stored checkpoint, whichever process ran the stream before."""
    context, user = connection.context, connection.user
    await context.rate_limiter.enforce_limit(
        context.settings.speech.start_rate_limit, "stream resumes", user.id
    )
    _detach_local_stream(connection, request.stream_id)

    with _acquire_slot(context, user) as slot:
        async with context.database.begin() as db_session:
            stream = await stream_store.lock_stream(db_session, user, request.stream_id)
            session = await stream_store.lock_stream_session(db_session, stream)
            resumed = StreamResumed(
                next_sequence=stream.checkpoint_sequence, segments=[], ended=None
            )
            if session is not None:
                start_index = max(request.next_index, stream.first_index)
                cipher = context.get_cipher(user)
                resumed.segments = await list_segments(db_session, cipher, session.id, start_index)

            if reason := stream.end_reason:
                resumed.ended = stream_store.build_ended_event(stream, session, reason)
            elif session is None or stream.expires_at <= context.get_time():
                reason = StreamEndReason.DISCONNECTED
                resumed.ended = await stream_store.end_stream(db_session, context, stream, reason)
            else:
                stream.epoch += 1
                stream.expires_at = stream_store.compute_lease_expiry(context)
                pipeline, writer = await _build_pipeline(db_session, context, user, stream, session)
    if resumed.ended:
        slot.release()
    else:
        # A concurrent resume may have attached the stream while this one waited for the row.
        _detach_local_stream(connection, stream.id)
        _register_stream(LiveStream(connection, pipeline, writer, slot))
    return resumed


async def detach_streams(context: AppContext) -> None:
    """Call before the engines close, so that clients resume on another process."""
    live_streams = [live for live in _live_streams if live.connection.context is context]
    for live_stream in live_streams:
        live_stream.detach()
    await asyncio.gather(*(live.task for live in live_streams), return_exceptions=True)


@contextmanager
def _acquire_slot(context: AppContext, user: User) -> Iterator[StreamSlot]:
    """Releases the slot only if the block raises. Otherwise the caller owns it."""
    slot = acquire_stream_slot(context, user)
    try:
        yield slot
    except BaseException:
        slot.release()
        raise


def _register_stream(live_stream: LiveStream) -> None:
    _live_streams.add(live_stream)
    live_stream.task.add_done_callback(lambda _: _live_streams.discard(live_stream))


def _detach_local_stream(connection: Connection, stream_id: UUID) -> None:
    for live_stream in [live for live in _live_streams if live.id == stream_id]:
        previous = live_stream.connection
        if previous.context is connection.context and previous.user.id == connection.user.id:
            live_stream.detach()
            _live_streams.discard(live_stream)


async def _build_pipeline(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    stream: SpeechStream,
    session: TranslationSession,
) -> tuple[SpeechPipeline, StreamWriter]:
    route = select_recognition_route(context, user, stream.source_lang)
    translator = None
    if session.mode != SessionMode.TRANSCRIPTION:
        user_translator = await get_user_translator(db_session, context, user)
        ensure_translatable(user_translator, stream.source_lang, stream.target_lang)
        target_langs = [stream.target_lang]
        translator = CaptionTranslator(user_translator, stream.source_lang, lambda: target_langs)

    labeler, side_label = None, None
    if includes_analytics(await get_subscription(db_session, context, user)):
        if session.mode == SessionMode.VOICE:
            side_label = stream_store.get_side_label(session, stream.source_lang)
        else:
            labeler = _restore_speaker_labeler(context, user, stream)

    pipeline = SpeechPipeline(
        route,
        translator=translator,
        speaker_labeler=labeler,
        get_update_interval=context.providers.stream_capacity.get_update_interval,
        start_ms=stream.committed_ms,
    )
    reservation = await db_session.get_one(TokenReservation, stream.reservation_id)
    meter = AudioMeter(context, reservation, stream.prior_billable_ms)
    writer = StreamWriter(
        context, user, stream, session, meter, speaker_labeler=labeler, side_label=side_label
    )
    return pipeline, writer


def _restore_speaker_labeler(
    context: AppContext, user: User, stream: SpeechStream
) -> SpeakerLabeler:
    state = None
    if stream.encrypted_speakers is not None:
        state_json = context.get_cipher(user).decrypt_bytes(stream.encrypted_speakers, stream.id)
        state = SpeakerClusters.model_validate_json(state_json)
    return SpeakerLabeler(context.providers.speaker_embedder, state)
