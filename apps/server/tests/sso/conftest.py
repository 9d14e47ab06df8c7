import secrets
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import httpx
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.identity_provider import PROVIDER_PATH, create_identity_provider, get_issuer
from dev.organizations import enable_sso

REDIRECT_URI = "com.tolka.app:/sso"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class Phone:
    """Plays the app and its browser. It calls the identity provider in process."""

    def __init__(self, client, provider_client):
        self.client = client
        self.provider_client = provider_client
        self.code_verifier = secrets.token_urlsafe()

    async def start_sso(self, email, redirect_uri=REDIRECT_URI):
        challenge = create_s256_code_challenge(self.code_verifier)
        body = {"email": email, "codeChallenge": challenge, "redirectUri": redirect_uri}
        return await self.client.post("/auth/sso", json=body)

    async def authenticate(self, authorization, email, decision="allow"):
        """Returns the parameters that the provider sends to the callback."""
        response = await self.provider_client.post(
            authorization.json()["authorizationUrl"], data={"email": email, "decision": decision}
        )
        return parse_query(response.headers["location"])

    async def open_callback(self, parameters):
        # httpx cannot parse a redirect to the app's scheme, so this reads the raw response.
        url = self.client.base_url.join("/auth/sso/callback").copy_with(params=parameters)
        async with httpx.AsyncHTTPTransport() as transport:
            response = await transport.handle_async_request(httpx.Request("GET", url))
            await response.aread()
        return response

    async def authorize(self, authorization, email, decision="allow"):
        """Returns the parameters with which the browser opens the app."""
        response = await self.open_callback(await self.authenticate(authorization, email, decision))
        assert response.headers["location"].startswith(f"{REDIRECT_URI}?")
        return parse_query(response.headers["location"])

    async def get_ticket(self, email):
        return (await self.authorize(await self.start_sso(email), email))["ticket"]

    async def redeem_ticket(self, ticket):
        body = {"ticket": ticket, "codeVerifier": self.code_verifier}
        return await self.client.post("/auth/sso/redeem", json=body)

    async def sign_in(self, email):
        return await self.redeem_ticket(await self.get_ticket(email))

    async def get_me(self, tokens):
        headers = {"Authorization": f"Bearer {tokens.json()['accessToken']}"}
        return await self.client.get("/me", headers=headers)


@pytest.fixture
async def phone(context, client):
    provider = create_identity_provider(get_issuer(context.settings))
    transport = httpx.ASGITransport(provider, root_path=PROVIDER_PATH)
    async with httpx.AsyncClient(transport=transport) as provider_client:
        yield Phone(client, provider_client)


@pytest.fixture
def domain():
    return f"{uuid4().hex[:12]}.test"


@pytest.fixture
async def member(context, organization, sign_in_member, domain):
    """A member of an organization whose single sign-on is on, signed in without it."""
    async with context.database.begin() as db_session:
        record = await db_session.merge(organization.record)
        await enable_sso(db_session, context, record, domain)
    return await sign_in_member(email=f"ana@{domain}")
