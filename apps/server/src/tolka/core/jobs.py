import json
from typing import Any
from uuid import UUID

from arq import ArqRedis
from redis.asyncio import Redis


def serialize_job(job: dict[str, Any]) -> bytes:
    # A failed job's result is its exception, of which only the type may be stored.
    return json.dumps(job, default=lambda value: type(value).__name__).encode()


class JobQueue:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self.name = f"{key_prefix}:jobs"
        self.pool = ArqRedis(
            redis.connection_pool,
            job_serializer=serialize_job,
            job_deserializer=json.loads,
            default_queue_name=self.name,
        )

    async def enqueue_job(self, job_name: str, record_id: UUID) -> None:
        """Does nothing while the same job is queued or running for `record_id`."""
        await self.pool.enqueue_job(job_name, str(record_id), _job_id=f"{job_name}:{record_id}")
