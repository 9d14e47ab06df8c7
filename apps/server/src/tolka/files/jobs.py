import asyncio
from contextlib import suppress
from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.errors import PlanRequiredError
from tolka.billing.metering import refund_reservation
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.outages import is_outage
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.processing import AttemptSupersededError, JobAttempt
from tolka.files.service import fail_job
from tolka.job_table import JobTable
from tolka.models.billing import TokenReservation
from tolka.models.files import FileJob, FileJobStage, FileJobStatus
from tolka.models.user import User
from tolka.storage.errors import StorageFullError
from tolka.storage.service import DEFAULT_LIFETIME
from tolka.translation.errors import EngineNotApprovedError, PairUnavailableError

TIMEOUT_SECONDS = 30 * 60
MAX_ATTEMPT_COUNT = 2
STALE_AFTER = timedelta(minutes=2)
MAX_JOB_AGE = timedelta(hours=6)
FAILURE_CODE_BY_ERROR: dict[type[Exception], FailureCode] = {
    EngineNotApprovedError: FailureCode.LANGUAGE_PAIR_UNAVAILABLE,
    PairUnavailableError: FailureCode.LANGUAGE_PAIR_UNAVAILABLE,
    PlanRequiredError: FailureCode.OUT_OF_TOKENS,
    StorageFullError: FailureCode.OUT_OF_STORAGE,
}

jobs = JobTable()
logger = structlog.get_logger()


@jobs.register(timeout_seconds=TIMEOUT_SECONDS)
async def process_file_job(context: AppContext, job_id: UUID) -> None:
    if attempt := await claim_job(context, job_id):
        with suppress(AttemptSupersededError):
            await run_attempt(context, attempt)
    await refund_if_deleted(context, job_id)


@jobs.register(timeout_seconds=TIMEOUT_SECONDS)
async def retry_file_job(context: AppContext, job_id: UUID) -> None:
    """Has its own name because arq ignores a job while a stalled worker still runs it."""
    await process_file_job(context, job_id)


async def claim_job(context: AppContext, job_id: UUID) -> JobAttempt | None:
    async with context.database.begin() as db_session:
        job = await db_session.get(FileJob, job_id, with_for_update=True)
        if job is None or job.status != FileJobStatus.QUEUED or job.stage is not None:
            return None
        if job.attempt_count >= MAX_ATTEMPT_COUNT or job.reservation_id is None:
            await fail_job(db_session, context, job, FailureCode.INTERRUPTED)
            return None
        job.attempt_count += 1
        job.stage = FileJobStage.READING
        job.completed_page_count = 0
        job.updated_at = context.get_time()
        user = await db_session.get_one(User, job.user_id)
        return JobAttempt(context, user, job, job.reservation_id)


async def run_attempt(context: AppContext, attempt: JobAttempt) -> None:
    try:
        await attempt.run()
    except AttemptSupersededError:
        raise
    except asyncio.CancelledError:
        # The worker is shutting down, and arq will run the job again.
        async with attempt.lock_job() as (_, job):
            job.stage = None
        raise
    except Exception as error:
        if is_outage(error):
            # `sweep_file_jobs` starts another attempt.
            raise
        async with attempt.lock_job() as (db_session, job):
            code = get_failure_code(error)
            if code == FailureCode.PROCESSING_FAILED:
                logger.exception("file_job_failed", job_id=str(job.id))
            await fail_job(db_session, context, job, code)


def get_failure_code(error: Exception) -> FailureCode:
    if isinstance(error, FileProcessingError):
        return error.code
    return FAILURE_CODE_BY_ERROR.get(type(error), FailureCode.PROCESSING_FAILED)


async def refund_if_deleted(context: AppContext, job_id: UUID) -> None:
    """Deleting a Session deletes its unfinished job, but not the job's reservation."""
    async with context.database.begin() as db_session:
        if await db_session.get(FileJob, job_id) is None:
            statement = select(TokenReservation.id).where(TokenReservation.session_id == job_id)
            for reservation_id in (await db_session.exec(statement)).all():
                await refund_reservation(db_session, context, reservation_id)


@jobs.schedule()
async def sweep_file_jobs(context: AppContext) -> None:
    """Recovers jobs whose worker died or whose queue entry was lost, and drops unused uploads."""
    async with context.database.read() as db_session:
        statement = select(FileJob.id).where(
            col(FileJob.status).in_([FileJobStatus.ESTIMATED, FileJobStatus.QUEUED]),
            FileJob.updated_at < context.get_time() - STALE_AFTER,
        )
        job_ids = (await db_session.exec(statement)).all()
    for job_id in job_ids:
        async with context.database.begin() as db_session:
            job = await db_session.get(FileJob, job_id, with_for_update=True)
            if job is not None and job.updated_at < context.get_time() - STALE_AFTER:
                await recover_job(db_session, context, job)


async def recover_job(db_session: AsyncSession, context: AppContext, job: FileJob) -> None:
    age = context.get_time() - job.created_at
    if job.status == FileJobStatus.ESTIMATED:
        if age > DEFAULT_LIFETIME:
            await db_session.delete(job)
    elif job.attempt_count >= MAX_ATTEMPT_COUNT or age > MAX_JOB_AGE:
        await fail_job(db_session, context, job, FailureCode.INTERRUPTED)
    else:
        job.stage = None
        enqueue = partial(context.jobs.enqueue_job, retry_file_job.__name__, job.id)
        run_after_commit(db_session, enqueue)
