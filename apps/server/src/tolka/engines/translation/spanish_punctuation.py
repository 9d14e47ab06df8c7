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
    r"""[\w$€£](?:(?!\s")[^?!¿¡“«(]|\([^()?!]*\))*(?<!\s)(?P<mark>[?!])"""
)

# In "Buenos días, ¿dónde está?", the question starts after the greeting.
_QUESTION_START = regex.compile(
    r"(?i)(?<=^|, )(?:\w{1,4} )?(?:a?dónde|qué|cómo|cuándo|cuánt[oa]s?|cuál(?:es)?|quién(?:es)?)\b"
)


def adapt_opening_marks(translation: str, pair: LanguagePair) -> str:
    if pair.source == "es":
        return str(_OPENING_MARK.sub("", translation))
    if pair.target == "es":
        unspaced = _SPACE_BEFORE_FINAL_MARK.sub("", translation)
        return str(_CLOSED_CLAUSE.sub(_insert_opening_mark, unspaced))
    return translation


def _insert_opening_mark(match: "regex.Match[str]") -> str:
    clause, mark = match[0], match["mark"]
    question_start = _QUESTION_START.search(clause) if mark == "?" else None
    offset = question_start.start() if question_start else 0
    return f"{clause[:offset]}{_OPENING_MARKS[mark]}{clause[offset:]}"
