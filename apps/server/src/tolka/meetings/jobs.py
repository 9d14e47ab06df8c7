from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, delete, select

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.meetings.transcripts import save_transcript
from tolka.models.meeting import Meeting, MeetingCaption, MeetingParticipant

IS_UNSAVED = ~col(MeetingParticipant.is_transcript_saved)

jobs = JobTable()


@jobs.register()
async def save_meeting_transcript(context: AppContext, participant_id: UUID) -> None:
    await save_transcript(context, participant_id)


@jobs.schedule(second=10)
async def enqueue_unsaved_transcripts(context: AppContext) -> None:
    statement = select(MeetingParticipant.id).where(
        IS_UNSAVED, col(MeetingParticipant.left_at).is_not(None)
    )
    async with context.database.read() as db_session:
        participant_ids = await db_session.exec(statement)
    for participant_id in participant_ids:
        await context.jobs.enqueue_job("save_meeting_transcript", participant_id)


@jobs.schedule(second=40)
async def delete_saved_captions(context: AppContext) -> None:
    """After this, the only copies of a meeting's words are the participants' Sessions."""
    is_saved = exists().where(
        col(Meeting.id) == MeetingCaption.meeting_id,
        col(Meeting.ended_at).is_not(None),
        ~exists().where(col(MeetingParticipant.meeting_id) == Meeting.id, IS_UNSAVED),
    )
    async with context.database.begin() as db_session:
        await db_session.exec(delete(MeetingCaption).where(is_saved))
