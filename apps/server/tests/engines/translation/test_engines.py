"""The whole pipeline on the real engines: Apertium, and Firefox Translations for Portuguese."""

import asyncio
import random
import re

import pytest

from dev.translation_models import link_firefox_test_models
from tests.fixtures.translation import EN_ES, EN_PT
from tolka.core.settings.translation import TranslationSettings
from tolka.engines.translation.factory import create_translator
from tolka.engines.translation.firefox import get_firefox_directory
from tolka.engines.translation.numbers import NUMBER_PATTERN, parse_number
from tolka.engines.translation.translator import TranslationOptions

SETTINGS = TranslationSettings(worker_count=2)
WORDS = "the doctor will send my red car to a house and we eat with you tomorrow".split()  # noqa: SIM905
LITERALS = [
    "ana.b+{}@example.org",
    "https://example.org/help-page?id={}&x=a_b",
    "www.example.org/{}",
    "{} mg",
    "{}%",
    "👩🏽‍⚕️",
    "🇧🇷",
    "~",
    "^",
]


@pytest.fixture(scope="module")
async def translator(tmp_path_factory):
    models_directory = tmp_path_factory.mktemp("models")
    link_firefox_test_models(models_directory)
    translator = create_translator(SETTINGS, models_directory)
    yield translator
    await translator.close()


@pytest.fixture(params=[EN_ES, EN_PT], ids=["apertium", "firefox"])
def pair(request):
    return request.param


@pytest.fixture
def translate_text(translator, pair):
    async def get_translation(text):
        return (await translator.translate(text, *pair)).text

    return get_translation


async def test_apertium_translates_english_to_spanish(translator):
    result = await translator.translate("good morning", "en", "es")
    assert (result.text, result.engine) == ("buenos días", "apertium")


async def test_firefox_translates_chest_pain_in_its_clinical_sense(translator):
    result = await translator.translate("I have chest pain", "en", "pt")
    assert (result.text, result.engine) == ("Eu tenho dor no peito", "firefox")


async def test_apertium_reaches_french_through_spanish(translator):
    assert "maison" in (await translator.translate("The house is red.", "en", "fr")).text


async def test_pivot_combines_engines(translator):
    result = await translator.translate("O cão é pequeno.", "pt", "ca")
    assert result.engine == "firefox+apertium"
    assert "gos" in result.text


async def test_corrupt_firefox_model_falls_back_to_apertium(tmp_path):
    directory = get_firefox_directory(tmp_path, EN_PT)
    directory.mkdir(parents=True)
    for name in ("model.bin", "vocab.bin"):
        (directory / name).write_bytes(b"corrupt")
    translator = create_translator(SETTINGS, tmp_path)
    result = await translator.translate("The house is red.", *EN_PT)
    await translator.close()
    assert result.engine == "apertium"
    assert "casa" in result.text


async def test_emoji_stays_between_translated_sentences(translate_text):
    before, after = (await translate_text("It is cold. 😆 Come tomorrow.")).split(" 😆 ")
    assert re.search("fr[ií][oa]", before)
    assert re.search("mañana|amanhã", after)


async def test_email_address_and_url_are_unchanged(translate_text):
    words = (
        await translate_text("Write to ana@example.org or see https://example.org/help-page")
    ).split()
    assert {"ana@example.org", "https://example.org/help-page"} <= set(words)
    assert "Write" not in words


async def test_every_value_and_unit_survives(translate_text):
    text = await translate_text("Take 0.5 mg every 8 hours for 14 days.")
    assert re.search(r"\b0[.,]5 mg .* 8 horas .* 14 d[ií]as", text)


async def test_thousands_keep_their_value_in_the_target_locale(translate_text, pair):
    [number] = NUMBER_PATTERN.findall(await translate_text("Take 1,250 mg."))
    assert number in ("1250", "1.250")
    assert parse_number(number, pair.target) == [1250]


async def test_pounds_do_not_become_another_currency(translate_text):
    assert re.search("£|GBP|libras", await translate_text("The room is £85 a night."))


async def test_line_structure_is_kept(translate_text):
    text = await translate_text("Fruit:\r\n\r\n  - red apples\r\n\t2. green pears\r\n")
    assert re.fullmatch(r"Frut.*\r\n\r\n  - \w.*\r\n\t2\. \w.*\r\n", text)


async def test_symbols_survive(translate_text):
    text = await translate_text(r"a [b] ^c$ <d> {e} \ / @ ~")
    assert re.sub(r"[\w\s]", "", text) == r"[]^$<>{}\/@~"


async def test_exponent_does_not_become_a_digit(translate_text):
    assert "10²" in await translate_text("The result is 10² today.")


async def test_nul_does_not_affect_the_next_request(translate_text):
    expected = await translate_text("The cat sleeps.")
    assert (await translate_text("The dog\0the house")).count("\0") == 1
    assert await translate_text("The cat sleeps.") == expected


async def test_long_text_without_punctuation_is_not_truncated(translate_text):
    text = await translate_text("we walk to the old house and " * 40 + "then we see the dog")
    assert re.search("perro|cão|cachorro", text)


async def test_glossary_fixes_a_term(translator, pair):
    options = TranslationOptions(glossary={"chest pain": "dolor torácico"})
    result = await translator.translate("I have Chest pain today.", *pair, options)
    assert "dolor torácico" in result.text


async def test_cancelled_request_does_not_reach_the_next_caller(translate_text):
    expected = await translate_text("The cat sleeps.")
    for yield_count in range(1, 8):
        request = asyncio.create_task(translate_text("The dog runs. The house is red."))
        for _ in range(yield_count):
            await asyncio.sleep(0)
        request.cancel()
        assert await translate_text("The cat sleeps.") == expected


def generate_request(generator, request_id):
    literals = [template.format(request_id) for template in generator.sample(LITERALS, k=2)]
    tokens = [*generator.choices(WORDS, k=6), *literals, f"user{request_id}@example.org"]
    generator.shuffle(tokens)
    separators = generator.choices([" ", " ", " ", ", ", ". ", "\n", "\0"], k=len(tokens))
    text = "".join(token + separator for token, separator in zip(tokens, separators, strict=True))
    return text, [*literals, f"user{request_id}@example.org"]


async def test_concurrent_random_requests_keep_their_own_literals_and_get_no_others(translate_text):
    generator = random.Random(20270111)
    requests = {
        request_id: generate_request(generator, request_id) for request_id in range(100, 140)
    }
    outputs = await asyncio.gather(*(translate_text(text) for text, _ in requests.values()))
    for (request_id, (_, literals)), output in zip(requests.items(), outputs, strict=True):
        assert [literal for literal in literals if literal not in output] == []
        assert set(re.findall(r"\d{3}", output)) == {str(request_id)}


@pytest.mark.parametrize("value", ["10⁹", "150/µL", "⅓", "H₂O"])
async def test_scientific_notation_survives(translate_text, value):
    assert value in await translate_text(f"The count is {value} today.")


async def test_apertium_keeps_the_spaces_in_a_hyphenated_age(translator):
    result = await translator.translate("A 5-year-old child", "en", "es")
    assert result.text == "Un niño de 5 años"


async def test_apertium_adds_the_opening_mark_to_spanish(translator):
    assert (await translator.translate("Where is the station?", "en", "es")).text.startswith("¿")


async def test_apertium_removes_the_opening_mark_from_spanish(translator):
    result = await translator.translate("¿Dónde está la estación?", "es", "en")
    assert result.text.startswith("Where")


async def test_apertium_reads_a_magnitude_that_is_attached_to_its_number(translator):
    assert "5 millones" in (await translator.translate("It costs £5million.", "en", "es")).text
