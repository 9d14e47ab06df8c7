from hypothesis import given
from hypothesis import strategies as st

from tolka.files.formats.span_alignment import Span, align_spans

TEXT = st.text("ab .中", min_size=1, max_size=20)
SPANS = st.lists(st.builds(Span, TEXT, st.booleans(), st.booleans()), min_size=1, max_size=6)


@given(SPANS, TEXT)
def test_pieces_concatenate_to_the_translation(spans, translation):
    pieces = align_spans(spans, translation, {})

    assert "".join(piece.text for piece in pieces) == translation
