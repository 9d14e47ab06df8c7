"""Writes a user's data as ZIP files, each small enough for a phone to hold in memory."""

import asyncio
import re
from collections.abc import AsyncIterator
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlmodel import col, select

from tolka.context import AppContext
from tolka.exports.rows import ExportScope, load_scope, serialize_row
from tolka.exports.tables import TABLE_EXPORTS, is_exported_file
from tolka.models.files import StoredFile
from tolka.models.user import User
from tolka.storage.service import MEGABYTE, get_file_name, read_file

ZIP_MIME = "application/zip"
# A part ends with the entry that takes it past this size.
PART_SIZE_BYTES = 40 * MEGABYTE
ROWS_PER_ENTRY = 10_000
UNSAFE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f/\\:*?"<>|]|\.+$')

Entry = tuple[str, bytes]


async def generate_parts(context: AppContext, user: User) -> AsyncIterator[bytes]:
    buffer = BytesIO()
    archive = ZipFile(buffer, "w", ZIP_DEFLATED)
    try:
        async for path, content in _generate_entries(context, user):
            if buffer.tell() > PART_SIZE_BYTES:
                archive.close()
                yield buffer.getvalue()
                buffer = BytesIO()
                archive = ZipFile(buffer, "w", ZIP_DEFLATED)
            await asyncio.to_thread(archive.writestr, path, content)
    finally:
        archive.close()
    yield buffer.getvalue()


async def _generate_entries(context: AppContext, user: User) -> AsyncIterator[Entry]:
    scope = await load_scope(context, user)
    people = [person.model_dump(include={"id", "display_name", "email"}) for person in scope.people]
    yield "data/people.json", to_json(people, indent=2)
    async for entry in _generate_table_entries(context, scope):
        yield entry

    async with context.database.read() as db_session:
        statement = select(StoredFile).where(is_exported_file(user))
        stored_files = (await db_session.exec(statement.order_by(col(StoredFile.created_at)))).all()
    for stored_file in stored_files:
        name = UNSAFE_NAME_CHARACTERS.sub("_", get_file_name(context, user, stored_file))
        yield f"media/{stored_file.id}/{name}", await read_file(context, user, stored_file)


async def _generate_table_entries(context: AppContext, scope: ExportScope) -> AsyncIterator[Entry]:
    for table in TABLE_EXPORTS:
        statement = select(table.model).where(table.build_filter(scope.user))
        async with context.database.begin() as db_session:
            result = await db_session.stream_scalars(statement.order_by(*table.sort_columns))
            entry_number = 0
            async for rows in result.partitions(ROWS_PER_ENTRY):
                entry_number += 1
                suffix = f"-{entry_number}" if entry_number > 1 else ""
                records = await asyncio.to_thread(
                    list, (serialize_row(scope, table, row) for row in rows)
                )
                yield f"data/{table.name}{suffix}.json", to_json(records, indent=2)
