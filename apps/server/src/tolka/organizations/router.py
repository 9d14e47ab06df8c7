from uuid import UUID

from fastapi import APIRouter

from tolka.audit.access import set_audit_target, set_audited_user
from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import ForbiddenError, NotFoundError, declare_errors
from tolka.models.user import Role
from tolka.organizations import invitations, membership, service
from tolka.organizations.dependencies import AdminOrganization, MemberOrganization
from tolka.organizations.errors import (
    AlreadyMemberError,
    EnterpriseRequiredError,
    InOrganizationError,
    OwnerRequiredError,
)
from tolka.organizations.events import announce_change
from tolka.organizations.schemas import (
    MemberInvitation,
    MemberInvitationRequest,
    OrganizationInvitationList,
    OrganizationProfile,
    OrganizationView,
)

router = APIRouter(tags=["organizations"], responses=declare_errors(ForbiddenError, NotFoundError))

OWNER_REQUIRED = declare_errors(OwnerRequiredError)


@router.post(
    "/organization", responses=declare_errors(EnterpriseRequiredError, InOrganizationError)
)
async def create_organization(
    db_session: DbSession, context: Context, user: CurrentUser, body: OrganizationProfile
) -> OrganizationView:
    organization = await service.create_organization(db_session, context, user.id, body.name)
    set_audit_target(organization.id)
    return await service.describe_organization(db_session, context, organization, Role.ADMIN)


@router.get("/organization")
async def get_organization(
    db_session: DbSession, context: Context, user: CurrentUser, organization: MemberOrganization
) -> OrganizationView:
    return await service.describe_organization(db_session, context, organization, user.role)


@router.patch("/organization", status_code=204)
async def rename_organization(
    db_session: DbSession,
    context: Context,
    organization: AdminOrganization,
    body: OrganizationProfile,
) -> None:
    organization.name = body.name
    await announce_change(db_session, context, organization.id)


@router.delete("/organization", status_code=204)
async def delete_organization(
    db_session: DbSession, context: Context, user: CurrentUser, organization: MemberOrganization
) -> None:
    if user.id != organization.owner_id:
        raise ForbiddenError("Only the owner can delete the organization.")
    await membership.delete_organization(db_session, context, organization)


@router.post("/organization/leave", status_code=204, responses=OWNER_REQUIRED)
async def leave_organization(
    db_session: DbSession, context: Context, user: CurrentUser, organization: MemberOrganization
) -> None:
    await membership.remove_member(db_session, context, organization, user.id)


@router.delete("/organization/members/{user_id}", status_code=204, responses=OWNER_REQUIRED)
async def remove_member(
    db_session: DbSession, context: Context, organization: AdminOrganization, user_id: UUID
) -> None:
    await membership.remove_member(db_session, context, organization, user_id)


@router.put("/organization/admins/{user_id}", status_code=204)
async def grant_admin_role(
    db_session: DbSession, context: Context, organization: AdminOrganization, user_id: UUID
) -> None:
    await membership.change_role(db_session, context, organization, user_id, Role.ADMIN)


@router.delete("/organization/admins/{user_id}", status_code=204, responses=OWNER_REQUIRED)
async def revoke_admin_role(
    db_session: DbSession, context: Context, organization: AdminOrganization, user_id: UUID
) -> None:
    await membership.change_role(db_session, context, organization, user_id, Role.MEMBER)


@router.post(
    "/organization/invitations",
    responses=declare_errors(AlreadyMemberError, EnterpriseRequiredError, ForbiddenError),
)
async def invite_member(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    organization: AdminOrganization,
    body: MemberInvitationRequest,
) -> MemberInvitation:
    invitation = await invitations.invite_member(db_session, context, organization, user, body)
    set_audit_target(invitation.id)
    return MemberInvitation.model_validate(invitation)


@router.delete("/organization/invitations/{invitation_id}", status_code=204)
async def cancel_member_invitation(
    db_session: DbSession, context: Context, organization: AdminOrganization, invitation_id: UUID
) -> None:
    invitation = await invitations.get_sent_invitation(db_session, organization, invitation_id)
    await invitations.delete_invitation(db_session, context, invitation)


@router.get("/organization-invitations")
async def list_organization_invitations(
    db_session: DbSession, context: Context, user: CurrentUser
) -> OrganizationInvitationList:
    return OrganizationInvitationList(
        items=await invitations.list_received_invitations(db_session, context, user)
    )


@router.post(
    "/organization-invitations/{invitation_id}/accept",
    status_code=204,
    responses=declare_errors(InOrganizationError),
)
async def accept_organization_invitation(
    db_session: DbSession, context: Context, user: CurrentUser, invitation_id: UUID
) -> None:
    invitation = await invitations.get_received_invitation(db_session, context, user, invitation_id)
    member = await invitations.accept_invitation(db_session, context, invitation, user.id)
    # Puts the request's event in the organization's log.
    set_audited_user(member)


@router.post("/organization-invitations/{invitation_id}/decline", status_code=204)
async def decline_organization_invitation(
    db_session: DbSession, context: Context, user: CurrentUser, invitation_id: UUID
) -> None:
    invitation = await invitations.get_received_invitation(db_session, context, user, invitation_id)
    await invitations.delete_invitation(db_session, context, invitation)
