from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.calls.schemas import CallList, CallParty, CallView
from tolka.core.pagination import fetch_page
from tolka.models.call import OPEN_CALL_STATUSES, Call
from tolka.models.user import User


def build_party_filter(user_id: UUID) -> ColumnElement[bool]:
    return (col(Call.caller_id) == user_id) | (col(Call.callee_id) == user_id)


async def find_open_call(db_session: AsyncSession, user_id: UUID) -> Call | None:
    statement = select(Call).where(
        build_party_filter(user_id), col(Call.status).in_(OPEN_CALL_STATUSES)
    )
    return (await db_session.exec(statement)).first()


async def build_call_views(db_session: AsyncSession, calls: Sequence[Call]) -> list[CallView]:
    user_ids = {user_id for call in calls for user_id in (call.caller_id, call.callee_id)}
    statement = select(User).where(col(User.id).in_(user_ids))
    users = {user.id: user for user in await db_session.exec(statement)}

    def build_party(user_id: UUID, language: str) -> CallParty:
        return CallParty(id=user_id, display_name=users[user_id].display_name, language=language)

    return [
        CallView(
            **call.model_dump(),
            phi=users[call.caller_id].is_healthcare or users[call.callee_id].is_healthcare,
            caller=build_party(call.caller_id, call.caller_language),
            callee=build_party(call.callee_id, call.callee_language),
        )
        for call in calls
    ]


async def list_calls(
    db_session: AsyncSession, user: User, cursor: str | None, limit: int
) -> CallList:
    statement = select(Call).where(build_party_filter(user.id))
    calls, next_cursor = await fetch_page(
        db_session, statement, col(Call.created_at), col(Call.id), cursor, limit
    )
    unseen_counts = await db_session.exec(
        select(func.count()).where(Call.callee_id == user.id, Call.is_unseen)
    )
    return CallList(
        items=await build_call_views(db_session, calls),
        next_cursor=next_cursor,
        unseen_count=unseen_counts.one(),
    )
