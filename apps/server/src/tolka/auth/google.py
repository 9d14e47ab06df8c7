from pydantic import Field

from tolka.auth.identities import consume_nonce, get_or_link_user
from tolka.auth.schemas import TokenPair
from tolka.auth.service import start_sign_in
from tolka.context import AppContext
from tolka.core.schemas import ApiModel, DisplayName, LanguageTag
from tolka.integrations.identity.base import (
    IdentityProviderError,
    IdTokenClaims,
    InvalidIdTokenError,
)
from tolka.models.identity import IdentityProvider


class GoogleSignInRequest(ApiModel):
    id_token: str = Field(max_length=10_000)
    # From `POST /auth/nonce`. The token carries it unchanged.
    nonce: str = Field(max_length=100)
    device_name: DisplayName | None = None
    language: LanguageTag = "en"


async def sign_in_with_google(context: AppContext, request: GoogleSignInRequest) -> TokenPair:
    if context.providers.google_identity is None:
        raise IdentityProviderError
    claims = await context.providers.google_identity.verify_token(request.id_token)
    if claims.nonce != request.nonce:
        raise InvalidIdTokenError
    await consume_nonce(context, request.nonce)
    async with context.database.begin() as db_session:
        user = await get_or_link_user(
            db_session,
            context,
            IdentityProvider.GOOGLE,
            claims.sub,
            verified_email=_get_verified_email(claims),
            name=claims.name,
            language=request.language,
        )
        return await start_sign_in(db_session, context, user, request.device_name)


def _get_verified_email(claims: IdTokenClaims) -> str | None:
    """Google knows who owns an address now only if it hosts the mailbox."""
    is_hosted = claims.hd is not None or (claims.email or "").lower().endswith("@gmail.com")
    return claims.email if claims.email_verified and is_hosted else None
