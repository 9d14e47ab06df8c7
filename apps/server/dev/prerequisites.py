"""Ends the dev entry with one line when something that it needs is missing."""

import asyncio
import importlib
import shutil
import socket
import sys

import asyncpg
from redis.asyncio import Redis
from redis.exceptions import RedisError

from dev.database import prepare_database
from dev.settings import API_PORT, BIND_ADDRESS, DATABASE_URL, MODELS_DIRECTORY, REDIS_URL
from tolka.engines.translation.apertium import ApertiumEngine

FEATURES_BY_OPTIONAL_PROGRAM = {
    "espeak-ng": "the server's speech synthesis",
    "fc-match": "translated photos and PDFs (it is part of fontconfig)",
    "tesseract": "translation of photos and scanned PDFs",
}


def require_translation_engine() -> None:
    has_models = any((MODELS_DIRECTORY / name).is_dir() for name in ("firefox", "opus-mt"))
    if not has_models and not ApertiumEngine().pairs:
        raise SystemExit(
            "Apertium was not found, or has no language pair. Install apertium-eng-spa, or run: "
            "poetry -C apps/server run tolka models fetch es"
        )


def require_opencv() -> None:
    try:
        importlib.import_module("cv2")
    except ImportError as error:
        raise SystemExit(
            f"Cannot load OpenCV. Install libgl1 and libglib2.0-0. ({error})"
        ) from None


def warn_about_missing_programs() -> None:
    for program, feature in FEATURES_BY_OPTIONAL_PROGRAM.items():
        if shutil.which(program) is None:
            print(f"{program} was not found. Install it to enable {feature}.", file=sys.stderr)


async def require_services() -> None:
    try:
        await prepare_database(DATABASE_URL)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({error})"
        ) from None
    try:
        async with Redis.from_url(REDIS_URL) as redis:
            await redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis. Start it, or set REDIS_URL. ({error})") from None


def bind_api_socket() -> socket.socket:
    try:
        return socket.create_server((BIND_ADDRESS, API_PORT))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on port {API_PORT}. Free it, or set API_PORT. ({error})"
        ) from None


if __name__ == "__main__":
    require_translation_engine()
    require_opencv()
    asyncio.run(require_services())
    bind_api_socket().close()
    warn_about_missing_programs()
