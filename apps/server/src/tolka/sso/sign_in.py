"""Turns a ticket into a sign-in, for a member or an invited address."""

from contextlib import suppress

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import TypeAdapter, ValidationError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.service import record_event
from tolka.auth.refusals import audit_refusal
from tolka.auth.schemas import TokenPair
from tolka.auth.service import get_or_create_user, start_sign_in
from tolka.context import AppContext
from tolka.core.schemas import DisplayName
from tolka.integrations.oidc import IdentityClaims
from tolka.models.audit import AuditAction
from tolka.models.organization import OrganizationInvitation, SsoConnection, SsoIdentity
from tolka.models.user import User
from tolka.organizations.invitations import accept_invitation
from tolka.sso.attempts import Ticket
from tolka.sso.errors import (
    SsoExpiredError,
    SsoIdentityMismatchError,
    SsoNotInvitedError,
    SsoStaleAuthenticationError,
)
from tolka.sso.flow import require_own_domain
from tolka.sso.schemas import SsoTicketRedemption

display_name_adapter: TypeAdapter[str] = TypeAdapter(DisplayName)


async def redeem_ticket(
    db_session: AsyncSession, context: AppContext, redemption: SsoTicketRedemption
) -> TokenPair:
    ticket = await Ticket.consume(context, redemption.ticket)
    if create_s256_code_challenge(redemption.code_verifier) != ticket.app_challenge:
        raise SsoExpiredError
    async with audit_refusal(context, ticket.claims.email):
        user = await _resolve_user(db_session, context, ticket, redemption.language)
    return await start_sign_in(db_session, context, user, redemption.device_name, is_sso=True)


async def _resolve_user(
    db_session: AsyncSession, context: AppContext, ticket: Ticket, language: str
) -> User:
    claims = ticket.claims
    connection = await require_own_domain(db_session, context, ticket.connection_id, claims.email)
    if identity := await db_session.get(SsoIdentity, (connection.id, claims.sub)):
        user = await db_session.get_one(User, identity.user_id)
    else:
        user = await _link_identity(db_session, context, connection, claims, language)
    if user.is_healthcare and not ticket.is_fresh:
        raise SsoStaleAuthenticationError
    return user


async def _link_identity(
    db_session: AsyncSession,
    context: AppContext,
    connection: SsoConnection,
    claims: IdentityClaims,
    language: str,
) -> User:
    """A refusal rolls back the account that this may have created."""
    user = await get_or_create_user(db_session, context, claims.email, language)
    if user.org_id != connection.org_id:
        await _accept_pending_invitation(db_session, context, connection, user)
    # The provider may have given a former employee's address to someone else.
    if (await db_session.exec(select(SsoIdentity).where(SsoIdentity.user_id == user.id))).first():
        raise SsoIdentityMismatchError
    db_session.add(SsoIdentity(connection_id=connection.id, subject=claims.sub, user_id=user.id))
    has_default_name = user.display_name == user.email.partition("@")[0]
    if has_default_name:
        with suppress(ValidationError):
            user.display_name = display_name_adapter.validate_python(claims.name)
    return user


async def _accept_pending_invitation(
    db_session: AsyncSession, context: AppContext, connection: SsoConnection, user: User
) -> None:
    invitations = await db_session.exec(
        select(OrganizationInvitation)
        .where(
            OrganizationInvitation.org_id == connection.org_id,
            OrganizationInvitation.email == user.email,
            OrganizationInvitation.expires_at > context.get_time(),
        )
        .with_for_update()
    )
    invitation = invitations.first()
    if invitation is None:
        raise SsoNotInvitedError
    member = await accept_invitation(db_session, context, invitation, user.id)
    operation = "accept_organization_invitation"
    await record_event(db_session, context, member, AuditAction.INVITE, operation, invitation.id)
