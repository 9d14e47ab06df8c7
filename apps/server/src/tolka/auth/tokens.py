from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt
from pydantic import BaseModel

from tolka.auth.schemas import TokenPair
from tolka.context import AppContext
from tolka.core.errors import UnauthorizedError
from tolka.models.auth import SignIn

ALGORITHM = "HS256"

# The JWT audience, which keeps a token of one kind from being used as another.
TokenKind = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    sub: UUID
    sid: UUID
    generation: int
    exp: int


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(context: AppContext, sign_in: SignIn, kind: TokenKind, lifetime: timedelta) -> str:
    claims = {
        "aud": kind,
        "sub": str(sign_in.user_id),
        "sid": str(sign_in.id),
        "generation": sign_in.refresh_generation,
        "exp": context.get_time() + lifetime,
    }
    return jwt.encode(claims, load_signing_key(context), ALGORITHM)


def verify_signature(context: AppContext, token: str, kind: TokenKind) -> TokenClaims:
    """Accepts an expired `token`, so the result must not authorize access to an account."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(context),
            [ALGORITHM],
            audience=kind,
            # PyJWT reads the system clock; `decode_token` checks expiry with the injected one.
            options={"verify_exp": False},
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError from None
    return TokenClaims.model_validate(payload)


def decode_token(context: AppContext, token: str, kind: TokenKind) -> TokenClaims:
    claims = verify_signature(context, token, kind)
    if claims.exp <= context.get_time().timestamp():
        raise UnauthorizedError
    return claims


def issue_tokens(context: AppContext, sign_in: SignIn) -> TokenPair:
    settings = context.settings.auth
    return TokenPair(
        user_id=sign_in.user_id,
        access_token=encode_token(context, sign_in, "access", settings.access_token_lifetime),
        refresh_token=encode_token(context, sign_in, "refresh", settings.refresh_token_lifetime),
    )
