"""Re-authentication at the Idle lock."""

import secrets

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import Principal, load_principal, record_activity, revoke_sign_in
from tolka.auth.tokens import decode_token
from tolka.context import AppContext
from tolka.core.encryption import compute_keyed_hash
from tolka.core.errors import ForbiddenError, UnauthorizedError
from tolka.models.auth import SignIn
from tolka.models.dictation import DictationCredential
from tolka.models.healthcare import UnlockKey
from tolka.models.message import DeviceKey
from tolka.models.user import User


class WrongUnlockKeyError(ForbiddenError):
    code = "wrong_unlock_key"
    default_message = "unlockKey does not belong to the account of refreshToken."


def issue_unlock_key(db_session: AsyncSession, context: AppContext, user: User) -> str:
    unlock_key = secrets.token_urlsafe()
    db_session.add(UnlockKey(key_hash=_hash_key(context, unlock_key), user_id=user.id))
    return unlock_key


async def unlock_with_key(context: AppContext, refresh_token: str, unlock_key: str) -> None:
    """Lifts the idle lock. It does not extend the sign-in's 8 hours."""
    claims = decode_token(context, refresh_token, "refresh")
    principal = await load_principal(context, claims.sid, allow_idle=True)
    if claims.generation != principal.sign_in.refresh_generation:
        raise UnauthorizedError
    async with context.database.read() as db_session:
        stored_key = await db_session.get(UnlockKey, _hash_key(context, unlock_key))
    if stored_key is None or stored_key.user_id != principal.user.id:
        raise WrongUnlockKeyError
    await record_activity(context, principal)


async def replace_sign_in(
    db_session: AsyncSession, context: AppContext, principal: Principal, refresh_token: str
) -> None:
    """Revokes the sign-in of `refresh_token`, after moving its device's keys to the caller's."""
    claims = decode_token(context, refresh_token, "refresh")
    previous = await db_session.get(SignIn, claims.sid, with_for_update=True)
    if previous is None or previous.user_id != principal.user.id:
        raise ForbiddenError("refreshToken belongs to another account.")
    if previous.id == principal.sign_in.id or previous.revoked_at is not None:
        return
    await db_session.exec(
        update(DeviceKey)
        .where(col(DeviceKey.sign_in_id) == previous.id)
        .values(sign_in_id=principal.sign_in.id)
    )
    if await db_session.get(DictationCredential, principal.sign_in.id) is None:
        await db_session.exec(
            update(DictationCredential)
            .where(col(DictationCredential.sign_in_id) == previous.id)
            .values(sign_in_id=principal.sign_in.id)
        )
    revoke_sign_in(db_session, context, previous)


def _hash_key(context: AppContext, unlock_key: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "unlock-key", unlock_key)
