"""An OpenID Connect provider that signs in any address. The dev API serves it at /dev/idp."""

import time
from html import escape
from typing import Annotated, Any

import httpx
import jwt
from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI, Form, HTTPException
from fastapi.responses import HTMLResponse, RedirectResponse
from jwt.algorithms import ECAlgorithm

from tolka.core.settings import Settings
from tolka.integrations.dns import DnsResolver
from tolka.integrations.oidc import OidcClient
from tolka.integrations.public_https import create_public_transport

PROVIDER_PATH = "/dev/idp"
CLIENT_ID = "tolka"
CLIENT_SECRET = "development-only-client-secret"
ALGORITHM = "ES256"
KEY_ID = "dev"
# A fixed key and self-contained codes let any instance finish what another started.
PRIVATE_KEY = ec.derive_private_key(2**200 + 1, ec.SECP256R1())
TOKEN_LIFETIME_SECONDS = 300

LOGIN_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test identity provider</title>
<form method="post" style="display: grid; gap: 12px; margin: 48px 20px; font: 16px sans-serif">
  <h1>Test identity provider</h1>
  <label>Work email <input name="email" type="email" value="{email}"></label>
  <button name="decision" value="allow">Sign in</button>
  <button name="decision" value="deny">Deny</button>
</form>"""

FormField = Annotated[str, Form()]


def get_issuer(settings: Settings) -> str:
    return settings.public_url + PROVIDER_PATH


def encode_claims(claims: dict[str, Any]) -> str:
    now = int(time.time())
    times = {"iat": now, "exp": now + TOKEN_LIFETIME_SECONDS}
    return jwt.encode(
        times | claims, jwt.Key.load(PRIVATE_KEY, ALGORITHM), ALGORITHM, headers={"kid": KEY_ID}
    )


def create_identity_provider(issuer: str) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/.well-known/openid-configuration")
    async def get_metadata() -> dict[str, object]:
        return {
            "issuer": issuer,
            "authorization_endpoint": f"{issuer}/authorize",
            "token_endpoint": f"{issuer}/token",
            "jwks_uri": f"{issuer}/keys",
            "token_endpoint_auth_methods_supported": ["client_secret_post"],
        }

    @app.get("/keys")
    async def list_keys() -> dict[str, object]:
        key = ECAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
        return {"keys": [key | {"kid": KEY_ID, "alg": ALGORITHM}]}

    @app.get("/authorize")
    async def show_login_page(login_hint: str = "") -> HTMLResponse:
        return HTMLResponse(LOGIN_PAGE.format(email=escape(login_hint)))

    @app.post("/authorize")
    async def authorize_client(
        *,
        redirect_uri: str,
        state: str,
        nonce: str,
        code_challenge: str,
        decision: FormField,
        email: FormField = "",
    ) -> RedirectResponse:
        identity = {
            "sub": email,
            "email": email,
            "name": email.partition("@")[0].replace(".", " ").title(),
            "nonce": nonce,
            "auth_time": int(time.time()),
        }
        code = encode_claims(
            {"identity": identity, "challenge": code_challenge, "redirect_uri": redirect_uri}
        )
        result = {"code": code} if decision == "allow" else {"error": "access_denied"}
        return RedirectResponse(add_params_to_uri(redirect_uri, result | {"state": state}), 303)

    @app.post("/token")
    async def exchange_code(
        code: FormField,
        code_verifier: FormField,
        redirect_uri: FormField,
        client_id: FormField,
        client_secret: FormField,
    ) -> dict[str, str]:
        if (client_id, client_secret) != (CLIENT_ID, CLIENT_SECRET):
            raise HTTPException(401, "invalid_client")
        grant = jwt.decode(code, jwt.Key.load(PRIVATE_KEY.public_key(), ALGORITHM), [ALGORITHM])
        challenge = create_s256_code_challenge(code_verifier)
        if (challenge, redirect_uri) != (grant["challenge"], grant["redirect_uri"]):
            raise HTTPException(400, "invalid_grant")
        return {"id_token": encode_claims({"iss": issuer, "aud": client_id} | grant["identity"])}

    return app


class DevProviderTransport(httpx.AsyncBaseTransport):
    """Calls the test provider in process. Every other URL gets the production checks."""

    def __init__(self, issuer: str, resolver: DnsResolver) -> None:
        self._issuer = issuer
        self._provider_transport = httpx.ASGITransport(
            create_identity_provider(issuer), root_path=PROVIDER_PATH
        )
        self._public_transport = create_public_transport(resolver)

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        is_provider_url = str(request.url).startswith(f"{self._issuer}/")
        transport = self._provider_transport if is_provider_url else self._public_transport
        return await transport.handle_async_request(request)


def create_dev_oidc_client(settings: Settings, resolver: DnsResolver) -> OidcClient:
    return OidcClient(DevProviderTransport(get_issuer(settings), resolver))
