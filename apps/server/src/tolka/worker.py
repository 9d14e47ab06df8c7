import json
from dataclasses import replace
from datetime import UTC

from arq import Worker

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
POLL_INTERVAL_SECONDS = 0.05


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
        handle_signals=not burst,
        poll_delay=POLL_INTERVAL_SECONDS,
        keep_result=0,
        timezone=UTC,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
    )


async def run_worker(context: AppContext) -> None:
    worker = create_worker(context)
    try:
        await worker.async_run()
    finally:
        await worker.close()
        await context.close()
