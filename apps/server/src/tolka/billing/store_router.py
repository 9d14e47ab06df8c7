"""Proofs of purchase from the app, and notifications from the stores."""

from contextlib import suppress

from fastapi import APIRouter
from pydantic import Base64Bytes, Field, ValidationError

from tolka.auth.dependencies import BearerCredentials, CurrentUser
from tolka.billing.errors import ForeignPurchaseError, UnknownProductError
from tolka.billing.play_purchases import (
    apply_play_notification,
    apply_play_purchase,
    fetch_play_purchase,
    get_play_store,
)
from tolka.billing.purchases import apply_transaction
from tolka.context import AppContext, Context
from tolka.core.errors import InvalidRequestError, UnauthorizedError, declare_errors
from tolka.core.schemas import ApiModel
from tolka.integrations.stores.app_store import AppStore
from tolka.integrations.stores.base import InvalidProofError, StoreUnavailableError
from tolka.integrations.stores.play_schemas import DeveloperNotification
from tolka.integrations.stores.play_store import NOTIFICATION_PATH
from tolka.models.purchase import Store

PROOF_RATE_LIMIT = "60/minute"

router = APIRouter(tags=["billing"])


class PurchaseProof(ApiModel):
    store: Store
    product_id: str = Field(max_length=200)
    # StoreKit's signed transaction, or the Play purchase token.
    proof: str = Field(pattern=r"^[\w-][\w.-]*$", max_length=20_000)


class AppStoreNotification(ApiModel):
    signed_payload: str = Field(max_length=200_000)


class PubSubMessage(ApiModel):
    data: Base64Bytes


class PubSubPush(ApiModel):
    message: PubSubMessage


@router.post(
    "/billing/purchases",
    status_code=204,
    responses=declare_errors(InvalidProofError, UnknownProductError, ForeignPurchaseError),
)
async def submit_purchase(context: Context, user: CurrentUser, body: PurchaseProof) -> None:
    """Grants the purchase once, however often it is sent."""
    await context.rate_limiter.enforce_limit(PROOF_RATE_LIMIT, "purchase proofs", user.id)
    if body.store == Store.APP_STORE:
        transaction = await get_app_store(context).verify_transaction(body.proof)
        async with context.database.begin() as db_session:
            await apply_transaction(db_session, context, Store.APP_STORE, transaction, user)
    else:
        play_purchase = await fetch_play_purchase(context, body.product_id, body.proof)
        await apply_play_purchase(context, play_purchase, user)


@router.post("/billing/notifications/app-store", status_code=204, include_in_schema=False)
async def receive_app_store_notification(context: Context, body: AppStoreNotification) -> None:
    transaction = await get_app_store(context).verify_notification(body.signed_payload)
    if transaction is not None:
        async with context.database.begin() as db_session:
            await apply_transaction(db_session, context, Store.APP_STORE, transaction)


@router.post(NOTIFICATION_PATH, status_code=204, include_in_schema=False)
async def receive_play_store_notification(
    context: Context, credentials: BearerCredentials, body: PubSubPush
) -> None:
    if credentials is None:
        raise UnauthorizedError
    await get_play_store(context).verify_notification_sender(credentials.credentials)
    try:
        notification = DeveloperNotification.model_validate_json(body.message.data)
    except ValidationError as error:
        raise InvalidRequestError.from_validation_errors(error.errors()) from None
    # Pub/Sub repeats a push until it succeeds, which one for an unpaid purchase never would.
    with suppress(InvalidProofError):
        await apply_play_notification(context, notification)


def get_app_store(context: AppContext) -> AppStore:
    if context.providers.app_store is None:
        raise StoreUnavailableError
    return context.providers.app_store
