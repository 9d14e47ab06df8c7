"""Fits a translation into the position of its source text. Drawing is left to each format."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import groupby

from fpdf.bidi import BidiParagraph, reorder_by_level
from fpdf.enums import TextDirection

from tolka.files.layout.fonts import Font, FontStack
from tolka.files.layout.free_space import FreeSpace, infer_alignment
from tolka.files.layout.geometry import (
    ASCENT,
    DESCENT,
    Alignment,
    Box,
    Color,
    Frame,
    TextBlock,
    Typeface,
    enclose_boxes,
)
from tolka.files.scripts import RIGHT_TO_LEFT_LETTER, is_right_to_left, split_tokens

SHRINK_STEP = 0.97
MIN_SCALE = 0.2
DEFAULT_LINE_HEIGHT = 1.15
# A neighbour may grow into the same gap, and a margin should remain.
USABLE_SPACE_RATIO = 0.7


@dataclass(frozen=True)
class GlyphRun:
    """Text in one font and direction, starting at the origin of `frame`."""

    text: str
    frame: Frame
    font: Font
    font_size: float
    color: Color
    is_right_to_left: bool


class Typesetter:
    def __init__(self, language: str) -> None:
        self._language = language
        self._font_stacks: dict[Typeface, FontStack] = {}
        self._token_widths: dict[FontStack, dict[str, float]] = defaultdict(dict)

    def get_font_stack(self, typeface: Typeface) -> FontStack:
        if typeface not in self._font_stacks:
            self._font_stacks[typeface] = FontStack(typeface, self._language)
        return self._font_stacks[typeface]

    def typeset(self, block: TextBlock, text: str, space: FreeSpace) -> list[GlyphRun]:
        """Set `text` at the block's font size, or the largest smaller one that fits."""
        fonts = self.get_font_stack(block.longest_line.typeface)
        alignment = infer_alignment(block, space)
        box = expand_box(block, space, alignment)
        is_rtl = is_right_to_left(text)
        if (
            len(block.lines) > 1
            and alignment != "center"
            and is_rtl != is_right_to_left(block.text)
        ):
            alignment = "right" if is_rtl else "left"

        lines, font_size, pitch = self._fit_lines(block, split_tokens(text), fonts, box)
        first_baseline = 0.0 if len(lines) == 1 else box.top + ASCENT * font_size
        runs = []
        for line_index, line in enumerate(lines):
            pieces = [
                (piece, font, is_piece_rtl, font.measure_width(piece) * font_size)
                for piece, font, is_piece_rtl in split_in_visual_order(line, fonts, is_rtl)
            ]
            unused_width = box.width - sum(width for *_, width in pieces)
            x = box.left + unused_width * {"left": 0, "center": 0.5, "right": 1}[alignment]
            for piece, font, is_piece_rtl, width in pieces:
                origin = block.frame.to_page(x, first_baseline + line_index * pitch)
                frame = Frame(*origin, block.frame.angle)
                color = block.longest_line.color
                runs.append(GlyphRun(piece, frame, font, font_size, color, is_piece_rtl))
                x += width
        return runs

    def _fit_lines(
        self, block: TextBlock, tokens: list[str], fonts: FontStack, box: Box
    ) -> tuple[list[str], float, float]:
        """Return the wrapped lines, their font size and the distance between their baselines."""
        line_height = measure_line_height(block)
        font_size = block.font_size
        while True:
            lines, widest = self._wrap_tokens(tokens, fonts, box.width / font_size)
            pitch = line_height * font_size
            height = (len(lines) - 1) * pitch + (ASCENT + DESCENT) * font_size
            # A label reads better slightly smaller than broken in two.
            should_shrink = len(block.lines) == 1 < len(lines) and font_size > 0.8 * block.font_size
            fits = widest * font_size <= box.width * 1.01 and height <= box.height * 1.01
            if (fits and not should_shrink) or font_size < MIN_SCALE * block.font_size:
                return lines, font_size, pitch
            font_size *= SHRINK_STEP
            if line_height > DEFAULT_LINE_HEIGHT:
                line_height *= SHRINK_STEP

    def _wrap_tokens(
        self, tokens: list[str], fonts: FontStack, max_width: float
    ) -> tuple[list[str], float]:
        """Return the lines and the width of the widest, with widths in font sizes."""
        lines = [""]
        line_width = widest = 0.0
        for token in tokens:
            visible_width = self._measure_width(token.rstrip(), fonts)
            if lines[-1] and line_width + visible_width > max_width * 1.01:
                lines.append("")
                line_width = 0.0
            lines[-1] += token
            widest = max(widest, line_width + visible_width)
            line_width += self._measure_width(token, fonts)
        return [line.strip() for line in lines], widest

    def _measure_width(self, token: str, fonts: FontStack) -> float:
        widths = self._token_widths[fonts]
        if token not in widths:
            widths[token] = fonts.measure_width(token)
        return widths[token]


def measure_line_height(block: TextBlock) -> float:
    boxes = block.line_boxes
    if len(boxes) == 1:
        return DEFAULT_LINE_HEIGHT
    return (boxes[-1].bottom - boxes[0].bottom) / (len(boxes) - 1) / block.font_size


def expand_box(block: TextBlock, space: FreeSpace, alignment: Alignment) -> Box:
    """Grow a paragraph downwards, and a single line sideways too."""
    box = enclose_boxes(block.line_boxes)
    below = max(space.below - 0.5 * block.font_size, 0) * USABLE_SPACE_RATIO
    if len(block.lines) > 1:
        return Box(box.left, box.top, box.right, box.bottom + below)
    if alignment == "center":
        left = right = min(space.left, space.right) * USABLE_SPACE_RATIO
    elif alignment == "right":
        left, right = space.left * USABLE_SPACE_RATIO, 0
    else:
        left, right = 0, space.right * USABLE_SPACE_RATIO
    return Box(box.left - left, box.top, box.right + right, box.bottom + below)


def split_in_visual_order(
    line: str, fonts: FontStack, is_rtl: bool
) -> list[tuple[str, Font, bool]]:
    """Return the line's runs from left to right, each with its font and whether it is RTL."""
    if not is_rtl and not RIGHT_TO_LEFT_LETTER.search(line):
        return [(text, font, False) for text, font in fonts.split_by_font(line)]
    direction = TextDirection.RTL if is_rtl else TextDirection.LTR
    paragraph = BidiParagraph(line, base_direction=direction)
    characters = paragraph.get_characters_with_embedding_level()
    runs = [
        (text, font, level)
        for level, group in groupby(characters, key=lambda character: character.embedding_level)
        for text, font in fonts.split_by_font("".join(member.character for member in group))
    ]
    ordered = reorder_by_level(runs, lambda run: run[2])
    return [(text, font, level % 2 == 1) for text, font, level in ordered]
