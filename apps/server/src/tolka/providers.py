"""The engines and integrations that an entry point hands to the application."""

from dataclasses import dataclass

from tolka.core.clock import Clock, get_system_time
from tolka.core.settings import Settings
from tolka.engines.ocr.base import OcrEngine
from tolka.engines.ocr.tesseract import TesseractEngine
from tolka.integrations.file_storage import FileStorage
from tolka.integrations.mail import Mailer


@dataclass(frozen=True)
class Providers:
    clock: Clock
    file_storage: FileStorage
    mailer: Mailer
    ocr: OcrEngine

    async def close(self) -> None:
        """Stops the processes and connections that the providers own."""


def create_providers(settings: Settings) -> Providers:
    return Providers(
        clock=get_system_time,
        file_storage=FileStorage(settings.storage.url),
        mailer=Mailer(settings.mail),
        ocr=TesseractEngine(),
    )
