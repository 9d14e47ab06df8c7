"""Writes audit events. `audit.access` calls this for every route and socket event."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.models.audit import AuditAction, AuditEvent
from tolka.models.billing import Plan, Subscription
from tolka.models.user import User


@dataclass(frozen=True)
class Authorization:
    """Who runs an operator command, and the agreement or incident that permits it."""

    operator: str
    reference: str


def is_audited(user: User, plan: str | None) -> bool:
    """`plan` is that of the user's own subscription."""
    return user.is_healthcare or user.org_id is not None or plan == Plan.ENTERPRISE


def build_event(
    context: AppContext,
    user: User,
    action: AuditAction,
    operation: str,
    target_id: UUID | None = None,
    authorization: Authorization | None = None,
) -> AuditEvent:
    return AuditEvent(
        org_id=user.org_id,
        user_id=user.id,
        action=action,
        operation=operation,
        target_id=target_id,
        operator=authorization.operator if authorization else None,
        reference=authorization.reference if authorization else None,
        at=context.get_time(),
    )


async def record_event(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    action: AuditAction,
    operation: str,
    target_id: UUID | None = None,
) -> None:
    """Adds an event to the transaction if `user` is audited."""
    plans = await db_session.exec(select(Subscription.plan).where(Subscription.user_id == user.id))
    if is_audited(user, plans.first()):
        db_session.add(build_event(context, user, action, operation, target_id))
