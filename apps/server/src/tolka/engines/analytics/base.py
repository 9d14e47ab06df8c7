from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class Sentiment(StrEnum):
    POSITIVE = "positive"
    NEUTRAL = "neutral"
    NEGATIVE = "negative"


class EntityType(StrEnum):
    PERSON = "person"
    PLACE = "place"
    ORGANIZATION = "organization"
    DATE = "date"
    AMOUNT = "amount"
    NAME = "name"
    """A proper noun that the engine cannot classify."""


@dataclass(frozen=True)
class Entity:
    text: str
    type: EntityType


@dataclass(frozen=True)
class ExtractedPhrases:
    """Every occurrence, in text order."""

    noun_phrases: list[str]
    entities: list[Entity]


class PhraseExtractor(Protocol):
    def extract_phrases(self, passages: list[str]) -> ExtractedPhrases:
        """Read English `passages`. Blocks, so callers run it in a thread."""
