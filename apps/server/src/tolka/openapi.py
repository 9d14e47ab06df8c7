"""Writes openapi.json, with the Socket.IO payloads among its components."""

import json
from pathlib import Path
from typing import Any

from tolka.app import EVENT_TABLES, create_api
from tolka.core.schemas import ApiModel

SOCKET_PATH_PREFIX = "/socket.io/"


def build_openapi_document() -> dict[str, Any]:
    api = create_api()
    # FastAPI publishes only the models that routes use, so each payload gets a temporary route.
    for index, model in enumerate(list_socket_models()):
        api.get(f"{SOCKET_PATH_PREFIX}{index}", response_model=model, name=f"socket_{index}")(
            lambda: None
        )
    document = api.openapi()
    document["paths"] = {
        path: item
        for path, item in document["paths"].items()
        if not path.startswith(SOCKET_PATH_PREFIX)
    }
    socket_events = document["x-socket-events"] = describe_socket_events()
    # Code generators ignore extensions, so the event names are published as enums too.
    document["components"]["schemas"] |= {
        "ClientEventName": {"type": "string", "enum": list(socket_events["client"])},
        "ServerEventName": {"type": "string", "enum": list(socket_events["server"])},
    }
    return document


def list_socket_models() -> list[type[ApiModel]]:
    models: list[type[ApiModel]] = []
    for table in EVENT_TABLES:
        models.extend(table.server_events.values())
        for event in table.client_events.values():
            models.append(event.payload_model)
            if event.reply_model:
                models.append(event.reply_model)
    return models


def describe_socket_events() -> dict[str, Any]:
    return {
        "client": {
            name: {
                "payload": event.payload_model.__name__,
                "reply": event.reply_model and event.reply_model.__name__,
            }
            for table in EVENT_TABLES
            for name, event in table.client_events.items()
        },
        "server": {
            name: model.__name__
            for table in EVENT_TABLES
            for name, model in table.server_events.items()
        },
    }


if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
