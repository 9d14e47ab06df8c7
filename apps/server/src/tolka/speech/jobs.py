from sqlmodel import col, delete, select

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.speech import SpeechStream, StreamEndReason
from tolka.speech.stream_store import end_stream

jobs = JobTable()


@jobs.schedule(second={0, 20, 40})
async def end_expired_streams(context: AppContext) -> None:
    """Saves and settles the streams whose API process has died."""
    statement = (
        select(SpeechStream)
        .where(
            col(SpeechStream.end_reason).is_(None), SpeechStream.expires_at <= context.get_time()
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with context.database.begin() as db_session:
            stream = (await db_session.exec(statement)).first()
            if stream is None:
                return
            await end_stream(db_session, context, stream, StreamEndReason.DISCONNECTED)


@jobs.schedule(minute=7)
async def delete_ended_streams(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(SpeechStream).where(
                col(SpeechStream.end_reason).is_not(None),
                col(SpeechStream.expires_at) <= context.get_time(),
            )
        )
