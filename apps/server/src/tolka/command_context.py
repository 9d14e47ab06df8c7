import asyncio
from collections.abc import Awaitable, Callable

import typer

from tolka.context import AppContext
from tolka.core.errors import ApiError
from tolka.core.settings import Settings
from tolka.providers import create_providers


def create_command_context() -> AppContext:
    settings = Settings()
    return AppContext(settings, create_providers(settings))


def run_command(command: Callable[[AppContext], Awaitable[str]]) -> None:
    """Prints the command's result, or its error with exit status 1."""

    async def run_with_context() -> str:
        context = create_command_context()
        try:
            return await command(context)
        finally:
            await context.close()

    try:
        typer.echo(asyncio.run(run_with_context()))
    except (ApiError, OSError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from None
