import os
from typing import Literal

from pydantic import BaseModel, PositiveInt

EngineName = Literal["firefox", "opus-mt", "apertium"]


class TranslationSettings(BaseModel):
    engines: list[EngineName] = ["firefox", "opus-mt", "apertium"]
    # For healthcare accounts. Apertium turns "chest pain" into the pain of a treasure chest.
    approved_engines: list[EngineName] = ["firefox", "opus-mt"]
    # For the loaded translation models of one API or worker process.
    memory_limit_mb: PositiveInt = 4096
    worker_count: PositiveInt = min(4, os.cpu_count() or 1)
    rate_limit_per_user: str = "600/minute"
