from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass

import charset_normalizer
import regex

from tolka.engines.ocr.base import OcrEngine
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.base import PageText, SizeEstimate, Translations, split_into_pages
from tolka.files.limits import MAX_CHARACTER_COUNT, check_limit
from tolka.files.scripts import (
    FINISHED_SENTENCE,
    LIST_MARKER,
    UNCASED_START,
    UNFINISHED_SENTENCE,
    needs_translation,
    split_proportionally,
)

# Groups: indentation, content, trailing whitespace with the line ending.
LINE = regex.compile(r"([^\S\r\n]*)((?:[^\r\n]*\S)?)([^\S\r\n]*(?:\r\n|\r|\n|\Z))")
MIN_WRAPPED_LINE_LENGTH = 50
UNICODE_ENCODINGS = ("ascii", "utf_8", "utf_16", "utf_32")
# Any even number of bytes decodes as these, so they need the zero byte of a space or line end.
UNMARKED_UTF_16_ENCODINGS = ("utf_16_le", "utf_16_be")
# Western and Central European code pages look alike, so the language narrows the candidates.
DEFAULT_CODE_PAGES = ("cp1252", "cp1251", "cp1256", "cp932", "gb18030", "big5", "cp949")
CODE_PAGE_BY_LANGUAGE = {
    **dict.fromkeys(("ca", "da", "de", "en", "es", "eu", "fi", "fr", "gl", "is"), "cp1252"),
    **dict.fromkeys(("it", "nb", "nl", "pt", "sv"), "cp1252"),
    **dict.fromkeys(("bs", "cs", "hr", "hu", "pl", "ro", "sk", "sl", "sr-Latn"), "cp1250"),
    **dict.fromkeys(("et", "lt", "lv"), "cp1257"),
    **{"el": "cp1253", "tr": "cp1254", "he": "cp1255", "th": "cp874", "ja": "cp932"},
}


@dataclass
class Line:
    indentation: str
    content: str
    ending: str


def decode_text(content: bytes, language: str | None) -> str | None:
    """Return the text, or None if `content` is not text."""
    code_page = CODE_PAGE_BY_LANGUAGE.get(language or "")
    encodings = [*UNICODE_ENCODINGS, *([code_page] if code_page else DEFAULT_CODE_PAGES)]
    if b"\0" in content:
        encodings += UNMARKED_UTF_16_ENCODINGS
    match = charset_normalizer.from_bytes(content, cp_isolation=encodings).best()
    return None if match is None else str(match)


def group_wrapped_lines(lines: list[Line]) -> list[list[Line]]:
    """Group the lines of each paragraph that an editor wrapped in the middle of a sentence."""
    # Built from the end, since a line without letter case depends on how its paragraph ends.
    groups: deque[deque[Line]] = deque()
    for line in reversed(lines):
        if groups and is_wrapped_onto(line, groups[0]):
            groups[0].appendleft(line)
        else:
            groups.appendleft(deque([line]))
    return [list(group) for group in groups if needs_translation(join_lines(group))]


def is_wrapped_onto(line: Line, next_lines: Sequence[Line]) -> bool:
    start, end = next_lines[0].content, next_lines[-1].content
    if len(line.content) < MIN_WRAPPED_LINE_LENGTH or LIST_MARKER.match(start):
        return False
    if UNCASED_START.match(start):
        return bool(UNFINISHED_SENTENCE.search(line.content) and FINISHED_SENTENCE.search(end))
    return start[:1].islower()


def join_lines(paragraph: Sequence[Line]) -> str:
    return " ".join(line.content for line in paragraph)


class PlainTextDocument:
    """Keeps indentation, blank lines and line endings. The output is always UTF-8."""

    def __init__(self, content: bytes, language: str | None) -> None:
        text = decode_text(content, language)
        if text is None:
            message = f"The file is not in an encoding of the language {language}."
            raise FileProcessingError(FailureCode.NOT_TRANSLATED, message)
        check_limit(FailureCode.TOO_MUCH_CONTENT, "character count", len(text), MAX_CHARACTER_COUNT)
        self._lines = [Line(*match.groups()) for match in LINE.finditer(text)]
        paragraphs = group_wrapped_lines(self._lines)
        self._pages = split_into_pages(paragraphs, lambda paragraph: len(join_lines(paragraph)))
        self.page_count = len(self._pages)

    def estimate_size(self) -> SizeEstimate:
        lengths = (len(join_lines(paragraph)) for page in self._pages for paragraph in page)
        return SizeEstimate(sum(lengths), is_exact=True)

    def read_page(self, index: int, ocr: OcrEngine, language: str | None) -> PageText:
        return PageText([join_lines(paragraph) for paragraph in self._pages[index]])

    def write_page(self, index: int, translations: Translations) -> None:
        for paragraph in self._pages[index]:
            weights = [len(line.content) for line in paragraph]
            parts = split_proportionally(translations[join_lines(paragraph)], weights)
            for line, part in zip(paragraph, parts, strict=True):
                line.content = part.strip()

    def save(self) -> bytes:
        return "".join(
            line.indentation + line.content + line.ending for line in self._lines
        ).encode()

    def close(self) -> None:
        pass
