"""The life cycle of a FileJob. Every change of status locks the job's row first."""

import asyncio
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import refund_reservation, reserve_tokens
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import NotFoundError
from tolka.files.errors import FileRefusedError, JobNotDoneError
from tolka.files.failures import FailureCode
from tolka.files.file_types import PHOTO_TYPES, build_output_name, normalize_file_name
from tolka.files.schemas import FileJobView, FileVersion
from tolka.files.upload import Upload
from tolka.models.billing import UsageMode
from tolka.models.files import FileJob, FileJobStatus, StoredFile
from tolka.models.session import SessionMode, SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import get_owned_session
from tolka.sessions.service import create_session, finish_session
from tolka.storage import service as storage
from tolka.translation.errors import SameLanguageError
from tolka.translation.schemas import AUTO_DETECT
from tolka.translation.service import get_user_translator

PROCESS_JOB_NAME = "process_file_job"
# Longer than any job can wait and run, so that only this feature settles its reservations.
RESERVATION_LEASE = timedelta(days=1)
# A job for an unreadable file fails in the worker; one past a limit is never created.
LIMIT_CODES = (
    FailureCode.TOO_MANY_PAGES,
    FailureCode.TOO_MANY_PIXELS,
    FailureCode.TOO_MUCH_CONTENT,
)


async def check_languages(
    db_session: AsyncSession, context: AppContext, user: User, source_lang: str, target_lang: str
) -> None:
    if source_lang == target_lang:
        raise SameLanguageError
    if source_lang != AUTO_DETECT:
        translator = await get_user_translator(db_session, context, user)
        translator.ensure_supported(source_lang, target_lang)


async def create_job(context: AppContext, user: User, upload: Upload) -> FileJob:
    # The format libraries take a second to import, which a process without uploads can save.
    from tolka.files.inspection import inspect_file

    options = upload.options
    inspected = await asyncio.to_thread(
        inspect_file, upload.content, options.source_lang, options.target_lang
    )
    if inspected.error and (options.estimate_only or inspected.error.code in LIMIT_CODES):
        raise FileRefusedError(inspected.error)

    file_name = normalize_file_name(upload.file_name, inspected.mime)
    source_file = await storage.save_file(
        context, user, inspected.content, name=file_name, mime=inspected.mime
    )
    job_id, now = uuid4(), context.get_time()
    job = FileJob(
        id=job_id,
        user_id=user.id,
        source_file_id=source_file.id,
        encrypted_file_name=context.get_cipher(user).encrypt_text(file_name, f"{job_id}:name"),
        mime=inspected.mime,
        size_bytes=len(upload.content),
        source_lang=options.source_lang,
        target_lang=options.target_lang,
        status=FileJobStatus.ESTIMATED,
        page_count=inspected.page_count,
        estimated_tokens=compute_text_cost(inspected.estimate.character_count),
        is_estimate_exact=inspected.estimate.is_exact,
        created_at=now,
        updated_at=now,
    )
    try:
        async with context.database.begin() as db_session:
            db_session.add(job)
            if not options.estimate_only:
                await start_job(db_session, context, user, job)
    except Exception:
        async with context.database.begin() as db_session:
            await storage.delete_file(db_session, source_file.id)
        raise
    return job


async def start_job(
    db_session: AsyncSession, context: AppContext, user: User, job: FileJob
) -> None:
    await check_languages(db_session, context, user, job.source_lang, job.target_lang)
    source_file = await storage.get_owned_file(db_session, context, user, job.source_file_id)
    mode = SessionMode.IMAGE if job.mime in PHOTO_TYPES else SessionMode.DOCUMENT
    reservation = await reserve_tokens(
        db_session,
        context,
        user,
        job.estimated_tokens,
        UsageMode(mode),
        session_id=job.id,
        lease=RESERVATION_LEASE,
    )
    await create_session(
        db_session,
        context,
        user,
        session_id=job.id,
        mode=mode,
        source_lang=job.source_lang,
        target_lang=job.target_lang,
        status=SessionStatus.PROCESSING,
        # A photo's name says nothing, so its Session is titled by its first text.
        title=None if mode == SessionMode.IMAGE else get_file_name(context, user, job),
    )
    await storage.attach_file(db_session, source_file.id, job.id)
    job.session_id = job.id
    job.reservation_id = reservation.id
    job.status = FileJobStatus.QUEUED
    job.updated_at = context.get_time()
    run_after_commit(db_session, partial(context.jobs.enqueue_job, PROCESS_JOB_NAME, job.id))


async def fail_job(
    db_session: AsyncSession, context: AppContext, job: FileJob, code: FailureCode
) -> None:
    """Refunds the job and releases its upload. Does nothing to a job that has already ended."""
    if job.status in (FileJobStatus.DONE, FileJobStatus.FAILED):
        return
    job.status = FileJobStatus.FAILED
    job.stage = None
    job.failure_code = code
    job.updated_at = context.get_time()
    if job.reservation_id is not None:
        await refund_reservation(db_session, context, job.reservation_id)
    if job.source_file_id is not None:
        await storage.delete_file(db_session, job.source_file_id)
    if job.session_id is not None:
        session = await db_session.get_one(TranslationSession, job.session_id)
        await finish_session(
            db_session, context, session, tokens_used=0, status=SessionStatus.FAILED
        )


async def get_owned_job(
    db_session: AsyncSession, user: User, job_id: UUID, *, for_update: bool = False
) -> FileJob:
    job = await db_session.get(FileJob, job_id, with_for_update=for_update)
    if job is None or job.user_id != user.id:
        raise NotFoundError(f"File job {job_id} does not exist.")
    if job.session_id is not None:
        # The Session decides whether its records are still accessible.
        await get_owned_session(db_session, user, job.session_id)
    return job


async def get_job_file(
    db_session: AsyncSession, context: AppContext, user: User, job_id: UUID, version: FileVersion
) -> StoredFile:
    job = await get_owned_job(db_session, user, job_id)
    if job.status != FileJobStatus.DONE:
        raise JobNotDoneError
    file_id = job.source_file_id if version == FileVersion.ORIGINAL else job.output_file_id
    return await storage.get_owned_file(db_session, context, user, file_id)


def get_file_name(context: AppContext, user: User, job: FileJob) -> str:
    return context.get_cipher(user).decrypt_text(job.encrypted_file_name, f"{job.id}:name")


def build_view(context: AppContext, user: User, job: FileJob) -> FileJobView:
    file_name = get_file_name(context, user, job)
    is_done = job.status == FileJobStatus.DONE
    return FileJobView(
        **job.model_dump(),
        file_name=file_name,
        output_url=f"{context.settings.public_url}/files/{job.id}/output" if is_done else None,
        output_name=build_output_name(file_name, job.target_lang) if is_done else None,
    )
