import asyncio
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from http import HTTPStatus
from urllib.parse import quote

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from tolka.core.settings.stores import PlayStoreSettings
from tolka.integrations.identity.base import InvalidIdTokenError
from tolka.integrations.identity.google import GoogleTokenVerifier
from tolka.integrations.stores.base import (
    InvalidProofError,
    StoreTransaction,
    StoreUnavailableError,
    parse_epoch_milliseconds,
)
from tolka.integrations.stores.play_schemas import (
    ProductPurchase,
    PurchaseState,
    SubscriptionPurchase,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
NOTIFICATION_PATH = "/billing/notifications/play-store"
TIMEOUT_SECONDS = 5
# The ID of a renewal order is that of the first order, followed by "..0", "..1" and so on.
RENEWAL_ORDER_SEPARATOR = ".."
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A cancelled subscription lasts until its expiry time.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


@dataclass(frozen=True)
class PlayPurchase:
    transaction: StoreTransaction
    # The call that acknowledges or consumes the purchase; None if it needs neither.
    completion_path: str | None


class PlayStore:
    def __init__(self, settings: PlayStoreSettings, public_url: str) -> None:
        self._settings = settings
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_path, scopes=[SCOPE]
        )
        self._sender_verifier = GoogleTokenVerifier(
            [public_url + NOTIFICATION_PATH], settings.certificates_url
        )

    async def verify_notification_sender(self, id_token: str) -> None:
        claims = await self._sender_verifier.verify_token(id_token)
        if not claims.email_verified or claims.email != self._settings.notification_sender_email:
            raise InvalidIdTokenError("The ID token is not that of notification_sender_email.")

    async def fetch_subscription(self, purchase_token: str, now: datetime) -> PlayPurchase:
        response = await self._call_api("GET", f"subscriptionsv2/{_get_token_path(purchase_token)}")
        purchase = SubscriptionPurchase.model_validate_json(response.content)
        self._check_test_purchase(purchase.test_purchase is not None)
        # A deferred plan change lists both plans. The new one is unpaid until the next renewal.
        paid_items = [
            (item.expiry_time, item.latest_successful_order_id, item)
            for item in purchase.line_items
            if item.expiry_time and item.latest_successful_order_id
        ]
        if not paid_items:
            raise InvalidProofError
        expires_at, order_id, item = max(paid_items, key=lambda paid_item: paid_item[0])
        is_entitled = purchase.subscription_state in ENTITLED_STATES
        transaction = StoreTransaction(
            transaction_id=order_id,
            series_id=purchase_token,
            product_id=item.product_id,
            account_token=purchase.account_token,
            # Play reports only the newest order of a series, and not its time.
            purchased_at=now,
            observed_at=now,
            expires_at=expires_at if is_entitled else min(expires_at, now),
            will_renew=any(
                item.auto_renewing_plan.auto_renew_enabled for item in purchase.line_items
            ),
            replaced_series_id=purchase.linked_purchase_token,
            series_started_at=purchase.start_time,
            is_renewal=RENEWAL_ORDER_SEPARATOR in order_id,
        )
        is_open = is_entitled and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        path = f"subscriptions/{item.product_id}/{_get_token_path(purchase_token)}:acknowledge"
        return PlayPurchase(transaction, path if is_open else None)

    async def fetch_product(
        self, product_id: str, purchase_token: str, now: datetime
    ) -> PlayPurchase:
        path = f"products/{product_id}/{_get_token_path(purchase_token)}"
        purchase = ProductPurchase.model_validate_json((await self._call_api("GET", path)).content)
        self._check_test_purchase(purchase.purchase_type == 0)
        if purchase.purchase_state == PurchaseState.PENDING:
            raise InvalidProofError
        is_paid = purchase.purchase_state == PurchaseState.PURCHASED
        transaction = StoreTransaction(
            # A product redeemed with a promo code has no order ID.
            transaction_id=purchase_token,
            series_id=purchase_token,
            product_id=product_id,
            quantity=purchase.quantity,
            account_token=purchase.obfuscated_external_account_id,
            purchased_at=parse_epoch_milliseconds(purchase.purchase_time_millis),
            observed_at=now,
            # A refunded product can still read as purchased.
            is_revoked=None if is_paid else True,
        )
        is_open = is_paid and purchase.consumption_state == 0
        return PlayPurchase(transaction, f"{path}:consume" if is_open else None)

    async def complete_purchase(self, purchase: PlayPurchase) -> None:
        """Call after the grant has committed. Play refunds a purchase left open for 3 days."""
        if purchase.completion_path is not None:
            await self._call_api("POST", purchase.completion_path)

    def _check_test_purchase(self, is_test_purchase: bool) -> None:
        if is_test_purchase and not self._settings.accepts_test_purchases:
            raise InvalidProofError

    async def _call_api(self, method: str, path: str) -> httpx.Response:
        settings = self._settings
        try:
            if not self._credentials.valid:
                request = partial(Request(), timeout=TIMEOUT_SECONDS)
                await asyncio.to_thread(self._credentials.refresh, request)
            async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
                response = await client.request(
                    method,
                    f"{settings.api_url}/applications/{settings.package_name}/purchases/{path}",
                    headers={"Authorization": f"Bearer {self._credentials.token}"},
                )
        except (GoogleAuthError, httpx.TransportError) as error:
            raise StoreUnavailableError from error
        if method == "GET" and response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidProofError
        if not response.is_success:
            raise StoreUnavailableError(f"Play responded with status {response.status_code}.")
        return response


def _get_token_path(purchase_token: str) -> str:
    return f"tokens/{quote(purchase_token, safe='')}"
