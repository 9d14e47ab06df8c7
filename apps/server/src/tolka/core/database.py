from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any

import structlog
from sqlalchemy import URL, CursorResult, Dialect, Executable, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel.ext.asyncio.session import AsyncSession

AfterCommitCallback = Callable[[], Awaitable[object]]

CONNECT_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def run_after_commit(db_session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Defers a side effect, such as a job or a socket event, until the transaction commits.

    The effect is lost if the process or Redis fails, so a sweep or a client must repeat it.
    """
    db_session.info.setdefault("after_commit", []).append(callback)


async def execute_statement(
    db_session: AsyncSession,
    statement: Executable,
    parameters: Mapping[str, object] | Sequence[Mapping[str, object]],
) -> CursorResult[Any]:
    """Runs a prebuilt statement without the ORM, so it neither reads nor updates loaded rows."""
    await db_session.flush()
    connection = await db_session.connection()
    return await connection.execute(statement, parameters)


def open_connection(
    dialect: Dialect, _entry: object, arguments: Sequence[Any], options: Mapping[str, Any]
) -> object:
    """Reports a failed lookup, an unreachable host and a timeout alike as a ConnectionError."""
    try:
        return dialect.connect(*arguments, **options, timeout=CONNECT_TIMEOUT_SECONDS)
    except OSError as error:
        raise ConnectionError("PostgreSQL is unreachable.") from error


def refuse_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Makes the pool replace a connection that PostgreSQL closed, with no ping round trip."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_async_engine(
            get_driver_url(database_url),
            pool_size=pool_size,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "do_connect", open_connection)
        event.listen(self.engine.sync_engine, "checkout", refuse_closed_connection)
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
            try:
                await callback()
            except Exception:
                # Raising would report a committed operation as failed, and skip other callbacks.
                logger.exception("after_commit_callback_failed")

    def read(self) -> AsyncSession:
        """Opens a session for queries, which saves the BEGIN and ROLLBACK round trips."""
        return self._create_session(bind=self._autocommit_engine)

    async def close(self) -> None:
        await self.engine.dispose()
