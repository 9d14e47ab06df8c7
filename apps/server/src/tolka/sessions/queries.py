"""Reads and decrypts Sessions."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.core.encryption import ContentCipher
from tolka.core.errors import NotFoundError
from tolka.models.session import Segment, TranslationSession
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView, SessionSummary
from tolka.sessions.service import get_segment_record_id


async def get_owned_session(
    db_session: AsyncSession, user: User, session_id: UUID
) -> TranslationSession:
    session = await db_session.get(TranslationSession, session_id)
    if session is None or session.user_id != user.id:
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
    return [
        SegmentView.model_validate_json(
            cipher.decrypt_bytes(
                row.encrypted_content, get_segment_record_id(session_id, row.index)
            )
        )
        for row in rows
    ]


def build_summary(cipher: ContentCipher, session: TranslationSession) -> SessionSummary:
    encrypted_title = session.encrypted_title
    title = cipher.decrypt_text(encrypted_title, session.id) if encrypted_title else None
    return SessionSummary(**session.model_dump(), title=title)
