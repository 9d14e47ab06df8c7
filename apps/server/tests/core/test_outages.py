import asyncio
import signal
import socket
from uuid import uuid4

import pytest
from arq import Retry
from redis.exceptions import RedisError
from sqlalchemy import func
from sqlmodel import select

from benchmarks.deployment import create_redis
from benchmarks.harness import find_free_port
from dev.providers import create_dev_providers
from tests.fixtures.server import serve_app
from tests.fixtures.waiting import wait_until
from tolka.app import create_app
from tolka.core.database import Database, run_after_commit
from tolka.job_table import JobTable
from tolka.worker import poll_queue


async def raise_connection_error(*_arguments):
    raise ConnectionError


async def get_backend_id(database):
    async with database.read() as db_session:
        return (await db_session.exec(select(func.pg_backend_pid()))).one()


async def is_redis_ready(context):
    try:
        return await context.redis.ping()
    except RedisError:
        return False


@pytest.fixture
async def isolated_server(settings, tmp_path):
    """Yields the URL and context of an API with its own Redis, and a function that restarts it."""
    port = find_free_port()
    redis = create_redis(tmp_path, port)
    isolated_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}"})
    app = create_app(isolated_settings, create_dev_providers(isolated_settings))

    async def start_redis():
        await redis.start()
        await wait_until(lambda: is_redis_ready(app.state.context))

    async def restart_redis():
        await redis.stop(signal.SIGKILL)
        await start_redis()

    await start_redis()
    async with serve_app(app) as url:
        yield url, app.state.context, restart_redis
    await redis.stop()


async def test_pool_replaces_a_connection_that_postgresql_closed(context):
    database = Database(context.settings.database_url, pool_size=1)
    async with database.engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
    backend_id = await get_backend_id(database)
    async with context.database.read() as db_session:
        await db_session.exec(select(func.pg_terminate_backend(backend_id)))
    await wait_until(driver_connection.is_closed)

    assert await get_backend_id(database) != backend_id
    await database.close()


async def test_unreachable_database_raises_a_connection_error():
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{unused_socket.getsockname()[1]}"

        with pytest.raises(ConnectionError):
            await get_backend_id(Database(f"postgresql://{address}/tolka", pool_size=1))


async def test_failed_after_commit_callback_does_not_stop_the_next(context):
    signals = asyncio.Queue()

    async with context.database.begin() as db_session:
        run_after_commit(db_session, raise_connection_error)
        run_after_commit(db_session, lambda: signals.put("called"))

    assert signals.get_nowait() == "called"


async def test_job_is_retried_after_an_outage(context):
    jobs = JobTable()
    jobs.register()(raise_connection_error)

    with pytest.raises(Retry):
        await jobs.functions[0].coroutine({"context": context, "job_try": 1}, str(uuid4()))


async def test_socket_that_may_have_missed_events_is_disconnected(
    isolated_server, account, connect_socket
):
    url, _, restart_redis = isolated_server
    client_socket = await connect_socket(account, url)

    await restart_redis()

    assert await wait_until(lambda: not client_socket.connected)


async def test_worker_runs_jobs_after_a_redis_restart(isolated_server):
    _, context, restart_redis = isolated_server
    polling = asyncio.create_task(poll_queue(context, {}))
    await restart_redis()
    session_id = uuid4()

    await context.jobs.enqueue_job("index_session", session_id)

    async def is_job_finished():
        return await context.redis.zscore(context.jobs.name, f"index_session:{session_id}") is None

    assert await wait_until(is_job_finished)
    polling.cancel()
