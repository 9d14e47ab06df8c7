import io

import numpy as np
import pikepdf
import pytest

from tests.files.pdf_support import PARAGRAPHS, create_page, extract_text
from tests.files.samples import (
    PDF_TITLE,
    create_two_column_pdf,
    encode_image,
    render_pdf,
)
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.layout.fonts import FontStack
from tolka.files.layout.geometry import Typeface
from tolka.files.layout.typesetting import split_in_visual_order


def replace_title(title):
    return lambda text: title if text == PDF_TITLE else ""


def test_underline_of_replaced_text_is_covered(rewrite_file):
    pdf = create_page()
    pdf.set_font(style="U")
    pdf.text(40, 100, "Our web site")

    assert np.asarray(render_pdf(rewrite_file(bytes(pdf.output()), lambda _: ""), 2)).min() > 240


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
