from functools import partial
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import NotFoundError
from tolka.models.export import DataExport, ExportStatus
from tolka.models.user import User
from tolka.storage.service import delete_file, get_owned_file, read_file

EXPORT_RATE_LIMIT = "5/day"


async def find_export(db_session: AsyncSession, user: User) -> DataExport | None:
    return (await db_session.exec(select(DataExport).where(DataExport.user_id == user.id))).first()


async def request_export(db_session: AsyncSession, context: AppContext, user: User) -> DataExport:
    """Returns the export that is already queued, or replaces the previous one."""
    await db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"export:{user.id}"))))
    previous_export = await find_export(db_session, user)
    if previous_export is not None and previous_export.status == ExportStatus.QUEUED:
        return previous_export
    await context.rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, "exports", user.id)
    if previous_export is not None:
        for file_id in previous_export.file_ids:
            await delete_file(db_session, file_id)
        await db_session.delete(previous_export)
        await db_session.flush()
    export = DataExport(user_id=user.id, status=ExportStatus.QUEUED, created_at=context.get_time())
    db_session.add(export)
    run_after_commit(db_session, partial(context.jobs.enqueue_job, "prepare_export", export.id))
    return export


async def read_part(context: AppContext, user: User, export_id: UUID, part_index: int) -> bytes:
    async with context.database.read() as db_session:
        export = await find_export(db_session, user)
        if export is None or export.id != export_id or part_index >= len(export.file_ids):
            raise NotFoundError(f"Export {export_id} has no part {part_index}.")
        stored_file = await get_owned_file(db_session, context, user, export.file_ids[part_index])
    return await read_file(context, user, stored_file)
