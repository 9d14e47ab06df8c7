"""Writes the Sessions of every mode."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.access import set_audit_target
from tolka.context import AppContext
from tolka.core.database import execute_statement, run_after_commit
from tolka.core.encryption import ContentCipher
from tolka.models.session import Segment, SessionMode, SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView

MAX_TITLE_LENGTH = 120
FINISHED_SESSION_JOBS = ("index_session", "analyze_session")
INSERT_SEGMENT = insert(Segment)

speaker_names_adapter = TypeAdapter(dict[str, str])


def get_segment_record_id(session_id: UUID, index: int) -> str:
    return f"{session_id}:{index}"


def get_preview_record_id(session_id: UUID) -> str:
    return f"{session_id}:preview"


def get_speaker_names(cipher: ContentCipher, session: TranslationSession) -> dict[str, str]:
    if session.encrypted_speaker_names is None:
        return {}
    return speaker_names_adapter.validate_json(
        cipher.decrypt_bytes(session.encrypted_speaker_names, f"{session.id}:speakers")
    )


def rename_speaker(
    cipher: ContentCipher, session: TranslationSession, speaker_label: str, name: str
) -> None:
    names = get_speaker_names(cipher, session) | {speaker_label: name}
    session.encrypted_speaker_names = cipher.encrypt_bytes(
        speaker_names_adapter.dump_json(names), f"{session.id}:speakers"
    )


async def create_session(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    *,
    mode: SessionMode,
    source_lang: str,
    target_lang: str,
    status: SessionStatus,
    session_id: UUID | None = None,
    title: str | None = None,
    engine: str | None = None,
    segments: Sequence[SegmentView] = (),
    tokens_used: int = 0,
    has_healthcare_peer: bool = False,
) -> TranslationSession:
    """Enqueues no job, to keep a translation fast; `enqueue_unindexed_sessions` finds it."""
    session = TranslationSession(
        id=session_id or uuid4(),
        user_id=user.id,
        mode=mode,
        source_lang=source_lang,
        target_lang=target_lang,
        status=status,
        phi=user.is_healthcare or has_healthcare_peer,
        engine=engine,
        tokens_used=tokens_used,
        created_at=context.get_time(),
    )
    if title:
        set_title(context, user, session, title)
    prepare_new_session(context, user, session, segments)
    db_session.add(session)
    await db_session.flush()
    await _insert_segments(db_session, context, user, session, segments)
    return session


def prepare_new_session(
    context: AppContext, user: User, session: TranslationSession, segments: Sequence[SegmentView]
) -> None:
    """Fills in the summary, so that one INSERT stores the complete session."""
    set_audit_target(session.id)
    _update_summary(context, user, session, segments)


def build_segment_row(
    cipher: ContentCipher, session_id: UUID, segment: SegmentView
) -> dict[str, object]:
    record_id = get_segment_record_id(session_id, segment.index)
    return {
        "session_id": session_id,
        "index": segment.index,
        "encrypted_content": cipher.encrypt_text(segment.model_dump_json(), record_id),
    }


async def append_segments(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    session: TranslationSession,
    segments: Sequence[SegmentView],
) -> None:
    """`session` must be loaded in `db_session`. The next free index is its `segment_count`."""
    _update_summary(context, user, session, segments)
    await _insert_segments(db_session, context, user, session, segments)


async def finish_session(
    db_session: AsyncSession,
    context: AppContext,
    session: TranslationSession,
    *,
    tokens_used: int,
    status: SessionStatus = SessionStatus.DONE,
) -> None:
    session.status = status
    session.tokens_used = tokens_used
    db_session.add(session)
    run_after_commit(db_session, lambda: enqueue_finished_session_jobs(context, session.id))


async def enqueue_finished_session_jobs(context: AppContext, session_id: UUID) -> None:
    for job_name in FINISHED_SESSION_JOBS:
        await context.jobs.enqueue_job(job_name, session_id)


def set_title(context: AppContext, user: User, session: TranslationSession, title: str) -> None:
    cipher = context.get_cipher(user)
    session.encrypted_title = cipher.encrypt_text(_shorten_to_line(title), session.id)
    session.indexed_segment_count = None


def set_preview(context: AppContext, user: User, session: TranslationSession, text: str) -> None:
    session.encrypted_preview = context.get_cipher(user).encrypt_text(
        _shorten_to_line(text), get_preview_record_id(session.id)
    )


def _shorten_to_line(text: str) -> str:
    return " ".join(text.split())[:MAX_TITLE_LENGTH]


def _update_summary(
    context: AppContext, user: User, session: TranslationSession, segments: Sequence[SegmentView]
) -> None:
    if segments and session.encrypted_title is None:
        set_title(context, user, session, segments[0].source_text)
    if segments and session.encrypted_preview is None:
        set_preview(context, user, session, segments[0].translated_text)
    for segment in segments:
        session.segment_count = max(session.segment_count, segment.index + 1)
        session.duration_ms = max(session.duration_ms, segment.end_ms)


async def _insert_segments(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    session: TranslationSession,
    segments: Sequence[SegmentView],
) -> None:
    cipher = context.get_cipher(user)
    rows = [build_segment_row(cipher, session.id, segment) for segment in segments]
    if rows:
        await execute_statement(db_session, INSERT_SEGMENT, rows)
