import asyncio
from datetime import timedelta

import httpx
import jwt
import structlog

from tolka.core.clock import get_system_time
from tolka.core.settings.identity import AppleSignInSettings
from tolka.integrations.identity.base import (
    CLOCK_SKEW_SECONDS,
    TIMEOUT_SECONDS,
    IdentityProviderError,
    IdTokenClaims,
    InvalidIdTokenError,
)

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger()


class AppleIdentityClient:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self._settings = settings
        self._keys = jwt.PyJWKClient(f"{settings.base_url}/auth/keys", timeout=TIMEOUT_SECONDS)

    async def verify_token(self, token: str) -> IdTokenClaims:
        try:
            claims = jwt.decode(
                token,
                await asyncio.to_thread(self._keys.get_signing_key_from_jwt, token),
                ["RS256"],
                audience=self._settings.client_id,
                issuer=ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise IdentityProviderError from error
        except jwt.PyJWTError:
            raise InvalidIdTokenError from None
        return IdTokenClaims.model_validate(claims)

    async def exchange_code(self, authorization_code: str) -> str:
        """Returns a refresh token, which Apple requires to be revoked at account deletion."""
        response = await self._post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        if response.is_error:
            raise InvalidIdTokenError("Apple rejected authorizationCode.")
        return str(response.json()["refresh_token"])

    async def revoke_token(self, refresh_token: str) -> None:
        response = await self._post_form(
            "/auth/revoke", token=refresh_token, token_type_hint="refresh_token"
        )
        # A retry cannot correct a client error, so it must not block the account's deletion.
        if response.is_error:
            logger.error("apple_revocation_rejected", status_code=response.status_code)

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        credentials = {
            "client_id": self._settings.client_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
                response = await client.post(
                    self._settings.base_url + path, data=credentials | fields
                )
        except httpx.TransportError as error:
            raise IdentityProviderError from error
        if response.is_server_error:
            raise IdentityProviderError
        return response

    def _create_client_secret(self) -> str:
        settings, now = self._settings, get_system_time()
        claims = {
            "iss": settings.team_id,
            "sub": settings.client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": settings.key_id})
