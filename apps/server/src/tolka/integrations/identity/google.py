import asyncio
from functools import partial

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token

from tolka.integrations.identity.base import (
    CLOCK_SKEW_SECONDS,
    TIMEOUT_SECONDS,
    IdentityProviderError,
    IdTokenClaims,
    InvalidIdTokenError,
)

ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class GoogleTokenVerifier:
    def __init__(self, audiences: list[str], certificates_url: str) -> None:
        self._audiences = audiences
        self._certificates_url = certificates_url
        # google-auth fetches the certificates for every token unless the session caches them.
        self._request = partial(Request(CacheControl(requests.Session())), timeout=TIMEOUT_SECONDS)

    async def verify_token(self, token: str) -> IdTokenClaims:
        try:
            claims = await asyncio.to_thread(
                id_token.verify_token,
                token,
                self._request,  # type: ignore[arg-type]
                self._audiences,
                self._certificates_url,
                CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise IdentityProviderError from error
        except ValueError:
            raise InvalidIdTokenError from None
        if claims.get("iss") not in ISSUERS:
            raise InvalidIdTokenError
        return IdTokenClaims.model_validate(claims)
