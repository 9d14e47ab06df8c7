"""The dev entry: the API, a worker and a mail sink, on a migrated database with test logins."""

import asyncio
import json
import os
import signal
import sys
from contextlib import suppress

import typer
import uvicorn
import uvloop

from dev.accounts import TEST_LOGINS, seed_test_logins
from dev.identity_provider import PROVIDER_PATH, create_identity_provider, get_issuer
from dev.logs import configure_dev_logging
from dev.mail_sink import run_mail_sink
from dev.model_server import create_model_app, describe_stand_in_models
from dev.organizations import router as organizations_router
from dev.organizations import seed_test_organization
from dev.prerequisites import bind_api_socket, require_services
from dev.providers import create_dev_providers
from dev.router import create_dev_router
from dev.settings import API_PORT, BIND_ADDRESS, load_dev_settings
from tolka.app import create_app


async def serve_api(with_worker: bool) -> None:
    await require_services()
    api_socket = bind_api_socket()
    stand_in_models = describe_stand_in_models(f"http://{BIND_ADDRESS}:{API_PORT}/dev/models")
    os.environ.setdefault("ASSISTANT__MODELS", json.dumps(stand_in_models))
    async with run_mail_sink() as mail_sink:
        settings = load_dev_settings(mail_sink.port)
        app = create_app(settings, create_dev_providers(settings))
        app.include_router(create_dev_router(mail_sink))
        app.mount("/dev/models", create_model_app())
        app.include_router(organizations_router)
        app.mount(PROVIDER_PATH, create_identity_provider(get_issuer(settings)))
        await seed_test_logins(app.state.context)
        await seed_test_organization(app.state.context)
        worker = (
            await asyncio.create_subprocess_exec(sys.executable, "-m", "dev.worker")
            if with_worker
            else None
        )
        print(f"API: {settings.public_url}")
        print(f"Test logins: {', '.join(login.email for login in TEST_LOGINS)}", flush=True)
        try:
            config = uvicorn.Config(
                app, log_config=None, access_log=False, timeout_graceful_shutdown=5
            )
            await uvicorn.Server(config).serve([api_socket])
        finally:
            if worker is not None:
                with suppress(ProcessLookupError):
                    worker.terminate()
                await worker.wait()


def run_dev_server(worker: bool = True) -> None:
    configure_dev_logging()
    # uvicorn raises the signal again after its shutdown, which would skip stopping the worker.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        uvloop.run(serve_api(worker))


if __name__ == "__main__":
    typer.run(run_dev_server)
