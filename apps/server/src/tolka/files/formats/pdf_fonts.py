"""What the name of a PDF font says about its text."""

import ctypes

import pypdfium2
import pypdfium2.raw as pdfium
import regex

from tolka.files.formats.symbols import SYMBOLS
from tolka.files.layout.geometry import Typeface

# Bullets, check boxes and icons.
SYMBOL_FONT = regex.compile(r"dings|dingbats|symbol|awesome|icons|emoji|cmex", regex.IGNORECASE)
BOLD_FONT = regex.compile(r"bold|black|heavy|cmbx|-medi\b", regex.IGNORECASE)
ITALIC_FONT = regex.compile(r"ital|oblique|cmti", regex.IGNORECASE)
MONOSPACE_FONT = regex.compile(r"mono|nimbusmon|courier|consol|cmtt", regex.IGNORECASE)
SERIF_FONT = regex.compile(
    r"(?<!sans.?)serif|times|nimbusrom|roman|georgia|garamond|cambria|palatino|minion|cmr\d|cmbx|cmti",
    regex.IGNORECASE,
)
SUBSET_PREFIX = regex.compile(r"^/?(?:[A-Z]{6}\+)?")
SENTENCE_SYMBOL = regex.compile("[αβµμ°±×≤≥<>−]")
PRIVATE_USE_CHARACTER = regex.compile(r"\p{Co}")


def normalize_font_name(name: str) -> str:
    return str(SUBSET_PREFIX.sub("", name))


def read_font_name(text_page: pypdfium2.PdfTextPage, index: int) -> str:
    name_buffer = ctypes.create_string_buffer(256)
    pdfium.FPDFText_GetFontInfo(text_page.raw, index, name_buffer, len(name_buffer), None)
    return normalize_font_name(name_buffer.value.decode("latin-1"))


def infer_typeface(font_name: str) -> Typeface:
    return Typeface(
        family="monospace"
        if MONOSPACE_FONT.search(font_name)
        else ("serif" if SERIF_FONT.search(font_name) else "sans"),
        is_bold=bool(BOLD_FONT.search(font_name)),
        is_italic=bool(ITALIC_FONT.search(font_name)),
    )


def is_decorative_font(font_name: str, text_symbol_fonts: frozenset[str]) -> bool:
    """Text in a decorative font is neither read nor removed.

    `text_symbol_fonts` are the symbol fonts that set part of a sentence, such as the μ of 5 μg.
    """
    return SYMBOL_FONT.search(font_name) is not None and font_name not in text_symbol_fonts


def has_sentence_symbol(text: str) -> bool:
    return SENTENCE_SYMBOL.search(text.translate(SYMBOLS)) is not None


def decode_symbols(text: str) -> str:
    """The other private characters of a font that sets text are its bullets."""
    return str(PRIVATE_USE_CHARACTER.sub("•", text.translate(SYMBOLS)))
