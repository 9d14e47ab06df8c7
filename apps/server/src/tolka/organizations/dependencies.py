from typing import Annotated

from fastapi import Depends

from tolka.auth.dependencies import CurrentUser
from tolka.context import DbSession
from tolka.core.errors import ForbiddenError, NotFoundError
from tolka.models.organization import Organization
from tolka.models.user import Role


async def get_member_organization(db_session: DbSession, user: CurrentUser) -> Organization:
    organization = await db_session.get(Organization, user.org_id) if user.org_id else None
    if organization is None:
        raise NotFoundError("The account belongs to no organization.")
    return organization


MemberOrganization = Annotated[Organization, Depends(get_member_organization)]


async def get_admin_organization(
    organization: MemberOrganization, user: CurrentUser
) -> Organization:
    if user.role != Role.ADMIN:
        raise ForbiddenError("The operation requires the admin role.")
    return organization


AdminOrganization = Annotated[Organization, Depends(get_admin_organization)]
