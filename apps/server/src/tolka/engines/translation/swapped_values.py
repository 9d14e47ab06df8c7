"""Detects two numbers that were exchanged, as in "8 tablets every 2 hours"."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from decimal import Decimal
from itertools import combinations
from typing import NamedTuple

import regex

from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.numbers import NUMBER, parse_number

# Only the start of a word is compared, because its ending depends on the number.
STEM_LENGTH = 3

_COUNT_PATTERN = regex.compile(rf"(?P<number>{NUMBER})\s?(?P<word>\p{{L}}+)")

TranslateTexts = Callable[[Sequence[str]], Awaitable[Mapping[str, str]]]


class Count(NamedTuple):
    """A number and the word after it."""

    text: str
    value: Decimal
    stem: str


async def has_swapped_values(
    source: str, translation: str, pair: LanguagePair, translate_texts: TranslateTexts
) -> bool:
    """A changed order alone proves nothing, since languages order their phrases differently.

    Each count is therefore translated on its own, to find the word that belongs to its number.
    """
    source_counts = _find_counts(source, pair.source)
    if len(source_counts) < 2:
        return False
    target_counts = _find_counts(translation, pair.target)
    if [count.value for count in source_counts] == [count.value for count in target_counts]:
        return False

    outputs = await translate_texts([count.text for count in source_counts])
    expected = {(c.value, c.stem) for o in outputs.values() for c in _find_counts(o, pair.target)}
    unexpected = {(count.value, count.stem) for count in target_counts} - expected
    return any(
        {(value, other_stem), (other_value, stem)} <= unexpected
        for (value, stem), (other_value, other_stem) in combinations(expected, 2)
    )


def _find_counts(text: str, language: str) -> list[Count]:
    return [
        Count(
            match[0],
            parse_number(match["number"], language)[-1],
            match["word"][:STEM_LENGTH].casefold(),
        )
        for match in _COUNT_PATTERN.finditer(text)
    ]
