from collections.abc import Mapping
from uuid import UUID

from sqlmodel import select

from tolka.context import AppContext
from tolka.mail.templates import Mail, render_mail
from tolka.models.user import User


async def send_invitation_mail(
    context: AppContext,
    templates: Mapping[str, Mail],
    sender_id: UUID,
    email: str,
    **values: object,
) -> None:
    """Uses the language of the account with `email`, or the sender's if there is none.

    `{sender}` is the sender's verified address, because a display name could carry any text.
    """
    async with context.database.read() as db_session:
        sender = await db_session.get_one(User, sender_id)
        recipient = (await db_session.exec(select(User).where(User.email == email))).first()
    mail = render_mail(templates, (recipient or sender).language, sender=sender.email, **values)
    await context.providers.mailer.send_mail(email, mail.subject, mail.body)
