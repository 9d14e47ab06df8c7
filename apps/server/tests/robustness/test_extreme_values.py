"""Sends valid requests and socket events in which one field at a time is replaced."""

import pytest

from tests.robustness.operations import EVENTS, OPERATIONS, ROUTES, TIMEOUT_SECONDS, get_error

EXTREME_TEXTS = ["", " ", "a\0b", "a\ud800b", "a\r\nb", "%_\\'\"", "😆", "é" * 70]
EXTREME_NUMBERS = [-1, 2**31 - 1, 2**31, 2**63, 10**400, float("inf"), float("nan")]
EXTREME_TIMES = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-01-01T00:00:00"]
MALFORMED_PAYLOADS = [None, 1, "text", b"\xff", [], [{}], {}, {"\0": "\ud800"}, ({}, {}, {})]

pytestmark = pytest.mark.usefixtures("disable_rate_limits")


def list_extreme_values(valid_value, schema):
    match valid_value, schema:
        case dict(), _:
            return [
                valid_value | {name: extreme_value}
                for name, value in valid_value.items()
                for extreme_value in list_extreme_values(value, {})
            ]
        case list(), _:
            item = valid_value[0] if valid_value else 0
            return [[extreme_value] for extreme_value in list_extreme_values(item, {})]
        case _, {"format": "uuid"} | {"enum": _} | {"type": "boolean"}:
            return []
        case int(), _:
            return EXTREME_NUMBERS
        case (_, {"format": "date-time"}) | ("2027-01-01T00:00:00Z", _):
            return EXTREME_TIMES
    return [*EXTREME_TEXTS, f"{valid_value}\0", f"{valid_value}\ud800"]


def has_extreme_values(operation):
    return any(list_extreme_values("", schema) for schema in operation.fields.values())


@pytest.mark.parametrize("operation", [*filter(has_extreme_values, OPERATIONS.values())], ids=str)
async def test_extreme_value_causes_no_internal_error(operation, create_scenario):
    scenario = await create_scenario(operation)
    failed_values = []

    for name, schema in operation.fields.items():
        for value in list_extreme_values(scenario.build_values(operation).get(name, ""), schema):
            values = scenario.build_values(operation) | {name: value}
            error = await get_error(scenario.member, operation, values)
            if error.get("code") in ("internal_error", "unavailable"):
                failed_values.append((name, value))

    assert failed_values == []


async def test_malformed_socket_payload_is_refused(owner):
    acks = [
        await owner.socket.call(event.path, payload, timeout=TIMEOUT_SECONDS)
        for event in EVENTS
        for payload in MALFORMED_PAYLOADS
    ]

    assert {ack["error"]["code"] for ack in acks} == {"invalid_request"}


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\0", b"[" * 100_000, b"9" * 10_000], ids=len)
async def test_malformed_json_is_refused(body, owner):
    headers = {"Content-Type": "application/json"}

    responses = [
        await owner.account.client.request(route.method, route.path, content=body, headers=headers)
        for route in ROUTES
        if route.body_fields
    ]

    assert {response.json()["code"] for response in responses} <= {"bad_request", "invalid_request"}
