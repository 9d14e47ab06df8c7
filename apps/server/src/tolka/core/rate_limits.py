from functools import cache

from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from tolka.core.errors import RateLimitedError

parse_limit = cache(parse)


class RateLimiter:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            # The address comes from connection_pool.
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{key_prefix}:limits",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)

    async def try_consume(
        self, limit: str, operation: str, subject: object, count: int = 1
    ) -> bool:
        return await self._limiter.hit(parse_limit(limit), operation, str(subject), cost=count)

    async def enforce_limit(self, limit: str, operation: str, subject: object) -> None:
        """Counts one `operation` by `subject` against `limit`, such as "30/minute"."""
        if not await self.try_consume(limit, operation, subject):
            raise RateLimitedError(f"The limit of {limit} for {operation} was exceeded.")
