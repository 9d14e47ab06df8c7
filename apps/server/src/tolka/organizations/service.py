from datetime import timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.access import set_audited_user
from tolka.context import AppContext
from tolka.healthcare.agreements import find_agreement
from tolka.models.billing import TokenReservation, build_enterprise_condition
from tolka.models.organization import Organization, OrganizationInvitation
from tolka.models.user import Role
from tolka.organizations.errors import EnterpriseRequiredError, InOrganizationError
from tolka.organizations.membership import add_member, list_members, lock_user
from tolka.organizations.schemas import Member, MemberInvitation, OrganizationView

USAGE_WINDOW = timedelta(days=30)


async def has_enterprise_plan(db_session: AsyncSession, context: AppContext, user_id: UUID) -> bool:
    condition = build_enterprise_condition(user_id, context.get_time())
    return (await db_session.exec(select(condition))).one()


async def require_enterprise_plan(
    db_session: AsyncSession, context: AppContext, user_id: UUID
) -> None:
    if not await has_enterprise_plan(db_session, context, user_id):
        raise EnterpriseRequiredError


async def create_organization(
    db_session: AsyncSession, context: AppContext, owner_id: UUID, name: str
) -> Organization:
    if (await lock_user(db_session, owner_id)).org_id is not None:
        raise InOrganizationError
    await require_enterprise_plan(db_session, context, owner_id)
    organization = Organization(name=name, owner_id=owner_id, created_at=context.get_time())
    db_session.add(organization)
    await db_session.flush()
    owner = await add_member(db_session, context, organization.id, owner_id, Role.ADMIN)
    # Puts the request's event in the new organization's log.
    set_audited_user(owner)
    return organization


async def describe_organization(
    db_session: AsyncSession, context: AppContext, organization: Organization, viewer_role: Role
) -> OrganizationView:
    is_admin = viewer_role == Role.ADMIN
    members = await list_members(db_session, organization)
    token_counts = await _sum_recent_tokens(db_session, context, organization) if is_admin else {}
    return OrganizationView(
        **organization.model_dump(),
        is_healthcare=await find_agreement(db_session, organization.id) is not None,
        is_plan_active=await has_enterprise_plan(db_session, context, organization.owner_id),
        members=[
            Member(
                **member.model_dump(),
                recent_token_count=token_counts.get(member.id, 0) if is_admin else None,
            )
            for member in sorted(members, key=lambda member: member.display_name.casefold())
        ],
        invitations=await _list_invitations(db_session, context, organization) if is_admin else [],
    )


async def _sum_recent_tokens(
    db_session: AsyncSession, context: AppContext, organization: Organization
) -> dict[UUID, int]:
    charge = (
        col(TokenReservation.trial_tokens)
        + col(TokenReservation.period_tokens)
        + col(TokenReservation.pack_tokens)
    )
    rows = await db_session.exec(
        select(TokenReservation.user_id, func.sum(charge))
        .where(
            TokenReservation.payer_id == organization.owner_id,
            col(TokenReservation.settled_at) > context.get_time() - USAGE_WINDOW,
        )
        .group_by(col(TokenReservation.user_id))
    )
    return dict(rows.all())


async def _list_invitations(
    db_session: AsyncSession, context: AppContext, organization: Organization
) -> list[MemberInvitation]:
    invitations = await db_session.exec(
        select(OrganizationInvitation)
        .where(
            OrganizationInvitation.org_id == organization.id,
            OrganizationInvitation.expires_at > context.get_time(),
        )
        .order_by(OrganizationInvitation.email)
    )
    return [MemberInvitation.model_validate(invitation) for invitation in invitations]
