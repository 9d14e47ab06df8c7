from collections.abc import Collection
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 2**20


class BodyLimitMiddleware:
    """Refuses a body above `MAX_BODY_BYTES`. Starlette's own limit answers in plain text.

    The routes in `exempt_route_names` stream their bodies and enforce their own limits.
    """

    def __init__(self, app: ASGIApp, exempt_route_names: Collection[str]) -> None:
        self._app = app
        self._exempt_route_names = exempt_route_names

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        # Only a matched route reads the body, so `scope` has its "route" by then.
        async def receive_within_limit() -> Message:
            nonlocal byte_count
            if scope["route"].name in self._exempt_route_names:
                return await receive()
            _check_byte_count(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            byte_count += len(message.get("body", b""))
            _check_byte_count(byte_count)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_byte_count(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception that is raised while it reads a body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {MAX_BODY_BYTES} bytes"
        )
