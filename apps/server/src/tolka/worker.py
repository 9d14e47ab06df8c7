import asyncio
import json
import os
import signal
from contextlib import suppress
from dataclasses import replace
from datetime import UTC

import structlog
from arq import Worker
from arq.constants import in_progress_key_prefix
from redis.exceptions import RedisError

from tolka.analytics.jobs import jobs as analytics_jobs
from tolka.assistant.jobs import jobs as assistant_jobs
from tolka.auth.jobs import jobs as auth_jobs
from tolka.billing.jobs import jobs as billing_jobs
from tolka.calls.jobs import jobs as calls_jobs
from tolka.contacts.jobs import jobs as contacts_jobs
from tolka.context import AppContext
from tolka.core.jobs import serialize_job
from tolka.exports.jobs import jobs as export_jobs
from tolka.files.jobs import jobs as file_jobs
from tolka.meetings.jobs import jobs as meetings_jobs
from tolka.organizations.jobs import jobs as organizations_jobs
from tolka.retention.jobs import jobs as retention_jobs
from tolka.rooms.jobs import jobs as rooms_jobs
from tolka.sessions.jobs import jobs as sessions_jobs
from tolka.speech.jobs import jobs as speech_jobs
from tolka.sso.jobs import jobs as sso_jobs
from tolka.storage.jobs import jobs as storage_jobs

JOB_TABLES = [
    analytics_jobs,
    assistant_jobs,
    auth_jobs,
    billing_jobs,
    calls_jobs,
    contacts_jobs,
    meetings_jobs,
    organizations_jobs,
    rooms_jobs,
    retention_jobs,
    sessions_jobs,
    speech_jobs,
    sso_jobs,
    export_jobs,
    file_jobs,
    storage_jobs,
]
NICENESS = 10
POLL_INTERVAL_SECONDS = 0.05
RECONNECT_DELAY_SECONDS = 1
# How long running jobs may take after SIGTERM. The rest are cancelled and stay queued.
DRAIN_TIMEOUT_SECONDS = 10
# arq's own lock lasts for the longest job timeout, which would strand a killed worker's jobs.
JOB_LOCK_SECONDS = 60

RunningJobs = dict[str, asyncio.Task[None]]

logger = structlog.get_logger()


def create_worker(context: AppContext, *, burst: bool = False) -> Worker:
    """With `burst`, the worker runs the queued jobs and exits, and runs no scheduled job."""
    # arq deduplicates scheduled runs by name across a whole Redis database.
    cron_jobs = [
        replace(job, name=f"{context.jobs.name}:{job.name}")
        for table in JOB_TABLES
        for job in table.cron_jobs
    ]
    return Worker(
        functions=[function for table in JOB_TABLES for function in table.functions],
        cron_jobs=[] if burst else cron_jobs,
        redis_pool=context.jobs.pool,
        queue_name=context.jobs.name,
        ctx={"context": context},
        burst=burst,
        handle_signals=False,
        poll_delay=POLL_INTERVAL_SECONDS,
        keep_result=0,
        timezone=UTC,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
    )


async def run_worker(context: AppContext) -> None:
    """Runs jobs until SIGINT or SIGTERM."""
    # On a shared machine, requests and live captions get the cores first. Engines inherit this.
    os.nice(NICENESS)
    running_jobs: RunningJobs = {}
    polling = asyncio.create_task(poll_queue(context, running_jobs))
    lock_renewal = asyncio.create_task(renew_job_locks(context, running_jobs))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, polling.cancel)
    try:
        with suppress(asyncio.CancelledError):
            await polling
    finally:
        await drain_jobs(running_jobs)
        lock_renewal.cancel()
        await context.close()


async def poll_queue(context: AppContext, running_jobs: RunningJobs) -> None:
    """An arq worker stops at its first Redis error, so a new one takes over its running jobs."""
    while True:
        worker = create_worker(context)
        worker.tasks = running_jobs
        worker.in_progress_timeout_s = JOB_LOCK_SECONDS
        try:
            await worker.async_run()
        except RedisError:
            logger.warning("job_queue_unavailable")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def renew_job_locks(context: AppContext, running_jobs: RunningJobs) -> None:
    while True:
        await asyncio.sleep(JOB_LOCK_SECONDS / 6)
        with suppress(RedisError):
            for job_id in list(running_jobs):
                await context.redis.expire(in_progress_key_prefix + job_id, JOB_LOCK_SECONDS)


async def drain_jobs(running_jobs: RunningJobs) -> None:
    # The timeout cancels the jobs, and waits until they have handled the cancellation.
    with suppress(TimeoutError):
        async with asyncio.timeout(DRAIN_TIMEOUT_SECONDS):
            await asyncio.gather(*running_jobs.values(), return_exceptions=True)
