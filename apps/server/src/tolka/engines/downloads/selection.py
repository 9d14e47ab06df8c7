"""Chooses the best downloadable models for a set of languages."""

from collections.abc import Sequence
from pathlib import Path
from typing import get_args

from tolka.engines.downloads.firefox_records import FirefoxFile, select_newest_files
from tolka.engines.downloads.packages import (
    FirefoxPackage,
    ModelPackage,
    OpusMtPackage,
    SingleFilePackage,
    VoskPackage,
)
from tolka.engines.languages import Language, ModelDirection
from tolka.engines.recognition.vosk_models import VOSK_MODELS
from tolka.engines.speakers.neural import SPEAKER_MODEL_URL
from tolka.engines.translation.base import get_model_pair
from tolka.engines.translation.firefox import get_firefox_directory
from tolka.engines.translation.opus_mt import get_opus_mt_directory

DIRECTIONS: tuple[ModelDirection, ...] = get_args(ModelDirection)


def select_translation_packages(
    models_directory: Path,
    languages: Sequence[Language],
    firefox_files: list[FirefoxFile],
    *,
    include_fallbacks: bool = False,
) -> list[ModelPackage]:
    """Firefox Translations where Mozilla has the pair, and OPUS-MT elsewhere."""
    packages: list[ModelPackage] = []
    for language in languages:
        for direction in DIRECTIONS:
            pair = get_model_pair(language.code, direction)
            if files := select_newest_files(firefox_files, pair):
                packages.append(
                    FirefoxPackage(get_firefox_directory(models_directory, pair), files)
                )
            if (model := language.opus_mt.get(direction)) and (include_fallbacks or not files):
                path = get_opus_mt_directory(models_directory, model)
                packages.append(OpusMtPackage(path, model.release))
    return packages


def select_vosk_package(models_directory: Path, language: Language) -> ModelPackage | None:
    model = VOSK_MODELS.get(language.code)
    return VoskPackage(models_directory / "vosk" / language.code, model.url) if model else None


def select_speaker_package(models_directory: Path) -> ModelPackage:
    return SingleFilePackage(models_directory / "speakers" / "campplus.onnx", SPEAKER_MODEL_URL)
