import asyncio

import pytest

from tests.billing.app_store import (
    DAY_MS,
    AppStoreSigner,
    build_transaction,
    get_time_ms,
)
from tests.billing.support import get_plan_state, spend_tokens
from tolka.app import create_api


@pytest.mark.parametrize(
    ("name", "tokens"), [("personal", 10_000), ("pro", 35_000), ("enterprise", 120_000)]
)
async def test_plan_replaces_the_trial_tokens(store, buyer, name, tokens):
    await store.submit_purchase(buyer, build_transaction(buyer, f"plan.{name}"))

    assert await get_plan_state(buyer) == (name, "active", tokens)


async def test_replayed_proof_is_granted_once(store, buyer):
    transaction = build_transaction(buyer, "pack.small")

    responses = await asyncio.gather(
        *(store.submit_purchase(buyer, transaction) for _ in range(3)),
        store.send_notification("ONE_TIME_CHARGE", transaction),
    )

    assert {response.status_code for response in responses} == {204}
    assert await buyer.get_balance() == 5_000 + 2_000


async def test_restoring_a_plan_does_not_refill_it(context, store, buyer, plan):
    await spend_tokens(context, buyer.user, 400)

    await store.submit_purchase(buyer, plan)

    assert await buyer.get_balance() == 9_600


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.other.app"}, {"environment": "Sandbox"}, {"environment": "Xcode"}],
    ids=["another app", "sandbox", "xcode"],
)
async def test_proof_for_another_app_or_environment_is_rejected(store, buyer, fields):
    response = await store.submit_purchase(buyer, build_transaction(buyer, "pack.small", **fields))

    assert response.json()["code"] == "invalid_purchase"


@pytest.mark.usefixtures("store")
async def test_proof_from_another_certificate_authority_is_rejected(client, clock, buyer):
    transaction = build_transaction(buyer, "pack.small")

    response = await AppStoreSigner(client, clock).submit_purchase(buyer, transaction)

    assert response.json()["code"] == "invalid_purchase"


@pytest.mark.usefixtures("store")
async def test_stand_in_receipt_is_rejected(buyer):
    body = {"store": "app_store", "productId": "pack.small", "proof": "fake-receipt"}

    assert (await buyer.client.post("/billing/purchases", json=body)).status_code == 400


def test_production_api_has_no_dev_route():
    assert not [path for path in create_api().openapi()["paths"] if path.startswith("/dev/")]


async def test_product_comes_from_the_proof_and_not_from_the_request(store, buyer):
    body = store.build_proof(build_transaction(buyer, "pack.small")) | {"productId": "pack.large"}

    await buyer.client.post("/billing/purchases", json=body)

    assert await buyer.get_balance() == 5_000 + 2_000


async def test_expired_proof_leaves_the_trial_unchanged(store, buyer):
    transaction = build_transaction(buyer, "plan.pro", expiresDate=get_time_ms() - DAY_MS)

    await store.submit_purchase(buyer, transaction)

    assert await get_plan_state(buyer) == ("trial", "trialing", 5_000)


async def test_notification_without_a_transaction_is_accepted(store):
    assert (await store.send_notification("TEST")).status_code == 204


@pytest.mark.usefixtures("store")
async def test_notification_from_another_certificate_authority_is_rejected(client, clock, buyer):
    transaction = build_transaction(buyer, "plan.pro")

    response = await AppStoreSigner(client, clock).send_notification("SUBSCRIBED", transaction)

    assert response.status_code == 400
