from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.sessions import phrasebook
from tolka.sessions.schemas import Phrasebook

router = APIRouter(prefix="/phrasebook", tags=["sessions"])

SegmentIndex = Annotated[int, Path(ge=0, lt=2**31)]


@router.get("")
async def get_phrasebook(db_session: DbSession, context: Context, user: CurrentUser) -> Phrasebook:
    return Phrasebook(items=await phrasebook.list_phrases(db_session, context, user))


@router.put(
    "/{session_id}/{index}",
    status_code=204,
    responses=declare_errors(NotFoundError, phrasebook.PhrasebookFullError),
)
async def star_segment(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    session_id: UUID,
    index: SegmentIndex,
) -> None:
    await phrasebook.star_segment(db_session, context, user, session_id, index)


@router.delete("/{session_id}/{index}", status_code=204)
async def unstar_segment(
    db_session: DbSession, user: CurrentUser, session_id: UUID, index: SegmentIndex
) -> None:
    await phrasebook.unstar_segment(db_session, user, session_id, index)
