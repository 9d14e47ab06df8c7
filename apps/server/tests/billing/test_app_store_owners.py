import pytest

from tests.billing.app_store import (
    DAY_MS,
    build_next_period,
    build_transaction,
)
from tests.billing.support import get_plan_state


async def test_another_users_proof_is_rejected(store, buyer, account):
    response = await store.submit_purchase(account, build_transaction(buyer, "pack.small"))

    assert (response.status_code, response.json()["code"]) == (409, "foreign_purchase")


async def test_running_series_cannot_move_to_another_account(store, plan, account):
    upgrade = build_next_period(plan, productId="plan.pro", appAccountToken=str(account.user.id))

    assert (await store.submit_purchase(account, upgrade)).json()["code"] == "foreign_purchase"


async def test_plan_of_a_deleted_account_is_restored_without_a_second_grant(
    sign_in, store, buyer, plan
):
    await buyer.client.delete("/me")
    new_account = await sign_in(plan=None)

    await store.submit_purchase(new_account, plan)

    assert await get_plan_state(new_account) == ("personal", "active", 0)


@pytest.fixture
async def subscriber(sign_in, clock, plan):
    """Another account on the buyer's phone, 10 days after the buyer's plan has lapsed."""
    clock.advance(days=40)
    return await sign_in(plan=None)


@pytest.fixture
async def subscriber_period(store, plan, subscriber):
    period = build_next_period(
        plan,
        appAccountToken=str(subscriber.user.id),
        purchaseDate=plan["purchaseDate"] + 40 * DAY_MS,
    )
    (await store.submit_purchase(subscriber, period)).raise_for_status()
    return period


@pytest.mark.usefixtures("subscriber_period")
async def test_lapsed_series_goes_to_the_account_that_pays_for_it_next(subscriber):
    assert await get_plan_state(subscriber) == ("personal", "active", 10_000)


async def test_first_owner_of_a_series_cannot_use_the_next_owners_proof(
    sign_in, store, buyer, subscriber_period
):
    returning_buyer = await sign_in(email=buyer.user.email)

    response = await store.submit_purchase(returning_buyer, subscriber_period)

    assert response.json()["code"] == "foreign_purchase"


@pytest.mark.usefixtures("subscriber_period")
@pytest.mark.parametrize("fields", [{}, {"transactionId": "unseen"}], ids=["stored", "unseen"])
async def test_next_owner_of_a_series_cannot_use_the_first_owners_proof(
    store, plan, subscriber, fields
):
    first_period = plan | {"purchaseDate": plan["purchaseDate"] - 30 * DAY_MS} | fields

    response = await store.submit_purchase(subscriber, first_period)

    assert response.json()["code"] == "foreign_purchase"


async def test_lapsed_series_does_not_move_without_the_callers_account_token(
    store, plan, subscriber
):
    period = build_next_period(
        plan, appAccountToken=None, purchaseDate=plan["purchaseDate"] + 40 * DAY_MS
    )

    assert (await store.submit_purchase(subscriber, period)).json()["code"] == "foreign_purchase"
