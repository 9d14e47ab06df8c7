from uuid import UUID

from fastapi import APIRouter

from tolka.analytics import service
from tolka.analytics.schemas import AnalyticsResponse
from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.sessions.queries import get_owned_session

router = APIRouter(prefix="/sessions", tags=["analytics"])


@router.get("/{session_id}/analytics", responses=declare_errors(NotFoundError))
async def get_session_analytics(
    db_session: DbSession, context: Context, user: CurrentUser, session_id: UUID
) -> AnalyticsResponse:
    session = await get_owned_session(db_session, user, session_id)
    return await service.get_analytics(db_session, context, user, session)
