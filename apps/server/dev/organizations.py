"""The test organization, and the dev routes that stand in for an admin's DNS and provider."""

from typing import Annotated, cast
from uuid import uuid4

from fastapi import APIRouter, Body
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.dns import MemoryDnsResolver
from dev.identity_provider import CLIENT_ID, CLIENT_SECRET, get_issuer
from tolka.auth.service import get_or_create_user
from tolka.context import AppContext, Context
from tolka.models.organization import Organization, SsoDomain
from tolka.models.user import Role
from tolka.organizations.membership import add_member
from tolka.organizations.service import create_organization, has_enterprise_plan
from tolka.sso.connections import save_connection
from tolka.sso.schemas import SsoConfiguration

OWNER_EMAIL = "enterprise@tolka.test"
SSO_DOMAIN = "northwind.test"
MEMBER_EMAIL = f"member@{SSO_DOMAIN}"

router = APIRouter(prefix="/dev", include_in_schema=False)


def get_provider_configuration(context: AppContext) -> SsoConfiguration:
    return SsoConfiguration(
        issuer=get_issuer(context.settings), client_id=CLIENT_ID, client_secret=CLIENT_SECRET
    )


@router.get("/sso-configuration")
async def describe_provider(context: Context) -> SsoConfiguration:
    return get_provider_configuration(context)


@router.put("/dns/{name}", status_code=204)
async def publish_text_record(
    context: Context, name: str, value: Annotated[str, Body(embed=True)]
) -> None:
    cast(MemoryDnsResolver, context.providers.dns_resolver).text_records[name] = [value]


async def enable_sso(
    db_session: AsyncSession, context: AppContext, organization: Organization, domain_name: str
) -> None:
    """Connects the test provider as if an admin had verified `domain_name` and passed the test."""
    configuration = get_provider_configuration(context)
    metadata = await context.providers.oidc_client.discover_provider(configuration.issuer)
    connection = await save_connection(db_session, context, organization, configuration, metadata)
    connection.tested_at = context.get_time()
    await db_session.flush()
    db_session.add(
        SsoDomain(
            connection_id=connection.id,
            name=domain_name,
            verification_token=uuid4().hex,
            verified_at=context.get_time(),
        )
    )


async def seed_test_organization(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        owner = await get_or_create_user(db_session, context, OWNER_EMAIL)
        member = await get_or_create_user(db_session, context, MEMBER_EMAIL)
        is_seeded = owner.org_id is not None or member.org_id is not None
        if is_seeded or not await has_enterprise_plan(db_session, context, owner.id):
            return
        organization = await create_organization(db_session, context, owner.id, "Northwind")
        await add_member(db_session, context, organization.id, member.id, Role.MEMBER)
        await enable_sso(db_session, context, organization, SSO_DOMAIN)
