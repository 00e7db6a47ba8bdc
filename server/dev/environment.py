"""Development values for the server's settings. A variable that is already set takes precedence."""

import os
from pathlib import Path
from tempfile import gettempdir

from dev.databases import get_database_name

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/crewline_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))

# Derived from API_PORT, so that two development servers can run side by side.
STAND_IN_HTTP_PORT = API_PORT + 1000
STAND_IN_SMTP_PORT = API_PORT + 2000
STAND_IN_URL = f"http://127.0.0.1:{STAND_IN_HTTP_PORT}"


def build_core_environment(database_url: str, api_port: int) -> dict[str, str]:
    database_name = get_database_name(database_url)
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": database_name,
        "SECRET_KEY": "development-secret-key-for-local-use-only",
        "PUBLIC_URL": f"http://127.0.0.1:{api_port}",
        "STORAGE_DIRECTORY": str(Path(gettempdir()) / f"{database_name}_files"),
    }


def build_stand_in_environment(stand_in_url: str, smtp_port: int) -> dict[str, str]:
    return {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Crewline <crewline@northlight.example>",
        "TELEGRAM_API_URL": f"{stand_in_url}/telegram",
        "TELEGRAM_BOT_TOKEN": "1000:development",
        "TELEGRAM_BOT_USERNAME": "crewline_dev_bot",
        "TRANSLATION_URL": f"{stand_in_url}/translation",
    }


def apply_development_environment() -> None:
    defaults = {
        **build_core_environment(DATABASE_URL, API_PORT),
        **build_stand_in_environment(STAND_IN_URL, STAND_IN_SMTP_PORT),
        "LOG_LEVEL": "WARNING",
        "PASSWORD_HASH_ROUNDS": "6",
        "REQUESTS_PER_MINUTE": "600000",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
