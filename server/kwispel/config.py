"""Settings, read from environment variables of the same name in upper case."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_JSON_BODY_BYTES = 64 * 1024
SESSION_LIFETIME = timedelta(days=90)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgresql://")
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")

    media_directory: Path = Path("var/media")
    tile_cache_directory: Path = Path("var/tiles")

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_default_sender: str = "Kwispel <kwispel@localhost>"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": SESSION_LIFETIME,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Bound values hold email addresses and positions, which must stay out of the log.
            "hide_parameters": True,
            "pool_pre_ping": True,
            # JIT compilation takes longer than any of this server's queries.
            "connect_args": {"options": "-c jit=off -c timezone=UTC", "connect_timeout": 5},
        },
    }
