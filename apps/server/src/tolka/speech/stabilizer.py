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
_TRANSLATION_AGREEMENT_MS = 480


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


class CaptionStabilizer:
    """A word becomes stable when two consecutive hypotheses agree on it (local agreement).

    The last word of a hypothesis is never stable, because the audio may end in the middle of it.
    """

    def __init__(self) -> None:
        self._stable_words: list[str] = []
        self._provisional_words: list[str] = []

    def update_caption(self, hypothesis: str) -> CaptionText:
        tail = self._remove_stable_prefix(_split_words(hypothesis))
        agreed_count = count_agreed_words(tail[:-1], self._provisional_words)
        self._stable_words += tail[:agreed_count]
        self._provisional_words = tail[agreed_count:]

        stable = "".join(self._stable_words).rstrip()
        text = "".join(self._stable_words + self._provisional_words).rstrip()
        return CaptionText(stable, text.removeprefix(stable))

    def _remove_stable_prefix(self, words: list[str]) -> list[str]:
        stable_keys = _normalize_words(self._stable_words)
        keys = _normalize_words(words[: len(stable_keys) + _ALIGNMENT_SLACK_WORDS])
        *matches, _ = SequenceMatcher(None, stable_keys, keys, False).get_matching_blocks()
        shift = matches[-1].b - matches[-1].a if matches else 0
        return words[len(stable_keys) + shift :]


class TranslationStabilizer:
    """Shows a translated word once every hypothesis of the last 480 ms of audio agrees on it.

    Translations are reordered as a sentence grows, so most provisional words would be erased.
    If the hypotheses come to contradict the caption, it stops growing until the final.
    """

    def __init__(self) -> None:
        self._stable_words: list[str] = []
        self._hypotheses: list[tuple[int, list[str]]] = []

    def update_caption(self, hypothesis: str, audio_end_ms: int) -> CaptionText:
        words = _split_words(hypothesis)
        self._hypotheses.append((audio_end_ms, words))
        window_start_ms = audio_end_ms - _TRANSLATION_AGREEMENT_MS
        while len(self._hypotheses) > 1 and self._hypotheses[1][0] <= window_start_ms:
            del self._hypotheses[0]

        stable_count = len(self._stable_words)
        covers_window = self._hypotheses[0][0] <= window_start_ms
        if covers_window and count_agreed_words(self._stable_words, words) == stable_count:
            agreed_count = count_agreed_words(words[:-1], *(old for _, old in self._hypotheses))
            self._stable_words += words[stable_count:agreed_count]
        return CaptionText("".join(self._stable_words).rstrip())
