async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_account_status(client, access_token):
    return (
        await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
    ).status_code


async def test_request_without_a_token_is_refused(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_access_token_expires_after_fifteen_minutes(client, account, clock):
    clock.advance(minutes=15)

    assert await get_account_status(client, account.access_token) == 401


async def test_refresh_token_is_not_an_access_token(client, account):
    assert await get_account_status(client, account.refresh_token) == 401


async def test_refresh_returns_a_working_access_token(client, account, clock):
    clock.advance(days=1)

    tokens = (await refresh_tokens(client, account.refresh_token)).json()

    assert await get_account_status(client, tokens["accessToken"]) == 200


async def test_reused_refresh_token_revokes_the_sign_in(client, account):
    tokens = (await refresh_tokens(client, account.refresh_token)).json()

    await refresh_tokens(client, account.refresh_token)

    assert await get_account_status(client, tokens["accessToken"]) == 401
    assert (await refresh_tokens(client, tokens["refreshToken"])).status_code == 401


async def test_sign_out_invalidates_both_tokens(client, account):
    await account.client.post("/auth/sign-out")

    assert await get_account_status(client, account.access_token) == 401
    assert (await refresh_tokens(client, account.refresh_token)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(client, account, sign_in):
    other_device = await sign_in(email=account.user.email)

    await account.client.post("/auth/sign-out")

    assert await get_account_status(client, other_device.access_token) == 200
