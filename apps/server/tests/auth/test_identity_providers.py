from uuid import uuid4

import pytest

from tests.fixtures.identity import GOOGLE_CLIENT_ID, REDIRECT_URI, SERVICES_ID, generate_rsa_key
from tolka.integrations.identity.google import GoogleTokenVerifier

each_provider = pytest.mark.parametrize("provider", ["google", "apple"])


async def fetch_account(client, response):
    headers = {"Authorization": f"Bearer {response.json()['accessToken']}"}
    return (await client.get("/me", headers=headers)).json()


async def test_unconfigured_providers_are_not_offered(client):
    response = await client.get("/auth/providers")

    assert response.json() == {"apple": False, "appleWebClient": None, "google": False}


async def test_unconfigured_provider_accepts_no_token(client, identity_server):
    body = identity_server.build_request("google", "nonce")

    assert (await client.post("/auth/google", json=body)).status_code == 503


@pytest.mark.usefixtures("build_sign_in_request")
async def test_configured_providers_are_offered(client):
    assert (await client.get("/auth/providers")).json() == {
        "apple": True,
        "appleWebClient": {"clientId": SERVICES_ID, "redirectUri": REDIRECT_URI},
        "google": True,
    }


@each_provider
async def test_valid_token_creates_an_account(client, build_sign_in_request, provider):
    email = f"{uuid4().hex}@gmail.com"
    body = await build_sign_in_request(provider, email=email, name="Ana Ruiz")

    response = await client.post(f"/auth/{provider}", json=body | {"name": "Ana Ruiz"})

    account = await fetch_account(client, response)
    assert (account["email"], account["displayName"]) == (email, "Ana Ruiz")


@each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.test"},
        {"exp": 1_700_000_000},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"key": generate_rsa_key()},
    ],
    ids=["audience", "issuer", "expiry", "wrong nonce", "no nonce", "signature"],
)
async def test_invalid_token_is_rejected(client, build_sign_in_request, provider, claims):
    body = await build_sign_in_request(provider, **claims)

    response = await client.post(f"/auth/{provider}", json=body)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_id_token")


@each_provider
@pytest.mark.parametrize("id_token", ["", "not a token", "a.b.c", "W10.W10.W10", "é.é.é"])
async def test_malformed_token_is_rejected(client, build_sign_in_request, provider, id_token):
    body = await build_sign_in_request(provider) | {"idToken": id_token}

    assert (await client.post(f"/auth/{provider}", json=body)).status_code == 401


@each_provider
async def test_replayed_request_is_rejected(client, build_sign_in_request, provider):
    body = await build_sign_in_request(provider)
    (await client.post(f"/auth/{provider}", json=body)).raise_for_status()

    assert (await client.post(f"/auth/{provider}", json=body)).status_code == 401


@each_provider
async def test_request_without_a_nonce_is_rejected(client, build_sign_in_request, provider):
    body = await build_sign_in_request(provider, nonce=None)
    del body["nonce"]

    assert (await client.post(f"/auth/{provider}", json=body)).status_code == 422


@each_provider
@pytest.mark.usefixtures("build_sign_in_request")
async def test_nonce_that_the_server_did_not_issue_is_rejected(client, identity_server, provider):
    body = identity_server.build_request(provider, "client-chosen-nonce")

    assert (await client.post(f"/auth/{provider}", json=body)).status_code == 401


@each_provider
async def test_verified_address_links_the_existing_account(
    client, build_sign_in_request, account, provider
):
    email = account.user.email.upper()
    body = await build_sign_in_request(provider, email=email, hd="tolka.test", name="Another")

    response = await client.post(f"/auth/{provider}", json=body | {"name": "Another"})

    linked = await fetch_account(client, response)
    assert (linked["id"], linked["displayName"]) == (
        str(account.user.id),
        account.user.display_name,
    )


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email_verified": False, "hd": "tolka.test"}),
        ("google", {"email_verified": True}),
        ("apple", {"email_verified": "false"}),
    ],
    ids=["google unverified", "google does not host the mailbox", "apple unverified"],
)
async def test_unverified_address_is_not_linked(
    client, build_sign_in_request, account, provider, claims
):
    body = await build_sign_in_request(provider, email=account.user.email, **claims)

    response = await client.post(f"/auth/{provider}", json=body)

    assert (response.status_code, response.json()["code"]) == (403, "email_unverified")


@each_provider
async def test_subject_keeps_its_account_when_its_address_changes(
    client, build_sign_in_request, provider
):
    subject = uuid4().hex
    bodies = [await build_sign_in_request(provider, sub=subject) for _ in range(2)]

    first, second = [await client.post(f"/auth/{provider}", json=body) for body in bodies]

    assert first.json()["userId"] == second.json()["userId"]


async def test_unavailable_certificates_are_reported_as_an_outage(
    client, identity_server, replace_providers
):
    verifier = GoogleTokenVerifier([GOOGLE_CLIENT_ID], f"{identity_server.url}/missing")
    replace_providers(google_identity=verifier)

    body = identity_server.build_request("google", "nonce")

    assert (await client.post("/auth/google", json=body)).status_code == 503


async def test_apple_web_flow_reaches_the_account_of_the_native_flow(client, build_sign_in_request):
    subject = uuid4().hex
    native_body = await build_sign_in_request("apple", sub=subject)
    web_body = await build_sign_in_request("apple", sub=subject, aud=SERVICES_ID)

    native_response = await client.post("/auth/apple", json=native_body)
    web_response = await client.post("/auth/apple", json=web_body)

    assert web_response.json()["userId"] == native_response.json()["userId"]


async def test_apple_web_flow_is_rejected_without_a_services_id(
    client, identity_server, build_sign_in_request, replace_providers
):
    replace_providers(apple_identity=identity_server.create_apple_client(has_web_client=False))
    body = await build_sign_in_request("apple", aud=SERVICES_ID)

    assert (await client.post("/auth/apple", json=body)).status_code == 401


async def test_apple_code_that_apple_did_not_issue_is_rejected(client, build_sign_in_request):
    body = await build_sign_in_request("apple") | {"authorizationCode": "unknown"}

    assert (await client.post("/auth/apple", json=body)).status_code == 401
