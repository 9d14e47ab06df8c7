import asyncio

import pytest

from tests.billing.app_store import (
    APP_APPLE_ID,
    DAY_MS,
    AppStoreSigner,
    build_next_period,
    build_transaction,
    get_time_ms,
)
from tests.billing.support import get_plan_state, get_subscription, spend_tokens
from tests.fixtures.identity import BUNDLE_ID
from tolka.app import create_api
from tolka.core.settings.stores import AppStoreSettings
from tolka.integrations.stores.app_store import AppStore


@pytest.fixture
def store(client, replace_providers, tmp_path):
    signer = AppStoreSigner(client)
    (tmp_path / "root.cer").write_bytes(signer.root)
    settings = AppStoreSettings(
        bundle_id=BUNDLE_ID,
        app_apple_id=APP_APPLE_ID,
        root_certificate_paths=[tmp_path / "root.cer"],
        checks_revocation_online=False,
    )
    replace_providers(app_store=AppStore(settings))
    return signer


@pytest.fixture
async def buyer(sign_in):
    return await sign_in(plan="trial")


@pytest.fixture
async def plan(store, buyer):
    transaction = build_transaction(buyer, "plan.personal")
    (await store.submit_purchase(buyer, transaction)).raise_for_status()
    return transaction


@pytest.fixture
async def pack(store, buyer):
    transaction = build_transaction(buyer, "pack.small")
    (await store.submit_purchase(buyer, transaction)).raise_for_status()
    return transaction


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
async def test_proof_from_another_certificate_authority_is_rejected(client, buyer):
    transaction = build_transaction(buyer, "pack.small")

    response = await AppStoreSigner(client).submit_purchase(buyer, transaction)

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


async def test_another_users_proof_is_rejected(store, buyer, account):
    response = await store.submit_purchase(account, build_transaction(buyer, "pack.small"))

    assert (response.status_code, response.json()["code"]) == (409, "foreign_purchase")


async def test_expired_proof_leaves_the_trial_unchanged(store, buyer):
    transaction = build_transaction(buyer, "plan.pro", expiresDate=get_time_ms() - DAY_MS)

    await store.submit_purchase(buyer, transaction)

    assert await get_plan_state(buyer) == ("trial", "trialing", 5_000)


@pytest.mark.usefixtures("pack")
async def test_renewal_resets_monthly_tokens_and_keeps_packs(context, store, buyer, plan):
    await spend_tokens(context, buyer.user, 400)

    await store.send_notification("DID_RENEW", build_next_period(plan))

    balances = (await get_subscription(buyer))["balances"]
    assert balances == {"trial": 0, "monthly": 10_000, "pack": 2_000}


async def test_period_ends_without_a_worker_or_a_notification(sign_in, clock, buyer, plan, pack):
    clock.advance(days=31)

    returning_buyer = await sign_in(email=buyer.user.email)

    assert await get_plan_state(returning_buyer) == ("personal", "expired", 2_000)
    assert (await returning_buyer.client.get("/sessions")).status_code == 200


async def test_late_renewal_reactivates_an_expired_plan(sign_in, clock, store, buyer, plan):
    clock.advance(days=31)
    returning_buyer = await sign_in(email=buyer.user.email)
    await returning_buyer.get_balance()

    await store.send_notification("DID_RENEW", build_next_period(plan))

    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


async def test_upgrade_survives_a_replay_of_the_previous_plan(store, buyer, plan):
    upgrade = build_next_period(plan, productId="plan.pro")
    await store.send_notification("DID_CHANGE_RENEWAL_PREF", upgrade)

    await store.submit_purchase(buyer, plan)

    assert await get_plan_state(buyer) == ("pro", "active", 35_000)


async def test_cancelled_plan_lasts_until_its_period_ends(store, buyer, plan):
    await store.send_notification("DID_CHANGE_RENEWAL_STATUS", plan, autoRenewStatus=0)
    await store.submit_purchase(buyer, plan)

    assert await get_plan_state(buyer) == ("personal", "cancelled", 10_000)


async def test_grace_period_extends_the_plan(sign_in, clock, store, buyer, plan):
    grace_period_end = plan["expiresDate"] + 6 * DAY_MS
    await store.send_notification(
        "DID_FAIL_TO_RENEW", plan, gracePeriodExpiresDate=grace_period_end
    )

    clock.advance(days=33)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


async def test_grace_period_announced_after_the_period_end_restores_the_unspent_tokens(
    context, sign_in, clock, store, buyer, plan
):
    await spend_tokens(context, buyer.user, 400)
    clock.advance(days=30, minutes=1)
    grace_period_end = plan["expiresDate"] + 6 * DAY_MS

    for _ in range(2):
        await store.send_notification(
            "DID_FAIL_TO_RENEW", plan, gracePeriodExpiresDate=grace_period_end
        )

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 9_600)


async def test_earlier_grace_period_does_not_shorten_a_renewal(sign_in, clock, store, buyer, plan):
    grace_period_end = plan["expiresDate"] + 6 * DAY_MS
    await store.send_notification(
        "DID_RENEW", build_next_period(plan), gracePeriodExpiresDate=grace_period_end
    )

    clock.advance(days=45)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


async def test_delayed_cancellation_applies_after_a_newer_proof(store, buyer, plan):
    signed_date = store.signed_date
    store.signed_date += DAY_MS
    await store.submit_purchase(buyer, plan)
    store.signed_date = signed_date

    await store.send_notification("DID_CHANGE_RENEWAL_STATUS", plan, autoRenewStatus=0)

    assert await get_plan_state(buyer) == ("personal", "cancelled", 10_000)


async def test_lapsed_series_goes_to_the_account_that_pays_for_it_next(sign_in, clock, store, plan):
    clock.advance(days=40)
    subscriber = await sign_in(plan=None)
    period = build_next_period(
        plan,
        appAccountToken=str(subscriber.user.id),
        purchaseDate=plan["purchaseDate"] + 40 * DAY_MS,
    )

    await store.submit_purchase(subscriber, period)

    assert await get_plan_state(subscriber) == ("personal", "active", 10_000)


async def test_running_series_cannot_move_to_another_account(store, plan, account):
    upgrade = build_next_period(plan, productId="plan.pro", appAccountToken=str(account.user.id))

    assert (await store.submit_purchase(account, upgrade)).json()["code"] == "foreign_purchase"


async def test_refund_of_an_ended_period_leaves_the_current_one(store, buyer, plan):
    await store.send_notification("DID_RENEW", build_next_period(plan))

    await store.send_notification("REFUND", plan | {"revocationDate": get_time_ms()})

    assert await get_plan_state(buyer) == ("personal", "active", 10_000)


async def test_refund_after_the_plan_has_ended_leaves_packs(
    sign_in, clock, store, buyer, plan, pack
):
    clock.advance(days=31)

    await store.send_notification("REFUND", plan | {"revocationDate": get_time_ms()})

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "expired", 2_000)


async def test_refund_ends_the_plan_despite_a_replay_of_its_old_proof(store, buyer, plan):
    old_proof = store.build_proof(plan)
    await store.send_notification("REFUND", plan | {"revocationDate": get_time_ms()})

    await buyer.client.post("/billing/purchases", json=old_proof)

    assert await get_plan_state(buyer) == ("personal", "expired", 0)


async def test_refund_of_a_partly_spent_pack_leaves_no_debt(context, store, buyer, pack):
    await spend_tokens(context, buyer.user, 5_500)

    await store.send_notification("REFUND", pack | {"revocationDate": get_time_ms()})

    newest_entry = (await buyer.list_ledger_entries())[0]
    assert (newest_entry["reason"], newest_entry["delta"]) == ("reversal", -1_500)


async def test_repeated_refund_does_not_take_a_later_pack(context, store, buyer, pack):
    await spend_tokens(context, buyer.user, 5_500)
    refunded_pack = pack | {"revocationDate": get_time_ms()}
    await store.send_notification("REFUND", refunded_pack)
    await store.submit_purchase(buyer, build_transaction(buyer, "pack.small"))

    await store.send_notification("REFUND", refunded_pack)

    assert await buyer.get_balance() == 2_000


async def test_reversed_refund_returns_only_the_unspent_tokens(context, store, buyer, plan):
    await spend_tokens(context, buyer.user, 400)
    await store.send_notification("REFUND", plan | {"revocationDate": get_time_ms()})

    await store.send_notification("REFUND_REVERSED", plan)

    assert await get_plan_state(buyer) == ("personal", "active", 9_600)


async def test_storage_add_on_outlasts_a_renewal(store, buyer, plan):
    await store.submit_purchase(buyer, build_transaction(buyer, "storage.small"))

    await store.send_notification("DID_RENEW", build_next_period(plan))

    assert (await get_subscription(buyer))["storageQuotaMb"] == 1_000 + 5_000


async def test_plan_of_a_deleted_account_is_restored_without_a_second_grant(
    sign_in, store, buyer, plan
):
    await buyer.client.delete("/me")
    new_account = await sign_in(plan=None)

    await store.submit_purchase(new_account, plan)

    assert await get_plan_state(new_account) == ("personal", "active", 0)


async def test_notification_without_a_transaction_is_accepted(store):
    assert (await store.send_notification("TEST")).status_code == 204


@pytest.mark.usefixtures("store")
async def test_notification_from_another_certificate_authority_is_rejected(client, buyer):
    transaction = build_transaction(buyer, "plan.pro")

    response = await AppStoreSigner(client).send_notification("SUBSCRIBED", transaction)

    assert response.status_code == 400
