import pytest

from tolka.engines.translation.detection import detect_language


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hello", "en"),
        ("Ciao!", "it"),
        ("Wo ist der nächste Bahnhof?", "de"),
        ("请问火车站在哪里？", "zh-Hans"),
        ("請問火車站在哪裡？", "zh-Hant"),
        ("Mira https://example.org/the-best-house-in-the-world y dime qué piensas", "es"),
    ],
)
async def test_clear_text_is_detected_without_history(text, expected):
    detection = await detect_language(text)
    assert (detection.language, detection.is_confident) == (expected, True)


@pytest.mark.parametrize("language", ["en", "es", "it"])
async def test_recent_language_decides_an_ambiguous_word(language):
    detection = await detect_language("No", preferred=[language])
    assert (detection.language, detection.is_confident) == (language, True)


async def test_ambiguous_word_without_history_is_uncertain():
    detection = await detect_language("No")
    assert not detection.is_confident
    assert {"en", "es", "it"} <= set(detection.candidates)


async def test_recent_language_does_not_override_a_clear_sentence():
    assert (await detect_language("Où est la gare la plus proche ?", ["en"])).language == "fr"


async def test_clear_sentence_in_an_unserved_language_is_not_forced_into_a_served_one():
    text = "Ich möchte morgen früh mit dem Zug nach Berlin fahren."
    assert (await detect_language(text, served={"en", "es"})).language == "de"
