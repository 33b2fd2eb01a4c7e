"""Creation and verification of sign-in codes and links."""

import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from asterism.auth.models import SignInRequest
from asterism.auth.rate_limits import (
    WRONG_CODE_WINDOW,
    check_request_limits,
    check_wrong_code_limit,
)
from asterism.auth.schemas import VerifyRequest, VerifyResponse
from asterism.auth.sessions import encode_token, start_session
from asterism.errors import UnauthorizedError
from asterism.locks import LockNamespace, acquire_lock
from asterism.users.schemas import UserResponse
from asterism.users.service import get_or_create_user

CODE_LIFETIME_MINUTES = 10
MAX_WRONG_ATTEMPTS = 5


@dataclass(frozen=True, repr=False)
class SignInCredentials:
    request_id: str
    code: str
    link_token: str


def hash_request_id(request_id: str) -> bytes:
    return hashlib.sha256(request_id.encode()).digest()


def hash_credential(request_id: str, credential: str) -> bytes:
    """The key, `request_id`, is not stored, so a database dump does not allow guessing codes."""
    return hmac.digest(request_id.encode(), credential.encode(), "sha256")


def matches_hash(request_id: str, credential: str | None, expected_hash: bytes) -> bool:
    return credential is not None and hmac.compare_digest(
        hash_credential(request_id, credential), expected_hash
    )


def create_sign_in_request(
    session: Session, email: str, client_ip: str, ip_limit: int
) -> SignInCredentials:
    acquire_lock(session, LockNamespace.CLIENT_IP, client_ip)
    acquire_lock(session, LockNamespace.EMAIL, email)
    check_request_limits(session, email, client_ip, ip_limit)

    credentials = SignInCredentials(
        request_id=secrets.token_urlsafe(32),
        code=f"{secrets.randbelow(1_000_000):06d}",
        link_token=secrets.token_urlsafe(32),
    )
    session.add(
        SignInRequest(
            request_id_hash=hash_request_id(credentials.request_id),
            email=email,
            client_ip=client_ip,
            code_hash=hash_credential(credentials.request_id, credentials.code),
            link_token_hash=hash_credential(credentials.request_id, credentials.link_token),
        )
    )
    session.commit()
    return credentials


def mark_request_unsent(session: Session, request_id: str) -> None:
    session.execute(
        update(SignInRequest)
        .where(SignInRequest.request_id_hash == hash_request_id(request_id))
        .values(status="unsent")
    )
    session.commit()


def lock_pending_request(session: Session, request_id: str) -> SignInRequest | None:
    """Lock the request's address, because wrong codes also count across its other requests."""
    has_request_id = SignInRequest.request_id_hash == hash_request_id(request_id)
    email = session.scalar(select(SignInRequest.email).where(has_request_id))
    if email is None:
        return None
    acquire_lock(session, LockNamespace.EMAIL, email)
    return session.scalar(
        select(SignInRequest).where(
            has_request_id,
            SignInRequest.status == "pending",
            SignInRequest.created_at > func.now() - timedelta(minutes=CODE_LIFETIME_MINUTES),
            SignInRequest.wrong_code_count + SignInRequest.wrong_link_count < MAX_WRONG_ATTEMPTS,
        )
    )


def verify_sign_in(session: Session, attempt: VerifyRequest, jwt_secret: str) -> VerifyResponse:
    request = lock_pending_request(session, attempt.request_id)
    if request is None:
        raise UnauthorizedError("requestId is unknown, used or expired", "request_expired")

    if attempt.code is not None:
        check_wrong_code_limit(session, request.email)
        if not matches_hash(attempt.request_id, attempt.code, request.code_hash):
            request.wrong_code_count += 1
            session.commit()
            raise UnauthorizedError("code does not match requestId", "invalid_code")
    elif not matches_hash(attempt.request_id, attempt.link_token, request.link_token_hash):
        request.wrong_link_count += 1
        session.commit()
        raise UnauthorizedError("linkToken does not match requestId", "invalid_code")

    request.status = "used"
    user = get_or_create_user(session, request.email)
    token = encode_token(start_session(session, user.id), jwt_secret)
    session.commit()
    return VerifyResponse(token=token, user=UserResponse.model_validate(user))


def delete_expired_requests(session: Session) -> None:
    """Delete the requests that no rate limit counts any more."""
    session.execute(
        delete(SignInRequest).where(SignInRequest.created_at <= func.now() - WRONG_CODE_WINDOW)
    )
    session.commit()
