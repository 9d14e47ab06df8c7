"""Grants the products that the app's FakeBilling sells."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.errors import PlanRequiredError
from tolka.billing.ledger import change_balance, expire_period_tokens
from tolka.billing.subscriptions import lock_subscription
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.core.schemas import ApiModel
from tolka.core.settings.billing import PackProduct, PlanProduct, StorageProduct
from tolka.models.billing import BalanceType, LedgerReason, Plan, Subscription, SubscriptionStatus
from tolka.models.user import User

PERIOD_DURATION = timedelta(days=30)


class FakePurchase(ApiModel):
    product_id: str


def start_period(
    db_session: AsyncSession, subscription: Subscription, product: PlanProduct, now: datetime
) -> None:
    subscription.plan = Plan(product.plan)
    subscription.status = SubscriptionStatus.ACTIVE
    subscription.period_end = now + PERIOD_DURATION
    subscription.monthly_tokens = product.monthly_tokens
    subscription.storage_quota_mb = product.storage_quota_mb
    db_session.add(subscription)
    expire_period_tokens(db_session, subscription, now)
    change_balance(
        db_session,
        subscription,
        BalanceType.MONTHLY,
        product.monthly_tokens,
        LedgerReason.GRANT,
        now,
    )


async def grant_product(
    db_session: AsyncSession, context: AppContext, user: User, product_id: str
) -> None:
    settings = context.settings.billing
    products = (*settings.plans, *settings.packs, *settings.storage_add_ons)
    product = next((product for product in products if product.product_id == product_id), None)
    now = context.get_time()
    subscription = await lock_subscription(db_session, user.id, now)
    if isinstance(product, PlanProduct):
        subscription = subscription or Subscription(
            user_id=user.id,
            plan=Plan(product.plan),
            status=SubscriptionStatus.EXPIRED,
            period_end=now,
            storage_quota_mb=0,
        )
        start_period(db_session, subscription, product, now)
    elif subscription is None:
        raise PlanRequiredError
    elif isinstance(product, PackProduct):
        change_balance(
            db_session, subscription, BalanceType.PACK, product.tokens, LedgerReason.PACK, now
        )
    elif isinstance(product, StorageProduct):
        subscription.storage_quota_mb += product.storage_mb
    else:
        raise NotFoundError("product_id is not in the catalog.")
