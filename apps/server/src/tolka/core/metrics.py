"""Prometheus metrics. Labels are route and event names, never values from a request."""

import time

from prometheus_client import Counter, Gauge, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_DURATION = Histogram(
    "tolka_http_request_duration_seconds", "Time until the response starts", ["route", "status"]
)
SOCKET_EVENTS = Counter("tolka_socket_events", "Client events by result", ["event", "result"])
OPEN_SOCKETS = Gauge("tolka_open_sockets", "Authenticated sockets of this process")
QUEUED_JOBS = Gauge("tolka_queued_jobs", "Jobs that are waiting or running")


class RequestMetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_record(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_name = scope["route"].name if "route" in scope else "unmatched"
                REQUEST_DURATION.labels(route_name, message["status"]).observe(
                    time.perf_counter() - started_at
                )
            await send(message)

        await self._app(scope, receive, send_and_record)
