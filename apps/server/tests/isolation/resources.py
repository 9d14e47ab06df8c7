"""Creates one record of each kind. Each factory returns the values that name its record."""

from uuid import uuid4

from dev.organizations import enable_sso
from dev.stream_client import call_event, start_stream
from tests.files.samples import draw_street_scene, encode_image
from tests.fixtures.sessions import build_segment, save_session
from tests.isolation.operations import PAIR
from tolka.auth.tokens import decode_token
from tolka.contacts.service import link_users
from tolka.models.session import SessionMode
from tolka.models.user import Role
from tolka.organizations.membership import add_member


async def post_json(account, path, **body):
    response = (await account.client.post(path, json=body)).raise_for_status()
    return response.json() if response.content else None


class ResourceFactory:
    """Every record belongs to `owner`, an admin of `organization`."""

    def __init__(self, context, organization, owner, sign_in, connect_socket, run_queued_jobs):
        self.context = context
        self.organization = organization
        self.owner = owner
        self.socket = None
        self.sign_in = sign_in
        self.connect_socket = connect_socket
        self.run_queued_jobs = run_queued_jobs

    async def create_resource(self, name):
        self.socket = self.socket or await self.connect_socket(self.owner)
        return await getattr(self, f"create_{name}")()

    async def sign_in_contact(self):
        contact = await self.sign_in()
        async with self.context.database.begin() as db_session:
            await link_users(db_session, self.context, self.owner.user, contact.user)
        return contact

    async def create_device(self):
        device = await self.sign_in(email=self.owner.user.email)
        return {"device_id": decode_token(self.context, device.access_token, "access").sid}

    async def create_session(self):
        segment = build_segment("Good morning", "Buenos días", speaker_label="1")
        session = await save_session(self.context, self.owner, segment, mode=SessionMode.VOICE)
        return {"session_id": session.id}

    async def create_paid_session(self):
        translation = await post_json(self.owner, "/translations", text="Good morning", **PAIR)
        return {"session_id": translation["sessionId"]}

    async def create_stream(self):
        return {"stream_id": (await start_stream(self.socket)).stream_id}

    async def create_glossary_entry(self):
        entry = await post_json(self.owner, "/glossary", term="ward", translation="sala", **PAIR)
        return {"entry_id": entry["id"]}

    async def create_file_job(self):
        files = {"file": ("sign.jpg", encode_image(draw_street_scene(["Exit here"])))}
        job = (await self.owner.client.post("/files", data=PAIR, files=files)).json()
        await self.run_queued_jobs()
        return {"job_id": job["id"]}

    async def create_export(self):
        export = await post_json(self.owner, "/export")
        await self.run_queued_jobs()
        return {"export_id": export["id"]}

    async def create_received_contact_invitation(self):
        await post_json(await self.sign_in(), "/contacts/invitations", email=self.owner.user.email)
        contacts = (await self.owner.client.get("/contacts")).json()
        return {"invitation_id": contacts["receivedInvitations"][0]["id"]}

    async def create_sent_contact_invitation(self):
        await post_json(self.owner, "/contacts/invitations", email="friend@tolka.test")
        contacts = (await self.owner.client.get("/contacts")).json()
        return {"invitation_id": contacts["sentInvitations"][0]["id"]}

    async def create_contact(self):
        return {"user_id": (await self.sign_in_contact()).user.id}

    async def create_message(self):
        peer = await self.sign_in_contact()
        conversation = await post_json(peer, "/conversations", peerId=str(self.owner.user.id))
        message = await call_event(
            await self.connect_socket(peer),
            "msg:send",
            id=str(uuid4()),
            conversationId=conversation["id"],
            body="Good morning",
        )
        return {"conversation_id": conversation["id"], "message_id": message["id"]}

    async def create_ringing_call(self):
        socket = await self.connect_socket(await self.sign_in_contact())
        call = await call_event(
            socket, "call:start", calleeId=str(self.owner.user.id), hasVideo=False, language="en"
        )
        return {"call_id": call["id"]}

    async def create_call(self):
        call = await self.create_ringing_call()
        await call_event(self.socket, "call:accept", callId=call["call_id"], language="en")
        return call

    async def create_room(self):
        room = await post_json(self.owner, "/rooms")
        guest = await self.sign_in()
        for socket in (self.socket, await self.connect_socket(guest)):
            await call_event(socket, "room:join", code=room["code"])
        await call_event(
            self.socket, "room:message", roomId=room["id"], messageId=str(uuid4()), text="Hello"
        )
        return {"meeting_id": room["id"], "guest_id": guest.user.id}

    async def create_assistant_reply(self):
        models = (await self.owner.client.get("/assistant/models")).json()["items"]
        request = {"replyId": str(uuid4()), "prompt": "A bridge", "modelName": models[0]["name"]}
        await post_json(self.owner, "/assistant/replies", kind="image", **request)
        [reply, *_] = await self.socket.wait_for_events("assistant:reply")
        return {
            "session_id": reply["sessionId"],
            "reply_id": request["replyId"],
            "model_name": request["modelName"],
            "source_id": (await self.create_session())["session_id"],
        }

    async def create_received_member_invitation(self):
        sender = await self.sign_in(plan="enterprise")
        await post_json(sender, "/organization", name="Contoso")
        invitation = await post_json(
            sender, "/organization/invitations", email=self.owner.user.email
        )
        return {"invitation_id": invitation["id"]}

    async def create_sent_member_invitation(self):
        invitation = await post_json(
            self.owner, "/organization/invitations", email="new@tolka.test"
        )
        return {"invitation_id": invitation["id"]}

    async def create_member(self):
        user_id = (await self.sign_in()).user.id
        async with self.context.database.begin() as db_session:
            await add_member(db_session, self.context, self.organization.id, user_id, Role.MEMBER)
        return {"user_id": user_id}

    async def create_sso_domain(self):
        await connect_provider(self.context, self.organization)
        setup = (await self.owner.client.get("/organization/sso")).json()
        return {"domain_id": setup["connection"]["domains"][0]["id"]}


async def connect_provider(context, organization):
    async with context.database.begin() as db_session:
        record = await db_session.merge(organization)
        await enable_sso(db_session, context, record, f"{uuid4().hex[:12]}.test")
