import pytest

from tests.fixtures.sessions import build_segment, save_session
from tolka.models.session import SessionMode


@pytest.fixture
async def account(sign_in):
    return await sign_in(plan="personal")


@pytest.fixture
async def labelled_session(context, account):
    """A Session from before a downgrade."""
    segment = build_segment("Hi", speaker_label="1")
    return await save_session(context, account, segment, mode=SessionMode.STREAM)


async def get_speaker_label(account, session):
    detail = (await account.client.get(f"/sessions/{session.id}")).json()
    return detail["segments"][0]["speakerLabel"]


async def test_detected_speakers_are_withheld_without_analytics(account, labelled_session):
    assert await get_speaker_label(account, labelled_session) is None


async def test_withheld_speaker_cannot_be_renamed(account, labelled_session):
    response = await account.client.put(
        f"/sessions/{labelled_session.id}/speakers", json={"speakerLabel": "1", "name": "María"}
    )
    assert response.status_code == 404


async def test_phrasebook_withholds_speakers(account, labelled_session):
    await account.client.put(f"/phrasebook/{labelled_session.id}/0")
    [phrase] = (await account.client.get("/phrasebook")).json()["items"]
    assert phrase["segment"]["speakerLabel"] is None


async def test_participant_names_need_no_analytics(context, account):
    segment = build_segment("Hi", speaker_label="Ana")
    session = await save_session(context, account, segment, mode=SessionMode.ROOM)
    assert await get_speaker_label(account, session) == "Ana"
