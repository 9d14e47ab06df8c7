from dataclasses import dataclass

import httpx
import pytest

from dev.synthetic_speech import synthesize_pcm
from tests.fixtures.accounts import SignedInAccount


@dataclass
class Bubble:
    account: SignedInAccount
    token: str
    client: httpx.AsyncClient

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    async def dictate(self, pcm=None):
        content = synthesize_pcm("We need some milk and coffee.") if pcm is None else pcm
        return await self.client.post(
            "/dictation/transcriptions", content=content, headers=self.headers
        )


@pytest.fixture
def enable_bubble(sign_in, client):
    """Signs in with `AccountOptions`, accepts the disclosure and requests a credential."""

    async def create_bubble(**options):
        account = await sign_in(**options)
        await account.client.patch(
            "/dictation/preference", json={"enabled": True, "acceptsDisclosure": True}
        )
        response = await account.client.post("/dictation/credential")
        return Bubble(account, response.json()["token"], client)

    return create_bubble


@pytest.fixture
async def bubble(enable_bubble):
    return await enable_bubble()
