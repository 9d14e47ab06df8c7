from tests.fixtures.assistant import AssistantClient
from tests.fixtures.sessions import build_segment, save_session


def get_system_message(model_server):
    return model_server.requests[-1]["messages"][0]["content"]


async def test_oldest_turns_are_dropped_to_fit_the_context(assistant, model_server):
    first = await assistant.complete_reply("oldest " * 300)
    await assistant.complete_reply("Newer", sessionId=first["sessionId"])

    reply = await assistant.complete_reply(
        "Newest", sessionId=first["sessionId"], modelName="Stand-in mini"
    )

    messages = model_server.requests[-1]["messages"]
    assert [item["content"] for item in messages if item["role"] == "user"] == ["Newer", "Newest"]
    assert reply["omittedContext"] == "earlier_turns"


async def test_context_error_of_the_model_is_retried_with_less_input(assistant):
    first = await assistant.complete_reply("word " * 1000)

    reply = await assistant.complete_reply("[overflow]", sessionId=first["sessionId"])

    assert (reply["status"], reply["omittedContext"]) == ("done", "earlier_turns")


async def test_prompt_longer_than_the_context_is_refused(assistant):
    response = await assistant.post_request("word " * 1000, modelName="Stand-in mini")

    assert response.json()["code"] == "prompt_too_long"


async def test_transcript_accompanies_later_turns(assistant, account, context, model_server):
    source = await save_session(context, account, build_segment("Monday", speaker_label="1"))
    first = await assistant.complete_reply("Summarise", sourceSessionId=str(source.id))

    await assistant.complete_reply("When?", sessionId=first["sessionId"])

    assert get_system_message(model_server).endswith("Speaker 1: Monday")


async def test_deleted_transcript_is_no_longer_sent(assistant, account, context, model_server):
    source = await save_session(context, account, build_segment("Monday"))
    first = await assistant.complete_reply("Summarise", sourceSessionId=str(source.id))
    await account.client.delete(f"/sessions/{source.id}")

    await assistant.complete_reply("When?", sessionId=first["sessionId"])

    assert "Monday" not in get_system_message(model_server)


async def test_reply_says_when_the_transcript_was_trimmed(assistant, account, context):
    source = await save_session(context, account, build_segment("日本語" * 1000))

    reply = await assistant.complete_reply(
        "Summarise", sourceSessionId=str(source.id), modelName="Stand-in mini"
    )

    assert (reply["status"], reply["omittedContext"]) == ("done", "transcript_end")


async def test_transcript_of_another_account_is_refused(assistant, context, sign_in):
    source = await save_session(context, await sign_in(), build_segment("Secret"))

    response = await assistant.post_request("Summarise", sourceSessionId=str(source.id))

    assert response.status_code == 404


async def test_healthcare_account_lists_approved_models_only(sign_in, model_server):
    account = await sign_in(account_type="healthcare")

    models = (await account.client.get("/assistant/models")).json()["items"]

    assert [model["name"] for model in models] == ["Stand-in"]


async def test_healthcare_account_cannot_use_an_unapproved_model(sign_in, model_server):
    assistant = AssistantClient(await sign_in(account_type="healthcare"))

    response = await assistant.post_request("Hello", modelName="Stand-in mini")

    assert (response.json()["code"], len(model_server.requests)) == ("model_not_approved", 0)


async def test_phi_transcript_restricts_the_whole_conversation(assistant, account, context):
    source = await save_session(context, account, build_segment("Dose"), has_healthcare_peer=True)
    first = await assistant.complete_reply("Summarise", sourceSessionId=str(source.id))
    await account.client.delete(f"/sessions/{source.id}")

    response = await assistant.post_request(
        "More", sessionId=first["sessionId"], modelName="Stand-in mini"
    )

    assert response.json()["code"] == "model_not_approved"
