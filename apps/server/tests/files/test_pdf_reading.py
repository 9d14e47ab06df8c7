import io
from unicodedata import normalize

import pikepdf
from fpdf import FPDF

from tests.files.pdf_support import PARAGRAPHS, create_page, extract_text
from tests.files.samples import (
    create_two_column_pdf,
)


def draw_cluster(text, second_glyph_offset=8):
    """Returns operators that draw two glyphs for `text`, as a browser does. Any glyph will do."""
    glyphs = f"(H) Tj {second_glyph_offset} 0 Td (N) Tj {16 - second_glyph_offset} 0 Td"
    return f"/Span <</ActualText <FEFF{text.encode('utf-16-be').hex()}>>> BDC {glyphs} EMC"


def create_pdf_from_operators(*operators):
    page = create_page()
    page.text(40, 100, "H")
    output = io.BytesIO()
    with pikepdf.open(io.BytesIO(page.output())) as pdf:
        stream = f"BT /F1 11 Tf 40 700 Td {' '.join(operators)} ET"
        pdf.pages[0].Contents = pdf.make_stream(stream.encode())
        pdf.save(output)
    return output.getvalue()


def test_two_columns_are_read_in_order_as_whole_paragraphs(read_paragraphs):
    assert read_paragraphs(create_two_column_pdf()) == PARAGRAPHS


def test_table_rows_with_prices_stay_separate(read_paragraphs):
    items = ["Grilled chicken with rice, beans and a green salad", "Fish of the day with bread"]
    pdf = create_page()
    for index, item in enumerate(items):
        pdf.text(40, 100 + 14 * index, item)
        pdf.text(400, 100 + 14 * index, "12.50")

    assert read_paragraphs(bytes(pdf.output())) == items


def test_exponent_stays_an_exponent(read_paragraphs):
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.write_html("<p>About 10<sup>6</sup> cells</p>")

    assert read_paragraphs(bytes(pdf.output())) == ["About 10⁶ cells"]


def test_close_table_cells_are_separated_by_their_border(read_paragraphs):
    pdf = create_page()
    pdf.text(40, 100, "Dose")
    pdf.line(68, 88, 68, 104)
    pdf.text(71, 100, "Price")

    assert read_paragraphs(bytes(pdf.output())) == ["Dose", "Price"]


def test_letter_in_the_symbol_font_stays_in_its_unit(rewrite_file):
    pdf = create_page()
    for font, text in (("helvetica", "Give 5 "), ("symbol", "m"), ("helvetica", "g now")):
        pdf.set_font(font)
        pdf.write(text=text)

    output = rewrite_file(bytes(pdf.output()), lambda text: f"{text}!")

    assert normalize("NFKC", extract_text(output)) == "Give 5 μg now!"


def test_cluster_of_several_glyphs_does_not_split_its_word(read_paragraphs):
    space = "( ) Tj 3 0 Td"
    content = create_pdf_from_operators(
        draw_cluster("या"), draw_cluster("त्रा"), space, draw_cluster("की")
    )

    assert read_paragraphs(content, "hi") == ["यात्रा की"]


def test_cluster_with_a_mark_past_the_next_letter_is_read_once(read_paragraphs):
    content = create_pdf_from_operators(
        draw_cluster("รุ", second_glyph_offset=17), draw_cluster("ณา")
    )

    assert read_paragraphs(content, "th") == ["รุณา"]


def test_output_has_only_the_translation_as_selectable_text(rewrite_file):
    output = rewrite_file(create_two_column_pdf(), str.upper)

    assert extract_text(output) == " ".join(PARAGRAPHS).upper()
