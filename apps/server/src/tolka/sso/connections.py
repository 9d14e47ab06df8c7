"""An admin's configuration of the identity provider."""

from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import list_active_sign_ins, revoke_sign_in
from tolka.auth.sso_policy import is_sso_required
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.integrations.oidc import OidcRegistration, ProviderMetadata
from tolka.models.organization import Organization, SsoConnection
from tolka.models.user import User
from tolka.organizations.membership import list_members
from tolka.sso.domains import describe_domain, list_domains
from tolka.sso.errors import ClientSecretRequiredError, SsoNotTestedError
from tolka.sso.schemas import SsoConfiguration, SsoConnectionView, SsoSetup

CALLBACK_PATH = "/auth/sso/callback"


def get_callback_url(context: AppContext) -> str:
    return context.settings.public_url.rstrip("/") + CALLBACK_PATH


async def find_own_connection(
    db_session: AsyncSession, organization: Organization
) -> SsoConnection | None:
    statement = select(SsoConnection).where(SsoConnection.org_id == organization.id)
    return (await db_session.exec(statement)).first()


async def get_own_connection(db_session: AsyncSession, organization: Organization) -> SsoConnection:
    connection = await find_own_connection(db_session, organization)
    if connection is None:
        raise NotFoundError("The organization has no single sign-on connection.")
    return connection


async def describe_setup(
    db_session: AsyncSession, context: AppContext, organization: Organization
) -> SsoSetup:
    setup = SsoSetup(callback_url=get_callback_url(context), connection=None)
    if connection := await find_own_connection(db_session, organization):
        domains = await list_domains(db_session, connection)
        setup.connection = SsoConnectionView(
            **connection.model_dump(), domains=[describe_domain(domain) for domain in domains]
        )
    return setup


async def save_connection(
    db_session: AsyncSession,
    context: AppContext,
    organization: Organization,
    configuration: SsoConfiguration,
    metadata: ProviderMetadata,
) -> SsoConnection:
    """New credentials need a new test. A new issuer also needs its domains verified again."""
    await db_session.refresh(organization, with_for_update={"key_share": True})
    connection = await find_own_connection(db_session, organization)
    if connection and connection.issuer != metadata.issuer:
        await db_session.delete(connection)
        await db_session.flush()
        connection = None
    if configuration.client_secret is None:
        if connection is None or connection.client_id != configuration.client_id:
            raise ClientSecretRequiredError
        connection.authorization_endpoint = str(metadata.authorization_endpoint)
        return connection
    connection_id = connection.id if connection else uuid4()
    cipher = context.get_cipher(await db_session.get_one(User, organization.owner_id))
    return await db_session.merge(
        SsoConnection(
            id=connection_id,
            org_id=organization.id,
            issuer=metadata.issuer,
            authorization_endpoint=str(metadata.authorization_endpoint),
            client_id=configuration.client_id,
            encrypted_client_secret=cipher.encrypt_text(configuration.client_secret, connection_id),
            tested_at=None,
            is_required=False,
        )
    )


async def load_registration(
    db_session: AsyncSession, context: AppContext, connection: SsoConnection
) -> OidcRegistration:
    organization = await db_session.get_one(Organization, connection.org_id)
    cipher = context.get_cipher(await db_session.get_one(User, organization.owner_id))
    return OidcRegistration(
        issuer=connection.issuer,
        client_id=connection.client_id,
        client_secret=cipher.decrypt_text(connection.encrypted_client_secret, connection.id),
        redirect_uri=get_callback_url(context),
    )


async def enable_requirement(
    db_session: AsyncSession, context: AppContext, organization: Organization, sign_in_id: UUID
) -> None:
    """Revokes the affected members' other sign-ins. `sign_in_id` ends at its next refresh."""
    connection = await get_own_connection(db_session, organization)
    domains = await list_domains(db_session, connection)
    if connection.tested_at is None or not any(domain.verified_at for domain in domains):
        raise SsoNotTestedError
    connection.is_required = True
    for member in await list_members(db_session, organization):
        if await is_sso_required(db_session, context, member):
            for sign_in in await list_active_sign_ins(db_session, member):
                if not sign_in.is_sso and sign_in.id != sign_in_id:
                    revoke_sign_in(db_session, context, sign_in)
