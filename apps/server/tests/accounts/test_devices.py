import httpx
import pytest

from dev.providers import create_dev_providers
from tests.fixtures.server import serve_app
from tests.fixtures.waiting import wait_until
from tolka.app import create_app

WEB_ORIGIN = "https://web.tolka.test"


async def list_devices(account):
    return (await account.client.get("/me/devices")).json()["items"]


@pytest.fixture
async def second_device(sign_in, account):
    return await sign_in(email=account.user.email)


@pytest.fixture
async def web_client(settings, second_device):
    """Calls a second API process, which allows `WEB_ORIGIN`, from that origin."""
    web_settings = settings.model_copy(update={"allowed_origins": [WEB_ORIGIN]})
    app = create_app(web_settings, create_dev_providers(web_settings))
    headers = {"Authorization": f"Bearer {second_device.access_token}", "Origin": WEB_ORIGIN}
    async with serve_app(app) as url, httpx.AsyncClient(base_url=url, headers=headers) as client:
        yield client


@pytest.mark.usefixtures("second_device")
async def test_current_device_is_listed_first(account):
    assert [device["isCurrent"] for device in await list_devices(account)] == [True, False]


async def test_revoked_device_loses_access_and_its_socket(account, second_device, connect_socket):
    socket = await connect_socket(second_device)
    device_id = (await list_devices(account))[1]["id"]

    await account.client.delete(f"/me/devices/{device_id}")

    await wait_until(lambda: not socket.connected)
    assert (await second_device.client.get("/me")).status_code == 401
    assert len(await list_devices(account)) == 1


async def test_another_users_device_cannot_be_revoked(account, sign_in):
    device_id = (await list_devices(account))[0]["id"]

    response = await (await sign_in()).client.delete(f"/me/devices/{device_id}")

    assert response.status_code == 404


async def test_client_on_an_allowed_origin_sees_the_same_balance_and_history(account, web_client):
    body = {"text": "good morning", "sourceLang": "en", "targetLang": "es"}
    translation = (await account.client.post("/translations", json=body)).json()

    me, history = await web_client.get("/me"), await web_client.get("/sessions")

    assert me.headers["access-control-allow-origin"] == WEB_ORIGIN
    assert me.json()["subscription"]["tokenBalance"] == await account.get_balance() == 34_999
    assert [session["id"] for session in history.json()["items"]] == [translation["sessionId"]]


async def test_other_origins_are_not_allowed(account):
    response = await account.client.get("/me", headers={"Origin": WEB_ORIGIN})

    assert "access-control-allow-origin" not in response.headers
