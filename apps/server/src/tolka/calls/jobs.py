from sqlmodel import col, select

from tolka.calls.service import close_call, lock_call
from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.meetings.participants import end_meeting, list_expired_participants, lock_meeting
from tolka.models.call import Call, CallStatus
from tolka.models.session import SessionMode

jobs = JobTable()


@jobs.schedule(second=set(range(0, 60, 5)))
async def close_unanswered_calls(context: AppContext) -> None:
    started_before = context.get_time() - context.settings.calls.ring_timeout
    statement = select(Call.id, Call.caller_id).where(
        Call.status == CallStatus.RINGING, col(Call.created_at) <= started_before
    )
    async with context.database.read() as db_session:
        rows = await db_session.exec(statement)
    for call_id, caller_id in rows:
        async with context.database.begin() as db_session:
            call, meeting = await lock_call(db_session, call_id, caller_id)
            if call.status == CallStatus.RINGING:
                await close_call(db_session, context, call, meeting, CallStatus.MISSED)


@jobs.schedule(second={2, 17, 32, 47})
async def close_disconnected_calls(context: AppContext) -> None:
    for participant in await list_expired_participants(context, SessionMode.CALL):
        async with context.database.begin() as db_session:
            meeting = await lock_meeting(db_session, participant.meeting_id)
            call = await db_session.get(Call, meeting.id)
            if call is None:
                # The call was deleted with the other user's account.
                await end_meeting(db_session, context, meeting)
            else:
                status = CallStatus.ENDED if call.accepted_at else CallStatus.MISSED
                await close_call(db_session, context, call, meeting, status)
