import asyncio

import pytest

from tolka.models.glossary import Glossary
from tolka.translation import glossary

ENTRY = {
    "sourceLang": "en",
    "targetLang": "es",
    "term": "chest pain",
    "translation": "dolor torácico",
}


async def add_entry(account, **fields):
    return await account.client.post("/glossary", json=ENTRY | fields)


async def list_entries(account):
    return (await account.client.get("/glossary")).json()["items"]


async def translate_sample(account, target_lang="es"):
    body = {"text": "I have chest pain", "sourceLang": "en", "targetLang": target_lang}
    return (await account.client.post("/translations", json=body)).json()["translatedText"]


async def test_entry_fixes_the_translation_of_its_term(account):
    await add_entry(account)
    assert (await translate_sample(account)).endswith(" dolor torácico")


async def test_entry_does_not_apply_to_another_pair(account):
    await add_entry(account)
    assert "torácico" not in await translate_sample(account, "ca")


async def test_entry_does_not_apply_to_another_user(account, sign_in):
    await add_entry(account)
    assert "torácico" not in await translate_sample(await sign_in())


async def test_entry_is_updated_in_place(account):
    entry = (await add_entry(account)).json()
    await account.client.put(f"/glossary/{entry['id']}", json=ENTRY | {"translation": "angina"})
    assert await list_entries(account) == [entry | {"translation": "angina"}]


async def test_entry_is_deleted(account):
    await account.client.delete(f"/glossary/{(await add_entry(account)).json()['id']}")
    assert await list_entries(account) == []


async def test_same_term_in_another_case_is_a_duplicate(account):
    await add_entry(account)
    assert (await add_entry(account, term=" Chest Pain")).json()["code"] == "duplicate_term"


@pytest.mark.parametrize(
    "fields",
    [{"term": "  "}, {"translation": "a\nb"}, {"targetLang": "en"}, {"sourceLang": "auto"}],
)
async def test_invalid_entry_is_refused(account, fields):
    assert (await add_entry(account, **fields)).status_code == 422


async def test_entry_past_the_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr(glossary, "MAX_ENTRY_COUNT", 1)
    await add_entry(account)
    assert (await add_entry(account, term="fever")).json()["code"] == "glossary_full"


async def test_concurrent_additions_are_all_kept(account):
    await asyncio.gather(*(add_entry(account, term=f"term {index}") for index in range(4)))
    assert len(await list_entries(account)) == 4


async def test_entries_are_encrypted_at_rest(account, context):
    await add_entry(account)
    async with context.database.read() as db_session:
        assert (
            b"chest" not in (await db_session.get_one(Glossary, account.user.id)).encrypted_entries
        )
