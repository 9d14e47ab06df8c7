import asyncio
import json
from collections.abc import AsyncIterator

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

RESUBSCRIBE_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class RedisFanOutManager(AsyncPubSubManager):  # type: ignore[misc]
    """Passes Socket.IO events between processes.

    Unlike `socketio.AsyncRedisManager`, it leaves no client unaware of the events that it missed
    during a Redis outage: it disconnects them, and a client synchronizes when it reconnects.
    """

    def __init__(self, redis: Redis, channel: str, *, write_only: bool) -> None:
        super().__init__(channel=channel, write_only=write_only)
        self._redis = redis
        # The base class starts this task when the first client connects.
        self.thread: asyncio.Task[None] | None = None

    async def close(self) -> None:
        if self.thread is not None:
            self.thread.cancel()
            await asyncio.wait([self.thread])

    async def _publish(self, data: object) -> None:
        try:
            await self._redis.publish(self.channel, json.dumps(data))
        except RedisError:
            logger.exception("socket_event_not_published")

    async def _listen(self) -> AsyncIterator[bytes]:
        has_missed_events = False
        while True:
            try:
                async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    await subscription.subscribe(self.channel)
                    if has_missed_events:
                        await self._disconnect_local_clients()
                    async for message in subscription.listen():
                        yield message["data"]
            except RedisError:
                logger.warning("socket_subscription_lost")
                has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _disconnect_local_clients(self) -> None:
        await asyncio.gather(
            *(
                self.server.disconnect(socket_id, ignore_queue=True)
                for socket_id, _ in self.get_participants("/", None)
            )
        )
