"""Edits the core properties of a DOCX package, which Word shows under File > Info."""

import zipfile

from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.oxml import parse_xml
from docx.oxml.coreprops import CT_CoreProperties
from docx.oxml.ns import qn
from lxml import etree

from tolka.files.formats.base import add_translation_keyword
from tolka.files.formats.docx_characters import Element

RELATIONSHIPS_PART = "_rels/.rels"
CONTENT_TYPES_PART = "[Content_Types].xml"
DEFAULT_PROPERTIES_PART = "docProps/core.xml"


def label_as_machine_translation(archive: zipfile.ZipFile) -> dict[str, Element]:
    """Return the parts to replace or add, by member name."""
    relationships = parse_xml(archive.read(RELATIONSHIPS_PART))
    relationship = relationships.find(f"*[@Type='{RELATIONSHIP_TYPE.CORE_PROPERTIES}']")
    name = DEFAULT_PROPERTIES_PART if relationship is None else relationship.get("Target")
    name = name.lstrip("/")
    exists = name in archive.namelist()
    # Google Docs exports no core properties.
    properties = parse_xml(archive.read(name)) if exists else CT_CoreProperties.new()
    keywords = properties.find(qn("cp:keywords"))
    if keywords is None:
        keywords = etree.SubElement(properties, qn("cp:keywords"))
    keywords.text = add_translation_keyword(keywords.text or "")

    content_types = parse_xml(archive.read(CONTENT_TYPES_PART))
    if content_types.find(f"*[@ContentType='{CONTENT_TYPE.OPC_CORE_PROPERTIES}']") is None:
        override = {"PartName": f"/{name}", "ContentType": CONTENT_TYPE.OPC_CORE_PROPERTIES}
        append_child(content_types, "Override", override)
    if relationship is None:
        attributes = {"Id": "rIdCore", "Type": RELATIONSHIP_TYPE.CORE_PROPERTIES, "Target": name}
        append_child(relationships, "Relationship", attributes)
    return {name: properties, RELATIONSHIPS_PART: relationships, CONTENT_TYPES_PART: content_types}


def append_child(parent: Element, local_name: str, attributes: dict[str, str]) -> None:
    etree.SubElement(parent, etree.QName(etree.QName(parent).namespace, local_name), attributes)
