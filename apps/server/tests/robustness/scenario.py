"""An account with a record of each kind, so that a request gets past the lookup of its target."""

from base64 import b64encode
from dataclasses import dataclass
from uuid import uuid4

from tests.meetings.support import Member
from tests.robustness.operations import list_properties, resolve_schema

LANGUAGES = {"sourceLang": "en", "targetLang": "es"}
# Values by field name. None leaves an optional field out.
VALID_VALUES = LANGUAGES | {
    "audio": b64encode(bytes(3200)).decode(),
    "ciphertext": None,
    "codeChallenge": "a" * 43,
    "codeVerifier": "a" * 43,
    "cursor": None,
    "decrypted": None,
    "email": "someone@tolka.test",
    "issuer": "https://provider.test",
    "lang": "en",
    "language": "en",
    "modelName": "Stand-in",
    "name": "example.test",
    "redirectUri": "com.tolka.app:/sso",
    "sourceSessionId": None,
    "ticket": "a" * 43,
}


@dataclass
class Scenario:
    member: Member
    # The account's own records, by field name.
    record_ids: dict

    def build_values(self, operation):
        """Returns a valid value for each field of `operation`."""
        known_values = VALID_VALUES | self.record_ids
        if operation.path in ("stream:start", "/speech/turns", "/assistant/replies"):
            known_values["sessionId"] = None
        if operation.path == "room:message":
            known_values["messageId"] = str(uuid4())
        values = {
            name: known_values.get(name, build_minimal_value(schema))
            for name, schema in operation.fields.items()
        }
        return {name: value for name, value in values.items() if value is not None}


def build_minimal_value(schema):
    match schema:
        case {"enum": [value, *_]} | {"const": value}:
            return value
        case {"format": "uuid"}:
            return str(uuid4())
        case {"format": "date-time"}:
            return "2027-01-01T00:00:00Z"
        case {"type": "object"}:
            return {
                name: build_minimal_value(value) for name, value in list_properties(schema).items()
            }
        case {"type": "array"}:
            return [build_minimal_value(resolve_schema(schema["items"]))] * schema.get(
                "minItems", 0
            )
        case {"type": "integer" | "number"}:
            return int(schema.get("minimum", 0))
        case {"type": "boolean"}:
            return True
    return "Hello".ljust(schema.get("minLength", 0), "o")


async def post_record(client, path, **body):
    return (await client.post(path, json=body)).raise_for_status().json()


async def create_records(member, contact):
    """Returns the IDs by the names of the path parameters and body fields that take them."""
    client, peer_id = member.account.client, str(contact.user.id)
    session_id = (await post_record(client, "/translations", text="Hi", **LANGUAGES))["sessionId"]
    await client.put(f"/phrasebook/{session_id}/0")
    entry = await post_record(client, "/glossary", term=uuid4().hex, translation="x", **LANGUAGES)
    conversation = await post_record(client, "/conversations", peerId=peer_id)
    message = await member.send(
        "msg:send", id=str(uuid4()), conversationId=conversation["id"], body="Hi"
    )
    room = await post_record(client, "/rooms")
    await member.send("room:join", code=room["code"])
    upload = await client.post("/files", data=LANGUAGES, files={"file": ("a.txt", b"Hello.")})
    return {
        **dict.fromkeys(["session_id", "sessionId"], session_id),
        **dict.fromkeys(["conversation_id", "conversationId"], conversation["id"]),
        **dict.fromkeys(["user_id", "userId", "peerId", "calleeId"], peer_id),
        **dict.fromkeys(["meeting_id", "roomId"], room["id"]),
        **dict.fromkeys(["message_id", "itemRef"], message["id"]),
        "code": room["code"],
        "entry_id": entry["id"],
        "job_id": upload.raise_for_status().json()["id"],
        "refreshToken": member.account.refresh_token,
    }
