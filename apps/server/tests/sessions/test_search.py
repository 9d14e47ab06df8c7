from sqlmodel import select

from tests.fixtures.sessions import build_segment, save_session
from tolka.models.session import SearchToken, SessionMode, TranslationSession
from tolka.sessions.jobs import enqueue_unindexed_sessions
from tolka.sessions.service import append_segments


async def search_sessions(account, query, params=None, **body):
    response = await account.client.post(
        "/sessions/search", params=params, json={"query": query, **body}
    )
    return response.raise_for_status().json()


async def search_titles(account, query, **body):
    return [item["title"] for item in (await search_sessions(account, query, **body))["items"]]


async def list_tokens(context, session):
    async with context.database.read() as db_session:
        statement = select(SearchToken.token).where(SearchToken.session_id == session.id)
        return set(await db_session.exec(statement))


async def test_search_finds_a_translation_by_unaccented_prefix(context, account):
    await save_session(context, account, build_segment("Where is it?", "¿Dónde está?"))
    await save_session(context, account, build_segment("Thanks", "Gracias"))
    assert await search_titles(account, "DOND") == ["Where is it?"]


async def test_search_requires_every_word(context, account):
    for text in ("good morning", "good night", "morning coffee"):
        await save_session(context, account, build_segment(text))
    assert await search_titles(account, "morning good") == ["good morning"]


async def test_search_finds_a_title(context, account):
    await save_session(context, account, title="Rental agreement.docx")
    assert await search_titles(account, "rental") == ["Rental agreement.docx"]


async def test_search_filters_by_mode(context, account):
    await save_session(context, account, build_segment("hello typed"))
    await save_session(context, account, build_segment("hello spoken"), mode=SessionMode.VOICE)
    assert await search_titles(account, "hello", mode="voice") == ["hello spoken"]


async def test_search_pages_from_newest_to_oldest(context, account):
    for number in range(3):
        await save_session(context, account, build_segment(f"ticket {number}"))
    first_page = await search_sessions(account, "ticket", {"limit": 2})
    last_page = await search_sessions(
        account, "ticket", {"limit": 2, "cursor": first_page["nextCursor"]}
    )
    titles = [item["title"] for item in first_page["items"] + last_page["items"]]
    assert (titles, last_page["nextCursor"]) == (["ticket 2", "ticket 1", "ticket 0"], None)


async def test_search_finds_a_segment_appended_after_indexing(context, account):
    session = await save_session(context, account, build_segment("first"))
    await search_sessions(account, "first")
    async with context.database.begin() as db_session:
        session = await db_session.get_one(TranslationSession, session.id)
        segments = [build_segment("second", index=1)]
        await append_segments(db_session, context, account.user, session, segments)
    assert await search_titles(account, "second") == ["first"]


async def test_search_omits_the_sessions_of_other_users(context, account, sign_in):
    await save_session(context, account, build_segment("private"))
    await search_sessions(account, "private")
    assert await search_titles(await sign_in(), "private") == []


async def test_query_without_words_finds_nothing(context, account):
    await save_session(context, account, build_segment("100% sure"))
    assert await search_titles(account, "%\x00") == []


async def test_worker_indexes_equal_text_differently_for_each_user(
    context, sign_in, run_queued_jobs
):
    sessions = [await save_session(context, await sign_in(), build_segment("hi")) for _ in range(2)]
    await enqueue_unindexed_sessions(context)
    await run_queued_jobs()
    first_tokens, second_tokens = [await list_tokens(context, session) for session in sessions]
    assert len(first_tokens | second_tokens) == len(["h", "hi"]) * 2


async def test_deleting_a_session_deletes_its_tokens(context, account):
    session = await save_session(context, account, build_segment("secret"))
    await search_sessions(account, "secret")
    await account.client.delete(f"/sessions/{session.id}")
    assert await list_tokens(context, session) == set()
