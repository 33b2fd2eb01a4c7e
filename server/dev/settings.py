from pathlib import Path

from pydantic_settings import SettingsConfigDict

from asterism.settings import DatabaseUrl, Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevelopmentSettings(Settings):
    """Adds the repository's `.env` file and defaults for localhost."""

    # `.env` also holds variables for the Node scripts.
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: DatabaseUrl = "postgresql://postgres:postgres@localhost:5432/asterism"
