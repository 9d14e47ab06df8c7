import io
import zipfile

import docx
import pytest
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls, qn
from lxml import etree

from tests.files.samples import create_docx, create_structured_docx, save_docx


def list_runs(content):
    runs = docx.Document(io.BytesIO(content)).paragraphs[0].runs
    return [(run.text, bool(run.bold)) for run in runs if run.text]


def read_parts(content):
    archive = zipfile.ZipFile(io.BytesIO(content))
    return {name: archive.read(name) for name in archive.namelist()}


def test_sentence_in_several_runs_is_read_whole(read_paragraphs):
    content = create_docx(["Do ", "*not*", " drive today."])

    assert read_paragraphs(content) == ["Do not drive today."]


def test_bold_stays_on_the_matching_word(rewrite_file):
    translations = {"Do not drive today.": "Hoy no conduzcas.", "not": "No"}

    output = rewrite_file(create_docx(["Do ", "*not*", " drive today."]), translations.get)

    assert list_runs(output) == [("Hoy ", False), ("no", True), (" conduzcas.", False)]


def test_bold_follows_a_word_that_moves_and_inflects(rewrite_file):
    translations = {"Red cars are fast.": "Los coches rojos son rápidos.", "Red": "Rojo"}

    output = rewrite_file(create_docx(["*Red*", " cars are fast."]), translations.get)

    assert list_runs(output) == [("Los coches ", False), ("rojos", True), (" son rápidos.", False)]


def test_bold_with_no_matching_word_marks_no_other_word(rewrite_file):
    translations = {"I do like it.": "Me gusta.", "do": "hacer"}

    output = rewrite_file(create_docx(["I ", "*do*", " like it."]), translations.get)

    assert not any(is_bold for _, is_bold in list_runs(output))


@pytest.mark.parametrize("part", ["document", "header1", "footer1", "footnotes"])
def test_all_text_of_each_part_is_translated(rewrite_file, part):
    source = create_structured_docx()

    output = rewrite_file(source, str.upper)

    source_text, output_text = (
        "".join(etree.fromstring(read_parts(content)[f"word/{part}.xml"]).itertext(qn("w:t")))
        for content in (source, output)
    )
    assert output_text == source_text.upper() != source_text


def test_structure_of_the_body_is_unchanged(rewrite_file):
    source = create_structured_docx()

    output = rewrite_file(source, str.upper)

    source_tags, output_tags = (
        [node.tag for node in etree.fromstring(read_parts(content)["word/document.xml"]).iter()]
        for content in (source, output)
    )
    assert output_tags == source_tags


def test_images_and_relationships_are_copied(rewrite_file):
    source = create_structured_docx()

    output_parts = read_parts(rewrite_file(source, str.upper))

    for name in ("word/media/image1.png", "word/_rels/document.xml.rels"):
        assert output_parts[name] == read_parts(source)[name]


def test_label_is_added_to_the_existing_keywords(rewrite_file):
    document = docx.Document(io.BytesIO(create_docx("Hello")))
    document.core_properties.keywords = "lease"

    output = docx.Document(io.BytesIO(rewrite_file(save_docx(document), str.upper)))

    assert output.core_properties.keywords == "Machine translation; lease"


def test_package_without_core_properties_is_labelled(rewrite_file):
    document = docx.Document(io.BytesIO(create_docx("Hello")))
    relationships = document.part.package.rels
    for key, relationship in list(relationships.items()):
        if relationship.reltype == RELATIONSHIP_TYPE.CORE_PROPERTIES:
            del relationships[key]

    output = docx.Document(io.BytesIO(rewrite_file(save_docx(document), str.upper)))

    assert output.core_properties.keywords == "Machine translation"


def test_hyperlink_keeps_its_own_words(rewrite_file):
    output = docx.Document(io.BytesIO(rewrite_file(create_structured_docx(), str.upper)))

    assert output.paragraphs[1].hyperlinks[0].text == "THE BOOK"


def test_markup_characters_in_a_translation_stay_text(rewrite_file):
    output = rewrite_file(create_docx("Hello"), lambda _: "<w:p/> & más")

    assert list_runs(output) == [("<w:p/> & más", False)]


def test_arabic_translation_makes_the_paragraph_right_to_left(rewrite_file):
    output = rewrite_file(create_docx("Good morning"), lambda _: "صباح الخير", "ar")

    paragraph = docx.Document(io.BytesIO(output)).paragraphs[0]
    assert paragraph._p.xpath("w:pPr/w:bidi/@w:val") == ["1"]
    assert paragraph.runs[0].font.rtl


@pytest.mark.parametrize(
    ("run_content", "expected"),
    [
        ("<w:noBreakHyphen/><w:t>2</w:t>", "Take 10-2 now"),
        ('<w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:t>9</w:t>', "Take 10⁹ now"),
        ('<w:rPr><w:vertAlign w:val="subscript"/></w:rPr><w:t>2</w:t>', "Take 10₂ now"),
        ('<w:rPr><w:position w:val="8"/><w:sz w:val="19"/></w:rPr><w:t>9</w:t>', "Take 10⁹ now"),
        ('<w:sym w:font="Symbol" w:char="F06D"/><w:t>g</w:t>', "Take 10μg now"),
        ('<w:rPr><w:rFonts w:ascii="Symbol"/></w:rPr><w:t>m</w:t>', "Take 10μ now"),
    ],
)
def test_character_written_as_markup_stays_in_its_value(rewrite_file, run_content, expected):
    document = docx.Document()
    paragraph = document.add_paragraph("Take 10")
    paragraph._p.append(parse_xml(f"<w:r {nsdecls('w')}>{run_content}</w:r>"))
    paragraph.add_run(" now")

    output = rewrite_file(save_docx(document), lambda text: f"{text}!")

    assert list_runs(output) == [(f"{expected}!", False)]


def test_cell_with_only_a_locale_dependent_number_is_translated(read_paragraphs):
    assert read_paragraphs(create_docx("Dose", "1,250", "12.50")) == ["Dose", "1,250"]
