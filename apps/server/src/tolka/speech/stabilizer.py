"""Turns successive hypotheses for one utterance into a caption whose stable words never move."""

from dataclasses import dataclass
from difflib import SequenceMatcher

import regex

# Each character of a script without spaces counts as a word. Words keep their trailing space.
_UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
_WORD = regex.compile(rf"(?:(?=[{_UNSPACED_SCRIPTS}])\X|[^\s{_UNSPACED_SCRIPTS}]+)\s*")
# A revised hypothesis can spell the stable prefix with a few more words.
_ALIGNMENT_SLACK_WORDS = 2
# A longer time erases fewer translated words, and delays all of them.
_TRANSLATION_VISIBLE_MS = 480
# After these times, the final rarely changes a word.
_SOURCE_STABLE_MS = 750
_TRANSLATION_STABLE_MS = 1_100


@dataclass(frozen=True)
class CaptionText:
    stable: str = ""
    provisional: str = ""

    @property
    def text(self) -> str:
        return self.stable + self.provisional


def _split_words(text: str) -> list[str]:
    return list(_WORD.findall(text))


def _normalize_words(words: list[str]) -> list[str]:
    return ["".join(filter(str.isalnum, word)).casefold() for word in words]


def count_agreed_words(*hypotheses: list[str]) -> int:
    """Return the length of the common prefix, ignoring case and punctuation."""
    columns = list(zip(*map(_normalize_words, hypotheses), strict=False))
    return next((i for i, column in enumerate(columns) if len(set(column)) > 1), len(columns))


def _build_caption(words: list[str], stable_count: int) -> CaptionText:
    stable = "".join(words[:stable_count]).rstrip()
    return CaptionText(stable, "".join(words).rstrip().removeprefix(stable))


class _AgreementWindow:
    """The hypotheses of the last `duration_ms` of audio."""

    def __init__(self, duration_ms: int) -> None:
        self._duration_ms = duration_ms
        self._hypotheses: list[tuple[int, list[str]]] = []

    def add_hypothesis(self, words: list[str], audio_end_ms: int) -> int:
        """Return the number of leading `words` that every hypothesis of the window contains.

        The last word never counts, because the audio may end in the middle of it.
        """
        self._hypotheses.append((audio_end_ms, words))
        window_start_ms = audio_end_ms - self._duration_ms
        while len(self._hypotheses) > 1 and self._hypotheses[1][0] <= window_start_ms:
            del self._hypotheses[0]
        if self._hypotheses[0][0] > window_start_ms:
            return 0
        return count_agreed_words(words[:-1], *(old for _, old in self._hypotheses))


class CaptionStabilizer:
    """Shows every recognised word at once, as provisional until the hypotheses agree on it."""

    def __init__(self) -> None:
        self._stable_words: list[str] = []
        self._window = _AgreementWindow(_SOURCE_STABLE_MS)

    def update_caption(self, hypothesis: str, audio_end_ms: int) -> CaptionText:
        words = self._stable_words + self._remove_stable_prefix(_split_words(hypothesis))
        agreed_count = self._window.add_hypothesis(words, audio_end_ms)
        self._stable_words += words[len(self._stable_words) : agreed_count]
        return _build_caption(words, len(self._stable_words))

    def _remove_stable_prefix(self, words: list[str]) -> list[str]:
        stable_keys = _normalize_words(self._stable_words)
        keys = _normalize_words(words[: len(stable_keys) + _ALIGNMENT_SLACK_WORDS])
        *matches, _ = SequenceMatcher(None, stable_keys, keys, False).get_matching_blocks()
        shift = matches[-1].b - matches[-1].a if matches else 0
        return words[len(stable_keys) + shift :]


class TranslationStabilizer:
    """Shows a translated word after a short agreement, as provisional until a longer one.

    Translations are reordered as a sentence grows, so most words shown at once would be erased.
    If the hypotheses come to contradict the caption, it stops growing until the final.
    """

    def __init__(self) -> None:
        self._visible_words: list[str] = []
        self._stable_count = 0
        self._visible_window = _AgreementWindow(_TRANSLATION_VISIBLE_MS)
        self._stable_window = _AgreementWindow(_TRANSLATION_STABLE_MS)

    def update_caption(self, hypothesis: str, audio_end_ms: int) -> CaptionText:
        words = _split_words(hypothesis)
        visible_count = self._visible_window.add_hypothesis(words, audio_end_ms)
        stable_count = self._stable_window.add_hypothesis(words, audio_end_ms)
        if count_agreed_words(self._visible_words, words) == len(self._visible_words):
            self._visible_words += words[len(self._visible_words) : visible_count]
            self._stable_count = max(self._stable_count, stable_count)
        return _build_caption(self._visible_words, self._stable_count)
