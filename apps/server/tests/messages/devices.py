import os
from base64 import urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from tolka.messages.device_keys import encode_bundle
from tolka.messages.schemas import DeviceKeyBundle


def encode_base64(data):
    return urlsafe_b64encode(data).decode().rstrip("=")


class Device:
    """A client in one conversation. Its envelopes are opaque strings, as they are to the server."""

    def __init__(self, account, socket, conversation_id):
        self.account = account
        self.client = account.client
        self.socket = socket
        self.conversation_id = conversation_id
        self.path = f"/conversations/{conversation_id}"
        self.identity = Ed25519PrivateKey.generate()

    def create_bundle(self, lifetime=timedelta(days=60)):
        bundle = DeviceKeyBundle(
            identity_key=encode_base64(self.identity.public_key().public_bytes_raw()),
            receiving_key=encode_base64(os.urandom(32)),
            expires_at=datetime.now(UTC) + lifetime,
            signature=encode_base64(bytes(64)),
        )
        signature = self.identity.sign(encode_bundle(self.account.user.id, bundle))
        return {**bundle.model_dump(mode="json"), "signature": encode_base64(signature)}

    async def publish_key(self, **options):
        response = await self.client.put("/device-key", json=self.create_bundle(**options))
        response.raise_for_status()

    async def enable_encryption(self):
        return await self.client.put(f"{self.path}/encryption")

    async def get_conversation(self):
        [conversation] = (await self.client.get("/conversations")).json()["items"]
        return conversation

    async def list_receiving_keys(self):
        conversation = await self.get_conversation()
        bundles = conversation["me"]["devices"] + conversation["peer"]["devices"]
        return [bundle["receivingKey"] for bundle in bundles]

    async def list_messages(self, after=0):
        response = await self.client.get(f"{self.path}/messages", params={"after": after})
        return response.json()["items"]

    async def send_message(self, **fields):
        payload = {"id": str(uuid4()), "conversationId": self.conversation_id, **fields}
        return await self.socket.call("msg:send", payload)

    async def send_envelope(self, **fields):
        receiving_keys = await self.list_receiving_keys()
        return await self.send_message(ciphertext="sealed", receivingKeys=receiving_keys, **fields)

    async def send_receipt(self, delivered, read=0, unreadable=(), opened=()):
        payload = {
            "conversationId": self.conversation_id,
            "deliveredSequence": delivered,
            "readSequence": read,
            "unreadableSequences": list(unreadable),
            "openedSequences": list(opened),
        }
        return await self.socket.call("msg:acknowledge", payload)

    async def translate_message(self, ack, **fields):
        path = f"/messages/{ack['data']['id']}/translation"
        return await self.client.post(path, json={"targetLang": "en", **fields})
