"""Groups the characters that PDFium reports for a page into words."""

import ctypes
from collections.abc import Iterator
from dataclasses import dataclass

import pypdfium2
import pypdfium2.raw as pdfium
import regex

from tolka.files.layout.geometry import Box

RIGHT_TO_LEFT_WORD = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}\p{M}]+")
LINE_END_HYPHENS = "\x02\xad\ufffe"


@dataclass
class Word:
    first_index: int
    object_address: int | None
    follows_space: bool
    last_index: int = 0
    text: str = ""
    unmapped_count: int = 0
    cluster_box: Box | None = None
    """In PDF space: the extent of a word that has more glyphs than PDFium reports."""

    def is_continued_by(self, object_address: int | None, character: str) -> bool:
        # Browsers write each Arabic glyph as an object, and only a whole word shows its order.
        return object_address == self.object_address or bool(
            RIGHT_TO_LEFT_WORD.fullmatch(self.text + character)
        )


def get_address(pdf_object: object) -> int | None:
    return ctypes.cast(pdf_object, ctypes.c_void_p).value  # type: ignore[arg-type]


def split_words(text_page: pypdfium2.PdfTextPage) -> Iterator[Word]:
    """Yield each run of characters in one style that have no space between them."""
    word, follows_space = None, False
    for index in range(text_page.count_chars()):
        character = chr(pdfium.FPDFText_GetUnicode(text_page.raw, index))
        if character.isspace():
            follows_space = True
            continue
        address = get_address(pdfium.FPDFText_GetTextObject(text_page.raw, index))
        if word is None or follows_space or not word.is_continued_by(address, character):
            if word is not None:
                yield word
            word, follows_space = Word(index, address, follows_space), False
        word.last_index = index
        if character in LINE_END_HYPHENS:
            word.text += "-"
        elif character < " " or pdfium.FPDFText_HasUnicodeMapError(text_page.raw, index) == 1:
            word.unmapped_count += 1
        else:
            word.text += character
    if word is not None:
        yield word
