from uuid import UUID

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.contact import ContactInvitation
from tolka.models.user import User

jobs = JobTable()


@jobs.register()
async def mail_contact_invitation(context: AppContext, invitation_id: UUID) -> None:
    async with context.database.read() as db_session:
        invitation = await db_session.get(ContactInvitation, invitation_id)
        if invitation is None:
            return
        sender = await db_session.get_one(User, invitation.sender_id)
    # The mail names the verified address only: a display name could carry any text.
    await context.providers.mailer.send_mail(
        invitation.email,
        f"{sender.email} invited you to Tolka",
        f"{sender.email} would like to message and call you on Tolka, where each of you "
        "reads and hears the other in your own language.\n\n"
        "To answer, sign in to the Tolka app with this address and open Messages. "
        "If you don't know them, you can ignore this email.",
    )
