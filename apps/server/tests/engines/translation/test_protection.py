import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.fixtures.translation import EN_ES, ScriptedEngine
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.segmentation import MAX_SENTENCE_LENGTH, segment_text
from tolka.engines.translation.translator import TranslationOptions, Translator
from tolka.engines.translation.values import has_same_values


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


async def test_sentences_from_chinese_are_joined_by_a_space():
    engine = ScriptedEngine(lambda _: "Yes.", pairs=[LanguagePair("zh-Hans", "en")])
    assert (await translate_text(engine, "你好。我很好。")).text == "Yes. Yes."


async def test_latin_run_in_arabic_keeps_its_order():
    engine = ScriptedEngine(
        lambda text: text.replace("200 mg", "mg 200"), pairs=[LanguagePair("ar", "en")]
    )
    assert "Ibuprofen 200 mg" in (await translate_text(engine, "خذ Ibuprofen 200 mg يوميا")).text


@pytest.mark.parametrize(
    ("source", "translation", "pair", "expected"),
    [
        ("1,250 mg", "1.250 mg", EN_ES, True),
        ("1,250 mg", "1,250 mg", EN_ES, False),
        ("0.5 mg", "0,5 mg", EN_ES, True),
        ("0.125 mg", "0.125 mg", EN_ES, True),
        ("12,500", "12 500", LanguagePair("en", "fr"), True),
        ("250", "٢٥٠", LanguagePair("en", "ar"), True),
        ("It is -5", "Hace 5", EN_ES, False),
        ("2 and 2", "2", EN_ES, False),
        ("twelve days", "12 días", EN_ES, True),
        ("twelve days", "20 días", EN_ES, False),
        ("5 March", "3月5日", LanguagePair("en", "ja"), True),
        ("at 3 p.m.", "a las 15:00", EN_ES, True),
        ("at 3 p.m.", "a las 3 de la tarde", EN_ES, True),
        ("at 3 a.m.", "a las 15:00", EN_ES, False),
        ("at 4.40 am", "a las 4:40", EN_ES, True),
        ("every 24h", "cada 12h", EN_ES, False),
        ("the 19th century", "el siglo XIX", EN_ES, True),
        ("the 1st floor", "el primer piso", EN_ES, True),
        ("take 1 with a meal", "tome con una comida", EN_ES, False),
        (".5 mg", "0,5 mg", EN_ES, True),
        (".5 mg", "5 mg", EN_ES, False),
        ("2 500 mg tablets", "comprimidos de 2500 mg", EN_ES, False),
        ("2 500 mg tablets", "2 comprimidos de 500 mg", EN_ES, True),
        ("10⁹ cells", "10 células", EN_ES, False),
        ("⅓ of a tablet", "un comprimido", EN_ES, False),
        ("150/µL", "150/L", EN_ES, False),
        ("costs $5", "cuesta 5 dólares", EN_ES, True),
    ],
)
def test_values_are_compared_in_their_own_locale(source, translation, pair, expected):
    assert has_same_values(source, translation, pair) is expected


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(), st.sampled_from(["en", "ar", "zh-Hans", "th"]))
def test_segmentation_loses_no_character(text, language):
    assert "".join(span.text for span in segment_text(text, language)) == text


def test_url_longer_than_a_sentence_is_not_split():
    url = "https://example.org/" + "a" * MAX_SENTENCE_LENGTH
    assert url in [span.text for span in segment_text(f"See {url} today", "en")]


def test_ordinal_with_a_full_stop_does_not_end_the_sentence():
    spans = segment_text("Marcou no 25.º minuto. Ganhou.", "pt")
    assert [span.text for span in spans if span.is_sentence] == [
        "Marcou no 25.º minuto.",
        "Ganhou.",
    ]
