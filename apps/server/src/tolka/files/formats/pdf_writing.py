"""Draws translations on overlay pages, and replaces the source PDF's text with them."""

import io
import math
from collections.abc import Iterator, Mapping
from dataclasses import replace
from typing import Any

import pikepdf
import regex
from fpdf import FPDF

from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.base import add_translation_keyword
from tolka.files.formats.pdf_fonts import is_decorative_font, normalize_font_name
from tolka.files.layout.fonts import Font
from tolka.files.layout.geometry import Box, Color, Frame
from tolka.files.layout.typesetting import GlyphRun

# Shaping is slow, and text without these characters looks the same unshaped.
NEEDS_SHAPING = regex.compile(
    r"[^\p{Latin}\p{Cyrillic}\p{Greek}\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Common}]"
)
SHOW_TEXT_OPERATORS = ("Tj", "TJ", "'", '"')


class Overlay:
    def __init__(self) -> None:
        self._pdf = FPDF(unit="pt")
        self._pdf.set_auto_page_break(False)
        self._pdf.c_margin = 0
        self._font_names: dict[Font, str] = {}
        # The displayed frame of each source page that has an overlay page, by page index.
        self._views: dict[int, Frame] = {}

    def add_page(self, source_index: int, size: tuple[float, float], view: Frame) -> None:
        self._pdf.add_page(format=size)
        self._views[source_index] = view

    def fill_box(self, frame: Frame, box: Box, colors: tuple[Color, ...]) -> None:
        """Fill equal slices from left to right. Each covers the rest, which leaves no seams."""
        previous_color = None
        for index, color in enumerate(colors):
            if color != previous_color:
                rest = replace(box, left=box.left + box.width * index / len(colors))
                self._pdf.set_fill_color(*color)
                self._pdf.polygon(frame.get_corners(rest), style="F")
            previous_color = color

    def draw_run(self, run: GlyphRun) -> None:
        if run.font not in self._font_names:
            name = self._font_names[run.font] = f"font{len(self._font_names)}"
            self._pdf.add_font(name, fname=run.font.path, collection_font_number=run.font.index)
        self._pdf.set_font(self._font_names[run.font], size=run.font_size)
        self._pdf.set_text_color(*run.color)
        x, y = run.frame.x, run.frame.y
        with self._pdf.rotation(-math.degrees(run.frame.angle), x, y):
            if run.is_right_to_left or NEEDS_SHAPING.search(run.text):
                self._pdf.set_text_shaping(direction="rtl" if run.is_right_to_left else "ltr")
                # A cell one font size high has its baseline at 0.8 of that height.
                self._pdf.set_xy(x, y - 0.8 * run.font_size)
                self._pdf.cell(h=run.font_size, text=run.text)
            else:
                self._pdf.text(x, y, run.text)

    def apply(
        self, source: bytes, language: str, text_symbol_fonts: Mapping[int, frozenset[str]]
    ) -> bytes:
        """`text_symbol_fonts` has the value of `PageContent` for each page index."""
        output = io.BytesIO()
        try:
            with (
                pikepdf.open(io.BytesIO(source)) as document,
                pikepdf.open(io.BytesIO(self._pdf.output())) as overlay,
            ):
                edited_forms: set[tuple[int, int]] = set()
                for overlay_page, (index, view) in zip(
                    overlay.pages, self._views.items(), strict=True
                ):
                    page = document.pages[index]
                    remove_page_text(document, page, edited_forms, text_symbol_fonts[index])
                    draw_overlay(document, page, overlay_page, view)
                document.Root.Lang = language
                label_as_machine_translation(document)
                # The structure tree refers to the removed text and can hold copies of it.
                for key in ("/StructTreeRoot", "/MarkInfo"):
                    if key in document.Root:
                        del document.Root[key]
                document.save(output)
        except pikepdf.PdfError as error:
            raise FileProcessingError(FailureCode.DAMAGED_FILE, "The PDF is damaged.") from error
        return output.getvalue()


def label_as_machine_translation(document: pikepdf.Pdf) -> None:
    """Set the keywords in both places, since readers prefer XMP to the information dictionary."""
    keywords = str(document.docinfo.get("/Keywords", ""))
    document.docinfo["/Keywords"] = add_translation_keyword(keywords)
    if "/Metadata" in document.Root:
        with document.open_metadata(set_pikepdf_as_editor=False, update_docinfo=False) as xmp:
            xmp["pdf:Keywords"] = add_translation_keyword(xmp.get("pdf:Keywords") or keywords)


def remove_page_text(
    document: pikepdf.Pdf,
    page: pikepdf.Page,
    edited_forms: set[tuple[int, int]],
    text_symbol_fonts: frozenset[str],
) -> None:
    page.obj.Contents = document.make_stream(
        remove_text(page.obj, page.resources, text_symbol_fonts)
    )
    for form in find_forms(page.resources, edited_forms):
        form.write(remove_text(form, form.get("/Resources", page.resources), text_symbol_fonts))


def find_forms(
    resources: pikepdf.Object, visited: set[tuple[int, int]]
) -> Iterator[pikepdf.Object]:
    """Yield each nested form XObject that is not in `visited`, and add it there."""
    for _, xobject in resources.get("/XObject", pikepdf.Dictionary()).items():
        if xobject.get("/Subtype") == "/Form" and xobject.objgen not in visited:
            visited.add(xobject.objgen)
            yield xobject
            yield from find_forms(xobject.get("/Resources", pikepdf.Dictionary()), visited)


def remove_text(
    owner: pikepdf.Object, resources: pikepdf.Object, text_symbol_fonts: frozenset[str]
) -> bytes:
    """Return the content stream without its text, leaving the graphics state as it found it."""
    decorative_fonts = {
        name
        for name, font in resources.get("/Font", pikepdf.Dictionary()).items()
        if is_decorative_font(normalize_font_name(str(font.get("/BaseFont"))), text_symbol_fonts)
    }
    instructions: list[Any] = []
    is_decorative, open_state_count = False, 0
    for instruction in pikepdf.parse_content_stream(owner):
        operator, operands = str(instruction.operator), instruction.operands
        if operator == "Tf" and operands:
            is_decorative = str(operands[0]) in decorative_fonts
        open_state_count += (operator == "q") - (operator == "Q")
        if operator == "BDC" and operands:
            # Marked content can carry a copy of its text in /ActualText.
            if operands[0] == "/Span":
                instruction = pikepdf.ContentStreamInstruction(
                    [operands[0]], pikepdf.Operator("BMC")
                )
        elif operator in SHOW_TEXT_OPERATORS and not is_decorative:
            continue
        instructions.append(instruction)
    closing = b"\nQ" * (max(open_state_count, 0) + 1)
    return b"q\n" + pikepdf.unparse_content_stream(instructions) + closing


def draw_overlay(
    document: pikepdf.Pdf, page: pikepdf.Page, overlay_page: pikepdf.Page, view: Frame
) -> None:
    form = document.copy_foreign(overlay_page.as_form_xobject())
    name = page.add_resource(form, pikepdf.Name.XObject)
    x, y = view.to_page(0, float(overlay_page.mediabox[3]))
    cos, sin = round(math.cos(view.angle)), round(math.sin(view.angle))
    page.contents_add(f"\nq {cos} {-sin} {sin} {cos} {x:.3f} {-y:.3f} cm {name} Do Q".encode())
