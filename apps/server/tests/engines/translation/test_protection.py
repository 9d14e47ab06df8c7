import re

import pytest

from tests.fixtures.translation import PT_EN, ScriptedEngine
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.translator import TranslationOptions, Translator


async def translate_text(engine, text, glossary=None):
    [pair] = engine.pairs
    return await Translator([engine]).translate(text, *pair, TranslationOptions(glossary or {}))


async def test_correct_numbers_need_no_retry():
    engine = ScriptedEngine(str)
    await translate_text(engine, "Take 2 tablets.")
    assert engine.requests == ["Take 2 tablets."]


async def test_changed_number_is_retried_with_protection():
    result = await translate_text(
        ScriptedEngine(lambda text: text.replace("15", "50")), "Take 15 mg."
    )
    assert (result.text, result.values_preserved) == ("Take 15 mg.", True)


async def test_changed_unit_is_retried_with_protection():
    result = await translate_text(
        ScriptedEngine(lambda text: text.replace("mcg", "mg")), "Take 5 mcg."
    )
    assert result.text == "Take 5 mcg."


async def test_retry_masks_only_the_value_that_was_lost():
    engine = ScriptedEngine(lambda text: text.replace("15", "50"))
    await translate_text(engine, "Take 15 mg on the 3rd day.")
    assert engine.requests[1] == "Take X1X on the 3rd day."


async def test_copied_address_needs_no_retry():
    engine = ScriptedEngine(str)
    await translate_text(engine, "See example.org/1.250 today.")
    assert engine.requests == ["See example.org/1.250 today."]


async def test_line_with_only_an_address_reaches_no_engine():
    engine = ScriptedEngine()
    await translate_text(engine, "https://example.org/help")
    assert engine.requests == []


@pytest.mark.parametrize("phone_number", ["0800 555 111", "+34 612 345 678"])
async def test_phone_number_keeps_its_groups(phone_number):
    engine = ScriptedEngine(lambda text: text.replace(" ", ""), pairs=[PT_EN])
    assert phone_number in (await translate_text(engine, f"Ligue {phone_number} hoje")).text


async def test_changed_currency_is_retried_with_its_code():
    engine = ScriptedEngine(lambda text: text.replace("£", "€"))
    assert (await translate_text(engine, "Pay £20.")).text == "Pay GBP 20."


async def test_dollar_sign_never_becomes_a_code():
    engine = ScriptedEngine(lambda text: text.replace("$", "€"))
    assert (await translate_text(engine, "Pay $20.")).text == "Pay $20."


async def test_invented_number_is_reported():
    result = await translate_text(ScriptedEngine(lambda text: f"{text} 3 times"), "Take 15 mg")
    assert not result.values_preserved


async def test_swapped_numbers_are_retried_with_protection():
    engine = ScriptedEngine(lambda text: text.replace("2 pills every 8", "8 pills every 2"))
    result = await translate_text(engine, "Take 2 pills every 8 hours.")
    assert (result.text, result.values_preserved) == ("Take 2 pills every 8 hours.", True)


async def test_numbers_that_stay_swapped_are_reported():
    engine = ScriptedEngine(lambda text: re.sub(r"(\S+)( pills every )(\S+)", r"\3\2\1", text))
    assert not (await translate_text(engine, "Take 2 pills every 8 hours.")).values_preserved


async def test_numbers_that_move_with_their_words_are_accepted():
    engine = ScriptedEngine(lambda text: re.sub(r"(2 pills) (every 8 hours)", r"\2 \1", text))
    result = await translate_text(engine, "Take 2 pills every 8 hours.")
    assert (result.text, result.values_preserved) == ("Take every 8 hours 2 pills.", True)


async def test_literal_survives_an_engine_that_drops_placeholders():
    engine = ScriptedEngine(lambda text: re.sub(r"X\dX", "", text).upper())
    result = await translate_text(engine, "write to ana@example.org today")
    assert result.text == "WRITE TO ana@example.org TODAY"


async def test_text_that_looks_like_a_placeholder_is_kept():
    result = await translate_text(ScriptedEngine(), "model x2x at ana@example.org")
    assert result.text == "MODEL x2x AT ana@example.org"


async def test_number_without_words_is_localized_without_an_engine():
    engine = ScriptedEngine()
    assert (await translate_text(engine, "1,250")).text == "1250"
    assert engine.requests == []


async def test_glossary_matches_whole_words_only():
    result = await translate_text(ScriptedEngine(), "a Cat in a catalogue", {"cat": "minino"})
    assert result.text == "A minino IN A CATALOGUE"


async def test_glossary_prefers_the_longest_term():
    glossary = {"chest": "pecho", "chest pain": "dolor torácico"}
    assert (await translate_text(ScriptedEngine(), "chest pain", glossary)).text == "dolor torácico"


async def test_glossary_matches_inside_text_without_spaces():
    engine = ScriptedEngine(str, pairs=[LanguagePair("zh-Hans", "en")])
    assert "chest pain" in (await translate_text(engine, "我有胸痛。", {"胸痛": "chest pain"})).text


async def test_value_from_chinese_keeps_the_spaces_of_the_translation():
    engine = ScriptedEngine(lambda _: "Take X1X daily", pairs=[LanguagePair("zh-Hans", "en")])
    assert (await translate_text(engine, "每天服用5mg即可")).text == "Take 5mg daily"


async def test_address_beside_chinese_characters_counts_as_preserved():
    engine = ScriptedEngine(lambda _: "访问X1X了解", pairs=[LanguagePair("en", "zh-Hans")])
    assert (await translate_text(engine, "See https://example.org/help")).values_preserved


async def test_sentences_from_chinese_are_joined_by_a_space():
    engine = ScriptedEngine(lambda _: "Yes.", pairs=[LanguagePair("zh-Hans", "en")])
    assert (await translate_text(engine, "你好。我很好。")).text == "Yes. Yes."


async def test_latin_run_in_arabic_keeps_its_order():
    engine = ScriptedEngine(
        lambda text: text.replace("200 mg", "mg 200"), pairs=[LanguagePair("ar", "en")]
    )
    assert "Ibuprofen 200 mg" in (await translate_text(engine, "خذ Ibuprofen 200 mg يوميا")).text
