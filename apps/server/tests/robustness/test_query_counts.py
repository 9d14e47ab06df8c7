from contextvars import ContextVar
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import event

from tests.robustness.operations import OPERATIONS, ROUTES, send_request
from tests.robustness.scenario import create_records
from tolka.sessions.jobs import index_session

READ_ROUTES = [
    *(route for route in ROUTES if route.method == "GET"),
    OPERATIONS["POST /sessions/search"],
]
FILTER_NAMES = {"action", "mode", "since", "until", "userId", "limit"}

# Keeps the queries of background tasks out of the count.
request_statements = ContextVar("request_statements", default=None)


@pytest.fixture
async def count_queries(app, context, owner):
    def record_statement(_connection, _cursor, statement, *_details):
        if (statements := request_statements.get()) is not None:
            statements.append(statement)

    async def count_for_route(route, values):
        statements = []
        token = request_statements.set(statements)
        response = await send_request(client, route, values)
        request_statements.reset(token)
        assert not response.is_server_error
        return len(statements)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://127.0.0.1",
        headers=owner.account.client.headers,
    ) as client:
        yield count_for_route
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def add_rows(context, owner, sign_in, sign_in_member, add_contact):
    """Adds a row to each list of `owner`, and to the lists inside the records of `record_ids`."""
    client = owner.account.client

    async def add_to_lists(record_ids):
        room, conversation_id = {"id": record_ids["roomId"]}, record_ids["conversationId"]
        await owner.send("room:join", code=record_ids["code"])
        await owner.type_message(room, "Hi")
        await owner.send("msg:send", id=str(uuid4()), conversationId=conversation_id, body="Hi")
        await owner.send("room:leave", roomId=room["id"])

        new_ids = await create_records(owner, await add_contact(owner.account))
        await owner.send("room:leave", roomId=new_ids["roomId"])
        call = await owner.send(
            "call:start", calleeId=new_ids["calleeId"], hasVideo=False, language="en"
        )
        await owner.send("call:end", callId=call["id"])

        inviter, blocked = await sign_in(), await add_contact(owner.account)
        await inviter.client.post("/contacts/invitations", json={"email": owner.account.user.email})
        await client.put(f"/contacts/blocks/{blocked.user.id}")
        invitation = {"email": f"{uuid4().hex}@tolka.test", "role": "member"}
        for path in ("/contacts/invitations", "/organization/invitations"):
            (await client.post(path, json=invitation)).raise_for_status()
        await sign_in_member()
        await sign_in(email=owner.account.user.email)
        for session in (await client.get("/sessions")).json()["items"]:
            await index_session(context, session["id"])

    return add_to_lists


async def test_no_list_issues_a_query_per_row(create_scenario, add_rows, count_queries):
    scenario = await create_scenario(OPERATIONS["GET /me"])

    async def count_after_adding_rows():
        await add_rows(scenario.record_ids)
        counts = {}
        for route in READ_ROUTES:
            values = scenario.build_values(route) | {"query": "hi"}
            unfiltered = {name: value for name, value in values.items() if name not in FILTER_NAMES}
            counts[str(route)] = await count_queries(route, unfiltered)
        return counts

    assert await count_after_adding_rows() == await count_after_adding_rows()
