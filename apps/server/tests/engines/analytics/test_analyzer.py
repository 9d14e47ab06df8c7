import os
from pathlib import Path

import pytest

from tolka.engines.analytics.analyzer import TextAnalyzer
from tolka.engines.analytics.base import Entity, EntityType, Sentiment
from tolka.engines.analytics.spacy_extractor import SpacyExtractor
from tolka.engines.analytics.textblob_extractor import TextBlobExtractor

MEETING = [
    "Thanks for coming. Let's start with the delivery schedule.",
    "The first shipment leaves Spain on Monday, and Maria Lopez will check the delivery schedule.",
]


@pytest.fixture(scope="module")
def textblob_analyzer():
    return TextAnalyzer(TextBlobExtractor())


@pytest.fixture(scope="module")
def spacy_analyzer():
    model_directory = os.environ.get("SPACY_MODEL_DIRECTORY")
    if not model_directory:
        pytest.skip("SPACY_MODEL_DIRECTORY does not name an en_core_web_sm directory")
    return TextAnalyzer(SpacyExtractor(Path(model_directory)))


@pytest.fixture(params=["textblob_analyzer", "spacy_analyzer"])
def analyzer(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("This is wonderful news. I love the plan.", Sentiment.POSITIVE),
        ("The service was terrible and I am not happy.", Sentiment.NEGATIVE),
        ("The train leaves at nine.", Sentiment.NEUTRAL),
    ],
)
def test_sentiment_follows_the_wording(textblob_analyzer, text, expected):
    assert textblob_analyzer.analyze_passages([text]).sentiment == expected


def test_repeated_phrase_ranks_first(analyzer):
    assert analyzer.analyze_passages(MEETING).key_phrases[0] == "delivery schedule"


def test_places_and_dates_are_classified(analyzer):
    entities = analyzer.analyze_passages(MEETING).entities
    assert {Entity("Spain", EntityType.PLACE), Entity("Monday", EntityType.DATE)} <= set(entities)


def test_spacy_recognises_a_person(spacy_analyzer):
    entities = spacy_analyzer.analyze_passages(MEETING).entities
    assert Entity("Maria Lopez", EntityType.PERSON) in entities


def test_text_without_words_has_no_phrases(analyzer):
    analysis = analyzer.analyze_passages(["", "😆 / ..."])
    assert analysis.key_phrases == []
