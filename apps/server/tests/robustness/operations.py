"""Every route and socket event of openapi.json, behind one way to send it a request."""

import json
from dataclasses import dataclass
from urllib.parse import quote

from tolka.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
SOCKET = "socket"
TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Operation:
    # An HTTP method, or SOCKET for the event named in `path`.
    method: str
    path: str
    # JSON schemas by name.
    parameters: dict
    body_fields: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def fields(self):
        return self.parameters | self.body_fields


def resolve_schema(schema):
    """Follows a reference, and takes the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def list_properties(schema):
    properties = resolve_schema(schema).get("properties", {})
    return {name: resolve_schema(value) for name, value in properties.items()}


def describe_route(method, path, route):
    parameters = {
        item["name"]: resolve_schema(item["schema"]) for item in route.get("parameters", [])
    }
    body = route.get("requestBody", {}).get("content", {}).get("application/json", {})
    return Operation(method.upper(), path, parameters, list_properties(body.get("schema", {})))


ROUTES = [
    describe_route(method, path, route)
    for path, routes in DOCUMENT["paths"].items()
    for method, route in routes.items()
]
EVENTS = [
    Operation(SOCKET, name, {}, list_properties({"$ref": event["payload"]}))
    for name, event in DOCUMENT["x-socket-events"]["client"].items()
]
OPERATIONS = {str(operation): operation for operation in ROUTES + EVENTS}


async def send_request(client, operation, values):
    """Lone surrogates, NaN and infinity are sent as a careless client would encode them."""
    encoded = {
        name: quote(str(values[name]), safe="", errors="surrogatepass")
        for name in operation.parameters
        if name in values
    }
    query = [f"{name}={text}" for name, text in encoded.items() if name not in operation.path]
    body = {name: values[name] for name in operation.body_fields if name in values}
    return await client.request(
        operation.method,
        f"{operation.path.format(**encoded)}?{'&'.join(query)}",
        content=json.dumps(body) if operation.body_fields else None,
        headers={"Content-Type": "application/json"},
    )


async def get_error(member, operation, values):
    """Returns the `{code, message}` of the refusal, or an empty dictionary after a success."""
    if operation.method == SOCKET:
        ack = await member.socket.call(operation.path, values, timeout=TIMEOUT_SECONDS)
        return ack.get("error", {})
    response = await send_request(member.account.client, operation, values)
    return response.json() if response.is_error else {}
