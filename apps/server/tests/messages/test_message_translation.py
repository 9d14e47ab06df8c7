import asyncio
from dataclasses import replace

import pytest

TEXT = "Mi hermano vive en una casa grande."
DECRYPTED = {"text": TEXT, "digestKey": "0123456789abcdef"}


async def count_charged_tokens(device):
    entries = await device.account.list_ledger_entries()
    return -sum(entry["delta"] for entry in entries if entry["reason"] != "grant")


async def test_translation_is_cached_with_plaintext_message(devices):
    sender, recipient = devices
    response = await recipient.translate_message(await sender.send_message(body=TEXT))

    [message] = await recipient.list_messages()
    assert "brother" in response.json()["text"]
    assert message["translatedCache"] == response.json()


async def test_cached_translation_is_hidden_from_sender(devices):
    sender, recipient = devices
    response = await recipient.translate_message(await sender.send_message(body=TEXT))
    response.raise_for_status()

    [message] = await sender.list_messages()
    assert message["translatedCache"] is None


async def test_translation_reports_a_changed_value(context, devices, monkeypatch):
    translate_batch = context.providers.translator.translate_batch

    async def flag_results(*arguments):
        results = await translate_batch(*arguments)
        return [replace(result, values_preserved=False) for result in results]

    monkeypatch.setattr(context.providers.translator, "translate_batch", flag_results)
    sender, recipient = devices

    response = await recipient.translate_message(await sender.send_message(body=TEXT))

    assert response.json()["valuesPreserved"] is False


async def test_concurrent_translations_are_charged_once(devices):
    sender, recipient = devices
    ack = await sender.send_message(body=TEXT)
    await asyncio.gather(*(recipient.translate_message(ack) for _ in range(3)))
    assert await count_charged_tokens(recipient) == 1


@pytest.mark.parametrize("body", ["I will see you at the station tomorrow morning.", "👍 10:30"])
async def test_message_that_needs_no_translation_is_free(devices, body):
    sender, recipient = devices
    response = await recipient.translate_message(await sender.send_message(body=body))

    assert response.json()["text"] == body
    assert await count_charged_tokens(recipient) == 0


async def test_reader_without_tokens_is_refused(open_conversation):
    sender, recipient = await open_conversation({"language": "es"}, {"token_balance": 0})
    response = await recipient.translate_message(await sender.send_message(body=TEXT))
    assert response.status_code == 402


async def test_translation_of_encrypted_message_is_not_stored(encrypted_devices):
    sender, recipient = encrypted_devices
    response = await recipient.translate_message(await sender.send_envelope(), decrypted=DECRYPTED)

    [message] = await recipient.list_messages()
    assert "brother" in response.json()["text"]
    assert message["translatedCache"] is None
    assert (await recipient.client.get("/sessions")).json()["items"] == []


async def test_encrypted_message_is_charged_once(encrypted_devices):
    sender, recipient = encrypted_devices
    ack = await sender.send_envelope()
    for _ in range(2):
        await recipient.translate_message(ack, decrypted=DECRYPTED)
    assert await count_charged_tokens(recipient) == 1


async def test_other_text_under_same_message_is_charged(encrypted_devices):
    sender, recipient = encrypted_devices
    ack = await sender.send_envelope()
    for text in (TEXT, "Mi hermana trabaja en el hospital."):
        await recipient.translate_message(ack, decrypted={**DECRYPTED, "text": text})
    assert await count_charged_tokens(recipient) == 2
