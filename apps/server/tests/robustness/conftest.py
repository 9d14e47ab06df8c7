import httpx
import pytest
import structlog

from dev.model_server import create_model_app, describe_stand_in_models
from dev.scripted_recognizer import SCRIPTS, ScriptedRecognizer
from dev.stream_client import start_stream
from tests.fixtures.server import serve_app
from tests.meetings.support import Member
from tests.robustness.scenario import Scenario, create_records
from tolka.contacts.service import link_users
from tolka.core.settings.assistant import ChatModelSettings
from tolka.engines.chat.openai_compatible import OpenAiCompatibleModel
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speech_factory import create_stream_capacity
from tolka.integrations.oidc import OidcClient
from tolka.speech.streams import detach_streams


@pytest.fixture(scope="package")
async def chat_model():
    async with serve_app(create_model_app()) as url:
        model = OpenAiCompatibleModel(ChatModelSettings(**describe_stand_in_models(url)[0]))
        yield model
        await model.close()


@pytest.fixture(autouse=True)
def use_plain_tracebacks():
    """structlog's default tracebacks take seconds each to render."""
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer])
    yield
    structlog.reset_defaults()


@pytest.fixture(autouse=True)
async def use_stand_ins(context, replace_providers, chat_model):
    replace_providers(
        chat_models=(chat_model,),
        # A generated issuer must never be contacted.
        oidc_client=OidcClient(httpx.MockTransport(lambda _: httpx.Response(404))),
        recognition=RecognitionRouter([ScriptedRecognizer(SCRIPTS)], []),
        stream_capacity=create_stream_capacity(context.settings.speech),
    )
    yield
    await detach_streams(context)
    # The jobs of these tests would only slow down the next test that runs the queue.
    await context.redis.delete(context.jobs.name)


@pytest.fixture
def disable_rate_limits(context, monkeypatch):
    async def allow_operation(*_arguments):
        pass

    monkeypatch.setattr(context.rate_limiter, "enforce_limit", allow_operation)


@pytest.fixture
def add_contact(context, sign_in):
    async def add_to_account(account):
        contact = await sign_in()
        async with context.database.begin() as db_session:
            await link_users(db_session, context, account.user, contact.user)
        return contact

    return add_to_account


@pytest.fixture
async def owner(organization, connect_socket):
    """The owner of an organization, whom no route refuses for their plan or role."""
    return Member(organization.owner, await connect_socket(organization.owner))


@pytest.fixture
def create_scenario(owner, add_contact):
    async def create_for_operation(operation):
        record_ids = await create_records(owner, await add_contact(owner.account))
        if "streamId" in operation.fields:
            record_ids["streamId"] = (await start_stream(owner.socket)).stream_id
        if "callId" in operation.fields:
            await owner.send("room:leave", roomId=record_ids["roomId"])
            call = await owner.send(
                "call:start", calleeId=record_ids["calleeId"], hasVideo=False, language="en"
            )
            record_ids["callId"] = call["id"]
        return Scenario(owner, record_ids)

    return create_for_operation
