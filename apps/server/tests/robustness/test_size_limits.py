from uuid import uuid4

import pytest

from dev.identity_provider import create_dev_oidc_client
from dev.organizations import enable_sso
from dev.stream_client import StreamEventError, start_stream
from tests.fixtures.waiting import wait_until
from tests.robustness.operations import OPERATIONS, get_error
from tests.robustness.scenario import build_minimal_value
from tolka.core.body_limit import MAX_BODY_BYTES
from tolka.core.sockets import MAX_PACKET_LENGTH
from tolka.dictation.transcription import MAX_DURATION_SECONDS
from tolka.engines.audio import PCM_BYTES_PER_SECOND
from tolka.speech.schemas import MAX_CHUNK_BYTES
from tolka.sso.domains import MAX_DOMAIN_COUNT

JSON_HEADERS = {"Content-Type": "application/json"}


def build_excessive_value(schema):
    """Returns the smallest value above the limit of `schema`, or None if it declares no limit."""
    match schema:
        case {"maxLength": limit}:
            return "a" * (limit + 1)
        case {"maxItems": limit}:
            return build_minimal_value(schema | {"minItems": limit + 1})
        case {"maximum": limit}:
            return int(limit) + 1
        case {"exclusiveMaximum": limit}:
            return int(limit)
    return None


@pytest.mark.usefixtures("disable_rate_limits")
async def test_value_above_a_declared_limit_is_refused_by_name(create_scenario):
    scenario = await create_scenario(OPERATIONS["GET /me"])
    accepted_fields = []

    for operation in OPERATIONS.values():
        for name, schema in operation.fields.items():
            if value := build_excessive_value(schema):
                values = scenario.build_values(operation) | {name: value}
                error = await get_error(scenario.member, operation, values)
                if f"{name}: " not in error.get("message", ""):
                    accepted_fields.append(f"{operation} {name}")

    assert accepted_fields == []


async def test_body_at_the_limit_is_accepted(account):
    body = b"{}".ljust(MAX_BODY_BYTES)

    response = await account.client.post("/tokens/estimate", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_body_above_the_limit_is_refused(client):
    body = b"{}".ljust(MAX_BODY_BYTES + 1)

    response = await client.post("/translations", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "request_entity_too_large")


async def test_chunked_body_above_the_limit_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_BODY_BYTES // 2)

    response = await client.post("/translations", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(
    "path", ["/assistant/dictations?language=en", "/files"], ids=["recording", "file"]
)
async def test_streamed_body_may_exceed_the_general_limit(account, path):
    response = await account.client.post(path, files={"file": bytes(MAX_BODY_BYTES + 1)})

    assert response.json().get("code") != "request_entity_too_large"


async def test_recording_above_the_limit_is_refused(account):
    pcm = bytes((MAX_DURATION_SECONDS + 1) * PCM_BYTES_PER_SECOND)

    response = await account.client.post("/assistant/dictations?language=en", content=pcm)

    assert response.json()["code"] == "recording_too_long"


async def test_audio_chunk_above_the_limit_is_refused(owner):
    stream = await start_stream(owner.socket)

    with pytest.raises(StreamEventError, match="invalid_request"):
        await stream.send_chunk(0, bytes(MAX_CHUNK_BYTES + 2))


async def test_stream_past_the_account_limit_is_refused(context, account, connect_socket):
    for _ in range(context.settings.speech.max_streams_per_user):
        await start_stream(await connect_socket(account))

    with pytest.raises(StreamEventError, match="speech_capacity_exceeded"):
        await start_stream(await connect_socket(account))


async def test_domain_past_the_limit_is_refused(context, organization, replace_providers):
    replace_providers(
        oidc_client=create_dev_oidc_client(context.settings, context.providers.dns_resolver)
    )
    async with context.database.begin() as db_session:
        record = await db_session.merge(organization.record)
        await enable_sso(db_session, context, record, f"{uuid4().hex}.test")

    responses = [
        await organization.owner.client.post(
            "/organization/sso/domains", json={"name": f"domain-{index}.test"}
        )
        for index in range(MAX_DOMAIN_COUNT)
    ]

    assert [r.json()["code"] for r in responses if r.is_error] == ["too_many_domains"]


async def test_packet_above_the_limit_closes_the_socket(account, connect_socket):
    socket = await connect_socket(account)

    await socket.emit("msg:send", {"body": "a" * MAX_PACKET_LENGTH})

    assert await wait_until(lambda: not socket.connected)
