"""Rewrites markup that stands for characters as text, so that it is translated with its sentence.

Without it, 1‑2 with a non-breaking hyphen reads as 12, a raised 10⁹ as 109, and 5 μg as 5 g.
"""

from typing import Any

import regex
from docx.oxml.ns import qn

from tolka.files.formats.symbols import SUBSCRIPTS, SUPERSCRIPTS, SYMBOL_OFFSET, SYMBOLS

# lxml has no type information.
Element = Any

SYMBOL_FONT_NAME = "Symbol"
SYMBOL_CODE = regex.compile(r"(?i)(?:[0F]0)?([\dA-F]{2})")
SYMBOL_FONT_TABLE = SYMBOLS | {code - SYMBOL_OFFSET: text for code, text in SYMBOLS.items()}
TABLE_BY_ALIGNMENT = {"superscript": SUPERSCRIPTS, "subscript": SUBSCRIPTS}


def convert_markup_to_text(root: Element) -> None:
    for hyphen in list(root.iter(qn("w:noBreakHyphen"))):
        replace_with_text(hyphen, "-")
    for hyphen in list(root.iter(qn("w:softHyphen"))):
        hyphen.getparent().remove(hyphen)
    for symbol in list(root.iter(qn("w:sym"))):
        convert_symbol(symbol)
    for fonts in list(root.iter(qn("w:rFonts"))):
        if fonts.get(qn("w:ascii")) == SYMBOL_FONT_NAME:
            convert_run(fonts, SYMBOL_FONT_TABLE)
    for alignment in list(root.iter(qn("w:vertAlign"))):
        convert_run(alignment, TABLE_BY_ALIGNMENT.get(alignment.get(qn("w:val")), {}))
    for position in list(root.iter(qn("w:position"))):
        convert_shifted_run(position)


def convert_shifted_run(position: Element) -> None:
    """LibreOffice can write an exponent as a shifted run in a smaller size."""
    properties, offset = position.getparent(), position.get(qn("w:val"), "0")
    sizes = properties.findall(qn("w:sz"))
    if sizes and offset != "0":
        convert_run(position, SUBSCRIPTS if offset.startswith("-") else SUPERSCRIPTS)
        if position.getparent() is None:
            properties.remove(sizes[0])


def convert_symbol(symbol: Element) -> None:
    code = SYMBOL_CODE.fullmatch(symbol.get(qn("w:char"), ""))
    is_symbol_font = symbol.get(qn("w:font")) == SYMBOL_FONT_NAME
    if code and is_symbol_font and (text := SYMBOLS.get(SYMBOL_OFFSET + int(code[1], 16))):
        replace_with_text(symbol, text)


def convert_run(run_property: Element, table: dict[int, Any]) -> None:
    """Replace `run_property` with the characters of `table`, if it has all of the run's text."""
    properties = run_property.getparent()
    elements = [element for element in properties.itersiblings(qn("w:t")) if element.text]
    text = "".join(element.text for element in elements).strip()
    if text and all(ord(character) in table for character in text):
        properties.remove(run_property)
        for element in elements:
            element.text = element.text.translate(table)


def replace_with_text(element: Element, text: str) -> None:
    text_element = element.makeelement(qn("w:t"))
    text_element.text = text
    element.getparent().replace(element, text_element)
