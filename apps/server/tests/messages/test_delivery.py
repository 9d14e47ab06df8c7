import asyncio
from uuid import uuid4

import pytest

from tests.messages.devices import Device
from tolka.messages.schemas import MAX_MESSAGE_LENGTH


@pytest.fixture
async def non_member(devices, account, connect_socket):
    return Device(account, await connect_socket(account), devices[0].conversation_id)


async def test_message_reaches_peer_and_other_device_of_sender(devices, add_device):
    sender, recipient = devices
    second_device = await add_device(sender)
    ack = await sender.send_message(body="Hola\x00 😆")

    assert ack["data"]["body"] == "Hola\x00 😆"
    assert await recipient.socket.wait_for_events("msg:new") == [ack["data"]]
    assert await second_device.socket.wait_for_events("msg:new") == [ack["data"]]


async def test_resend_after_lost_ack_stores_one_copy(devices):
    sender, recipient = devices
    message_id = str(uuid4())
    acks = await asyncio.gather(
        *(sender.send_message(id=message_id, body="Hola") for _ in range(5))
    )

    assert await recipient.list_messages() == [acks[0]["data"]]
    assert acks == [acks[0]] * 5


async def test_concurrent_sends_get_consecutive_sequences(devices):
    await asyncio.gather(*(device.send_message(body="Hola") for device in devices * 10))
    assert [item["sequence"] for item in await devices[0].list_messages()] == list(range(1, 21))


async def test_catch_up_starts_after_cursor(devices):
    sender, recipient = devices
    for body in ("one", "two", "three"):
        await sender.send_message(body=body)
    assert [item["body"] for item in await recipient.list_messages(after=1)] == ["two", "three"]


async def test_id_of_another_senders_message_is_refused(devices):
    sender, recipient = devices
    ack = await sender.send_message(body="Hola")
    reused = await recipient.send_message(id=ack["data"]["id"], body="Hello")
    assert reused["error"]["code"] == "conflict"


@pytest.mark.parametrize(
    "fields",
    [{}, {"body": ""}, {"body": "a" * (MAX_MESSAGE_LENGTH + 1)}, {"body": "a", "ciphertext": "b"}],
)
async def test_invalid_content_is_refused(devices, fields):
    assert (await devices[0].send_message(**fields))["error"]["code"] == "invalid_request"


async def test_blocked_user_cannot_send(devices):
    sender, recipient = devices
    await recipient.client.put(f"/contacts/blocks/{sender.account.user.id}")
    assert (await sender.send_message(body="Hola"))["error"]["code"] == "not_reachable"


async def test_pair_of_users_has_one_conversation(devices):
    first, second = devices
    body = {"peerId": str(first.account.user.id)}
    response = await second.client.post("/conversations", json=body)
    assert response.json()["id"] == first.conversation_id


async def test_conversation_with_non_contact_is_refused(account, sign_in):
    body = {"peerId": str((await sign_in()).user.id)}
    assert (await account.client.post("/conversations", json=body)).status_code == 403


async def test_non_member_cannot_read(devices, non_member):
    ack = await devices[0].send_message(body="Hola")

    assert (await non_member.client.get("/conversations")).json()["items"] == []
    assert (await non_member.client.get(f"{non_member.path}/messages")).status_code == 404
    assert (await non_member.translate_message(ack)).status_code == 404
    assert non_member.socket.received == {}


async def test_non_member_cannot_write(non_member):
    assert (await non_member.send_message(body="Hola"))["error"]["code"] == "not_found"
    assert (await non_member.send_receipt(delivered=1))["error"]["code"] == "not_found"
    assert (await non_member.enable_encryption()).status_code == 404


async def test_receipt_reaches_sender(devices):
    sender, recipient = devices
    await sender.send_message(body="Hola")
    await recipient.send_receipt(delivered=1, read=1)

    [receipt] = await sender.socket.wait_for_events("msg:receipt")
    assert (receipt["deliveredSequence"], receipt["readSequence"]) == (1, 1)


async def test_progress_stays_between_previous_value_and_last_message(devices):
    sender, recipient = devices
    await sender.send_message(body="Hola")
    await recipient.send_receipt(delivered=99, read=99)

    receipt = (await recipient.send_receipt(delivered=0))["data"]
    assert (receipt["deliveredSequence"], receipt["readSequence"]) == (1, 1)
