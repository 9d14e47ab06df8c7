from tolka.meetings.attachments import detach_socket, get_attachment
from tolka.meetings.channels import get_meeting_channel
from tolka.meetings.languages import require_served_language
from tolka.meetings.participants import lock_meeting
from tolka.meetings.schemas import MeetingCaptionView, MeetingPartial, SpeechEnded
from tolka.models.session import SessionMode
from tolka.realtime.connection import Connection
from tolka.realtime.event_table import EventTable
from tolka.rooms import service
from tolka.rooms.errors import NotHostError
from tolka.rooms.schemas import (
    RoomJoin,
    RoomJoined,
    RoomLock,
    RoomMessage,
    RoomParticipant,
    RoomReference,
    RoomRemoval,
    RoomSpeechStart,
    RoomView,
)
from tolka.rooms.speech import open_speech_stream
from tolka.rooms.typed_messages import publish_message

JOIN_RATE_LIMIT = "30/5 minutes"
MESSAGE_RATE_LIMIT = "120/minute"

events = EventTable(
    {
        "room:state": RoomView,
        "room:participant": RoomParticipant,
        "room:moved": RoomReference,
        "room:partial": MeetingPartial,
        "room:caption": MeetingCaptionView,
        "room:speech-ended": SpeechEnded,
    }
)


@events.handle("room:join")
async def join_room(connection: Connection, payload: RoomJoin) -> RoomJoined:
    context, user = connection.context, connection.user
    await context.rate_limiter.enforce_limit(JOIN_RATE_LIMIT, "room joins", user.id)
    language = payload.language or user.language
    require_served_language(context, language)
    await detach_from_room(connection)
    async with context.database.begin() as db_session:
        return await service.join_room(db_session, connection, payload.code, language)


@events.handle("room:leave")
async def leave_room(connection: Connection, payload: RoomReference) -> None:
    context = connection.context
    # Detaching first puts the last words into the transcript.
    if await get_attachment(connection, SessionMode.ROOM, payload.room_id).detach():
        async with context.database.begin() as db_session:
            meeting = await lock_meeting(db_session, payload.room_id)
            await service.dismiss_participant(db_session, context, meeting, connection.user.id)


@events.handle("room:lock")
async def set_room_lock(connection: Connection, payload: RoomLock) -> RoomView:
    async with connection.context.database.begin() as db_session:
        room, meeting = await service.lock_hosted_room(db_session, connection.user, payload.room_id)
        room.is_locked = payload.is_locked
        return service.announce_room(db_session, connection.context, room, meeting)


@events.handle("room:remove")
async def remove_participant(connection: Connection, payload: RoomRemoval) -> None:
    async with connection.context.database.begin() as db_session:
        room, meeting = await service.lock_hosted_room(db_session, connection.user, payload.room_id)
        if payload.user_id == room.host_id:
            raise NotHostError("user_id must not be the host.")
        await service.dismiss_participant(
            db_session, connection.context, meeting, payload.user_id, is_removed=True
        )


@events.handle("room:end")
async def end_room(connection: Connection, payload: RoomReference) -> RoomView:
    async with connection.context.database.begin() as db_session:
        room, meeting = await service.lock_hosted_room(db_session, connection.user, payload.room_id)
        return await service.end_room(db_session, connection.context, room, meeting)


@events.handle("room:message")
async def send_room_message(connection: Connection, payload: RoomMessage) -> None:
    attachment = get_attachment(connection, SessionMode.ROOM, payload.room_id)
    await connection.context.rate_limiter.enforce_limit(
        MESSAGE_RATE_LIMIT, "room messages", connection.user.id
    )
    await publish_message(attachment, payload)


@events.handle("room:start-speech")
async def start_room_speech(connection: Connection, payload: RoomSpeechStart) -> None:
    attachment = get_attachment(connection, SessionMode.ROOM, payload.room_id)
    await open_speech_stream(attachment, payload.first_sequence)


@events.handle("room:stop-speech")
async def stop_room_speech(connection: Connection, payload: RoomReference) -> None:
    await get_attachment(connection, SessionMode.ROOM, payload.room_id).stop_speech()


@events.handle_disconnect
async def detach_from_room(connection: Connection) -> None:
    if participant := await detach_socket(connection, SessionMode.ROOM):
        view = service.build_participant_view(participant, connection.user.display_name)
        view.presence = "disconnected"
        await connection.context.sockets.emit_to_room(
            get_meeting_channel(participant.meeting_id), "room:participant", view
        )
