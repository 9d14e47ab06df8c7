"""Declares the background jobs of a feature. The worker runs every table listed in `worker.py`."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from arq import Retry, cron
from arq.cron import CronJob
from arq.worker import Function, func

from tolka.context import AppContext
from tolka.core.outages import is_outage

# Multiplied by the number of the attempt. arq makes five attempts.
OUTAGE_RETRY_DELAY = timedelta(seconds=10)

RecordJobT = TypeVar("RecordJobT", bound=Callable[[AppContext, UUID], Awaitable[None]])
PeriodicJobT = TypeVar("PeriodicJobT", bound=Callable[[AppContext], Awaitable[None]])


class JobTable:
    def __init__(self) -> None:
        self.functions: list[Function] = []
        self.cron_jobs: list[CronJob] = []

    def register(self, timeout_seconds: float = 300) -> Callable[[RecordJobT], RecordJobT]:
        """Declares a job that `JobQueue.enqueue_job` starts by its function name."""

        def add_job(job: RecordJobT) -> RecordJobT:
            async def run_job(ctx: dict[Any, Any], *args: Any, **_kwargs: Any) -> None:  # noqa: ANN401
                try:
                    await job(ctx["context"], UUID(args[0]))
                except Exception as exception:
                    if is_outage(exception):
                        raise Retry(defer=OUTAGE_RETRY_DELAY * ctx["job_try"]) from exception
                    raise

            self.functions.append(func(run_job, name=job.__name__, timeout=timeout_seconds))
            return job

        return add_job

    def schedule(
        self, *, hour: int | None = None, minute: int | None = None, second: int | set[int] = 0
    ) -> Callable[[PeriodicJobT], PeriodicJobT]:
        """Declares a job that one worker runs at each matching UTC time, or every minute."""

        def add_job(job: PeriodicJobT) -> PeriodicJobT:
            async def run_job(ctx: dict[Any, Any], *_args: Any, **_kwargs: Any) -> None:  # noqa: ANN401
                await job(ctx["context"])

            self.cron_jobs.append(
                cron(run_job, name=job.__name__, hour=hour, minute=minute, second=second)
            )
            return job

        return add_job
