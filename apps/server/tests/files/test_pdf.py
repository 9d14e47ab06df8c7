import io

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
    tilt,
)
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.pdf_reading import open_pdf
from tolka.files.layout.fonts import FontStack
from tolka.files.layout.geometry import Typeface
from tolka.files.layout.typesetting import split_in_visual_order

PARAGRAPHS = [PDF_TITLE, *LEFT_COLUMN, *RIGHT_COLUMN]


def extract_text(content):
    with open_pdf(content) as pdf:
        return " ".join(pdf[0].get_textpage().get_text_bounded().split())


def replace_title(title):
    return lambda text: title if text == PDF_TITLE else ""


@pytest.fixture(scope="module")
def page_image():
    return render_pdf(create_two_column_pdf(), scale=3)


def test_two_columns_are_read_in_order_as_whole_paragraphs(read_paragraphs):
    assert read_paragraphs(create_two_column_pdf()) == PARAGRAPHS


def test_table_rows_with_prices_stay_separate(read_paragraphs):
    items = ["Grilled chicken with rice, beans and a green salad", "Fish of the day with bread"]
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.set_font("helvetica", size=11)
    for index, item in enumerate(items):
        pdf.text(40, 100 + 14 * index, item)
        pdf.text(400, 100 + 14 * index, "12.50")

    assert read_paragraphs(bytes(pdf.output())) == items


def test_exponent_stays_an_exponent(read_paragraphs):
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.write_html("<p>About 10<sup>6</sup> cells</p>")

    assert read_paragraphs(bytes(pdf.output())) == ["About 10⁶ cells"]


def test_output_has_only_the_translation_as_selectable_text(rewrite):
    output = rewrite(create_two_column_pdf(), str.upper)

    assert extract_text(output) == " ".join(PARAGRAPHS).upper()


def test_picture_is_unchanged(rewrite):
    source = create_two_column_pdf()
    picture_area = (30, 290, 170, 390)

    output = rewrite(source, str.upper)

    assert render_pdf(output).crop(picture_area) == render_pdf(source).crop(picture_area)


def test_long_translation_stays_in_its_column(rewrite):
    output = rewrite(create_two_column_pdf(), lambda text: f"{text} {text}")

    gutter = np.asarray(render_pdf(output).crop((290, 105, 308, 290)))
    assert gutter.min() == 255


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_text_keeps_its_position_on_a_rotated_and_cropped_page(rewrite, rotation):
    rotated = io.BytesIO()
    with pikepdf.open(io.BytesIO(create_two_column_pdf())) as pdf:
        pdf.pages[0].obj.Rotate = rotation
        pdf.pages[0].obj.CropBox = [20, 560, 580, 820]
        pdf.save(rotated)

    output = rewrite(rotated.getvalue(), str)

    source_center, output_center = (
        np.argwhere(np.asarray(render_pdf(content).convert("L")) < 128).mean(axis=0)
        for content in (rotated.getvalue(), output)
    )
    assert output_center == pytest.approx(source_center, abs=12)


def test_text_inside_a_form_xobject_is_replaced(rewrite):
    wrapped = io.BytesIO()
    with pikepdf.open(io.BytesIO(create_two_column_pdf())) as source, pikepdf.new() as pdf:
        pdf.add_blank_page(page_size=(595, 842)).add_overlay(source.pages[0])
        pdf.save(wrapped)

    assert extract_text(rewrite(wrapped.getvalue(), str.upper)) == " ".join(PARAGRAPHS).upper()


def test_pdf_with_only_an_owner_password_is_translated(rewrite):
    output = rewrite(create_two_column_pdf(owner_password="owner"), str.upper)

    assert PDF_TITLE.upper() in extract_text(output)


@pytest.mark.parametrize("degrees", [0, 3, 12])
def test_shadowed_and_tilted_scan_is_read(read_paragraphs, page_image, degrees):
    scan = create_scanned_pdf(tilt(add_shadow(page_image), degrees))

    assert read_paragraphs(scan) == PARAGRAPHS


def test_text_layer_of_a_scan_does_not_remain(rewrite, page_image):
    output = rewrite(create_scanned_pdf(page_image, text_layer=LEFT_COLUMN[0]), str.upper)

    assert extract_text(output) == " ".join(PARAGRAPHS).upper()


def test_scan_in_a_language_without_an_ocr_model_fails(read_paragraphs, page_image):
    with pytest.raises(FileProcessingError) as raised:
        read_paragraphs(create_scanned_pdf(page_image), "haw")

    assert raised.value.code == FailureCode.OCR_UNAVAILABLE


def test_picture_page_needs_no_ocr_model_for_the_language(read_paragraphs, page_image):
    assert read_paragraphs(create_scanned_pdf(page_image.crop((0, 800, 800, 1300))), "haw") == []


def test_scanned_text_is_covered(rewrite, page_image):
    output = rewrite(create_scanned_pdf(page_image), lambda _: "")

    assert np.asarray(render_pdf(output, 2).crop((0, 0, 1190, 560))).min() > 200


@pytest.mark.parametrize(
    ("language", "title"), [("ar", "دليل الصحة للسفر"), ("zh-Hans", "旅行健康指南")]
)
def test_rendered_script_is_read_back_by_ocr(rewrite, read_paragraphs, language, title):
    output = rewrite(create_two_column_pdf(), replace_title(title), language)

    title_area = render_pdf(output, 2).crop((200, 0, 1000, 400))
    assert read_paragraphs(encode_image(title_area, "PNG"), language) == [title]


def test_devanagari_conjunct_is_shaped_into_one_narrow_glyph(rewrite):
    def measure_ink_width(title):
        output = rewrite(create_two_column_pdf(), replace_title(title), "hi")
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


def test_letter_that_no_font_has_fails_instead_of_drawing_a_box(rewrite):
    khitan_letter = "\U00018b00"

    with pytest.raises(FileProcessingError) as raised:
        rewrite(create_two_column_pdf(), lambda _: khitan_letter)

    assert raised.value.code == FailureCode.FONT_UNAVAILABLE
