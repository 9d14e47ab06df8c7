import pytest
from sqlalchemy import Text, cast, exists, literal_column, or_, select
from sqlmodel import SQLModel, col, delete, update

from tests.fixtures.identity import BUNDLE_ID, SERVICES_ID
from tests.fixtures.waiting import wait_until
from tolka.models.healthcare import AccountHold
from tolka.models.identity import LinkedIdentity
from tolka.models.user import User
from tolka.storage.jobs import erase_released_files
from tolka.storage.service import get_storage_key


async def find_tables_naming_user(context, user):
    table_names = set()
    async with context.database.read() as db_session:
        for table in SQLModel.metadata.tables.values():
            row_text = cast(literal_column(table.name), Text)
            condition = or_(row_text.contains(str(user.id)), row_text.contains(user.email))
            if await db_session.scalar(select(exists().select_from(table).where(condition))):
                table_names.add(table.name)
    return table_names


async def test_no_row_names_the_deleted_user(context, populated, run_queued_jobs):
    await populated.owner.client.post("/export")
    await run_queued_jobs()
    assert len(await find_tables_naming_user(context, populated.owner.user)) > 10

    await populated.owner.client.delete("/me")

    assert await find_tables_naming_user(context, populated.owner.user) == set()


async def test_organization_is_deleted_with_its_owner(context, sign_in):
    owner = await sign_in(plan="enterprise")
    (await owner.client.post("/organization", json={"name": "Clinic"})).raise_for_status()

    await owner.client.delete("/me")

    assert await find_tables_naming_user(context, owner.user) == {"audit_events"}


async def test_contact_keeps_their_own_data(populated):
    await populated.owner.client.delete("/me")

    assert len((await populated.peer.client.get("/sessions")).json()["items"]) == 2


async def test_files_are_erased(context, account, save_document):
    stored_file = await save_document(account, b"text")

    await account.client.delete("/me")
    await erase_released_files(context)

    with pytest.raises(FileNotFoundError):
        await context.providers.file_storage.read(get_storage_key(stored_file.id))


async def test_other_devices_lose_their_tokens_and_sockets(
    client, sign_in, account, connect_socket
):
    tablet = await sign_in(email=account.user.email)
    socket = await connect_socket(tablet)

    await account.client.delete("/me")

    await wait_until(lambda: not socket.connected)
    refresh = await client.post("/auth/refresh", json={"refreshToken": tablet.refresh_token})
    assert (refresh.status_code, (await tablet.client.get("/me")).status_code) == (401, 401)


async def fetch_deletion_status(client, access_token):
    return (await client.post("/auth/deletion-status", json={"accessToken": access_token})).json()


@pytest.mark.parametrize("account_type", ["standard", "healthcare"])
async def test_expired_token_learns_of_the_deletion(client, clock, sign_in, account_type):
    account = await sign_in(account_type=account_type)
    await account.client.delete("/me")

    clock.advance(days=365)

    assert await fetch_deletion_status(client, account.access_token) == {"isDeleted": True}


async def test_signed_out_account_is_not_reported_as_deleted(client, account):
    await account.client.post("/auth/sign-out")

    assert await fetch_deletion_status(client, account.access_token) == {"isDeleted": False}


async def test_account_missing_from_a_restored_database_is_not_reported_as_deleted(
    context, client, account
):
    async with context.database.begin() as db_session:
        await db_session.exec(delete(User).where(col(User.id) == account.user.id))

    assert await fetch_deletion_status(client, account.access_token) == {"isDeleted": False}


async def test_deletion_status_needs_a_valid_signature(client, account):
    unsigned_token = account.access_token.rpartition(".")[0] + "."

    assert (await fetch_deletion_status(client, unsigned_token))["code"] == "unauthorized"


async def test_same_address_gets_no_second_trial(sign_in):
    account = await sign_in(plan="trial")
    await account.client.delete("/me")
    new_account = await sign_in(email=account.user.email, plan=None)

    response = await new_account.client.post("/subscriptions/trial", json={"intendedPlan": "pro"})

    assert response.json()["code"] == "trial_used"


async def test_healthcare_account_is_held(context, sign_in):
    clinician = await sign_in(account_type="healthcare")

    await clinician.client.delete("/me")

    async with context.database.read() as db_session:
        assert await db_session.get(AccountHold, clinician.user.id) is not None
    assert (await clinician.client.get("/me")).status_code == 401


@pytest.fixture
def link_apple_identity(client, account, build_sign_in_request):
    """The result signs `account` in with Apple, and returns Apple's refresh token."""

    async def sign_in_with_apple(client_id=BUNDLE_ID):
        body = await build_sign_in_request("apple", email=account.user.email, aud=client_id)
        (await client.post("/auth/apple", json=body)).raise_for_status()
        return f"refresh-{body['authorizationCode']}"

    return sign_in_with_apple


@pytest.mark.parametrize("client_id", [BUNDLE_ID, SERVICES_ID])
async def test_apple_token_is_revoked(account, identity_server, link_apple_identity, client_id):
    refresh_token = await link_apple_identity(client_id)

    await account.client.delete("/me")

    assert refresh_token in identity_server.revoked_tokens


async def test_apple_token_stored_without_a_client_id_is_revoked(
    context, account, identity_server, link_apple_identity
):
    refresh_token = await link_apple_identity()
    async with context.database.begin() as db_session:
        is_own_identity = col(LinkedIdentity.user_id) == account.user.id
        await db_session.exec(update(LinkedIdentity).where(is_own_identity).values(client_id=None))

    await account.client.delete("/me")

    assert refresh_token in identity_server.revoked_tokens


async def test_apple_outage_deletes_nothing(
    account, identity_server, link_apple_identity, monkeypatch
):
    await link_apple_identity()
    monkeypatch.setattr(identity_server, "revocation_status", 503)

    response = await account.client.delete("/me")

    assert (response.status_code, (await account.client.get("/me")).status_code) == (503, 200)
