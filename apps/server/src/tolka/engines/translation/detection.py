"""Identifies the language of a text, using the user's recent languages where it is too short."""

import asyncio
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache

import regex
from py3langid.langid import MODEL_FILE, LanguageIdentifier

from tolka.engines.languages import LANGUAGES
from tolka.engines.translation.addresses import ADDRESS
from tolka.engines.translation.common_phrases import find_phrase_languages
from tolka.engines.translation.romanization import simplify_chinese

MAX_SAMPLE_LENGTH = 1000
CANDIDATE_COUNT = 4
# The best candidate is certain if it is this many times as likely as the second.
MIN_CONFIDENCE_RATIO = 2.5
# A language that the server cannot translate is reported only on this much evidence.
MIN_UNSERVED_PROBABILITY = 0.9
# Prior weights. Of the preferred languages, the first has the full weight, the second half of it.
PREFERRED_WEIGHT = 10
MAJOR_WEIGHT = 3
MAJOR_LANGUAGES = {
    *("ar", "de", "en", "es", "fr", "hi", "id", "it", "ja", "ko", "nl", "pl", "pt", "ru", "tr"),
    *("uk", "vi", "zh-Hans", "zh-Hant"),
}

_NOISE_PATTERN = regex.compile(rf"{ADDRESS}|[^\p{{L}}\p{{M}}'’]+")
_CYRILLIC_PATTERN = regex.compile(r"\p{Cyrillic}")


@dataclass(frozen=True)
class Detection:
    language: str
    is_confident: bool
    # Most likely first, starting with `language`.
    candidates: list[str]


async def detect_language(
    text: str, preferred: Sequence[str] = (), served: Collection[str] = LANGUAGES
) -> Detection:
    """Choose among `served`, which must not be empty, unless the text is clearly in another."""
    probabilities = await asyncio.to_thread(_estimate_probabilities, text[:MAX_SAMPLE_LENGTH])
    most_likely = max(probabilities, key=probabilities.__getitem__)
    if most_likely not in served and probabilities[most_likely] >= MIN_UNSERVED_PROBABILITY:
        return Detection(most_likely, is_confident=True, candidates=[most_likely])

    scores = {code: probabilities.get(code, 0) * _get_prior(code, preferred) for code in served}
    ranking = sorted(scores, key=lambda code: (-scores[code], code))
    is_confident = all(
        scores[ranking[0]] > MIN_CONFIDENCE_RATIO * scores[code] for code in ranking[1:2]
    )
    candidates = [code for code in ranking[:CANDIDATE_COUNT] if scores[code] > 0]
    return Detection(ranking[0], is_confident, candidates or ranking[:1])


def _get_prior(code: str, preferred: Sequence[str]) -> float:
    if code in preferred:
        return MAJOR_WEIGHT * max(1, PREFERRED_WEIGHT / (preferred.index(code) + 1))
    return MAJOR_WEIGHT if code in MAJOR_LANGUAGES else 1


def _estimate_probabilities(text: str) -> dict[str, float]:
    words = " ".join(_NOISE_PATTERN.sub(" ", text).split())
    if languages := find_phrase_languages(words.lower()):
        return dict.fromkeys(languages, 1 / len(languages))
    codes = {
        "no": "nb",
        "tl": "fil",
        "sr": "sr" if _CYRILLIC_PATTERN.search(words) else "sr-Latn",
        "zh": "zh-Hans" if words.isascii() or simplify_chinese(words) == words else "zh-Hant",
    }
    # The spaces let the model see the first and last word's boundaries.
    ranking = _load_identifier().rank(f" {words} ")
    probabilities = {codes.get(label, label): probability for label, probability in ranking}
    return {code: probabilities[code] for code in LANGUAGES if code in probabilities}


@cache
def _load_identifier() -> LanguageIdentifier:
    return LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
