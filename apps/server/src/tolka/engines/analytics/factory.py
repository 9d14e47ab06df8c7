from pathlib import Path

import structlog

from tolka.engines.analytics.analyzer import TextAnalyzer
from tolka.engines.analytics.spacy_extractor import SpacyExtractor
from tolka.engines.analytics.textblob_extractor import TextBlobExtractor


def create_text_analyzer(spacy_model_directory: Path | None) -> TextAnalyzer:
    if spacy_model_directory is None:
        return TextAnalyzer(TextBlobExtractor())
    if not (spacy_model_directory / "config.cfg").is_file():
        structlog.get_logger().warning("model_missing", engine="spacy")
        return TextAnalyzer(TextBlobExtractor())
    return TextAnalyzer(SpacyExtractor(spacy_model_directory))
