"""Binds a participant to a socket of this process."""

import asyncio
from uuid import UUID

import structlog
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.meetings.channels import list_channels, unsubscribe_participant
from tolka.meetings.errors import NotParticipantError
from tolka.meetings.participants import build_presence_filter, compute_lease_expiry
from tolka.meetings.speaker_stream import SpeakerStream
from tolka.models.meeting import MeetingParticipant
from tolka.models.session import SessionMode
from tolka.realtime.connection import Connection

LEASE_RENEWAL_INTERVAL_SECONDS = 15

logger = structlog.get_logger()

# A socket is in at most one call and one room.
_attachments: dict[tuple[Connection, SessionMode], "Attachment"] = {}


class Attachment:
    def __init__(
        self, connection: Connection, mode: SessionMode, participant: MeetingParticipant
    ) -> None:
        self.connection = connection
        self.mode = mode
        self.participant = participant
        self.speech: SpeakerStream | None = None
        # Keeps relayed signals in their order of arrival.
        self.signal_lock = asyncio.Lock()
        self._speech_lock = asyncio.Lock()
        self._lease_task = asyncio.create_task(self._renew_lease())

    async def start_speech(self) -> SpeakerStream:
        context = self.connection.context
        async with self._speech_lock:
            await context.rate_limiter.enforce_limit(
                context.settings.speech.start_rate_limit, "stream starts", self.participant.user_id
            )
            await self._finish_speech()
            speech = SpeakerStream(self.connection, self.mode, self.participant)
            await speech.start()
            self.speech = speech
            return speech

    async def stop_speech(self) -> None:
        async with self._speech_lock:
            await self._finish_speech()

    async def detach(self) -> bool:
        """Returns False if the participant had already left, or moved to another socket."""
        if _attachments.get((self.connection, self.mode)) is self:
            del _attachments[self.connection, self.mode]
        if self._lease_task is not asyncio.current_task():
            self._lease_task.cancel()
        await self.stop_speech()
        await unsubscribe_participant(self.connection.context, self.participant)
        return await self._update_lease(socket_id=None)

    async def _finish_speech(self) -> None:
        speech, self.speech = self.speech, None
        if speech is not None:
            await speech.finish()

    async def _update_lease(self, socket_id: str | None) -> bool:
        context = self.connection.context
        async with context.database.begin() as db_session:
            result = await db_session.exec(
                update(MeetingParticipant)
                .where(
                    build_presence_filter(self.participant.meeting_id),
                    col(MeetingParticipant.socket_id) == self.connection.socket_id,
                )
                .values(socket_id=socket_id, expires_at=compute_lease_expiry(context, self.mode))
            )
        return result.rowcount > 0

    async def _renew_lease(self) -> None:
        """Ends when the participant has left or moved, or when the socket has closed."""
        server = self.connection.context.sockets.server
        while True:
            await asyncio.sleep(LEASE_RENEWAL_INTERVAL_SECONDS)
            try:
                # A socket that closes while it joins is gone before its attachment exists.
                if not server.manager.is_connected(self.connection.socket_id, "/"):
                    break
                if not await self._update_lease(self.connection.socket_id):
                    break
            except Exception:
                logger.exception("meeting_lease_renewal_failed")
        await self.detach()


def find_attachment(connection: Connection, mode: SessionMode) -> Attachment | None:
    return _attachments.get((connection, mode))


async def detach_socket(connection: Connection, mode: SessionMode) -> MeetingParticipant | None:
    """Returns the participant who became disconnected, if any."""
    attachment = find_attachment(connection, mode)
    return attachment.participant if attachment and await attachment.detach() else None


def get_attachment(connection: Connection, mode: SessionMode, meeting_id: UUID) -> Attachment:
    attachment = find_attachment(connection, mode)
    if attachment is None or attachment.participant.meeting_id != meeting_id:
        raise NotParticipantError
    return attachment


async def assign_socket(
    db_session: AsyncSession,
    connection: Connection,
    mode: SessionMode,
    participant: MeetingParticipant,
    language: str,
) -> None:
    """Call last in the transaction that locks the meeting, so that the socket misses no caption.

    The socket's earlier attachment of this `mode` must be detached before that transaction.
    """
    context = connection.context
    await unsubscribe_participant(context, participant)
    participant.language = language
    participant.socket_id = connection.socket_id
    participant.expires_at = compute_lease_expiry(context, mode)
    await db_session.flush()
    for channel in list_channels(participant):
        await connection.enter_room(channel)
    _attachments[connection, mode] = Attachment(connection, mode, participant)
