"""An owner's encrypted files, for every feature that stores any.

Deleting a Session or a user releases their files: they leave the quota and become unreadable at
once, and `storage.jobs` then erases the blobs.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from fastapi import Response
from sqlalchemy import ColumnElement, and_, exists, func, or_, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.subscriptions import get_subscription, require_balance
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.files import StoredFile
from tolka.models.session import TranslationSession
from tolka.models.user import User
from tolka.storage.errors import StorageFullError

MEGABYTE = 1024 * 1024
DEFAULT_LIFETIME = timedelta(hours=1)
# A held Session's files are retained, but their owner can neither list nor remove them.
IS_HELD = exists().where(
    col(TranslationSession.id) == StoredFile.session_id,
    col(TranslationSession.purge_at).is_not(None),
)


def is_retained(now: datetime) -> ColumnElement[bool]:
    return and_(
        col(StoredFile.owner_id).is_not(None),
        or_(
            col(StoredFile.session_id).is_not(None),
            and_(col(StoredFile.expires_at).is_not(None), col(StoredFile.expires_at) > now),
        ),
    )


def get_storage_key(file_id: UUID) -> str:
    return f"{file_id.hex[:2]}/{file_id.hex}"


async def save_file(
    context: AppContext,
    user: User,
    content: bytes,
    *,
    name: str,
    mime: str,
    lifetime: timedelta = DEFAULT_LIFETIME,
    counts_toward_quota: bool = True,
) -> StoredFile:
    """Stores `content` for `lifetime`, which `attach_file` extends to the life of a Session.

    Call this outside a transaction. The row commits before the blob is written, so a crash leaves
    no blob that the sweep cannot find.
    """
    file_id, now, cipher = uuid4(), context.get_time(), context.get_cipher(user)
    stored_file = StoredFile(
        id=file_id,
        owner_id=user.id,
        expires_at=now + lifetime,
        encrypted_name=cipher.encrypt_text(name, f"{file_id}:name"),
        mime=mime,
        size_bytes=len(content),
        counts_toward_quota=counts_toward_quota,
        created_at=now,
    )
    async with context.database.begin() as db_session:
        if counts_toward_quota:
            await check_quota(db_session, context, user, len(content))
        db_session.add(stored_file)
    ciphertext = cipher.encrypt_bytes(content, file_id)
    await context.providers.file_storage.write(get_storage_key(file_id), ciphertext)
    return stored_file


async def attach_file(db_session: AsyncSession, file_id: UUID, session_id: UUID) -> None:
    await db_session.exec(
        update(StoredFile)
        .where(col(StoredFile.id) == file_id)
        .values(session_id=session_id, expires_at=None)
    )


async def delete_file(db_session: AsyncSession, file_id: UUID) -> None:
    await db_session.exec(
        update(StoredFile)
        .where(col(StoredFile.id) == file_id)
        .values(session_id=None, expires_at=None)
    )


async def get_owned_file(
    db_session: AsyncSession, context: AppContext, user: User, file_id: UUID | None
) -> StoredFile:
    statement = select(StoredFile).where(
        StoredFile.id == file_id, StoredFile.owner_id == user.id, is_retained(context.get_time())
    )
    stored_file = (await db_session.exec(statement)).first()
    if stored_file is None:
        raise NotFoundError("The file does not exist.")
    return stored_file


async def list_session_files(db_session: AsyncSession, user: User) -> Sequence[StoredFile]:
    """Returns the files that are attached to any of the user's Sessions, oldest first."""
    statement = (
        select(StoredFile)
        .where(StoredFile.owner_id == user.id, col(StoredFile.session_id).is_not(None), ~IS_HELD)
        .order_by(col(StoredFile.created_at))
    )
    return (await db_session.exec(statement)).all()


async def read_file(context: AppContext, user: User, stored_file: StoredFile) -> bytes:
    ciphertext = await context.providers.file_storage.read(get_storage_key(stored_file.id))
    return context.get_cipher(user).decrypt_bytes(ciphertext, stored_file.id)


def get_file_name(context: AppContext, user: User, stored_file: StoredFile) -> str:
    cipher = context.get_cipher(user)
    return cipher.decrypt_text(stored_file.encrypted_name, f"{stored_file.id}:name")


def build_file_response(content: bytes, mime: str) -> Response:
    """Keeps decrypted content out of HTTP caches, and keeps browsers from displaying it inline."""
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": "attachment",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=mime, headers=headers)


async def get_used_bytes(db_session: AsyncSession, context: AppContext, user: User) -> int:
    statement = select(func.coalesce(func.sum(StoredFile.size_bytes), 0)).where(
        StoredFile.owner_id == user.id,
        col(StoredFile.counts_toward_quota),
        ~IS_HELD,
        is_retained(context.get_time()),
    )
    return int((await db_session.exec(statement)).one())


async def check_quota(
    db_session: AsyncSession, context: AppContext, user: User, size_bytes: int
) -> None:
    """Locks the user's quota until the transaction ends, so parallel uploads cannot exceed it."""
    await db_session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"quota:{user.id}"))))
    subscription = require_balance(await get_subscription(db_session, context, user), 0)
    quota_bytes = subscription.storage_quota_mb * MEGABYTE
    used_bytes = await get_used_bytes(db_session, context, user)
    if used_bytes + size_bytes > quota_bytes:
        raise StorageFullError(
            f"The file has {size_bytes} bytes, and {used_bytes} of {quota_bytes} are in use."
        )
