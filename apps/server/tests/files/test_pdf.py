import io
from contextlib import closing
from unicodedata import normalize
from unittest.mock import AsyncMock

import numpy as np
import pikepdf
import pytest
from fpdf import FPDF

from tests.files.samples import (
    LEFT_COLUMN,
    PDF_TITLE,
    RIGHT_COLUMN,
    add_shadow,
    create_scanned_pdf,
    create_two_column_pdf,
    encode_image,
    render_pdf,
    rotate_image,
)
from tests.fixtures.translation import ScriptedEngine
from tolka.engines.translation.translator import Translator
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.pdf import PdfDocument
from tolka.files.formats.pdf_reading import open_pdf
from tolka.files.layout.fonts import FontStack, match_font
from tolka.files.layout.geometry import Typeface
from tolka.files.layout.typesetting import split_in_visual_order
from tolka.files.pipeline import DocumentPipeline
from tolka.translation.service import UserTranslator

PARAGRAPHS = [PDF_TITLE, *LEFT_COLUMN, *RIGHT_COLUMN]
SENTENCE_START = "While you take this medicine every day you must not"
SENTENCE_END = "drive a car or use machines."
CHINESE_LINES = [
    "出发之前请至少提前六个星期去看医生因为有些",
    "疫苗需要接种好几次而且每天服药期间绝对不要",
]


def extract_text(content, index=0):
    with open_pdf(content) as pdf:
        return " ".join(pdf[index].get_textpage().get_text_bounded().split())


def replace_title(title):
    return lambda text: title if text == PDF_TITLE else ""


def create_page():
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.set_font("helvetica", size=11)
    return pdf


def create_split_sentence_pdf(*, is_on_next_page):
    pdf = create_page()
    pdf.text(40, 700, SENTENCE_START)
    pdf.text(290, 800, "1")
    if is_on_next_page:
        pdf.add_page()
        pdf.text(40, 40, "Guide")
    pdf.text(40 if is_on_next_page else 320, 100, SENTENCE_END)
    return bytes(pdf.output())


def create_column_pdf(language, *columns):
    """Each column is a list of lines. The first ends at the foot of the page."""
    font = match_font(Typeface(), language, columns[0][0][0])
    pdf = create_page()
    pdf.add_font("script", fname=font.path, collection_font_number=font.index)
    pdf.set_font("script", size=11)
    for (left, top), lines in zip([(40, 700), (320, 100)], columns, strict=True):
        for index, line in enumerate(lines):
            pdf.text(left, top + 15 * index, line)
    return bytes(pdf.output())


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


def find_continuations(content, ocr):
    with closing(PdfDocument(content, "es")) as document:
        return document.read_page(0, ocr, None).continuations


async def translate_pdf(content, engine, ocr):
    translator = UserTranslator(Translator([engine]), approved_only=False)
    with closing(PdfDocument(content, "es")) as document:
        pipeline = DocumentPipeline(document, ocr, translator, AsyncMock())
        return (await pipeline.translate_pages(await pipeline.read_pages("en"), "en", "es")).content


@pytest.fixture(scope="module")
def page_image():
    return render_pdf(create_two_column_pdf(), scale=3)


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


def test_underline_of_replaced_text_is_covered(rewrite_file):
    pdf = create_page()
    pdf.set_font(style="U")
    pdf.text(40, 100, "Our web site")

    assert np.asarray(render_pdf(rewrite_file(bytes(pdf.output()), lambda _: ""), 2)).min() > 240


@pytest.mark.parametrize("is_on_next_page", [False, True])
async def test_sentence_across_a_column_or_page_is_translated_whole(ocr, is_on_next_page):
    engine = ScriptedEngine(lambda text: text[::-1])

    await translate_pdf(create_split_sentence_pdf(is_on_next_page=is_on_next_page), engine, ocr)

    assert set(engine.requests) - {"Guide"} == {f"{SENTENCE_START} {SENTENCE_END}"}


@pytest.mark.parametrize(
    ("language", "first_column", "next_column"),
    [
        ("zh-Hans", CHINESE_LINES, ["开车或者操作机器。"]),
        ("ko", ["여행을 떠나기 적어도 여섯 주 전에 의사를 찾아가고 약을"] * 2, ["드십시오."]),
        ("en", [SENTENCE_START, "drive a car, and in one week you may take at most"], ["20 mg."]),
    ],
)
def test_continuation_without_letter_case_is_found(ocr, language, first_column, next_column):
    content = create_column_pdf(language, first_column, next_column)

    assert list(find_continuations(content, ocr)) == next_column


@pytest.mark.parametrize(
    ("first_column", "next_column"),
    [
        ([CHINESE_LINES[0], f"{CHINESE_LINES[1]}。"], ["请多喝水。"]),
        (CHINESE_LINES, ["旅行健康指南"]),
        (CHINESE_LINES[:1], ["请多喝水。"]),
    ],
    ids=["finished sentence", "heading", "single line"],
)
def test_separate_text_without_letter_case_is_not_joined(ocr, first_column, next_column):
    assert find_continuations(create_column_pdf("zh-Hans", first_column, next_column), ocr) == {}


async def test_translation_of_a_split_sentence_is_shared_between_its_pages(ocr):
    engine = ScriptedEngine(lambda text: "uno dos tres" if SENTENCE_END in text else "Guía")

    output = await translate_pdf(create_split_sentence_pdf(is_on_next_page=True), engine, ocr)

    assert [extract_text(output, index) for index in (0, 1)] == ["uno dos 1", "Guía tres"]


def test_output_has_only_the_translation_as_selectable_text(rewrite_file):
    output = rewrite_file(create_two_column_pdf(), str.upper)

    assert extract_text(output) == " ".join(PARAGRAPHS).upper()


def test_keywords_label_the_output_as_machine_translation(rewrite_file):
    with pikepdf.open(io.BytesIO(rewrite_file(create_two_column_pdf(), str.upper))) as output:
        assert output.docinfo.Keywords == "Machine translation"


def test_label_is_added_to_existing_xmp_keywords(rewrite_file):
    source = io.BytesIO()
    with pikepdf.open(io.BytesIO(create_two_column_pdf())) as pdf:
        with pdf.open_metadata() as xmp:
            xmp["pdf:Keywords"] = "travel"
        pdf.save(source)

    with pikepdf.open(io.BytesIO(rewrite_file(source.getvalue(), str.upper))) as output:
        assert output.open_metadata()["pdf:Keywords"] == "Machine translation; travel"


def test_picture_is_unchanged(rewrite_file):
    source = create_two_column_pdf()
    picture_area = (30, 290, 170, 390)

    output = rewrite_file(source, str.upper)

    assert render_pdf(output).crop(picture_area) == render_pdf(source).crop(picture_area)


def test_long_translation_stays_in_its_column(rewrite_file):
    output = rewrite_file(create_two_column_pdf(), lambda text: f"{text} {text}")

    gutter = np.asarray(render_pdf(output).crop((290, 105, 308, 290)))
    assert gutter.min() == 255


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_text_keeps_its_position_on_a_rotated_and_cropped_page(rewrite_file, rotation):
    rotated = io.BytesIO()
    with pikepdf.open(io.BytesIO(create_two_column_pdf())) as pdf:
        pdf.pages[0].obj.Rotate = rotation
        pdf.pages[0].obj.CropBox = [20, 560, 580, 820]
        pdf.save(rotated)

    output = rewrite_file(rotated.getvalue(), str)

    source_center, output_center = (
        np.argwhere(np.asarray(render_pdf(content).convert("L")) < 128).mean(axis=0)
        for content in (rotated.getvalue(), output)
    )
    assert output_center == pytest.approx(source_center, abs=12)


def test_text_inside_a_form_xobject_is_replaced(rewrite_file):
    wrapped = io.BytesIO()
    with pikepdf.open(io.BytesIO(create_two_column_pdf())) as source, pikepdf.new() as pdf:
        pdf.add_blank_page(page_size=(595, 842)).add_overlay(source.pages[0])
        pdf.save(wrapped)

    assert extract_text(rewrite_file(wrapped.getvalue(), str.upper)) == " ".join(PARAGRAPHS).upper()


def test_pdf_with_blank_lines_before_its_header_is_translated(rewrite_file):
    assert PDF_TITLE.upper() in extract_text(
        rewrite_file(b"\r\n" + create_two_column_pdf(), str.upper)
    )


def test_pdf_with_only_an_owner_password_is_translated(rewrite_file):
    output = rewrite_file(create_two_column_pdf(owner_password="owner"), str.upper)

    assert PDF_TITLE.upper() in extract_text(output)


@pytest.mark.parametrize("degrees", [0, 3, 12])
def test_shadowed_and_tilted_scan_is_read(read_paragraphs, page_image, degrees):
    scan = create_scanned_pdf(rotate_image(add_shadow(page_image), degrees))

    assert read_paragraphs(scan) == PARAGRAPHS


def test_text_layer_of_a_scan_does_not_remain(rewrite_file, page_image):
    output = rewrite_file(create_scanned_pdf(page_image, text_layer=LEFT_COLUMN[0]), str.upper)

    assert extract_text(output) == " ".join(PARAGRAPHS).upper()


def test_scan_in_a_language_without_an_ocr_model_fails(read_paragraphs, page_image):
    with pytest.raises(FileProcessingError) as raised:
        read_paragraphs(create_scanned_pdf(page_image), "haw")

    assert raised.value.code == FailureCode.OCR_UNAVAILABLE


def test_picture_page_needs_no_ocr_model_for_the_language(read_paragraphs, page_image):
    assert read_paragraphs(create_scanned_pdf(page_image.crop((0, 800, 800, 1300))), "haw") == []


def test_scanned_text_is_covered(rewrite_file, page_image):
    output = rewrite_file(create_scanned_pdf(page_image), lambda _: "")

    assert np.asarray(render_pdf(output, 2).crop((0, 0, 1190, 560))).min() > 200


@pytest.mark.parametrize(
    ("language", "title"), [("ar", "دليل الصحة للسفر"), ("zh-Hans", "旅行健康指南")]
)
def test_rendered_script_is_read_back_by_ocr(rewrite_file, read_paragraphs, language, title):
    output = rewrite_file(create_two_column_pdf(), replace_title(title), language)

    title_area = render_pdf(output, 2).crop((200, 0, 1000, 400))
    assert read_paragraphs(encode_image(title_area, "PNG"), language) == [title]


def test_devanagari_conjunct_is_shaped_into_one_narrow_glyph(rewrite_file):
    def measure_ink_width(title):
        output = rewrite_file(create_two_column_pdf(), replace_title(title), "hi")
        ink = np.asarray(render_pdf(output, 2).convert("L"))[:400] < 128
        return np.ptp(np.nonzero(ink)[1])

    assert measure_ink_width("क्ष") < 0.7 * measure_ink_width("कष")


def test_latin_run_keeps_its_order_inside_arabic():
    runs = split_in_visual_order("تناول Ibuprofen 200 mg اليوم", FontStack(Typeface(), "ar"), True)

    assert [text.strip() for text, _, _ in runs if text.strip()] == [
        "اليوم",
        "Ibuprofen 200 mg",
        "تناول",
    ]


def test_letter_that_no_font_has_fails_instead_of_drawing_a_box(rewrite_file):
    khitan_letter = "\U00018b00"

    with pytest.raises(FileProcessingError) as raised:
        rewrite_file(create_two_column_pdf(), lambda _: khitan_letter)

    assert raised.value.code == FailureCode.FONT_UNAVAILABLE
