"""The thin straight lines of a PDF page: table borders and underlines."""

import pypdfium2
import pypdfium2.raw as pdfium

from tolka.files.layout.geometry import Box, Frame, TextLine

MAX_RULE_THICKNESS = 3
# As fractions of the font size.
MAX_UNDERLINE_OFFSET = 0.3
MAX_UNDERLINE_OVERHANG = 0.15


def find_rules(page: pypdfium2.PdfPage, view: Frame) -> list[Box]:
    rules = []
    for path in page.get_objects([pdfium.FPDF_PAGEOBJ_PATH], max_depth=1):
        left, bottom, right, top = path.get_bounds()
        xs, ys = zip(view.to_local(left, -top), view.to_local(right, -bottom), strict=True)
        box = Box(min(xs), min(ys), max(xs), max(ys))
        if min(box.width, box.height) < MAX_RULE_THICKNESS < max(box.width, box.height):
            rules.append(box)
    return rules


def is_underline(rule: Box, line: TextLine) -> bool:
    """A table border, unlike an underline, extends past the text above it."""
    left, offset = line.frame.to_local(rule.left, (rule.top + rule.bottom) / 2)
    overhang = MAX_UNDERLINE_OVERHANG * line.font_size
    return (
        rule.width > rule.height
        and 0 < offset < MAX_UNDERLINE_OFFSET * line.font_size
        and -overhang < left < line.width + overhang - rule.width
    )
