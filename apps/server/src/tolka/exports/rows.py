"""Turns table rows into readable JSON records."""

import json
from collections.abc import Callable, Mapping, Sequence, Set
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select

from tolka.context import AppContext
from tolka.core.encryption import ContentCipher
from tolka.models.base import Table
from tolka.models.contact import ContactLink
from tolka.models.message import ConversationMember
from tolka.models.user import User

RowT = TypeVar("RowT", bound=Table)

TIME_COLUMN_NAMES = ("created_at", "at", "sent_at")


@dataclass(frozen=True)
class EncryptedColumn(Generic[RowT]):
    get_record_id: Callable[[RowT], UUID | str]
    is_json: bool = False
    # Exports null for a row whose value is private to someone else.
    is_visible: Callable[[RowT, User], bool] = lambda _row, _user: True


@dataclass(frozen=True)
class TableExport(Generic[RowT]):
    model: type[RowT]
    build_filter: Callable[[User], ColumnElement[bool]]
    encrypted_columns: Mapping[str, EncryptedColumn[RowT]] = field(default_factory=dict)
    # Credentials, and what describes another person.
    omitted_columns: Set[str] = frozenset()
    # The column that names whose key encrypted the row, if not always the exporting user's.
    key_owner_column: str | None = None

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)

    @property
    def sort_columns(self) -> list[ColumnElement[Any]]:
        mapper = class_mapper(self.model)
        times = [mapper.columns[name] for name in TIME_COLUMN_NAMES if name in mapper.columns]
        return [*times, *mapper.primary_key]


@dataclass(frozen=True)
class ExportScope:
    user: User
    # The user, and everyone whom the app shows in their contacts and conversations.
    people: Sequence[User]
    ciphers: Mapping[UUID, ContentCipher]


def is_own_conversation(conversation_id: UUID, user: User) -> ColumnElement[bool]:
    """`conversation_id` is a column."""
    return col(conversation_id).in_(
        select(ConversationMember.conversation_id)
        .where(ConversationMember.user_id == user.id)
        .correlate(None)
    )


async def load_scope(context: AppContext, user: User) -> ExportScope:
    related_ids = (
        select(ContactLink.contact_id).where(ContactLink.user_id == user.id),
        select(ConversationMember.user_id).where(
            is_own_conversation(ConversationMember.conversation_id, user)
        ),
    )
    is_related = or_(col(User.id) == user.id, *(col(User.id).in_(ids) for ids in related_ids))
    async with context.database.read() as db_session:
        people = (await db_session.exec(select(User).where(is_related))).all()
    return ExportScope(user, people, {person.id: context.get_cipher(person) for person in people})


def serialize_row(scope: ExportScope, table: TableExport[RowT], row: RowT) -> dict[str, Any]:
    values = row.model_dump(exclude=set(table.omitted_columns))
    record = {name: values[name] for name in table.model.model_fields if name in values}
    key_owner_id = record[table.key_owner_column] if table.key_owner_column else scope.user.id
    for name, column in table.encrypted_columns.items():
        ciphertext, value = record.pop(name), None
        if ciphertext is not None and column.is_visible(row, scope.user):
            text = scope.ciphers[key_owner_id].decrypt_text(ciphertext, column.get_record_id(row))
            value = json.loads(text) if column.is_json else text
        record[name.removeprefix("encrypted_")] = value
    return record
