import pytest

from tolka.billing.metering import renew_reservation, reserve_tokens
from tolka.models.billing import Plan, Subscription, UsageMode

POOL_BALANCE = 120_000
PERSONAL_BALANCE = 10_000


async def spend_one_token(account):
    body = {"text": "Good morning", "sourceLang": "en", "targetLang": "es"}
    return await account.client.post("/translations", json=body)


async def test_member_without_a_plan_spends_the_pool(organization, sign_in_member):
    member = await sign_in_member()

    await spend_one_token(member)

    assert await organization.owner.get_balance() == POOL_BALANCE - 1
    assert (await member.client.get("/me")).json()["usesOrgTokens"]


async def test_admin_sees_what_each_member_spent(organization, sign_in_member):
    member = await sign_in_member()

    await spend_one_token(member)

    members = (await organization.owner.client.get("/organization")).json()["members"]
    assert {entry["email"]: entry["recentTokenCount"] for entry in members} == {
        member.user.email: 1,
        organization.owner.user.email: 0,
    }


async def test_personal_plan_is_untouched_and_applies_after_removal(organization, sign_in_member):
    member = await sign_in_member(plan="personal")
    await spend_one_token(member)

    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    assert await member.get_balance() == PERSONAL_BALANCE


async def test_empty_pool_does_not_spend_the_personal_plan(context, organization, sign_in_member):
    member = await sign_in_member(plan="personal")
    async with context.database.begin() as db_session:
        owner = organization.owner.user
        await reserve_tokens(db_session, context, owner, POOL_BALANCE, UsageMode.TEXT)

    assert (await spend_one_token(member)).json()["code"] == "insufficient_tokens"


@pytest.mark.parametrize("change", ["expiry", "downgrade"])
async def test_personal_plan_applies_when_the_enterprise_plan_ends(
    change, context, organization, sign_in_member
):
    member = await sign_in_member(plan="personal")
    async with context.database.begin() as db_session:
        subscription = await db_session.get_one(Subscription, organization.owner.user.id)
        if change == "expiry":
            subscription.period_end = context.get_time()
        else:
            subscription.plan = Plan.PRO

    await spend_one_token(member)

    assert await member.get_balance() == PERSONAL_BALANCE - 1


async def test_running_stream_draws_nothing_more_after_removal(
    context, organization, sign_in_member
):
    member = await sign_in_member()
    async with context.database.begin() as db_session:
        reservation = await reserve_tokens(db_session, context, member.user, 10, UsageMode.STREAM)
    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    async with context.database.begin() as db_session:
        await renew_reservation(db_session, context, reservation.id, additional_tokens=10)

    assert await organization.owner.get_balance() == POOL_BALANCE - 10
