import os
from datetime import timedelta

from pydantic import BaseModel, Field, SecretStr


class SpeechSettings(BaseModel):
    # Threads per API process for the local recognisers. One core is left to the event loop.
    thread_count: int = Field(default=max(2, (os.cpu_count() or 1) - 1), ge=1)
    # An API process refuses streams past `thread_count * streams_per_thread`.
    streams_per_thread: int = Field(default=6, ge=1)
    max_streams_per_user: int = 4
    # The time between partial captions while every stream has a thread to itself.
    update_interval: timedelta = timedelta(milliseconds=190)
    # A stream that receives no audio for this long is ended and saved.
    resume_timeout: timedelta = timedelta(seconds=30)
    start_rate_limit: str = "120/minute"
    synthesis_rate_limit: str = "120/minute"
    # Recognisers that may receive healthcare content. Local engines send audio nowhere.
    approved_engines: set[str] = {"moonshine", "vosk"}
    vosk_memory_limit_mb: int = 2_048
    # The base URL of an OpenAI-compatible transcription server, such as http://whisper:8080/v1.
    whisper_url: str | None = None
    whisper_api_key: SecretStr = SecretStr("unused")
    whisper_model: str = "whisper-1"
    whisper_concurrency: int = Field(default=2, ge=1)
