import pytest

from tolka.engines.translation.apertium import ApertiumEngine
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.spanish_punctuation import adapt_opening_marks

EN_ES = LanguagePair("en", "es")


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


async def test_apertium_adds_the_mark_in_spanish_and_removes_it_from_spanish():
    engine = ApertiumEngine()
    [spanish] = await engine.translate_sentences(["Where is the station?"], EN_ES)
    [english] = await engine.translate_sentences([spanish], LanguagePair("es", "en"))
    await engine.close()

    assert (spanish[:6], english[:5]) == ("¿Dónde", "Where")
