"""Settles reservations whose operation ended without settling them."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.errors import SessionRunningError
from tolka.billing.metering import settle_reservation
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.billing import TokenReservation
from tolka.models.user import User


async def settle_session(
    db_session: AsyncSession, context: AppContext, user: User, session_id: UUID
) -> int:
    """Returns the session's total charge, from the server's own measurement."""
    reservations = (
        await db_session.exec(
            select(TokenReservation)
            .where(TokenReservation.session_id == session_id, TokenReservation.user_id == user.id)
            .with_for_update()
        )
    ).all()
    if not reservations:
        raise NotFoundError(f"Session {session_id} has no usage.")
    tokens_used = 0
    for reservation in reservations:
        if reservation.settled_at is None and reservation.expires_at > context.get_time():
            raise SessionRunningError
        tokens_used += await settle_reservation(
            db_session, context, reservation.id, reservation.measured_tokens
        )
    return tokens_used


async def settle_next_expired_reservation(db_session: AsyncSession, context: AppContext) -> bool:
    """Returns False when none is left."""
    reservation = (
        await db_session.exec(
            select(TokenReservation)
            .where(
                col(TokenReservation.settled_at).is_(None),
                TokenReservation.expires_at <= context.get_time(),
            )
            .limit(1)
            .with_for_update(skip_locked=True)
        )
    ).first()
    if reservation is None:
        return False
    await settle_reservation(db_session, context, reservation.id, reservation.measured_tokens)
    return True
