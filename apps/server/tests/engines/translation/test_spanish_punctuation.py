import pytest

from tests.fixtures.translation import EN_ES
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.spanish_punctuation import adapt_opening_marks


@pytest.mark.parametrize(
    "expected",
    [
        "¿Dónde está la estación?",
        "Buenos días, ¿dónde está la estación?",
        "¿Quién es, y cómo está?",
        "¡Ayuda!",
        "¿Es 0.5 mg (o más) seguro?",
        'Dijo "¿dónde está?" y salió.',
        "Dijo “¡para!”",
        "¿Qué? ¡No!",
        "¿De verdad?!",
        "Está aquí.",
        "Escribe ? para ayuda.",
    ],
)
def test_spanish_gains_its_opening_marks(expected):
    assert adapt_opening_marks(expected.replace("¿", "").replace("¡", ""), EN_ES) == expected


def test_french_space_before_the_mark_is_removed():
    assert adapt_opening_marks("Dónde está ?", LanguagePair("fr", "es")) == "¿Dónde está?"


def test_existing_opening_mark_is_not_doubled():
    assert adapt_opening_marks("Y tú, ¿qué quieres?", EN_ES) == "Y tú, ¿qué quieres?"
