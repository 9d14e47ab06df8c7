from itertools import permutations

import pytest

from tests.fixtures.translation import EN_ES, PT_EN, ScriptedEngine, raise_engine_error
from tolka.core.settings.translation import TranslationSettings
from tolka.engines.downloads.selection import DIRECTIONS
from tolka.engines.languages import LANGUAGES
from tolka.engines.translation.base import (
    LanguagePair,
    NoApprovedEngineError,
    TranslationEngineError,
    UnsupportedPairError,
    get_model_pair,
)
from tolka.engines.translation.factory import create_translator
from tolka.engines.translation.firefox import get_firefox_directory
from tolka.engines.translation.opus_mt import get_opus_mt_directory
from tolka.engines.translation.translator import TranslationOptions, Translator

APPROVED_ONLY = TranslationOptions(approved_only=True)


def test_catalogue_has_at_least_120_languages():
    assert len(LANGUAGES) >= 120


def test_full_model_set_routes_every_pair_in_the_catalogue(tmp_path):
    for language in LANGUAGES.values():
        for direction in DIRECTIONS:
            if direction in language.firefox:
                pair = get_model_pair(language.code, direction)
                get_firefox_directory(tmp_path, pair).mkdir(parents=True)
            elif model := language.opus_mt.get(direction):
                get_opus_mt_directory(tmp_path, model).mkdir(parents=True, exist_ok=True)
    translator = create_translator(TranslationSettings(engines=["firefox", "opus-mt"]), tmp_path)
    assert [pair for pair in permutations(LANGUAGES, 2) if not translator.supports(*pair)] == []


async def test_best_engine_serves_the_pair():
    engines = [ScriptedEngine(name="weak", quality=0.4), ScriptedEngine(name="strong")]
    assert (await Translator(engines).translate("hello", *EN_ES)).engine == "strong"


async def test_strong_pivot_outranks_a_weak_direct_pair():
    weak = ScriptedEngine(name="weak", pairs=[LanguagePair("pt", "es")], quality=0.4)
    strong = ScriptedEngine(name="strong", pairs=[PT_EN, EN_ES])
    assert (await Translator([weak, strong]).translate("olá", "pt", "es")).engine == "strong"


@pytest.mark.parametrize("fail", [raise_engine_error, lambda _: ""], ids=["error", "empty"])
async def test_next_engine_takes_over_after_a_failure(fail):
    engines = [ScriptedEngine(fail), ScriptedEngine(name="fallback", quality=0.4)]
    result = await Translator(engines).translate("hello", *EN_ES)
    assert (result.text, result.engine) == ("HELLO", "fallback")


async def test_failover_never_reaches_an_unapproved_engine():
    unapproved = ScriptedEngine(name="unapproved", quality=0.4)
    translator = Translator([ScriptedEngine(raise_engine_error), unapproved], ["scripted"])
    with pytest.raises(TranslationEngineError):
        await translator.translate("hello", *EN_ES, APPROVED_ONLY)
    assert unapproved.requests == []


def test_pair_without_an_approved_engine_is_refused():
    with pytest.raises(NoApprovedEngineError):
        Translator([ScriptedEngine()]).ensure_supported(*EN_ES, APPROVED_ONLY)


def test_pair_without_a_route_is_refused():
    with pytest.raises(UnsupportedPairError):
        Translator([ScriptedEngine()]).ensure_supported("es", "en")


def test_apertium_is_not_approved_by_default(tmp_path):
    assert not create_translator(TranslationSettings(), tmp_path).supports(*EN_ES, APPROVED_ONLY)
