"""The `tolka` command, for operators."""

import asyncio
from contextlib import suppress

import typer

from tolka.command_context import create_command_context
from tolka.core.logging import configure_logging
from tolka.healthcare.commands import app as healthcare_app
from tolka.reports.commands import app as reports_app
from tolka.translation.commands import app as models_app
from tolka.worker import run_worker

# Typer's own tracebacks print local variables, which can hold keys and content.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(healthcare_app, name="healthcare")
app.add_typer(models_app, name="models")
app.add_typer(reports_app, name="reports")


@app.callback()
def prepare_command() -> None:
    """Operate a Tolka server. Settings come from the environment."""
    configure_logging()


@app.command("worker")
def start_worker() -> None:
    """Run background jobs until interrupted."""
    with suppress(asyncio.CancelledError):
        asyncio.run(run_worker(create_command_context()))
