"""`tolka models`. It needs no database and no setting other than the model directory."""

from pathlib import Path
from typing import Annotated

import httpx
import typer
from rich.console import Console
from rich.table import Table

from tolka.core.settings import DEFAULT_MODELS_DIRECTORY
from tolka.engines.downloads.downloader import Downloader, ModelFetchError
from tolka.engines.downloads.firefox_records import fetch_firefox_files
from tolka.engines.downloads.packages import ModelPackage, install_package
from tolka.engines.downloads.selection import (
    DIRECTIONS,
    select_speaker_package,
    select_translation_packages,
    select_vosk_package,
)
from tolka.engines.languages import LANGUAGES, Language, ModelDirection
from tolka.engines.translation.base import get_model_pair
from tolka.engines.translation.firefox import get_firefox_directory
from tolka.engines.translation.opus_mt import get_opus_mt_directory

TIMEOUT_SECONDS = 60

app = typer.Typer(no_args_is_help=True, help="List and download translation and speech models.")

ModelsDirectory = Annotated[Path, typer.Option("--directory", envvar="MODELS_DIRECTORY")]
LanguageCodes = Annotated[list[str] | None, typer.Argument(help="Language codes, such as es pt.")]


@app.command("list")
def list_models(
    codes: LanguageCodes = None, directory: ModelsDirectory = DEFAULT_MODELS_DIRECTORY
) -> None:
    """Show the models of each language, with a * on the installed ones."""
    table = Table("Code", "Language", "From English", "To English", "Speech", box=None)
    for language in _get_languages(codes or list(LANGUAGES)):
        vosk_package = select_vosk_package(directory, language)
        table.add_row(
            language.code,
            language.name + (" (experimental)" if language.is_experimental else ""),
            *(_describe_models(directory, language, direction) for direction in DIRECTIONS),
            _mark_installed("vosk", vosk_package.path) if vosk_package else "",
        )
    Console().print(table)
    typer.echo(f"Speakers: {_mark_installed('campplus', select_speaker_package(directory).path)}")


@app.command("fetch")
def fetch_models(
    codes: LanguageCodes = None,
    all_languages: Annotated[bool, typer.Option("--all", help="Every language.")] = False,
    speech: Annotated[bool, typer.Option(help="Include speech recognition models.")] = True,
    speakers: Annotated[bool, typer.Option(help="Include the speaker model.")] = False,
    fallbacks: Annotated[bool, typer.Option(help="Add OPUS-MT behind Firefox pairs.")] = False,
    mirror: Annotated[str | None, typer.Option(help="Fetch MIRROR/HOST/PATH instead.")] = None,
    directory: ModelsDirectory = DEFAULT_MODELS_DIRECTORY,
) -> None:
    """Download the best models for the languages. Run it again to resume."""
    languages = _get_languages(list(LANGUAGES) if all_languages else codes or [])
    if not languages and not speakers:
        raise typer.BadParameter("Name at least one language code, --all or --speakers.")
    with httpx.Client(follow_redirects=True, timeout=TIMEOUT_SECONDS) as client:
        downloader = Downloader(client, directory / ".downloads", mirror)
        try:
            firefox_files = fetch_firefox_files(downloader) if languages else []
        except ModelFetchError as error:
            typer.echo(error, err=True)
            raise typer.Exit(1) from error
        packages = select_translation_packages(
            directory, languages, firefox_files, include_fallbacks=fallbacks
        )
        if speech:
            packages += filter(None, (select_vosk_package(directory, item) for item in languages))
        if speakers:
            packages.append(select_speaker_package(directory))
        _install_packages(packages, downloader)


def _install_packages(packages: list[ModelPackage], downloader: Downloader) -> None:
    failure_count = 0
    for package in {package.path: package for package in packages}.values():
        try:
            if not package.path.exists():
                install_package(package, downloader)
            typer.echo(f"Installed: {package.path}")
        except ModelFetchError as error:
            typer.echo(error, err=True)
            failure_count += 1
    if failure_count:
        typer.echo(f"Models that failed: {failure_count}. Run the command again.", err=True)
        raise typer.Exit(1)
    typer.echo("Restart the API and the worker to use new models.")


def _get_languages(codes: list[str]) -> list[Language]:
    if unknown_codes := [code for code in codes if code not in LANGUAGES]:
        message = f"Unknown language codes: {', '.join(unknown_codes)}. See `tolka models list`."
        raise typer.BadParameter(message)
    return [LANGUAGES[code] for code in codes]


def _describe_models(directory: Path, language: Language, direction: ModelDirection) -> str:
    descriptions = []
    firefox_path = get_firefox_directory(directory, get_model_pair(language.code, direction))
    if direction in language.firefox or firefox_path.exists():
        descriptions.append(_mark_installed("firefox", firefox_path))
    if model := language.opus_mt.get(direction):
        descriptions.append(_mark_installed("opus-mt", get_opus_mt_directory(directory, model)))
    return " ".join(descriptions)


def _mark_installed(name: str, path: Path) -> str:
    return f"{name}*" if path.exists() else name
