from tolka.billing.metering import reserve_tokens, settle_reservation
from tolka.models.billing import UsageMode


async def get_subscription(account):
    return (await account.client.get("/me")).json()["subscription"]


async def get_plan_state(account):
    subscription = await get_subscription(account)
    return subscription["plan"], subscription["status"], subscription["tokenBalance"]


async def spend_tokens(context, user, token_count, mode=UsageMode.TEXT):
    async with context.database.begin() as db_session:
        reservation = await reserve_tokens(db_session, context, user, token_count, mode)
        await settle_reservation(db_session, context, reservation.id, token_count)
