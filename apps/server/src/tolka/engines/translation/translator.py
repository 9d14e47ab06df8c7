"""The one translation function: segment, protect literals, route, translate, restore."""

import asyncio
import unicodedata
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field

from tolka.engines.translation.base import (
    LanguagePair,
    NoApprovedEngineError,
    TranslationEngine,
    UnsupportedPairError,
)
from tolka.engines.translation.failover import FailoverRoute
from tolka.engines.translation.protection import SentenceTranslation, translate_with_protection
from tolka.engines.translation.router import Router
from tolka.engines.translation.segmentation import Span, segment_text

# Both bound the time for which one request occupies the event loop.
MAX_INLINE_CHARACTER_COUNT = 10_000
SENTENCE_BATCH_SIZE = 128

NO_ENGINE = "none"
UNSPACED_LANGUAGES = {"ja", "zh-Hans", "zh-Hant"}


@dataclass(frozen=True)
class TranslationOptions:
    # Source terms, matched as whole words in any case, and their fixed translations.
    glossary: Mapping[str, str] = field(default_factory=dict)
    approved_only: bool = False


DEFAULT_OPTIONS = TranslationOptions()


@dataclass(frozen=True)
class TranslationResult:
    text: str
    # The names of the engines used, joined by "+", or `NO_ENGINE` if the text has no words.
    engine: str
    values_preserved: bool


class Translator:
    def __init__(
        self, engines: Sequence[TranslationEngine], approved_engine_names: Collection[str] = ()
    ) -> None:
        self.engines = engines
        self._router = Router(engines)
        self._approved_router = Router(e for e in engines if e.name in approved_engine_names)

    def get_router(self, options: TranslationOptions = DEFAULT_OPTIONS) -> Router:
        return self._approved_router if options.approved_only else self._router

    def supports(
        self, source_lang: str, target_lang: str, options: TranslationOptions = DEFAULT_OPTIONS
    ) -> bool:
        pair = LanguagePair(source_lang, target_lang)
        return source_lang == target_lang or self.get_router(options).find_route(pair) is not None

    def ensure_supported(
        self, source_lang: str, target_lang: str, options: TranslationOptions = DEFAULT_OPTIONS
    ) -> None:
        if self.supports(source_lang, target_lang, options):
            return
        if self.supports(source_lang, target_lang):
            raise NoApprovedEngineError(f"No approved engine for {source_lang} to {target_lang}")
        raise UnsupportedPairError(f"No installed engine for {source_lang} to {target_lang}")

    async def translate(
        self,
        text: str,
        source_lang: str,
        target_lang: str,
        options: TranslationOptions = DEFAULT_OPTIONS,
    ) -> TranslationResult:
        [result] = await self.translate_batch([text], source_lang, target_lang, options)
        return result

    async def translate_batch(
        self,
        texts: Sequence[str],
        source_lang: str,
        target_lang: str,
        options: TranslationOptions = DEFAULT_OPTIONS,
    ) -> list[TranslationResult]:
        """Translate texts of any length, keeping the line structure of each."""
        if source_lang == target_lang:
            return [TranslationResult(text, NO_ENGINE, values_preserved=True) for text in texts]
        self.ensure_supported(source_lang, target_lang, options)
        pair = LanguagePair(source_lang, target_lang)
        route = FailoverRoute(self.get_router(options), pair)

        span_lists = await _segment_texts(texts, source_lang)
        sentences = list({s.text: None for spans in span_lists for s in spans if s.is_sentence})
        translations: dict[str, SentenceTranslation] = {}
        for start in range(0, len(sentences), SENTENCE_BATCH_SIZE):
            batch = sentences[start : start + SENTENCE_BATCH_SIZE]
            translations |= await translate_with_protection(
                batch, pair, options.glossary, route.translate_sentences
            )

        engine = "+".join(route.engine_names) or NO_ENGINE
        return [
            TranslationResult(
                _join_spans(spans, translations, pair),
                engine,
                all(translations[s.text].values_preserved for s in spans if s.is_sentence),
            )
            for spans in span_lists
        ]

    async def close(self) -> None:
        for engine in self.engines:
            await engine.close()


async def _segment_texts(texts: Sequence[str], language: str) -> list[list[Span]]:
    def segment_all() -> list[list[Span]]:
        # macOS writes an accent as a separate character, at which an engine splits the word.
        return [segment_text(unicodedata.normalize("NFC", text), language) for text in texts]

    if sum(map(len, texts)) <= MAX_INLINE_CHARACTER_COUNT:
        return segment_all()
    return await asyncio.to_thread(segment_all)


def _join_spans(
    spans: list[Span], translations: Mapping[str, SentenceTranslation], pair: LanguagePair
) -> str:
    needs_spaces = pair.source in UNSPACED_LANGUAGES and pair.target not in UNSPACED_LANGUAGES
    parts = []
    for index, span in enumerate(spans):
        if needs_spaces and index > 0 and span.is_sentence and spans[index - 1].is_sentence:
            parts.append(" ")
        parts.append(translations[span.text].text if span.is_sentence else span.text)
    return "".join(parts)
