from uuid import UUID

from sqlmodel import col, select

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.session import IS_UNINDEXED, SessionStatus, TranslationSession
from tolka.sessions.search import update_index
from tolka.sessions.service import enqueue_finished_session_jobs

MAX_SESSIONS_PER_SWEEP = 5000

jobs = JobTable()


@jobs.register()
async def index_session(context: AppContext, session_id: UUID) -> None:
    await update_index(context, session_id)


@jobs.schedule(second={0, 15, 30, 45})
async def enqueue_unindexed_sessions(context: AppContext) -> None:
    """Covers the sessions that were created finished, and any whose jobs were lost."""
    is_finished = col(TranslationSession.status).in_([SessionStatus.DONE, SessionStatus.FAILED])
    async with context.database.read() as db_session:
        session_ids = await db_session.exec(
            select(TranslationSession.id)
            .where(IS_UNINDEXED, is_finished)
            .limit(MAX_SESSIONS_PER_SWEEP)
        )
    for session_id in session_ids:
        await enqueue_finished_session_jobs(context, session_id)
