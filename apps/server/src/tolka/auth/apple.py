from hashlib import sha256

from pydantic import Field
from sqlmodel import select

from tolka.auth.identities import consume_nonce, get_or_link_user
from tolka.auth.schemas import TokenPair
from tolka.auth.service import start_sign_in
from tolka.context import AppContext
from tolka.core.schemas import ApiModel, DisplayName, LanguageTag
from tolka.integrations.identity.base import IdentityProviderError, InvalidIdTokenError
from tolka.models.identity import IdentityProvider, LinkedIdentity
from tolka.models.user import User


class AppleSignInRequest(ApiModel):
    id_token: str = Field(max_length=10_000)
    # From `POST /auth/nonce`. The token carries its SHA-256 in hexadecimal.
    nonce: str = Field(max_length=100)
    authorization_code: str = Field(max_length=1_000)
    # Apple gives the name to the app on the first authorisation only, and never to the server.
    name: str | None = Field(default=None, max_length=1_000)
    device_name: DisplayName | None = None
    language: LanguageTag = "en"


async def sign_in_with_apple(context: AppContext, request: AppleSignInRequest) -> TokenPair:
    apple = context.providers.apple_identity
    if apple is None:
        raise IdentityProviderError
    claims = await apple.verify_token(request.id_token)
    if claims.nonce != sha256(request.nonce.encode()).hexdigest():
        raise InvalidIdTokenError
    await consume_nonce(context, request.nonce)
    refresh_token = await apple.exchange_code(claims.aud, request.authorization_code)
    async with context.database.begin() as db_session:
        user = await get_or_link_user(
            db_session,
            context,
            IdentityProvider.APPLE,
            claims.sub,
            verified_email=claims.email if claims.email_verified else None,
            name=request.name,
            language=request.language,
        )
        identity = await db_session.get_one(LinkedIdentity, (IdentityProvider.APPLE, claims.sub))
        identity.client_id = claims.aud
        identity.encrypted_refresh_token = context.get_cipher(user).encrypt_text(
            refresh_token, identity.subject
        )
        return await start_sign_in(db_session, context, user, request.device_name)


async def revoke_apple_tokens(context: AppContext, user: User) -> None:
    apple = context.providers.apple_identity
    if apple is None:
        return
    async with context.database.read() as db_session:
        statement = select(LinkedIdentity).where(LinkedIdentity.user_id == user.id)
        identities = (await db_session.exec(statement)).all()
    cipher = context.get_cipher(user)
    for identity in identities:
        if identity.encrypted_refresh_token is not None:
            refresh_token = cipher.decrypt_text(identity.encrypted_refresh_token, identity.subject)
            await apple.revoke_token(identity.client_id, refresh_token)
