"""The stored state of streams. Rows are locked in the order stream, Session, reservation."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.metering import settle_reservation
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.billing import UsageMode
from tolka.models.session import SessionMode, SessionStatus, TranslationSession
from tolka.models.speech import SpeechStream, StreamEndReason
from tolka.models.user import User
from tolka.sessions.queries import get_owned_session
from tolka.sessions.service import create_session, finish_session
from tolka.speech.meter import compute_stream_cost, reserve_first_minute
from tolka.speech.schemas import StreamEnded, StreamStart

# Lets a running process end its own stream, with the open utterance, before the worker does.
_LEASE_MARGIN = timedelta(seconds=20)
# An ended stream answers late resumes, and carries rounding over to the next Voice turn.
_ENDED_STREAM_RETENTION = timedelta(days=1)


def compute_lease_expiry(context: AppContext) -> datetime:
    return context.get_time() + context.settings.speech.resume_timeout + _LEASE_MARGIN


async def lock_stream(db_session: AsyncSession, user: User, stream_id: UUID) -> SpeechStream:
    stream = await db_session.get(SpeechStream, stream_id, with_for_update=True)
    if stream is None or stream.user_id != user.id:
        raise NotFoundError(f"Stream {stream_id} does not exist.")
    return stream


async def lock_stream_session(
    db_session: AsyncSession, stream: SpeechStream
) -> TranslationSession | None:
    if stream.session_id is None:
        return None
    session = await db_session.get(TranslationSession, stream.session_id, with_for_update=True)
    return session if session and session.purge_at is None else None


async def lock_conversation(
    db_session: AsyncSession, user: User, session_id: UUID
) -> TranslationSession:
    session = await get_owned_session(db_session, user, session_id)
    if session.mode != SessionMode.VOICE:
        raise NotFoundError(f"Session {session_id} is not a Voice conversation.")
    await db_session.refresh(session, with_for_update=True)
    return session


def get_side_label(session: TranslationSession, source_lang: str) -> str:
    """In a Voice conversation, each speaker is known by the language of the button pressed."""
    return "1" if source_lang == session.source_lang else "2"


async def create_stream(
    db_session: AsyncSession, context: AppContext, user: User, request: StreamStart
) -> tuple[SpeechStream, TranslationSession]:
    target_lang = request.target_lang or request.source_lang
    prior_billable_ms = 0
    if request.session_id is None:
        session = await create_session(
            db_session,
            context,
            user,
            mode=SessionMode(request.mode),
            source_lang=request.source_lang,
            target_lang=target_lang,
            status=SessionStatus.RECORDING,
        )
    else:
        await _end_abandoned_turns(db_session, context, user, request.session_id)
        session = await lock_conversation(db_session, user, request.session_id)
        session.status = SessionStatus.RECORDING
        total = select(func.sum(SpeechStream.billable_ms)).filter_by(session_id=session.id)
        prior_billable_ms = (await db_session.exec(total)).one() or 0

    mode = UsageMode(request.mode)
    reservation = await reserve_first_minute(db_session, context, user, mode, session.id)
    await db_session.flush()
    stream = SpeechStream(
        user_id=user.id,
        session_id=session.id,
        reservation_id=reservation.id,
        source_lang=request.source_lang,
        target_lang=target_lang,
        first_index=session.segment_count,
        start_offset_ms=session.duration_ms,
        prior_billable_ms=prior_billable_ms,
        expires_at=compute_lease_expiry(context),
    )
    db_session.add(stream)
    return stream, session


async def end_stream(
    db_session: AsyncSession,
    context: AppContext,
    stream: SpeechStream,
    reason: StreamEndReason,
    *,
    discard_empty_session: bool = True,
) -> StreamEnded:
    """Settles the locked, open `stream` and completes its Session."""
    session = await lock_stream_session(db_session, stream)
    cost = compute_stream_cost(stream.billable_ms, stream.prior_billable_ms)
    charge = await settle_reservation(db_session, context, stream.reservation_id, cost)
    stream.end_reason = reason
    stream.encrypted_speakers = None
    stream.expires_at = context.get_time() + _ENDED_STREAM_RETENTION
    if session is not None and session.segment_count > 0:
        await finish_session(db_session, context, session, tokens_used=session.tokens_used + charge)
    elif session is not None and discard_empty_session:
        stream.session_id = None
        await db_session.delete(session)
        session = None
    return build_ended_event(stream, session, reason)


def build_ended_event(
    stream: SpeechStream, session: TranslationSession | None, reason: StreamEndReason
) -> StreamEnded:
    return StreamEnded(
        stream_id=stream.id,
        session_id=stream.session_id,
        reason=reason,
        segment_count=stream.segment_count,
        tokens_used=session.tokens_used if session else 0,
    )


async def _end_abandoned_turns(
    db_session: AsyncSession, context: AppContext, user: User, session_id: UUID
) -> None:
    open_streams = await db_session.exec(
        select(SpeechStream)
        .filter_by(user_id=user.id, session_id=session_id)
        .where(col(SpeechStream.end_reason).is_(None))
        .with_for_update()
    )
    for stream in open_streams.all():
        await end_stream(
            db_session, context, stream, StreamEndReason.DISCONNECTED, discard_empty_session=False
        )
    await db_session.flush()
