from pathlib import Path

from pydantic import BaseModel


class AnalyticsSettings(BaseModel):
    # An English spaCy pipeline: the directory with its config.cfg. Without it TextBlob is used.
    spacy_model_directory: Path | None = None
