"""Reads and decrypts Sessions."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.core.encryption import ContentCipher
from tolka.core.errors import NotFoundError
from tolka.models.session import Segment, SessionMode, TranslationSession
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView, SessionDetail, SessionSummary
from tolka.sessions.service import get_preview_record_id, get_segment_record_id, get_speaker_names


def build_history_filter(user: User, mode: SessionMode | None = None) -> ColumnElement[bool]:
    """Selects the sessions that `user` may read. Every read of History goes through it."""
    is_visible = col(TranslationSession.purge_at).is_(None)
    condition = (col(TranslationSession.user_id) == user.id) & is_visible
    return condition if mode is None else condition & (col(TranslationSession.mode) == mode)


async def get_owned_session(
    db_session: AsyncSession, user: User, session_id: UUID
) -> TranslationSession:
    statement = select(TranslationSession).where(
        TranslationSession.id == session_id, build_history_filter(user)
    )
    session = (await db_session.exec(statement)).first()
    if session is None:
        raise NotFoundError(f"Session {session_id} does not exist.")
    return session


async def list_segments(
    db_session: AsyncSession, cipher: ContentCipher, session_id: UUID, start_index: int = 0
) -> list[SegmentView]:
    rows = await db_session.exec(
        select(Segment)
        .where(Segment.session_id == session_id, Segment.index >= start_index)
        .order_by(col(Segment.index))
    )
    return [decrypt_segment(cipher, row) for row in rows]


def decrypt_segment(cipher: ContentCipher, row: Segment) -> SegmentView:
    record_id = get_segment_record_id(row.session_id, row.index)
    return SegmentView.model_validate_json(cipher.decrypt_bytes(row.encrypted_content, record_id))


def build_summary(cipher: ContentCipher, session: TranslationSession) -> SessionSummary:
    title = preview = None
    if session.encrypted_title is not None:
        title = cipher.decrypt_text(session.encrypted_title, session.id)
    if session.encrypted_preview is not None:
        preview = cipher.decrypt_text(session.encrypted_preview, get_preview_record_id(session.id))
    return SessionSummary(**session.model_dump(), title=title, preview=preview)


async def build_detail(
    db_session: AsyncSession, cipher: ContentCipher, session: TranslationSession
) -> SessionDetail:
    return SessionDetail(
        **dict(build_summary(cipher, session)),
        segments=await list_segments(db_session, cipher, session.id),
        speaker_names=get_speaker_names(cipher, session),
    )
