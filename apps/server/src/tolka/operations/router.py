"""Endpoints for load balancers and monitoring."""

import asyncio
import hmac

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlmodel import select

from tolka.auth.dependencies import BearerCredentials
from tolka.context import Context
from tolka.core.errors import UnauthorizedError, UnavailableError
from tolka.core.metrics import QUEUED_JOBS

READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def check_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(context: Context) -> dict[str, str]:
    try:
        async with (
            asyncio.timeout(READINESS_TIMEOUT_SECONDS),
            context.database.read() as db_session,
        ):
            await db_session.exec(select(1))
            await context.redis.ping()
    except TimeoutError:
        raise UnavailableError("PostgreSQL or Redis did not answer in time.") from None
    return {"status": "ok"}


@router.get("/metrics")
async def get_metrics(context: Context, credentials: BearerCredentials) -> Response:
    expected_token = context.settings.metrics_token
    if not (
        expected_token
        and credentials
        and hmac.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise UnauthorizedError("The bearer token does not match METRICS_TOKEN.")
    QUEUED_JOBS.set(await context.redis.zcard(context.jobs.name))
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
