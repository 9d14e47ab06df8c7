"""What Google and Apple sign-in share: nonces, and the link from a subject to an account."""

import secrets
from datetime import timedelta

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import get_or_create_user
from tolka.context import AppContext
from tolka.core.email_address import normalize_email_address
from tolka.core.errors import ForbiddenError
from tolka.core.schemas import DisplayName
from tolka.integrations.identity.base import InvalidIdTokenError
from tolka.models.identity import IdentityProvider, LinkedIdentity
from tolka.models.user import User

NONCE_LIFETIME = timedelta(minutes=10)

display_name_adapter: TypeAdapter[str] = TypeAdapter(DisplayName)


class UnverifiedEmailError(ForbiddenError):
    code = "email_unverified"
    default_message = "The provider does not vouch for the email address. Use an email code."


async def issue_nonce(context: AppContext) -> str:
    nonce = secrets.token_hex()
    await context.redis.set(_get_nonce_key(context, nonce), 1, ex=NONCE_LIFETIME)
    return nonce


async def consume_nonce(context: AppContext, nonce: str) -> None:
    if not await context.redis.delete(_get_nonce_key(context, nonce)):
        raise InvalidIdTokenError("nonce was not issued by this server, has expired or was used.")


async def get_or_link_user(
    db_session: AsyncSession,
    context: AppContext,
    provider: IdentityProvider,
    subject: str,
    *,
    verified_email: str | None,
    name: str | None,
    language: str,
) -> User:
    """A known `subject` keeps its account, even if its address has changed."""
    if identity := await db_session.get(LinkedIdentity, (provider, subject)):
        return await db_session.get_one(User, identity.user_id)
    # An account made for an unverified address would later be shared with the address's owner.
    if verified_email is None:
        raise UnverifiedEmailError
    email = normalize_email_address(verified_email)
    user = await get_or_create_user(db_session, context, email, language, _parse_display_name(name))
    identity = LinkedIdentity(
        provider=provider, subject=subject, user_id=user.id, created_at=context.get_time()
    )
    await db_session.exec(
        insert(LinkedIdentity).values(identity.model_dump()).on_conflict_do_nothing()
    )
    return user


def _parse_display_name(name: str | None) -> str | None:
    try:
        return display_name_adapter.validate_python(name)
    except ValidationError:
        return None


def _get_nonce_key(context: AppContext, nonce: str) -> str:
    return f"{context.settings.redis_prefix}:nonces:{nonce}"
