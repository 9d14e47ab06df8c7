"""Reads numbers by value, each in its own locale: `1,250` is 1250 in English, 1.25 in Spanish."""

from decimal import Decimal
from functools import cache

import regex
from babel import Locale, UnknownLocaleError
from babel.numbers import get_decimal_symbol

# The second alternative is a fraction without its leading zero: .5
NUMBER = r"(?:(?:\d{1,3}(?:[ \u00a0\u202f]\d{3}(?!\d))+|\d+)(?:[.,٫٬]\d+)*|(?<![^\s(])[.,]\d+)"
NUMBER_PATTERN = regex.compile(NUMBER)

_NORMALIZED_SEPARATORS = str.maketrans(
    {"٫": ".", "٬": None, " ": None, "\u00a0": None, "\u202f": None}
)
# Groups of two digits occur in the Indian system: 12,50,000.
_GROUPED_PATTERNS = {
    ".": regex.compile(r"(?!0)\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?"),
    ",": regex.compile(r"(?!0)\d{1,3}(?:\.\d{3})+(?:,\d+)?"),
}
_OTHER_SEPARATOR = {".": ",", ",": "."}


@cache
def get_decimal_separator(language: str) -> str:
    try:
        symbol = get_decimal_symbol(Locale.parse(language, sep="-"))
    except UnknownLocaleError:
        return "."
    return "," if symbol == "," else "."


def parse_number(token: str, language: str) -> list[Decimal]:
    """Return the value of a `NUMBER` match, or each component of a date or version."""
    # English does not group with a plain space: "2 500 mg tablets" are two tablets.
    if language == "en" and " " in token:
        return [value for part in token.split(" ") for value in parse_number(part, language)]
    digits = token.translate(_NORMALIZED_SEPARATORS)
    components = regex.split(r"[.,]", digits)
    separator = "." if "٫" in token else get_decimal_separator(language)
    if _GROUPED_PATTERNS[separator].fullmatch(digits):
        return [_parse_grouped_number(digits, separator)]
    if len(components) <= 2:
        return [Decimal(".".join(components))]
    if _GROUPED_PATTERNS[_OTHER_SEPARATOR[separator]].fullmatch(digits):
        return [_parse_grouped_number(digits, _OTHER_SEPARATOR[separator])]
    return [Decimal(component) for component in components]


def localize_numbers(text: str, source_lang: str, target_lang: str) -> str:
    """Rewrite each number that would have another value if it were copied into `target_lang`."""

    def localize_match(match: regex.Match[str]) -> str:
        values = parse_number(match[0], source_lang)
        if len(values) > 1 or values == parse_number(match[0], target_lang):
            return str(match[0])
        # Without grouping, 1250 reads the same in every region of the language.
        return f"{values[0]:f}".replace(".", get_decimal_separator(target_lang))

    return str(NUMBER_PATTERN.sub(localize_match, text))


def _parse_grouped_number(digits: str, decimal_separator: str) -> Decimal:
    ungrouped = digits.replace(_OTHER_SEPARATOR[decimal_separator], "")
    return Decimal(ungrouped.replace(decimal_separator, "."))
