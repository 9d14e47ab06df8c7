"""Authenticates sockets and dispatches their events. An ack is `{data}` or `{error}`."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from typing import Any

import socketio
import structlog
from pydantic import ValidationError

from tolka.audit.access import audit_access, find_first_uuid, set_audit_target, set_audited_user
from tolka.auth.limits import get_next_deadline
from tolka.auth.service import authenticate_token, load_principal
from tolka.context import AppContext
from tolka.core.error_handlers import convert_exception
from tolka.core.errors import ApiError, InvalidRequestError, UnauthorizedError
from tolka.core.metrics import OPEN_SOCKETS, SOCKET_EVENTS
from tolka.core.schemas import ApiModel
from tolka.realtime.connection import Connection
from tolka.realtime.event_table import ClientEvent, EventTable

logger = structlog.get_logger()

MIN_CHECK_DELAY = timedelta(seconds=1)


class SocketGateway:
    def __init__(self, context: AppContext, event_tables: Sequence[EventTable]) -> None:
        self._context = context
        self._event_tables = event_tables
        self._connections: dict[str, Connection] = {}
        self._monitor_tasks: dict[str, asyncio.Task[None]] = {}
        OPEN_SOCKETS.set_function(lambda: len(self._connections))
        server = context.sockets.server
        server.on("connect", self._accept_socket)
        server.on("disconnect", self._release_socket)
        for table in event_tables:
            for name, event in table.client_events.items():
                server.on(name, partial(self._dispatch_event, name, event))

    async def _accept_socket(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = auth.get("token") if isinstance(auth, dict) else None
            if not isinstance(token, str):
                raise UnauthorizedError
            principal = await authenticate_token(self._context, token)
            await self._context.sockets.add_socket(
                socket_id, principal.user.id, principal.sign_in.id
            )
        except Exception as exception:
            body = convert_exception(exception).to_body()
            raise socketio.exceptions.ConnectionRefusedError(body.code, body.model_dump()) from None
        connection = Connection(self._context, socket_id, principal)
        self._connections[socket_id] = connection
        self._monitor_tasks[socket_id] = asyncio.create_task(self._monitor_sign_in(connection))

    async def _monitor_sign_in(self, connection: Connection) -> None:
        """Keeps the principal current, and closes the socket when its sign-in has ended."""
        while True:
            await asyncio.sleep(self._get_check_delay(connection).total_seconds())
            try:
                connection.principal = await load_principal(
                    self._context, connection.principal.sign_in.id
                )
            except ApiError:
                # The disconnect handler must not cancel the task in which it runs.
                del self._monitor_tasks[connection.socket_id]
                await self._context.sockets.server.disconnect(
                    connection.socket_id, ignore_queue=True
                )
                return
            except Exception:
                logger.exception("sign_in_check_failed")

    def _get_check_delay(self, connection: Connection) -> timedelta:
        interval = self._context.settings.auth.socket_check_interval
        if not connection.user.is_healthcare:
            return interval
        time_left = get_next_deadline(connection.principal.sign_in) - self._context.get_time()
        return max(MIN_CHECK_DELAY, min(interval, time_left))

    async def _release_socket(self, socket_id: str, _reason: object = None) -> None:
        connection = self._connections.pop(socket_id, None)
        if connection is None:
            return
        if monitor_task := self._monitor_tasks.pop(socket_id, None):
            monitor_task.cancel()
        results = await asyncio.gather(
            *(
                handler(connection)
                for table in self._event_tables
                for handler in table.disconnect_handlers
            ),
            self._context.sockets.remove_socket(socket_id, connection.principal.sign_in.id),
            return_exceptions=True,
        )
        for result in results:
            if isinstance(result, Exception):
                logger.error("disconnect_handler_failed", exc_info=result)

    async def _dispatch_event(
        self, name: str, event: ClientEvent, socket_id: str, *arguments: object
    ) -> dict[str, Any]:
        try:
            connection = self._connections.get(socket_id)
            if connection is None:
                raise UnauthorizedError
            await self._enforce_limits(connection)
            reply = await self._run_handler(name, event, connection, arguments)
        except Exception as exception:
            error = convert_exception(exception)
            SOCKET_EVENTS.labels(name, error.code).inc()
            return {"error": error.to_body().model_dump()}
        SOCKET_EVENTS.labels(name, "ok").inc()
        return {"data": reply.model_dump(mode="json") if reply else None}

    async def _enforce_limits(self, connection: Connection) -> None:
        """Awaits only once the cached deadline has passed, so events keep their order."""
        sign_in = connection.principal.sign_in
        if connection.user.is_healthcare and get_next_deadline(sign_in) <= self._context.get_time():
            connection.principal = await load_principal(self._context, sign_in.id)

    async def _run_handler(
        self, name: str, event: ClientEvent, connection: Connection, arguments: Sequence[object]
    ) -> ApiModel | None:
        if not connection.principal.is_audited:
            return await event.handler(connection, parse_payload(event, arguments))
        async with audit_access(self._context, name):
            set_audited_user(connection.user)
            payload = parse_payload(event, arguments)
            set_audit_target(find_first_uuid(dict(payload).values()))
            return await event.handler(connection, payload)


def parse_payload(event: ClientEvent, arguments: Sequence[object]) -> ApiModel:
    try:
        return event.payload_model.model_validate(
            arguments[0] if arguments else {}, from_attributes=False
        )
    except ValidationError as error:
        raise InvalidRequestError.from_validation_errors(error.errors()) from None
