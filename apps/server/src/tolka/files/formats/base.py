from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Protocol, TypeVar

from tolka.engines.ocr.base import OcrEngine
from tolka.files.failures import FailureCode, FileProcessingError

# DOCX and TXT have no fixed pages, so their text is divided into pages of about this length.
CHARACTERS_PER_PAGE = 3_000
TRANSLATION_KEYWORD = "Machine translation"

Translations = Mapping[str, str]
Item = TypeVar("Item")


@dataclass(frozen=True)
class PageText:
    paragraphs: list[str]
    """In reading order. The job is charged for these."""
    fragments: list[str] = field(default_factory=list)
    """Further text whose translation the format needs to place the paragraphs' translations."""
    continuations: dict[str, str] = field(default_factory=dict)
    """Maps a paragraph to the one that it continues, from the previous column or page."""


@dataclass(frozen=True)
class SizeEstimate:
    character_count: int
    is_exact: bool
    """False when the count depends on OCR."""


class Document(Protocol):
    """An open file. Read each page, write each page, then save. Every method blocks."""

    @property
    def page_count(self) -> int: ...

    def estimate_size(self) -> SizeEstimate:
        """Count the characters without running OCR."""

    def read_page(self, index: int, ocr: OcrEngine, language: str | None) -> PageText:
        """Extract a page's text. `language` is None while the source language is unknown."""

    def write_page(self, index: int, translations: Translations) -> None: ...

    def save(self) -> bytes: ...

    def close(self) -> None: ...


def check_ocr_language(ocr: OcrEngine, language: str | None) -> None:
    if not ocr.languages or (language is not None and language not in ocr.languages):
        message = f"No OCR model is installed for the language {language or 'auto'}."
        raise FileProcessingError(FailureCode.OCR_UNAVAILABLE, message)


def add_translation_keyword(keywords: str) -> str:
    """Return the Keywords property for an output, given that of its source."""
    if TRANSLATION_KEYWORD in keywords:
        return keywords
    return f"{TRANSLATION_KEYWORD}; {keywords}" if keywords else TRANSLATION_KEYWORD


def split_into_pages(items: list[Item], get_length: Callable[[Item], int]) -> list[list[Item]]:
    pages: list[list[Item]] = [[]]
    character_count = 0
    for item in items:
        if character_count >= len(pages) * CHARACTERS_PER_PAGE:
            pages.append([])
        pages[-1].append(item)
        character_count += get_length(item)
    return pages
