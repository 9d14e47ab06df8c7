"""Finds the single sign-on connection of an address, and enforces an organization's requirement."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.errors import ForbiddenError
from tolka.models.billing import build_enterprise_condition
from tolka.models.organization import Organization, SsoConnection, SsoDomain
from tolka.models.user import User


class SsoRequiredError(ForbiddenError):
    code = "sso_required"
    default_message = "The account's organization requires single sign-on."


async def find_connection(
    db_session: AsyncSession, context: AppContext, email: str
) -> tuple[SsoConnection, Organization] | None:
    """Requires an exact, verified domain and an active Enterprise plan."""
    rows = await db_session.exec(
        select(SsoConnection, Organization)
        .join(SsoDomain, col(SsoDomain.connection_id) == SsoConnection.id)
        .join(Organization, col(Organization.id) == SsoConnection.org_id)
        .where(
            SsoDomain.name == email.rpartition("@")[2],
            col(SsoDomain.verified_at).is_not(None),
            build_enterprise_condition(col(Organization.owner_id), context.get_time()),
        )
    )
    return rows.first()


async def is_sso_required(db_session: AsyncSession, context: AppContext, user: User) -> bool:
    """The owner is exempt, so that a broken provider cannot lock everyone out."""
    match = await find_connection(db_session, context, user.email) if user.org_id else None
    if match is None:
        return False
    connection, organization = match
    return (
        connection.is_required
        and organization.id == user.org_id
        and organization.owner_id != user.id
    )
