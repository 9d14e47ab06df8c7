"""The segments that a user starred. A phrase is deleted with its session."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.errors import ConflictError, NotFoundError
from tolka.models.session import Segment, StarredSegment, TranslationSession
from tolka.models.user import User
from tolka.sessions import queries
from tolka.sessions.schemas import Phrase

# The app downloads the whole phrasebook in one response, for offline use.
MAX_PHRASES = 500


class PhrasebookFullError(ConflictError):
    code = "phrasebook_full"
    default_message = f"The phrasebook already holds {MAX_PHRASES} phrases."


async def list_phrases(db_session: AsyncSession, context: AppContext, user: User) -> list[Phrase]:
    rows = await db_session.exec(
        select(Segment)
        .join(StarredSegment)
        .join(TranslationSession, col(TranslationSession.id) == Segment.session_id)
        .where(StarredSegment.user_id == user.id, queries.build_history_filter(user))
        .order_by(col(StarredSegment.created_at).desc())
    )
    cipher = context.get_cipher(user)
    phrases = [
        Phrase(session_id=row.session_id, segment=queries.decrypt_segment(cipher, row))
        for row in rows
    ]
    # Speaker labels depend on the plan, and the phrasebook shows none.
    for phrase in phrases:
        phrase.segment.speaker_label = None
    return phrases


async def star_segment(
    db_session: AsyncSession, context: AppContext, user: User, session_id: UUID, index: int
) -> None:
    await queries.get_owned_session(db_session, user, session_id)
    if await db_session.get(Segment, (session_id, index)) is None:
        raise NotFoundError(f"Session {session_id} has no segment {index}.")
    await db_session.exec(
        insert(StarredSegment)
        .values(
            session_id=session_id,
            segment_index=index,
            user_id=user.id,
            created_at=context.get_time(),
        )
        .on_conflict_do_nothing()
    )
    phrase_count = await db_session.exec(
        select(func.count())
        .select_from(StarredSegment)
        .join(TranslationSession, col(TranslationSession.id) == StarredSegment.session_id)
        .where(StarredSegment.user_id == user.id, queries.build_history_filter(user))
    )
    if phrase_count.one() > MAX_PHRASES:
        raise PhrasebookFullError


async def unstar_segment(
    db_session: AsyncSession, user: User, session_id: UUID, index: int
) -> None:
    await db_session.exec(
        delete(StarredSegment).where(
            col(StarredSegment.user_id) == user.id,
            col(StarredSegment.session_id) == session_id,
            col(StarredSegment.segment_index) == index,
        )
    )
