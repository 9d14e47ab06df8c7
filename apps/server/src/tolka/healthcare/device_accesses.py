"""Audits the accesses that happen on the phone and involve no request."""

from collections.abc import Sequence
from uuid import uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.service import build_event
from tolka.context import AppContext
from tolka.healthcare.schemas import DeviceAccess, DeviceOperation
from tolka.models.audit import AuditAction, AuditEvent
from tolka.models.user import User

EXPORT_OPERATIONS = (DeviceOperation.SHARE_CONTENT, DeviceOperation.COPY_CONTENT)


async def record_device_accesses(
    db_session: AsyncSession, context: AppContext, user: User, accesses: Sequence[DeviceAccess]
) -> None:
    rows = []
    for access in accesses:
        action = AuditAction.EXPORT if access.operation in EXPORT_OPERATIONS else AuditAction.READ
        event = build_event(context, user, action, access.operation, access.target_id)
        # Derived from the user, so that one account cannot occupy the IDs of another's events.
        event.id = uuid5(user.id, str(access.id))
        event.at = max(user.created_at, min(access.at, event.at))
        rows.append(event.model_dump())
    await db_session.exec(insert(AuditEvent).values(rows).on_conflict_do_nothing())
