"""Derives a subscription's plan, balance and storage quota from its owner's purchases.

The caller must hold the row lock of the subscription, which also guards `ungranted_tokens`.
"""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.ledger import change_balance
from tolka.billing.periods import Period, find_period
from tolka.context import AppContext
from tolka.core.settings.billing import BillingSettings, PackProduct, PlanProduct
from tolka.models.billing import BalanceType, LedgerReason, Plan, Subscription, SubscriptionStatus
from tolka.models.purchase import Purchase


async def update_entitlement(
    db_session: AsyncSession,
    context: AppContext,
    subscription: Subscription,
    changed_purchase: Purchase | None = None,
) -> None:
    """Call with the purchase that changed, or with none when the period has ended."""
    settings, now = context.settings.billing, context.get_time()
    purchases = await _list_purchases(db_session, subscription)
    product = changed_purchase and settings.find_product(changed_purchase.product_id)
    if changed_purchase is None or isinstance(product, PlanProduct):
        _update_plan(db_session, settings, subscription, purchases, now)
    elif isinstance(product, PackProduct):
        _update_pack(db_session, subscription, changed_purchase, product, now)
    subscription.storage_quota_mb = _compute_storage_quota_mb(settings, subscription, purchases)


async def _list_purchases(
    db_session: AsyncSession, subscription: Subscription
) -> Sequence[Purchase]:
    """Oldest first. Reloads the rows that were read before the subscription was locked."""
    await db_session.flush()
    statement = (
        select(Purchase)
        .where(Purchase.user_id == subscription.user_id)
        .order_by(col(Purchase.purchased_at))
        .execution_options(populate_existing=True)
    )
    return (await db_session.exec(statement)).all()


def _update_plan(
    db_session: AsyncSession,
    settings: BillingSettings,
    subscription: Subscription,
    purchases: Sequence[Purchase],
    now: datetime,
) -> None:
    period = find_period(settings, purchases, now)
    if period is not None:
        if period.payment.transaction_id != subscription.period_payment_id:
            _remove_period_tokens(db_session, subscription, purchases, now)
        _grant_tokens(
            db_session, subscription, period.payment, BalanceType.MONTHLY, LedgerReason.GRANT, now
        )
        _copy_period(subscription, period, find_period(settings, purchases, period.ends_at))
    elif subscription.status != SubscriptionStatus.TRIALING or subscription.period_end <= now:
        _remove_period_tokens(db_session, subscription, purchases, now)
        subscription.status = SubscriptionStatus.EXPIRED
        subscription.period_end = min(subscription.period_end, now)
        subscription.renewed_until = None


def _copy_period(subscription: Subscription, period: Period, next_period: Period | None) -> None:
    subscription.plan = Plan(period.product.plan)
    subscription.monthly_tokens = period.product.monthly_tokens
    subscription.period_payment_id = period.payment.transaction_id
    subscription.period_end = period.ends_at
    subscription.renewed_until = (
        next_period.ends_at if next_period and next_period.product == period.product else None
    )
    subscription.status = (
        SubscriptionStatus.ACTIVE
        if next_period or period.purchase.will_renew
        else SubscriptionStatus.CANCELLED
    )


def _remove_period_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    purchases: Sequence[Purchase],
    now: datetime,
) -> None:
    """Unspent monthly tokens return to their payment, in case its period applies again.

    It does after a late grace period, a reversed refund, or the refund of a simultaneous plan.
    """
    change_balance(
        db_session,
        subscription,
        BalanceType.TRIAL,
        -subscription.trial_tokens,
        LedgerReason.EXPIRY,
        now,
    )
    payment = next(
        (row for row in purchases if row.transaction_id == subscription.period_payment_id), None
    )
    if payment is not None:
        payment.ungranted_tokens += subscription.period_tokens
    reason = LedgerReason.REVERSAL if payment and payment.is_revoked else LedgerReason.EXPIRY
    change_balance(
        db_session, subscription, BalanceType.MONTHLY, -subscription.period_tokens, reason, now
    )


def _update_pack(
    db_session: AsyncSession,
    subscription: Subscription,
    purchase: Purchase,
    product: PackProduct,
    now: datetime,
) -> None:
    """A refund takes back at most the pack balance, so spent tokens leave no debt."""
    if purchase.is_revoked:
        granted_tokens = product.tokens * purchase.quantity - purchase.ungranted_tokens
        reclaimed_tokens = min(granted_tokens, subscription.pack_tokens)
        purchase.ungranted_tokens += reclaimed_tokens
        change_balance(
            db_session,
            subscription,
            BalanceType.PACK,
            -reclaimed_tokens,
            LedgerReason.REVERSAL,
            now,
        )
    else:
        _grant_tokens(db_session, subscription, purchase, BalanceType.PACK, LedgerReason.PACK, now)


def _grant_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    purchase: Purchase,
    balance_type: BalanceType,
    reason: LedgerReason,
    now: datetime,
) -> None:
    change_balance(db_session, subscription, balance_type, purchase.ungranted_tokens, reason, now)
    purchase.ungranted_tokens = 0


def _compute_storage_quota_mb(
    settings: BillingSettings, subscription: Subscription, purchases: Sequence[Purchase]
) -> int:
    plan_quota_mb = next(
        (plan.storage_quota_mb for plan in settings.plans if plan.plan == subscription.plan),
        settings.trial_storage_quota_mb,
    )
    sizes_mb = {add_on.product_id: add_on.storage_mb for add_on in settings.storage_add_ons}
    return plan_quota_mb + sum(
        sizes_mb.get(purchase.product_id, 0) * purchase.quantity
        for purchase in purchases
        if not purchase.is_revoked
    )
