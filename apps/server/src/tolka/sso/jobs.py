import asyncio
from contextlib import suppress
from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.service import record_event
from tolka.context import AppContext
from tolka.integrations.dns import DnsUnavailableError
from tolka.job_table import JobTable
from tolka.models.audit import AuditAction
from tolka.models.organization import Organization, SsoConnection, SsoDomain
from tolka.models.user import User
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
        await _expire_domains(db_session, context)


async def _expire_domains(db_session: AsyncSession, context: AppContext) -> None:
    rows = await db_session.exec(
        select(SsoDomain, User)
        .join(SsoConnection, col(SsoConnection.id) == SsoDomain.connection_id)
        .join(Organization, col(Organization.id) == SsoConnection.org_id)
        .join(User, col(User.id) == Organization.owner_id)
        .where(col(SsoDomain.verified_at) <= context.get_time() - VERIFICATION_LIFETIME)
    )
    for domain, owner in rows.all():
        domain.verified_at = None
        await record_event(
            db_session, context, owner, AuditAction.CHANGE_SSO, "expire_sso_domain", domain.id
        )
