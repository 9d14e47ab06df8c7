"""Mozilla's list of Firefox Translations files, which its Remote Settings service publishes."""

from typing import Literal

from pydantic import AliasPath, BaseModel, Field, ValidationError
from pydantic.alias_generators import to_camel

from tolka.engines.downloads.downloader import Downloader, ModelFetchError
from tolka.engines.translation.base import LanguagePair

RECORDS_URL = (
    "https://firefox.settings.services.mozilla.com"
    "/v1/buckets/main/collections/translations-models-v2/records"
)
ATTACHMENTS_URL = "https://firefox-settings-attachments.cdn.mozilla.net"
# The major version that fxtranslate reads. Pre-releases, such as 3.0a1, do not match.
VERSION_PATTERN = r"^3\.\d+$"


class FirefoxFile(BaseModel, alias_generator=to_camel):
    name: str
    file_type: Literal["model", "vocab", "srcvocab", "trgvocab", "lex"]
    source_language: str
    target_language: str
    version: str = Field(pattern=VERSION_PATTERN)
    architecture: str | None = None
    decompressed_hash: str
    location: str = Field(validation_alias=AliasPath("attachment", "location"))

    @property
    def url(self) -> str:
        return f"{ATTACHMENTS_URL}/{self.location}"


class _Records(BaseModel):
    data: list[dict[str, object]]


def fetch_firefox_files(downloader: Downloader) -> list[FirefoxFile]:
    """Skips the records of other versions and of unknown kinds."""
    try:
        records = _Records.model_validate_json(downloader.fetch_text(RECORDS_URL)).data
    except ValidationError as error:
        raise ModelFetchError(f"{RECORDS_URL} did not return a list of records") from error
    files = []
    for record in records:
        try:
            files.append(FirefoxFile.model_validate(record))
        except ValidationError:
            continue
    return files


def select_newest_files(files: list[FirefoxFile], pair: LanguagePair) -> list[FirefoxFile]:
    """Return the files of the newest model for `pair`, or none if it has no model."""
    pair_files = [file for file in files if (file.source_language, file.target_language) == pair]
    models = [file for file in pair_files if file.file_type == "model"]
    if not models:
        return []
    newest = max(models, key=lambda file: int(file.version.partition(".")[2]))
    return [
        file
        for file in pair_files
        if file.version == newest.version and file.architecture in (newest.architecture, None)
    ]
