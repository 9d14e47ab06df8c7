from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from redis.asyncio import Redis
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.core.database import CONNECT_TIMEOUT_SECONDS, Database
from tolka.core.encryption import ContentCipher, Keyring
from tolka.core.jobs import JobQueue
from tolka.core.rate_limits import RateLimiter
from tolka.core.settings import Settings
from tolka.core.sockets import SocketHub
from tolka.models.user import User
from tolka.providers import Providers


class AppContext:
    """The resources of one API, worker or command process. Connections open on first use."""

    def __init__(
        self, settings: Settings, providers: Providers, *, serves_sockets: bool = False
    ) -> None:
        self.settings = settings
        self.providers = providers
        self.database = Database(settings.database_url, settings.database_pool_size)
        self.redis: Redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_keepalive=True,
        )
        self.keyring = Keyring(settings.master_keys)
        self.rate_limiter = RateLimiter(self.redis, settings.redis_prefix)
        self.jobs = JobQueue(self.redis, settings.redis_prefix)
        self.sockets = SocketHub(settings, self.redis, write_only=not serves_sockets)

    def get_time(self) -> datetime:
        return self.providers.clock()

    def get_cipher(self, user: User) -> ContentCipher:
        return self.keyring.get_cipher(user.wrapped_data_key, user.id)

    async def close(self) -> None:
        await self.providers.close()
        await self.sockets.close()
        await self.database.close()
        await self.redis.aclose()


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.begin() as db_session:
        yield db_session


# Commits before the response starts. A route that calls an engine opens its own transactions.
DbSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
