"""The only code that changes a balance, so the ledger always sums to it."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.models.billing import BalanceType, LedgerEntry, LedgerReason, Subscription, UsageMode


def change_balance(
    db_session: AsyncSession,
    subscription: Subscription,
    balance_type: BalanceType,
    delta: int,
    reason: LedgerReason,
    now: datetime,
    *,
    mode: UsageMode | None = None,
    session_id: UUID | None = None,
) -> None:
    """The caller must hold the row lock of `subscription`."""
    if delta == 0:
        return
    subscription.add_tokens(balance_type, delta)
    db_session.add(
        LedgerEntry(
            user_id=subscription.user_id,
            delta=delta,
            balance_type=balance_type,
            reason=reason,
            mode=mode,
            session_id=session_id,
            at=now,
        )
    )
