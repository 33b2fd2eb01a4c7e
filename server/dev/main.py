"""Development entry point: `uvicorn --factory dev.main:create_development_app`."""

from fastapi import FastAPI

from asterism.main import create_app
from dev.settings import DevelopmentSettings


def create_development_app() -> FastAPI:
    return create_app(DevelopmentSettings())
