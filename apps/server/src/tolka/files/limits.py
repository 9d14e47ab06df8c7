"""Limits on one file. docs/limits.md states the same values."""

from tolka.files.failures import FailureCode, FileProcessingError

MAX_FILE_BYTES = 20 * 2**20
MAX_UNZIPPED_BYTES = 200 * 2**20
MAX_XML_BYTES = 60 * 2**20
MAX_PAGE_COUNT = 1_000
MAX_CHARACTER_COUNT = 3_000_000
MAX_PIXEL_COUNT = 120_000_000


def check_limit(code: FailureCode, name: str, value: int, limit: int) -> None:
    if value > limit:
        raise FileProcessingError(code, f"The {name} is {value}; the limit is {limit}.")
