from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import NotFoundError
from tolka.healthcare.agreements import find_agreement
from tolka.models.organization import Organization, OrganizationInvitation
from tolka.models.user import User
from tolka.organizations.errors import AlreadyMemberError
from tolka.organizations.events import announce_change
from tolka.organizations.jobs import mail_organization_invitation
from tolka.organizations.membership import add_member
from tolka.organizations.schemas import MemberInvitationRequest, OrganizationInvitationView
from tolka.organizations.service import require_enterprise_plan

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_RATE_LIMIT = "500/day"


async def invite_member(
    db_session: AsyncSession,
    context: AppContext,
    organization: Organization,
    sender: User,
    request: MemberInvitationRequest,
) -> OrganizationInvitation:
    """Inviting an address again renews its invitation and sends the mail again."""
    await require_enterprise_plan(db_session, context, organization.owner_id)
    await context.rate_limiter.enforce_limit(
        INVITATION_RATE_LIMIT, "member invitations", organization.owner_id
    )
    member_ids = await db_session.exec(
        select(User.id).where(User.email == request.email, User.org_id == organization.id)
    )
    if member_ids.first():
        raise AlreadyMemberError
    values = OrganizationInvitation(
        org_id=organization.id,
        email=request.email,
        role=request.role,
        sender_id=sender.id,
        expires_at=context.get_time() + INVITATION_LIFETIME,
    )
    result = await db_session.exec(
        insert(OrganizationInvitation)
        .values(values.model_dump())
        .on_conflict_do_update(
            index_elements=["org_id", "email"], set_=values.model_dump(exclude={"id"})
        )
        .returning(OrganizationInvitation)
    )
    invitation: OrganizationInvitation = result.scalar_one()
    run_after_commit(
        db_session,
        partial(context.jobs.enqueue_job, mail_organization_invitation.__name__, invitation.id),
    )
    await announce_change(db_session, context, organization.id, invitation.email)
    return invitation


async def get_sent_invitation(
    db_session: AsyncSession, organization: Organization, invitation_id: UUID
) -> OrganizationInvitation:
    invitation = await db_session.get(OrganizationInvitation, invitation_id, with_for_update=True)
    if invitation is None or invitation.org_id != organization.id:
        raise NotFoundError("invitation_id names no invitation from the caller's organization.")
    return invitation


async def get_received_invitation(
    db_session: AsyncSession, context: AppContext, user: User, invitation_id: UUID
) -> OrganizationInvitation:
    invitation = await db_session.get(OrganizationInvitation, invitation_id, with_for_update=True)
    if (
        invitation is None
        or invitation.email != user.email
        or invitation.expires_at <= context.get_time()
    ):
        raise NotFoundError("invitation_id names no valid invitation to the caller.")
    return invitation


async def list_received_invitations(
    db_session: AsyncSession, context: AppContext, user: User
) -> list[OrganizationInvitationView]:
    rows = await db_session.exec(
        select(OrganizationInvitation, Organization.name, User.email)
        .join(Organization, col(Organization.id) == OrganizationInvitation.org_id)
        .join(User, col(User.id) == OrganizationInvitation.sender_id)
        .where(
            OrganizationInvitation.email == user.email,
            OrganizationInvitation.expires_at > context.get_time(),
        )
        .order_by(col(OrganizationInvitation.expires_at).desc())
    )
    return [
        OrganizationInvitationView(
            id=invitation.id,
            organization_name=organization_name,
            sender_email=sender_email,
            role=invitation.role,
            is_healthcare=await find_agreement(db_session, invitation.org_id) is not None,
        )
        for invitation, organization_name, sender_email in rows.all()
    ]


async def accept_invitation(
    db_session: AsyncSession, context: AppContext, invitation: OrganizationInvitation, user_id: UUID
) -> User:
    member = await add_member(db_session, context, invitation.org_id, user_id, invitation.role)
    await db_session.delete(invitation)
    return member


async def delete_invitation(
    db_session: AsyncSession, context: AppContext, invitation: OrganizationInvitation
) -> None:
    await db_session.delete(invitation)
    await announce_change(db_session, context, invitation.org_id, invitation.email)
