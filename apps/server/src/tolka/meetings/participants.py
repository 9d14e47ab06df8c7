"""Membership of a meeting. Every change is made while holding the meeting's row lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.meetings.channels import unsubscribe_participant
from tolka.meetings.errors import NotParticipantError
from tolka.models.meeting import END_OF_LOG, Meeting, MeetingParticipant
from tolka.models.session import SessionMode
from tolka.models.user import User

# How long a participant may be disconnected before a departure is recorded.
LEASE_DURATIONS = {SessionMode.CALL: timedelta(seconds=60), SessionMode.ROOM: timedelta(minutes=10)}


@dataclass(frozen=True)
class Audience:
    languages: frozenset[str]
    phi: bool
    has_ended: bool


def build_presence_filter(meeting_id: UUID) -> ColumnElement[bool]:
    is_present = col(MeetingParticipant.left_at).is_(None)
    return (col(MeetingParticipant.meeting_id) == meeting_id) & is_present


def compute_lease_expiry(context: AppContext, mode: SessionMode) -> datetime:
    return context.get_time() + LEASE_DURATIONS[mode]


async def lock_meeting(db_session: AsyncSession, meeting_id: UUID) -> Meeting:
    meeting = await db_session.get(
        Meeting, meeting_id, with_for_update=True, populate_existing=True
    )
    if meeting is None:
        raise NotParticipantError
    return meeting


async def find_participant(
    db_session: AsyncSession, meeting_id: UUID, user_id: UUID
) -> MeetingParticipant | None:
    statement = select(MeetingParticipant).where(
        build_presence_filter(meeting_id), MeetingParticipant.user_id == user_id
    )
    return (await db_session.exec(statement)).first()


async def load_audience(
    db_session: AsyncSession, participant: MeetingParticipant, *, allow_ended: bool = False
) -> Audience:
    """Raises NotParticipantError once `participant` has left, or the meeting has ended.

    With `allow_ended`, the audience of an ended meeting is everyone who stayed to its end.
    """
    is_member = build_presence_filter(participant.meeting_id)
    if allow_ended:
        is_member |= (col(MeetingParticipant.meeting_id) == participant.meeting_id) & (
            col(MeetingParticipant.final_caption_count) == END_OF_LOG
        )
    statement = (
        select(
            func.array_agg(col(MeetingParticipant.language).distinct()),
            func.bool_or(Meeting.phi),
            func.bool_or(col(Meeting.ended_at).is_not(None)),
            func.bool_or(MeetingParticipant.id == participant.id),
        )
        .select_from(MeetingParticipant)
        .join(Meeting)
        .where(is_member)
    )
    languages, phi, has_ended, is_present = (await db_session.exec(statement)).one()
    if not is_present:
        raise NotParticipantError
    return Audience(frozenset(languages), phi, has_ended)


def add_participant(
    db_session: AsyncSession,
    context: AppContext,
    meeting: Meeting,
    user: User,
    *,
    language: str,
    title: str,
) -> MeetingParticipant:
    meeting.phi |= user.is_healthcare
    participant = MeetingParticipant(
        meeting_id=meeting.id,
        user_id=user.id,
        language=language,
        encrypted_title=context.get_cipher(user).encrypt_text(title, meeting.id),
        expires_at=compute_lease_expiry(context, meeting.mode),
        joined_at=context.get_time(),
    )
    db_session.add(participant)
    return participant


def record_departure(
    db_session: AsyncSession, context: AppContext, meeting: Meeting, participant: MeetingParticipant
) -> None:
    participant.left_at = context.get_time()
    participant.final_caption_count = END_OF_LOG if meeting.ended_at else meeting.caption_count
    run_after_commit(db_session, lambda: unsubscribe_participant(context, participant))
    run_after_commit(
        db_session, lambda: context.jobs.enqueue_job("save_meeting_transcript", participant.id)
    )


async def end_meeting(db_session: AsyncSession, context: AppContext, meeting: Meeting) -> None:
    meeting.ended_at = context.get_time()
    statement = select(MeetingParticipant).where(build_presence_filter(meeting.id))
    for participant in await db_session.exec(statement):
        record_departure(db_session, context, meeting, participant)


async def list_expired_participants(
    context: AppContext, mode: SessionMode
) -> list[MeetingParticipant]:
    statement = (
        select(MeetingParticipant)
        .join(Meeting)
        .where(
            Meeting.mode == mode,
            ~col(MeetingParticipant.is_transcript_saved),
            col(MeetingParticipant.left_at).is_(None),
            MeetingParticipant.expires_at <= context.get_time(),
        )
    )
    async with context.database.read() as db_session:
        return list(await db_session.exec(statement))
