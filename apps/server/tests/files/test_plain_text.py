import pytest

from tolka.files.file_types import TXT
from tolka.files.formats.detection import detect_mime

SPANISH = "El niño comió piña en el jardín.\n¿Dónde está la estación? ¡Mañana costará 5 €!\n"
JAPANESE = "今日は天気がとても良いです。\n駅までの道を教えてください。\n"


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        (SPANISH, "utf-8-sig"),
        (SPANISH, "utf-16"),
        (SPANISH, "utf-16-be"),
        (SPANISH, "cp1252"),
        ("Le garçon a déjà mangé à l’hôtel près de la forêt.\n", "cp1252"),
        ("Große Häuser stehen an der Straße, für alle schön.\n", "cp1252"),
        ("Não há pão na estação, mas você pode comer maçãs.\n", "cp1252"),
        ("The café’s “special” costs £5 – that’s cheap.\n", "cp1252"),
        ("Сегодня хорошая погода, и мы идём гулять в парк.\n", "cp1251"),
        (JAPANESE, "shift_jis"),
    ],
)
def test_common_encodings_give_the_same_result_as_utf8(rewrite_file, text, encoding):
    assert rewrite_file(text.encode(encoding), str.upper) == text.upper().encode()


@pytest.mark.parametrize("ending", ["\n", "\r\n", "\r"])
def test_line_endings_blank_lines_and_indentation_are_kept(rewrite_file, ending):
    text = ending.join(["Shopping", "", "  - bread  ", "\t- milk", "", "12.50"])

    assert rewrite_file(text.encode(), str.upper).decode() == text.upper()


def test_hard_wrapped_sentence_is_read_whole(read_paragraphs):
    lines = ["Visit your doctor at least six weeks before the long", "journey starts.", "Thanks"]

    assert read_paragraphs("\n".join(lines).encode()) == [f"{lines[0]} {lines[1]}", "Thanks"]


@pytest.mark.parametrize(
    "lines",
    [
        ["In the first week of the treatment you may take at most", "20 mg a day."],
        ["يجب عليك زيارة الطبيب قبل السفر بستة أسابيع على الأقل"] * 2 + ["إن أمكن."],
    ],
)
def test_wrapped_line_without_letter_case_continues_its_sentence(read_paragraphs, lines):
    assert read_paragraphs("\n".join(lines).encode()) == [" ".join(lines)]


@pytest.mark.parametrize("next_line", ["2 cups of coffee with milk", "2. Bring the coffee."])
def test_list_item_after_a_long_line_stays_separate(read_paragraphs, next_line):
    lines = ["1 grilled chicken with rice, beans and a big green salad", next_line]

    assert read_paragraphs("\n".join(lines).encode()) == lines


def test_hard_wrapped_sentence_keeps_its_line_count(rewrite_file):
    text = "Visit your doctor at least six weeks before the long\njourney starts in May.\n"

    assert rewrite_file(text.encode(), str.upper).decode() == text.upper()


@pytest.mark.parametrize(
    ("language", "text", "encoding"),
    [("pl", "Zażółć gęślą jaźń, proszę pana.", "cp1250"), ("el", "Καλημέρα σας, φίλοι.", "cp1253")],
)
def test_source_language_selects_the_code_page(read_paragraphs, language, text, encoding):
    assert read_paragraphs(text.encode(encoding), language) == [text]


def test_short_text_is_not_mistaken_for_utf16(read_paragraphs):
    assert read_paragraphs("Café".encode("cp1252"), "fr") == ["Café"]


def test_text_with_a_drawn_table_is_detected_as_text():
    assert detect_mime("┌──────┬──────┐\n│ Dose │ 5 mg │\n└──────┴──────┘\n".encode()) == TXT
