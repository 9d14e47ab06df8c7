from dataclasses import replace

from dev.scripted_recognizer import add_scripted_captions
from tolka.core.settings import Settings
from tolka.providers import Providers, create_providers


def create_dev_providers(settings: Settings) -> Providers:
    """The real providers, with a stand-in for each service that cannot run locally."""
    providers = create_providers(settings)
    return replace(
        providers,
        recognition=add_scripted_captions(providers.recognition),
    )
