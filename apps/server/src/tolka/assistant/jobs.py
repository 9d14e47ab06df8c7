from datetime import timedelta

from sqlmodel import select

from tolka.assistant.settlement import settle_reply
from tolka.context import AppContext
from tolka.engines.chat.base import ChatFailure
from tolka.job_table import JobTable
from tolka.models.assistant import AssistantReply, ReplyStatus

MAX_CHECKPOINT_AGE = timedelta(seconds=30)

jobs = JobTable()


@jobs.schedule(second={0, 30})
async def fail_abandoned_replies(context: AppContext) -> None:
    """Refunds the replies of an API process that crashed, and keeps their last checkpoint."""
    statement = select(AssistantReply).where(
        AssistantReply.status == ReplyStatus.GENERATING,
        AssistantReply.updated_at < context.get_time() - MAX_CHECKPOINT_AGE,
    )
    async with context.database.read() as db_session:
        replies = (await db_session.exec(statement)).all()
    for reply in replies:
        reply.status = ReplyStatus.FAILED
        reply.error_code = ChatFailure.INTERRUPTED
        reply.tokens_used = 0
        async with context.database.begin() as db_session:
            await settle_reply(db_session, context, reply)
