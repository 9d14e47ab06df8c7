from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.core.pagination import DEFAULT_PAGE_LIMIT, PageCursor, PageLimit, fetch_page
from tolka.core.schemas import Page
from tolka.models.session import TranslationSession
from tolka.sessions import queries
from tolka.sessions.schemas import SessionDetail, SessionSummary

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.get("")
async def list_sessions(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_LIMIT,
) -> Page[SessionSummary]:
    sessions, next_cursor = await fetch_page(
        db_session,
        select(TranslationSession).where(TranslationSession.user_id == user.id),
        col(TranslationSession.created_at),
        col(TranslationSession.id),
        cursor,
        limit,
    )
    cipher = context.get_cipher(user)
    items = [queries.build_summary(cipher, session) for session in sessions]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{session_id}", responses=declare_errors(NotFoundError))
async def get_session(
    db_session: DbSession, context: Context, user: CurrentUser, session_id: UUID
) -> SessionDetail:
    session = await queries.get_owned_session(db_session, user, session_id)
    cipher = context.get_cipher(user)
    segments = await queries.list_segments(db_session, cipher, session_id)
    return SessionDetail(**dict(queries.build_summary(cipher, session)), segments=segments)


@router.delete("/{session_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_session(db_session: DbSession, user: CurrentUser, session_id: UUID) -> None:
    await db_session.delete(await queries.get_owned_session(db_session, user, session_id))
