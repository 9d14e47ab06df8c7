from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col, select

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context
from tolka.core.errors import declare_errors
from tolka.meetings import captions, transcripts
from tolka.meetings.errors import NotParticipantError
from tolka.meetings.participants import find_participant
from tolka.meetings.schemas import MeetingCaptionPage, SavedTranscript
from tolka.models.meeting import Meeting, MeetingParticipant
from tolka.models.session import TranslationSession
from tolka.sessions.queries import build_history_filter

router = APIRouter(
    prefix="/meetings", tags=["meetings"], responses=declare_errors(NotParticipantError)
)


@router.get("/{meeting_id}/captions")
async def list_meeting_captions(
    context: Context,
    user: CurrentUser,
    meeting_id: UUID,
    start_index: Annotated[int, Query(alias="startIndex", ge=0, lt=2**31)] = 0,
) -> MeetingCaptionPage:
    """Returns what a late or reconnecting participant of a call or room has missed."""
    async with context.database.read() as db_session:
        participant = await find_participant(db_session, meeting_id, user.id)
        if participant is None:
            raise NotParticipantError
        meeting = await db_session.get_one(Meeting, meeting_id)
    language = participant.language
    end_index = min(start_index + captions.PAGE_SIZE, meeting.caption_count)
    page = await captions.read_captions(context, meeting, language, start_index, end_index)
    return MeetingCaptionPage(
        items=[caption.build_view(language) for caption in page],
        next_index=end_index,
        has_more=end_index < meeting.caption_count,
    )


@router.post("/{meeting_id}/transcript")
async def save_meeting_transcript(
    context: Context, user: CurrentUser, meeting_id: UUID
) -> SavedTranscript:
    """Returns the Session of the caller's last attendance, without waiting for the worker."""
    statement = (
        select(MeetingParticipant)
        .where(MeetingParticipant.meeting_id == meeting_id, MeetingParticipant.user_id == user.id)
        .order_by(col(MeetingParticipant.joined_at).desc())
    )
    async with context.database.read() as db_session:
        participant = (await db_session.exec(statement)).first()
    if participant is None:
        raise NotParticipantError
    await transcripts.save_transcript(context, participant.id)
    async with context.database.read() as db_session:
        session_ids = await db_session.exec(
            select(TranslationSession.id).where(
                TranslationSession.id == participant.session_id, build_history_filter(user)
            )
        )
    return SavedTranscript(session_id=session_ids.first())
