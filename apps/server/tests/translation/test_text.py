import pytest
from sqlmodel import select

from tests.fixtures.translation import ScriptedEngine, raise_engine_error
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.translator import Translator
from tolka.models.billing import TokenReservation


async def post_translation(account, text, source_lang="en", target_lang="es"):
    body = {"text": text, "sourceLang": source_lang, "targetLang": target_lang}
    return await account.client.post("/translations", json=body)


async def get_languages(account):
    return {item["code"]: item for item in (await account.client.get("/languages")).json()["items"]}


async def test_translation_settles_its_reservation(context, account):
    await post_translation(account, "Hello")

    async with context.database.read() as db_session:
        reservations = await db_session.exec(
            select(TokenReservation).where(TokenReservation.user_id == account.user.id)
        )
    assert reservations.one().settled_at is not None


async def test_translation_is_saved_as_a_session_with_its_engine(account):
    result = (await post_translation(account, "good morning")).json()
    session = (await account.client.get(f"/sessions/{result['sessionId']}")).json()
    assert result["translatedText"] == session["segments"][0]["translatedText"] == "buenos días"
    assert (session["mode"], session["status"], session["engine"]) == ("text", "done", "apertium")


async def test_translation_costs_one_token_per_started_hundred_characters(sign_in):
    account = await sign_in(token_balance=10)
    assert (await post_translation(account, "a" * 101)).json()["tokensUsed"] == 2
    assert await account.get_balance() == 8


async def test_low_balance_blocks_the_request(sign_in):
    account = await sign_in(token_balance=3)
    response = await post_translation(account, "a" * 1000)
    assert (response.status_code, response.json()["code"]) == (402, "insufficient_tokens")
    assert await account.get_balance() == 3


@pytest.mark.parametrize(
    ("text", "source_lang", "target_lang", "expected_code"),
    [
        ("", "en", "es", "empty_text"),
        (" \n ", "en", "es", "empty_text"),
        ("a" * 5001, "en", "es", "invalid_request"),
        ("hello", "en", "en", "same_language"),
        ("hello", "auto", "en", "same_language"),
        ("hello", "en", "zu", "unsupported_pair"),
        ("hello", "en", "auto", "unsupported_pair"),
    ],
    ids=lambda value: value[:20],
)
async def test_bad_input_is_named_and_free(account, text, source_lang, target_lang, expected_code):
    balance = await account.get_balance()
    response = await post_translation(account, text, source_lang, target_lang)
    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert await account.get_balance() == balance


async def test_text_with_a_lone_surrogate_is_refused(account):
    response = await account.client.post(
        "/translations",
        content=r'{"text": "cut \ud83d", "sourceLang": "en", "targetLang": "es"}',
        headers={"content-type": "application/json"},
    )
    assert response.json()["code"] == "invalid_request"


async def test_crashed_engine_costs_nothing(account, replace_providers):
    replace_providers(translator=Translator([ScriptedEngine(raise_engine_error)]))
    balance = await account.get_balance()
    response = await post_translation(account, "hello")
    assert (response.status_code, response.json()["code"]) == (503, "translation_failed")
    assert await account.get_balance() == balance


async def test_text_with_nul_is_translated_and_stored(account):
    result = (await post_translation(account, "dog\0house")).json()
    session = (await account.client.get(f"/sessions/{result['sessionId']}")).json()
    assert session["segments"][0]["translatedText"].lower() == "perro\0casa"


async def test_source_language_is_detected(account):
    response = await post_translation(account, "¿Dónde está la estación de tren?", "auto", "en")
    assert response.json()["sourceLang"] == "es"


async def test_ambiguous_text_returns_candidates(account):
    response = await post_translation(account, "No", "auto", "fr")
    assert (response.status_code, response.json()["code"]) == (409, "language_uncertain")
    assert {"en", "es", "it"} <= set(response.json()["candidates"])


async def test_recent_source_language_decides_ambiguous_text(account):
    await post_translation(account, "la casa", "it", "fr")
    assert (await post_translation(account, "No", "auto", "fr")).json()["sourceLang"] == "it"


async def test_differing_values_are_marked(account, replace_providers):
    replace_providers(translator=Translator([ScriptedEngine(lambda text: f"{text} 7")]))
    assert (await post_translation(account, "Take 5 mg")).json()["valuesPreserved"] is False


async def test_cyrillic_result_has_a_romanization(account, replace_providers):
    engine = ScriptedEngine(lambda _: "Привет", pairs=[LanguagePair("en", "ru")])
    replace_providers(translator=Translator([engine]))
    assert (await post_translation(account, "Hi", "en", "ru")).json()["romanization"] == "Privet"


async def test_back_translation_is_free(account):
    session_id = (await post_translation(account, "the red house")).json()["sessionId"]
    balance = await account.get_balance()
    response = await account.client.post("/translations/back", json={"sessionId": session_id})
    assert response.json() == {"text": "The red house", "language": "en"}
    assert await account.get_balance() == balance


async def test_back_translation_of_another_users_session_is_not_found(account, sign_in):
    session_id = (await post_translation(account, "the red house")).json()["sessionId"]
    other = await sign_in()
    response = await other.client.post("/translations/back", json={"sessionId": session_id})
    assert response.status_code == 404


async def test_healthcare_text_never_reaches_an_unapproved_engine(sign_in, replace_providers):
    engine = ScriptedEngine()
    replace_providers(translator=Translator([engine], approved_engine_names=[]))
    response = await post_translation(await sign_in(account_type="healthcare"), "I have chest pain")
    assert (response.json()["code"], engine.requests) == ("engine_not_approved", [])


async def test_languages_report_the_direction_that_is_installed(account):
    icelandic = (await get_languages(account))["is"]
    assert (icelandic["textSource"], icelandic["textTarget"]) == (True, False)


async def test_languages_omit_what_no_engine_serves(account):
    assert "zu" not in await get_languages(account)


async def test_languages_tell_a_clinician_what_awaits_approval(sign_in, replace_providers):
    replace_providers(translator=Translator([ScriptedEngine()], approved_engine_names=[]))
    spanish = (await get_languages(await sign_in(account_type="healthcare")))["es"]
    assert (spanish["textTarget"], spanish["awaitingApproval"]) == (False, True)
