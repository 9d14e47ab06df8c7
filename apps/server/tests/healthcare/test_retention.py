import pytest

from tests.fixtures.sessions import build_segment, save_session
from tolka.models.session import TranslationSession
from tolka.models.user import User
from tolka.retention.holds import hold_account
from tolka.retention.jobs import purge_held_records
from tolka.storage.service import attach_file, list_session_files, save_file

SIX_YEARS_IN_DAYS = 6 * 365 + 2


@pytest.fixture
async def session(context, clinician):
    return await save_session(context, clinician, build_segment("Chest pain"))


@pytest.fixture
async def held_session(context, clinician, session):
    file = await save_file(context, clinician.user, b"Scan", name="scan.txt", mime="text/plain")
    async with context.database.begin() as db_session:
        await attach_file(db_session, file.id, session.id)
    await clinician.client.put(f"/phrasebook/{session.id}/0")
    await clinician.client.delete(f"/sessions/{session.id}")
    return session


@pytest.fixture
async def held_account(context, clinician, session):
    async with context.database.begin() as db_session:
        await hold_account(db_session, context, clinician.user)
    return clinician


async def find_row(context, table, row_id):
    async with context.database.read() as db_session:
        return await db_session.get(table, row_id)


def test_healthcare_session_is_flagged(session):
    assert session.phi


async def test_held_session_cannot_be_opened(clinician, held_session):
    assert (await clinician.client.get(f"/sessions/{held_session.id}")).status_code == 404


@pytest.mark.usefixtures("held_session")
@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sessions"), ("POST", "/sessions/search"), ("GET", "/phrasebook")]
)
async def test_held_session_is_not_listed(clinician, method, path):
    response = await clinician.client.request(method, path, json={"query": "chest"})

    assert response.json()["items"] == []


@pytest.mark.usefixtures("held_session")
async def test_held_file_is_not_listed(context, clinician):
    async with context.database.read() as db_session:
        assert await list_session_files(db_session, clinician.user) == []


@pytest.mark.usefixtures("held_session")
async def test_held_file_leaves_the_quota(clinician):
    assert (await clinician.client.get("/storage")).json()["usedBytes"] == 0


async def test_held_session_is_kept_for_six_years(context, held_session, clock):
    clock.advance(days=SIX_YEARS_IN_DAYS - 1)

    await purge_held_records(context)

    assert await find_row(context, TranslationSession, held_session.id) is not None


async def test_held_session_is_purged_after_six_years(context, held_session, clock):
    clock.advance(days=SIX_YEARS_IN_DAYS)

    await purge_held_records(context)

    assert await find_row(context, TranslationSession, held_session.id) is None


async def test_purge_is_audited(context, clinician, held_session, clock, list_audit_events):
    clock.advance(days=SIX_YEARS_IN_DAYS)

    await purge_held_records(context)

    [event] = await list_audit_events(clinician, "purge_session")
    assert event.target_id == held_session.id


async def test_session_that_was_not_deleted_is_never_purged(context, session, clock):
    clock.advance(days=2 * SIX_YEARS_IN_DAYS)

    await purge_held_records(context)

    assert await find_row(context, TranslationSession, session.id) is not None


async def test_held_account_loses_access(held_account):
    assert (await held_account.client.get("/me")).status_code == 401


async def test_address_of_a_held_account_starts_an_empty_account(held_account, sign_in):
    new_account = await sign_in(email=held_account.user.email)

    assert (await new_account.client.get("/sessions")).json()["items"] == []


async def test_held_account_keeps_its_records(context, held_account, session, clock):
    clock.advance(days=SIX_YEARS_IN_DAYS - 1)

    await purge_held_records(context)

    assert await find_row(context, TranslationSession, session.id) is not None


async def test_held_account_is_purged_after_six_years(context, held_account, clock):
    clock.advance(days=SIX_YEARS_IN_DAYS)

    await purge_held_records(context)

    assert await find_row(context, User, held_account.user.id) is None
