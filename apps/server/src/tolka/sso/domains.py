"""Proof that an organization controls a mail domain, by a DNS TXT record."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.organization import SsoConnection, SsoDomain
from tolka.sso.errors import DomainTakenError, PublicMailDomainError, TooManyDomainsError
from tolka.sso.schemas import SsoDomainView

MAX_DOMAIN_COUNT = 20
# Nobody could prove one of these. Refusing them at once explains why.
PUBLIC_MAIL_DOMAINS = frozenset(
    {
        "aol.com",
        "gmail.com",
        "gmx.com",
        "googlemail.com",
        "hotmail.com",
        "icloud.com",
        "live.com",
        "me.com",
        "outlook.com",
        "privaterelay.appleid.com",
        "proton.me",
        "protonmail.com",
        "qq.com",
        "yahoo.com",
    }
)


def describe_domain(domain: SsoDomain) -> SsoDomainView:
    return SsoDomainView(
        id=domain.id,
        name=domain.name,
        record_name=f"_tolka.{domain.name}",
        record_value=f"tolka-verification={domain.verification_token}",
        is_verified=domain.verified_at is not None,
    )


async def list_domains(db_session: AsyncSession, connection: SsoConnection) -> Sequence[SsoDomain]:
    statement = select(SsoDomain).where(SsoDomain.connection_id == connection.id)
    return (await db_session.exec(statement.order_by(SsoDomain.name))).all()


async def get_domain(
    db_session: AsyncSession, connection: SsoConnection, domain_id: UUID
) -> SsoDomain:
    domain = await db_session.get(SsoDomain, domain_id)
    if domain is None or domain.connection_id != connection.id:
        raise NotFoundError("domain_id names no domain of the caller's organization.")
    return domain


async def add_domain(db_session: AsyncSession, connection: SsoConnection, name: str) -> None:
    """Adding a domain again keeps its token."""
    if name in PUBLIC_MAIL_DOMAINS:
        raise PublicMailDomainError
    if len(await list_domains(db_session, connection)) >= MAX_DOMAIN_COUNT:
        raise TooManyDomainsError
    domain = SsoDomain(
        connection_id=connection.id, name=name, verification_token=secrets.token_hex(16)
    )
    await db_session.exec(insert(SsoDomain).values(domain.model_dump()).on_conflict_do_nothing())


async def verify_domain(context: AppContext, domain: SsoDomain) -> bool:
    """Looks the TXT record up, and records the time if it is there."""
    expected = describe_domain(domain)
    records = await context.providers.dns_resolver.resolve_text_records(expected.record_name)
    if expected.record_value not in (record.strip(' "') for record in records):
        return False
    try:
        async with context.database.begin() as db_session:
            await db_session.exec(
                update(SsoDomain)
                .where(col(SsoDomain.id) == domain.id)
                .values(verified_at=context.get_time())
            )
    except IntegrityError:
        raise DomainTakenError from None
    return True
