"""The Socket.IO rooms of a meeting, called channels here because a room is a kind of meeting."""

from uuid import UUID

from tolka.context import AppContext
from tolka.models.meeting import MeetingParticipant


def get_meeting_channel(meeting_id: UUID) -> str:
    return f"meeting:{meeting_id}"


def get_language_channel(meeting_id: UUID, language: str) -> str:
    return f"meeting:{meeting_id}:{language}"


def list_channels(participant: MeetingParticipant) -> list[str]:
    return [
        get_meeting_channel(participant.meeting_id),
        get_language_channel(participant.meeting_id, participant.language),
    ]


async def unsubscribe_participant(context: AppContext, participant: MeetingParticipant) -> None:
    """Works whichever process holds the participant's socket."""
    if participant.socket_id is not None:
        for channel in list_channels(participant):
            await context.sockets.server.leave_room(participant.socket_id, channel)
