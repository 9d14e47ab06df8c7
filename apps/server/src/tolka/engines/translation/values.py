"""Checks that a translation states the same numbers, units and symbols as its source."""

from collections import Counter
from decimal import Decimal

import regex

from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.numbers import NUMBER, is_spelled_out, parse_number

UNIT = (
    r"(?:(?:mcg|[mµμnk]?g|[mdcµμ]?[lL]|cc|IU|mEq|mmol|mmHg|bpm|kcal|[kcm]m|mph)"
    r"(?:/(?:kg|[md]?[lL]|h|min))?(?![\p{Latin}\d'’])|°[CF]|%)"
)
# A currency sign beside a number is left out, because translating it to a word is correct.
SYMBOL = r"[\[\]^<>{}\\@~|#*_=±≤≥×½¼¾]|(?<!\d ?)\$(?! ?\d)|(?<!\S)/(?!\S)"
# The sign of a negative number, as opposed to the hyphen of a range or a compound word.
MINUS = r"(?<![^\s(])[-−](?=\d)"

_QUANTITY_PATTERN = regex.compile(
    rf"(?P<minus>{MINUS})?(?P<number>{NUMBER})(?:\s?(?P<unit>{UNIT}))?"
)
_SYMBOL_PATTERN = regex.compile(SYMBOL)


def has_same_values(source: str, translation: str, pair: LanguagePair) -> bool:
    source_numbers, source_units = _count_quantities(source, pair.source)
    target_numbers, target_units = _count_quantities(translation, pair.target)
    added_numbers = target_numbers - source_numbers
    return (
        source_numbers <= target_numbers
        # An engine may write "twelve" as 12, and Chinese writes "March" as 3月.
        and all(is_spelled_out(value, source, pair.source) for value in added_numbers)
        and source_units <= target_units
        and Counter(_SYMBOL_PATTERN.findall(source)) <= Counter(translation)
    )


def _count_quantities(
    text: str, language: str
) -> tuple[Counter[Decimal], Counter[tuple[Decimal, str]]]:
    numbers: Counter[Decimal] = Counter()
    units: Counter[tuple[Decimal, str]] = Counter()
    for match in _QUANTITY_PATTERN.finditer(text):
        values = parse_number(match["number"], language)
        if match["minus"]:
            values[0] = -values[0]
        numbers.update(values)
        if match["unit"]:
            units[values[-1], match["unit"].casefold()] += 1
    return numbers, units
