from dataclasses import dataclass

import pytest

from dev.purchases import FakePurchase, grant_product
from tests.accounts.exports import download_entries
from tests.fixtures.accounts import SignedInAccount
from tests.fixtures.sessions import build_segment, save_session
from tests.messages.devices import Device
from tolka.storage.service import attach_file, save_file


@dataclass
class PopulatedAccounts:
    owner: SignedInAccount
    peer: SignedInAccount


@pytest.fixture
def save_document(context):
    async def save_for_account(account, content, name="lease.txt"):
        session = await save_session(context, account)
        stored_file = await save_file(context, account.user, content, name=name, mime="text/plain")
        async with context.database.begin() as db_session:
            await attach_file(db_session, stored_file.id, session.id)
        return stored_file

    return save_for_account


@pytest.fixture
async def populated(context, sign_in, sign_in_contacts, connect_socket, save_document):
    """Two contacts who each have History, a file, a purchase and a message to the other."""
    owner, peer = await sign_in_contacts()
    conversation = await owner.client.post("/conversations", json={"peerId": str(peer.user.id)})
    for name, account in {"owner": owner, "peer": peer}.items():
        await save_session(context, account, build_segment(f"{name} transcript", "año"))
        await save_document(account, f"{name} document".encode())
        device = Device(account, await connect_socket(account), conversation.json()["id"])
        await device.publish_key()
        await device.send_message(body=f"{name} message")
        async with context.database.begin() as db_session:
            await grant_product(
                db_session, context, account.user, FakePurchase(product_id="pack.small")
            )
    stranger = await sign_in()
    await stranger.client.post("/contacts/invitations", json={"email": owner.user.email})
    return PopulatedAccounts(owner, peer)


@pytest.fixture
def export_entries(run_queued_jobs):
    async def run_export(account):
        (await account.client.post("/export")).raise_for_status()
        await run_queued_jobs()
        return await download_entries(account)

    return run_export
