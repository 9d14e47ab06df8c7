"""The route and event tables drive these tests, so a new route or event is covered at once."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import DBAPIError

from tests.fixtures.sessions import build_segment, save_session
from tolka.app import EVENT_TABLES, create_api
from tolka.audit.policy import ACTIONS_BY_OPERATION, UNAUDITED_OPERATIONS, get_action
from tolka.models.user import User

ROUTES = {
    route["operationId"]: (method.upper(), path, "security" in route)
    for path, routes in create_api().openapi()["paths"].items()
    for method, route in routes.items()
}
# These take a bearer token that is not an access token.
OTHER_TOKEN_ROUTES = {"get_metrics", "transcribe_dictation"}
AUDITED_ROUTES = sorted(
    {name for name, (_, _, is_authenticated) in ROUTES.items() if is_authenticated}
    - OTHER_TOKEN_ROUTES
    - UNAUDITED_OPERATIONS
)
EVENTS = {name for table in EVENT_TABLES for name in table.client_events}
TRANSLATION = {"text": "Good morning", "sourceLang": "en", "targetLang": "es"}


@pytest.mark.parametrize("name", AUDITED_ROUTES)
async def test_route_writes_one_event(name, clinician, list_audit_events):
    method, path, _ = ROUTES[name]
    target_id = uuid4()

    await clinician.client.request(method, re.sub(r"\{\w+\}", str(target_id), path), json={})

    [audit_event] = await list_audit_events(clinician, name)
    assert audit_event.action == get_action(name, method)
    assert "{" not in path or audit_event.target_id == target_id


@pytest.mark.parametrize("name", sorted(EVENTS - UNAUDITED_OPERATIONS))
async def test_socket_event_writes_one_event(name, clinician, connect_socket, list_audit_events):
    socket = await connect_socket(clinician)

    await socket.call(name, {})

    assert len(await list_audit_events(clinician, name)) == 1


def test_policy_names_only_existing_operations():
    assert UNAUDITED_OPERATIONS | ACTIONS_BY_OPERATION.keys() <= ROUTES.keys() | EVENTS


async def test_created_session_is_the_target(clinician, list_audit_events):
    response = await clinician.client.post("/translations", json=TRANSLATION)

    [audit_event] = await list_audit_events(clinician, "create_translation")
    assert (audit_event.action, audit_event.error_code) == ("write", None)
    assert str(audit_event.target_id) == response.json()["sessionId"]


@pytest.mark.parametrize(
    ("method", "operation", "expected_action"),
    [("GET", "get_session", "read"), ("DELETE", "delete_session", "delete")],
)
async def test_session_access_names_its_action(
    method, operation, expected_action, context, clinician, list_audit_events
):
    session = await save_session(context, clinician, build_segment("Chest pain"))

    await clinician.client.request(method, f"/sessions/{session.id}")

    [audit_event] = await list_audit_events(clinician, operation)
    assert (audit_event.action, audit_event.error_code) == (expected_action, None)


async def test_refused_access_keeps_its_error_code(clinician, list_audit_events):
    await clinician.client.get(f"/sessions/{uuid4()}")

    [audit_event] = await list_audit_events(clinician, "get_session")
    assert audit_event.error_code == "not_found"


async def test_sign_in_writes_an_event(clinician, list_audit_events):
    [audit_event] = await list_audit_events(clinician, "start_sign_in")

    assert audit_event.action == "sign_in"


@pytest.mark.parametrize(("plan", "expected_count"), [("enterprise", 1), ("pro", 0)])
async def test_plan_decides_whether_a_standard_account_is_audited(
    plan, expected_count, sign_in, list_audit_events
):
    account = await sign_in(plan=plan)

    await account.client.get("/sessions")

    assert len(await list_audit_events(account, "list_sessions")) == expected_count


async def test_unaudited_account_costs_no_extra_query(context, account):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    await account.client.get("/sessions")
    event.remove(engine, "before_cursor_execute", record_statement)

    # One query authenticates the caller and one reads the page.
    assert len(statements) == 2


async def test_content_is_withheld_when_the_event_cannot_be_stored(context, clinician):
    session = await save_session(context, clinician, build_segment("Chest pain"))
    async with context.database.begin() as db_session:
        constraint = f"CHECK (target_id <> '{session.id}') NOT VALID"
        await db_session.exec(text(f"ALTER TABLE audit_events ADD {constraint}"))

    response = await clinician.client.get(f"/sessions/{session.id}")

    assert response.status_code == 500
    assert "Chest pain" not in response.text


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_events SET operation = 'changed'",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
    ],
)
async def test_database_rejects_a_change(statement, context):
    with pytest.raises(DBAPIError, match="append-only"):
        async with context.database.begin() as db_session:
            await db_session.exec(text(statement))


async def test_event_outlives_its_user(context, sign_in, list_audit_events):
    account = await sign_in(plan="enterprise")

    async with context.database.begin() as db_session:
        await db_session.delete(await db_session.get_one(User, account.user.id))

    assert len(await list_audit_events(account, "start_sign_in")) == 1
