"""Replaces the parts of a sentence that an engine must not change with placeholders."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import lru_cache

import regex

from tolka.engines.translation.addresses import ADDRESS, find_addresses
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.currencies import CURRENCY_SIGN
from tolka.engines.translation.numbers import NUMBER, localize_numbers
from tolka.engines.translation.values import MINUS, SYMBOL, UNIT

# \X takes the whole grapheme cluster: skin tones, flags and joined sequences.
EMOJI = r"(?=[\p{Extended_Pictographic}\p{Regional_Indicator}]|[\d#*]\ufe0f?\u20e3)\X"
# Engines copy this shape like a product code; they drop or translate brackets and symbols.
PLACEHOLDER_PATTERN = regex.compile(r"(?i)X(\d{1,4})X")

_LITERAL = rf"(?:{EMOJI})+|[xX]\d{{1,4}}[xX]"
# Attached letters stay with their number: 19th, 2.8bn, 89.º.
_SUFFIX = rf"\s?{UNIT}|\.?[ºª]|[a-zA-Z]{{1,3}}\b"
_QUANTITY = rf"(?:{MINUS})?(?:{CURRENCY_SIGN})?{NUMBER}(?:[:/h–-]{NUMBER})*(?:{_SUFFIX})?"
_CHEMICAL_FORMULA = r"\b[A-Z][a-zA-Z]{0,3}(?:[₀-₉]+[a-zA-Z]{0,3})+"
_VALUE = rf"{_QUANTITY}|{_CHEMICAL_FORMULA}|{CURRENCY_SIGN}|(?:{SYMBOL})+"
# Scripts that attach words or particles without a space have no word boundary to test.
_WORD_CHARACTER = (
    r"[\w--[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}ー]]"
)
_TERM = rf"(?<!{_WORD_CHARACTER})(?i:\L<terms>)(?!{_WORD_CHARACTER})"
_WORD_CHARACTER_PATTERN = regex.compile(_WORD_CHARACTER, regex.V1)
_VALUE_GROUPS = ("address", "value")


@dataclass(frozen=True)
class Literal:
    text: str
    # Whether masking added a space on that side, to keep the placeholder a word of its own.
    is_padded_before: bool
    is_padded_after: bool


@dataclass(frozen=True)
class MaskedSentence:
    text: str
    literals: list[Literal]

    def has_all_placeholders(self, translation: str) -> bool:
        indexes = sorted(int(index) for index in PLACEHOLDER_PATTERN.findall(translation))
        return indexes == list(range(1, len(self.literals) + 1))

    def restore_literals(self, translation: str) -> str:
        """`translation` must satisfy `has_all_placeholders`."""
        restored, *parts = PLACEHOLDER_PATTERN.split(translation)
        for index, following_text in zip(parts[::2], parts[1::2], strict=True):
            literal = self.literals[int(index) - 1]
            if literal.is_padded_before:
                restored = restored.removesuffix(" ")
            if literal.is_padded_after:
                following_text = following_text.removeprefix(" ")
            restored += literal.text + following_text
        return str(restored)


class LiteralMasker:
    def __init__(self, pair: LanguagePair, glossary: Mapping[str, str]) -> None:
        self._pair = pair
        self._terms = frozenset(glossary)
        self._glossary = {term.casefold(): translation for term, translation in glossary.items()}

    def find_values(self, sentence: str) -> list[str]:
        """Return the addresses, and the quantities and symbols outside glossary terms."""
        matches = _compile_pattern(self._terms, include_values=True).finditer(sentence)
        return [match[0] for match in matches if match.lastgroup in _VALUE_GROUPS]

    def mask_sentence(self, sentence: str, values: Collection[str]) -> MaskedSentence:
        """Mask emoji, glossary terms and `values`, which are results of `find_values`."""
        literals: list[Literal] = []

        def replace_match(match: regex.Match[str]) -> str:
            if match.lastgroup in _VALUE_GROUPS and match[0] not in values:
                return str(match[0])
            is_padded = match.lastgroup != "term"
            literal = Literal(
                text=self._get_target_text(match),
                is_padded_before=is_padded and _is_word_character(sentence[: match.start()][-1:]),
                is_padded_after=is_padded and _is_word_character(sentence[match.end() :][:1]),
            )
            literals.append(literal)
            before, after = " " * literal.is_padded_before, " " * literal.is_padded_after
            return f"{before}X{len(literals)}X{after}"

        # Addresses and values are slow to match, and most sentences need neither.
        include_values = bool(values or find_addresses(sentence))
        pattern = _compile_pattern(self._terms, include_values=include_values)
        return MaskedSentence(pattern.sub(replace_match, sentence), literals)

    def _get_target_text(self, match: regex.Match[str]) -> str:
        text: str = match[0]
        if match.lastgroup == "term":
            return self._glossary.get(text.casefold(), text)
        if match.lastgroup == "value":
            return localize_numbers(text, *self._pair)
        return text


def _is_word_character(character: str) -> bool:
    return character.isalnum() and _WORD_CHARACTER_PATTERN.match(character) is not None


@lru_cache(maxsize=256)
def _compile_pattern(terms: frozenset[str], *, include_values: bool) -> regex.Pattern[str]:
    pattern = f"(?P<literal>{_LITERAL})"
    if terms:
        pattern += f"|(?P<term>{_TERM})"
    if include_values:
        pattern = f"(?P<address>{ADDRESS})|{pattern}|(?P<value>{_VALUE})"
    return regex.compile(pattern, regex.V1, terms=terms, ignore_unused=True, cache_pattern=False)
