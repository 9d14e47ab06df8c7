from datetime import timedelta

from sqlalchemy import exists
from sqlmodel import col, delete, select

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.meetings.participants import (
    end_meeting,
    find_participant,
    list_expired_participants,
    lock_meeting,
)
from tolka.models.meeting import Meeting, MeetingParticipant
from tolka.models.room import Room
from tolka.models.session import SessionMode
from tolka.rooms.service import dismiss_participant, end_room

EMPTY_ROOM_LIFETIME = timedelta(hours=24)
# For this long a code is reported as ended instead of unknown, and is not reused.
ENDED_ROOM_RETENTION = timedelta(days=30)

jobs = JobTable()


@jobs.schedule(second=25)
async def dismiss_disconnected_participants(context: AppContext) -> None:
    for expired in await list_expired_participants(context, SessionMode.ROOM):
        async with context.database.begin() as db_session:
            meeting = await lock_meeting(db_session, expired.meeting_id)
            participant = await find_participant(db_session, meeting.id, expired.user_id)
            if participant is not None and participant.expires_at <= context.get_time():
                await dismiss_participant(db_session, context, meeting, participant.user_id)


@jobs.schedule(minute=23)
async def end_empty_rooms(context: AppContext) -> None:
    empty_since = context.get_time() - EMPTY_ROOM_LIFETIME
    left_at = col(MeetingParticipant.left_at)
    was_attended = exists().where(
        col(MeetingParticipant.meeting_id) == Meeting.id,
        left_at.is_(None) | (left_at > empty_since),
    )
    statement = select(Meeting).where(
        col(Meeting.ended_at).is_(None), Meeting.created_at <= empty_since, ~was_attended
    )
    async with context.database.begin() as db_session:
        for meeting in await db_session.exec(statement.with_for_update(skip_locked=True)):
            if room := await db_session.get(Room, meeting.id):
                await end_room(db_session, context, room, meeting)
            else:
                # The room was deleted with its host's account.
                await end_meeting(db_session, context, meeting)


@jobs.schedule(hour=3, minute=23)
async def delete_ended_rooms(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(Meeting).where(
                col(Meeting.mode) == SessionMode.ROOM,
                col(Meeting.ended_at) <= context.get_time() - ENDED_ROOM_RETENTION,
            )
        )
