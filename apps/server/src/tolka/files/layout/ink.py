"""Recovers the size, weight and colours of recognised text from its pixels."""

import math
from dataclasses import replace
from statistics import median

import cv2
import numpy as np

from tolka.engines.ocr.base import OcrLine, Pixels
from tolka.engines.ocr.preprocessing import crop_upright, normalize_line
from tolka.files.layout.fonts import FontStack
from tolka.files.layout.geometry import Color, Frame, TextLine, Typeface

# The stroke width of bold text, as a fraction of the font size.
MIN_BOLD_STROKE = 0.115
SAME_SIZE_RATIO = 1.12
MAX_BASELINE_JITTER = 0.4


def measure_lines(
    pixels: Pixels, ocr_lines: list[OcrLine], language: str, units_per_pixel: float = 1
) -> list[TextLine]:
    fonts = FontStack(Typeface(), language)
    measured = [measure_line(pixels, line, fonts, units_per_pixel) for line in ocr_lines]
    lines = [line for line in measured if line is not None]
    return [remove_jitter(line, lines) for line in lines]


def remove_jitter(line: TextLine, lines: list[TextLine]) -> TextLine:
    """Give `line` the size and angle of similar lines, from which it differs only by noise."""
    font_size = median(
        other.font_size
        for other in lines
        if 1 / SAME_SIZE_RATIO < other.font_size / line.font_size < SAME_SIZE_RATIO
    )
    angle = median(other.frame.angle for other in lines)
    end_offset = (line.frame.angle - angle) * line.width
    if abs(end_offset) > MAX_BASELINE_JITTER * font_size:
        return replace(line, font_size=font_size)
    frame = Frame(line.frame.x, line.frame.y + end_offset / 2, angle)
    return replace(line, font_size=font_size, frame=frame)


def find_ink(crop: Pixels) -> Pixels:
    """Return a mask that is 1 on the letters of an upright line."""
    _, mask = cv2.threshold(normalize_line(crop), 0, 1, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU)
    # A shape that touches only the top or bottom edge belongs to a neighbouring line or a rule.
    _, labels, statistics, centroids = cv2.connectedComponentsWithStats(mask)
    height = mask.shape[0]
    tops = statistics[:, cv2.CC_STAT_TOP]
    bottoms = tops + statistics[:, cv2.CC_STAT_HEIGHT]
    is_cut_off = ((tops == 0) & (centroids[:, 1] < 0.2 * height)) | (
        (bottoms == height) & (centroids[:, 1] > 0.8 * height)
    )
    is_noise = statistics[:, cv2.CC_STAT_AREA] < (height / 20) ** 2
    return np.where((is_cut_off | is_noise)[labels], 0, mask).astype(np.uint8)


def get_median_color(samples: Pixels) -> Color:
    red, green, blue = np.median(samples[:: len(samples) // 2000 + 1], axis=0)
    return int(red), int(green), int(blue)


def measure_background(crop: Pixels, mask: Pixels) -> tuple[Color, ...]:
    """Return one colour for each narrow slice, since a shadow can cross the line."""
    height, width = mask.shape
    is_background = mask == 0
    # The margins of a crop are background, so every slice has some.
    is_background[[0, -1]] = True
    slices = np.array_split(np.arange(width), min(math.ceil(2 * width / height), width))
    return tuple(get_median_color(crop[:, part][is_background[:, part]]) for part in slices)


def measure_line(
    pixels: Pixels, ocr_line: OcrLine, fonts: FontStack, units_per_pixel: float
) -> TextLine | None:
    crop = crop_upright(pixels, ocr_line.corners)
    mask = find_ink(crop)
    extents = [
        font.measure_ink(character)
        for text, font in fonts.split_by_font(ocr_line.text)
        for character in set(text)
    ]
    if not mask.any() or mask.all() or not extents:
        return None
    left, top, width, height = cv2.boundingRect(mask)

    # Set in a known font, the same text tells which font size gives this height and width.
    ascent, descent = (max(lengths) for lengths in zip(*extents, strict=True))
    size_by_height = height / max(ascent + descent, 0.3)
    font_size = min(size_by_height, 1.12 * width / fonts.measure_width(ocr_line.text))

    lightness = normalize_line(crop)
    is_stroke_center = (mask == 1) & (lightness <= np.percentile(lightness[mask == 1], 25))
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    perimeter = sum(cv2.arcLength(contour, closed=True) for contour in contours)
    stroke_width = 2 * int(mask.sum()) / max(perimeter, 1)

    (x, y), (end_x, end_y) = ocr_line.corners[:2].tolist()
    crop_frame = Frame(x, y, math.atan2(end_y - y, end_x - x))
    origin_x, origin_y = crop_frame.to_page(left, top + ascent * size_by_height)
    return TextLine(
        text=ocr_line.text,
        frame=Frame(origin_x * units_per_pixel, origin_y * units_per_pixel, crop_frame.angle),
        width=width * units_per_pixel,
        font_size=font_size * units_per_pixel,
        typeface=Typeface(is_bold=stroke_width > MIN_BOLD_STROKE * size_by_height),
        color=get_median_color(crop[is_stroke_center]),
        background_colors=measure_background(
            crop[:, left : left + width], mask[:, left : left + width]
        ),
    )
