from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.events import announce_contacts_change
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.sockets import get_user_room
from tolka.models.user import User
from tolka.organizations.schemas import OrganizationChanged
from tolka.realtime.event_table import EventTable

events = EventTable({"organization:changed": OrganizationChanged})


async def announce_change(
    db_session: AsyncSession, context: AppContext, org_id: UUID, email: str | None = None
) -> None:
    """Notifies the members, and the account of the invited address `email`."""
    await _emit_change(
        db_session, context, (col(User.org_id) == org_id) | (col(User.email) == email)
    )


async def announce_membership_change(
    db_session: AsyncSession, context: AppContext, org_id: UUID
) -> None:
    """Call it while the user who joins or leaves is a member, so that they are notified too."""
    member_ids = await _emit_change(db_session, context, col(User.org_id) == org_id)
    announce_contacts_change(db_session, context, *member_ids)


async def _emit_change(
    db_session: AsyncSession, context: AppContext, recipient_condition: ColumnElement[bool]
) -> Iterable[UUID]:
    user_ids = (await db_session.exec(select(User.id).where(recipient_condition))).all()
    rooms = [get_user_room(user_id) for user_id in user_ids]
    run_after_commit(
        db_session,
        partial(context.sockets.emit_to_room, rooms, "organization:changed", OrganizationChanged()),
    )
    return user_ids
