"""Settings, read from environment variables of the same name in upper case."""

from datetime import timedelta
from email.utils import parseaddr
from pathlib import Path
from typing import Any, Literal

from click import ClickException
from flask import current_app
from psycopg import RawCursor
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from kwispel.connection_pool import FairQueuePool

MAX_JSON_BODY_BYTES = 64 * 1024
SESSION_LIFETIME = timedelta(days=90)
# Without these, a database host that vanishes leaves its connections waiting for many minutes.
CONNECTION_TIMEOUTS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgresql://")
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")

    database_pool_size: int = Field(default=10, gt=0)

    media_directory: Path = Path("var/media")
    tile_cache_directory: Path = Path("var/tiles")
    tile_cache_max_megabytes: int = Field(1024, gt=0)

    # With a bucket, media is stored there and not in `media_directory`.
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_default_sender: str = "Kwispel <kwispel@localhost>"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_timeout_seconds: float = Field(default=10, gt=0)

    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxy_hops: int = Field(default=0, ge=0)

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_auth_url: str = "https://appleid.apple.com/auth"
    google_ios_client_id: str | None = None
    google_android_client_id: str | None = None
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    operator_name: str = "Kwispel"
    contact_email: str | None = None
    app_store_url: str | None = None
    play_store_url: str | None = None
    # The team id and the bundle identifier, joined by a period.
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: list[str] = []

    @property
    def contact_address(self) -> str:
        return self.contact_email or parseaddr(self.mail_default_sender)[1]

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def load_settings() -> Settings:
    """Read the environment. The `flask` command prints a ClickException without a traceback."""
    try:
        return Settings()
    except ValidationError as error:
        faults = [f"{str(fault['loc'][0]).upper()}: {fault['msg']}" for fault in error.errors()]
        raise ClickException(f"Invalid environment variables. {'; '.join(faults)}.") from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "JWT_SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": SESSION_LIFETIME,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Bound values hold email addresses and positions, which must stay out of the log.
            "hide_parameters": True,
            "poolclass": FairQueuePool,
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
            # Room for the scheduler's jobs, each of which takes two connections.
            "max_overflow": 5,
            # The app's request timeout: after it, nobody waits for the response.
            "pool_timeout": 15,
            # PostgreSQL's own `$1` placeholders, which RawCursor sends as they are. psycopg would
            # convert its default style anew on each execution of a statement over 4 kB.
            # `stream_results` uses another cursor class, so such a query can take no parameters.
            "paramstyle": "numeric_dollar",
            "connect_args": {
                "cursor_factory": RawCursor,
                # JIT compilation takes longer than any of this server's queries.
                "options": "-c jit=off -c timezone=UTC",
                **CONNECTION_TIMEOUTS,
            },
        },
    }
