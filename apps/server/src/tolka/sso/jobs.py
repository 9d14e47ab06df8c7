import asyncio
from contextlib import suppress
from datetime import timedelta

from sqlmodel import col, select, update

from tolka.context import AppContext
from tolka.integrations.dns import DnsUnavailableError
from tolka.job_table import JobTable
from tolka.models.organization import SsoDomain
from tolka.sso.domains import verify_domain

jobs = JobTable()

# How long a domain stays verified after its TXT record was last found.
VERIFICATION_LIFETIME = timedelta(days=7)
MAX_CONCURRENT_LOOKUPS = 8


@jobs.schedule(hour=3, minute=20)
async def recheck_sso_domains(context: AppContext) -> None:
    async with context.database.read() as db_session:
        domains = await db_session.exec(
            select(SsoDomain).where(col(SsoDomain.verified_at).is_not(None))
        )
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_LOOKUPS)

    async def recheck_domain(domain: SsoDomain) -> None:
        async with semaphore:
            with suppress(DnsUnavailableError):
                await verify_domain(context, domain)

    await asyncio.gather(*map(recheck_domain, domains))
    async with context.database.begin() as db_session:
        await db_session.exec(
            update(SsoDomain)
            .where(col(SsoDomain.verified_at) <= context.get_time() - VERIFICATION_LIFETIME)
            .values(verified_at=None)
        )
