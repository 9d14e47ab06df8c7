"""`tolka reports`."""

import asyncio
from datetime import timedelta
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from tolka.command_context import run_command
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.report import Report
from tolka.models.user import User
from tolka.reports.service import build_report_view, list_reports_for_operator
from tolka.storage.service import get_owned_file, read_file

app = typer.Typer(no_args_is_help=True, help="Review the assistant replies that users reported.")


@app.command("list")
def list_reports(
    days: Annotated[int, typer.Option(min=1, max=36_500, help="The oldest age to list.")] = 30,
    limit: Annotated[int, typer.Option(min=1)] = 100,
) -> None:
    """Print one JSON object for each report, newest first."""
    run_command(lambda context: format_reports(context, timedelta(days=days), limit))


@app.command("save-image")
def save_image(report_id: UUID, output_path: Path) -> None:
    """Write a reported image to a file, while its conversation exists."""
    run_command(lambda context: write_reported_image(context, report_id, output_path))


async def format_reports(context: AppContext, max_age: timedelta, limit: int) -> str:
    async with context.database.read() as db_session:
        since = context.get_time() - max_age
        reports = await list_reports_for_operator(db_session, context, since, limit)
    return "\n".join(report.model_dump_json() for report in reports)


async def write_reported_image(context: AppContext, report_id: UUID, output_path: Path) -> str:
    async with context.database.read() as db_session:
        report = await db_session.get(Report, report_id)
        user = await db_session.get(User, report.user_id) if report else None
        if report is None or user is None or user.is_healthcare:
            raise NotFoundError(f"Report {report_id} does not exist or is withheld.")
        file_id = build_report_view(context.get_cipher(user), report).image_file_id
        file = await get_owned_file(db_session, context, user, file_id)
    await asyncio.to_thread(output_path.write_bytes, await read_file(context, user, file))
    return f"Wrote {output_path}."
