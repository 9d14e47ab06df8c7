"""The states of a call. Each change is announced to every device of both users."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.calls.errors import AlreadyInCallError, CallUnavailableError
from tolka.calls.queries import build_call_views, find_open_call
from tolka.calls.schemas import CallAccept, CallStart, CallView
from tolka.contacts.reachability import require_reachable
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.sockets import get_user_room
from tolka.meetings.attachments import assign_socket
from tolka.meetings.errors import NotParticipantError
from tolka.meetings.participants import add_participant, end_meeting, find_participant, lock_meeting
from tolka.models.call import OPEN_CALL_STATUSES, Call, CallStatus
from tolka.models.meeting import Meeting
from tolka.models.session import SessionMode
from tolka.models.user import User
from tolka.realtime.connection import Connection


async def lock_call(db_session: AsyncSession, call_id: UUID, user_id: UUID) -> tuple[Call, Meeting]:
    meeting = await lock_meeting(db_session, call_id)
    call = await db_session.get(Call, call_id, populate_existing=True)
    if call is None or user_id not in (call.caller_id, call.callee_id):
        raise NotParticipantError
    return call, meeting


async def announce_call(db_session: AsyncSession, context: AppContext, call: Call) -> CallView:
    call.revision += 1
    [view] = await build_call_views(db_session, [call])
    rooms = [get_user_room(call.caller_id), get_user_room(call.callee_id)]
    run_after_commit(db_session, lambda: context.sockets.emit_to_room(rooms, "call:state", view))
    return view


async def start_call(
    db_session: AsyncSession, connection: Connection, request: CallStart
) -> CallView:
    context, caller = connection.context, connection.user
    await require_reachable(db_session, caller.id, request.callee_id)
    # Locking both users serialises simultaneous calls to or from either of them.
    await db_session.exec(
        select(User.id)
        .where(col(User.id).in_([caller.id, request.callee_id]))
        .order_by(col(User.id))
        .with_for_update(key_share=True)
    )
    await _close_abandoned_call(db_session, context, caller)
    callee = await db_session.get_one(User, request.callee_id)
    is_busy = await find_open_call(db_session, callee.id) is not None

    now = context.get_time()
    meeting = Meeting(mode=SessionMode.CALL, phi=callee.is_healthcare, created_at=now)
    db_session.add(meeting)
    await db_session.flush()
    call = Call(
        id=meeting.id,
        caller_id=caller.id,
        callee_id=callee.id,
        caller_language=request.language,
        callee_language=callee.language,
        has_video=request.has_video,
        status=CallStatus.RINGING,
        created_at=now,
    )
    db_session.add(call)
    if is_busy:
        return await close_call(db_session, context, call, meeting, CallStatus.BUSY)
    participant = add_participant(
        db_session, context, meeting, caller, language=request.language, title=callee.display_name
    )
    view = await announce_call(db_session, context, call)
    await assign_socket(db_session, connection, SessionMode.CALL, participant, request.language)
    return view


async def accept_call(
    db_session: AsyncSession, connection: Connection, request: CallAccept
) -> CallView:
    context, callee = connection.context, connection.user
    call, meeting = await lock_call(db_session, request.call_id, callee.id)
    if call.status != CallStatus.RINGING or call.callee_id != callee.id:
        raise CallUnavailableError
    call.status = CallStatus.ACCEPTED
    call.callee_language = request.language
    call.accepted_at = meeting.created_at = context.get_time()
    caller = await db_session.get_one(User, call.caller_id)
    participant = add_participant(
        db_session, context, meeting, callee, language=request.language, title=caller.display_name
    )
    view = await announce_call(db_session, context, call)
    await assign_socket(db_session, connection, SessionMode.CALL, participant, request.language)
    return view


async def resume_call(db_session: AsyncSession, connection: Connection, call_id: UUID) -> CallView:
    call, _ = await lock_call(db_session, call_id, connection.user.id)
    [view] = await build_call_views(db_session, [call])
    if participant := await find_participant(db_session, call_id, connection.user.id):
        await assign_socket(
            db_session, connection, SessionMode.CALL, participant, participant.language
        )
    return view


async def hang_up_call(
    db_session: AsyncSession, context: AppContext, user_id: UUID, call_id: UUID
) -> CallView:
    call, meeting = await lock_call(db_session, call_id, user_id)
    if call.status == CallStatus.ACCEPTED:
        status = CallStatus.ENDED
    else:
        status = CallStatus.DECLINED if user_id == call.callee_id else CallStatus.MISSED
    return await close_call(db_session, context, call, meeting, status)


async def decline_call(
    db_session: AsyncSession, context: AppContext, user_id: UUID, call_id: UUID
) -> CallView:
    """Unlike hanging up, it does not close a call that another device has just accepted."""
    call, meeting = await lock_call(db_session, call_id, user_id)
    if call.status != CallStatus.RINGING or call.callee_id != user_id:
        raise CallUnavailableError
    return await close_call(db_session, context, call, meeting, CallStatus.DECLINED)


async def close_call(
    db_session: AsyncSession, context: AppContext, call: Call, meeting: Meeting, status: CallStatus
) -> CallView:
    """A call that is already closed keeps its status."""
    if call.status in OPEN_CALL_STATUSES:
        call.status = status
        call.ended_at = context.get_time()
        call.is_unseen = status in (CallStatus.MISSED, CallStatus.BUSY)
        await end_meeting(db_session, context, meeting)
    return await announce_call(db_session, context, call)


async def _close_abandoned_call(db_session: AsyncSession, context: AppContext, user: User) -> None:
    """A user whose app was killed during a call need not wait for its lease to expire."""
    call = await find_open_call(db_session, user.id)
    if call is None:
        return
    participant = await find_participant(db_session, call.id, user.id)
    if participant is None or participant.socket_id is not None:
        raise AlreadyInCallError
    await hang_up_call(db_session, context, user.id, call.id)
