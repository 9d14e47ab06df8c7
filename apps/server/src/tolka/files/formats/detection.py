"""Identifies a file by its content. Its name and declared type are never trusted."""

import charset_normalizer
import filetype

from tolka.files.file_types import DOCX, EXTENSIONS, PDF, PHOTO_TYPES, TXT
from tolka.files.formats.base import Document
from tolka.files.formats.docx import OLE_SIGNATURE, DocxDocument
from tolka.files.formats.pdf import PdfDocument
from tolka.files.formats.photo import PhotoDocument
from tolka.files.formats.plain_text import PlainTextDocument, decode_text


def detect_mime(content: bytes) -> str | None:
    """Return one of the supported types, or None."""
    # Member names are stored uncompressed, so this also recognises a truncated package.
    if content.startswith(b"PK\x03\x04"):
        return DOCX if b"word/" in content else None
    if content.startswith(OLE_SIGNATURE):
        return DOCX if "EncryptedPackage".encode("utf-16-le") in content else None
    # Web servers often send blank lines before a PDF's header, which readers accept.
    if content.lstrip().startswith(b"%PDF-"):
        return PDF
    guessed_mime = filetype.guess_mime(content)
    if guessed_mime in EXTENSIONS:
        return str(guessed_mime)
    if guessed_mime in ("application/rtf", "application/postscript"):
        return None
    # Other signatures are too short to rule text out: "BMW" starts like a bitmap.
    text = decode_text(content, None)
    if text is not None:
        return None if "\0" in text and charset_normalizer.is_binary(content) else TXT
    # The file can still be text in a code page that only its source language selects.
    return None if guessed_mime or charset_normalizer.is_binary(content) else TXT


def open_document(
    content: bytes, mime: str, source_language: str | None, target_language: str
) -> Document:
    if mime == PDF:
        return PdfDocument(content, target_language)
    if mime == DOCX:
        return DocxDocument(content, target_language)
    if mime in PHOTO_TYPES:
        return PhotoDocument(content, mime, target_language)
    return PlainTextDocument(content, source_language)
