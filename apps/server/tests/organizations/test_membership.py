import asyncio

import pytest

from tests.fixtures.sessions import build_segment, save_session
from tests.fixtures.waiting import wait_until
from tests.organizations.support import get_me, invite_member
from tolka.models.user import Role


async def list_contact_ids(account):
    return [contact["id"] for contact in (await account.client.get("/contacts")).json()["contacts"]]


async def test_creator_becomes_the_admin(sign_in):
    account = await sign_in(plan="enterprise")

    response = await account.client.post("/organization", json={"name": " Northwind "})

    me = await get_me(account)
    assert response.json()["name"] == "Northwind"
    assert (me["orgId"], me["role"], me["usesOrgTokens"]) == (response.json()["id"], "admin", False)


@pytest.mark.parametrize("plan", ["trial", "pro", None])
async def test_creation_requires_the_enterprise_plan(plan, sign_in):
    account = await sign_in(plan=plan)

    response = await account.client.post("/organization", json={"name": "Northwind"})

    assert response.json()["code"] == "enterprise_required"


async def test_concurrent_creations_make_one_organization(sign_in):
    account = await sign_in(plan="enterprise")

    responses = await asyncio.gather(
        *(account.client.post("/organization", json={"name": "Northwind"}) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/organization/leave"),
        ("DELETE", "/organization/members/{}"),
        ("DELETE", "/organization/admins/{}"),
    ],
)
async def test_last_admin_cannot_leave(method, path, organization, sign_in_member):
    await sign_in_member()
    owner = organization.owner

    response = await owner.client.request(method, path.format(owner.user.id))

    assert response.json()["code"] == "owner_required"
    assert (await get_me(owner))["role"] == "admin"


async def test_only_the_owner_deletes_the_organization(sign_in_member):
    admin = await sign_in_member(Role.ADMIN)

    assert (await admin.client.delete("/organization")).status_code == 403


async def test_deletion_releases_every_member(organization, sign_in_member):
    admin = await sign_in_member(Role.ADMIN)

    await organization.owner.client.delete("/organization")

    for account in (organization.owner, admin):
        me = await get_me(account)
        assert (me["orgId"], me["role"]) == (None, "member")


async def test_revoked_role_applies_to_the_next_request(organization, sign_in_member):
    admin = await sign_in_member(Role.ADMIN)

    await organization.owner.client.delete(f"/organization/admins/{admin.user.id}")

    assert (await admin.client.get("/audit-events")).status_code == 403


async def test_removal_closes_live_sockets(organization, sign_in_member, connect_socket):
    member = await sign_in_member()
    socket = await connect_socket(member)

    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    await wait_until(lambda: not socket.connected)
    assert socket.received["organization:changed"]


async def test_removed_member_keeps_their_history(context, organization, sign_in_member):
    member = await sign_in_member()
    session = await save_session(context, member, build_segment("Good morning"))

    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    assert (await member.client.get(f"/sessions/{session.id}")).status_code == 200


async def test_members_are_contacts_until_removal(organization, sign_in_member):
    member = await sign_in_member()
    assert await list_contact_ids(member) == [str(organization.owner.user.id)]

    await member.client.post("/organization/leave")

    assert await list_contact_ids(member) == []


async def test_member_can_block_a_colleague(organization, sign_in_member):
    member = await sign_in_member()

    await member.client.put(f"/contacts/blocks/{organization.owner.user.id}")

    assert await list_contact_ids(organization.owner) == []


async def test_member_sees_neither_usage_nor_invitations(organization, sign_in_member):
    member = await sign_in_member()
    await invite_member(organization.owner, "pending@tolka.test")

    view = (await member.client.get("/organization")).json()

    assert view["invitations"] == []
    assert {entry["recentTokenCount"] for entry in view["members"]} == {None}


async def test_owner_with_members_cannot_delete_their_account(organization, sign_in_member):
    await sign_in_member()

    response = await organization.owner.client.delete("/me")

    assert response.json()["code"] == "owner_required"


@pytest.mark.parametrize("account_type", ["standard", "healthcare"])
async def test_sole_owner_can_delete_their_account(account_type, create_owned_organization):
    organization = await create_owned_organization(account_type=account_type)

    assert (await organization.owner.client.delete("/me")).is_success


@pytest.mark.parametrize("account_type", ["standard", "healthcare"])
async def test_deleted_account_leaves_its_organization(account_type, organization, sign_in_member):
    member = await sign_in_member(account_type=account_type)

    await member.client.delete("/me")

    view = (await organization.owner.client.get("/organization")).json()
    assert [entry["id"] for entry in view["members"]] == [view["ownerId"]]
