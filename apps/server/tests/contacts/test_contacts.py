from uuid import uuid4

import pytest

from tolka.contacts.reachability import can_reach


async def get_contact_list(account):
    return (await account.client.get("/contacts")).json()


async def send_invitation(sender, email):
    return await sender.client.post("/contacts/invitations", json={"email": email})


async def get_invitation_path(sender):
    [invitation] = (await get_contact_list(sender))["sentInvitations"]
    return f"/contacts/invitations/{invitation['id']}"


@pytest.fixture
def get_reachability(context):
    async def check_both_directions(first, second):
        async with context.database.read() as db_session:
            return [
                await can_reach(db_session, first.user.id, second.user.id),
                await can_reach(db_session, second.user.id, first.user.id),
            ]

    return check_both_directions


@pytest.fixture
async def invited_pair(sign_in):
    sender, recipient = await sign_in(), await sign_in()
    await send_invitation(sender, f"  {recipient.user.email.upper()} ")
    return sender, recipient


async def test_pending_invitation_grants_no_reachability(invited_pair, get_reachability):
    assert await get_reachability(*invited_pair) == [False, False]


async def test_accepted_invitation_makes_both_users_contacts(invited_pair, get_reachability):
    sender, recipient = invited_pair
    await recipient.client.post(f"{await get_invitation_path(sender)}/accept")

    contact_list = await get_contact_list(sender)
    assert [contact["email"] for contact in contact_list["contacts"]] == [recipient.user.email]
    assert contact_list["sentInvitations"] == []
    assert await get_reachability(sender, recipient) == [True, True]


async def test_sender_cannot_accept_own_invitation(invited_pair):
    sender, _ = invited_pair
    response = await sender.client.post(f"{await get_invitation_path(sender)}/accept")
    assert response.status_code == 404


async def test_decline_is_invisible_to_sender(invited_pair):
    sender, recipient = invited_pair
    expected_list = await get_contact_list(sender)
    await recipient.client.post(f"{await get_invitation_path(sender)}/decline")

    assert (await get_contact_list(recipient))["receivedInvitations"] == []
    assert await get_contact_list(sender) == expected_list


async def test_cancelled_invitation_disappears_for_recipient(invited_pair):
    sender, recipient = invited_pair
    await sender.client.delete(await get_invitation_path(sender))
    assert (await get_contact_list(recipient))["receivedInvitations"] == []


async def test_invitation_to_unknown_address_waits_for_sign_up(account, sign_in):
    email = f"{uuid4().hex}@tolka.test"
    response = await send_invitation(account, email)

    [invitation] = (await get_contact_list(await sign_in(email=email)))["receivedInvitations"]
    assert response.status_code == 204
    assert invitation["sender"]["email"] == account.user.email


async def test_repeated_invitation_sends_one_mail(invited_pair, run_queued_jobs, mail_sink):
    sender, recipient = invited_pair
    await send_invitation(sender, recipient.user.email)
    await run_queued_jobs()

    [mail] = mail_sink.messages[recipient.user.email]
    assert sender.user.email in mail["Subject"]


async def test_invitation_mail_uses_language_of_recipient(
    account, sign_in, run_queued_jobs, mail_sink
):
    email = (await sign_in(language="es")).user.email
    await send_invitation(account, email)
    await run_queued_jobs()

    [mail] = mail_sink.messages[email]
    assert "te ha invitado" in mail["Subject"]


async def test_invitation_mail_to_unknown_address_uses_language_of_sender(
    sign_in, run_queued_jobs, mail_sink
):
    email = f"{uuid4().hex}@tolka.test"
    await send_invitation(await sign_in(language="es"), email)
    await run_queued_jobs()

    [mail] = mail_sink.messages[email]
    assert "te ha invitado" in mail["Subject"]


async def test_invitation_notifies_connected_recipient(account, sign_in, connect_socket):
    recipient = await sign_in()
    socket = await connect_socket(recipient)
    await send_invitation(account, recipient.user.email)
    assert await socket.wait_for_events("contacts:changed") == [{}]


async def test_own_address_is_refused(account):
    assert (await send_invitation(account, account.user.email)).json()["code"] == "own_address"


async def test_existing_contact_is_refused(sign_in_contacts):
    first, second = await sign_in_contacts()
    assert (await send_invitation(first, second.user.email)).json()["code"] == "already_contact"


async def test_removal_ends_reachability_in_both_directions(sign_in_contacts, get_reachability):
    first, second = await sign_in_contacts()
    await first.client.delete(f"/contacts/{second.user.id}")
    assert await get_reachability(first, second) == [False, False]


async def test_block_ends_reachability_in_both_directions(sign_in_contacts, get_reachability):
    first, second = await sign_in_contacts()
    await first.client.put(f"/contacts/blocks/{second.user.id}")
    assert await get_reachability(first, second) == [False, False]


async def test_unblocking_restores_reachability(sign_in_contacts, get_reachability):
    first, second = await sign_in_contacts()
    await first.client.put(f"/contacts/blocks/{second.user.id}")
    await first.client.delete(f"/contacts/blocks/{second.user.id}")
    assert await get_reachability(first, second) == [True, True]


async def test_blocked_user_cannot_remove_block(sign_in_contacts, get_reachability):
    first, second = await sign_in_contacts()
    await first.client.put(f"/contacts/blocks/{second.user.id}")
    await second.client.delete(f"/contacts/blocks/{first.user.id}")
    assert await get_reachability(first, second) == [False, False]


async def test_invitation_from_blocked_user_is_hidden(account, sign_in):
    blocked = await sign_in()
    await account.client.put(f"/contacts/blocks/{blocked.user.id}")

    assert (await send_invitation(blocked, account.user.email)).status_code == 204
    assert (await get_contact_list(account))["receivedInvitations"] == []


async def test_blocking_a_stranger_does_not_reveal_their_address(account, sign_in):
    other_account = await sign_in(display_name="Sam")

    await account.client.put(f"/contacts/blocks/{other_account.user.id}")

    blocked = (await get_contact_list(account))["blocked"]
    assert blocked == [{"id": str(other_account.user.id), "displayName": "Sam"}]
