from tests.organizations.support import get_me, invite_member
from tolka.audit.service import Authorization
from tolka.healthcare.agreements import record_agreement
from tolka.models.user import Role


async def list_invitations(account):
    return (await account.client.get("/organization-invitations")).json()["items"]


async def accept_invitation(account, invitation):
    return await account.client.post(f"/organization-invitations/{invitation['id']}/accept")


async def test_accepted_invitation_grants_its_role(organization, account):
    await invite_member(organization.owner, f"  {account.user.email.upper()} ", role="admin")
    [invitation] = await list_invitations(account)

    await accept_invitation(account, invitation)

    me = await get_me(account)
    assert (me["orgId"], me["role"]) == (str(organization.record.id), "admin")


async def test_invitation_is_mailed(organization, mail_sink, run_queued_jobs):
    await invite_member(organization.owner, "new.colleague@tolka.test")

    await run_queued_jobs()

    [message] = mail_sink.messages["new.colleague@tolka.test"]
    assert organization.owner.user.email in message["Subject"]


async def test_second_invitation_is_mailed_too(organization, account, mail_sink, run_queued_jobs):
    for _ in range(2):
        await invite_member(organization.owner, account.user.email)
        await run_queued_jobs()

    assert len(mail_sink.messages[account.user.email]) == 2


async def test_invitation_is_mailed_in_the_recipients_language(
    organization, sign_in, mail_sink, run_queued_jobs
):
    recipient = await sign_in(language="es")
    await invite_member(organization.owner, recipient.user.email)

    await run_queued_jobs()

    [message] = mail_sink.messages[recipient.user.email]
    assert "te ha invitado" in message["Subject"]


async def test_second_invitation_replaces_the_first(organization, account):
    await invite_member(organization.owner, account.user.email, role="admin")

    await invite_member(organization.owner, account.user.email, role="member")

    assert [invitation["role"] for invitation in await list_invitations(account)] == ["member"]


async def test_expired_invitation_is_refused(organization, account, sign_in, clock):
    invitation = (await invite_member(organization.owner, account.user.email)).json()

    clock.advance(days=14)

    response = await accept_invitation(await sign_in(email=account.user.email), invitation)
    assert response.status_code == 404


async def test_declined_invitation_cannot_be_accepted(organization, account):
    invitation = (await invite_member(organization.owner, account.user.email)).json()

    await account.client.post(f"/organization-invitations/{invitation['id']}/decline")

    assert (await accept_invitation(account, invitation)).status_code == 404


async def test_member_cannot_be_invited_again(organization, sign_in_member):
    member = await sign_in_member()

    response = await invite_member(organization.owner, member.user.email)

    assert response.json()["code"] == "already_member"


async def test_account_joins_one_organization_only(sign_in_member, create_owned_organization):
    member = await sign_in_member()
    invitation = (
        await invite_member((await create_owned_organization()).owner, member.user.email)
    ).json()

    assert (await accept_invitation(member, invitation)).json()["code"] == "in_organization"


async def test_joining_a_healthcare_organization_enables_healthcare(context, organization, account):
    async with context.database.begin() as db_session:
        record_agreement(db_session, context, organization.record.id, Authorization("ops", "BAA-1"))
    await invite_member(organization.owner, account.user.email)
    [invitation] = await list_invitations(account)

    await accept_invitation(account, invitation)

    assert invitation["isHealthcare"]
    assert (await get_me(account))["accountType"] == "healthcare"


async def test_removal_withdraws_the_admins_invitations(organization, sign_in_member, account):
    admin = await sign_in_member(Role.ADMIN)
    await invite_member(admin, account.user.email, role="admin")

    await organization.owner.client.delete(f"/organization/members/{admin.user.id}")

    assert await list_invitations(account) == []
