from tolka.core.settings import Settings
from tolka.providers import Providers, create_providers


def create_dev_providers(settings: Settings) -> Providers:
    """The real providers, with a stand-in for each service that cannot run locally."""
    return create_providers(settings)
