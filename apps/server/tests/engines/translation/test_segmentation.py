from hypothesis import given, settings
from hypothesis import strategies as st

from tolka.engines.translation.segmentation import MAX_SENTENCE_LENGTH, segment_text


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(), st.sampled_from(["en", "ar", "zh-Hans", "th"]))
def test_segmentation_loses_no_character(text, language):
    assert "".join(span.text for span in segment_text(text, language)) == text


def test_url_longer_than_a_sentence_is_not_split():
    url = "https://example.org/" + "a" * MAX_SENTENCE_LENGTH
    assert url in [span.text for span in segment_text(f"See {url} today", "en")]


def test_ordinal_with_a_full_stop_does_not_end_the_sentence():
    spans = segment_text("Marcou no 25.º minuto. Ganhou.", "pt")
    assert [span.text for span in spans if span.is_sentence] == [
        "Marcou no 25.º minuto.",
        "Ganhou.",
    ]
