"""Turns successive hypotheses for one utterance into a caption whose stable words never move."""

from dataclasses import dataclass
from difflib import SequenceMatcher
from itertools import takewhile

import regex

# Each character of a script without spaces counts as a word. Words keep their trailing space.
_UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
_WORD = regex.compile(rf"(?:(?=[{_UNSPACED_SCRIPTS}])\X|[^\s{_UNSPACED_SCRIPTS}]+)\s*")
# A revised hypothesis can spell the stable prefix with a few more words.
_ALIGNMENT_SLACK_WORDS = 2


@dataclass(frozen=True)
class CaptionText:
    stable: str = ""
    provisional: str = ""

    @property
    def text(self) -> str:
        return self.stable + self.provisional


def split_words(text: str) -> list[str]:
    return list(_WORD.findall(text))


def normalize_word(word: str) -> str:
    return "".join(filter(str.isalnum, word)).casefold()


class CaptionStabilizer:
    """A word becomes stable when two consecutive hypotheses agree on it (local agreement).

    The last `holdback_word_count` words of a hypothesis never count, because the input may end
    in the middle of a word or a phrase.
    """

    def __init__(self, holdback_word_count: int) -> None:
        self._holdback_word_count = holdback_word_count
        self._stable_words: list[str] = []
        self._candidate_words: list[str] = []

    def update_caption(self, hypothesis: str) -> CaptionText:
        tail = self._remove_stable_prefix(split_words(hypothesis))
        candidates = tail[: max(0, len(tail) - self._holdback_word_count)]
        pairs = zip(candidates, self._candidate_words, strict=False)
        agreed_count = len(list(takewhile(_are_same_word, pairs)))

        self._stable_words += candidates[:agreed_count]
        self._candidate_words = tail[agreed_count:]
        stable = "".join(self._stable_words)
        text = (stable + "".join(self._candidate_words)).rstrip()
        return CaptionText(stable.rstrip(), text[len(stable.rstrip()) :])

    def _remove_stable_prefix(self, words: list[str]) -> list[str]:
        stable_keys = [normalize_word(word) for word in self._stable_words]
        keys = [normalize_word(word) for word in words[: len(stable_keys) + _ALIGNMENT_SLACK_WORDS]]
        *matches, _ = SequenceMatcher(None, stable_keys, keys, False).get_matching_blocks()
        shift = matches[-1].b - matches[-1].a if matches else 0
        return words[len(stable_keys) + shift :]


def _are_same_word(pair: tuple[str, str]) -> bool:
    return normalize_word(pair[0]) == normalize_word(pair[1])
