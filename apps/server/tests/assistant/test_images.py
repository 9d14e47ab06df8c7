from uuid import UUID

import pytest

from dev.model_server import draw_landscape
from tolka.storage.service import get_storage_key


@pytest.fixture
async def image_reply(assistant):
    return await assistant.complete_reply("Hills", kind="image")


async def test_generated_image_is_served_to_its_owner(account, image_reply):
    response = await account.client.get(f"/assistant/replies/{image_reply['id']}/image")

    assert response.content == draw_landscape("Hills")


async def test_other_account_cannot_read_the_image(sign_in, image_reply):
    other = await sign_in()

    response = await other.client.get(f"/assistant/replies/{image_reply['id']}/image")

    assert response.status_code == 404


async def test_image_costs_the_configured_price(context, image_reply):
    assert image_reply["tokensUsed"] == context.settings.billing.generated_image_tokens


async def test_image_is_encrypted_at_rest(context, image_reply):
    key = get_storage_key(UUID(image_reply["imageFileId"]))

    assert draw_landscape("Hills")[:16] not in await context.providers.file_storage.read(key)


async def test_image_counts_toward_storage(account, image_reply):
    usage = (await account.client.get("/storage")).json()

    assert usage["usedBytes"] == len(draw_landscape("Hills"))


async def test_invalid_image_is_refunded(assistant):
    reply = await assistant.complete_reply("[cut]", kind="image")

    assert (reply["errorCode"], reply["tokensUsed"]) == ("model_output_invalid", 0)


async def test_model_without_the_capability_is_refused(assistant):
    response = await assistant.post_request("Hills", kind="image", modelName="Stand-in mini")

    assert response.json()["code"] == "model_unknown"
