import secrets
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.schemas import ApiModel
from tolka.meetings.attachments import assign_socket
from tolka.meetings.channels import get_meeting_channel
from tolka.meetings.errors import NotParticipantError
from tolka.meetings.participants import (
    add_participant,
    build_presence_filter,
    end_meeting,
    find_participant,
    lock_meeting,
    record_departure,
)
from tolka.models.meeting import Meeting, MeetingParticipant
from tolka.models.room import Room, RoomState
from tolka.models.session import SessionMode
from tolka.models.user import User
from tolka.realtime.connection import Connection
from tolka.rooms import errors
from tolka.rooms.schemas import RoomJoined, RoomParticipant, RoomReference, RoomView

# Without 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
MAX_PARTICIPANT_COUNT = 250
MAX_LISTED_ROOM_COUNT = 20


def build_room_view(room: Room, meeting: Meeting) -> RoomView:
    return RoomView(**room.model_dump(), phi=meeting.phi)


def build_participant_view(participant: MeetingParticipant, display_name: str) -> RoomParticipant:
    view = RoomParticipant(
        room_id=participant.meeting_id,
        user_id=participant.user_id,
        display_name=display_name,
        language=participant.language,
        presence="connected" if participant.socket_id else "disconnected",
    )
    if participant.left_at is not None:
        view.presence = "removed" if participant.is_removed else "left"
    return view


def emit_after_commit(
    db_session: AsyncSession, context: AppContext, room_id: UUID, event: str, payload: ApiModel
) -> None:
    channel = get_meeting_channel(room_id)
    run_after_commit(db_session, lambda: context.sockets.emit_to_room(channel, event, payload))


def announce_room(
    db_session: AsyncSession, context: AppContext, room: Room, meeting: Meeting
) -> RoomView:
    view = build_room_view(room, meeting)
    emit_after_commit(db_session, context, room.id, "room:state", view)
    return view


async def create_room(db_session: AsyncSession, context: AppContext, host: User) -> RoomView:
    meeting = Meeting(mode=SessionMode.ROOM, phi=host.is_healthcare, created_at=context.get_time())
    db_session.add(meeting)
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if await _find_room_id(db_session, code) is None:
            break
    room = Room(id=meeting.id, code=code, host_id=host.id)
    db_session.add(room)
    return build_room_view(room, meeting)


async def list_rejoinable_rooms(db_session: AsyncSession, user: User) -> list[RoomView]:
    attendance = exists().where(
        col(MeetingParticipant.meeting_id) == Room.id, col(MeetingParticipant.user_id) == user.id
    )
    rows = await db_session.exec(
        select(Room, Meeting)
        .join(Meeting)
        .where(
            col(Meeting.ended_at).is_(None),
            (col(Room.host_id) == user.id) | attendance,
            ~attendance.where(col(MeetingParticipant.is_removed)),
        )
        .order_by(col(Meeting.created_at).desc())
        .limit(MAX_LISTED_ROOM_COUNT)
    )
    return [build_room_view(room, meeting) for room, meeting in rows]


async def join_room(
    db_session: AsyncSession, connection: Connection, code: str, language: str
) -> RoomJoined:
    """Also serves a reconnection, a change of language and a move to another device."""
    context, user = connection.context, connection.user
    room_id = await _find_room_id(db_session, code)
    if room_id is None:
        raise errors.RoomNotFoundError
    room, meeting = await lock_room(db_session, room_id)
    previous_view = build_room_view(room, meeting)
    others = await _list_other_participants(db_session, room, user)
    participant = await find_participant(db_session, room.id, user.id)
    if participant is None:
        await _check_admission(db_session, room, user, len(others))
        participant = add_participant(
            db_session, context, meeting, user, language=language, title=room.code
        )
    elif participant.socket_id is not None:
        moved = RoomReference(room_id=room.id)
        await context.sockets.emit_to_room(participant.socket_id, "room:moved", moved)
    if user.id != room.host_id:
        room.state = RoomState.LIVE
    if build_room_view(room, meeting) != previous_view:
        announce_room(db_session, context, room, meeting)

    await assign_socket(db_session, connection, SessionMode.ROOM, participant, language)
    own_view = build_participant_view(participant, user.display_name)
    emit_after_commit(db_session, context, room.id, "room:participant", own_view)
    return RoomJoined(
        room=build_room_view(room, meeting),
        participants=[*others, own_view],
        caption_count=meeting.caption_count,
    )


async def lock_room(db_session: AsyncSession, room_id: UUID) -> tuple[Room, Meeting]:
    meeting = await lock_meeting(db_session, room_id)
    room = await db_session.get(Room, room_id)
    if room is None or room.state == RoomState.ENDED:
        raise errors.RoomEndedError
    return room, meeting


async def lock_hosted_room(
    db_session: AsyncSession, host: User, room_id: UUID
) -> tuple[Room, Meeting]:
    room, meeting = await lock_room(db_session, room_id)
    if room.host_id != host.id:
        raise errors.NotHostError
    return room, meeting


async def dismiss_participant(
    db_session: AsyncSession,
    context: AppContext,
    meeting: Meeting,
    user_id: UUID,
    *,
    is_removed: bool = False,
) -> None:
    participant = await find_participant(db_session, meeting.id, user_id)
    if participant is None:
        raise NotParticipantError
    user = await db_session.get_one(User, user_id)
    participant.is_removed = is_removed
    record_departure(db_session, context, meeting, participant)
    view = build_participant_view(participant, user.display_name)
    emit_after_commit(db_session, context, meeting.id, "room:participant", view)
    if is_removed:
        run_after_commit(
            db_session, lambda: context.sockets.emit_to_user(user_id, "room:participant", view)
        )


async def end_room(
    db_session: AsyncSession, context: AppContext, room: Room, meeting: Meeting
) -> RoomView:
    room.state = RoomState.ENDED
    # Announced first, because ending the meeting unsubscribes every participant.
    view = announce_room(db_session, context, room, meeting)
    await end_meeting(db_session, context, meeting)
    return view


async def _find_room_id(db_session: AsyncSession, code: str) -> UUID | None:
    return (await db_session.exec(select(Room.id).where(Room.code == code))).first()


async def _list_other_participants(
    db_session: AsyncSession, room: Room, user: User
) -> list[RoomParticipant]:
    rows = await db_session.exec(
        select(MeetingParticipant, User.display_name)
        .join(User)
        .where(build_presence_filter(room.id), MeetingParticipant.user_id != user.id)
        .order_by(col(MeetingParticipant.joined_at))
    )
    return [build_participant_view(participant, name) for participant, name in rows]


async def _check_admission(
    db_session: AsyncSession, room: Room, user: User, participant_count: int
) -> None:
    """A lock refuses only first-time participants, so that a disconnected one can rejoin."""
    if user.id == room.host_id:
        return
    statement = select(MeetingParticipant.is_removed).where(
        MeetingParticipant.meeting_id == room.id, MeetingParticipant.user_id == user.id
    )
    removal_flags = (await db_session.exec(statement)).all()
    if any(removal_flags):
        raise errors.RemovedFromRoomError
    if room.is_locked and not removal_flags:
        raise errors.RoomLockedError
    if participant_count >= MAX_PARTICIPANT_COUNT:
        raise errors.RoomFullError
