import pytest

from dev.scripted_recognizer import SCRIPTS, ScriptedRecognizer
from tests.fixtures.server import serve_app
from tests.meetings.support import Member
from tolka.app import create_app
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speech_factory import create_stream_capacity


@pytest.fixture
def installed_recognition(context):
    return context.providers.recognition


@pytest.fixture(autouse=True)
def use_scripted_speech(context, replace_providers, installed_recognition):
    """The scripted recogniser is not approved for healthcare content."""
    replace_providers(
        recognition=RecognitionRouter([ScriptedRecognizer(SCRIPTS)], []),
        stream_capacity=create_stream_capacity(context.settings.speech),
    )


@pytest.fixture
def connect_member(sign_in, connect_socket, server_url):
    async def connect(url=server_url, **options):
        account = await sign_in(**options)
        return Member(account, await connect_socket(account, url))

    return connect


@pytest.fixture
async def second_server_url(context):
    """Another API instance, which reaches the first only through PostgreSQL and Redis."""

    class SharedProviders(type(context.providers)):
        async def close(self):
            """The first instance owns the engines."""

    providers = SharedProviders(**vars(context.providers))
    async with serve_app(create_app(context.settings, providers)) as url:
        yield url


@pytest.fixture
async def host(connect_member):
    return await connect_member(display_name="Hana")


@pytest.fixture
async def room(host):
    room = (await host.account.client.post("/rooms")).json()
    await host.send("room:join", code=room["code"])
    return room


@pytest.fixture
def join_room(connect_member, room):
    async def join(**options):
        member = await connect_member(**options)
        await member.send("room:join", code=room["code"])
        return member

    return join


@pytest.fixture
def connect_contacts(sign_in_contacts, connect_socket, server_url):
    async def connect(caller_options=None, callee_options=None, callee_url=server_url):
        caller, callee = await sign_in_contacts(
            {"display_name": "Ada", **(caller_options or {})},
            {"display_name": "Beto", "language": "es", **(callee_options or {})},
        )
        return (
            Member(caller, await connect_socket(caller)),
            Member(callee, await connect_socket(callee, callee_url)),
        )

    return connect
