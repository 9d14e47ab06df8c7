from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

AfterCommitCallback = Callable[[], Awaitable[object]]


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def run_after_commit(db_session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Defers a side effect, such as a job or a socket event, until the transaction commits."""
    db_session.info.setdefault("after_commit", []).append(callback)


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_async_engine(
            get_driver_url(database_url), pool_size=pool_size, pool_timeout=10, hide_parameters=True
        )
        self._create_session = async_sessionmaker(
            self.engine, class_=AsyncSession, expire_on_commit=False
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Opens a transaction that commits on exit and rolls back on an exception."""
        async with self._create_session.begin() as db_session:
            yield db_session
        for callback in db_session.info.get("after_commit", []):
            await callback()

    def read(self) -> AsyncSession:
        """Opens a session for queries, which saves the BEGIN and ROLLBACK round trips."""
        return self._create_session(bind=self._autocommit_engine)

    async def close(self) -> None:
        await self.engine.dispose()
