"""Sends every operation that names a record as someone whom the record does not belong to."""

import json
import re
from uuid import uuid4

import pytest

from dev.model_server import ModelServer, describe_stand_in_models
from dev.scripted_recognizer import SCRIPTS, ScriptedRecognizer
from tests.fixtures.server import serve_app
from tests.isolation import operations
from tests.isolation.resources import ResourceFactory, connect_provider
from tolka.core.settings.assistant import AssistantSettings
from tolka.engines.chat.openai_compatible import OpenAiCompatibleModel
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speech_factory import create_stream_capacity
from tolka.models.user import Role
from tolka.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
ROUTES = {
    route["operationId"]: route | {"method": method.upper(), "path": path}
    for path, routes in DOCUMENT["paths"].items()
    for method, route in routes.items()
}
EVENTS = DOCUMENT["x-socket-events"]["client"]
CASES = [
    pytest.param(name, case, id=f"{name} {case.label}".strip())
    for name, cases in operations.RESOURCE_CASES.items()
    for case in cases
]
# An organization's admins share these records. Every other record is private, from them too.
ORGANIZATION_RESOURCES = {"member", "sent_member_invitation", "sso_domain"}
REFUSAL_CODES = {
    "not_found",
    "forbidden",
    "not_reachable",
    "not_participant",
    "not_room_host",
    "stream_not_attached",
}
FIRST_INDEXES = {"index": 0, "page_index": 0, "part_index": 0}


def has_id_input(name):
    if name in EVENTS:
        inputs = DOCUMENT["components"]["schemas"][EVENTS[name]["payload"]]
    else:
        inputs = [ROUTES[name].get("parameters"), ROUTES[name].get("requestBody")]
    return contains_uuid(inputs) or "{" in ROUTES.get(name, {}).get("path", "")


def contains_uuid(schema):
    text = json.dumps(schema)
    referenced_names = re.findall(r"#/components/schemas/(\w+)", text)
    schemas = DOCUMENT["components"]["schemas"]
    return '"uuid"' in text or any(contains_uuid(schemas[name]) for name in referenced_names)


async def send_operation(account, socket, name, payload, values):
    """Returns the error code, or None if the operation succeeded."""
    values = FIRST_INDEXES | values | {"new_id": uuid4()}
    payload = {
        key: value.format(**values) if isinstance(value, str) else value
        for key, value in payload.items()
    }
    if name in EVENTS:
        return (await socket.call(name, payload)).get("error", {}).get("code")
    route = ROUTES[name]
    response = await account.client.request(
        route["method"], route["path"].format(**values), json=payload or None
    )
    return response.json()["code"] if response.is_error else None


@pytest.fixture
async def factory(
    context,
    organization,
    sign_in_member,
    sign_in,
    connect_socket,
    run_queued_jobs,
    replace_providers,
):
    async with serve_app(ModelServer().app) as url:
        settings = AssistantSettings(models=describe_stand_in_models(url)).models[0]
        model = OpenAiCompatibleModel(settings)
        replace_providers(
            chat_models=(model,),
            recognition=RecognitionRouter([ScriptedRecognizer(SCRIPTS)], []),
            stream_capacity=create_stream_capacity(context.settings.speech),
        )
        owner = await sign_in_member(Role.ADMIN)
        yield ResourceFactory(
            context, organization.record, owner, sign_in, connect_socket, run_queued_jobs
        )
        await model.close()


@pytest.fixture
async def outsiders(context, account, create_owned_organization):
    other_organization = await create_owned_organization()
    await connect_provider(context, other_organization.record)
    return {"another user": account, "another organization's admin": other_organization.owner}


def test_every_operation_is_classified_once():
    classified_names = [
        *operations.RESOURCE_CASES,
        *operations.OWN_ROW_OPERATIONS,
        *operations.ADMIN_OPERATIONS,
        *operations.CALLER_OPERATIONS,
        *operations.PUBLIC_OPERATIONS,
    ]

    assert sorted(classified_names) == sorted([*ROUTES, *EVENTS])


def test_operation_that_takes_an_id_is_not_classified_as_taking_none():
    names = operations.CALLER_OPERATIONS | operations.PUBLIC_OPERATIONS

    assert list(filter(has_id_input, names)) == []


async def test_every_other_route_needs_an_access_token(client):
    statuses = {}
    for name in ROUTES.keys() - operations.PUBLIC_OPERATIONS:
        path = re.sub(r"\{\w+\}", str(uuid4()), ROUTES[name]["path"])
        statuses[name] = (await client.request(ROUTES[name]["method"], path)).status_code

    assert {name: status for name, status in statuses.items() if status != 401} == {}


@pytest.mark.parametrize(("name", "case"), CASES)
async def test_only_the_owner_reaches_a_record(
    name, case, factory, outsiders, organization, sign_in_member, connect_socket
):
    values = await factory.create_resource(case.resource)
    if case.resource in ORGANIZATION_RESOURCES:
        callers = outsiders | {"member": await sign_in_member()}
    else:
        callers = outsiders | {"own organization's admin": organization.owner}

    codes = {}
    for caller_name, caller in callers.items():
        socket = await connect_socket(caller) if name in EVENTS else None
        codes[caller_name] = await send_operation(caller, socket, name, case.payload, values)
    # Shows that the refusals are about the caller, and not about the request.
    owner_code = await send_operation(factory.owner, factory.socket, name, case.payload, values)

    assert set(codes.values()) <= REFUSAL_CODES, codes
    assert owner_code not in {*codes.values(), "invalid_request", "internal_error"}


@pytest.mark.parametrize("name", sorted(operations.ADMIN_OPERATIONS))
async def test_member_is_refused_an_admin_operation(name, sign_in_member):
    assert await send_operation(await sign_in_member(), None, name, {}, {}) == "forbidden"


async def test_no_list_shows_an_outsider_a_record(factory, outsiders):
    resource_names = {
        case.resource for cases in operations.RESOURCE_CASES.values() for case in cases
    }
    record_ids = {str(factory.owner.user.id), str(factory.organization.id)}
    # A user can be in one call at a time.
    for resource_name in sorted(resource_names - {"ringing_call"}):
        values = await factory.create_resource(resource_name)
        record_ids |= {str(value) for key, value in values.items() if key.endswith("_id")}
    paths = [
        route["path"]
        for route in ROUTES.values()
        if route["method"] == "GET" and "{" not in route["path"]
    ]

    for outsider in outsiders.values():
        for path in paths:
            response = await outsider.client.get(
                path, params={"userId": str(factory.owner.user.id)}
            )
            assert not any(record_id in response.text for record_id in record_ids), path
