import pytest


@pytest.fixture
def refresh_tokens(client):
    """Updates the account's tokens as the app does, and returns the response."""

    async def refresh_account(account):
        response = await client.post("/auth/refresh", json={"refreshToken": account.refresh_token})
        if response.is_success:
            account.access_token = response.json()["accessToken"]
            account.refresh_token = response.json()["refreshToken"]
            account.client.headers["Authorization"] = f"Bearer {account.access_token}"
        return response

    return refresh_account


@pytest.fixture
def advance_minutes(clock, refresh_tokens):
    """Advances the clock while the app keeps its access token fresh."""

    async def advance_clock(account, minutes, *, is_active=False):
        for start in range(0, minutes, 10):
            await refresh_tokens(account)
            if is_active:
                await account.client.post("/healthcare/activity", json={})
            clock.advance(minutes=min(10, minutes - start))

    return advance_clock
