import pytest

from tests.fixtures.sessions import build_segment, save_session
from tolka.models.analytics import SessionAnalytics
from tolka.models.session import SessionStatus
from tolka.sessions.service import finish_session

TEXT = "Great news. The first shipment leaves Spain on Monday."


@pytest.fixture
def save_finished_session(context, run_queued_jobs):
    async def save_and_finish_session(account, *segments):
        session = await save_session(context, account, *segments, status=SessionStatus.RECORDING)
        async with context.database.begin() as db_session:
            await finish_session(db_session, context, session, tokens_used=1)
        await run_queued_jobs()
        return session

    return save_and_finish_session


async def get_analytics(account, session):
    return (await account.client.get(f"/sessions/{session.id}/analytics")).json()


async def get_row(context, session):
    async with context.database.read() as db_session:
        return await db_session.get(SessionAnalytics, session.id)


@pytest.mark.parametrize("plan", ["trial", "pro", "enterprise"])
async def test_worker_analyses_a_finished_session(sign_in, save_finished_session, plan):
    account = await sign_in(plan=plan)
    session = await save_finished_session(account, build_segment(TEXT))
    analytics = (await get_analytics(account, session))["analytics"]
    assert analytics["sentiment"] == "positive"
    assert "first shipment" in analytics["keyPhrases"]
    assert {"text": "Spain", "type": "place"} in analytics["entities"]


async def test_personal_plan_gets_no_analytics(context, sign_in, save_finished_session):
    account = await sign_in(plan="personal")
    session = await save_finished_session(account, build_segment(TEXT))
    assert await get_analytics(account, session) == {"status": "locked", "analytics": None}
    assert await get_row(context, session) is None


async def test_english_translation_is_analysed(account, save_finished_session):
    segment = build_segment("Es horrible.", "It is horrible.", source_lang="es", target_lang="en")
    response = await get_analytics(account, await save_finished_session(account, segment))
    assert response["analytics"]["sentiment"] == "negative"


async def test_session_without_an_english_side_is_translated_for_analysis(
    account, save_finished_session
):
    segment = build_segment("La comida es excelente.", source_lang="es", target_lang="es")
    response = await get_analytics(account, await save_finished_session(account, segment))
    assert response["analytics"]["sentiment"] == "positive"


async def test_reading_missing_analytics_computes_them(context, account, run_queued_jobs):
    session = await save_session(context, account, build_segment(TEXT))
    assert (await get_analytics(account, session))["status"] == "pending"
    await run_queued_jobs()
    assert (await get_analytics(account, session))["status"] == "ready"


async def test_session_without_text_has_no_analytics(account, save_finished_session):
    assert (await get_analytics(account, await save_finished_session(account)))[
        "status"
    ] == "unavailable"


async def test_analytics_are_stored_encrypted(context, account, save_finished_session):
    row = await get_row(context, await save_finished_session(account, build_segment(TEXT)))
    assert b"shipment" not in row.encrypted_content
