from uuid import UUID

from fastapi import APIRouter

from tolka.audit.access import set_audit_target
from tolka.auth.dependencies import CurrentPrincipal, CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import ForbiddenError, NotFoundError, declare_errors
from tolka.integrations import oidc
from tolka.organizations.dependencies import AdminOrganization
from tolka.organizations.errors import EnterpriseRequiredError
from tolka.organizations.service import require_enterprise_plan
from tolka.sso import connections, domains, errors, flow
from tolka.sso.schemas import (
    SsoAuthorization,
    SsoConfiguration,
    SsoDomainRequest,
    SsoSetup,
    SsoTestRequest,
)

router = APIRouter(
    prefix="/organization/sso",
    tags=["organizations"],
    responses=declare_errors(ForbiddenError, EnterpriseRequiredError, NotFoundError),
)

# Bounds the outbound requests and lookups that one organization can cause.
LOOKUP_RATE_LIMIT = "20/minute"


@router.get("")
async def get_sso_setup(
    db_session: DbSession, context: Context, organization: AdminOrganization
) -> SsoSetup:
    return await connections.describe_setup(db_session, context, organization)


@router.put(
    "",
    status_code=204,
    responses=declare_errors(
        oidc.IssuerNotPublicError,
        oidc.ProviderUnreachableError,
        oidc.InvalidProviderError,
        errors.ClientSecretRequiredError,
    ),
)
async def configure_sso(
    db_session: DbSession, context: Context, organization: AdminOrganization, body: SsoConfiguration
) -> None:
    await require_enterprise_plan(db_session, context, organization.owner_id)
    await context.rate_limiter.enforce_limit(LOOKUP_RATE_LIMIT, "SSO lookups", organization.id)
    metadata = await context.providers.oidc_client.discover_provider(body.issuer)
    connection = await connections.save_connection(
        db_session, context, organization, body, metadata
    )
    set_audit_target(connection.id)


@router.delete("", status_code=204)
async def delete_sso(db_session: DbSession, organization: AdminOrganization) -> None:
    await db_session.delete(await connections.get_own_connection(db_session, organization))


@router.post(
    "/domains",
    status_code=204,
    responses=declare_errors(errors.PublicMailDomainError, errors.TooManyDomainsError),
)
async def add_sso_domain(
    db_session: DbSession, organization: AdminOrganization, body: SsoDomainRequest
) -> None:
    connection = await connections.get_own_connection(db_session, organization)
    await domains.add_domain(db_session, connection, body.name)


@router.post(
    "/domains/{domain_id}/verify",
    status_code=204,
    responses=declare_errors(errors.DomainRecordMissingError, errors.DomainTakenError),
)
async def verify_sso_domain(
    db_session: DbSession, context: Context, organization: AdminOrganization, domain_id: UUID
) -> None:
    connection = await connections.get_own_connection(db_session, organization)
    domain = await domains.get_domain(db_session, connection, domain_id)
    await context.rate_limiter.enforce_limit(LOOKUP_RATE_LIMIT, "SSO lookups", organization.id)
    if not await domains.verify_domain(context, domain):
        raise errors.DomainRecordMissingError


@router.delete("/domains/{domain_id}", status_code=204)
async def delete_sso_domain(
    db_session: DbSession, organization: AdminOrganization, domain_id: UUID
) -> None:
    connection = await connections.get_own_connection(db_session, organization)
    await db_session.delete(await domains.get_domain(db_session, connection, domain_id))


@router.post("/test")
async def start_sso_test(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    organization: AdminOrganization,
    body: SsoTestRequest,
) -> SsoAuthorization:
    """Runs the whole flow without signing anyone in."""
    await require_enterprise_plan(db_session, context, organization.owner_id)
    await context.rate_limiter.enforce_limit(LOOKUP_RATE_LIMIT, "SSO lookups", organization.id)
    connection = await connections.get_own_connection(db_session, organization)
    return await flow.start_attempt(
        db_session, context, connection, organization, body.redirect_uri, tester_id=user.id
    )


@router.put("/requirement", status_code=204, responses=declare_errors(errors.SsoNotTestedError))
async def enable_sso_requirement(
    db_session: DbSession,
    context: Context,
    principal: CurrentPrincipal,
    organization: AdminOrganization,
) -> None:
    await connections.enable_requirement(db_session, context, organization, principal.sign_in.id)


@router.delete("/requirement", status_code=204)
async def disable_sso_requirement(db_session: DbSession, organization: AdminOrganization) -> None:
    connection = await connections.get_own_connection(db_session, organization)
    connection.is_required = False
