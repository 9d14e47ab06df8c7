"""The one path of every paid operation: reserve, run it outside a transaction, settle once.

Rows are locked in the order reservation, subscription.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.ledger import change_balance
from tolka.billing.subscriptions import get_payer_id, lock_subscription, require_balance
from tolka.context import AppContext
from tolka.core.database import execute_statement
from tolka.models.billing import (
    BalanceType,
    LedgerReason,
    Subscription,
    SubscriptionStatus,
    TokenReservation,
    UsageMode,
)
from tolka.models.user import User

# A reservation that is neither settled nor renewed in this time is settled by the worker.
DEFAULT_LEASE = timedelta(minutes=5)

# Built once, because most operations cost exactly what they reserved.
SETTLE_EXACT_RESERVATION = (
    update(TokenReservation)
    .where(
        col(TokenReservation.id) == bindparam("reservation_id"),
        col(TokenReservation.settled_at).is_(None),
        col(TokenReservation.trial_tokens)
        + TokenReservation.period_tokens
        + TokenReservation.pack_tokens
        == bindparam("used_tokens"),
    )
    .values(settled_at=bindparam("now"))
)


async def reserve_tokens(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    token_count: int,
    mode: UsageMode,
    *,
    session_id: UUID | None = None,
    minimum_token_count: int | None = None,
    lease: timedelta = DEFAULT_LEASE,
) -> TokenReservation:
    """Withdraws `token_count`, or the whole balance if that reaches `minimum_token_count`."""
    now = context.get_time()
    payer_id = await get_payer_id(db_session, context, user)
    required_tokens = token_count if minimum_token_count is None else minimum_token_count
    subscription = require_balance(
        await lock_subscription(db_session, context, payer_id), required_tokens
    )
    reservation = TokenReservation(
        user_id=user.id, payer_id=payer_id, mode=mode, session_id=session_id, expires_at=now + lease
    )
    _withdraw_tokens(db_session, subscription, reservation, token_count, now)
    db_session.add(reservation)
    return reservation


async def renew_reservation(
    db_session: AsyncSession,
    context: AppContext,
    reservation_id: UUID,
    *,
    measured_tokens: int = 0,
    additional_tokens: int = 0,
    lease: timedelta = DEFAULT_LEASE,
) -> TokenReservation:
    """Records the usage so far and withdraws as much of `additional_tokens` as the balance has.

    The result's `total_tokens` is the new limit. A settled reservation is returned unchanged.
    """
    now = context.get_time()
    reservation = await _lock_reservation(db_session, reservation_id)
    if reservation.settled_at is not None:
        return reservation
    reservation.measured_tokens = max(reservation.measured_tokens, measured_tokens)
    reservation.expires_at = now + lease
    if additional_tokens > 0 and await _has_same_payer(db_session, context, reservation):
        subscription = await lock_subscription(db_session, context, reservation.payer_id)
        if subscription is not None and subscription.status != SubscriptionStatus.EXPIRED:
            _withdraw_tokens(db_session, subscription, reservation, additional_tokens, now)
    return reservation


async def settle_reservation(
    db_session: AsyncSession, context: AppContext, reservation_id: UUID, used_tokens: int
) -> int:
    """Returns the charge, which never overdraws. A repeated call returns the first charge."""
    now = context.get_time()
    parameters = {"reservation_id": reservation_id, "used_tokens": used_tokens, "now": now}
    if (await execute_statement(db_session, SETTLE_EXACT_RESERVATION, parameters)).rowcount:
        return used_tokens
    reservation = await _lock_reservation(db_session, reservation_id)
    if reservation.settled_at is not None:
        return reservation.total_tokens
    difference = used_tokens - reservation.total_tokens
    if difference and (
        subscription := await lock_subscription(db_session, context, reservation.payer_id)
    ):
        if difference > 0:
            _withdraw_tokens(db_session, subscription, reservation, difference, now)
        else:
            _return_tokens(db_session, subscription, reservation, -difference, now)
    reservation.settled_at = now
    return reservation.total_tokens


async def refund_reservation(
    db_session: AsyncSession, context: AppContext, reservation_id: UUID
) -> None:
    await settle_reservation(db_session, context, reservation_id, used_tokens=0)


@asynccontextmanager
async def hold_tokens(
    context: AppContext,
    user: User,
    token_count: int,
    mode: UsageMode,
    session_id: UUID | None = None,
) -> AsyncIterator[TokenReservation]:
    """Reserves on entry and refunds if the block raises. The block settles with its result."""
    async with context.database.begin() as db_session:
        reservation = await reserve_tokens(
            db_session, context, user, token_count, mode, session_id=session_id
        )
    try:
        yield reservation
    except (Exception, asyncio.CancelledError):
        async with context.database.begin() as db_session:
            await refund_reservation(db_session, context, reservation.id)
        raise


async def _lock_reservation(db_session: AsyncSession, reservation_id: UUID) -> TokenReservation:
    await db_session.flush()
    return await db_session.get_one(
        TokenReservation, reservation_id, with_for_update=True, populate_existing=True
    )


async def _has_same_payer(
    db_session: AsyncSession, context: AppContext, reservation: TokenReservation
) -> bool:
    """False once the user has joined or left an organization during the operation."""
    user = await db_session.get_one(User, reservation.user_id)
    return await get_payer_id(db_session, context, user) == reservation.payer_id


def _withdraw_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    reservation: TokenReservation,
    token_count: int,
    now: datetime,
) -> None:
    for balance_type in BalanceType:
        amount = min(token_count, subscription.get_tokens(balance_type))
        _transfer_tokens(db_session, subscription, reservation, balance_type, amount, now)
        token_count -= amount


def _return_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    reservation: TokenReservation,
    token_count: int,
    now: datetime,
) -> None:
    for balance_type in reversed(BalanceType):
        amount = min(token_count, reservation.get_tokens(balance_type))
        _transfer_tokens(db_session, subscription, reservation, balance_type, -amount, now)
        token_count -= amount


def _transfer_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    reservation: TokenReservation,
    balance_type: BalanceType,
    amount: int,
    now: datetime,
) -> None:
    """Moves `amount` from the balance to the reservation, or back if it is negative."""
    reservation.add_tokens(balance_type, amount)
    reason = LedgerReason.USAGE if amount > 0 else LedgerReason.REFUND
    change_balance(
        db_session,
        subscription,
        balance_type,
        -amount,
        reason,
        now,
        mode=reservation.mode,
        session_id=reservation.session_id,
    )
