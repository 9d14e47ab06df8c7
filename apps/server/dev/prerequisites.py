"""Ends the dev entry with one line when something that it needs is missing."""

import asyncio
import socket

import asyncpg
from redis.asyncio import Redis
from redis.exceptions import RedisError

from dev.database import prepare_database
from dev.settings import API_PORT, BIND_ADDRESS, DATABASE_URL, REDIS_URL


async def require_services() -> None:
    try:
        await prepare_database(DATABASE_URL)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({error})"
        ) from None
    try:
        async with Redis.from_url(REDIS_URL) as redis:
            await redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis. Start it, or set REDIS_URL. ({error})") from None


def bind_api_socket() -> socket.socket:
    try:
        return socket.create_server((BIND_ADDRESS, API_PORT))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on port {API_PORT}. Free it, or set API_PORT. ({error})"
        ) from None


if __name__ == "__main__":
    asyncio.run(require_services())
    bind_api_socket().close()
