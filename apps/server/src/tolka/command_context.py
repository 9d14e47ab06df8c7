from tolka.context import AppContext
from tolka.core.settings import Settings
from tolka.providers import create_providers


def create_command_context() -> AppContext:
    settings = Settings()
    return AppContext(settings, create_providers(settings))
