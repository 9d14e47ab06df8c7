"""Translates sentences with increasing protection until their literals and values survive."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from functools import partial
from typing import NamedTuple

from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.literals import PLACEHOLDER_PATTERN, LiteralMasker, MaskedSentence
from tolka.engines.translation.swapped_values import has_swapped_values
from tolka.engines.translation.values import has_same_values

TranslateSentences = Callable[[Sequence[str]], Awaitable[list[str]]]


class SentenceTranslation(NamedTuple):
    text: str
    values_preserved: bool


async def translate_with_protection(
    sentences: Sequence[str],
    pair: LanguagePair,
    glossary: Mapping[str, str],
    translate: TranslateSentences,
) -> dict[str, SentenceTranslation]:
    """Return the translation of each sentence, keyed by the sentence.

    Numbers are visible to the engine at first, because it inflects words by them. A sentence whose
    values change is retried with them masked. If the engine then loses a placeholder, the text
    between the placeholders is translated piece by piece.
    """
    masker = LiteralMasker(pair, glossary)
    results: dict[str, SentenceTranslation] = {}
    pending = list(sentences)
    for include_values in (False, True):
        masked = {s: masker.mask_sentence(s, include_values=include_values) for s in pending}
        outputs = await _translate_texts([item.text for item in masked.values()], translate)
        for sentence, item in masked.items():
            if item.has_all_placeholders(outputs[item.text]):
                results[sentence] = await _build_result(
                    sentence, item, outputs[item.text], pair, translate
                )
        pending = [s for s in pending if s not in results or not results[s].values_preserved]

    for sentence in pending:
        item = masked[sentence]
        if not item.has_all_placeholders(outputs[item.text]):
            output = await _translate_between_placeholders(item.text, translate)
            results[sentence] = await _build_result(sentence, item, output, pair, translate)
    return results


async def _translate_texts(texts: Sequence[str], translate: TranslateSentences) -> dict[str, str]:
    """Map each text to its translation. A text without words maps to itself."""
    inputs = [text for text in dict.fromkeys(texts) if _has_words(text)]
    return {text: text for text in texts} | dict(zip(inputs, await translate(inputs), strict=True))


async def _translate_between_placeholders(text: str, translate: TranslateSentences) -> str:
    parts = PLACEHOLDER_PATTERN.split(text)
    outputs = await _translate_texts([fragment.strip() for fragment in parts[::2]], translate)
    parts[::2] = [
        fragment.replace(fragment.strip(), _remove_placeholders(outputs[fragment.strip()]), 1)
        for fragment in parts[::2]
    ]
    parts[1::2] = [f"X{index}X" for index in parts[1::2]]
    return "".join(parts)


async def _build_result(
    sentence: str,
    item: MaskedSentence,
    output: str,
    pair: LanguagePair,
    translate: TranslateSentences,
) -> SentenceTranslation:
    text = item.restore_literals(output)
    if not has_same_values(_remove_placeholders(item.text), _remove_placeholders(output), pair):
        return SentenceTranslation(text, values_preserved=False)
    translate_texts = partial(_translate_texts, translate=translate)
    is_swapped = await has_swapped_values(sentence, text, pair, translate_texts)
    return SentenceTranslation(text, values_preserved=not is_swapped)


def _remove_placeholders(text: str) -> str:
    # An ellipsis, unlike a space, keeps the digits on either side from reading as one number.
    return str(PLACEHOLDER_PATTERN.sub("…", text))


def _has_words(text: str) -> bool:
    return any(character.isalpha() for character in _remove_placeholders(text))
