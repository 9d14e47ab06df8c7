from pathlib import PurePosixPath
from urllib.parse import unquote

import regex

PDF = "application/pdf"
DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
TXT = "text/plain"
PNG = "image/png"
JPEG = "image/jpeg"
PHOTO_TYPES = (PNG, JPEG)
EXTENSIONS = {PDF: ".pdf", DOCX: ".docx", TXT: ".txt", PNG: ".png", JPEG: ".jpg"}

KNOWN_EXTENSION = regex.compile(r"\.(pdf|docx|txt|png|jpe?g)$", regex.IGNORECASE)
UNSAFE_CHARACTERS = regex.compile(r'[\p{Cc}\p{Bidi_Control}<>:"|?*]')
# File systems allow 255 bytes, and the output's name adds a language tag.
MAX_STEM_BYTES = 200


def normalize_file_name(file_name: str, mime: str) -> str:
    """Return a name that is safe to save, with the extension of the file's real type."""
    # React Native percent-encodes the names of multipart files.
    base_name = PurePosixPath(unquote(file_name).replace("\\", "/")).name
    stem = UNSAFE_CHARACTERS.sub("", KNOWN_EXTENSION.sub("", base_name)).strip(" .")
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return f"{stem or 'file'}{EXTENSIONS[mime]}"


def build_output_name(file_name: str, target_lang: str) -> str:
    path = PurePosixPath(file_name)
    return f"{path.stem} ({target_lang}){path.suffix}"
