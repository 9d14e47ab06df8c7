from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.schemas import ContactsChanged
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.sockets import get_user_room
from tolka.realtime.event_table import EventTable

events = EventTable({"contacts:changed": ContactsChanged})


def announce_contacts_change(
    db_session: AsyncSession, context: AppContext, *user_ids: UUID
) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids]
    run_after_commit(
        db_session,
        partial(context.sockets.emit_to_room, rooms, "contacts:changed", ContactsChanged()),
    )
