"""Reads purchases from Play, grants them, and then acknowledges or consumes them."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import and_, or_
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.purchases import apply_transaction, get_product, revoke_play_purchase
from tolka.context import AppContext
from tolka.core.errors import ApiError
from tolka.core.settings.billing import PlanProduct
from tolka.integrations.stores.base import StoreUnavailableError
from tolka.integrations.stores.play_schemas import DeveloperNotification
from tolka.integrations.stores.play_store import PlayPurchase, PlayStore
from tolka.models.billing import Subscription
from tolka.models.purchase import Purchase, Store
from tolka.models.user import User

# Play refunds a purchase that is not completed in this time.
REFRESH_WINDOW = timedelta(days=3)

logger = structlog.get_logger()


async def apply_play_notification(context: AppContext, notification: DeveloperNotification) -> None:
    if subscription := notification.subscription_notification:
        play_purchase = await get_play_store(context).fetch_subscription(
            subscription.purchase_token, context.get_time()
        )
        await apply_play_purchase(context, play_purchase)
    elif product := notification.one_time_product_notification:
        play_purchase = await fetch_play_purchase(context, product.sku, product.purchase_token)
        await apply_play_purchase(context, play_purchase)
    elif voided := notification.voided_purchase_notification:
        async with context.database.begin() as db_session:
            await revoke_play_purchase(
                db_session, context, voided.purchase_token, voided.transaction_id
            )


async def fetch_play_purchase(context: AppContext, product_id: str, token: str) -> PlayPurchase:
    play_store = get_play_store(context)
    if isinstance(get_product(context, product_id), PlanProduct):
        return await play_store.fetch_subscription(token, context.get_time())
    return await play_store.fetch_product(product_id, token, context.get_time())


async def apply_play_purchase(
    context: AppContext, play_purchase: PlayPurchase, claimant: User | None = None
) -> None:
    async with context.database.begin() as db_session:
        purchase = await apply_transaction(
            db_session, context, Store.PLAY_STORE, play_purchase.transaction, claimant
        )
        # A purchase without an owner stays open, so that the app can still claim it.
        purchase.needs_completion = (
            purchase.user_id is not None and play_purchase.completion_path is not None
        )
    if purchase.needs_completion:
        await get_play_store(context).complete_purchase(play_purchase)
        async with context.database.begin() as db_session:
            await db_session.exec(
                update(Purchase)
                .where(col(Purchase.series_id) == purchase.series_id)
                .values(needs_completion=False)
            )


async def refresh_stale_purchases(context: AppContext) -> None:
    async with context.database.read() as db_session:
        purchases = await _list_stale_purchases(db_session, context.get_time())
    for purchase in purchases:
        try:
            play_purchase = await fetch_play_purchase(
                context, purchase.product_id, purchase.series_id
            )
            await apply_play_purchase(context, play_purchase)
        except ApiError as error:
            logger.warning("play_refresh_failed", error_code=error.code)


async def _list_stale_purchases(db_session: AsyncSession, now: datetime) -> list[Purchase]:
    """Those that are still open, and the plans that ended with no statement of their renewal."""
    is_open = and_(col(Purchase.needs_completion), col(Purchase.observed_at) > now - REFRESH_WINDOW)
    is_renewal_overdue = and_(
        col(Purchase.will_renew),
        col(Purchase.expires_at) == Subscription.period_end,
        col(Purchase.expires_at).between(now - REFRESH_WINDOW, now),
        col(Purchase.observed_at) < Purchase.expires_at,
    )
    purchases = await db_session.exec(
        select(Purchase)
        .join(Subscription, col(Subscription.user_id) == Purchase.user_id)
        .where(Purchase.store == Store.PLAY_STORE, or_(is_open, is_renewal_overdue))
    )
    return list(purchases)


def get_play_store(context: AppContext) -> PlayStore:
    if context.providers.play_store is None:
        raise StoreUnavailableError
    return context.providers.play_store
