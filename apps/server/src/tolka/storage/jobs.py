from sqlalchemy import not_
from sqlmodel import select

from tolka.context import AppContext
from tolka.job_table import JobTable
from tolka.models.files import StoredFile
from tolka.storage.service import get_storage_key, is_retained

BATCH_SIZE = 100

jobs = JobTable()


@jobs.schedule()
async def erase_released_files(context: AppContext) -> None:
    has_more = True
    while has_more:
        async with context.database.begin() as db_session:
            statement = (
                select(StoredFile)
                .where(not_(is_retained(context.get_time())))
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            stored_files = (await db_session.exec(statement)).all()
            for stored_file in stored_files:
                await context.providers.file_storage.delete(get_storage_key(stored_file.id))
                await db_session.delete(stored_file)
        has_more = len(stored_files) == BATCH_SIZE
