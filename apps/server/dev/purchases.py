"""Grants the products that the app's FakeBilling sells, as if a store had confirmed them."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.purchases import apply_transaction, get_product
from tolka.context import AppContext
from tolka.core.schemas import ApiModel
from tolka.core.settings.billing import PlanProduct
from tolka.integrations.stores.base import StoreTransaction
from tolka.models.purchase import Store
from tolka.models.user import User

PERIOD_DURATION = timedelta(days=30)


class FakePurchase(ApiModel):
    product_id: str


async def grant_product(
    db_session: AsyncSession, context: AppContext, user: User, purchase: FakePurchase
) -> None:
    now = context.get_time()
    transaction_id = uuid4().hex
    is_plan = isinstance(get_product(context, purchase.product_id), PlanProduct)
    transaction = StoreTransaction(
        transaction_id=transaction_id,
        series_id=f"plan:{user.id}" if is_plan else transaction_id,
        product_id=purchase.product_id,
        account_token=user.id,
        purchased_at=now,
        observed_at=now,
        expires_at=now + PERIOD_DURATION if is_plan else None,
    )
    await apply_transaction(db_session, context, Store.APP_STORE, transaction, user)
