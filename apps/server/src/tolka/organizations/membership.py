"""Joining, leaving and roles. The owner is always an admin, so the last admin cannot leave."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import disconnect_sockets, list_active_sign_ins, revoke_sign_in
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.healthcare.agreements import enable_healthcare, find_agreement
from tolka.models.organization import Organization, OrganizationInvitation, SsoIdentity
from tolka.models.user import Role, User
from tolka.organizations.errors import InOrganizationError, OwnerRequiredError
from tolka.organizations.events import announce_change, announce_membership_change


async def lock_user(db_session: AsyncSession, user_id: UUID) -> User:
    # key_share lets other transactions keep inserting rows that refer to the user.
    return await db_session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_member(db_session: AsyncSession, organization: Organization, user_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, User.org_id == organization.id)
    member = (await db_session.exec(statement.with_for_update(key_share=True))).first()
    if member is None:
        raise NotFoundError("user_id names no member of the caller's organization.")
    return member


async def list_members(db_session: AsyncSession, organization: Organization) -> Sequence[User]:
    return (await db_session.exec(select(User).where(User.org_id == organization.id))).all()


async def add_member(
    db_session: AsyncSession, context: AppContext, org_id: UUID, user_id: UUID, role: Role
) -> User:
    user = await lock_user(db_session, user_id)
    if user.org_id is not None:
        raise InOrganizationError
    user.org_id = org_id
    user.role = role
    if not user.is_healthcare and (agreement := await find_agreement(db_session, org_id)):
        await enable_healthcare(db_session, context, user, agreement)
    await announce_membership_change(db_session, context, org_id)
    await disconnect_sockets(db_session, context, user)
    return user


async def change_role(
    db_session: AsyncSession,
    context: AppContext,
    organization: Organization,
    user_id: UUID,
    role: Role,
) -> None:
    member = await lock_member(db_session, organization, user_id)
    if member.id == organization.owner_id and role != Role.ADMIN:
        raise OwnerRequiredError
    member.role = role
    if role != Role.ADMIN:
        await _delete_sent_invitations(db_session, member)
    await announce_change(db_session, context, organization.id)


async def remove_member(
    db_session: AsyncSession, context: AppContext, organization: Organization, user_id: UUID
) -> None:
    member = await lock_member(db_session, organization, user_id)
    if member.id == organization.owner_id:
        raise OwnerRequiredError
    await announce_membership_change(db_session, context, organization.id)
    await _end_membership(db_session, context, member)


async def delete_organization(
    db_session: AsyncSession, context: AppContext, organization: Organization
) -> None:
    await announce_membership_change(db_session, context, organization.id)
    for member in await list_members(db_session, organization):
        await _end_membership(db_session, context, member)
    await db_session.flush()
    await db_session.delete(organization)


async def require_releasable(db_session: AsyncSession, user: User) -> None:
    """An owner's account can be deleted only when no other member depends on its plan."""
    organization = await db_session.get(Organization, user.org_id) if user.org_id else None
    if organization is None or organization.owner_id != user.id:
        return
    if len(await list_members(db_session, organization)) > 1:
        raise OwnerRequiredError


async def release_account(db_session: AsyncSession, context: AppContext, user: User) -> None:
    """Precedes the deletion or hold of an account."""
    await require_releasable(db_session, user)
    organization = await db_session.get(Organization, user.org_id) if user.org_id else None
    if organization and organization.owner_id != user.id:
        await remove_member(db_session, context, organization, user.id)
    elif organization:
        await delete_organization(db_session, context, organization)
    await db_session.exec(
        delete(OrganizationInvitation).where(col(OrganizationInvitation.email) == user.email)
    )


async def _end_membership(db_session: AsyncSession, context: AppContext, member: User) -> None:
    """Revokes the sign-ins that the organization's provider granted. The others are the user's."""
    member.org_id = None
    member.role = Role.MEMBER
    await db_session.exec(delete(SsoIdentity).where(col(SsoIdentity.user_id) == member.id))
    await _delete_sent_invitations(db_session, member)
    for sign_in in await list_active_sign_ins(db_session, member):
        if sign_in.is_sso:
            revoke_sign_in(db_session, context, sign_in)
    await disconnect_sockets(db_session, context, member)


async def _delete_sent_invitations(db_session: AsyncSession, sender: User) -> None:
    """A former admin could otherwise return through an invitation to another address of theirs."""
    await db_session.exec(
        delete(OrganizationInvitation).where(col(OrganizationInvitation.sender_id) == sender.id)
    )
