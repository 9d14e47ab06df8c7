from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import astuple

import numpy as np
import pypdfium2

from tolka.engines.ocr.base import OcrEngine, Pixels
from tolka.engines.ocr.preprocessing import convert_to_gray
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.base import PageText, SizeEstimate, Translations, check_ocr_language
from tolka.files.formats.pdf_continuations import ContinuationFinder
from tolka.files.formats.pdf_pages import PDFIUM_LOCK, get_view_frame, open_pdf, render_page
from tolka.files.formats.pdf_reading import MAX_SCAN_CHARACTER_COUNT, read_page_content
from tolka.files.formats.pdf_rules import find_rules, is_underline
from tolka.files.formats.pdf_writing import Overlay
from tolka.files.layout.blocks import group_lines
from tolka.files.layout.free_space import measure_free_space
from tolka.files.layout.geometry import Box, Frame, TextBlock, TextLine
from tolka.files.layout.ink import measure_lines
from tolka.files.layout.typesetting import Typesetter
from tolka.files.limits import MAX_PAGE_COUNT, check_limit
from tolka.files.scripts import needs_translation

POINTS_PER_INCH = 72
OCR_SCALE = 300 / POINTS_PER_INCH
LAYOUT_SCALE = 1.5
BACKGROUND_MARGIN = 3
ESTIMATED_CHARACTERS_PER_SCAN = 1_500


class PdfDocument:
    """Replaces each page's text, and leaves its graphics, links and form fields as they are."""

    def __init__(self, content: bytes, target_language: str) -> None:
        self._content = content
        self._target_language = target_language
        with PDFIUM_LOCK:
            self._pdf = open_pdf(content)
            self.page_count = len(self._pdf)
            if self.page_count > MAX_PAGE_COUNT:
                self._pdf.close()
        check_limit(FailureCode.TOO_MANY_PAGES, "page count", self.page_count, MAX_PAGE_COUNT)
        self._blocks_by_page: dict[int, list[TextBlock]] = {}
        self._text_symbol_fonts: dict[int, frozenset[str]] = {}
        self._continuation_finder = ContinuationFinder()
        self._typesetter = Typesetter(target_language)
        self._overlay = Overlay()

    @contextmanager
    def _open_page(self, index: int) -> Iterator[pypdfium2.PdfPage]:
        try:
            with PDFIUM_LOCK, closing(self._pdf[index]) as page:
                yield page
        except pypdfium2.PdfiumError as error:
            message = f"Page {index + 1} of the PDF is damaged."
            raise FileProcessingError(FailureCode.DAMAGED_FILE, message) from error

    def estimate_size(self) -> SizeEstimate:
        counts = []
        for index in range(self.page_count):
            with self._open_page(index) as page, closing(page.get_textpage()) as text_page:
                counts.append(len(" ".join(text_page.get_text_bounded().split())))
        character_count = sum(count or ESTIMATED_CHARACTERS_PER_SCAN for count in counts)
        return SizeEstimate(character_count, is_exact=all(counts))

    def read_page(self, index: int, ocr: OcrEngine, language: str | None) -> PageText:
        with self._open_page(index) as page:
            content = read_page_content(page)
        scanned_lines = self._recognize_page(index, ocr, language) if content.needs_ocr else []
        new_lines = [line for line in scanned_lines if not overlaps_any(line, content.lines)]
        blocks = self._blocks_by_page[index] = group_lines(content.lines + new_lines)
        self._text_symbol_fonts[index] = content.text_symbol_fonts
        return PageText(
            [block.text for block in blocks if needs_translation(block.text)],
            continuations=self._continuation_finder.find_continuations(blocks),
        )

    def _recognize_page(self, index: int, ocr: OcrEngine, language: str | None) -> list[TextLine]:
        check_ocr_language(ocr, None)
        model_language = language if language in ocr.languages else None
        with self._open_page(index) as page:
            pixels, scale = render_page(page, OCR_SCALE)
        # Layout analysis finds no text in pictures and signs, which the line detector handles.
        ocr_lines = ocr.read_scan(pixels, model_language) or ocr.read_photo(pixels, model_language)
        # A cover picture or a logo can do without the language's own model; a page of text cannot.
        if sum(len(line.text) for line in ocr_lines) > MAX_SCAN_CHARACTER_COUNT:
            check_ocr_language(ocr, language)
        return measure_lines(pixels, ocr_lines, language or "en", units_per_pixel=1 / scale)

    def write_page(self, index: int, translations: Translations) -> None:
        with self._open_page(index) as page:
            pixels, scale = render_page(page, LAYOUT_SCALE)
            view = get_view_frame(page)
            rules = find_rules(page, view)
            self._overlay.add_page(index, page.get_size(), view)
        gray = convert_to_gray(pixels)
        runs = []
        for block in self._blocks_by_page.pop(index):
            text = translations.get(block.text, block.text)
            # Scanned figures and names stay as they are, since OCR may have misread them.
            if text == block.text and all(line.background_colors for line in block.lines):
                continue
            runs += self._typesetter.typeset(block, text, measure_free_space(block, gray, scale))
            for line in block.lines:
                box = line.get_box(line.frame).inflate(0.12 * line.font_size)
                self._overlay.fill_box(line.frame, box, line.background_colors)
                # An underline would mark whichever words the translation puts above it.
                for rule in rules:
                    if text != block.text and is_underline(rule, line):
                        self._cover_rule(rule, pixels, scale)
        for run in runs:
            self._overlay.draw_run(run)

    def _cover_rule(self, rule: Box, pixels: Pixels, scale: float) -> None:
        area = rule.inflate(BACKGROUND_MARGIN)
        left, top, right, bottom = (max(round(edge * scale), 0) for edge in astuple(area))
        surroundings = pixels[top:bottom, left:right].reshape(-1, 3)
        if surroundings.size:
            red, green, blue = (int(channel) for channel in np.median(surroundings, axis=0))
            self._overlay.fill_box(Frame(0, 0), rule.inflate(0.3), ((red, green, blue),))

    def save(self) -> bytes:
        return self._overlay.apply(self._content, self._target_language, self._text_symbol_fonts)

    def close(self) -> None:
        with PDFIUM_LOCK:
            self._pdf.close()


def overlaps_any(line: TextLine, others: list[TextLine]) -> bool:
    box = line.get_box(line.frame)
    return any(box.overlaps(other.get_box(line.frame)) for other in others)
