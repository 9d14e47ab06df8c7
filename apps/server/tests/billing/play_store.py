"""The Play Developer API and its token endpoint, for a loopback port."""

import json
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import uuid4

from fastapi import FastAPI, Header, HTTPException

PACKAGE_NAME = "com.tolka.app"
SENDER_EMAIL = "pubsub@tolka.test"
ACCESS_TOKEN = "play-access-token"


class PlayServer:
    def __init__(self):
        self.purchases = {}
        self.completions = []
        self.is_available = True
        self.accepts_completions = True
        self.app = FastAPI()
        purchase_path = f"/applications/{PACKAGE_NAME}/purchases/{{kind:path}}/tokens/{{token}}"
        self.app.post("/token")(lambda: {"access_token": ACCESS_TOKEN, "expires_in": 3600})
        self.app.get(purchase_path)(self.get_purchase)
        self.app.post(purchase_path + ":{action}")(self.complete_purchase)

    def get_purchase(self, kind: str, token: str, authorization: Annotated[str, Header()]):
        if not self.is_available or authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(503)
        purchase = self.purchases.get(token)
        if purchase is None or kind != purchase["path"]:
            raise HTTPException(400)
        return purchase

    def complete_purchase(self, kind: str, token: str, action: str):
        if not self.accepts_completions:
            raise HTTPException(503)
        self.completions.append(f"{action} {kind}")
        self.purchases[token].update(
            consumptionState=1, acknowledgementState="ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        )

    def add_product(self, account, product_id, **fields):
        token = uuid4().hex
        self.purchases[token] = {
            "path": f"products/{product_id}",
            "purchaseState": 0,
            "consumptionState": 0,
            "purchaseTimeMillis": "1800000000000",
            "obfuscatedExternalAccountId": str(account.user.id),
        } | fields
        return token

    def add_subscription(self, account, product_id, **fields):
        token = uuid4().hex
        self.purchases[token] = {
            "path": "subscriptionsv2",
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account.user.id)},
            "lineItems": [build_line_item(product_id)],
        } | fields
        return token


def build_line_item(product_id, remaining_days=30, will_renew=True):
    return {
        "productId": product_id,
        "expiryTime": (datetime.now(UTC) + timedelta(days=remaining_days)).isoformat(),
        "latestSuccessfulOrderId": f"GPA.{uuid4().hex}",
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
    }


def build_push(**notification):
    data = json.dumps({"packageName": PACKAGE_NAME, **notification})
    return {"message": {"data": b64encode(data.encode()).decode(), "messageId": "1"}}
