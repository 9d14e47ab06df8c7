from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.codes import hash_email
from tolka.billing.entitlements import update_entitlement
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError, TrialUsedError
from tolka.billing.ledger import change_balance
from tolka.context import AppContext
from tolka.models.billing import (
    BalanceType,
    LedgerReason,
    Plan,
    Subscription,
    SubscriptionStatus,
    TrialClaim,
    build_enterprise_condition,
)
from tolka.models.organization import Organization
from tolka.models.user import User

ANALYTICS_PLANS = frozenset({Plan.TRIAL, Plan.PRO, Plan.ENTERPRISE})


async def lock_subscription(
    db_session: AsyncSession, context: AppContext, owner_id: UUID
) -> Subscription | None:
    """Also applies the end of the period, so that it does not depend on the worker."""
    await db_session.flush()
    subscription = await db_session.get(
        Subscription, owner_id, with_for_update=True, populate_existing=True
    )
    if subscription is not None and subscription.period_end <= context.get_time():
        await update_entitlement(db_session, context, subscription)
    return subscription


async def lock_or_create_subscription(
    db_session: AsyncSession, context: AppContext, owner_id: UUID
) -> Subscription:
    while (subscription := await lock_subscription(db_session, context, owner_id)) is None:
        expired_subscription = Subscription(
            user_id=owner_id,
            plan=Plan.TRIAL,
            status=SubscriptionStatus.EXPIRED,
            period_end=context.get_time(),
            storage_quota_mb=0,
        )
        await db_session.exec(
            insert(Subscription).values(expired_subscription.model_dump()).on_conflict_do_nothing()
        )
    return subscription


async def get_subscription(
    db_session: AsyncSession, context: AppContext, user: User
) -> Subscription | None:
    """Returns the subscription that pays for `user`. `db_session` must be a transaction."""
    subscription = await db_session.get(Subscription, await get_payer_id(db_session, context, user))
    if subscription is not None and subscription.period_end <= context.get_time():
        return await lock_subscription(db_session, context, subscription.user_id)
    return subscription


async def get_payer_id(db_session: AsyncSession, context: AppContext, user: User) -> UUID:
    """A member spends the pool of their organization for as long as its plan is active."""
    if user.org_id is None:
        return user.id
    # Joins the user's row, because `user` may have been loaded before a removal.
    owner_ids = await db_session.exec(
        select(Organization.owner_id)
        .join(User, col(User.org_id) == Organization.id)
        .where(
            User.id == user.id,
            build_enterprise_condition(col(Organization.owner_id), context.get_time()),
        )
    )
    return owner_ids.first() or user.id


def require_balance(subscription: Subscription | None, token_count: int) -> Subscription:
    if subscription is None or subscription.status == SubscriptionStatus.EXPIRED:
        raise PlanRequiredError
    if subscription.total_tokens < token_count:
        raise InsufficientTokensError(
            f"The estimate is {token_count} tokens and the balance is {subscription.total_tokens}."
        )
    return subscription


def includes_analytics(subscription: Subscription | None) -> bool:
    return (
        subscription is not None
        and subscription.status != SubscriptionStatus.EXPIRED
        and subscription.plan in ANALYTICS_PLANS
    )


async def is_trial_available(db_session: AsyncSession, context: AppContext, user: User) -> bool:
    return (
        await db_session.get(Subscription, user.id) is None
        and await db_session.get(TrialClaim, hash_email(context, user.email)) is None
    )


async def start_trial(
    db_session: AsyncSession, context: AppContext, user: User, intended_plan: Plan
) -> Subscription:
    claim = await db_session.exec(
        insert(TrialClaim)
        .values(email_hash=hash_email(context, user.email))
        .on_conflict_do_nothing()
    )
    if claim.rowcount == 0 or await db_session.get(Subscription, user.id) is not None:
        raise TrialUsedError
    settings = context.settings.billing
    now = context.get_time()
    subscription = Subscription(
        user_id=user.id,
        plan=Plan.TRIAL,
        intended_plan=intended_plan,
        status=SubscriptionStatus.TRIALING,
        period_end=now + settings.trial_duration,
        storage_quota_mb=settings.trial_storage_quota_mb,
    )
    db_session.add(subscription)
    change_balance(
        db_session, subscription, BalanceType.TRIAL, settings.trial_tokens, LedgerReason.GRANT, now
    )
    return subscription
