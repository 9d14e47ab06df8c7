from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlmodel import col, update

from dev.model_server import SAMPLE_REPLY, count_usage
from tests.fixtures.assistant import AssistantClient
from tests.fixtures.waiting import wait_until
from tolka.assistant.generation import interrupt_generations
from tolka.assistant.jobs import fail_abandoned_replies
from tolka.billing.costs import compute_chat_cost
from tolka.models.assistant import AssistantReply


@pytest.fixture
async def streaming_reply(assistant, account, connect_socket):
    """A reply that has sent some text and never ends by itself."""
    socket = await connect_socket(account)
    reply = await assistant.start_reply("[hang]")
    await socket.wait_for_events("assistant:delta", 6)
    return reply


async def test_no_model_is_configured_by_default(account):
    assert (await account.client.get("/assistant/models")).json()["items"] == []


async def test_reply_streams_over_the_socket(assistant, account, connect_socket):
    socket = await connect_socket(account)

    await assistant.complete_reply("Hello")

    deltas = await socket.wait_for_events("assistant:delta", len(SAMPLE_REPLY.split()))
    assert "".join(delta["text"] for delta in deltas) == SAMPLE_REPLY


async def test_reply_is_settled_from_reported_usage(assistant, account, model_server):
    balance = await account.get_balance()

    reply = await assistant.complete_reply("word " * 500)

    usage = count_usage(model_server.requests[0], len(SAMPLE_REPLY.split()))
    assert reply["tokensUsed"] == compute_chat_cost(usage["total_tokens"])
    assert await account.get_balance() == balance - reply["tokensUsed"]


async def test_balance_below_the_estimate_blocks_the_request(sign_in, model_server):
    account = await sign_in(token_balance=3)

    response = await AssistantClient(account).post_request("Hello")

    assert response.status_code == 402
    assert (await account.client.get("/sessions")).json()["items"] == []


async def test_repeated_request_creates_one_reply(assistant, model_server):
    reply_id = str(uuid4())
    first = await assistant.complete_reply("Hello", replyId=reply_id)

    assert await assistant.complete_reply("Hello", replyId=reply_id) == first
    assert len(model_server.requests) == 1


async def test_another_model_receives_the_earlier_turns(assistant, model_server):
    first = await assistant.complete_reply("First")

    await assistant.complete_reply(
        "Second", sessionId=first["sessionId"], modelName="Stand-in mini"
    )

    contents = [message["content"] for message in model_server.requests[-1]["messages"]]
    assert contents[1:] == ["First", SAMPLE_REPLY, "Second"]


async def test_regenerating_keeps_the_earlier_reply(assistant):
    first = await assistant.complete_reply("Hello")

    second = await assistant.complete_reply(sessionId=first["sessionId"])

    assert [turn["replies"] for turn in await assistant.list_turns(first)] == [[first, second]]


async def test_reply_text_is_searchable_in_history(assistant, account):
    reply = await assistant.complete_reply("Hello")

    search = {"query": "cansada", "mode": "assistant"}
    [session] = (await account.client.post("/sessions/search", json=search)).json()["items"]

    assert (session["id"], session["tokensUsed"]) == (reply["sessionId"], reply["tokensUsed"])


async def test_other_account_cannot_continue_a_conversation(assistant, sign_in):
    reply = await assistant.complete_reply("Hello")
    other = AssistantClient(await sign_in())

    assert (await other.post_request("Hi", sessionId=reply["sessionId"])).status_code == 404


async def test_second_prompt_is_refused_while_a_reply_is_generating(assistant, streaming_reply):
    response = await assistant.post_request("Hi", sessionId=streaming_reply["sessionId"])

    assert response.json()["code"] == "reply_running"


async def test_stopped_reply_is_charged_for_its_text(assistant, account, streaming_reply):
    await account.client.post(f"/assistant/replies/{streaming_reply['id']}/stop")

    reply = await assistant.wait_for_end(streaming_reply)
    assert (reply["status"], reply["text"]) == ("stopped", "This is a **scripted reply** from ")
    assert 0 < reply["tokensUsed"] < streaming_reply["tokensUsed"]


async def test_stop_request_of_another_process_ends_the_stream(
    context, model_server, streaming_reply
):
    is_reply = col(AssistantReply.id) == UUID(streaming_reply["id"])
    async with context.database.begin() as db_session:
        await db_session.exec(update(AssistantReply).where(is_reply).values(is_stop_requested=True))

    assert await wait_until(lambda: model_server.open_stream_count == 0)


async def test_deleting_the_conversation_ends_the_stream(account, model_server, streaming_reply):
    await account.client.delete(f"/sessions/{streaming_reply['sessionId']}")

    assert await wait_until(lambda: model_server.open_stream_count == 0)


async def test_shutdown_keeps_the_text_and_refunds(assistant, context, streaming_reply):
    await interrupt_generations(context)

    reply = await assistant.wait_for_end(streaming_reply)
    assert (reply["errorCode"], reply["tokensUsed"]) == ("reply_interrupted", 0)
    assert reply["text"].startswith("This is")


async def test_reply_without_checkpoints_is_refunded(
    assistant, context, streaming_reply, monkeypatch
):
    monkeypatch.setattr("tolka.assistant.jobs.MAX_CHECKPOINT_AGE", -timedelta(minutes=1))

    await fail_abandoned_replies(context)

    reply = await assistant.wait_for_end(streaming_reply)
    assert (reply["status"], reply["tokensUsed"]) == ("failed", 0)


@pytest.mark.parametrize(
    ("prompt", "model_name", "expected_code", "expected_word_count"),
    [
        ("[429]", "Stand-in", "model_rate_limited", 0),
        ("[500]", "Stand-in", "model_unavailable", 0),
        ("[empty]", "Stand-in", "model_output_invalid", 0),
        ("[cut]", "Stand-in", "reply_interrupted", 6),
        ("[reset]", "Stand-in", "reply_interrupted", 6),
        ("[hang]", "Short timeout", "model_timeout", 6),
    ],
)
async def test_failed_reply_keeps_prompt_and_text_and_is_refunded(
    assistant, account, prompt, model_name, expected_code, expected_word_count
):
    balance = await account.get_balance()

    reply = await assistant.complete_reply(prompt, modelName=model_name)

    assert (reply["errorCode"], len(reply["text"].split())) == (expected_code, expected_word_count)
    assert (await assistant.list_turns(reply))[0]["prompt"] == prompt
    assert await account.get_balance() == balance


async def test_failed_reply_can_be_retried(assistant):
    failed = await assistant.complete_reply("[500]")

    assert (await assistant.complete_reply(sessionId=failed["sessionId"]))["text"] == SAMPLE_REPLY


async def test_reply_without_usage_is_charged_by_length(assistant):
    reply = await assistant.complete_reply("[no-usage]")

    assert (reply["text"], reply["tokensUsed"], reply["isCostExact"]) == (SAMPLE_REPLY, 2, False)
