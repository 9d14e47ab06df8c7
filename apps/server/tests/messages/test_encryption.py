from datetime import timedelta

import pytest

from tolka.messages.schemas import MAX_DEVICES_PER_USER

HEALTHCARE = {"account_type": "healthcare"}


@pytest.mark.parametrize("options", [(HEALTHCARE, None), (None, HEALTHCARE)])
async def test_healthcare_member_forces_encryption(open_conversation, options):
    sender, _ = await open_conversation(*options)

    conversation = await sender.get_conversation()
    assert (conversation["e2ee"], conversation["requiresEncryption"]) == (True, True)
    assert (await sender.send_message(body="Hola"))["error"]["code"] == "encryption_required"


async def test_encrypted_conversation_refuses_plaintext(encrypted_devices):
    ack = await encrypted_devices[1].send_message(body="Hola")
    assert ack["error"]["code"] == "encryption_required"


async def test_envelope_is_delivered_unchanged(encrypted_devices):
    sender, recipient = encrypted_devices
    await sender.send_envelope()

    [message] = await recipient.list_messages()
    assert (message["ciphertext"], message["body"]) == ("sealed", None)


async def test_peer_without_key_blocks_sending(devices):
    await devices[0].publish_key()
    assert (await devices[0].send_envelope())["error"]["code"] == "peer_has_no_key"


async def test_envelope_that_misses_a_device_is_refused(encrypted_devices, add_device):
    sender, recipient = encrypted_devices
    stale_keys = await sender.list_receiving_keys()
    await (await add_device(recipient)).publish_key()

    ack = await sender.send_message(ciphertext="sealed", receivingKeys=stale_keys)
    assert ack["error"]["code"] == "stale_devices"


async def test_resend_succeeds_after_devices_change(encrypted_devices):
    sender, recipient = encrypted_devices
    fields = {"ciphertext": "sealed", "receivingKeys": await sender.list_receiving_keys()}
    ack = await sender.send_message(**fields)
    await recipient.publish_key()

    assert await sender.send_message(id=ack["data"]["id"], **fields) == ack


async def test_new_key_is_announced_to_peer(devices):
    await devices[0].publish_key()
    assert await devices[1].socket.wait_for_events("conversations:changed") == [{}]


async def test_bundle_signed_for_another_user_is_refused(devices):
    response = await devices[0].client.put("/device-key", json=devices[1].create_bundle())
    assert response.status_code == 422


async def test_expired_key_is_withdrawn(devices):
    await devices[0].publish_key(lifetime=timedelta(seconds=-1))
    assert await devices[1].list_receiving_keys() == []


async def test_sign_out_withdraws_key(devices):
    await devices[0].publish_key()
    (await devices[0].client.post("/auth/sign-out")).raise_for_status()
    assert await devices[1].list_receiving_keys() == []


async def test_device_past_limit_replaces_least_recent_one(devices, add_device):
    await devices[0].publish_key()
    [oldest_key] = await devices[0].list_receiving_keys()
    for _ in range(MAX_DEVICES_PER_USER):
        await (await add_device(devices[0])).publish_key()

    keys = await devices[1].list_receiving_keys()
    assert len(keys) == MAX_DEVICES_PER_USER
    assert oldest_key not in keys


async def test_message_in_flight_during_reinstall_is_reported_to_sender(encrypted_devices):
    sender, recipient = encrypted_devices
    await sender.send_envelope()
    await recipient.send_receipt(delivered=1, unreadable=[1])

    assert (await sender.get_conversation())["peer"]["unreadableSequences"] == [1]


async def test_delivered_message_is_not_reported_by_later_device(encrypted_devices):
    sender, recipient = encrypted_devices
    await sender.send_envelope()
    await recipient.send_receipt(delivered=1)

    receipt = await recipient.send_receipt(delivered=1, unreadable=[1])
    assert receipt["data"]["unreadableSequences"] == []


async def test_report_is_cleared_when_another_device_opens_message(encrypted_devices):
    sender, recipient = encrypted_devices
    await sender.send_envelope()
    await recipient.send_receipt(delivered=1, unreadable=[1])

    receipt = await recipient.send_receipt(delivered=1, opened=[1])
    assert receipt["data"]["unreadableSequences"] == []
