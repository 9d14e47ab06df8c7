import csv
import io

import pytest

from tolka.organizations import audit_log


async def list_events(account, **filters):
    response = await account.client.get("/audit-events", params={"limit": 100, **filters})
    return response.raise_for_status().json()["items"]


async def export_rows(account, delimiter=",", **filters):
    response = await account.client.get("/audit-events/export", params=filters)
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter))


async def test_membership_changes_are_logged_in_order(organization, account):
    owner, member_id = organization.owner.client, account.user.id
    invitation = await owner.post("/organization/invitations", json={"email": account.user.email})
    await account.client.post(f"/organization-invitations/{invitation.json()['id']}/accept")
    await owner.put(f"/organization/admins/{member_id}")
    await owner.delete(f"/organization/members/{member_id}")

    events = await list_events(organization.owner)

    assert [(event["action"], event["operation"]) for event in reversed(events)] == [
        ("invite", "invite_member"),
        ("invite", "accept_organization_invitation"),
        ("change_role", "grant_admin_role"),
        ("remove_member", "remove_member"),
    ]
    assert events[0]["targetUser"]["email"] == account.user.email


async def test_refused_removal_does_not_name_the_outsider(organization, account):
    await organization.owner.client.delete(f"/organization/members/{account.user.id}")

    [event] = await list_events(organization.owner, action="remove_member")

    assert (event["errorCode"], event["targetUser"]) == ("not_found", None)


async def test_filter_by_member_and_action(organization, sign_in_member):
    member = await sign_in_member()
    await organization.owner.client.get("/sessions")
    await member.client.get("/sessions")
    await member.client.patch("/me", json={"language": "es"})

    events = await list_events(organization.owner, userId=str(member.user.id), action="read")

    assert [(event["user"]["email"], event["operation"]) for event in events] == [
        (member.user.email, "list_sessions")
    ]


async def test_since_is_inclusive_and_until_is_exclusive(organization):
    for path in ("/sessions", "/glossary", "/phrasebook"):
        await organization.owner.client.get(path)
    newest, middle, _ = await list_events(organization.owner)

    events = await list_events(organization.owner, since=middle["at"], until=newest["at"])

    assert events == [middle]


async def test_activity_after_leaving_is_not_the_organizations(organization, sign_in_member):
    member = await sign_in_member(account_type="healthcare")
    await member.client.post("/organization/leave")
    await member.client.get("/sessions")

    events = await list_events(organization.owner, userId=str(member.user.id))

    assert [event["operation"] for event in events] == ["leave_organization"]


async def test_held_account_has_its_name_and_no_address(organization, sign_in_member):
    member = await sign_in_member(account_type="healthcare", display_name="Ana")
    await member.client.delete("/me")

    [event] = await list_events(organization.owner, action="delete")

    assert (event["user"]["displayName"], event["user"]["email"]) == ("Ana", "")


async def test_enterprise_account_without_an_organization_reads_its_own_log(sign_in):
    account = await sign_in(plan="enterprise")

    assert [event["action"] for event in await list_events(account)] == ["sign_in"]


async def test_unaudited_account_has_no_log(account):
    assert (await account.client.get("/audit-events")).status_code == 403


async def test_export_spans_batches(organization, monkeypatch):
    monkeypatch.setattr(audit_log, "EXPORT_BATCH_SIZE", 2)
    for _ in range(5):
        await organization.owner.client.get("/sessions")

    header, *rows = await export_rows(organization.owner, action="read")

    assert len({row[header.index("event_id")] for row in rows}) == len(rows) == 5


async def test_export_is_itself_logged(organization):
    await export_rows(organization.owner)

    [event] = await list_events(organization.owner, action="export")

    assert event["operation"] == "export_audit_events"


async def test_export_past_the_limit_is_refused(organization, monkeypatch):
    monkeypatch.setattr(audit_log, "MAX_EXPORT_EVENT_COUNT", 1)
    for _ in range(2):
        await organization.owner.client.get("/sessions")

    response = await organization.owner.client.get("/audit-events/export")

    assert response.json()["code"] == "audit_export_too_large"


@pytest.mark.parametrize("delimiter", [",", ";"])
@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "Ana;=1+1", '"=1+1', 'a",=1+1'])
async def test_no_exported_cell_is_a_formula(name, delimiter, organization, sign_in_member):
    member = await sign_in_member(display_name=name)
    await member.client.get("/sessions")

    _, row = await export_rows(organization.owner, delimiter, action="read")

    assert not any(cell.startswith(("=", "+", "-", "@")) for cell in row)


async def test_export_keeps_an_ordinary_name(organization, sign_in_member):
    member = await sign_in_member(display_name='Núñez-Li, "Ana" 李')
    await member.client.get("/sessions")

    header, row = await export_rows(organization.owner, action="read")

    assert row[header.index("user_name")] == 'Núñez-Li, "Ana" 李'


async def list_user_emails(account):
    response = await account.client.get("/audit-events/users")
    return {user["email"] for user in response.raise_for_status().json()["items"]}


async def test_member_filter_offers_a_removed_member(organization, sign_in_member):
    member = await sign_in_member()
    await member.client.get("/sessions")

    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    assert member.user.email in await list_user_emails(organization.owner)


async def test_member_filter_omits_another_organization(organization, create_owned_organization):
    other = await create_owned_organization()
    await other.owner.client.get("/sessions")
    await organization.owner.client.get("/sessions")

    assert await list_user_emails(organization.owner) == {organization.owner.user.email}
