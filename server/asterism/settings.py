"""Configuration, read from environment variables."""

from typing import Annotated

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(BaseSettings):
    """A field without a default is required: the server does not start without it."""

    # Validation errors reach the logs, and the values contain credentials.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
