from fastapi import APIRouter

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.rooms import service
from tolka.rooms.schemas import RoomList, RoomView

CREATE_RATE_LIMIT = "60/hour"

router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.post("", status_code=201)
async def create_room(db_session: DbSession, context: Context, user: CurrentUser) -> RoomView:
    await context.rate_limiter.enforce_limit(CREATE_RATE_LIMIT, "new rooms", user.id)
    return await service.create_room(db_session, context, user)


@router.get("")
async def list_rooms(db_session: DbSession, user: CurrentUser) -> RoomList:
    """Returns the rooms that the caller hosts or has attended, and that have not ended."""
    return RoomList(items=await service.list_rejoinable_rooms(db_session, user))
