from collections import Counter
from dataclasses import dataclass
from functools import cached_property
from statistics import fmean

from sentencex import segment
from vaderSentiment.vaderSentiment import SentimentIntensityAnalyzer

from tolka.engines.analytics.base import Entity, PhraseExtractor, Sentiment

MAX_KEY_PHRASES = 8
MAX_ENTITIES = 12
# VADER's authors treat a compound score within 0.05 of zero as neutral.
NEUTRAL_SCORE_LIMIT = 0.05
GENERIC_NOUNS = frozenset(
    {"anyone", "anything", "bit", "everyone", "everything", "hello", "kind", "lot", "nothing"}
    | {"one", "someone", "something", "sort", "thanks", "thing", "things", "time", "way"}
)


@dataclass(frozen=True)
class TextAnalysis:
    sentiment: Sentiment
    key_phrases: list[str]
    entities: list[Entity]


class TextAnalyzer:
    def __init__(self, extractor: PhraseExtractor) -> None:
        self._extractor = extractor

    @cached_property
    def _vader(self) -> SentimentIntensityAnalyzer:
        return SentimentIntensityAnalyzer()

    def analyze_passages(self, passages: list[str]) -> TextAnalysis:
        """Analyse English `passages`. Blocks, so callers run it in a thread."""
        extracted = self._extractor.extract_phrases(passages)
        entities = _rank_entities(extracted.entities)
        return TextAnalysis(
            sentiment=self._classify_sentiment(passages),
            key_phrases=_rank_key_phrases(extracted.noun_phrases, entities),
            entities=entities,
        )

    def _classify_sentiment(self, passages: list[str]) -> Sentiment:
        # VADER's score saturates on long text, so each sentence is scored separately.
        scores = [
            self._vader.polarity_scores(sentence)["compound"]
            for passage in passages
            for sentence in segment("en", passage)
        ]
        mean_score = fmean(scores or [0])
        if abs(mean_score) < NEUTRAL_SCORE_LIMIT:
            return Sentiment.NEUTRAL
        return Sentiment.POSITIVE if mean_score > 0 else Sentiment.NEGATIVE


def _rank_entities(entities: list[Entity]) -> list[Entity]:
    """Order by frequency, keeping the most frequent type of each text."""
    entities_by_text: dict[str, Entity] = {}
    for entity, _ in Counter(entities).most_common():
        entities_by_text.setdefault(entity.text, entity)
    return list(entities_by_text.values())[:MAX_ENTITIES]


def _rank_key_phrases(noun_phrases: list[str], entities: list[Entity]) -> list[str]:
    """Order by frequency times word count, omitting a phrase that a better one contains."""
    counts = Counter(phrase.lower() for phrase in noun_phrases)
    ranked = sorted(counts, key=lambda phrase: counts[phrase] * len(phrase.split()), reverse=True)
    excluded = GENERIC_NOUNS | {entity.text.lower() for entity in entities}
    key_phrases: list[str] = []
    for phrase in ranked:
        is_redundant = any(f" {phrase} " in f" {selected} " for selected in key_phrases)
        if len(phrase) > 2 and phrase not in excluded and not is_redundant:
            key_phrases.append(phrase)
        if len(key_phrases) == MAX_KEY_PHRASES:
            break
    return key_phrases
