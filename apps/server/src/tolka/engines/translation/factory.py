from pathlib import Path

import structlog

from tolka.core.settings.translation import TranslationSettings
from tolka.engines.translation.apertium import ApertiumEngine
from tolka.engines.translation.base import TranslationEngine
from tolka.engines.translation.firefox import FirefoxEngine
from tolka.engines.translation.model_cache import MEGABYTE, ModelCache
from tolka.engines.translation.opus_mt import OpusMtEngine
from tolka.engines.translation.translator import Translator

logger = structlog.get_logger()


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
