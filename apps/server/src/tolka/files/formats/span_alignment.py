"""Distributes a translated sentence over the differently styled spans of its source."""

from dataclasses import dataclass
from difflib import SequenceMatcher
from itertools import accumulate

import regex

from tolka.files.formats.base import Translations
from tolka.files.scripts import UNSPACED, split_proportionally

WORD = regex.compile(rf"(?=[{UNSPACED}])\X|[^\W{UNSPACED}]+")
MIN_SIMILARITY = 0.7
# From this length, a span covers about the same share of the translation as of the source.
LONG_SPAN_WORD_COUNT = 5


@dataclass(frozen=True)
class Span:
    text: str
    is_styled: bool
    """False for the sentence's prevailing style."""
    is_required: bool = False
    """True for a link or field, which must keep some text."""


@dataclass(frozen=True)
class Piece:
    text: str
    span_index: int
    """The span that holds the text, or that the text follows if `is_inserted`. May be -1."""
    is_inserted: bool = False
    """True for text in the prevailing style at a position that had none."""


def align_spans(spans: list[Span], translation: str, fragments: Translations) -> list[Piece]:
    """Return pieces that concatenate to `translation`, in the order of their spans.

    `fragments` holds the translation of each styled span on its own. A span keeps its style on the
    words of `translation` that match that fragment. Short emphasis with no match is dropped, since
    stressing another word would change the meaning.
    """
    estimates = split_proportionally(translation, [len(span.text) for span in spans])
    estimate_ends = list(accumulate(len(estimate) for estimate in estimates))
    pieces: list[Piece] = []
    position, previous_index = 0, -1
    for index, span in enumerate(spans):
        if not span.is_styled:
            continue
        source = span.text.strip()
        expected_end = estimate_ends[index]
        expected_start = max(expected_end - len(estimates[index]), position)
        match = find_phrase(translation, fragments.get(source, source), position, expected_start)
        if match is None and (
            span.is_required or len(WORD.findall(source)) >= LONG_SPAN_WORD_COUNT
        ):
            next_word = WORD.search(translation, expected_start)
            end = max(len(translation[:expected_end].rstrip()), next_word.end() if next_word else 0)
            match = expected_start, max(end, expected_start)
        if match is None:
            continue
        start, end = match
        pieces += fill_gap(spans, previous_index, index, translation[position:start])
        pieces.append(Piece(translation[start:end], index))
        position, previous_index = end, index
    return pieces + fill_gap(spans, previous_index, len(spans), translation[position:])


def fill_gap(spans: list[Span], after_index: int, before_index: int, text: str) -> list[Piece]:
    """Share `text` among the unstyled spans between two indexes."""
    if not text:
        return []
    indexes = [i for i in range(after_index + 1, before_index) if not spans[i].is_styled]
    if not indexes:
        return [Piece(text, after_index, is_inserted=True)]
    parts = split_proportionally(text, [len(spans[index].text) for index in indexes])
    # A footnote mark between two spans follows its word directly, so the space moves on.
    for index in range(len(parts) - 1):
        trimmed = parts[index].rstrip()
        parts[index + 1] = parts[index][len(trimmed) :] + parts[index + 1]
        parts[index] = trimmed
    return [Piece(part, index) for part, index in zip(parts, indexes, strict=True)]


def find_phrase(text: str, phrase: str, start: int, expected_start: int) -> tuple[int, int] | None:
    """Find the words from `start` on that best match `phrase`, allowing for inflection."""
    phrase = phrase.strip()
    if not phrase:
        return None
    literal = regex.compile(
        rf"(?<![^\W{UNSPACED}](?=\w)){regex.escape(phrase)}(?!(?<=\w)[^\W{UNSPACED}])",
        regex.IGNORECASE,
    )
    exact_matches: list[tuple[int, int]] = [match.span() for match in literal.finditer(text, start)]
    if exact_matches:
        return min(exact_matches, key=lambda match: abs(match[0] - expected_start))

    words = [match.span() for match in WORD.finditer(text, start)]
    word_count = len(WORD.findall(phrase))
    if not 0 < word_count < 2 * LONG_SPAN_WORD_COUNT:
        return None
    matcher = SequenceMatcher(b=phrase.lower(), autojunk=False)
    best_match, best_similarity = None, MIN_SIMILARITY
    for (window_start, _), (_, window_end) in zip(words, words[word_count - 1 :], strict=False):
        matcher.set_seq1(text[window_start:window_end].lower())
        if matcher.quick_ratio() > best_similarity and matcher.ratio() > best_similarity:
            best_match, best_similarity = (window_start, window_end), matcher.ratio()
    return best_match
