"""A local SMTP server that keeps the mail it receives in memory."""

import asyncio
import re
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope


class MailSink:
    def __init__(self) -> None:
        self.port = 0
        self.messages: defaultdict[str, list[EmailMessage]] = defaultdict(list)

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages[recipient].append(message)
        return "250 OK"

    def find_newest_code(self, email: str) -> str | None:
        for message in reversed(self.messages[email]):
            if match := re.search(r"\b\d{6}\b", message["Subject"]):
                return match.group()
        return None


@asynccontextmanager
async def run_mail_sink() -> AsyncIterator[MailSink]:
    sink = MailSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    sink.port = server.sockets[0].getsockname()[1]
    async with server:
        yield sink
