"""The worker of the dev entry, which exports its settings to this process."""

import asyncio
from contextlib import suppress

from dev.logs import configure_dev_logging
from dev.providers import create_dev_providers
from tolka.context import AppContext
from tolka.core.settings import Settings
from tolka.worker import run_worker

if __name__ == "__main__":
    configure_dev_logging()
    settings = Settings()
    with suppress(asyncio.CancelledError):
        asyncio.run(run_worker(AppContext(settings, create_dev_providers(settings))))
