"""Finds numbers that a text writes in words, wholly or in part."""

from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache

import icu
import regex

MAX_SPELLED_VALUE = 10**9
MIN_COMPACT_VALUE = 1000
# I is left out because it is also a word; centuries and monarchs stay below 40.
ROMAN_VALUES = range(2, 40)
MONTH_VALUES = range(1, 13)


def is_spelled_out(value: Decimal, text: str, language: str, *, allow_cardinal: bool) -> bool:
    """Whether `text` has `value` as an ordinal word, a Roman numeral or the name of a month."""
    if value != value.to_integral_value() or not 0 <= value <= MAX_SPELLED_VALUE:
        return False
    return _compile_spellings(int(value), language, allow_cardinal).search(text) is not None


def expand_compact_numbers(text: str, values: Iterable[Decimal], language: str) -> str:
    """Rewrite each of `values` that `text` has in compact form, such as "100 mil", in digits."""
    for value in values:
        if value == value.to_integral_value() and MIN_COMPACT_VALUE <= value <= MAX_SPELLED_VALUE:
            text = _compile_compact_form(int(value), language).sub(str(int(value)), text)
    return text


@lru_cache(maxsize=1024)
def _compile_compact_form(value: int, language: str) -> regex.Pattern[str]:
    formatter = icu.NumberFormatter.forSkeleton("compact-long precision-unlimited")
    form = regex.escape(formatter.locale(icu.Locale(language)).formatInt(value))
    return regex.compile(rf"(?<![\d.,]){form}(?![\d\p{{Cased_Letter}}])")


@lru_cache(maxsize=1024)
def _compile_spellings(value: int, language: str, allow_cardinal: bool) -> regex.Pattern[str]:
    locale = icu.Locale(language)
    formatter = icu.RuleBasedNumberFormat(icu.URBNFRuleSetTag.SPELLOUT, locale)
    words = set()
    for index in range(formatter.getNumberOfRuleSetNames()):
        rule_set = formatter.getRuleSetName(index)
        if allow_cardinal or "ordinal" in rule_set:
            formatter.setDefaultRuleSet(rule_set)
            words.add(formatter.format(value).replace("\N{SOFT HYPHEN}", ""))
    if value in MONTH_VALUES:
        words.add(icu.DateFormatSymbols(locale).getMonths()[value - 1])
    alternatives = [f"(?i:{regex.escape(word)})" for word in words]
    if value in ROMAN_VALUES:
        numeral = icu.NumberFormat.createInstance(icu.Locale("en@numbers=roman")).format(value)
        # French attaches its ordinal suffix: XIXe.
        alternatives.append(f"{numeral}e?")
    pattern = "|".join(alternatives) or "(?!)"
    return regex.compile(rf"(?<!\p{{Cased_Letter}})(?:{pattern})(?!\p{{Cased_Letter}})")
