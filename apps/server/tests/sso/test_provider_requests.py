"""The resolver is a table and the transport is a mock, so no test here opens a connection."""

import httpx
import pytest

from dev.dns import MemoryDnsResolver
from tolka.integrations import oidc
from tolka.integrations.public_https import PublicHttpsTransport

ISSUER = "https://login.test"
PUBLIC_ADDRESS = "93.184.215.14"
METADATA = {
    "issuer": ISSUER,
    "authorization_endpoint": f"{ISSUER}/authorize",
    "token_endpoint": f"{ISSUER}/token",
    "jwks_uri": f"{ISSUER}/keys",
}
REGISTRATION = oidc.OidcRegistration(ISSUER, "tolka", "secret", "https://api.test/callback")


class MockProvider:
    def __init__(self):
        self.resolver = MemoryDnsResolver()
        self.resolver.addresses["login.test"] = [PUBLIC_ADDRESS]
        self.response = {"status_code": 200, "json": METADATA}
        self.requests = []
        transport = PublicHttpsTransport(self.resolver, httpx.MockTransport(self.handle_request))
        self.client = oidc.OidcClient(transport)

    def handle_request(self, request):
        self.requests.append(request)
        return httpx.Response(**self.response)


@pytest.fixture
def provider():
    return MockProvider()


@pytest.mark.parametrize(
    "addresses",
    [
        ["127.0.0.1"],
        ["10.0.0.5"],
        ["192.168.1.5"],
        ["169.254.10.10"],
        ["100.64.0.1"],
        ["224.0.0.1"],
        ["::1"],
        ["fd00::1"],
        ["::ffff:10.0.0.5"],
        ["64:ff9b::a00:5"],
        [PUBLIC_ADDRESS, "10.0.0.5"],
    ],
    ids=",".join,
)
async def test_non_public_address_receives_no_request(addresses, provider):
    provider.resolver.addresses["login.test"] = addresses

    with pytest.raises(oidc.IssuerNotPublicError):
        await provider.client.discover_provider(ISSUER)

    assert provider.requests == []


async def test_plain_http_is_refused(provider):
    with pytest.raises(oidc.IssuerNotPublicError):
        await provider.client.discover_provider("http://login.test")


async def test_request_goes_to_the_checked_address_under_its_name(provider):
    await provider.client.discover_provider(ISSUER)

    [request] = provider.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["host"] == request.extensions["sni_hostname"] == "login.test"


async def test_discovered_endpoint_is_checked_too(provider):
    provider.resolver.addresses["intranet.test"] = ["10.0.0.5"]
    provider.response["json"] = METADATA | {"token_endpoint": "https://intranet.test/token"}

    with pytest.raises(oidc.IssuerNotPublicError):
        await provider.client.exchange_code(REGISTRATION, "code", "verifier", "nonce")

    assert len(provider.requests) == 1


@pytest.mark.parametrize(
    "response",
    [
        {"status_code": 302, "headers": {"location": f"{ISSUER}/moved"}},
        {"status_code": 200, "json": METADATA | {"issuer": "https://other.test"}},
        {"status_code": 200, "json": METADATA | {"padding": "x" * oidc.MAX_RESPONSE_BYTES}},
        {"status_code": 200, "html": "<p>Welcome</p>"},
    ],
    ids=["redirect", "other issuer", "too large", "web page"],
)
async def test_invalid_discovery_response_is_refused(response, provider):
    provider.response = response

    with pytest.raises(oidc.InvalidProviderError):
        await provider.client.discover_provider(ISSUER)

    assert len(provider.requests) == 1


async def test_client_uses_basic_authentication_by_default(provider):
    with pytest.raises(oidc.InvalidProviderError):
        await provider.client.exchange_code(REGISTRATION, "code", "verifier", "nonce")

    assert provider.requests[1].headers["authorization"] == "Basic dG9sa2E6c2VjcmV0"
