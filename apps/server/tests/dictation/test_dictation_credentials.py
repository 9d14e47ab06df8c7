import pytest


async def test_no_credential_is_issued_while_dictation_is_off(account):
    response = await account.client.post("/dictation/credential")

    assert (response.status_code, response.json()["code"]) == (409, "dictation_disabled")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/me"), ("GET", "/sessions"), ("POST", "/dictation/credential")],
)
async def test_dictation_token_is_refused_by_other_routes(bubble, client, method, path):
    response = await client.request(method, path, headers=bubble.headers)

    assert response.status_code == 401


async def test_access_token_cannot_dictate(bubble):
    bubble.token = bubble.account.access_token

    assert (await bubble.dictate()).status_code == 401


async def test_new_credential_replaces_the_previous_one(bubble):
    await bubble.account.client.post("/dictation/credential")

    assert (await bubble.dictate()).status_code == 401


async def test_credential_on_a_second_phone_leaves_the_first_valid(bubble, enable_bubble):
    await enable_bubble(email=bubble.account.user.email)

    assert (await bubble.dictate()).status_code == 200


async def test_disabling_dictation_revokes_the_credentials_of_every_phone(bubble, sign_in):
    other_phone = await sign_in(email=bubble.account.user.email)

    await other_phone.client.patch("/dictation/preference", json={"enabled": False})

    assert (await bubble.dictate()).status_code == 401


async def test_signing_out_revokes_the_credential(bubble):
    await bubble.account.client.post("/auth/sign-out")

    assert (await bubble.dictate()).status_code == 401


async def test_credential_outlives_the_access_token(bubble, clock):
    clock.advance(days=2)

    assert (await bubble.dictate()).status_code == 200


async def test_credential_expires_with_the_refresh_token(bubble, clock, settings):
    clock.advance(days=settings.auth.refresh_token_lifetime.days)

    assert (await bubble.dictate()).status_code == 401
