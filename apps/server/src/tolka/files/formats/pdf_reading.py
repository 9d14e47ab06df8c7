"""Extracts positioned lines from PDF pages with PDFium."""

import ctypes
import math
import unicodedata
from collections import Counter
from dataclasses import dataclass, field

import pypdfium2
import pypdfium2.raw as pdfium
import regex

from tolka.files.formats.pdf_clusters import repair_clusters
from tolka.files.formats.pdf_fonts import (
    decode_symbols,
    has_sentence_symbol,
    infer_typeface,
    is_decorative_font,
    read_font_name,
)
from tolka.files.formats.pdf_pages import get_view_frame
from tolka.files.formats.pdf_rules import find_rules
from tolka.files.formats.pdf_words import RIGHT_TO_LEFT_WORD, Word, get_address, split_words
from tolka.files.formats.symbols import SUPERSCRIPTS
from tolka.files.layout.geometry import Box, Color, Frame, Point, TextLine, Typeface

MIN_SCAN_COVERAGE = 0.5
MAX_SCAN_CHARACTER_COUNT = 100
MAX_UNMAPPED_RATIO = 0.3
# A wider gap, in font sizes, separates table cells or columns.
MAX_WORD_GAP = 1.0
PRESENTATION_FORM = regex.compile("[\ufb00-\ufdff\ufe70-\ufefc]")


@dataclass(frozen=True)
class TextStyle:
    font_size: float
    angle: float
    typeface: Typeface
    color: Color


@dataclass
class LineBuilder:
    frame: Frame
    font_size: float
    starts_cell: bool = False
    left: float = 0
    right: float = 0
    text: str = ""
    styles: Counter[TextStyle] = field(default_factory=Counter)

    def is_continued_by(self, style: TextStyle, origin: Point, corners: list[Point]) -> bool:
        positions = [self.frame.to_local(*corner)[0] for corner in corners]
        size = max(self.font_size, style.font_size)
        gap = max(min(positions) - self.right, self.left - max(positions))
        is_on_baseline = abs(self.frame.to_local(*origin)[1]) < 0.55 * size
        is_parallel = abs(style.angle - self.frame.angle) < 0.05
        return is_on_baseline and is_parallel and gap < MAX_WORD_GAP * size

    def has_border_before(self, origin: Point, borders: list[Box]) -> bool:
        """Table cells can be as close as words, with only their border between them."""
        x, y = origin
        end, _ = self.frame.to_page(self.right, 0)
        return any(end < box.center_x < x and box.top < y < box.bottom for box in borders)

    def add_word(self, word: Word, style: TextStyle, origin: Point, corners: list[Point]) -> None:
        positions = [self.frame.to_local(*corner)[0] for corner in corners]
        self.left, self.right = min(self.left, *positions), max(self.right, *positions)
        text = word.text
        # PDFium leaves some right-to-left words in the order in which they are drawn.
        if positions[0] < positions[2] and RIGHT_TO_LEFT_WORD.fullmatch(text):
            text = text[::-1]
        text = PRESENTATION_FORM.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
        # A line has one font size, in which a raised 6 would turn 10⁶ into 106.
        is_raised = self.frame.to_local(*origin)[1] < -0.2 * self.font_size
        if is_raised and style.font_size < self.font_size:
            self.text += text.translate(SUPERSCRIPTS)
        else:
            self.text += f" {text}" if word.follows_space else text
        self.styles[style] += len(word.text)

    def build(self) -> TextLine:
        style = self.styles.most_common(1)[0][0]
        # PDFium reports characters outside the Basic Multilingual Plane as surrogate pairs.
        encoded = self.text.encode("utf-16", "surrogatepass")
        return TextLine(
            text=" ".join(encoded.decode("utf-16", "ignore").split()),
            frame=Frame(*self.frame.to_page(self.left, 0), self.frame.angle),
            width=self.right - self.left,
            font_size=style.font_size,
            typeface=style.typeface,
            color=style.color,
            starts_cell=self.starts_cell,
        )


@dataclass(frozen=True)
class PageContent:
    lines: list[TextLine]
    """The visible text."""
    needs_ocr: bool
    text_symbol_fonts: frozenset[str]
    """The symbol fonts whose characters are part of `lines`."""


def read_page_content(page: pypdfium2.PdfPage) -> PageContent:
    width, height = page.get_size()
    texts: set[int | None] = set()
    covered_texts: set[int | None] = set()
    image_area, graphic_count = 0.0, 0
    for page_object in page.get_objects():
        if page_object.type == pdfium.FPDF_PAGEOBJ_TEXT:
            texts.add(get_address(page_object.raw))
        elif page_object.type == pdfium.FPDF_PAGEOBJ_IMAGE:
            left, bottom, right, top = page_object.get_bounds()
            area = (right - left) * (top - bottom)
            image_area += area
            # Some scanners put their text layer under the page image.
            if area > 0.9 * width * height:
                covered_texts |= texts
        graphic_count += page_object.type in (pdfium.FPDF_PAGEOBJ_IMAGE, pdfium.FPDF_PAGEOBJ_PATH)

    text_page = page.get_textpage()
    words = repair_clusters(page, text_page, list(split_words(text_page)))
    text_symbol_fonts = decode_symbol_words(text_page, words)
    view = get_view_frame(page)
    styles = read_styles(text_page, words, view, text_symbol_fonts) | dict.fromkeys(covered_texts)
    borders = [rule for rule in find_rules(page, view) if rule.height > rule.width]
    lines = read_lines(text_page, words, styles, view, borders)
    text_page.close()
    character_count = sum(len(line.text) for line in lines)
    is_mostly_image = image_area > MIN_SCAN_COVERAGE * width * height
    is_scan = is_mostly_image and character_count < MAX_SCAN_CHARACTER_COUNT
    needs_ocr = is_scan or (not lines and bool(graphic_count or texts))
    return PageContent(lines, needs_ocr, text_symbol_fonts)


def decode_symbol_words(text_page: pypdfium2.PdfTextPage, words: list[Word]) -> frozenset[str]:
    """Convert the words in a Symbol font to Unicode, and return the fonts that set such text."""
    symbol_words = (word for word in words if has_sentence_symbol(word.text))
    names = {read_font_name(text_page, word.first_index) for word in symbol_words}
    fonts = frozenset(name for name in names if "symbol" in name.lower())
    for word in words if fonts else []:
        if read_font_name(text_page, word.first_index) in fonts:
            word.text = decode_symbols(word.text)
    return fonts


def read_styles(
    text_page: pypdfium2.PdfTextPage,
    words: list[Word],
    view: Frame,
    text_symbol_fonts: frozenset[str],
) -> dict[int | None, TextStyle | None]:
    """Return the style of each text object, by its address."""
    indexes = {word.object_address: word.first_index for word in words if word.object_address}
    return {
        address: read_style(text_page, index, view, text_symbol_fonts)
        for address, index in indexes.items()
    }


def read_lines(
    text_page: pypdfium2.PdfTextPage,
    words: list[Word],
    styles: dict[int | None, TextStyle | None],
    view: Frame,
    borders: list[Box],
) -> list[TextLine]:
    """Return no lines if the fonts lack a mapping to Unicode, so that the page goes to OCR."""
    builders: list[LineBuilder] = []
    unmapped_count = 0
    for word in words:
        if (style := styles.get(word.object_address)) is None:
            continue
        unmapped_count += word.unmapped_count
        origin, corners = read_position(text_page, word, view)
        if not builders or not builders[-1].is_continued_by(style, origin, corners):
            builders.append(LineBuilder(Frame(*origin, style.angle), style.font_size))
        elif builders[-1].has_border_before(origin, borders):
            builders.append(
                LineBuilder(Frame(*origin, style.angle), style.font_size, starts_cell=True)
            )
        builders[-1].add_word(word, style, origin, corners)
    if unmapped_count > MAX_UNMAPPED_RATIO * text_page.count_chars():
        return []
    return [line for builder in builders if (line := builder.build()).text]


def read_position(
    text_page: pypdfium2.PdfTextPage, word: Word, view: Frame
) -> tuple[Point, list[Point]]:
    """Return the word's origin, and opposite corners of its first and last characters."""
    x, y, box = ctypes.c_double(), ctypes.c_double(), pdfium.FS_RECTF()
    pdfium.FPDFText_GetCharOrigin(text_page.raw, word.first_index, x, y)
    corners = []
    for index in (word.first_index, word.last_index):
        pdfium.FPDFText_GetLooseCharBox(text_page.raw, index, box)
        corners += [view.to_local(box.left, -box.top), view.to_local(box.right, -box.bottom)]
    if cluster := word.cluster_box:
        corners.append(view.to_local(cluster.right, -cluster.top))
    return view.to_local(x.value, -y.value), corners


def read_style(
    text_page: pypdfium2.PdfTextPage, index: int, view: Frame, text_symbol_fonts: frozenset[str]
) -> TextStyle | None:
    """Return None for invisible text and for decorative fonts."""
    text_object = pdfium.FPDFText_GetTextObject(text_page.raw, index)
    red, green, blue, alpha = (ctypes.c_uint() for _ in range(4))
    pdfium.FPDFText_GetFillColor(text_page.raw, index, red, green, blue, alpha)
    font_name = read_font_name(text_page, index)
    matrix = pdfium.FS_MATRIX()
    pdfium.FPDFText_GetMatrix(text_page.raw, index, matrix)
    font_size = pdfium.FPDFText_GetFontSize(text_page.raw, index) * math.hypot(matrix.c, matrix.d)

    render_mode = pdfium.FPDFTextObj_GetTextRenderMode(text_object)
    is_invisible = render_mode == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE or alpha.value == 0
    if is_invisible or font_size < 1 or is_decorative_font(font_name, text_symbol_fonts):
        return None
    angle = math.remainder(math.atan2(-matrix.b, matrix.a) - view.angle, math.tau)
    # Translucent text, such as a watermark, takes the colour that it has on white paper.
    r, g, b = (255 - (255 - channel.value) * alpha.value // 255 for channel in (red, green, blue))
    return TextStyle(round(font_size, 1), round(angle, 3), infer_typeface(font_name), (r, g, b))
