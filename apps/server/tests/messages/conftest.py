import pytest

from tests.messages.devices import Device


@pytest.fixture
def open_conversation(sign_in_contacts, connect_socket):
    """Returns one connected device of each of two contacts. Takes each one's `AccountOptions`."""

    async def connect_pair(first_options=None, second_options=None):
        first, second = await sign_in_contacts(first_options, second_options)
        response = await first.client.post("/conversations", json={"peerId": str(second.user.id)})
        return [
            Device(account, await connect_socket(account), response.json()["id"])
            for account in (first, second)
        ]

    return connect_pair


@pytest.fixture
async def devices(open_conversation):
    return await open_conversation({"language": "es"})


@pytest.fixture
async def encrypted_devices(devices):
    for device in devices:
        await device.publish_key()
    await devices[0].enable_encryption()
    return devices


@pytest.fixture
def add_device(sign_in, connect_socket):
    async def connect_device(device):
        account = await sign_in(email=device.account.user.email)
        return Device(account, await connect_socket(account), device.conversation_id)

    return connect_device
