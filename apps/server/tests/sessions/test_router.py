import pytest

from tests.fixtures.sessions import build_segment, save_session
from tolka.models.session import SessionMode


async def test_list_shows_the_start_of_the_first_segment(context, account):
    await save_session(context, account, build_segment("good\nmorning", "buenos\ndías"))
    [item] = (await account.client.get("/sessions")).json()["items"]
    assert (item["title"], item["preview"]) == ("good morning", "buenos días")


async def test_list_filters_by_mode(context, account):
    await save_session(context, account)
    spoken = await save_session(context, account, mode=SessionMode.VOICE)
    items = (await account.client.get("/sessions", params={"mode": "voice"})).json()["items"]
    assert [item["id"] for item in items] == [str(spoken.id)]


async def test_renamed_speaker_keeps_the_name(context, account):
    session = await save_session(context, account, build_segment("Hi", speaker_label="1"))
    await account.client.put(
        f"/sessions/{session.id}/speakers", json={"speakerLabel": "1", "name": " María "}
    )
    detail = (await account.client.get(f"/sessions/{session.id}")).json()
    assert detail["speakerNames"] == {"1": "María"}


async def test_unknown_speaker_cannot_be_renamed(context, account):
    session = await save_session(context, account, build_segment("Hi", speaker_label="1"))
    response = await account.client.put(
        f"/sessions/{session.id}/speakers", json={"speakerLabel": "2", "name": "María"}
    )
    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sessions/{}"),
        ("DELETE", "/sessions/{}"),
        ("GET", "/sessions/{}/analytics"),
        ("PUT", "/phrasebook/{}/0"),
    ],
)
async def test_session_of_another_user_is_not_found(context, account, sign_in, method, path):
    session = await save_session(context, await sign_in(), build_segment("private"))
    response = await account.client.request(method, path.format(session.id))
    assert response.status_code == 404
