"""Checks that an amount stays in its currency: a neural engine turns "£20" into "20 euros"."""

from functools import cache

import icu
import regex

from tolka.engines.translation.addresses import ADDRESS

# A prefix names another currency, as in R$ and HK$.
CURRENCY_SIGN = r"(?:\b[A-Z]{1,2})?\$|[€£¥]"
UNAMBIGUOUS_SIGN_CODES = {"€": "EUR", "£": "GBP", "R$": "BRL", "US$": "USD"}
# These signs also stand for pesos and yuan, so a text that has one never gains its code.
SIGN_CODES = UNAMBIGUOUS_SIGN_CODES | {"$": "USD", "¥": "JPY"}
# Together they select the plural forms that a price commonly takes.
PLURAL_SAMPLES = (1, 2, 5)

# An address matches as a whole, so that a sign inside it stays.
_SIGN_PATTERN = regex.compile(f"{ADDRESS}|{CURRENCY_SIGN}")
_CURRENCY_PATTERN = regex.compile(
    rf"{CURRENCY_SIGN}|(?:{'|'.join(SIGN_CODES.values())})(?<![A-Z]{{4}})(?![A-Za-z])"
)
# Skips short words, such as "des" in "dollars des États-Unis".
_NAME_WORD_PATTERN = regex.compile(r"\p{Cased_Letter}{4,}|[\p{Lo}\p{Lm}\p{M}]+")


def contains_currencies(source: str, translation: str, target_lang: str) -> bool:
    """Whether `translation` has each currency of `source` as a sign, a code or a name."""
    return all(
        currency in _find_currencies(translation) or _is_named(currency, translation, target_lang)
        for currency in _find_currencies(source)
    )


def replace_signs_with_codes(text: str) -> str:
    """Rewrite "£20" as "GBP 20", which an engine translates in the right currency."""

    def replace_match(match: regex.Match[str]) -> str:
        if match[0] not in UNAMBIGUOUS_SIGN_CODES:
            return str(match[0])
        before = " " if text[: match.start()][-1:].isalnum() else ""
        after = " " if text[match.end() :][:1].isalnum() else ""
        return before + UNAMBIGUOUS_SIGN_CODES[match[0]] + after

    return str(_SIGN_PATTERN.sub(replace_match, text))


def _find_currencies(text: str) -> set[str]:
    """Return the ISO 4217 code of each currency, or its sign if `SIGN_CODES` lacks it."""
    return {SIGN_CODES.get(token, token) for token in _CURRENCY_PATTERN.findall(text)}


def _is_named(currency: str, text: str, language: str) -> bool:
    return currency in SIGN_CODES.values() and bool(_compile_name(currency, language).search(text))


@cache
def _compile_name(code: str, language: str) -> regex.Pattern[str]:
    """Matches any word of the currency's CLDR name in `language`."""
    formatter = icu.NumberFormatter.forSkeleton(
        f"currency/{code} unit-width-full-name precision-integer"
    ).locale(icu.Locale(language))
    names = " ".join(formatter.formatInt(amount) for amount in PLURAL_SAMPLES)
    return regex.compile(
        r"(?i)(?<!\p{Cased_Letter})\L<words>(?!\p{Cased_Letter})",
        words=_NAME_WORD_PATTERN.findall(names) or [code],
    )
