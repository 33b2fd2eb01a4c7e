"""Production entry point: `uvicorn --factory asterism.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from asterism.database import Database
from asterism.errors import register_error_handlers
from asterism.health.router import router as health_router
from asterism.schemas import ErrorResponse
from asterism.settings import Settings


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the API. Without `settings`, read them from the environment."""
    settings = settings or Settings()
    database = Database(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        database.engine.dispose()

    app = FastAPI(
        title="Asterism API",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.database = database
    register_error_handlers(app)
    app.include_router(health_router)
    return app
