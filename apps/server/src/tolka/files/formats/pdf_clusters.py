"""Repairs what PDFium reads from a browser's PDF in a script such as Devanagari or Thai.

A browser draws a cluster as one object for each glyph, under one /ActualText. PDFium measures only
the first glyph, generates a space where the others are, and can repeat the text for them.
"""

from dataclasses import dataclass

import pypdfium2
import pypdfium2.raw as pdfium
import regex

from tolka.files.formats.pdf_words import Word, get_address
from tolka.files.layout.geometry import Box, enclose_boxes

# The Indic scripts, Thai, Lao, Tibetan, Myanmar and Khmer.
CLUSTERED_CHARACTER = regex.compile("[\u0900-\u109f\u1780-\u17ff]")
# The widest gap inside a word, as a fraction of the height of the glyphs before it.
MAX_GLYPH_GAP = 0.5


@dataclass
class Cluster:
    """The text objects under one /ActualText, or one object without it."""

    box: Box
    touches_previous: bool
    object_count: int = 1
    text_address: int | None = None
    """The object whose words stand for the cluster."""


def repair_clusters(
    page: pypdfium2.PdfPage, text_page: pypdfium2.PdfTextPage, words: list[Word]
) -> list[Word]:
    if not any(CLUSTERED_CHARACTER.match(word.text) for word in words):
        return words
    cluster_by_address = find_clusters(page)
    if all(cluster.object_count == 1 for cluster in cluster_by_address.values()):
        return words
    repaired = []
    for word in words:
        cluster = cluster_by_address.get(word.object_address)
        if cluster is not None and cluster.text_address is None:
            cluster.text_address = word.object_address
            word.cluster_box = cluster.box if cluster.object_count > 1 else None
            is_generated = pdfium.FPDFText_IsGenerated(text_page.raw, word.first_index - 1) == 1
            if is_generated and cluster.touches_previous:
                word.follows_space = False
        if cluster is None or cluster.text_address == word.object_address:
            repaired.append(word)
    return repaired


def find_clusters(page: pypdfium2.PdfPage) -> dict[int | None, Cluster]:
    """Return the cluster of each text object, by its address."""
    clusters = {}
    cluster, previous_mark = Cluster(Box(0, 0, 0, 0), touches_previous=False), None
    for text_object in page.get_objects([pdfium.FPDF_PAGEOBJ_TEXT], max_depth=1):
        box, mark = Box(*text_object.get_bounds()), find_actual_text_mark(text_object)
        if mark is not None and mark == previous_mark:
            cluster.box = enclose_boxes([cluster.box, box])
            cluster.object_count += 1
        else:
            # A real space is an object with an empty box.
            surroundings = cluster.box.inflate(MAX_GLYPH_GAP * cluster.box.height)
            cluster = Cluster(box, cluster.box.width > 0 and surroundings.overlaps(box))
        clusters[get_address(text_object.raw)] = cluster
        previous_mark = mark
    return clusters


def find_actual_text_mark(text_object: pypdfium2.PdfObject) -> int | None:
    """Return the address of the object's innermost mark, if that has /ActualText."""
    mark_count = pdfium.FPDFPageObj_CountMarks(text_object.raw)
    if mark_count < 1:
        return None
    mark = pdfium.FPDFPageObj_GetMark(text_object.raw, mark_count - 1)
    value_type = pdfium.FPDFPageObjMark_GetParamValueType(mark, b"ActualText")
    return get_address(mark) if value_type == pdfium.FPDF_OBJECT_STRING else None
