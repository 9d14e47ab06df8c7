import pytest

from tests.billing.app_store import (
    build_next_period,
    build_transaction,
    get_time_ms,
)
from tests.billing.support import get_plan_state, spend_tokens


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


async def test_pack_refund_that_arrives_after_its_reversal_is_ignored(store, buyer, pack):
    delayed_refund = store.build_notification("REFUND", pack | {"revocationDate": get_time_ms()})
    await store.send_notification("REFUND_REVERSED", pack)

    await store.post_notification(delayed_refund)

    assert await buyer.get_balance() == 7_000


@pytest.fixture
async def second_plan(context, store, buyer, plan):
    """Runs beside `plan`, which has 9,600 tokens left, and has 9,000 left itself."""
    await spend_tokens(context, buyer.user, 400)
    transaction = build_transaction(buyer, "plan.personal")
    (await store.submit_purchase(buyer, transaction)).raise_for_status()
    await spend_tokens(context, buyer.user, 1_000)
    return transaction


async def test_refund_of_the_newer_of_two_plans_resumes_the_older(store, buyer, second_plan):
    await store.send_notification("REFUND", second_plan | {"revocationDate": get_time_ms()})

    assert await get_plan_state(buyer) == ("personal", "active", 9_600)


@pytest.mark.usefixtures("second_plan")
async def test_refund_of_the_older_of_two_plans_leaves_the_newer(store, buyer, plan):
    await store.send_notification("REFUND", plan | {"revocationDate": get_time_ms()})

    assert await get_plan_state(buyer) == ("personal", "active", 9_000)
