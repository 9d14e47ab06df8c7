"""Keyset pagination over a timestamp and an ID, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Annotated, TypeVar, cast
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.orm import Mapped, QueryableAttribute
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tolka.core.errors import InvalidRequestError
from tolka.core.schemas import Timestamp

RowT = TypeVar("RowT")

PageLimit = Annotated[int, Query(ge=1, le=100)]
PageCursor = Annotated[str | None, Query(max_length=200)]
DEFAULT_PAGE_LIMIT = 30

cursor_adapter = TypeAdapter(tuple[Timestamp, UUID])


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a value returned as nextCursor.") from None


async def fetch_page(
    db_session: AsyncSession,
    statement: SelectOfScalar[RowT],
    time_column: Mapped[datetime],
    id_column: Mapped[UUID],
    cursor: str | None,
    limit: int,
) -> tuple[list[RowT], str | None]:
    """Returns the rows after `cursor`, and the cursor of the next page if there is one."""
    if cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)
    rows = list(await db_session.exec(statement))
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    time_name, id_name = (
        cast(QueryableAttribute[object], column).key for column in (time_column, id_column)
    )
    position = (getattr(last_row, time_name), getattr(last_row, id_name))
    return rows[:limit], urlsafe_b64encode(cursor_adapter.dump_json(position)).decode()
