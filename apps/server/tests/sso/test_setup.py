import httpx
import pytest

from dev.identity_provider import CLIENT_ID, CLIENT_SECRET, create_identity_provider, get_issuer
from tests.sso.conftest import REDIRECT_URI
from tolka.integrations.oidc import OidcClient
from tolka.sso.jobs import recheck_sso_domains


class Admin:
    def __init__(self, context, account):
        self.context = context
        self.client = account.client

    async def configure_provider(self, **fields):
        issuer = get_issuer(self.context.settings)
        body = {"issuer": issuer, "clientId": CLIENT_ID, "clientSecret": CLIENT_SECRET}
        return await self.client.put("/organization/sso", json=body | fields)

    async def get_connection(self):
        return (await self.client.get("/organization/sso")).json()["connection"]

    async def add_domain(self, name):
        await self.client.post("/organization/sso/domains", json={"name": name})
        return (await self.get_connection())["domains"][0]

    async def verify_domain(self, domain):
        return await self.client.post(f"/organization/sso/domains/{domain['id']}/verify")

    async def add_verified_domain(self, name):
        domain = await self.add_domain(name)
        records = self.context.providers.dns_resolver.text_records
        records.setdefault(domain["recordName"], []).append(domain["recordValue"])
        return await self.verify_domain(domain)

    async def start_test(self):
        return await self.client.post("/organization/sso/test", json={"redirectUri": REDIRECT_URI})


@pytest.fixture
def admin(context, organization):
    return Admin(context, organization.owner)


async def test_passed_test_turns_single_sign_on_on(admin, phone, domain):
    await admin.configure_provider()
    await admin.add_verified_domain(domain)
    assert (await phone.start_sso(f"ana@{domain}")).status_code == 404

    result = await phone.authorize(await admin.start_test(), f"ana@{domain}")

    assert result == {"tested": "true"}
    assert (await phone.start_sso(f"ana@{domain}")).json()["organizationName"] == "Northwind"


async def test_wrong_secret_fails_the_test(admin, phone, domain):
    await admin.configure_provider(clientSecret="wrong")
    await admin.add_verified_domain(domain)

    result = await phone.authorize(await admin.start_test(), f"ana@{domain}")

    assert result == {"error": "sso_client_rejected"}


async def test_requirement_needs_a_passed_test(admin, domain):
    await admin.configure_provider()
    await admin.add_verified_domain(domain)

    response = await admin.client.put("/organization/sso/requirement")

    assert response.json()["code"] == "sso_not_tested"


async def test_secret_is_never_returned(admin):
    await admin.configure_provider()

    assert CLIENT_SECRET not in (await admin.client.get("/organization/sso")).text


async def test_discovery_url_is_accepted_as_the_issuer(admin, context):
    issuer = get_issuer(context.settings)

    await admin.configure_provider(issuer=f" {issuer}/.well-known/openid-configuration ")

    assert (await admin.get_connection())["issuer"] == issuer


async def test_issuer_without_a_public_address_is_refused(admin):
    response = await admin.configure_provider(issuer="https://intranet.test")

    assert response.json()["code"] == "sso_issuer_not_public"


@pytest.mark.usefixtures("member")
async def test_new_secret_lifts_the_requirement_until_it_is_tested(admin):
    await admin.client.put("/organization/sso/requirement")

    await admin.configure_provider(clientSecret="rotated")

    connection = await admin.get_connection()
    assert (connection["testedAt"], connection["isRequired"]) == (None, False)


@pytest.mark.usefixtures("member")
async def test_new_issuer_must_prove_its_domains_again(admin, replace_providers):
    issuer = "https://other-provider.test"
    replace_providers(oidc_client=OidcClient(httpx.ASGITransport(create_identity_provider(issuer))))

    await admin.configure_provider(issuer=issuer)

    assert (await admin.get_connection())["domains"] == []


@pytest.mark.usefixtures("member")
async def test_new_issuer_without_a_secret_changes_nothing(admin, replace_providers):
    issuer = "https://other-provider.test"
    replace_providers(oidc_client=OidcClient(httpx.ASGITransport(create_identity_provider(issuer))))
    connection = await admin.get_connection()

    response = await admin.configure_provider(issuer=issuer, clientSecret=None)

    assert response.json()["code"] == "sso_secret_required"
    assert await admin.get_connection() == connection


async def test_domain_is_normalized(admin):
    await admin.configure_provider()

    assert (await admin.add_domain(" @Clinic.TEST. "))["name"] == "clinic.test"


async def test_public_mail_domain_is_refused(admin):
    await admin.configure_provider()

    response = await admin.client.post("/organization/sso/domains", json={"name": "gmail.com"})

    assert response.json()["code"] == "public_mail_domain"


async def test_domain_needs_its_own_token(admin, context, domain):
    await admin.configure_provider()
    pending_domain = await admin.add_domain(domain)
    records = context.providers.dns_resolver.text_records
    records[pending_domain["recordName"]] = ["tolka-verification=other"]

    assert (await admin.verify_domain(pending_domain)).json()["code"] == "domain_record_missing"


async def test_domain_belongs_to_one_organization(
    admin, context, create_owned_organization, domain
):
    other_admin = Admin(context, (await create_owned_organization()).owner)
    await other_admin.configure_provider()
    await other_admin.add_verified_domain(domain)
    await admin.configure_provider()

    assert (await admin.add_verified_domain(domain)).json()["code"] == "domain_taken"


@pytest.mark.parametrize(
    ("has_record", "day_count", "is_verified"),
    [(True, 8, True), (False, 6, True), (False, 8, False)],
)
async def test_domain_lapses_a_week_after_its_record_disappears(
    has_record, day_count, is_verified, admin, context, domain, clock
):
    await admin.configure_provider()
    await admin.add_verified_domain(domain)
    if not has_record:
        del context.providers.dns_resolver.text_records[f"_tolka.{domain}"]

    clock.advance(days=day_count)
    await recheck_sso_domains(context)
    clock.advance(days=-day_count)

    assert (await admin.get_connection())["domains"][0]["isVerified"] == is_verified


async def test_lapsed_domain_is_audited(
    admin, organization, context, domain, clock, list_audit_events
):
    await admin.configure_provider()
    await admin.add_verified_domain(domain)
    del context.providers.dns_resolver.text_records[f"_tolka.{domain}"]
    clock.advance(days=8)

    await recheck_sso_domains(context)

    [event] = await list_audit_events(organization.owner, "expire_sso_domain")
    assert event.action == "change_sso"
