"""The browser's round trip: to the identity provider, to the callback, and back to the app."""

import secrets
from uuid import UUID

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.service import record_event
from tolka.auth.sso_policy import find_connection
from tolka.context import AppContext
from tolka.core.errors import ApiError, InvalidRequestError
from tolka.healthcare.agreements import find_agreement
from tolka.integrations.oidc import CLOCK_SKEW_SECONDS, IdentityClaims
from tolka.models.audit import AuditAction
from tolka.models.organization import Organization, SsoConnection
from tolka.models.user import User
from tolka.sso.attempts import Attempt, Ticket
from tolka.sso.connections import get_callback_url, load_registration
from tolka.sso.errors import SsoDeniedError, SsoExpiredError, SsoWrongDomainError
from tolka.sso.schemas import SsoAuthorization


async def start_attempt(
    db_session: AsyncSession,
    context: AppContext,
    connection: SsoConnection,
    organization: Organization,
    app_redirect_uri: str,
    *,
    email: str | None = None,
    app_challenge: str | None = None,
    tester_id: UUID | None = None,
) -> SsoAuthorization:
    if app_redirect_uri not in context.settings.sso.app_redirect_uris:
        raise InvalidRequestError("redirectUri is not listed in SSO__APP_REDIRECT_URIS.")
    attempt = Attempt(
        created_at=context.get_time(),
        connection_id=connection.id,
        nonce=secrets.token_urlsafe(),
        provider_verifier=secrets.token_urlsafe(48),
        app_redirect_uri=app_redirect_uri,
        app_challenge=app_challenge,
        tester_id=tester_id,
    )
    parameters = {
        "response_type": "code",
        "scope": "openid email profile",
        "client_id": connection.client_id,
        "redirect_uri": get_callback_url(context),
        "state": await attempt.store(context),
        "nonce": attempt.nonce,
        "code_challenge": create_s256_code_challenge(attempt.provider_verifier),
        "code_challenge_method": "S256",
        # The browser's cookie alone must not lift the Idle lock for whoever holds the phone.
        "prompt": "login",
        "max_age": "0",
    }
    if email:
        parameters["login_hint"] = email
    return SsoAuthorization(
        authorization_url=add_params_to_uri(connection.authorization_endpoint, parameters),
        organization_name=organization.name,
        is_required=connection.is_required,
        is_healthcare=await find_agreement(db_session, organization.id) is not None,
    )


async def finish_attempt(context: AppContext, state: str, code: str | None) -> str:
    """Returns the app's redirect URI, with a `ticket`, `tested` or `error` parameter."""
    attempt = await Attempt.consume(context, state)
    try:
        connection, claims = await _authenticate_user(context, attempt, code)
        if attempt.tester_id:
            await _record_test(context, connection, attempt.tester_id)
            result = {"tested": "true"}
        else:
            result = {"ticket": await _issue_ticket(context, attempt, claims)}
    except ApiError as error:
        result = {"error": error.code}
    redirect_url: str = add_params_to_uri(attempt.app_redirect_uri, result)
    return redirect_url


async def require_own_domain(
    db_session: AsyncSession, context: AppContext, connection_id: UUID, email: str
) -> SsoConnection:
    match = await find_connection(db_session, context, email)
    if match is None or match[0].id != connection_id:
        raise SsoWrongDomainError
    return match[0]


async def _authenticate_user(
    context: AppContext, attempt: Attempt, code: str | None
) -> tuple[SsoConnection, IdentityClaims]:
    if code is None:
        raise SsoDeniedError
    async with context.database.read() as db_session:
        connection = await db_session.get(SsoConnection, attempt.connection_id)
        if connection is None:
            raise SsoExpiredError
        registration = await load_registration(db_session, context, connection)
    claims = await context.providers.oidc_client.exchange_code(
        registration, code, attempt.provider_verifier, attempt.nonce
    )
    async with context.database.read() as db_session:
        await require_own_domain(db_session, context, connection.id, claims.email)
    return connection, claims


async def _record_test(context: AppContext, connection: SsoConnection, tester_id: UUID) -> None:
    async with context.database.begin() as db_session:
        tester = await db_session.get(User, tester_id)
        result = await db_session.exec(
            update(SsoConnection)
            .where(
                col(SsoConnection.id) == connection.id,
                # Differs if the credentials were saved again during the test.
                col(SsoConnection.encrypted_client_secret) == connection.encrypted_client_secret,
            )
            .values(tested_at=context.get_time())
        )
        if result.rowcount == 0 or tester is None or tester.org_id != connection.org_id:
            raise SsoExpiredError
        await record_event(
            db_session, context, tester, AuditAction.CHANGE_SSO, "pass_sso_test", connection.id
        )


async def _issue_ticket(context: AppContext, attempt: Attempt, claims: IdentityClaims) -> str:
    ticket = Ticket(
        created_at=context.get_time(),
        connection_id=attempt.connection_id,
        app_challenge=attempt.app_challenge,
        claims=claims,
        is_fresh=(claims.auth_time or 0) >= attempt.created_at.timestamp() - CLOCK_SKEW_SECONDS,
    )
    return await ticket.store(context)
