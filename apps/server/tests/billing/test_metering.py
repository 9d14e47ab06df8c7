import asyncio
from uuid import uuid4

import pytest

from tolka.billing import metering
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.billing.jobs import settle_expired_reservations
from tolka.billing.ledger import change_balance
from tolka.billing.subscriptions import lock_subscription
from tolka.models.billing import BalanceType, LedgerReason, UsageMode


async def reserve_tokens(context, account, token_count, **options):
    async with context.database.begin() as db_session:
        return await metering.reserve_tokens(
            db_session, context, account.user, token_count, UsageMode.TEXT, **options
        )


async def settle_reservation(context, reservation, used_tokens):
    async with context.database.begin() as db_session:
        return await metering.settle_reservation(db_session, context, reservation.id, used_tokens)


async def add_pack_tokens(context, account, token_count):
    now = context.get_time()
    async with context.database.begin() as db_session:
        subscription = await lock_subscription(db_session, context, account.user.id)
        change_balance(
            db_session, subscription, BalanceType.PACK, token_count, LedgerReason.PACK, now
        )


async def get_balances(account):
    return (await account.client.get("/me")).json()["subscription"]["balances"]


async def test_reservation_above_the_balance_is_refused(context, sign_in):
    account = await sign_in(token_balance=3)

    with pytest.raises(InsufficientTokensError):
        await reserve_tokens(context, account, 4)


async def test_reservation_without_a_plan_is_refused(context, sign_in):
    with pytest.raises(PlanRequiredError):
        await reserve_tokens(context, await sign_in(plan=None), 1)


async def test_concurrent_reservations_never_overdraw(context, sign_in):
    account = await sign_in(token_balance=10)

    results = await asyncio.gather(
        *(reserve_tokens(context, account, 3) for _ in range(12)), return_exceptions=True
    )

    assert sum(isinstance(result, InsufficientTokensError) for result in results) == 9
    assert await account.get_balance() == 1


async def test_monthly_tokens_are_spent_before_pack_tokens(context, sign_in):
    account = await sign_in(token_balance=4)
    await add_pack_tokens(context, account, 10)

    await reserve_tokens(context, account, 6)

    assert await get_balances(account) == {"trial": 0, "monthly": 0, "pack": 8}


async def test_refund_returns_to_the_balance_types_that_paid(context, sign_in):
    account = await sign_in(token_balance=4)
    await add_pack_tokens(context, account, 10)
    reservation = await reserve_tokens(context, account, 6)

    await settle_reservation(context, reservation, used_tokens=1)

    assert await get_balances(account) == {"trial": 0, "monthly": 3, "pack": 10}


async def test_concurrent_refunds_apply_once(context, sign_in):
    account = await sign_in(token_balance=10)
    reservation = await reserve_tokens(context, account, 6)

    await asyncio.gather(*(settle_reservation(context, reservation, 0) for _ in range(5)))

    assert await account.get_balance() == 10


async def test_usage_above_the_estimate_is_charged_up_to_the_balance(context, sign_in):
    account = await sign_in(token_balance=5)
    reservation = await reserve_tokens(context, account, 2)

    assert await settle_reservation(context, reservation, used_tokens=9) == 5


async def test_failed_operation_is_refunded_with_a_ledger_entry(context, account):
    with pytest.raises(RuntimeError):
        async with metering.hold_tokens(context, account.user, 7, UsageMode.TEXT):
            raise RuntimeError

    newest_entry = (await account.list_ledger_entries())[0]

    assert (newest_entry["reason"], newest_entry["delta"]) == ("refund", 7)


async def test_abandoned_reservation_is_charged_its_measured_usage(context, sign_in, clock):
    account = await sign_in(token_balance=20)
    reservation = await reserve_tokens(context, account, 10)
    async with context.database.begin() as db_session:
        await metering.renew_reservation(db_session, context, reservation.id, measured_tokens=3)
    clock.advance(minutes=6)

    await settle_expired_reservations(context)

    assert await account.get_balance() == 17


async def test_estimate_rounds_up(account):
    response = await account.client.post("/tokens/estimate", json={"characterCount": 101})

    assert response.json()["tokens"] == 2


async def test_estimate_above_the_balance_returns_402(sign_in):
    account = await sign_in(token_balance=3)

    response = await account.client.post("/tokens/estimate", json={"characterCount": 1000})

    assert (response.status_code, response.json()["code"]) == (402, "insufficient_tokens")


async def test_client_cannot_settle_a_running_session(context, account):
    session_id = uuid4()
    await reserve_tokens(context, account, 5, session_id=session_id)

    response = await account.client.post("/tokens/settle", json={"sessionId": str(session_id)})

    assert response.json()["code"] == "session_running"


async def test_repeated_settle_request_returns_the_same_settlement(context, sign_in):
    account = await sign_in(token_balance=10)
    body = {"sessionId": str(uuid4())}
    reservation = await reserve_tokens(context, account, 5, session_id=body["sessionId"])
    await settle_reservation(context, reservation, used_tokens=2)

    settlements = [
        (await account.client.post("/tokens/settle", json=body)).json() for _ in range(2)
    ]

    assert settlements == [{**body, "tokensUsed": 2, "tokenBalance": 8}] * 2


async def test_ledger_pages_hold_each_entry_once(context, account):
    for _ in range(3):
        await reserve_tokens(context, account, 1)

    first_page = (await account.client.get("/tokens/ledger", params={"limit": 2})).json()
    second_page = (
        await account.client.get("/tokens/ledger", params={"cursor": first_page["nextCursor"]})
    ).json()

    assert first_page["items"] + second_page["items"] == await account.list_ledger_entries()
