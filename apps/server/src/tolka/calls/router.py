from fastapi import APIRouter
from sqlmodel import col, update

from tolka.auth.dependencies import CurrentUser
from tolka.calls import queries
from tolka.calls.ice import build_ice_configuration
from tolka.calls.schemas import CallList, IceConfiguration
from tolka.context import Context, DbSession
from tolka.core.pagination import DEFAULT_PAGE_LIMIT, PageCursor, PageLimit
from tolka.models.call import Call

router = APIRouter(prefix="/calls", tags=["calls"])


@router.get("")
async def list_calls(
    db_session: DbSession,
    user: CurrentUser,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_LIMIT,
) -> CallList:
    return await queries.list_calls(db_session, user, cursor, limit)


@router.post("/seen", status_code=204)
async def mark_calls_seen(db_session: DbSession, user: CurrentUser) -> None:
    await db_session.exec(
        update(Call)
        .where(col(Call.callee_id) == user.id, col(Call.is_unseen))
        .values(is_unseen=False)
    )


@router.get("/ice-configuration")
async def get_ice_configuration(context: Context, user: CurrentUser) -> IceConfiguration:
    return build_ice_configuration(context.settings.calls, user.id, context.get_time())
