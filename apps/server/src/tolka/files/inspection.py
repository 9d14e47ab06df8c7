"""The blocking work that API processes do on a file: check it, price it and preview it."""

from contextlib import closing
from dataclasses import dataclass

from PIL import Image

from tolka.core.errors import NotFoundError
from tolka.files.errors import UnsupportedFileError
from tolka.files.failures import FailureCode, FileProcessingError, NoTextFoundError
from tolka.files.file_types import JPEG, PDF, PHOTO_TYPES
from tolka.files.formats.base import SizeEstimate
from tolka.files.formats.detection import detect_mime, open_document
from tolka.files.formats.pdf_pages import PDFIUM_LOCK, open_pdf, render_page
from tolka.files.formats.photo import ESTIMATED_CHARACTER_COUNT, encode_photo, load_photo
from tolka.files.limits import MAX_CHARACTER_COUNT, check_limit

PREVIEW_LONG_SIDE = 2000


@dataclass(frozen=True)
class InspectedFile:
    content: bytes
    """What is stored: a photo is upright and has no metadata."""
    mime: str
    page_count: int
    estimate: SizeEstimate
    error: FileProcessingError | None = None


def inspect_file(content: bytes, source_lang: str, target_lang: str) -> InspectedFile:
    mime = detect_mime(content)
    if mime is None:
        raise UnsupportedFileError
    try:
        if mime in PHOTO_TYPES:
            estimate = SizeEstimate(ESTIMATED_CHARACTER_COUNT, is_exact=False)
            return InspectedFile(encode_photo(load_photo(content), mime), mime, 1, estimate)
        with closing(open_document(content, mime, source_lang, target_lang)) as document:
            estimate = document.estimate_size()
        count = estimate.character_count
        check_limit(FailureCode.TOO_MUCH_CONTENT, "character count", count, MAX_CHARACTER_COUNT)
        if count == 0:
            raise NoTextFoundError
        return InspectedFile(content, mime, document.page_count, estimate)
    except FileProcessingError as error:
        return InspectedFile(content, mime, 1, SizeEstimate(1, is_exact=False), error)


def render_preview(content: bytes, mime: str, page_index: int) -> tuple[bytes, str]:
    """Return a picture of the page and its type."""
    if mime in PHOTO_TYPES and page_index == 0:
        return content, mime
    if mime == PDF:
        with PDFIUM_LOCK, closing(open_pdf(content)) as pdf:
            if page_index < len(pdf):
                page = pdf[page_index]
                pixels, _ = render_page(page, PREVIEW_LONG_SIDE / max(page.get_size()))
                return encode_photo(Image.fromarray(pixels), JPEG), JPEG
    raise NotFoundError(f"The file has no picture of page {page_index + 1}.")
