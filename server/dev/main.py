"""Development entry point: `uvicorn --factory dev.main:create_development_app`."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from asterism.main import create_app
from asterism.settings import Settings
from dev.mailer import DevelopmentMailer
from dev.settings import DevelopmentSettings
from dev.verifier import DevelopmentVerifier

PREVIEW_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost)(:\d+)?"


def create_development_app(settings: Settings | None = None) -> ASGIApp:
    mailer = DevelopmentMailer()
    verifier = DevelopmentVerifier()
    app = create_app(
        settings or DevelopmentSettings(), mailer, {"apple": verifier, "google": verifier}
    )
    app.add_api_route("/dev/mail/latest", mailer.get_latest_mail)
    # Unlike `add_middleware`, wrapping also adds the CORS headers to a 500 response.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
