from base64 import b64encode
from dataclasses import dataclass
from uuid import uuid4

from dev.stream_client import call_event
from dev.synthetic_speech import split_chunks
from tests.fixtures.accounts import SignedInAccount
from tests.fixtures.sockets import RecordingSocket


@dataclass
class Member:
    """An account with one socket."""

    account: SignedInAccount
    socket: RecordingSocket

    @property
    def id(self):
        return str(self.account.user.id)

    async def send(self, event, **payload):
        return await call_event(self.socket, event, **payload)

    async def get_error_code(self, event, **payload):
        return (await self.socket.call(event, payload))["error"]["code"]

    async def type_message(self, room, text):
        await self.send("room:message", roomId=room["id"], messageId=str(uuid4()), text=text)

    async def send_audio(self, room, pcm, first_sequence=0):
        """Returns the last acknowledgement."""
        for sequence, chunk in enumerate(split_chunks(pcm, 16_000), first_sequence):
            audio = b64encode(chunk).decode()
            ack = await self.send(
                "stream:audio", streamId=room["id"], sequence=sequence, audio=audio
            )
        return ack

    async def speak(self, room, pcm):
        await self.send("room:start-speech", roomId=room["id"])
        await self.send_audio(room, pcm)
        await self.send("room:stop-speech", roomId=room["id"])

    async def wait_for_texts(self, event, count=1):
        return [caption["text"] for caption in await self.socket.wait_for_events(event, count)]

    async def get_transcript(self, meeting):
        client = self.account.client
        saved = (await client.post(f"/meetings/{meeting['id']}/transcript")).json()
        return (await client.get(f"/sessions/{saved['sessionId']}")).json()


def build_start_payload(callee):
    return {"calleeId": callee.id, "hasVideo": False, "language": "en"}


async def start_call(caller, callee):
    return await caller.send("call:start", **build_start_payload(callee))


async def establish_call(caller, callee):
    call = await start_call(caller, callee)
    return await callee.send("call:accept", callId=call["id"], language="es")


async def list_calls(member):
    return (await member.account.client.get("/calls")).json()
