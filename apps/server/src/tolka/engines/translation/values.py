"""Checks that a translation states the same numbers, units and symbols as its source."""

from collections import Counter
from decimal import Decimal

import regex

from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.number_words import is_spelled_out
from tolka.engines.translation.numbers import NUMBER, parse_number

UNIT = (
    r"(?:(?:mcg|[mµμnk]?g|[mdcµμ]?[lL]|cc|IU|mEq|mmol|mmHg|bpm|kcal|[kcm]m|mph)"
    r"(?:/(?:kg|[mdµμ]?[lL]|h|min))?(?![\p{Latin}\d'’])|°[CF]|%)"
)
# A currency sign beside a number is left out, because translating it to a word is correct.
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


def has_same_values(source: str, translation: str, pair: LanguagePair) -> bool:
    if not Counter(_SYMBOL_PATTERN.findall(source)) <= Counter(translation):
        return False
    # "3 p.m." is correct both as "15:00" and as "3 de la tarde".
    return any(
        _has_same_quantities(
            _normalize_times(source, use_24_hours),
            _normalize_times(translation, use_24_hours),
            pair,
        )
        for use_24_hours in (False, True)
    )


def _has_same_quantities(source: str, translation: str, pair: LanguagePair) -> bool:
    """A number word may become digits, but digits may become only an ordinal or a month.

    Many languages use the word for "one" as an article, so a cardinal proves too little.
    """
    source_numbers, source_units = _count_quantities(source, pair.source)
    target_numbers, target_units = _count_quantities(translation, pair.target)
    return (
        source_units <= target_units
        and all(
            is_spelled_out(value, translation, pair.target, allow_cardinal=False)
            for value in source_numbers - target_numbers
        )
        and all(
            is_spelled_out(value, source, pair.source, allow_cardinal=True)
            for value in target_numbers - source_numbers
        )
    )


def _normalize_times(text: str, use_24_hours: bool) -> str:
    def format_time(match: regex.Match[str]) -> str:
        hour = int(match["hour"])
        if use_24_hours:
            hour = hour % 12 + (12 if match["period"] in "pP" else 0)
        return f"{hour}:{match['minute'] or '00'}"

    return str(_ZERO_MINUTES_PATTERN.sub("", _TWELVE_HOUR_PATTERN.sub(format_time, text)))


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
