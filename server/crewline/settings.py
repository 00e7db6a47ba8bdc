"""Server settings, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl

    redis_key_prefix: str = "crewline"
    storage_directory: Path = Path("/var/lib/crewline/files")
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
    requests_per_minute: int = Field(default=6000, gt=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    telegram_bot_token: SecretStr | None = None
    telegram_bot_username: str | None = None
    telegram_api_url: BaseUrl = "https://api.telegram.org"

    translation_engine: Literal["libretranslate", "apertium"] = "libretranslate"
    translation_url: BaseUrl | None = None
    translation_api_key: SecretStr | None = None
    translation_timeout_seconds: float = Field(default=20, gt=0)


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
