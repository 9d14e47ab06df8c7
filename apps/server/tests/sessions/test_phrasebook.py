import pytest

from tests.fixtures.sessions import build_segment, save_session
from tolka.sessions import phrasebook


@pytest.fixture
async def session(context, account):
    """A session of two segments whose second one is starred."""
    segments = [build_segment("Hello", "Hola"), build_segment("Thanks", "Gracias", index=1)]
    saved_session = await save_session(context, account, *segments)
    await account.client.put(f"/phrasebook/{saved_session.id}/1")
    return saved_session


async def list_translations(account):
    items = (await account.client.get("/phrasebook")).json()["items"]
    return [item["segment"]["translatedText"] for item in items]


async def test_starring_twice_stores_one_phrase(account, session):
    await account.client.put(f"/phrasebook/{session.id}/1")
    assert await list_translations(account) == ["Gracias"]


async def test_unstarring_removes_the_phrase(account, session):
    await account.client.delete(f"/phrasebook/{session.id}/1")
    assert await list_translations(account) == []


async def test_deleting_a_session_removes_its_phrases(account, session):
    await account.client.delete(f"/sessions/{session.id}")
    assert await list_translations(account) == []


async def test_full_phrasebook_refuses_another_phrase(account, session, monkeypatch):
    monkeypatch.setattr(phrasebook, "MAX_PHRASES", 1)
    response = await account.client.put(f"/phrasebook/{session.id}/0")
    assert response.json()["code"] == "phrasebook_full"
    assert await list_translations(account) == ["Gracias"]
