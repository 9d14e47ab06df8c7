from pydantic import BaseModel

from tolka.core.errors import UnauthorizedError, UnavailableError

TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class InvalidIdTokenError(UnauthorizedError):
    code = "invalid_id_token"
    default_message = "The ID token has a wrong signature, issuer, audience, expiry or nonce."


class IdentityProviderError(UnavailableError):
    code = "identity_provider_unavailable"
    default_message = "The identity provider is not configured or did not respond."


class IdTokenClaims(BaseModel):
    sub: str
    nonce: str | None = None
    email: str | None = None
    # Apple may send the string "true" or "false", which pydantic parses.
    email_verified: bool = False
    name: str | None = None
    # The Google Workspace domain.
    hd: str | None = None
