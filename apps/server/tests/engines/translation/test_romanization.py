import pytest

from tolka.engines.translation.romanization import romanize_text


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("be", "Добрай раніцы", "Dobray ranitsy"),
        ("bg", "Добро утро", "Dobro utro"),
        ("el", "Καλημέρα", "Kaliméra"),
        ("hy", "Բարև ձեզ", "Barev dzez"),
        ("kk", "Сәлем", "Sälem"),
        ("kn", "ನಮಸ್ಕಾರ", "namaskāra"),
        ("ky", "Салам", "Salam"),
        ("mk", "Добро утро", "Dobro utro"),
        ("mn", "Сайн байна уу", "Sain baina uu"),
        ("ru", "Доброе утро", "Dobroye utro"),
        ("sr", "Добро јутро", "Dobro jutro"),
        ("te", "నమస్కారం", "namaskāraṁ"),
        ("uk", "Дякую", "Dyakuyu"),
        ("zh-Hans", "我在银行，有200 mg。\n你好", "wǒ zài yín háng, yǒu 200 mg.\nnǐ hǎo"),
        ("zh-Hant", "銀行", "yín háng"),
    ],
)
def test_text_is_romanized(language, text, expected):
    assert romanize_text(text, language) == expected


@pytest.mark.parametrize(("language", "text"), [("ja", "今日"), ("ar", "مرحبا"), ("es", "hola")])
def test_language_without_a_reliable_scheme_has_no_romanization(language, text):
    assert romanize_text(text, language) is None
