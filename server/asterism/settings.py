"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AnyUrl, Field, FilePath, HttpUrl, PositiveInt, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
# RFC 7518 requires an HS256 key of at least 256 bits.
JwtSecret = Annotated[str, Field(min_length=32, repr=False)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True), Field(repr=False)
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    # Validation errors reach the logs, and the values contain credentials.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """A field without a default is required: the server does not start without it."""

    jwt_secret: JwtSecret
    smtp_url: SmtpUrl
    mail_from: Annotated[str, Field(pattern=r"^.+@.+$")]
    public_url: HttpUrl
    media_directory: Path
    content_directory: Path = Path(__file__).parents[2] / "content"
    # uvicorn reads the same variable and applies the forwarded headers.
    forwarded_allow_ips: str | None = None
    hourly_sign_in_limit_per_ip: PositiveInt = 100
    storage_quota_bytes: PositiveInt = 5120 * MEBIBYTE
    # Without a store's file, `/purchases` responds with 503 and contacts nothing.
    apple_root_certificate_file: FilePath | None = None
    google_service_account_file: FilePath | None = None
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")
    accept_test_purchases: bool = False


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
