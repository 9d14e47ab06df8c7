from sqlmodel import col, select

from tolka.audit.service import build_event
from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.audit import AuditAction
from tolka.models.healthcare import AccountHold
from tolka.models.session import TranslationSession
from tolka.models.user import User

BATCH_SIZE = 500

jobs = JobTable()


@jobs.schedule(minute=20)
async def purge_held_records(context: AppContext) -> None:
    """Deletes the rows. `erase_released_files` then erases their files."""
    while await _purge_sessions(context) == BATCH_SIZE:
        pass
    while await _purge_account(context):
        pass


async def _purge_sessions(context: AppContext) -> int:
    statement = (
        select(TranslationSession, User)
        .join(User)
        .where(col(TranslationSession.purge_at) <= context.get_time())
        .limit(BATCH_SIZE)
    )
    async with context.database.begin() as db_session:
        rows = (await db_session.exec(statement)).all()
        for session, user in rows:
            db_session.add(
                build_event(context, user, AuditAction.PURGE, "purge_session", session.id)
            )
            await db_session.delete(session)
    return len(rows)


async def _purge_account(context: AppContext) -> bool:
    statement = (
        select(User).join(AccountHold).where(AccountHold.purge_at <= context.get_time()).limit(1)
    )
    async with context.database.begin() as db_session:
        user = (await db_session.exec(statement)).first()
        if user is not None:
            db_session.add(build_event(context, user, AuditAction.PURGE, "purge_account", user.id))
            await db_session.delete(user)
    return user is not None
