"""Production entry point: `uvicorn --factory asterism.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from asterism.auth.mail import Mailer
from asterism.auth.router import router as auth_router
from asterism.auth.smtp import SmtpMailer, parse_smtp_url
from asterism.body_limit import BodyLimitMiddleware
from asterism.content.router import router as content_router
from asterism.database import Database
from asterism.errors import register_error_handlers
from asterism.health.router import router as health_router
from asterism.jobs.service import create_scheduler
from asterism.log_redaction import install_log_filters
from asterism.media.router import router as media_router
from asterism.media.storage import MediaStorage
from asterism.notifications import NotificationListener
from asterism.purchases.router import router as purchases_router
from asterism.purchases.service import create_verifiers
from asterism.purchases.verification import PurchaseVerifiers
from asterism.schemas import ErrorResponse
from asterism.settings import Settings
from asterism.sync.router import router as sync_router
from asterism.topics.router import router as topics_router
from asterism.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    sync_router,
    media_router,
    topics_router,
    purchases_router,
    content_router,
]

# A page of records holds about 10,000 objects, which reference counting frees. Under the default
# threshold of 700, the collector would traverse them a dozen times for each request.
GC_ALLOCATION_THRESHOLD = 20_000


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    purchase_verifiers: PurchaseVerifiers | None = None,
) -> FastAPI:
    """Create the API. By default it uses the environment, SMTP and the configured stores."""
    settings = settings or Settings()
    database = Database(settings.database_url)
    listener = NotificationListener(settings.database_url)
    storage = MediaStorage(settings.media_directory)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        storage.create_directories()
        scheduler = create_scheduler(database, storage)
        scheduler.start()
        async with asyncio.TaskGroup() as task_group:
            listener_task = task_group.create_task(listener.listen_forever())
            yield
            listener_task.cancel()
        scheduler.shutdown()
        database.engine.dispose()

    app = FastAPI(
        title="Asterism API",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.listener = listener
    app.state.storage = storage
    app.state.mailer = mailer or SmtpMailer(parse_smtp_url(settings.smtp_url), settings.mail_from)
    app.state.purchase_verifiers = purchase_verifiers or create_verifiers(settings)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    install_log_filters()
    for router in ROUTERS:
        app.include_router(router)
    return app
