"""Limits on sign-in requests and wrong codes, counted over the `sign_in_requests` rows."""

from datetime import timedelta
from http import HTTPStatus
from math import ceil

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from asterism.auth.models import SignInRequest
from asterism.errors import ApiError, UnauthorizedError

REQUEST_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_EMAIL_AND_IP = 5
MAX_REQUESTS_PER_EMAIL = 20

WRONG_CODE_WINDOW = timedelta(days=1)
MAX_WRONG_CODES_PER_EMAIL = 20


def get_retry_delay(session: Session, condition: ColumnElement[bool], limit: int) -> timedelta:
    """Return the time until fewer than `limit` requests in the window match `condition`."""
    window_start = func.now() - REQUEST_WINDOW
    delay: timedelta | None = session.scalar(
        select(func.age(SignInRequest.created_at, window_start))
        .where(condition, SignInRequest.created_at > window_start)
        .order_by(SignInRequest.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    return delay or timedelta()


def check_request_limits(session: Session, email: str, client_ip: str, ip_limit: int) -> None:
    """The caller holds the advisory locks of `client_ip` and `email`."""
    # Retries during a mail outage must not lock the address out.
    has_email = (SignInRequest.email == email) & (SignInRequest.status != "unsent")
    has_client_ip = SignInRequest.client_ip == client_ip
    delay = max(
        get_retry_delay(session, has_email & has_client_ip, MAX_REQUESTS_PER_EMAIL_AND_IP),
        get_retry_delay(session, has_email, MAX_REQUESTS_PER_EMAIL),
        get_retry_delay(session, has_client_ip, ip_limit),
    )
    if delay:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            "Too many sign-in requests for this address or client IP",
            {"Retry-After": str(ceil(delay.total_seconds()))},
        )


def check_wrong_code_limit(session: Session, email: str) -> None:
    """The caller holds the advisory lock of `email`."""
    wrong_code_count = session.execute(
        select(func.coalesce(func.sum(SignInRequest.wrong_code_count), 0)).where(
            SignInRequest.email == email, SignInRequest.created_at > func.now() - WRONG_CODE_WINDOW
        )
    ).scalar_one()
    if wrong_code_count >= MAX_WRONG_CODES_PER_EMAIL:
        raise UnauthorizedError(
            "Too many wrong codes for this address; use linkToken", "link_required"
        )
