import calendar
from itertools import groupby
from typing import NamedTuple

from babel import Locale

from tolka.engines.analytics.base import Entity, EntityType, ExtractedPhrases

DATE_WORDS = frozenset([*calendar.day_name, *calendar.month_name])
COUNTRY_NAMES = frozenset(Locale("en").territories.values())
PROPER_NOUN_TAGS = ("NNP", "NNPS")


class Token(NamedTuple):
    word: str
    tag: str
    chunk: str


class TextBlobExtractor:
    """Uses the lexicon and chunker that ship inside TextBlob, so it needs no model."""

    def extract_phrases(self, passages: list[str]) -> ExtractedPhrases:
        sentences = [sentence for passage in passages for sentence in _parse_sentences(passage)]
        return ExtractedPhrases(
            noun_phrases=[phrase for tokens in sentences for phrase in _find_noun_phrases(tokens)],
            entities=[entity for tokens in sentences for entity in _find_entities(tokens)],
        )


def _parse_sentences(passage: str) -> list[list[Token]]:
    # TextBlob imports NLTK, which takes about a second; only the worker should pay for it.
    from textblob.en import parse

    sentences = parse(passage.replace("’", "'"), split=True)
    return [[Token(*fields[:3]) for fields in sentence] for sentence in sentences]


def _find_noun_phrases(tokens: list[Token]) -> list[str]:
    chunks: list[list[Token]] = [[]]
    for token in tokens:
        is_content_word = token.tag in ("NN", "NNS", "JJ") and token.word[0].isalpha()
        if token.chunk != "I-NP" or not is_content_word:
            chunks.append([])
        if is_content_word and token.chunk.endswith("-NP"):
            chunks[-1].append(token)
    return [
        " ".join(token.word for token in chunk)
        for chunk in chunks
        if chunk and chunk[-1].tag != "JJ"
    ]


def _find_entities(tokens: list[Token]) -> list[Entity]:
    return [
        _create_entity(" ".join(token.word for token in run), entity_type)
        for entity_type, run in groupby(tokens, _get_entity_type)
        if entity_type is not None
    ]


def _get_entity_type(token: Token) -> EntityType | None:
    if token.tag not in PROPER_NOUN_TAGS or not token.word[0].isupper():
        return None
    return EntityType.DATE if token.word in DATE_WORDS else EntityType.NAME


def _create_entity(text: str, entity_type: EntityType) -> Entity:
    return Entity(text, EntityType.PLACE if text in COUNTRY_NAMES else entity_type)
