import io

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageDraw

from tests.files.samples import (
    MENU_ITEMS,
    MENU_TITLE,
    add_shadow,
    draw_menu,
    draw_street_scene,
    encode_image,
    load_font,
    rotate_image,
)
from tolka.engines.ocr.preprocessing import pad_to_aspect_ratio

MENU_TEXT = [MENU_TITLE, *MENU_ITEMS]
TITLE_AREA = (100, 80, 900, 210)
PRICE_AREA = (760, 280, 1000, 1100)


def decode_image(content):
    return Image.open(io.BytesIO(content))


@pytest.mark.parametrize(("orientation", "degrees"), [(1, 0), (3, 180), (6, 90), (8, 270)])
def test_exif_orientation_is_applied(read_paragraphs, orientation, degrees):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = encode_image(draw_menu().rotate(degrees, expand=True), exif=exif)

    assert read_paragraphs(photo) == MENU_TEXT


def test_shadow_does_not_change_the_text(read_paragraphs):
    assert read_paragraphs(encode_image(add_shadow(draw_menu()))) == MENU_TEXT


@pytest.mark.parametrize("degrees", [12, -12])
def test_tilt_does_not_change_the_text(read_paragraphs, degrees):
    assert read_paragraphs(encode_image(rotate_image(draw_menu(), degrees))) == MENU_TEXT


def test_dark_text_on_a_transparent_background_is_read(read_paragraphs):
    image = Image.new("RGBA", draw_menu().size)
    image.putalpha(draw_menu().convert("L").point(lambda value: 255 if value < 150 else 0))

    assert read_paragraphs(encode_image(image, "PNG")) == MENU_TEXT


def test_street_sign_is_read_and_the_background_adds_no_text(read_paragraphs):
    lines = ["Hôtel de ville", "Musée du château"]

    assert read_paragraphs(encode_image(draw_street_scene(lines)), "fr") == lines


@pytest.mark.parametrize(("language", "line"), [("zh-Hans", "火车站出口"), ("ja", "きっぷうりば")])
def test_script_is_found_without_a_language(read_paragraphs, language, line):
    scene = draw_street_scene([line], language=language, character=line[0])

    assert read_paragraphs(encode_image(scene), None) == [line]


def test_output_shows_the_translation_instead_of_the_source(rewrite_file, read_paragraphs):
    output = rewrite_file(
        encode_image(rotate_image(draw_menu(), 8)), lambda text: f"Our {text.lower()}"
    )

    assert read_paragraphs(output) == [f"Our {text.lower()}" for text in MENU_TEXT]


def test_translation_has_the_position_and_color_of_the_source(rewrite_file):
    output = rewrite_file(encode_image(draw_menu(), "PNG"), lambda _: "Menu lunch")

    source_title, output_title = (
        np.asarray(image.crop(TITLE_AREA)) for image in (draw_menu(), decode_image(output))
    )
    source_ink, output_ink = (
        np.argwhere(np.abs(title - np.array([150, 30, 30])).max(axis=2) < 12)
        for title in (source_title, output_title)
    )
    assert output_ink.min(axis=0) == pytest.approx(source_ink.min(axis=0), abs=10)
    assert output_ink.max(axis=0) == pytest.approx(source_ink.max(axis=0), abs=10)


def test_prices_are_left_untouched(rewrite_file):
    output = rewrite_file(encode_image(draw_menu(), "PNG"), lambda text: f"{text} {text}")

    assert decode_image(output).crop(PRICE_AREA).tobytes() == draw_menu().crop(PRICE_AREA).tobytes()


def test_words_detected_separately_form_one_line(read_paragraphs):
    image = Image.new("RGB", (900, 300), "white")
    for left, word in ((100, "Keep"), (305, "door"), (500, "closed")):
        ImageDraw.Draw(image).text((left, 100), word, "black", load_font(70))

    assert read_paragraphs(encode_image(image)) == ["Keep door closed"]


def test_narrow_crop_is_read(read_paragraphs):
    crop = draw_menu().crop((90, 280, 560, 960)).resize((235, 340))
    receipt = Image.new("RGB", (235, 2000), crop.getpixel((0, 0)))
    receipt.paste(crop)

    assert read_paragraphs(encode_image(receipt)) == MENU_ITEMS


def test_narrow_image_is_padded_for_the_detector():
    assert pad_to_aspect_ratio(np.zeros((2000, 100, 3), np.uint8), 0.5).shape == (2000, 1000, 3)
