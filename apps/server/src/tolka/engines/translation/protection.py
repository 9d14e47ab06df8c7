"""Translates sentences with increasing protection until their literals and values survive."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple

from tolka.engines.translation.addresses import contains_addresses, replace_addresses
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.currencies import contains_currencies, replace_signs_with_codes
from tolka.engines.translation.literals import PLACEHOLDER_PATTERN, LiteralMasker, MaskedSentence
from tolka.engines.translation.swapped_values import has_swapped_values
from tolka.engines.translation.values import contains_value, has_same_values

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

    An engine inflects and orders words by the numbers that it sees, so each attempt hides as little
    as it can, and takes only the sentences that the earlier ones failed.
    """
    batch = _Batch(pair, LiteralMasker(pair, glossary), translate)
    pending = list(sentences)
    for mask_sentence in (
        batch.mask_literals,
        batch.replace_lost_currency_signs,
        batch.mask_lost_values,
        batch.mask_all_values,
    ):
        masked_sentences = {sentence: mask_sentence(sentence) for sentence in pending}
        pending = await batch.attempt_translation(masked_sentences)
    for sentence in pending:
        await batch.recover_lost_placeholders(sentence)
    return batch.results


class _Batch:
    def __init__(
        self, pair: LanguagePair, masker: LiteralMasker, translate: TranslateSentences
    ) -> None:
        self.results: dict[str, SentenceTranslation] = {}
        self._pair = pair
        self._masker = masker
        self._translate = translate
        self._outputs: dict[str, str] = {}

    def mask_literals(self, sentence: str) -> MaskedSentence:
        return self._masker.mask_sentence(sentence, values=[])

    def replace_lost_currency_signs(self, sentence: str) -> MaskedSentence:
        masked = self.mask_literals(sentence)
        if contains_currencies(masked.text, self._outputs[masked.text], self._pair.target):
            return masked
        return replace(masked, text=replace_signs_with_codes(masked.text))

    def mask_lost_values(self, sentence: str) -> MaskedSentence:
        first_output = self._outputs[self.mask_literals(sentence).text]
        lost_values = [
            value
            for value in self._masker.find_values(sentence)
            if not contains_addresses(value, first_output)
            or not contains_value(
                _remove_literals(value), _remove_literals(first_output), self._pair
            )
        ]
        return self._masker.mask_sentence(sentence, lost_values)

    def mask_all_values(self, sentence: str) -> MaskedSentence:
        return self._masker.mask_sentence(sentence, self._masker.find_values(sentence))

    async def attempt_translation(self, sentences: Mapping[str, MaskedSentence]) -> list[str]:
        """Return the sentences that still lack a result with their values preserved."""
        outputs = await self._translate_texts([masked.text for masked in sentences.values()])
        for sentence, masked in sentences.items():
            if masked.has_all_placeholders(outputs[masked.text]):
                await self._store_result(sentence, masked, outputs[masked.text])
        return [
            sentence
            for sentence in sentences
            if not (sentence in self.results and self.results[sentence].values_preserved)
        ]

    async def recover_lost_placeholders(self, sentence: str) -> None:
        """If the last attempt lost a placeholder, translate each fragment between them alone."""
        masked = self.mask_all_values(sentence)
        if masked.has_all_placeholders(self._outputs[masked.text]):
            return
        parts = PLACEHOLDER_PATTERN.split(masked.text)
        outputs = await self._translate_texts([fragment.strip() for fragment in parts[::2]])
        parts[::2] = [
            fragment.replace(fragment.strip(), _remove_placeholders(outputs[fragment.strip()]), 1)
            for fragment in parts[::2]
        ]
        parts[1::2] = [f"X{index}X" for index in parts[1::2]]
        await self._store_result(sentence, masked, "".join(parts))

    async def _store_result(self, sentence: str, masked: MaskedSentence, output: str) -> None:
        text = masked.restore_literals(output)
        values_preserved = (
            contains_addresses(masked.text, output)
            and has_same_values(_remove_literals(masked.text), _remove_literals(output), self._pair)
            and not await has_swapped_values(sentence, text, self._pair, self._translate_texts)
        )
        self.results[sentence] = SentenceTranslation(text, values_preserved)

    async def _translate_texts(self, texts: Sequence[str]) -> dict[str, str]:
        """The engine receives each text once. A text without words maps to itself."""
        inputs = [
            text for text in dict.fromkeys(texts) if text not in self._outputs and _has_words(text)
        ]
        self._outputs.update(zip(inputs, await self._translate(inputs), strict=True))
        return {text: self._outputs.setdefault(text, text) for text in texts}


def _remove_placeholders(text: str) -> str:
    # An ellipsis, unlike a space, keeps the digits on either side from reading as one number.
    return str(PLACEHOLDER_PATTERN.sub("…", text))


def _remove_literals(text: str) -> str:
    return _remove_placeholders(replace_addresses(text, "…"))


def _has_words(text: str) -> bool:
    return any(character.isalpha() for character in _remove_literals(text))
