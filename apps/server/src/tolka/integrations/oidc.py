"""An OpenID Connect client for the authorization code flow."""

import asyncio
from dataclasses import dataclass
from typing import Any, TypeVar
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, Field, HttpUrl, ValidationError

from tolka.core.email_address import EmailAddress
from tolka.core.errors import ApiError
from tolka.integrations.public_https import NonPublicUrlError

ModelT = TypeVar("ModelT", bound=BaseModel)

REQUEST_TIMEOUT_SECONDS = 10
MAX_RESPONSE_BYTES = 256 * 1024
CLOCK_SKEW_SECONDS = 60
SIGNING_ALGORITHMS = ["RS256", "RS384", "RS512", "PS256", "ES256", "ES384"]


class OidcError(ApiError):
    status_code = 400


class IssuerNotPublicError(OidcError):
    code = "sso_issuer_not_public"
    default_message = "The issuer and its endpoints must be HTTPS URLs with public addresses."


class ProviderUnreachableError(OidcError):
    code = "sso_provider_unreachable"
    default_message = "The identity provider did not respond."


class InvalidProviderError(OidcError):
    code = "sso_invalid_provider"
    default_message = "The response does not follow OpenID Connect, or names another issuer."


class ClientRejectedError(OidcError):
    code = "sso_client_rejected"
    default_message = "The token endpoint rejected the client credentials or the code."


class InvalidIdTokenError(OidcError):
    code = "sso_invalid_token"
    default_message = "The ID token failed validation, or has no usable email claim."


class ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: HttpUrl
    token_endpoint: HttpUrl
    jwks_uri: HttpUrl
    token_endpoint_auth_methods_supported: list[str] = ["client_secret_basic"]


class TokenResponse(BaseModel):
    id_token: str


class KeySet(BaseModel):
    keys: list[dict[str, Any]]


class IdentityClaims(BaseModel):
    sub: str = Field(pattern=r"^[ -~]{1,255}$")
    email: EmailAddress
    # Microsoft Entra ID omits it. The verified domain vouches for the address instead.
    email_verified: bool = True
    name: str | None = None
    nonce: str
    azp: str | None = None
    auth_time: float | None = None


@dataclass(frozen=True)
class OidcRegistration:
    issuer: str
    client_id: str
    client_secret: str
    redirect_uri: str


class OidcClient:
    def __init__(self, transport: httpx.AsyncBaseTransport) -> None:
        # Without compression, MAX_RESPONSE_BYTES also bounds the decoded size.
        self._http = httpx.AsyncClient(
            transport=transport,
            timeout=None,
            headers={"Accept-Encoding": "identity"},
        )

    async def discover_provider(self, issuer: str) -> ProviderMetadata:
        url = f"{issuer.rstrip('/')}/.well-known/openid-configuration"
        metadata = await self._fetch_model(ProviderMetadata, self._http.build_request("GET", url))
        if metadata.issuer.rstrip("/") != issuer.rstrip("/"):
            raise InvalidProviderError
        # The phone opens this endpoint, so the transport never checks it.
        if metadata.authorization_endpoint.scheme != httpx.URL(issuer).scheme:
            raise IssuerNotPublicError
        return metadata

    async def exchange_code(
        self, registration: OidcRegistration, code: str, code_verifier: str, nonce: str
    ) -> IdentityClaims:
        metadata = await self.discover_provider(registration.issuer)
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": registration.redirect_uri,
        }
        auth = None
        if "client_secret_post" in metadata.token_endpoint_auth_methods_supported:
            form.update(client_id=registration.client_id, client_secret=registration.client_secret)
        else:
            auth = httpx.BasicAuth(
                quote(registration.client_id, safe=""), quote(registration.client_secret, safe="")
            )
        request = self._http.build_request("POST", str(metadata.token_endpoint), data=form)
        tokens = await self._fetch_model(TokenResponse, request, auth, ClientRejectedError)
        key_set = await self._fetch_model(
            KeySet, self._http.build_request("GET", str(metadata.jwks_uri))
        )
        return validate_id_token(tokens.id_token, key_set, registration, nonce)

    async def close(self) -> None:
        await self._http.aclose()

    async def _fetch_model(
        self,
        model: type[ModelT],
        request: httpx.Request,
        auth: httpx.Auth | None = None,
        refusal_error: type[OidcError] = InvalidProviderError,
    ) -> ModelT:
        """Treats a redirect as a refusal."""
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._http.send(request, auth=auth, stream=True)
                body = await _read_body(response)
        except NonPublicUrlError:
            raise IssuerNotPublicError from None
        except (httpx.HTTPError, TimeoutError) as error:
            raise ProviderUnreachableError from error
        if response.is_server_error:
            raise ProviderUnreachableError
        if not response.is_success:
            raise refusal_error
        try:
            return model.model_validate_json(body)
        except ValidationError:
            raise InvalidProviderError from None


def validate_id_token(
    id_token: str, key_set: KeySet, registration: OidcRegistration, nonce: str
) -> IdentityClaims:
    try:
        header = jwt.get_unverified_header(id_token)
        keys = jwt.PyJWKSet(key_set.keys)
        # A provider with one key may omit `kid`.
        key = keys[header["kid"]] if "kid" in header else keys.keys[0]
        payload = jwt.decode(
            id_token,
            key,
            SIGNING_ALGORITHMS,
            audience=registration.client_id,
            issuer=registration.issuer,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "iat"]},
        )
        claims = IdentityClaims.model_validate(payload)
    except (jwt.PyJWTError, KeyError, ValidationError):
        raise InvalidIdTokenError from None
    is_for_client = claims.azp in (None, registration.client_id)
    if claims.nonce != nonce or not is_for_client or not claims.email_verified:
        raise InvalidIdTokenError
    return claims


async def _read_body(response: httpx.Response) -> bytearray:
    body = bytearray()
    try:
        async for chunk in response.stream:  # type: ignore[union-attr]
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise InvalidProviderError
    finally:
        await response.aclose()
    return body
