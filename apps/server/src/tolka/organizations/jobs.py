from uuid import UUID

from sqlmodel import col, delete

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.organization import OrganizationInvitation
from tolka.models.user import User

jobs = JobTable()


@jobs.register()
async def mail_organization_invitation(context: AppContext, invitation_id: UUID) -> None:
    async with context.database.read() as db_session:
        invitation = await db_session.get(OrganizationInvitation, invitation_id)
        if invitation is None:
            return
        sender = await db_session.get_one(User, invitation.sender_id)
    # The mail names the verified address only: an organization's name could carry any text.
    await context.providers.mailer.send_mail(
        invitation.email,
        f"{sender.email} invited you to their organisation on Tolka",
        f"{sender.email} would like you to join their organisation on Tolka. Members translate "
        "with the organisation's tokens and need no plan of their own.\n\n"
        f"To answer, sign in to the Tolka app with this address by "
        f"{invitation.expires_at:%d %B %Y}. If you already use Tolka, open Settings, then "
        "Organisation. If you don't know the sender, you can ignore this email.",
    )


@jobs.schedule(hour=3, minute=10)
async def delete_expired_invitations(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(OrganizationInvitation).where(
                col(OrganizationInvitation.expires_at) <= context.get_time()
            )
        )
