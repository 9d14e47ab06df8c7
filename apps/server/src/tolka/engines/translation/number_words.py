"""Finds numbers that a text writes without digits."""

from decimal import Decimal
from functools import lru_cache

import icu
import regex

MAX_SPELLED_VALUE = 10**9
# I is left out because it is also a word; centuries and monarchs stay below 40.
ROMAN_VALUES = range(2, 40)
MONTH_VALUES = range(1, 13)


def is_spelled_out(value: Decimal, text: str, language: str, *, allow_cardinal: bool) -> bool:
    """Whether `text` has `value` as an ordinal word, a Roman numeral or the name of a month."""
    if value != value.to_integral_value() or not 0 <= value <= MAX_SPELLED_VALUE:
        return False
    return _compile_spellings(int(value), language, allow_cardinal).search(text) is not None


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
