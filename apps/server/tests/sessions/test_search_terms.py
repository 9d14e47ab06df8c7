import pytest

from tolka.sessions.search_terms import extract_index_terms, extract_query_terms


def is_match(text, query):
    return extract_query_terms(query) <= extract_index_terms(text)


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Good Morning", "MORNING good"),
        ("¿Dónde está?", "donde"),
        ("cafe", "café"),
        ("Straße", "strasse"),
        ("Łódź", "lodz"),
        ("pharmacy", "pharm"),
        ("gastroenterologist", "gastroenterologist"),
        ("最近的药店在哪里？", "药店"),
        ("最近的药店在哪里？", "药"),
        ("コーヒーをください", "ｺｰﾋｰ"),
        ("服用Ibuprofen两次", "ibu"),
        ("약국이 어디에 있나요", "약국"),
        ("ร้านขายยาอยู่ที่ไหน", "ขายยา"),
        ("مَرْحَبًا", "مرحبا"),
    ],
)
def test_query_matches_text(text, query):
    assert is_match(text, query)


@pytest.mark.parametrize(
    ("text", "query"),
    [("pharmacy", "farm"), ("good morning", "good night"), ("药店", "店药"), ("कल", "काल")],
)
def test_query_does_not_match_other_text(text, query):
    assert not is_match(text, query)


def test_punctuation_has_no_terms():
    assert extract_query_terms("%_ \x00 ?。") == set()
