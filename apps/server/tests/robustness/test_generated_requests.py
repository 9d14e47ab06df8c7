"""schemathesis over openapi.json. FUZZ_EXAMPLE_COUNT sets the number of requests per route."""

import asyncio
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.robustness.operations import DOCUMENT, ROUTES, TIMEOUT_SECONDS

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
SCHEMA.config.generation.update(with_security_parameters=False)
HYPOTHESIS_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
    derandomize=True,
    deadline=None,
    # A request changes the server's state, so shrinking cannot replay it.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.mark.usefixtures("disable_rate_limits")
@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_generated_request_causes_no_internal_error(route, organization, server_url):
    operation = SCHEMA[route.path][route.method]
    modes = list(GenerationMode) if route.fields else [GenerationMode.POSITIVE]
    headers = {"Authorization": f"Bearer {organization.owner.access_token}"}

    @HYPOTHESIS_SETTINGS
    @given(st.one_of(operation.as_strategy(mode) for mode in modes))
    def send_case(case):
        response = case.call(server_url, session, headers, timeout=TIMEOUT_SECONDS)
        assert response.status_code != 500

    with requests.Session() as session:
        await asyncio.to_thread(send_case)
