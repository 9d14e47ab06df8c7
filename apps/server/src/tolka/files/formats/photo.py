import io
import math

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont, ImageOps

from tolka.engines.ocr.base import OcrEngine, Pixels
from tolka.engines.ocr.preprocessing import convert_to_gray
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.file_types import PNG
from tolka.files.formats.base import PageText, SizeEstimate, Translations, check_ocr_language
from tolka.files.layout.blocks import group_lines
from tolka.files.layout.free_space import measure_free_space
from tolka.files.layout.geometry import Box, TextBlock, TextLine
from tolka.files.layout.ink import measure_lines
from tolka.files.layout.typesetting import GlyphRun, Typesetter
from tolka.files.limits import MAX_PIXEL_COUNT, check_limit
from tolka.files.scripts import needs_translation

# Larger photos are scaled down to this many pixels, which still resolves a full page of print.
MAX_WORKING_PIXEL_COUNT = 4_000_000
ESTIMATED_CHARACTER_COUNT = 300
JPEG_QUALITY = 92

# `load_photo` applies MAX_PIXEL_COUNT itself, with a message that names the limit.
Image.MAX_IMAGE_PIXELS = None


def load_photo(content: bytes) -> Image.Image:
    """Decode to upright RGB pixels. EXIF data, with any GPS position, is not carried over."""
    try:
        image: Image.Image = Image.open(io.BytesIO(content), formats=("JPEG", "PNG"))
        pixel_count = image.width * image.height
        check_limit(FailureCode.TOO_MANY_PIXELS, "pixel count", pixel_count, MAX_PIXEL_COUNT)
        if pixel_count > MAX_WORKING_PIXEL_COUNT:
            scale = math.sqrt(MAX_WORKING_PIXEL_COUNT / pixel_count)
            image.thumbnail((image.width * scale, image.height * scale), reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
    except (OSError, SyntaxError) as error:
        raise FileProcessingError(FailureCode.DAMAGED_FILE, "The image is damaged.") from error
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    photo = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
    photo.paste(image, mask=image if image.mode == "RGBA" else None)
    return photo


def encode_photo(image: Image.Image, mime: str) -> bytes:
    output = io.BytesIO()
    if mime == PNG:
        image.save(output, "PNG", compress_level=2)
    else:
        image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


class PhotoDocument:
    """Erases each recognised line and paints its translation in the same position and colour."""

    page_count = 1

    def __init__(self, content: bytes, mime: str, target_language: str) -> None:
        self._image = load_photo(content)
        self._mime = mime
        self._typesetter = Typesetter(target_language)
        self._blocks: list[TextBlock] = []

    def estimate_size(self) -> SizeEstimate:
        return SizeEstimate(ESTIMATED_CHARACTER_COUNT, is_exact=False)

    def read_page(self, index: int, ocr: OcrEngine, language: str | None) -> PageText:
        check_ocr_language(ocr, language)
        pixels = np.asarray(self._image)
        lines = measure_lines(pixels, ocr.read_photo(pixels, language), language or "en")
        self._blocks = [block for block in group_lines(lines) if needs_translation(block.text)]
        return PageText([block.text for block in self._blocks])

    def write_page(self, index: int, translations: Translations) -> None:
        pixels = np.array(self._image)
        gray = convert_to_gray(pixels)
        runs = []
        for block in self._blocks:
            if translations[block.text] == block.text:
                continue
            space = measure_free_space(block, gray, pixels_per_unit=1)
            runs += self._typesetter.typeset(block, translations[block.text], space)
            for line in block.lines:
                erase_line(pixels, line)
        self._image = Image.fromarray(pixels)
        for run in runs:
            paint_run(self._image, run)

    def save(self) -> bytes:
        return encode_photo(self._image, self._mime)

    def close(self) -> None:
        self._image.close()


def erase_line(pixels: Pixels, line: TextLine) -> None:
    """Replace the letters with the average of the background pixels around them."""
    size = line.font_size
    box = line.get_box(line.frame).inflate(0.2 * size)
    corners = np.rint(line.frame.get_corners(box)).astype(np.int32)
    origin = np.maximum(corners.min(axis=0) - round(size / 4), 0)
    right, bottom = corners.max(axis=0) + round(size / 4)
    region = pixels[origin[1] : bottom, origin[0] : right]
    if region.size == 0:
        return

    gray = convert_to_gray(region)
    background = cv2.medianBlur(gray, min(round(1.5 * size) * 2 + 1, 255))
    text_brightness = convert_to_gray(np.array([[line.color]], np.uint8))[0, 0]
    contrast = np.abs(background.astype(np.int16) - text_brightness)
    is_ink = cv2.absdiff(gray, background) > 0.25 * contrast
    halo = round(size / 14) * 2 + 3
    ink = cv2.dilate(is_ink.astype(np.uint8), np.ones((halo, halo), np.uint8))

    window = (round(size) + 1, round(size) + 1)
    weights = (1 - ink).astype(np.float32)
    weight_sums = cv2.blur(weights, window)[..., None]
    averages = cv2.blur(region * weights[..., None], window) / np.maximum(weight_sums, 1e-6)
    line_area = cv2.fillConvexPoly(np.zeros_like(ink), corners - origin, (1,))
    should_erase = (ink * line_area == 1)[..., None] & (weight_sums > 1e-3)
    np.copyto(region, np.rint(averages).clip(0, 255).astype(np.uint8), where=should_erase)


def paint_run(image: Image.Image, run: GlyphRun) -> None:
    font = ImageFont.truetype(run.font.path, max(run.font_size, 1), index=run.font.index)
    direction = "rtl" if run.is_right_to_left else None
    left, top, right, bottom = font.getbbox(run.text, anchor="ls", direction=direction)
    box = Box(left, top, right, bottom).inflate(2)
    mask = Image.new("L", (math.ceil(box.width), math.ceil(box.height)))
    ImageDraw.Draw(mask).text(
        (-box.left, -box.top), run.text, fill=255, font=font, anchor="ls", direction=direction
    )
    mask = mask.rotate(-math.degrees(run.frame.angle), Image.Resampling.BICUBIC, expand=True)
    x, y = run.frame.to_page(box.center_x, (box.top + box.bottom) / 2)
    image.paste(run.color, (round(x - mask.width / 2), round(y - mask.height / 2)), mask)
