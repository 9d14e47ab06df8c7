"""Apertium copies punctuation, so it neither adds nor removes Spanish opening marks."""

import regex

from tolka.engines.translation.base import LanguagePair

_OPENING_MARKS = {"?": "¿", "!": "¡"}
_OPENING_MARK = regex.compile(r"[¿¡]\s*")
# French sets a space there.
_SPACE_BEFORE_FINAL_MARK = regex.compile(r"\s+(?=[?!]+$)")
# A clause runs from the previous sentence end or opening quote to its closing mark.
_CLOSED_CLAUSE = regex.compile(
    r"""(?<=^|[?!]\W*\s|[“«(]|(?:^|\s)")"""
    r"""(?P<text>[\w$€£](?:(?!\s")[^?!¿¡“«(]|\([^()?!]*\))*)(?<!\s)(?P<mark>[?!])"""
)


def adapt_opening_marks(translation: str, pair: LanguagePair) -> str:
    if pair.source == "es":
        return str(_OPENING_MARK.sub("", translation))
    if pair.target == "es":
        unspaced = _SPACE_BEFORE_FINAL_MARK.sub("", translation)
        return str(_CLOSED_CLAUSE.sub(lambda m: _OPENING_MARKS[m["mark"]] + m[0], unspaced))
    return translation
