import numpy as np
import pytest

from tests.files.pdf_support import PARAGRAPHS, extract_text
from tests.files.samples import (
    LEFT_COLUMN,
    add_shadow,
    create_scanned_pdf,
    create_two_column_pdf,
    render_pdf,
    rotate_image,
)
from tolka.files.failures import FailureCode, FileProcessingError


@pytest.fixture(scope="module")
def page_image():
    return render_pdf(create_two_column_pdf(), scale=3)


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
