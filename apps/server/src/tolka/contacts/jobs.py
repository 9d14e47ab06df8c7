from uuid import UUID

from tolka.contacts.mail_templates import INVITATION
from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.mail.invitations import send_invitation_mail
from tolka.models.contact import ContactInvitation

jobs = JobTable()


@jobs.register()
async def mail_contact_invitation(context: AppContext, invitation_id: UUID) -> None:
    async with context.database.read() as db_session:
        invitation = await db_session.get(ContactInvitation, invitation_id)
    if invitation is not None:
        await send_invitation_mail(context, INVITATION, invitation.sender_id, invitation.email)
