from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

from tolka.engines.analytics.base import Entity, EntityType, ExtractedPhrases

if TYPE_CHECKING:
    from spacy.language import Language

ENTITY_TYPES = {
    "PERSON": EntityType.PERSON,
    "GPE": EntityType.PLACE,
    "LOC": EntityType.PLACE,
    "FAC": EntityType.PLACE,
    "ORG": EntityType.ORGANIZATION,
    "DATE": EntityType.DATE,
    "TIME": EntityType.DATE,
    "MONEY": EntityType.AMOUNT,
    "PERCENT": EntityType.AMOUNT,
    "QUANTITY": EntityType.AMOUNT,
    "PRODUCT": EntityType.NAME,
    "EVENT": EntityType.NAME,
}


class SpacyExtractor:
    """Runs the English spaCy pipeline in `model_directory`, which it loads on first use."""

    def __init__(self, model_directory: Path) -> None:
        self._model_directory = model_directory

    @cached_property
    def _pipeline(self) -> "Language":
        import spacy

        return spacy.load(self._model_directory, exclude=["lemmatizer"])

    def extract_phrases(self, passages: list[str]) -> ExtractedPhrases:
        documents = list(self._pipeline.pipe(passages))
        return ExtractedPhrases(
            noun_phrases=[
                " ".join(token.text for token in chunk if token.pos_ in ("ADJ", "NOUN", "PROPN"))
                for document in documents
                for chunk in document.noun_chunks
                if chunk.root.pos_ == "NOUN"
            ],
            entities=[
                Entity(span.text, ENTITY_TYPES[span.label_])
                for document in documents
                for span in document.ents
                if span.label_ in ENTITY_TYPES
            ],
        )
