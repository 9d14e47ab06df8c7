from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.core.pagination import DEFAULT_PAGE_LIMIT, PageCursor, PageLimit, fetch_page
from tolka.core.schemas import Page
from tolka.models.session import SessionMode, TranslationSession
from tolka.retention.holds import delete_or_hold_session
from tolka.sessions import queries, search, service
from tolka.sessions.schemas import SessionDetail, SessionSearch, SessionSummary, SpeakerRename
from tolka.sessions.speaker_labels import build_detail_for_plan

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.get("")
async def list_sessions(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    mode: SessionMode | None = None,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_LIMIT,
) -> Page[SessionSummary]:
    sessions, next_cursor = await fetch_page(
        db_session,
        select(TranslationSession).where(queries.build_history_filter(user, mode)),
        col(TranslationSession.created_at),
        col(TranslationSession.id),
        cursor,
        limit,
    )
    cipher = context.get_cipher(user)
    items = [queries.build_summary(cipher, session) for session in sessions]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/search")
async def search_sessions(
    context: Context,
    user: CurrentUser,
    body: SessionSearch,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_LIMIT,
) -> Page[SessionSummary]:
    """A POST, so that the query stays out of URLs and access logs."""
    await search.index_pending_sessions(context, user)
    cipher = context.get_cipher(user)
    async with context.database.read() as db_session:
        sessions, next_cursor = await search.find_sessions(
            db_session, cipher, user, body, cursor, limit
        )
    items = [queries.build_summary(cipher, session) for session in sessions]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{session_id}", responses=declare_errors(NotFoundError))
async def get_session(
    db_session: DbSession, context: Context, user: CurrentUser, session_id: UUID
) -> SessionDetail:
    session = await queries.get_owned_session(db_session, user, session_id)
    return await build_detail_for_plan(db_session, context, user, session)


@router.put("/{session_id}/speakers", responses=declare_errors(NotFoundError))
async def rename_speaker(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    session_id: UUID,
    body: SpeakerRename,
) -> SessionDetail:
    session = await queries.get_owned_session(db_session, user, session_id)
    await db_session.refresh(session, with_for_update=True)
    cipher = context.get_cipher(user)
    detail = await build_detail_for_plan(db_session, context, user, session)
    if all(segment.speaker_label != body.speaker_label for segment in detail.segments):
        raise NotFoundError(f"No segment of session {session_id} has this speakerLabel.")
    service.rename_speaker(cipher, session, body.speaker_label, body.name)
    detail.speaker_names = service.get_speaker_names(cipher, session)
    return detail


@router.delete("/{session_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_session(
    db_session: DbSession, context: Context, user: CurrentUser, session_id: UUID
) -> None:
    session = await queries.get_owned_session(db_session, user, session_id)
    await delete_or_hold_session(db_session, context, user, session)
