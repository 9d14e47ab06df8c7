"""Migrates the database at DATABASE_URL."""

import asyncio

from alembic import context
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import create_async_engine

from tolka.core.database import get_driver_url
from tolka.models.base import Table


class MigrationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Table.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or MigrationSettings().database_url
    engine = create_async_engine(get_driver_url(database_url))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
