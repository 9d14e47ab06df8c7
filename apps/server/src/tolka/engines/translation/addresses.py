"""URLs, email addresses, handles and phone numbers, which a translation must copy exactly."""

from collections import Counter

import regex

_URL_CHARACTER = r"[^\s<>\"“”«»()\u3000-\u303f\uff00-\uffef]"
_URL_TAIL = rf"(?:{_URL_CHARACTER}|\({_URL_CHARACTER}*\))+(?<![.,;:!?'’\]])"
_ADDRESS_CHARACTER = r"[\p{Latin}\d._%+'-]"
ADDRESS = (
    rf"(?i:(?:https?://|ftp://|www\.){_URL_TAIL})"
    rf"|(?<!{_ADDRESS_CHARACTER}){_ADDRESS_CHARACTER}++@[\p{{Latin}}\d-]+(?:\.[\p{{Latin}}\d-]+)+"
    rf"|(?<![\w.-])(?:[a-zA-Z\d-]++\.)+(?:com|org|net|edu|gov|io|app|info)\b(?:/{_URL_TAIL})?"
    r"|(?<![\w@])@[a-zA-Z\d_]+\b"
    # The leading + or 0 tells the groups of a phone number from the thousands of "555 111".
    r"|(?<![\w.,:])[+0]\d+(?: \d{2,4}){2,}(?![.,:]?\d)"
)
_ADDRESS_PATTERN = regex.compile(ADDRESS)
# Every address matches it and most sentences do not, which spares them the slow pattern.
_PREFILTER_PATTERN = regex.compile(r"@|://|\.\S|[+0]\d+ \d")


def find_addresses(text: str) -> list[regex.Match[str]]:
    return list(_ADDRESS_PATTERN.finditer(text)) if _PREFILTER_PATTERN.search(text) else []


def replace_addresses(text: str, replacement: str) -> str:
    return str(_ADDRESS_PATTERN.sub(replacement, text)) if _PREFILTER_PATTERN.search(text) else text


def contains_addresses(source: str, translation: str) -> bool:
    expected = _count_addresses(source)
    return not expected or expected <= _count_addresses(translation)


def _count_addresses(text: str) -> Counter[str]:
    return Counter(match[0] for match in find_addresses(text))
