"""Decides who may message or call whom."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    exists,
    or_,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.core.errors import ForbiddenError
from tolka.models.contact import ContactBlock, ContactLink
from tolka.models.user import User

UserId = UUID | SQLColumnExpression[UUID]


class NotReachableError(ForbiddenError):
    code = "not_reachable"
    default_message = "The other user is not a contact, or one of the two has blocked the other."


def build_link_condition(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """Holds for an accepted invitation, and for two members of one organization."""
    member, colleague = aliased(User), aliased(User)
    contact_ids = (
        select(ContactLink.contact_id)
        .where(ContactLink.user_id == user_id)
        .correlate_except(ContactLink)
    )
    colleague_ids = (
        select(colleague.id)
        .where(member.id == user_id, colleague.org_id == member.org_id, colleague.id != member.id)
        .correlate_except(member, colleague)
    )
    return type_coerce(other_id, Uuid).in_(union_all(contact_ids, colleague_ids))


def build_block_condition(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """Holds if either user has blocked the other."""
    blocker_id, blocked_id = col(ContactBlock.user_id), col(ContactBlock.blocked_id)
    return exists().where(
        or_(
            and_(blocker_id == user_id, blocked_id == other_id),
            and_(blocker_id == other_id, blocked_id == user_id),
        )
    )


def build_reachability_condition(user_id: UserId, other_id: UserId) -> ColumnElement[bool]:
    """The one definition of reachability. It is symmetric and takes values or columns."""
    return and_(build_link_condition(user_id, other_id), ~build_block_condition(user_id, other_id))


async def can_reach(db_session: AsyncSession, user_id: UUID, other_id: UUID) -> bool:
    return (await db_session.exec(select(build_reachability_condition(user_id, other_id)))).one()


async def require_reachable(db_session: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    if not await can_reach(db_session, user_id, other_id):
        raise NotReachableError
