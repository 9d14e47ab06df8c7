"""The engines and integrations that an entry point hands to the application."""

from dataclasses import dataclass

from tolka.core.clock import Clock, get_system_time
from tolka.core.settings import Settings
from tolka.integrations.mail import Mailer


@dataclass(frozen=True)
class Providers:
    clock: Clock
    mailer: Mailer

    async def close(self) -> None:
        """Stops the processes and connections that the providers own."""


def create_providers(settings: Settings) -> Providers:
    return Providers(
        clock=get_system_time,
        mailer=Mailer(settings.mail),
    )
