"""Brings a user's plan, balance and storage quota into line with their purchases."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.ledger import change_balance, expire_period_tokens
from tolka.billing.subscriptions import lock_subscription
from tolka.context import AppContext
from tolka.core.settings.billing import BillingSettings, PackProduct, PlanProduct
from tolka.models.billing import (
    BalanceType,
    LedgerEntry,
    LedgerReason,
    Plan,
    Subscription,
    SubscriptionStatus,
)
from tolka.models.purchase import Purchase


async def update_entitlement(
    db_session: AsyncSession, context: AppContext, user_id: UUID, changed_purchase: Purchase
) -> None:
    settings, now = context.settings.billing, context.get_time()
    subscription = await _lock_or_create_subscription(db_session, user_id, now)
    purchases = (
        await db_session.exec(
            select(Purchase).where(Purchase.user_id == user_id).order_by(col(Purchase.purchased_at))
        )
    ).all()
    match settings.find_product(changed_purchase.product_id):
        case PlanProduct():
            await _update_plan(db_session, settings, subscription, purchases, now)
        case PackProduct() as pack:
            _update_pack(db_session, subscription, changed_purchase, pack, now)
    subscription.storage_quota_mb = _compute_storage_quota_mb(settings, subscription, purchases)


async def _lock_or_create_subscription(
    db_session: AsyncSession, user_id: UUID, now: datetime
) -> Subscription:
    while (subscription := await lock_subscription(db_session, user_id, now)) is None:
        expired_subscription = Subscription(
            user_id=user_id,
            plan=Plan.TRIAL,
            status=SubscriptionStatus.EXPIRED,
            period_end=now,
            storage_quota_mb=0,
        )
        await db_session.exec(
            insert(Subscription).values(expired_subscription.model_dump()).on_conflict_do_nothing()
        )
    return subscription


async def _update_plan(
    db_session: AsyncSession,
    settings: BillingSettings,
    subscription: Subscription,
    purchases: Sequence[Purchase],
    now: datetime,
) -> None:
    """`purchases` is sorted oldest first. The newest period that is still paid for applies."""
    newest_by_series = {(purchase.store, purchase.series_id): purchase for purchase in purchases}
    for purchase in reversed(purchases):
        product = settings.find_product(purchase.product_id)
        if (
            isinstance(product, PlanProduct)
            and purchase is newest_by_series[purchase.store, purchase.series_id]
            and not (purchase.is_revoked or purchase.is_replaced)
            and purchase.expires_at is not None
            and purchase.expires_at > now
        ):
            if _is_period_extended(subscription, purchase, product):
                await _restore_expired_tokens(db_session, subscription, now)
            subscription.period_end = purchase.expires_at
            _activate_plan(db_session, subscription, purchase, product, now)
            return
    if subscription.status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.CANCELLED):
        subscription.status = SubscriptionStatus.EXPIRED
        subscription.period_end = now
        newest_period = next(purchase for purchase in reversed(purchases) if purchase.expires_at)
        if newest_period.is_revoked:
            _reclaim_tokens(
                db_session,
                subscription,
                newest_period,
                BalanceType.MONTHLY,
                subscription.period_tokens,
                now,
            )
        expire_period_tokens(db_session, subscription, now)


def _is_period_extended(
    subscription: Subscription, purchase: Purchase, product: PlanProduct
) -> bool:
    """The stores announce a grace period only after the period that it extends has ended."""
    return (
        subscription.status == SubscriptionStatus.EXPIRED
        and subscription.plan == product.plan
        and purchase.ungranted_tokens == 0
    )


async def _restore_expired_tokens(
    db_session: AsyncSession, subscription: Subscription, now: datetime
) -> None:
    """Returns the monthly tokens that expired at `subscription.period_end`."""
    deltas = await db_session.exec(
        select(LedgerEntry.delta).where(
            LedgerEntry.user_id == subscription.user_id,
            LedgerEntry.balance_type == BalanceType.MONTHLY,
            LedgerEntry.reason == LedgerReason.EXPIRY,
            LedgerEntry.at >= subscription.period_end,
        )
    )
    change_balance(
        db_session, subscription, BalanceType.MONTHLY, -sum(deltas), LedgerReason.GRANT, now
    )


def _activate_plan(
    db_session: AsyncSession,
    subscription: Subscription,
    purchase: Purchase,
    product: PlanProduct,
    now: datetime,
) -> None:
    # A different plan must not keep the tokens of the one that it follows.
    if purchase.ungranted_tokens > 0 or subscription.plan != product.plan:
        expire_period_tokens(db_session, subscription, now)
    _grant_tokens(db_session, subscription, purchase, BalanceType.MONTHLY, LedgerReason.GRANT, now)
    subscription.plan = Plan(product.plan)
    subscription.monthly_tokens = product.monthly_tokens
    subscription.status = (
        SubscriptionStatus.ACTIVE if purchase.will_renew else SubscriptionStatus.CANCELLED
    )


def _update_pack(
    db_session: AsyncSession,
    subscription: Subscription,
    purchase: Purchase,
    product: PackProduct,
    now: datetime,
) -> None:
    if purchase.is_revoked:
        granted_tokens = product.tokens * purchase.quantity - purchase.ungranted_tokens
        _reclaim_tokens(db_session, subscription, purchase, BalanceType.PACK, granted_tokens, now)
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


def _reclaim_tokens(
    db_session: AsyncSession,
    subscription: Subscription,
    purchase: Purchase,
    balance_type: BalanceType,
    token_count: int,
    now: datetime,
) -> None:
    """Takes back up to `token_count`. Tokens that are already spent leave no debt."""
    amount = min(token_count, subscription.get_tokens(balance_type))
    change_balance(db_session, subscription, balance_type, -amount, LedgerReason.REVERSAL, now)
    purchase.ungranted_tokens += amount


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
