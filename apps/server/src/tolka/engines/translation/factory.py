import os
from pathlib import Path
from typing import Literal

import structlog
from pydantic import BaseModel, PositiveInt

from tolka.engines.translation.apertium import ApertiumEngine
from tolka.engines.translation.base import TranslationEngine
from tolka.engines.translation.firefox import FirefoxEngine
from tolka.engines.translation.model_cache import DEFAULT_MEMORY_LIMIT_BYTES, MEGABYTE, ModelCache
from tolka.engines.translation.opus_mt import OpusMtEngine
from tolka.engines.translation.translator import Translator

logger = structlog.get_logger()

EngineName = Literal["firefox", "opus-mt", "apertium"]
ENGINE_NAMES: list[EngineName] = ["firefox", "opus-mt", "apertium"]


class TranslationSettings(BaseModel):
    engines: list[EngineName] = ENGINE_NAMES
    # For healthcare accounts. Apertium turns "chest pain" into the pain of a treasure chest.
    approved_engines: list[EngineName] = ["firefox", "opus-mt"]
    memory_limit_mb: PositiveInt = DEFAULT_MEMORY_LIMIT_BYTES // MEGABYTE
    worker_count: PositiveInt = min(4, os.cpu_count() or 1)


def create_translator(settings: TranslationSettings, models_directory: Path) -> Translator:
    model_cache = ModelCache(settings.memory_limit_mb * MEGABYTE)
    available_engines: list[TranslationEngine] = [
        FirefoxEngine(models_directory, model_cache, settings.worker_count),
        OpusMtEngine(models_directory, model_cache, settings.worker_count),
        ApertiumEngine(model_cache),
    ]
    engines = [engine for engine in available_engines if engine.name in settings.engines]
    for engine in engines:
        if not engine.pairs:
            logger.info("translation_engine_not_installed", engine=engine.name)
    return Translator([engine for engine in engines if engine.pairs], settings.approved_engines)
