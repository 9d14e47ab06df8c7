import time

import pytest

from dev import identity_provider
from tolka.audit.service import Authorization
from tolka.healthcare.agreements import record_agreement
from tolka.models.billing import Subscription


@pytest.fixture
def override_claims(monkeypatch):
    """Makes the provider put other claims in its ID tokens."""
    encode_claims = identity_provider.encode_claims

    def apply_overrides(**overrides):
        monkeypatch.setattr(
            identity_provider,
            "encode_claims",
            lambda claims: encode_claims(claims | overrides if "iss" in claims else claims),
        )

    return apply_overrides


@pytest.fixture
async def healthcare_agreement(context, organization):
    async with context.database.begin() as db_session:
        record_agreement(db_session, context, organization.record.id, Authorization("ops", "BAA-1"))


async def sign_in_with_code(client, mail_sink, email):
    await client.post("/auth/code/request", json={"email": email})
    code = mail_sink.find_newest_code(email)
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


async def test_member_signs_in(phone, member):
    tokens = await phone.sign_in(member.user.email)

    assert (await phone.get_me(tokens)).json()["id"] == str(member.user.id)


@pytest.mark.usefixtures("member")
async def test_invited_address_joins_at_its_first_sign_in(phone, organization, domain):
    email = f"beto.ruiz@{domain}"
    await organization.owner.client.post("/organization/invitations", json={"email": email})

    me = (await phone.get_me(await phone.sign_in(email))).json()

    assert (me["orgId"], me["displayName"]) == (str(organization.record.id), "Beto Ruiz")


@pytest.mark.usefixtures("member")
async def test_uninvited_address_is_refused(phone, domain):
    assert (await phone.sign_in(f"beto@{domain}")).json()["code"] == "sso_not_invited"


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize("email", ["ana@other.test", "ana@sub.{}", "ana@x{}"])
async def test_only_the_exact_domain_is_detected(email, phone, domain):
    assert (await phone.start_sso(email.format(domain))).json()["code"] == "sso_not_available"


async def test_provider_cannot_assert_an_address_outside_its_domains(phone, member, organization):
    authorization = await phone.start_sso(member.user.email)

    result = await phone.authorize(authorization, organization.owner.user.email)

    assert result == {"error": "sso_wrong_domain"}


async def test_denial_returns_to_the_app(phone, member):
    authorization = await phone.start_sso(member.user.email)

    assert await phone.authorize(authorization, member.user.email, "deny") == {
        "error": "sso_denied"
    }


async def test_unlisted_redirect_uri_is_refused(phone, member):
    assert (await phone.start_sso(member.user.email, "org.example.app:/sso")).status_code == 422


async def test_state_works_once(phone, member):
    parameters = await phone.authenticate(
        await phone.start_sso(member.user.email), member.user.email
    )
    await phone.open_callback(parameters)

    assert (await phone.open_callback(parameters)).status_code == 400


async def test_ticket_works_once(phone, member):
    ticket = await phone.get_ticket(member.user.email)
    await phone.redeem_ticket(ticket)

    assert (await phone.redeem_ticket(ticket)).json()["code"] == "sso_expired"


async def test_ticket_needs_the_apps_verifier(phone, member):
    ticket = await phone.get_ticket(member.user.email)

    phone.code_verifier = "x" * 43

    assert (await phone.redeem_ticket(ticket)).json()["code"] == "sso_expired"


async def test_ticket_expires(phone, member, clock):
    ticket = await phone.get_ticket(member.user.email)

    clock.advance(minutes=2)

    assert (await phone.redeem_ticket(ticket)).json()["code"] == "sso_expired"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.test"},
        {"aud": "other-client"},
        {"azp": "other-client"},
        {"nonce": "other-nonce"},
        {"exp": 1},
        {"email_verified": "false"},
        {"email": None},
    ],
    ids=lambda claims: next(iter(claims)),
)
async def test_invalid_id_token_is_refused(claims, phone, member, override_claims):
    override_claims(**claims)

    result = await phone.authorize(await phone.start_sso(member.user.email), member.user.email)

    assert result == {"error": "sso_invalid_token"}


async def test_id_token_with_a_wrong_signature_is_refused(phone, member, monkeypatch):
    encode_claims = identity_provider.encode_claims

    def replace_signature(claims):
        token = encode_claims(claims)
        other_signature = encode_claims({}).rpartition(".")[2]
        return f"{token.rpartition('.')[0]}.{other_signature}" if "iss" in claims else token

    monkeypatch.setattr(identity_provider, "encode_claims", replace_signature)

    result = await phone.authorize(await phone.start_sso(member.user.email), member.user.email)

    assert result == {"error": "sso_invalid_token"}


async def test_reassigned_address_does_not_inherit_the_account(phone, member, override_claims):
    await phone.sign_in(member.user.email)

    override_claims(sub="new-employee")

    assert (await phone.sign_in(member.user.email)).json()["code"] == "sso_identity_mismatch"


async def test_renamed_subject_keeps_its_account(phone, member, domain, override_claims):
    await phone.sign_in(member.user.email)

    override_claims(sub=member.user.email)

    assert (await phone.sign_in(f"ana.li@{domain}")).json()["userId"] == str(member.user.id)


@pytest.mark.usefixtures("member")
async def test_healthcare_account_needs_a_fresh_authentication(
    phone, sign_in_member, domain, override_claims
):
    clinician = await sign_in_member(email=f"doctor@{domain}", account_type="healthcare")

    override_claims(auth_time=int(time.time()) - 3600)

    assert (await phone.sign_in(clinician.user.email)).json()["code"] == "sso_stale_authentication"


@pytest.mark.usefixtures("member", "healthcare_agreement")
async def test_stale_first_sign_in_to_a_healthcare_organization_is_refused(
    phone, organization, domain, override_claims
):
    email = f"beto@{domain}"
    await organization.owner.client.post("/organization/invitations", json={"email": email})

    override_claims(auth_time=int(time.time()) - 3600)

    assert (await phone.sign_in(email)).json()["code"] == "sso_stale_authentication"


@pytest.mark.usefixtures("member")
async def test_refused_ticket_is_audited(
    phone, sign_in_member, domain, override_claims, list_audit_events
):
    clinician = await sign_in_member(email=f"doctor@{domain}", account_type="healthcare")
    override_claims(auth_time=int(time.time()) - 3600)

    await phone.sign_in(clinician.user.email)

    [event] = await list_audit_events(clinician, "redeem_sso_ticket")
    assert (event.action, event.error_code) == ("sign_in", "sso_stale_authentication")


@pytest.mark.usefixtures("member")
async def test_joining_at_the_first_sign_in_is_audited_as_an_accepted_invitation(
    phone, organization, domain
):
    email = f"beto@{domain}"
    await organization.owner.client.post("/organization/invitations", json={"email": email})

    await phone.sign_in(email)

    response = await organization.owner.client.get("/audit-events", params={"action": "invite"})
    event = response.json()["items"][0]
    assert (event["operation"], event["user"]["email"]) == ("accept_organization_invitation", email)


@pytest.mark.usefixtures("member", "healthcare_agreement")
async def test_offer_says_that_the_organization_is_healthcare(phone, domain):
    assert (await phone.start_sso(f"beto@{domain}")).json()["isHealthcare"]


async def test_removal_ends_single_sign_on_access(phone, member, organization):
    tokens = await phone.sign_in(member.user.email)

    await organization.owner.client.delete(f"/organization/members/{member.user.id}")

    assert (await phone.get_me(tokens)).status_code == 401
    assert (await phone.sign_in(member.user.email)).json()["code"] == "sso_not_invited"


async def test_requirement_refuses_an_email_code(member, organization, client, mail_sink):
    await organization.owner.client.put("/organization/sso/requirement")

    response = await sign_in_with_code(client, mail_sink, member.user.email)

    assert response.json()["code"] == "sso_required"


async def test_requirement_ends_only_other_sign_ins(phone, member, organization):
    sso_tokens = await phone.sign_in(member.user.email)

    await organization.owner.client.put("/organization/sso/requirement")

    assert (await member.client.get("/me")).status_code == 401
    assert (await phone.get_me(sso_tokens)).status_code == 200


@pytest.mark.usefixtures("member")
async def test_sign_in_from_before_joining_cannot_be_refreshed(
    organization, sign_in_member, domain, client
):
    await organization.owner.client.put("/organization/sso/requirement")
    newcomer = await sign_in_member(email=f"beto@{domain}")

    response = await client.post("/auth/refresh", json={"refreshToken": newcomer.refresh_token})

    assert response.status_code == 401


@pytest.mark.usefixtures("member")
async def test_owner_is_exempt_from_the_requirement(
    context, organization, domain, client, mail_sink
):
    async with context.database.begin() as db_session:
        owner = await db_session.merge(organization.owner.user)
        owner.sqlmodel_update(
            {"email": f"owner@{domain}", "org_id": organization.record.id, "role": "admin"}
        )
    (await organization.owner.client.put("/organization/sso/requirement")).raise_for_status()

    assert (await sign_in_with_code(client, mail_sink, owner.email)).status_code == 200


async def test_requirement_lapses_with_the_plan(context, member, organization, client, mail_sink):
    await organization.owner.client.put("/organization/sso/requirement")
    async with context.database.begin() as db_session:
        subscription = await db_session.get_one(Subscription, organization.owner.user.id)
        subscription.period_end = context.get_time()

    assert (await sign_in_with_code(client, mail_sink, member.user.email)).status_code == 200
