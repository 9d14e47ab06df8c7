"""Splits text into sentences for an engine, and the layout that goes around them."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

import regex
import sentencex

from tolka.engines.translation.addresses import ADDRESS, find_addresses
from tolka.engines.translation.literals import EMOJI

# Neural models drop words from inputs much longer than the sentences they were trained on.
MAX_SENTENCE_LENGTH = 500

# Control characters include line ends, tabs and NUL, none of which may reach an engine.
_LINE_PATTERN = regex.compile(r"([\p{Cc}\u2028\u2029\ufeff\ufffe\uffff]+)")
_LIST_MARKER_PATTERN = regex.compile(r"\s*(?:(?:[-*+•◦▪‣–—>]|#{1,6}|\d{1,2}[.)]|[a-z]\))\s+)?")
_MARGIN_PATTERN = regex.compile(rf"(?:\s|{EMOJI})*")
_LAST_BREAK_PATTERNS = [regex.compile(r"(?r)[,;:]\s|[，、；！？]"), regex.compile(r"(?r)\s")]
_GRAPHEME_PATTERN = regex.compile(r"\X")


class Span(NamedTuple):
    text: str
    is_sentence: bool


def segment_text(text: str, language: str) -> list[Span]:
    """Return spans whose concatenation is `text`."""
    spans = []
    for index, line in enumerate(_LINE_PATTERN.split(text)):
        is_separator = index % 2 == 1
        content_start = len(line) if is_separator else _LIST_MARKER_PATTERN.match(line).end()
        spans.append(Span(line[:content_start], is_sentence=False))
        for sentence in _split_sentences(line[content_start:], language):
            spans += _split_margins(sentence)
    return [span for span in spans if span.text]


def _split_sentences(line: str, language: str) -> Iterator[str]:
    if not line:
        return
    boundaries = sentencex.get_sentence_boundaries(language.partition("-")[0], line)
    offsets = {boundary["end_index"] for boundary in boundaries}
    # A full stop with no space after it belongs to its word, as in the Portuguese ordinal 25.º.
    offsets = {offset for offset in offsets if line[offset - 1 : offset] != "."}
    for address in find_addresses(line):
        offsets.difference_update(range(address.start() + 1, address.end()))
    for start, end in pairwise(sorted({0, *offsets, len(line)})):
        yield from _split_long_sentence(line[start:end])


def _split_long_sentence(sentence: str) -> Iterator[str]:
    """Cut at the last clause boundary within the limit, or else at the last space."""
    while len(sentence) > MAX_SENTENCE_LENGTH:
        matches = (p.search(sentence, 0, MAX_SENTENCE_LENGTH) for p in _LAST_BREAK_PATTERNS)
        offset = next((match.end() for match in matches if match), MAX_SENTENCE_LENGTH)
        if address := regex.match(ADDRESS, sentence):
            offset = max(offset, address.end())
        yield sentence[:offset]
        sentence = sentence[offset:]
    yield sentence


def _split_margins(sentence: str) -> list[Span]:
    """Keep leading and trailing spaces and emoji out of the sentence."""
    start = _MARGIN_PATTERN.match(sentence).end()
    content = sentence[start:].rstrip()
    if not content.isascii():
        graphemes = _GRAPHEME_PATTERN.findall(content)
        while graphemes and _MARGIN_PATTERN.fullmatch(graphemes[-1]):
            graphemes.pop()
        content = "".join(graphemes)
    return [
        Span(sentence[:start], is_sentence=False),
        Span(content, is_sentence=True),
        Span(sentence[start + len(content) :], is_sentence=False),
    ]
