"""Each kind of downloadable model: where it comes from and how it becomes an installed one."""

import json
import shutil
import tempfile
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from fxtranslate import discovery

from tolka.engines.downloads.downloader import Downloader, ModelFetchError
from tolka.engines.downloads.firefox_records import FirefoxFile

OPUS_MT_HOST = "https://object.pouta.csc.fi"


class ModelPackage(Protocol):
    @property
    def path(self) -> Path:
        """The file or directory whose existence means that the model is installed."""

    def build(self, downloader: Downloader, output_path: Path) -> None:
        """Create at `output_path` what belongs at `path`."""


def install_package(package: ModelPackage, downloader: Downloader) -> None:
    """One rename completes the installation, so a server never sees part of a model."""
    package.path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(prefix=".", dir=package.path.parent) as staging_directory:
        output_path = Path(staging_directory) / package.path.name
        try:
            package.build(downloader, output_path)
        except (OSError, KeyError, RuntimeError, ValueError, zipfile.BadZipFile) as error:
            raise ModelFetchError(f"Cannot install {package.path.name}: {error}") from error
        output_path.rename(package.path)


@dataclass(frozen=True)
class FirefoxPackage:
    path: Path
    files: list[FirefoxFile]

    def build(self, downloader: Downloader, output_path: Path) -> None:
        output_path.mkdir()
        for file in self.files:
            download_path = downloader.download_file(file.url, file.name)
            compressed = download_path.read_bytes()
            download_path.unlink()
            content = discovery.verify_and_decompress(compressed, file.decompressed_hash)
            # The worker finds each file by its type.
            (output_path / f"{file.file_type}.bin").write_bytes(content)


@dataclass(frozen=True)
class OpusMtPackage:
    path: Path
    release: str

    def build(self, downloader: Downloader, output_path: Path) -> None:
        # The import is slow, and every `tolka` command loads this module.
        from ctranslate2.converters import OpusMTConverter

        url = f"{OPUS_MT_HOST}/{self.release}.zip"
        with _extract_archive(downloader, url, output_path) as directory:
            for path in directory.glob("*.vocab"):
                _convert_vocabulary_to_yaml(path)
            OpusMTConverter(str(directory)).convert(str(output_path), quantization="int8")
            for path in (directory / "source.spm", directory / "target.spm"):
                shutil.copy(path, output_path)
            for path in directory.glob("LICENSE*"):
                shutil.copy(path, output_path)


@dataclass(frozen=True)
class VoskPackage:
    path: Path
    url: str

    def build(self, downloader: Downloader, output_path: Path) -> None:
        with _extract_archive(downloader, self.url, output_path) as directory:
            [model_directory] = directory.glob("vosk-model*")
            model_directory.rename(output_path)


@dataclass(frozen=True)
class SingleFilePackage:
    path: Path
    url: str

    def build(self, downloader: Downloader, output_path: Path) -> None:
        shutil.move(downloader.download_file(self.url, self.path.name), output_path)


def _convert_vocabulary_to_yaml(path: Path) -> None:
    """Some releases, such as eng-tha, list one token a line. The converter reads only YAML."""
    tokens = path.read_text("utf-8").removesuffix("\n").split("\n")
    lines = (f"{json.dumps(t, ensure_ascii=False)}: {index}\n" for index, t in enumerate(tokens))
    path.write_text("".join(lines), "utf-8")


@contextmanager
def _extract_archive(downloader: Downloader, url: str, output_path: Path) -> Iterator[Path]:
    archive_path = downloader.download_file(url, output_path.name)
    with tempfile.TemporaryDirectory(dir=output_path.parent) as directory:
        try:
            # Extraction verifies the checksum of every member.
            with zipfile.ZipFile(archive_path) as archive:
                archive.extractall(directory)
        finally:
            archive_path.unlink()
        yield Path(directory)
