import pytest

from tests.fixtures.translation import EN_ES, EN_PT
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.values import has_same_values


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
        ("100,000 people", "100 mil personas", EN_ES, True),
        ("100,000 people", "100 millones de personas", EN_ES, False),
        ("100,000 people", "10万人", LanguagePair("en", "ja"), True),
    ],
)
def test_values_are_compared_in_their_own_locale(source, translation, pair, expected):
    assert has_same_values(source, translation, pair) is expected


@pytest.mark.parametrize(
    ("source", "translation", "pair", "expected"),
    [
        ("costs $5", "cuesta 5 dólares", EN_ES, True),
        ("costs £1", "cuesta 1 libra", EN_ES, True),
        ("costs £20", "cuesta 20 GBP", EN_ES, True),
        ("costs $5", "custa US$ 5", EN_PT, True),
        ("costs £20", "cuesta 20 euros", EN_ES, False),
        ("costs £20", "cuesta 20 €", EN_ES, False),
        ("costs €20 in Europe", "cuesta 20 en Europa", EN_ES, False),
        ("costs $5", "custa R$ 5", EN_PT, False),
    ],
)
def test_amount_must_keep_its_currency(source, translation, pair, expected):
    assert has_same_values(source, translation, pair) is expected
