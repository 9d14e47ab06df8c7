from dataclasses import replace

from dev.dns import MemoryDnsResolver
from dev.identity_provider import create_dev_oidc_client
from dev.scripted_recognizer import add_scripted_captions
from tolka.core.settings import Settings
from tolka.providers import Providers, create_providers


def create_dev_providers(settings: Settings) -> Providers:
    """The real providers, with a stand-in for each service that cannot run locally."""
    providers = create_providers(settings)
    dns_resolver = MemoryDnsResolver()
    return replace(
        providers,
        dns_resolver=dns_resolver,
        oidc_client=create_dev_oidc_client(settings, dns_resolver),
        recognition=add_scripted_captions(providers.recognition),
    )
