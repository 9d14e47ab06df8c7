"""Properties of text that depend on its writing system."""

from itertools import accumulate

import regex

UNSPACED = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}ー、。，"
# A word with its trailing space, or one character of a script that is written without spaces.
TOKEN = regex.compile(rf"\s*(?:(?=[{UNSPACED}])\X[、。，！？：；）」]*|[^\s{UNSPACED}]+)\s*")
UNSPACED_CHARACTER = regex.compile(f"[{UNSPACED}]")
LETTER = regex.compile(r"\p{L}")
# Its value depends on the locale: 1,250 is 1250 in English and 1.25 in Spanish.
AMBIGUOUS_NUMBER = regex.compile(r"\d[.,]\d{3}(?!\d)")
RIGHT_TO_LEFT_LETTER = regex.compile(r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]")
LIST_MARKER = regex.compile(r"(?:[•◦▪‣*–-]|\(?(?:\d{1,2}|\p{Ll})[.)])\s")
UNFINISHED_SENTENCE = regex.compile(r"[\p{L}\p{M}\d,،，、-]$")
FINISHED_SENTENCE = regex.compile(r"\p{Sentence_Terminal}$")
UNCASED_START = regex.compile(r"[\p{Lo}\d]")


def has_letters(text: str) -> bool:
    return LETTER.search(text) is not None


def needs_translation(text: str) -> bool:
    return has_letters(text) or AMBIGUOUS_NUMBER.search(text) is not None


def is_right_to_left(text: str) -> bool:
    return len(RIGHT_TO_LEFT_LETTER.findall(text)) > len(LETTER.findall(text)) / 3


def split_tokens(text: str) -> list[str]:
    """Split at the positions where a line may break. The parts concatenate to `text`."""
    return list(TOKEN.findall(text)) or [text]


def join_wrapped_lines(lines: list[str]) -> str:
    text = lines[0]
    for line in lines[1:]:
        if text.endswith("-") and text[-2:-1].isalpha():
            text = text[:-1] + line if line[0].islower() else text + line
        elif UNSPACED_CHARACTER.match(text[-1]) and UNSPACED_CHARACTER.match(line):
            text += line
        else:
            text += f" {line}"
    return text


def split_proportionally(text: str, weights: list[int]) -> list[str]:
    """Cut `text` between tokens into one part per weight, with lengths in about that ratio."""
    boundaries = [0, *accumulate(len(token) for token in split_tokens(text))]
    cuts = [0]
    for weight_sum in accumulate(weights[:-1]):
        expected = len(text) * weight_sum / sum(weights)
        cuts.append(min(boundaries, key=lambda boundary: abs(boundary - expected)))
    return [text[start:end] for start, end in zip(cuts, [*cuts[1:], len(text)], strict=True)]
