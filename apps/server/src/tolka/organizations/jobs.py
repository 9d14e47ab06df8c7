from uuid import UUID

from sqlmodel import col, delete

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.mail.invitations import send_invitation_mail
from tolka.models.organization import OrganizationInvitation
from tolka.organizations.mail_templates import INVITATION

jobs = JobTable()


@jobs.register()
async def mail_organization_invitation(context: AppContext, invitation_id: UUID) -> None:
    async with context.database.read() as db_session:
        invitation = await db_session.get(OrganizationInvitation, invitation_id)
    if invitation is not None:
        await send_invitation_mail(
            context,
            INVITATION,
            invitation.sender_id,
            invitation.email,
            expires_at=invitation.expires_at,
        )


@jobs.schedule(hour=3, minute=10)
async def delete_expired_invitations(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(OrganizationInvitation).where(
                col(OrganizationInvitation.expires_at) <= context.get_time()
            )
        )
