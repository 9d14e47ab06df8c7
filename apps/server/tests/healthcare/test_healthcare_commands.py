import asyncio
import os
from base64 import b64encode
from zipfile import ZipFile

import pytest
from pydantic import SecretStr
from sqlmodel import select
from typer.testing import CliRunner

from tests.fixtures.sessions import build_segment, save_session
from tests.fixtures.waiting import wait_until
from tolka.core.encryption import Keyring
from tolka.healthcare.agreements import find_agreement
from tolka.healthcare.commands import app
from tolka.models.user import User
from tolka.retention.holds import hold_account

AUTHORIZATION = ["--operator", "ops@example.org", "--reference", "REF-17"]


async def run_command(*arguments):
    """The command opens its own event loop and reads its settings from the environment."""
    return await asyncio.to_thread(CliRunner().invoke, app, [*map(str, arguments), *AUTHORIZATION])


def read_archive(path):
    with ZipFile(path) as archive:
        return b"".join(archive.read(name) for name in archive.namelist())


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "records.zip"


@pytest.fixture
async def new_master_key(context, monkeypatch):
    """Adds version 2 to the environment, and afterwards returns every account to version 1."""
    key = b64encode(os.urandom(32)).decode()
    monkeypatch.setenv("MASTER_KEYS__2", key)
    async with context.database.read() as db_session:
        wrapped_keys = dict((await db_session.exec(select(User.id, User.wrapped_data_key))).all())
    yield SecretStr(key)
    async with context.database.begin() as db_session:
        for user in await db_session.exec(select(User)):
            user.wrapped_data_key = wrapped_keys[user.id]


async def test_enable_makes_a_healthcare_account(account):
    await run_command("enable", account.user.email.upper())

    assert (await account.client.get("/me")).json()["accountType"] == "healthcare"


async def test_enable_records_the_agreement(context, account):
    await run_command("enable", account.user.email)

    async with context.database.read() as db_session:
        agreement = await find_agreement(db_session, account.user.id)
    assert (agreement.reference, agreement.operator) == ("REF-17", "ops@example.org")


async def test_enable_flags_existing_sessions(context, account):
    session = await save_session(context, account, build_segment("Chest pain"))

    await run_command("enable", account.user.email)

    assert (await account.client.get(f"/sessions/{session.id}")).json()["phi"]


async def test_enable_closes_sockets_that_run_under_the_standard_rules(account, connect_socket):
    socket = await connect_socket(account)

    await run_command("enable", account.user.email)

    await wait_until(lambda: not socket.connected)


@pytest.mark.usefixtures("context")
async def test_enable_names_an_unknown_address():
    result = await run_command("enable", "nobody@tolka.test")

    assert result.exit_code == 1
    assert "nobody@tolka.test has no account" in result.output


async def test_organization_agreement_covers_present_members(sign_in_member):
    member = await sign_in_member()

    await run_command("enable-organization", member.user.email)

    assert (await member.client.get("/me")).json()["accountType"] == "healthcare"


async def test_organization_agreement_covers_later_members(sign_in_member):
    await run_command("enable-organization", (await sign_in_member()).user.email)

    later_member = await sign_in_member()

    assert (await later_member.client.get("/me")).json()["accountType"] == "healthcare"


async def test_user_cannot_change_the_account_type(clinician):
    response = await clinician.client.patch("/me", json={"accountType": "standard"})

    assert response.json()["accountType"] == "healthcare"


async def test_emergency_access_reads_a_held_session(context, clinician, archive_path):
    session = await save_session(context, clinician, build_segment("Chest pain"))
    await clinician.client.delete(f"/sessions/{session.id}")

    await run_command("emergency-access", clinician.user.email, "--output", archive_path)

    assert b"Chest pain" in read_archive(archive_path)


async def test_emergency_access_reads_a_held_account(context, clinician, archive_path):
    await save_session(context, clinician, build_segment("Chest pain"))
    async with context.database.begin() as db_session:
        await hold_account(db_session, context, clinician.user)

    await run_command("emergency-access", clinician.user.email, "--output", archive_path)

    assert b"Chest pain" in read_archive(archive_path)


async def test_emergency_access_is_audited(clinician, archive_path, list_audit_events):
    await run_command("emergency-access", clinician.user.email, "--output", archive_path)

    [event] = await list_audit_events(clinician, "emergency_access")
    assert (event.operator, event.reference) == ("ops@example.org", "REF-17")


async def test_emergency_archive_is_private_to_its_owner(clinician, archive_path):
    await run_command("emergency-access", clinician.user.email, "--output", archive_path)

    assert archive_path.stat().st_mode & 0o777 == 0o600


async def test_emergency_access_keeps_an_existing_file(clinician, archive_path):
    archive_path.write_text("earlier")

    result = await run_command("emergency-access", clinician.user.email, "--output", archive_path)

    assert (result.exit_code, archive_path.read_text()) == (1, "earlier")


async def test_emergency_access_refuses_a_standard_account(account, archive_path):
    result = await run_command("emergency-access", account.user.email, "--output", archive_path)

    assert (result.exit_code, archive_path.exists()) == (1, False)


async def test_rotation_makes_the_old_master_key_unnecessary(
    context, clinician, new_master_key, monkeypatch
):
    session = await save_session(context, clinician, build_segment("Chest pain"))

    await run_command("rotate-key")

    monkeypatch.setattr(context, "keyring", Keyring({2: new_master_key}))
    assert (await clinician.client.get(f"/sessions/{session.id}")).json()["title"] == "Chest pain"


async def test_repeated_rotation_audits_an_account_once(
    clinician, new_master_key, list_audit_events
):
    await run_command("rotate-key")
    await run_command("rotate-key")

    assert len(await list_audit_events(clinician, "rotate_master_key")) == 1
