from uuid import UUID

from sqlmodel import col, delete, select

from tolka.accounts.mail_templates import render_mail
from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.organization import OrganizationInvitation
from tolka.models.user import User
from tolka.organizations.mail_templates import INVITATION

jobs = JobTable()


@jobs.register()
async def mail_organization_invitation(context: AppContext, invitation_id: UUID) -> None:
    """Uses the language of the invited account, or the sender's if the address has none."""
    async with context.database.read() as db_session:
        invitation = await db_session.get(OrganizationInvitation, invitation_id)
        if invitation is None:
            return
        sender = await db_session.get_one(User, invitation.sender_id)
        recipients = await db_session.exec(select(User).where(User.email == invitation.email))
        language = (recipients.first() or sender).language
    mail = render_mail(INVITATION, language, sender=sender.email, expires_at=invitation.expires_at)
    await context.providers.mailer.send_mail(invitation.email, mail.subject, mail.body)


@jobs.schedule(hour=3, minute=10)
async def delete_expired_invitations(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(OrganizationInvitation).where(
                col(OrganizationInvitation.expires_at) <= context.get_time()
            )
        )
