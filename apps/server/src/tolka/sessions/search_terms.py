"""Splits text into the terms of the History index, and a query into the terms that it requires."""

import unicodedata

import regex

MAX_PREFIX_LENGTH = 12

_UNSPACED_SCRIPTS = r"\p{Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
_WORD_CHARACTERS = r"[\p{L}\p{M}\p{N}]"
_RUN = regex.compile(
    rf"(?P<unspaced>[{_WORD_CHARACTERS}&&[{_UNSPACED_SCRIPTS}]]+)"
    rf"|[{_WORD_CHARACTERS}--[{_UNSPACED_SCRIPTS}]]+",
    regex.VERSION1,
)
# Accents, Hebrew points and Arabic vowel marks. Indic and kana marks distinguish words and stay.
_OPTIONAL_MARKS = regex.compile(r"[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f]")
_LETTERS_WITHOUT_DECOMPOSITION = str.maketrans("øłđı", "oldi")


def extract_index_terms(text: str) -> set[str]:
    """Return word prefixes, and character unigrams and bigrams for scripts without spaces."""
    terms: set[str] = set()
    for match in _RUN.finditer(_fold_text(text)):
        run = match.group()
        if match["unspaced"]:
            terms.update(run, _split_bigrams(run))
        else:
            terms.update(run[:length] for length in range(1, min(len(run), MAX_PREFIX_LENGTH) + 1))
    return terms


def extract_query_terms(query: str) -> set[str]:
    """Return the terms that a match must contain."""
    terms: set[str] = set()
    for match in _RUN.finditer(_fold_text(query)):
        run = match.group()
        if match["unspaced"]:
            terms.update(_split_bigrams(run) or [run])
        else:
            terms.add(run[:MAX_PREFIX_LENGTH])
    return terms


def _fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unmarked = _OPTIONAL_MARKS.sub("", decomposed).translate(_LETTERS_WITHOUT_DECOMPOSITION)
    return unicodedata.normalize("NFC", unmarked)


def _split_bigrams(run: str) -> list[str]:
    return [run[index : index + 2] for index in range(len(run) - 1)]
