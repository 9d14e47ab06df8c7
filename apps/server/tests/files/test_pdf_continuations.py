from contextlib import closing
from unittest.mock import AsyncMock

import pytest

from tests.files.pdf_support import create_page, extract_text
from tests.fixtures.translation import ScriptedEngine
from tolka.engines.translation.translator import Translator
from tolka.files.formats.pdf import PdfDocument
from tolka.files.layout.fonts import match_font
from tolka.files.layout.geometry import Typeface
from tolka.files.pipeline import DocumentPipeline
from tolka.translation.service import UserTranslator

SENTENCE_START = "While you take this medicine every day you must not"
SENTENCE_END = "drive a car or use machines."
CHINESE_LINES = [
    "出发之前请至少提前六个星期去看医生因为有些",
    "疫苗需要接种好几次而且每天服药期间绝对不要",
]


def create_split_sentence_pdf(*, is_on_next_page):
    pdf = create_page()
    pdf.text(40, 700, SENTENCE_START)
    pdf.text(290, 800, "1")
    if is_on_next_page:
        pdf.add_page()
        pdf.text(40, 40, "Guide")
    pdf.text(40 if is_on_next_page else 320, 100, SENTENCE_END)
    return bytes(pdf.output())


def create_column_pdf(language, *columns):
    """Each column is a list of lines. The first ends at the foot of the page."""
    font = match_font(Typeface(), language, columns[0][0][0])
    pdf = create_page()
    pdf.add_font("script", fname=font.path, collection_font_number=font.index)
    pdf.set_font("script", size=11)
    for (left, top), lines in zip([(40, 700), (320, 100)], columns, strict=True):
        for index, line in enumerate(lines):
            pdf.text(left, top + 15 * index, line)
    return bytes(pdf.output())


def find_continuations(content, ocr):
    with closing(PdfDocument(content, "es")) as document:
        return document.read_page(0, ocr, None).continuations


async def translate_pdf(content, engine, ocr):
    translator = UserTranslator(Translator([engine]), approved_only=False)
    with closing(PdfDocument(content, "es")) as document:
        pipeline = DocumentPipeline(document, ocr, translator, AsyncMock())
        return (await pipeline.translate_pages(await pipeline.read_pages("en"), "en", "es")).content


@pytest.mark.parametrize("is_on_next_page", [False, True])
async def test_sentence_across_a_column_or_page_is_translated_whole(ocr, is_on_next_page):
    engine = ScriptedEngine(lambda text: text[::-1])

    await translate_pdf(create_split_sentence_pdf(is_on_next_page=is_on_next_page), engine, ocr)

    assert set(engine.requests) - {"Guide"} == {f"{SENTENCE_START} {SENTENCE_END}"}


@pytest.mark.parametrize(
    ("language", "first_column", "next_column"),
    [
        ("zh-Hans", CHINESE_LINES, ["开车或者操作机器。"]),
        ("ko", ["여행을 떠나기 적어도 여섯 주 전에 의사를 찾아가고 약을"] * 2, ["드십시오."]),
        ("en", [SENTENCE_START, "drive a car, and in one week you may take at most"], ["20 mg."]),
    ],
)
def test_continuation_without_letter_case_is_found(ocr, language, first_column, next_column):
    content = create_column_pdf(language, first_column, next_column)

    assert list(find_continuations(content, ocr)) == next_column


@pytest.mark.parametrize(
    ("first_column", "next_column"),
    [
        ([CHINESE_LINES[0], f"{CHINESE_LINES[1]}。"], ["请多喝水。"]),
        (CHINESE_LINES, ["旅行健康指南"]),
        (CHINESE_LINES[:1], ["请多喝水。"]),
    ],
    ids=["finished sentence", "heading", "single line"],
)
def test_separate_text_without_letter_case_is_not_joined(ocr, first_column, next_column):
    assert find_continuations(create_column_pdf("zh-Hans", first_column, next_column), ocr) == {}


async def test_translation_of_a_split_sentence_is_shared_between_its_pages(ocr):
    engine = ScriptedEngine(lambda text: "uno dos tres" if SENTENCE_END in text else "Guía")

    output = await translate_pdf(create_split_sentence_pdf(is_on_next_page=True), engine, ocr)

    assert [extract_text(output, index) for index in (0, 1)] == ["uno dos 1", "Guía tres"]
