from enum import StrEnum


class FailureCode(StrEnum):
    """Why a file was refused or its job failed. The app has a message for each."""

    PASSWORD_PROTECTED = "password_protected"
    DAMAGED_FILE = "damaged_file"
    NO_TEXT_FOUND = "no_text_found"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_PIXELS = "too_many_pixels"
    TOO_MUCH_CONTENT = "too_much_content"
    OCR_UNAVAILABLE = "ocr_unavailable"
    FONT_UNAVAILABLE = "font_unavailable"
    SOURCE_LANGUAGE_UNCLEAR = "source_language_unclear"
    ALREADY_IN_TARGET_LANGUAGE = "already_in_target_language"
    LANGUAGE_PAIR_UNAVAILABLE = "language_pair_unavailable"
    NOT_TRANSLATED = "not_translated"
    OUT_OF_TOKENS = "out_of_tokens"
    OUT_OF_STORAGE = "out_of_storage"
    CANCELLED = "cancelled"
    INTERRUPTED = "interrupted"
    PROCESSING_FAILED = "processing_failed"


class FileProcessingError(Exception):
    def __init__(self, code: FailureCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class NoTextFoundError(FileProcessingError):
    def __init__(self) -> None:
        super().__init__(FailureCode.NO_TEXT_FOUND, "The file contains no text.")
