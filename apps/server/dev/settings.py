"""Local defaults. The keys here are public, so they protect nothing."""

import json
import os
from base64 import b64encode
from pathlib import Path

from tolka.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/tolka_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost")
MODELS_DIRECTORY = Path(os.environ.get("MODELS_DIRECTORY", SERVER_DIRECTORY / "models"))
BIND_ADDRESS = os.environ.get("BIND_ADDRESS", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))


def get_default_environment(smtp_port: int) -> dict[str, str]:
    """Returns the variables that a deployment would set. The real environment overrides them."""
    hosts = ("localhost", "127.0.0.1")
    origins = [f'"http://{host}:{port}"' for host in hosts for port in (PREVIEW_PORT, API_PORT)]
    redirect_uris = ["com.tolka.app:/sso", *(f"http://{host}:{PREVIEW_PORT}/sso" for host in hosts)]
    return {
        "DATABASE_URL": DATABASE_URL,
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": REDIS_URL,
        "REDIS_PREFIX": DATABASE_URL.rpartition("/")[2],
        "PUBLIC_URL": os.environ.get("API_URL", f"http://localhost:{API_PORT}"),
        "ALLOWED_ORIGINS": f"[{','.join(origins)}]",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "MASTER_KEYS__1": b64encode(b"development-only-master-key-0123").decode(),
        "AUTH__SIGN_IN_RATE_LIMIT_PER_ADDRESS": "1000/minute",
        "MODELS_DIRECTORY": str(MODELS_DIRECTORY),
        "TRANSLATION__APPROVED_ENGINES": '["firefox", "opus-mt", "apertium"]',
        "MAIL__HOST": "127.0.0.1",
        "MAIL__PORT": str(smtp_port),
        "MAIL__SECURITY": "none",
        "MAIL__SENDER": "Tolka <no-reply@tolka.test>",
        "SSO__APP_REDIRECT_URIS": json.dumps(redirect_uris),
        "STORAGE__URL": str(SERVER_DIRECTORY / "var" / "files"),
    }


def load_dev_settings(smtp_port: int) -> Settings:
    """Exports the defaults, so that child processes get the same settings."""
    for name, value in get_default_environment(smtp_port).items():
        os.environ.setdefault(name, value)
    return Settings()
