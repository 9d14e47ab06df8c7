"""Gives an operator an account's records, including the held ones."""

from collections.abc import Sequence
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import or_
from sqlmodel import col, select

from tolka.assistant.queries import list_turns
from tolka.audit.service import Authorization, build_event
from tolka.auth.codes import hash_email
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.audit import AuditAction
from tolka.models.files import StoredFile
from tolka.models.healthcare import AccountHold
from tolka.models.session import SessionMode, TranslationSession
from tolka.models.user import AccountType, User
from tolka.sessions.queries import build_detail
from tolka.storage.service import get_file_name, read_file


async def find_healthcare_accounts(context: AppContext, email: str) -> Sequence[User]:
    """An address can have one current account and any number of held ones."""
    statement = (
        select(User)
        .outerjoin(AccountHold)
        .where(
            User.account_type == AccountType.HEALTHCARE,
            or_(
                col(User.email) == email, col(AccountHold.email_hash) == hash_email(context, email)
            ),
        )
    )
    async with context.database.read() as db_session:
        users = (await db_session.exec(statement)).all()
    if not users:
        raise NotFoundError(f"{email} has no current or held healthcare account.")
    return users


async def write_emergency_archive(
    context: AppContext, users: Sequence[User], authorization: Authorization, output: BinaryIO
) -> None:
    """Commits the audit events before it decrypts anything."""
    async with context.database.begin() as db_session:
        db_session.add_all(
            build_event(
                context,
                user,
                AuditAction.EMERGENCY_ACCESS,
                "emergency_access",
                user.id,
                authorization,
            )
            for user in users
        )
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for user in users:
            await _add_records(context, user, archive)


async def _add_records(context: AppContext, user: User, archive: ZipFile) -> None:
    cipher = context.get_cipher(user)
    async with context.database.read() as db_session:
        sessions = await db_session.exec(
            select(TranslationSession).where(TranslationSession.user_id == user.id)
        )
        for session in sessions.all():
            directory = f"{user.id}/{session.created_at:%Y-%m-%d}-{session.id}"
            detail = await build_detail(db_session, cipher, session)
            archive.writestr(f"{directory}/session.json", detail.model_dump_json(indent=2))
            if session.mode == SessionMode.ASSISTANT:
                for turn in await list_turns(db_session, cipher, session.id):
                    archive.writestr(
                        f"{directory}/turn-{turn.index}.json", turn.model_dump_json(indent=2)
                    )
            files = await db_session.exec(
                select(StoredFile).where(StoredFile.session_id == session.id)
            )
            for file in files.all():
                name = f"{file.id}-{get_file_name(context, user, file)}"
                archive.writestr(f"{directory}/{name}", await read_file(context, user, file))
