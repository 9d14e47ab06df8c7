"""Translates one open document. It knows nothing about the database or billing."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

import regex

from tolka.engines.ocr.base import OcrEngine
from tolka.engines.translation.translator import NO_ENGINE, TranslationResult
from tolka.files.failures import FailureCode, FileProcessingError, NoTextFoundError
from tolka.files.formats.base import Document, PageText
from tolka.files.split_paragraphs import SplitParagraphs
from tolka.models.files import FileJobStage
from tolka.translation.service import UserTranslator

DETECTION_SAMPLE_LENGTH = 1_000
# Larger batches keep more engine processes busy; smaller ones report progress more often.
PAGES_PER_BATCH = 10
# An engine idles while one batch is segmented and checked, unless others are in flight.
CONCURRENT_BATCH_COUNT = 3
# One batch on a large model can outlast the time after which a silent job is given up.
HEARTBEAT_INTERVAL_SECONDS = 1
# An engine copies the words that it does not know, for instance those of another language.
MAX_COPIED_RATIO = 0.85
WORD = regex.compile(r"[\p{L}\p{M}]+")


class ProgressListener(Protocol):
    """May raise to stop the work."""

    async def __call__(self, stage: FileJobStage, completed_page_count: int) -> None: ...


@dataclass(frozen=True)
class TranslatedDocument:
    content: bytes
    results: dict[str, TranslationResult]
    """By source text."""

    @property
    def engine(self) -> str:
        engines = {name for result in self.results.values() for name in result.engine.split("+")}
        return "+".join(sorted(engines - {NO_ENGINE}))


@dataclass(frozen=True)
class DocumentPipeline:
    document: Document
    ocr: OcrEngine
    translator: UserTranslator
    report_progress: ProgressListener

    async def detect_language(self, preferred: Sequence[str]) -> str:
        sample = ""
        for index in range(self.document.page_count):
            await self.report_progress(FileJobStage.READING, 0)
            page = await asyncio.to_thread(self.document.read_page, index, self.ocr, None)
            sample = "\n".join([sample, *page.paragraphs]).strip()
            if len(sample) >= DETECTION_SAMPLE_LENGTH:
                break
        if not sample:
            raise NoTextFoundError
        detection = await self.translator.detect_language(sample, preferred)
        if not detection.is_confident:
            message = "The language of the text is ambiguous."
            raise FileProcessingError(FailureCode.SOURCE_LANGUAGE_UNCLEAR, message)
        return detection.language

    async def read_pages(self, ocr_language: str | None) -> list[PageText]:
        pages = []
        for index in range(self.document.page_count):
            await self.report_progress(FileJobStage.READING, index)
            pages.append(
                await asyncio.to_thread(self.document.read_page, index, self.ocr, ocr_language)
            )
        if not any(page.paragraphs for page in pages):
            raise NoTextFoundError
        return pages

    async def translate_pages(
        self, pages: list[PageText], source_lang: str, target_lang: str
    ) -> TranslatedDocument:
        results = await self._translate_texts(pages, source_lang, target_lang)
        translations = {text: result.text for text, result in results.items()}
        if await asyncio.to_thread(measure_copied_ratio, translations) > MAX_COPIED_RATIO:
            message = f"The engine left the text unchanged from {source_lang} to {target_lang}."
            raise FileProcessingError(FailureCode.NOT_TRANSLATED, message)
        for index in range(len(pages)):
            await self.report_progress(FileJobStage.WRITING, index)
            await asyncio.to_thread(self.document.write_page, index, translations)
        return TranslatedDocument(await asyncio.to_thread(self.document.save), results)

    async def _translate_texts(
        self, pages: list[PageText], source_lang: str, target_lang: str
    ) -> dict[str, TranslationResult]:
        semaphore = asyncio.Semaphore(CONCURRENT_BATCH_COUNT)
        split_paragraphs = SplitParagraphs(pages)

        async def translate_batch(batch: list[PageText]) -> dict[str, TranslationResult]:
            texts = [text for page in batch for text in page.paragraphs + page.fragments]
            sources = [split_paragraphs.get_whole_text(text) for text in texts]
            async with semaphore:
                results = await self.translator.translate_batch(sources, source_lang, target_lang)
            return {
                text: split_paragraphs.get_part(text, result)
                for text, result in zip(texts, results, strict=True)
            }

        tasks = {
            start: asyncio.create_task(translate_batch(pages[start : start + PAGES_PER_BATCH]))
            for start in range(0, len(pages), PAGES_PER_BATCH)
        }
        all_results: dict[str, TranslationResult] = {}
        try:
            for start, task in tasks.items():
                while not task.done():
                    await self.report_progress(FileJobStage.TRANSLATING, start)
                    await asyncio.wait([task], timeout=HEARTBEAT_INTERVAL_SECONDS)
                all_results |= task.result()
        finally:
            for task in tasks.values():
                task.cancel()
        return all_results


def measure_copied_ratio(translations: dict[str, str]) -> float:
    """Return the share of the translations' letters that are in words of their source."""
    copied_count = letter_count = 0
    for source, translation in translations.items():
        source_words = set(WORD.findall(source.lower()))
        for word in WORD.findall(translation.lower()):
            letter_count += len(word)
            copied_count += len(word) if word in source_words else 0
    return copied_count / letter_count if letter_count else 1
