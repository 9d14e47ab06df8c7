"""Records what a store has confirmed, and decides which account it belongs to.

Locks are taken in the order series, subscription, purchase.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.entitlements import update_entitlement
from tolka.billing.errors import ForeignPurchaseError, UnknownProductError
from tolka.billing.subscriptions import lock_or_create_subscription
from tolka.context import AppContext
from tolka.core.settings.billing import Product
from tolka.integrations.stores.base import StoreTransaction
from tolka.models.healthcare import AccountHold
from tolka.models.purchase import EarlyRefund, Purchase, Store
from tolka.models.user import User

# Play ends a replaced series at once, and can report that before the series that replaces it.
REPLACEMENT_DELAY = timedelta(days=1)


def get_product(context: AppContext, product_id: str) -> Product:
    product = context.settings.billing.find_product(product_id)
    if product is None:
        raise UnknownProductError
    return product


async def apply_transaction(
    db_session: AsyncSession,
    context: AppContext,
    store: Store,
    transaction: StoreTransaction,
    claimant: User | None = None,
) -> Purchase:
    """`claimant` is the user who sent the proof, or None for a notification from the store."""
    product = get_product(context, transaction.product_id)
    await _lock_series(db_session, transaction.series_id)
    series = await _list_series(db_session, store, transaction)
    owner_id = await _find_owner_id(db_session, series, transaction)
    if claimant is not None:
        if owner_id not in (None, claimant.id):
            raise ForeignPurchaseError
        owner_id = claimant.id
    subscription = (
        await lock_or_create_subscription(db_session, context, owner_id) if owner_id else None
    )

    purchase = await db_session.get(Purchase, (store, transaction.transaction_id))
    if purchase is None:
        purchase = await _build_purchase(db_session, store, series, transaction, product)
    if purchase.series_id == transaction.replaced_series_id:
        purchase.series_id = transaction.series_id
    elif purchase.series_id != transaction.series_id:
        # The payment has moved to a newer series, which reports its state from now on.
        return purchase
    purchase.user_id = owner_id
    was_revoked = purchase.is_revoked
    if transaction.observed_at >= purchase.observed_at:
        _copy_state(purchase, transaction)
    db_session.add(purchase)
    if transaction.replaced_series_id is not None:
        await db_session.exec(
            update(Purchase)
            .where(col(Purchase.series_id) == transaction.replaced_series_id)
            .values(is_replaced=True)
        )
    # A repeated refund must not take tokens that were bought after the first.
    if subscription is not None and not (was_revoked and purchase.is_revoked):
        await update_entitlement(db_session, context, subscription, purchase)
    return purchase


async def revoke_play_purchase(
    db_session: AsyncSession, context: AppContext, series_id: str, transaction_id: str
) -> None:
    await _lock_series(db_session, series_id)
    purchase = await db_session.get(Purchase, (Store.PLAY_STORE, transaction_id))
    if purchase is None:
        await db_session.exec(
            insert(EarlyRefund).values(transaction_id=transaction_id).on_conflict_do_nothing()
        )
    elif purchase.user_id is None:
        purchase.is_revoked = True
    elif not purchase.is_revoked:
        subscription = await lock_or_create_subscription(db_session, context, purchase.user_id)
        purchase.is_revoked = True
        await update_entitlement(db_session, context, subscription, purchase)


async def _lock_series(db_session: AsyncSession, series_id: str) -> None:
    """The app's proof and the store's notification of one payment often arrive together."""
    await db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"series:{series_id}"))))


async def _list_series(
    db_session: AsyncSession, store: Store, transaction: StoreTransaction
) -> Sequence[Purchase]:
    """Returns the stored payments of the series and of the one that it replaces, newest first."""
    statement = select(Purchase).where(
        Purchase.store == store,
        col(Purchase.series_id).in_([transaction.series_id, transaction.replaced_series_id]),
    )
    return (await db_session.exec(statement.order_by(col(Purchase.purchased_at).desc()))).all()


async def _build_purchase(
    db_session: AsyncSession,
    store: Store,
    series: Sequence[Purchase],
    transaction: StoreTransaction,
    product: Product,
) -> Purchase:
    is_carried_over = bool(series) and _is_carried_over(series[0], transaction)
    return Purchase(
        store=store,
        transaction_id=transaction.transaction_id,
        series_id=transaction.series_id,
        product_id=transaction.product_id,
        quantity=transaction.quantity,
        ungranted_tokens=0 if is_carried_over else product.granted_tokens * transaction.quantity,
        carried_payment_id=series[0].payment_id if is_carried_over else None,
        purchased_at=transaction.purchased_at,
        observed_at=transaction.observed_at,
        is_revoked=await db_session.get(EarlyRefund, transaction.transaction_id) is not None,
    )


def _is_carried_over(previous: Purchase, transaction: StoreTransaction) -> bool:
    """Play moves a paid period to a new series, with a free order, on a downgrade or re-signup."""
    started_at = transaction.series_started_at or transaction.purchased_at
    return (
        not transaction.is_renewal
        and previous.series_id == transaction.replaced_series_id
        and previous.product_id == transaction.product_id
        and previous.expires_at is not None
        and previous.expires_at > started_at - REPLACEMENT_DELAY
    )


async def _find_owner_id(
    db_session: AsyncSession, series: Sequence[Purchase], transaction: StoreTransaction
) -> UUID | None:
    """Returns None if the buyer's account is deleted, or the purchase started outside the app."""
    candidate_ids = [
        *(row.user_id for row in series if row.transaction_id == transaction.transaction_id),
        *(row.user_id for row in series if _is_running(row, transaction.purchased_at)),
        # Apple keeps the ID of a lapsed series when another account on the phone subscribes.
        transaction.account_token,
        *(row.user_id for row in series),
    ]
    for user_id in dict.fromkeys(candidate_ids):
        if (
            user_id is not None
            and await db_session.get(User, user_id) is not None
            and await db_session.get(AccountHold, user_id) is None
        ):
            return user_id
    return None


def _is_running(purchase: Purchase, at: datetime) -> bool:
    return (
        not purchase.is_revoked
        and purchase.expires_at is not None
        and purchase.purchased_at <= at < purchase.expires_at
    )


def _copy_state(purchase: Purchase, transaction: StoreTransaction) -> None:
    # A plan's proof from the app has no renewal state, so it must not outdate a late notification.
    is_partial = transaction.expires_at is not None and transaction.will_renew is None
    if not is_partial or transaction.is_revoked != purchase.is_revoked:
        purchase.observed_at = transaction.observed_at
    if transaction.is_revoked is not None:
        purchase.is_revoked = transaction.is_revoked
    if transaction.will_renew is not None:
        purchase.will_renew = transaction.will_renew
    # A statement without the renewal state omits any grace period too.
    if transaction.will_renew is not None or purchase.expires_at is None:
        purchase.expires_at = transaction.expires_at
