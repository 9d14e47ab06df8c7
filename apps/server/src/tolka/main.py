"""The production entry of the API: `uvicorn tolka.main:app`."""

from tolka.app import create_app
from tolka.core.logging import configure_logging
from tolka.core.settings import Settings
from tolka.providers import create_providers

configure_logging()
settings = Settings()
app = create_app(settings, create_providers(settings))
