"""Checks that a translation states the numbers, units, currencies and symbols of its source."""

from collections import Counter
from decimal import Decimal
from typing import NamedTuple

import regex

from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.currencies import contains_currencies
from tolka.engines.translation.number_words import expand_compact_numbers, is_spelled_out
from tolka.engines.translation.numbers import NUMBER, parse_number

UNIT = (
    r"(?:(?:mcg|[mµμnk]?g|[mdcµμ]?[lL]|cc|IU|mEq|mmol|mmHg|bpm|kcal|[kcm]m|mph)"
    r"(?:/(?:kg|[mdµμ]?[lL]|h|min))?(?![\p{Latin}\d'’])|°[CF]|%)"
)
# A currency sign beside a number is left to `contains_currencies`, since it may become a word.
SYMBOL = (
    r"[\[\]^<>{}\\@~|#*_=±≤≥×¼-¾⅐-⅞⁰¹²³⁴-⁻₀-₉]|(?<!\d ?)\$(?! ?\d)|(?<!\S)/(?!\S)"
    r"|[µμ](?=[a-zA-Z])"
)
# The sign of a negative number, as opposed to the hyphen of a range or a compound word.
MINUS = r"(?<![^\s(])[-−](?=\d)"

_QUANTITY_PATTERN = regex.compile(
    rf"(?P<minus>{MINUS})?(?P<number>{NUMBER})(?:\s?(?P<unit>{UNIT}))?"
)
_SYMBOL_PATTERN = regex.compile(SYMBOL)
_TWELVE_HOUR_PATTERN = regex.compile(
    r"(?i)\b(?P<hour>1[0-2]|0?[1-9])(?:[:.,](?P<minute>[0-5]\d))?\s?(?P<period>[ap])\.?\s?m\b"
)
_ZERO_MINUTES_PATTERN = regex.compile(r"(?<=\d)[:h]00(?!\d)")


class Quantities(NamedTuple):
    numbers: Counter[Decimal]
    units: Counter[tuple[Decimal, str]]


def has_same_values(source: str, translation: str, pair: LanguagePair) -> bool:
    # "3 p.m." is correct both as "15:00" and as "3 de la tarde".
    return _contains_symbols(source, translation, pair) and any(
        _has_same_quantities(
            _normalize_times(source, use_24_hours),
            _normalize_times(translation, use_24_hours),
            pair,
        )
        for use_24_hours in (False, True)
    )


def contains_value(value: str, translation: str, pair: LanguagePair) -> bool:
    """Whether `translation` states `value`, which is one quantity or symbol of its source."""
    expected, actual = _count_both_sides(value, translation, pair)
    return _contains_symbols(value, translation, pair) and _contains_quantities(
        expected, actual, translation, pair.target
    )


def _contains_symbols(source: str, translation: str, pair: LanguagePair) -> bool:
    symbols = _SYMBOL_PATTERN.findall(source)
    has_symbols = all(translation.count(symbol) >= symbols.count(symbol) for symbol in set(symbols))
    return has_symbols and contains_currencies(source, translation, pair.target)


def _has_same_quantities(source: str, translation: str, pair: LanguagePair) -> bool:
    """A number that only `translation` has in digits must be a number word of `source`."""
    expected, actual = _count_both_sides(source, translation, pair)
    return _contains_quantities(expected, actual, translation, pair.target) and all(
        is_spelled_out(value, source, pair.source, allow_cardinal=True)
        for value in actual.numbers - expected.numbers
    )


def _contains_quantities(
    expected: Quantities, actual: Quantities, translation: str, target_lang: str
) -> bool:
    """Digits may become an ordinal or a month, but not a cardinal word.

    Many languages use the word for "one" as an article, so a cardinal proves too little.
    """
    return expected.units <= actual.units and all(
        is_spelled_out(value, translation, target_lang, allow_cardinal=False)
        for value in expected.numbers - actual.numbers
    )


def _normalize_times(text: str, use_24_hours: bool) -> str:
    def format_time(match: regex.Match[str]) -> str:
        hour = int(match["hour"])
        if use_24_hours:
            hour = hour % 12 + (12 if match["period"] in "pP" else 0)
        return f"{hour}:{match['minute'] or '00'}"

    return str(_ZERO_MINUTES_PATTERN.sub("", _TWELVE_HOUR_PATTERN.sub(format_time, text)))


def _count_both_sides(
    source: str, translation: str, pair: LanguagePair
) -> tuple[Quantities, Quantities]:
    expected = _count_quantities(source, pair.source)
    expanded = expand_compact_numbers(translation, expected.numbers, pair.target)
    return expected, _count_quantities(expanded, pair.target)


def _count_quantities(text: str, language: str) -> Quantities:
    numbers: Counter[Decimal] = Counter()
    units: Counter[tuple[Decimal, str]] = Counter()
    for match in _QUANTITY_PATTERN.finditer(text):
        values = parse_number(match["number"], language)
        if match["minus"]:
            values[0] = -values[0]
        numbers.update(values)
        if match["unit"]:
            units[values[-1], match["unit"].casefold()] += 1
    return Quantities(numbers, units)
