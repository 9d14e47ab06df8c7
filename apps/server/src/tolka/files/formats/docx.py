import io
import zipfile
import zlib

import regex
from docx.oxml import OxmlElement, parse_xml
from docx.oxml.ns import qn
from lxml import etree

from tolka.engines.ocr.base import OcrEngine
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.formats.base import PageText, SizeEstimate, Translations, split_into_pages
from tolka.files.formats.docx_characters import Element, convert_markup_to_text
from tolka.files.formats.docx_metadata import label_as_machine_translation
from tolka.files.formats.docx_runs import PARAGRAPH_TAGS, Passage, read_passages
from tolka.files.limits import MAX_UNZIPPED_BYTES, MAX_XML_BYTES, check_limit
from tolka.files.scripts import is_right_to_left

OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAIN_PART = regex.compile(r"word/document\d*\.xml")
TEXT_PART = regex.compile(
    r"word/(document|header|footer|footnotes|endnotes|comments|charts/chart"
    r"|diagrams/data|diagrams/drawing)\d*\.xml"
)
STYLES_PART = "word/styles.xml"
XML_PART = regex.compile(r"\.(xml|rels)$")
# zipfile raises KeyError for a missing member.
DAMAGED_PACKAGE_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, KeyError, etree.XMLSyntaxError)
# The schema fixes the order of paragraph properties; these come after w:bidi.
BIDI_SUCCESSORS = [
    f"w:{name}"
    for name in (
        *("adjustRightInd", "snapToGrid", "spacing", "ind", "contextualSpacing", "mirrorIndents"),
        *("suppressOverlap", "jc", "textDirection", "textAlignment", "textboxTightWrap"),
        *("outlineLvl", "divId", "cnfStyle", "rPr", "sectPr", "pPrChange"),
    )
]


class DocxDocument:
    """Edits the text and the keywords in place, and copies the rest of the package unchanged."""

    def __init__(self, content: bytes, target_language: str) -> None:
        # Word wraps an encrypted package in an OLE container.
        if content.startswith(OLE_SIGNATURE):
            raise FileProcessingError(FailureCode.PASSWORD_PROTECTED, "The DOCX is encrypted.")
        self._target_language = target_language
        try:
            self._archive = zipfile.ZipFile(io.BytesIO(content))
            self._parts = parse_parts(self._archive)
            self._metadata_parts = label_as_machine_translation(self._archive)
        except DAMAGED_PACKAGE_ERRORS as error:
            raise FileProcessingError(FailureCode.DAMAGED_FILE, "The DOCX is damaged.") from error
        for root in self._parts.values():
            convert_markup_to_text(root)
        passages = [
            passage
            for root in self._parts.values()
            for paragraph in root.iter(*PARAGRAPH_TAGS)
            for passage in read_passages(paragraph)
        ]
        self._pages = split_into_pages(passages, count_characters)
        self.page_count = len(self._pages)

    def estimate_size(self) -> SizeEstimate:
        lengths = (count_characters(passage) for page in self._pages for passage in page)
        return SizeEstimate(sum(lengths), is_exact=True)

    def read_page(self, index: int, ocr: OcrEngine, language: str | None) -> PageText:
        page = PageText([])
        for passage in self._pages[index]:
            (page.fragments if passage.is_fallback else page.paragraphs).append(passage.text)
            page.fragments.extend(passage.get_fragments())
        return page

    def write_page(self, index: int, translations: Translations) -> None:
        for passage in self._pages[index]:
            passage.write(translations)
            is_rtl = is_right_to_left(translations[passage.text])
            if passage.paragraph.tag == qn("w:p") and is_rtl != is_right_to_left(passage.text):
                set_direction(passage.paragraph, is_rtl)

    def save(self) -> bytes:
        for root in self._parts.values():
            set_proofing_language(root, self._target_language)
        edited_contents = {
            name: etree.tostring(root, encoding="UTF-8", standalone=True)
            for name, root in (self._parts | self._metadata_parts).items()
        }
        output = io.BytesIO()
        with zipfile.ZipFile(output, "w") as archive:
            for member in self._archive.infolist():
                content = edited_contents.pop(member.filename, None) or self._archive.read(member)
                archive.writestr(member.filename, content, member.compress_type)
            for new_name, content in edited_contents.items():
                archive.writestr(new_name, content)
        return output.getvalue()

    def close(self) -> None:
        self._archive.close()


def count_characters(passage: Passage) -> int:
    return 0 if passage.is_fallback else len(passage.text)


def parse_parts(archive: zipfile.ZipFile) -> dict[str, Element]:
    """Parse the parts that hold text or styles, the body first."""
    members = archive.infolist()
    editable = [
        member
        for member in members
        if TEXT_PART.fullmatch(member.filename) or member.filename == STYLES_PART
    ]
    # zipfile reads no more than a member's declared size, so these sums bound the memory used.
    unzipped_size = sum(member.file_size for member in members)
    check_limit(FailureCode.TOO_MUCH_CONTENT, "unzipped size", unzipped_size, MAX_UNZIPPED_BYTES)
    xml_size = sum(member.file_size for member in members if XML_PART.search(member.filename))
    check_limit(FailureCode.TOO_MUCH_CONTENT, "size of the XML parts", xml_size, MAX_XML_BYTES)
    editable.sort(key=lambda member: not MAIN_PART.fullmatch(member.filename))
    return {member.filename: parse_xml(archive.read(member)) for member in editable}


def set_direction(paragraph: Element, is_rtl: bool) -> None:
    properties = paragraph.get_or_add_pPr()
    properties.remove_all("w:bidi")
    bidi = OxmlElement("w:bidi", {qn("w:val"): str(int(is_rtl))})
    properties.insert_element_before(bidi, *BIDI_SUCCESSORS)
    for run in paragraph.iter(qn("w:r")):
        run_properties = run.get_or_add_rPr()
        run_properties.get_or_add_rtl().val = is_rtl
        # Word takes the emphasis of right-to-left text from separate properties.
        if is_rtl and run_properties.b is not None:
            run_properties.get_or_add_bCs().val = run_properties.b.val
        if is_rtl and run_properties.i is not None:
            run_properties.get_or_add_iCs().val = run_properties.i.val


def set_proofing_language(root: Element, language: str) -> None:
    """Keep Word from marking every translated word as misspelled."""
    for element in root.iter(qn("w:lang")):
        element.set(qn("w:val"), language)
