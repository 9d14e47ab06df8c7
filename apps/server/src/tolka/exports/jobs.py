from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_
from sqlmodel import col, select, update

from tolka.context import AppContext
from tolka.exports.archive import ZIP_MIME, generate_parts
from tolka.exports.mail_templates import EXPORT_READY
from tolka.job_table import JobTable
from tolka.mail.templates import render_mail
from tolka.models.export import DataExport, ExportStatus
from tolka.models.healthcare import AccountHold
from tolka.models.user import User
from tolka.storage.service import save_file

EXPORT_LIFETIME = timedelta(days=7)
MAX_ATTEMPT_COUNT = 3
# Three attempts fit in the 24 hours that the app promises.
JOB_TIMEOUT = timedelta(hours=6)

jobs = JobTable()


@jobs.register(timeout_seconds=JOB_TIMEOUT.total_seconds())
async def prepare_export(context: AppContext, export_id: UUID) -> None:
    async with context.database.begin() as db_session:
        export = await db_session.get(DataExport, export_id, with_for_update=True)
        if export is None:
            return
        user = await db_session.get_one(User, export.user_id)
        if export.status == ExportStatus.QUEUED:
            export.attempt_count += 1
            if export.attempt_count > MAX_ATTEMPT_COUNT:
                export.status = ExportStatus.FAILED
    if export.status == ExportStatus.FAILED or export.is_notice_sent:
        return
    if export.status == ExportStatus.QUEUED:
        await _store_archive(context, user, export_id)
    mail = render_mail(EXPORT_READY, user.language, days=EXPORT_LIFETIME.days)
    await context.providers.mailer.send_mail(user.email, mail.subject, mail.body)
    await _update_export(context, export_id, is_notice_sent=True)


@jobs.schedule()
async def resume_exports(context: AppContext) -> None:
    """Queues again each export whose job was lost, failed, or could not send its notice."""
    is_notice_due = and_(
        ~col(DataExport.is_notice_sent), col(DataExport.expires_at) > context.get_time()
    )
    async with context.database.read() as db_session:
        export_ids = await db_session.exec(
            select(DataExport.id).where(
                or_(col(DataExport.status) == ExportStatus.QUEUED, is_notice_due),
                col(DataExport.user_id).not_in(select(AccountHold.user_id)),
            )
        )
    for export_id in export_ids:
        await context.jobs.enqueue_job(prepare_export.__name__, export_id)


async def _store_archive(context: AppContext, user: User, export_id: UUID) -> None:
    expires_at = context.get_time() + EXPORT_LIFETIME
    parts = [
        await save_file(
            context,
            user,
            content,
            name="export.zip",
            mime=ZIP_MIME,
            lifetime=expires_at - context.get_time(),
            counts_toward_quota=False,
        )
        async for content in generate_parts(context, user)
    ]
    await _update_export(
        context,
        export_id,
        status=ExportStatus.READY,
        file_ids=[part.id for part in parts],
        size_bytes=sum(part.size_bytes for part in parts),
        expires_at=expires_at,
    )


async def _update_export(context: AppContext, export_id: UUID, **values: object) -> None:
    async with context.database.begin() as db_session:
        await db_session.exec(
            update(DataExport).where(col(DataExport.id) == export_id).values(values)
        )
