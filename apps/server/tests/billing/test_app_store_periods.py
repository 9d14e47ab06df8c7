import pytest

from tests.billing.app_store import (
    DAY_MS,
    build_next_period,
    build_transaction,
    get_time_ms,
)
from tests.billing.support import get_plan_state, get_subscription, spend_tokens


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


async def test_storage_add_on_outlasts_a_renewal(store, buyer, plan):
    await store.submit_purchase(buyer, build_transaction(buyer, "storage.small"))

    await store.send_notification("DID_RENEW", build_next_period(plan))

    assert (await get_subscription(buyer))["storageQuotaMb"] == 1_000 + 5_000


@pytest.fixture
async def early_renewal(context, clock, store, buyer, plan):
    """Charged 8 hours before the end of a period that has 9,600 tokens left."""
    await spend_tokens(context, buyer.user, 400)
    clock.advance(days=29, hours=16)
    renewal = build_next_period(plan, purchaseDate=plan["expiresDate"])
    (await store.send_notification("DID_RENEW", renewal)).raise_for_status()
    return renewal


@pytest.mark.usefixtures("early_renewal")
async def test_early_renewal_leaves_the_tokens_until_the_period_end(sign_in, buyer):
    returning_buyer = await sign_in(email=buyer.user.email)

    assert await get_plan_state(returning_buyer) == ("personal", "active", 9_600)


@pytest.mark.usefixtures("early_renewal")
async def test_early_renewal_resets_the_tokens_at_the_period_end_without_a_worker(
    context, sign_in, clock, buyer
):
    await spend_tokens(context, buyer.user, 9_000)

    clock.advance(hours=8)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


async def test_cancellation_after_an_early_renewal_applies_to_the_next_period(
    sign_in, store, buyer, early_renewal
):
    await store.send_notification("DID_CHANGE_RENEWAL_STATUS", early_renewal, autoRenewStatus=0)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 9_600)


async def test_refund_of_an_early_renewal_leaves_the_running_period(
    sign_in, store, buyer, early_renewal
):
    await store.send_notification("REFUND", early_renewal | {"revocationDate": get_time_ms()})

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 9_600)


async def test_upgrade_after_an_early_renewal_starts_at_once(sign_in, store, buyer, early_renewal):
    upgrade = build_next_period(
        early_renewal, productId="plan.pro", purchaseDate=store.signed_date + 1
    )

    await store.send_notification("DID_CHANGE_RENEWAL_PREF", upgrade)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("pro", "active", 35_000)


async def test_downgrade_that_is_charged_early_waits_for_the_period_end(
    sign_in, clock, store, buyer
):
    plan = build_transaction(buyer, "plan.pro")
    await store.submit_purchase(buyer, plan)
    clock.advance(days=29, hours=16)
    downgrade = build_next_period(plan, productId="plan.personal", purchaseDate=plan["expiresDate"])

    await store.send_notification("DID_RENEW", downgrade)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("pro", "active", 35_000)


async def test_member_spends_the_renewed_pool_before_its_owner_returns(
    context, sign_in, clock, store, organization, sign_in_member
):
    member = await sign_in_member()
    plan = build_transaction(organization.owner, "plan.enterprise")
    await store.submit_purchase(organization.owner, plan)
    clock.advance(days=29, hours=16)
    renewal = build_next_period(plan, purchaseDate=plan["expiresDate"])
    await store.send_notification("DID_RENEW", renewal)
    await spend_tokens(context, member.user, 400)
    clock.advance(hours=9)

    await spend_tokens(context, member.user, 1)

    returning_member = await sign_in(email=member.user.email, plan=None)
    assert await returning_member.get_balance() == 120_000 - 1
