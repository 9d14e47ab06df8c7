from tolka.billing.play_purchases import refresh_stale_purchases
from tolka.billing.settlement import settle_next_expired_reservation
from tolka.context import AppContext
from tolka.job_table import JobTable

jobs = JobTable()


@jobs.schedule()
async def settle_expired_reservations(context: AppContext) -> None:
    has_more = True
    while has_more:
        async with context.database.begin() as db_session:
            has_more = await settle_next_expired_reservation(db_session, context)


@jobs.schedule()
async def refresh_play_purchases(context: AppContext) -> None:
    if context.providers.play_store is not None:
        await refresh_stale_purchases(context)
