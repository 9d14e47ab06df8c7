"""Declares the Socket.IO events of a feature. The API serves every table listed in `app.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints

from tolka.core.schemas import ApiModel
from tolka.realtime.connection import Connection

EventHandler = Callable[[Connection, Any], Awaitable[ApiModel | None]]
DisconnectHandler = Callable[[Connection], Awaitable[None]]
HandlerT = TypeVar("HandlerT", bound=EventHandler)


@dataclass(frozen=True)
class ClientEvent:
    handler: EventHandler
    payload_model: type[ApiModel]
    reply_model: type[ApiModel] | None


class EventTable:
    def __init__(self, server_events: dict[str, type[ApiModel]] | None = None) -> None:
        self.server_events = server_events or {}
        self.client_events: dict[str, ClientEvent] = {}
        self.disconnect_handlers: list[DisconnectHandler] = []

    def handle(self, event: str) -> Callable[[HandlerT], HandlerT]:
        """Registers `async def handler(connection, payload: Model) -> Reply | None`.

        Handlers start in arrival order and interleave at their first `await`.
        """

        def add_handler(handler: HandlerT) -> HandlerT:
            hints = get_type_hints(handler)
            reply_model = None if hints["return"] is type(None) else hints["return"]
            self.client_events[event] = ClientEvent(handler, hints["payload"], reply_model)
            return handler

        return add_handler

    def handle_disconnect(self, handler: DisconnectHandler) -> DisconnectHandler:
        self.disconnect_handlers.append(handler)
        return handler
