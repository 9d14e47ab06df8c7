"""Reads sentences from the runs of a WordprocessingML or DrawingML paragraph and rewrites them."""

from collections import Counter
from copy import deepcopy
from dataclasses import dataclass
from functools import cached_property

from docx.oxml.ns import qn

from tolka.files.formats.base import Translations
from tolka.files.formats.docx_characters import Element
from tolka.files.formats.span_alignment import Span, align_spans
from tolka.files.scripts import has_letters, needs_translation

PARAGRAPH_TAGS = (qn("w:p"), qn("a:p"))
TEXT_TAGS = (qn("w:t"), qn("a:t"))
PROPERTY_TAGS = (qn("w:rPr"), qn("a:rPr"))
# Text on either side of these is translated separately.
SEPARATOR_TAGS = (qn("w:tab"), qn("w:ptab"), qn("w:br"), qn("w:cr"), qn("a:br"))
# These stay between the translations of the text before and after them.
ANCHOR_TAGS = tuple(
    qn(f"w:{name}") for name in ("footnoteReference", "endnoteReference", "drawing", "sym")
)
FIELD_MARK_TAG = qn("w:fldChar")
LINK_TAGS = (qn("w:hyperlink"), qn("w:fldSimple"), qn("w:sdtContent"), qn("a:fld"))
# Word splits runs at changes of these properties, which a reader cannot see.
INVISIBLE_PROPERTY_TAGS = (qn("w:lang"), qn("w:noProof"))
INVISIBLE_ATTRIBUTES = (qn("w:hint"), "lang", "dirty", "err")
FALLBACK_TAG = "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback"


@dataclass
class RunGroup:
    """Adjacent text elements that look the same."""

    elements: list[Element]
    style: tuple[object, ...]
    is_link: bool

    @property
    def text(self) -> str:
        return "".join(element.text for element in self.elements)


@dataclass
class Passage:
    """The text of a paragraph between tabs and line breaks, which is translated as a whole."""

    paragraph: Element
    groups: list[RunGroup]

    @cached_property
    def text(self) -> str:
        return "".join(group.text for group in self.groups).strip()

    @cached_property
    def is_fallback(self) -> bool:
        """Word stores a second copy of each text box for older readers."""
        return next(self.paragraph.iterancestors(FALLBACK_TAG), None) is not None

    @cached_property
    def _base_group(self) -> RunGroup:
        lengths: Counter[object] = Counter()
        for group in self.groups:
            lengths[group.style] += len(group.text)
        return max(self.groups, key=lambda group: (not group.is_link, lengths[group.style]))

    @cached_property
    def _spans(self) -> list[Span]:
        base = self._base_group
        return [
            Span(
                group.text,
                is_styled=(group.style, group.is_link) != (base.style, base.is_link),
                is_required=group.is_link,
            )
            for group in self.groups
        ]

    def get_fragments(self) -> list[str]:
        return [
            span.text.strip() for span in self._spans if span.is_styled and has_letters(span.text)
        ]

    def write(self, translations: Translations) -> None:
        original = "".join(span.text for span in self._spans)
        translation = original.replace(self.text, translations[self.text], 1)
        pieces = align_spans(self._spans, translation, translations)
        for group in self.groups:
            for element in group.elements:
                element.text = ""
        for piece in pieces:
            if piece.is_inserted:
                self._insert_run(piece.text, piece.span_index)
            else:
                set_text(self.groups[piece.span_index].elements[0], piece.text)

    def _insert_run(self, text: str, after_index: int) -> None:
        template = self._base_group.elements[0]
        template_run = template.getparent()
        run = template_run.makeelement(template_run.tag)
        run.extend(deepcopy(child) for child in template_run.iterchildren(*PROPERTY_TAGS))
        run.append(template.makeelement(template.tag))
        set_text(run[-1], text)
        if after_index < 0:
            get_outermost_run(self.groups[0].elements[0]).addprevious(run)
        else:
            get_outermost_run(self.groups[after_index].elements[-1]).addnext(run)


def get_outermost_run(text_element: Element) -> Element:
    run = text_element.getparent()
    return run.getparent() if run.getparent().tag == qn("w:hyperlink") else run


def set_text(element: Element, text: str) -> None:
    element.text = text
    if element.tag == qn("w:t"):
        element.set(qn("xml:space"), "preserve")


def describe_style(run: Element) -> tuple[object, ...]:
    style = []
    for properties in run.iterchildren(*PROPERTY_TAGS):
        for node in properties.iter():
            attributes = sorted(
                item for item in node.items() if item[0] not in INVISIBLE_ATTRIBUTES
            )
            is_empty = not attributes and node.tag in (*PROPERTY_TAGS, qn("w:rFonts"))
            if node.tag not in INVISIBLE_PROPERTY_TAGS and not is_empty:
                style.append((node.tag, *attributes))
    return tuple(style)


def read_passages(paragraph: Element) -> list[Passage]:
    passages = [Passage(paragraph, [])]
    is_in_field = False
    previous_container = None
    for element in paragraph.iter(*TEXT_TAGS, *SEPARATOR_TAGS, *ANCHOR_TAGS, FIELD_MARK_TAG):
        # A text box nests its own paragraphs inside a run of this one.
        if next(element.iterancestors(*PARAGRAPH_TAGS)) is not paragraph:
            continue
        if element.tag not in TEXT_TAGS:
            previous_container = None
            if element.tag in SEPARATOR_TAGS:
                passages.append(Passage(paragraph, []))
            elif element.tag == FIELD_MARK_TAG:
                is_in_field = element.get(qn("w:fldCharType")) == "separate"
        elif element.text:
            run = element.getparent()
            container, style = run.getparent(), describe_style(run)
            groups = passages[-1].groups
            if container is previous_container and groups[-1].style == style:
                groups[-1].elements.append(element)
            else:
                groups.append(RunGroup([element], style, is_in_field or container.tag in LINK_TAGS))
            previous_container = container
    return [passage for passage in passages if needs_translation(passage.text)]
