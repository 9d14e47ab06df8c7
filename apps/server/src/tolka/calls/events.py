from tolka.calls import service
from tolka.calls.errors import AlreadyInCallError, CallUnavailableError
from tolka.calls.queries import find_open_call
from tolka.calls.schemas import (
    CallAccept,
    CallCaptionsUpdate,
    CallDescription,
    CallReference,
    CallSignal,
    CallStart,
    CallView,
)
from tolka.calls.uplink import open_uplink
from tolka.meetings.attachments import detach_socket, find_attachment, get_attachment
from tolka.meetings.channels import get_meeting_channel
from tolka.meetings.languages import require_served_language
from tolka.meetings.schemas import MeetingCaptionView, MeetingPartial, SpeechEnded
from tolka.models.call import Call, CallStatus
from tolka.models.session import SessionMode
from tolka.realtime.connection import Connection
from tolka.realtime.event_table import EventTable

START_RATE_LIMIT = "20/minute"

events = EventTable(
    {
        "call:state": CallView,
        "call:signal": CallSignal,
        "call:partial": MeetingPartial,
        "call:caption": MeetingCaptionView,
        "call:speech-ended": SpeechEnded,
    }
)


async def _release_closed_call(connection: Connection) -> None:
    """Frees the socket for a new call. Raises AlreadyInCallError if its call is still open."""
    attachment = find_attachment(connection, SessionMode.CALL)
    if attachment is None:
        return
    async with connection.context.database.read() as db_session:
        call = await find_open_call(db_session, connection.user.id)
    if call is not None and call.id == attachment.participant.meeting_id:
        raise AlreadyInCallError
    await attachment.detach()


@events.handle("call:start")
async def start_call(connection: Connection, payload: CallStart) -> CallView:
    context = connection.context
    await context.rate_limiter.enforce_limit(START_RATE_LIMIT, "calls", connection.user.id)
    require_served_language(context, payload.language)
    await _release_closed_call(connection)
    async with context.database.begin() as db_session:
        return await service.start_call(db_session, connection, payload)


@events.handle("call:accept")
async def accept_call(connection: Connection, payload: CallAccept) -> CallView:
    require_served_language(connection.context, payload.language)
    await _release_closed_call(connection)
    async with connection.context.database.begin() as db_session:
        return await service.accept_call(db_session, connection, payload)


@events.handle("call:decline")
async def decline_call(connection: Connection, payload: CallReference) -> CallView:
    context = connection.context
    async with context.database.begin() as db_session:
        return await service.decline_call(db_session, context, connection.user.id, payload.call_id)


@events.handle("call:resume")
async def resume_call(connection: Connection, payload: CallReference) -> CallView:
    await detach_socket(connection, SessionMode.CALL)
    async with connection.context.database.begin() as db_session:
        return await service.resume_call(db_session, connection, payload.call_id)


@events.handle("call:end")
async def end_call(connection: Connection, payload: CallReference) -> CallView:
    context = connection.context
    async with context.database.begin() as db_session:
        return await service.hang_up_call(db_session, context, connection.user.id, payload.call_id)


@events.handle("call:signal")
async def relay_signal(connection: Connection, payload: CallSignal) -> None:
    async with get_attachment(connection, SessionMode.CALL, payload.call_id).signal_lock:
        await connection.context.sockets.emit_to_room(
            get_meeting_channel(payload.call_id),
            "call:signal",
            payload,
            skip_socket_id=connection.socket_id,
        )


@events.handle("call:set-captions")
async def set_call_captions(connection: Connection, payload: CallCaptionsUpdate) -> CallView:
    async with connection.context.database.begin() as db_session:
        call, _ = await service.lock_call(db_session, payload.call_id, connection.user.id)
        call.has_captions = payload.has_captions
        return await service.announce_call(db_session, connection.context, call)


@events.handle("call:start-speech")
async def start_call_speech(connection: Connection, payload: CallDescription) -> CallDescription:
    attachment = get_attachment(connection, SessionMode.CALL, payload.call_id)
    async with connection.context.database.read() as db_session:
        call = await db_session.get(Call, payload.call_id)
    if call is None or call.status != CallStatus.ACCEPTED or not call.has_captions:
        raise CallUnavailableError("The call is not accepted, or its captions are off.")
    return CallDescription(call_id=call.id, sdp=await open_uplink(attachment, payload.sdp))


@events.handle("call:stop-speech")
async def stop_call_speech(connection: Connection, payload: CallReference) -> None:
    await get_attachment(connection, SessionMode.CALL, payload.call_id).stop_speech()


@events.handle_disconnect
async def detach_from_call(connection: Connection) -> None:
    await detach_socket(connection, SessionMode.CALL)
