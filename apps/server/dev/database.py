import asyncio

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database or ""
    return '"' + name.replace('"', '""') + '"'


async def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and applies the migrations."""
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
        await connection.execute(f"CREATE DATABASE {quote_database_name(database_url)}")
    await connection.close()
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    await asyncio.to_thread(command.upgrade, config, "head")


async def drop_database(database_url: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    await connection.execute(
        f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
    )
    await connection.close()
