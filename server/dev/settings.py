import os
from pathlib import Path

from pydantic import AnyUrl, HttpUrl
from pydantic_settings import SettingsConfigDict

from asterism.settings import DatabaseUrl, JwtSecret, Settings, SmtpUrl

LOOPBACK_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[1]


class DevelopmentSettings(Settings):
    """Adds the repository's `.env` file and defaults for localhost."""

    # `.env` also holds variables for the Node scripts.
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: DatabaseUrl = "postgresql://postgres:postgres@localhost:5432/asterism"
    jwt_secret: JwtSecret = "development-only-secret-0123456789"
    # Unused, because the development mailer sends nothing.
    smtp_url: SmtpUrl = AnyUrl("smtp://127.0.0.1")
    mail_from: str = "Asterism <sign-in@example.com>"
    public_url: HttpUrl = HttpUrl(f"http://{LOOPBACK_HOST}:{os.environ.get('API_PORT') or 8000}")
    media_directory: Path = SERVER_DIRECTORY / ".media"
