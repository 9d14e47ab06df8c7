from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from tolka.core.errors import UnavailableError
from tolka.core.settings.mail import MailSettings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(UnavailableError):
    code = "mail_unavailable"
    default_message = "The SMTP server did not accept the message."


class Mailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.host)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            raise MailDeliveryError from error
