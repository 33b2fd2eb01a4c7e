import logging
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from asterism.auth import service
from asterism.auth.dependencies import BearerClaims, ClientIp
from asterism.auth.links import create_link, create_link_page
from asterism.auth.mail import AppMailer, MailDeliveryError, SignInMail
from asterism.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from asterism.auth.sessions import authenticate_user, end_session
from asterism.database import AppDatabase, DatabaseSession
from asterism.errors import ApiError
from asterism.settings import AppSettings

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
async def request_code(
    request: CodeRequest,
    client_ip: ClientIp,
    database: AppDatabase,
    mailer: AppMailer,
    settings: AppSettings,
) -> CodeResponse:
    """E-mail a sign-in code and link, whether or not the account exists."""
    credentials = await database.run_in_session(
        service.create_sign_in_request,
        request.email,
        client_ip,
        settings.hourly_sign_in_limit_per_ip,
    )
    link = create_link(settings.public_url, credentials.link_token)
    try:
        await mailer.send_mail(SignInMail(request.email, credentials.code, link))
    except MailDeliveryError as error:
        logger.error("Mail delivery failed: %s", error)
        await database.run_in_session(service.mark_request_unsent, credentials.request_id)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "mail_unavailable", "The e-mail was not sent"
        ) from error
    return CodeResponse(request_id=credentials.request_id)


@router.post("/verify")
def verify_sign_in(
    request: VerifyRequest, session: DatabaseSession, settings: AppSettings
) -> VerifyResponse:
    """Exchange a code or link token for a session. The first sign-in creates the account."""
    return service.verify_sign_in(session, request, settings.jwt_secret)


@router.get("/link", response_class=HTMLResponse)
def get_link_page(token: str = "") -> HTMLResponse:
    """Return a page that opens the app. It consumes nothing: mail scanners follow links."""
    return create_link_page(token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(claims: BearerClaims, session: DatabaseSession) -> None:
    """End the token's session and close its sockets."""
    authenticate_user(session, claims)
    end_session(session, claims)
