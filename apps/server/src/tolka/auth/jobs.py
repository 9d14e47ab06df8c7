from sqlmodel import col, delete

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.auth import SignInCode

jobs = JobTable()


@jobs.schedule(minute=0)
async def delete_expired_codes(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            delete(SignInCode).where(col(SignInCode.expires_at) <= context.get_time())
        )
