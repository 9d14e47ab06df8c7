"""The bubble runs without the app, so it cannot refresh an access token and has its own."""

import secrets
from typing import Annotated

from fastapi import Depends
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.dependencies import BearerCredentials
from tolka.auth.service import Principal, load_principal
from tolka.context import AppContext, Context
from tolka.core.encryption import compute_keyed_hash
from tolka.core.errors import UnauthorizedError
from tolka.dictation.errors import DictationDisabledError
from tolka.dictation.preferences import lock_preference
from tolka.models.dictation import DictationCredential


async def issue_token(db_session: AsyncSession, context: AppContext, principal: Principal) -> str:
    """Replaces the previous token of the principal's sign-in."""
    # The row lock orders this against a concurrent request that disables dictation.
    preference = await lock_preference(db_session, principal.user)
    if not preference.enabled:
        raise DictationDisabledError
    token = secrets.token_urlsafe()
    await db_session.merge(
        DictationCredential(
            sign_in_id=principal.sign_in.id,
            user_id=principal.user.id,
            token_hash=_hash_token(context, token),
        )
    )
    return token


async def get_dictation_principal(context: Context, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthorizedError
    statement = select(DictationCredential.sign_in_id).where(
        DictationCredential.token_hash == _hash_token(context, credentials.credentials)
    )
    async with context.database.read() as db_session:
        sign_in_id = (await db_session.exec(statement)).first()
    if sign_in_id is None:
        raise UnauthorizedError
    principal = await load_principal(context, sign_in_id)
    # A sign-in also ends, without being revoked, when its refresh token expires.
    sign_in_end = principal.sign_in.refreshed_at + context.settings.auth.refresh_token_lifetime
    if sign_in_end <= context.get_time():
        raise UnauthorizedError
    return principal


DictationPrincipal = Annotated[Principal, Depends(get_dictation_principal)]


def _hash_token(context: AppContext, token: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "dictation-token", token)
