from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.engines.languages import LANGUAGES
from tolka.models.glossary import Glossary
from tolka.models.user import User
from tolka.translation.errors import (
    DuplicateTermError,
    GlossaryFullError,
    PairUnavailableError,
    SameLanguageError,
)
from tolka.translation.schemas import GlossaryEntryInput, GlossaryEntryView, GlossaryView

MAX_ENTRY_COUNT = 500
# Built once, because every translation runs it.
SELECT_GLOSSARY = select(Glossary).where(Glossary.user_id == bindparam("user_id"))


async def list_entries(
    db_session: AsyncSession, context: AppContext, user: User
) -> list[GlossaryEntryView]:
    glossary = (await db_session.exec(SELECT_GLOSSARY, params={"user_id": user.id})).first()
    return [] if glossary is None else _decrypt_entries(context, user, glossary)


async def save_entry(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    fields: GlossaryEntryInput,
    entry_id: UUID | None = None,
) -> GlossaryEntryView:
    """Adds an entry, or replaces the one with `entry_id`."""
    if fields.source_lang not in LANGUAGES or fields.target_lang not in LANGUAGES:
        raise PairUnavailableError("sourceLang or targetLang is not in the language catalogue.")
    if fields.source_lang == fields.target_lang:
        raise SameLanguageError
    glossary = await _lock_glossary(db_session, context, user)
    entries = _decrypt_entries(context, user, glossary)
    if entry_id is not None:
        entries = _remove_entry(entries, entry_id)
    if any(_get_key(entry) == _get_key(fields) for entry in entries):
        raise DuplicateTermError
    if len(entries) >= MAX_ENTRY_COUNT:
        raise GlossaryFullError(f"The glossary is limited to {MAX_ENTRY_COUNT} entries.")
    entry = GlossaryEntryView(id=entry_id or uuid4(), **dict(fields))
    glossary.encrypted_entries = _encrypt_entries(context, user, [*entries, entry])
    return entry


async def delete_entry(
    db_session: AsyncSession, context: AppContext, user: User, entry_id: UUID
) -> None:
    glossary = await _lock_glossary(db_session, context, user)
    entries = _remove_entry(_decrypt_entries(context, user, glossary), entry_id)
    glossary.encrypted_entries = _encrypt_entries(context, user, entries)


async def _lock_glossary(db_session: AsyncSession, context: AppContext, user: User) -> Glossary:
    await db_session.exec(
        insert(Glossary)
        .values(user_id=user.id, encrypted_entries=_encrypt_entries(context, user, []))
        .on_conflict_do_nothing()
    )
    return await db_session.get_one(Glossary, user.id, with_for_update=True)


def _remove_entry(entries: list[GlossaryEntryView], entry_id: UUID) -> list[GlossaryEntryView]:
    remaining_entries = [entry for entry in entries if entry.id != entry_id]
    if len(remaining_entries) == len(entries):
        raise NotFoundError(f"Glossary entry {entry_id} does not exist.")
    return remaining_entries


def _get_key(entry: GlossaryEntryInput) -> tuple[str, str, str]:
    return entry.source_lang, entry.target_lang, entry.term.casefold()


def _encrypt_entries(context: AppContext, user: User, entries: list[GlossaryEntryView]) -> bytes:
    content = GlossaryView(items=sorted(entries, key=_get_key)).model_dump_json()
    return context.get_cipher(user).encrypt_text(content, get_record_id(user.id))


def _decrypt_entries(
    context: AppContext, user: User, glossary: Glossary
) -> list[GlossaryEntryView]:
    cipher = context.get_cipher(user)
    content = cipher.decrypt_text(glossary.encrypted_entries, get_record_id(user.id))
    return GlossaryView.model_validate_json(content).items


def get_record_id(user_id: UUID) -> str:
    return f"glossary:{user_id}"
