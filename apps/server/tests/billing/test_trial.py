import asyncio

from sqlmodel import delete

from tolka.models.user import User


async def start_trial(account):
    return await account.client.post("/subscriptions/trial", json={"intendedPlan": "pro"})


async def test_trial_grants_five_thousand_tokens(sign_in):
    account = await sign_in(plan=None)

    subscription = (await start_trial(account)).json()

    assert (subscription["status"], subscription["tokenBalance"]) == ("trialing", 5000)


async def test_concurrent_requests_start_one_trial(sign_in):
    account = await sign_in(plan=None)

    responses = await asyncio.gather(*(start_trial(account) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_address_of_a_deleted_account_gets_no_second_trial(sign_in, context):
    account = await sign_in(plan="trial")
    async with context.database.begin() as db_session:
        await db_session.exec(delete(User).where(User.id == account.user.id))

    new_account = await sign_in(email=account.user.email, plan=None)

    assert (await start_trial(new_account)).json()["code"] == "trial_used"


async def test_trial_tokens_expire_with_a_ledger_entry(sign_in, clock):
    email = (await sign_in(plan="trial")).user.email
    clock.advance(days=3)
    account = await sign_in(email=email)

    entries = await account.list_ledger_entries()

    assert [(entry["reason"], entry["delta"]) for entry in entries] == [
        ("expiry", -5000),
        ("grant", 5000),
    ]
