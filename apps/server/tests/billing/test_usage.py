from tests.billing.support import spend_tokens
from tolka.models.billing import UsageMode


async def test_usage_is_summed_by_mode_largest_first(context, account):
    for mode, token_count in [(UsageMode.TEXT, 2), (UsageMode.VOICE, 9), (UsageMode.TEXT, 3)]:
        await spend_tokens(context, account.user, token_count, mode)

    usage = (await account.client.get("/tokens/usage")).json()

    assert usage["modes"] == [{"mode": "voice", "tokens": 9}, {"mode": "text", "tokens": 5}]


async def test_usage_omits_charges_older_than_its_period(context, clock, sign_in, account):
    await spend_tokens(context, account.user, 2)
    clock.advance(days=31)

    returning_account = await sign_in(email=account.user.email)

    assert (await returning_account.client.get("/tokens/usage")).json()["modes"] == []
