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


class AppleIdTokenClaims(IdTokenClaims):
    # The client ID that the token and its authorization code were issued to.
    aud: str


class AppleIdentityClient:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self._settings = settings
        self.web_client = settings.web_client
        self._client_ids = [settings.client_id]
        if settings.web_client:
            self._client_ids.append(settings.web_client.client_id)
        self._keys = jwt.PyJWKClient(f"{settings.base_url}/auth/keys", timeout=TIMEOUT_SECONDS)

    async def verify_token(self, token: str) -> AppleIdTokenClaims:
        try:
            claims = jwt.decode(
                token,
                await asyncio.to_thread(self._keys.get_signing_key_from_jwt, token),
                ["RS256"],
                audience=self._client_ids,
                issuer=ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise IdentityProviderError from error
        except jwt.PyJWTError:
            raise InvalidIdTokenError from None
        return AppleIdTokenClaims.model_validate(claims)

    async def exchange_code(self, client_id: str, authorization_code: str) -> str:
        """Returns a refresh token, which Apple requires to be revoked at account deletion."""
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        if self.web_client and client_id == self.web_client.client_id:
            fields["redirect_uri"] = self.web_client.redirect_uri
        response = await self._post_form("/auth/token", client_id, fields)
        if response.is_error:
            raise InvalidIdTokenError("Apple rejected authorizationCode.")
        return str(response.json()["refresh_token"])

    async def revoke_token(self, client_id: str | None, refresh_token: str) -> None:
        """`client_id` is the client that `refresh_token` was issued to, by default the app."""
        fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = await self._post_form(
            "/auth/revoke", client_id or self._settings.client_id, fields
        )
        # A retry cannot correct a client error, so it must not block the account's deletion.
        if response.is_error:
            logger.error("apple_revocation_rejected", status_code=response.status_code)

    async def _post_form(self, path: str, client_id: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": client_id,
            "client_secret": self._create_client_secret(client_id),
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

    def _create_client_secret(self, client_id: str) -> str:
        settings, now = self._settings, get_system_time()
        claims = {
            "iss": settings.team_id,
            "sub": client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": settings.key_id})
