"""The limits are those of docs/limits.md."""

import pytest
from limits import parse

from tests.robustness.operations import OPERATIONS, get_error

# The request, the name of its counter, and the limit.
USER_LIMITS = [
    ("POST /translations", "translations", "600/minute"),
    ("POST /translations/back", "translations", "600/minute"),
    ("POST /speech/turns", "translations", "600/minute"),
    ("POST /messages/{message_id}/translation", "translations", "600/minute"),
    ("POST /speech/synthesis", "speech synthesis", "120/minute"),
    ("socket stream:start", "stream starts", "120/minute"),
    ("socket stream:resume", "stream resumes", "120/minute"),
    ("POST /files", "uploads", "60/minute"),
    ("POST /assistant/replies", "assistant replies", "30/minute"),
    ("POST /assistant/dictations", "dictation", "30/minute"),
    ("POST /contacts/invitations", "invitations", "50/day"),
    ("socket msg:send", "messages", "6000/hour"),
    ("socket call:start", "calls", "20/minute"),
    ("POST /rooms", "new rooms", "60/hour"),
    ("socket room:join", "room joins", "30/5 minutes"),
    ("socket room:message", "room messages", "120/minute"),
    ("POST /billing/purchases", "purchase proofs", "60/minute"),
    ("POST /export", "exports", "5/day"),
    ("POST /healthcare/unlock-key", "unlock keys", "20/day"),
    ("POST /organization/invitations", "member invitations", "500/day"),
    ("GET /audit-events/export", "audit exports", "30/hour"),
]


@pytest.fixture
def get_error_past_limit(context, create_scenario):
    async def send_past_limit(operation_name, counter_name, limit, subject):
        operation = OPERATIONS[operation_name]
        scenario = await create_scenario(operation)
        await context.rate_limiter.try_consume(limit, counter_name, subject, parse(limit).amount)
        return await get_error(scenario.member, operation, scenario.build_values(operation))

    return send_past_limit


@pytest.mark.parametrize(("operation_name", "counter_name", "limit"), USER_LIMITS)
async def test_request_past_a_user_limit_is_refused(
    get_error_past_limit, owner, operation_name, counter_name, limit
):
    error = await get_error_past_limit(operation_name, counter_name, limit, owner.id)

    assert error.get("code") == "rate_limited"


async def test_lookup_past_the_organization_limit_is_refused(get_error_past_limit, organization):
    error = await get_error_past_limit(
        "PUT /organization/sso", "SSO lookups", "20/minute", organization.record.id
    )

    assert error.get("code") == "rate_limited"


async def test_sign_in_past_the_address_limit_is_refused(context, client, monkeypatch):
    monkeypatch.setattr(context.settings.auth, "sign_in_rate_limit_per_address", "1/hour")
    body = {"email": "someone@tolka.test", "code": "000000"}

    responses = [await client.post("/auth/code/verify", json=body) for _ in range(2)]

    assert [response.status_code == 429 for response in responses] == [False, True]
