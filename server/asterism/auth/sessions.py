"""Revocable sessions. A token is a JWT that names a row, and works while that row exists."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import and_, bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from asterism.auth.models import UserSession
from asterism.errors import UnauthorizedError
from asterism.notifications import notify_subscribers
from asterism.users.models import User

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
# Avoids a database write on every request.
LAST_USE_RESOLUTION = timedelta(hours=1)

IS_CLAIMED_SESSION = and_(
    UserSession.user_id == bindparam("claimed_user_id"),
    UserSession.id == bindparam("claimed_session_id"),
)
SELECT_SESSION_USER = (
    select(User, UserSession.last_used_at < func.now() - LAST_USE_RESOLUTION)
    .join_from(User, UserSession)
    .where(IS_CLAIMED_SESSION, UserSession.last_used_at > func.now() - IDLE_TIMEOUT)
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(claims: TokenClaims, jwt_secret: str) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, jwt_secret, JWT_ALGORITHM)


def decode_token(token: str, jwt_secret: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, jwt_secret, [JWT_ALGORITHM], {"require": ["sub", "sid"]})
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The token is invalid") from None
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def bind_claims(claims: TokenClaims) -> dict[str, UUID]:
    """Return the parameters of `IS_CLAIMED_SESSION`."""
    return {"claimed_user_id": claims.user_id, "claimed_session_id": claims.session_id}


def start_session(session: Session, user_id: UUID) -> TokenClaims:
    user_session = UserSession(user_id=user_id)
    session.add(user_session)
    session.flush()
    return TokenClaims(user_id=user_id, session_id=user_session.id)


def authenticate_user(session: Session, claims: TokenClaims) -> User:
    """Return the user of a live session, and record the session's use."""
    row = session.execute(SELECT_SESSION_USER, bind_claims(claims)).one_or_none()
    if row is None:
        raise UnauthorizedError("The session has ended")
    user, is_last_use_stale = row
    if is_last_use_stale:
        session.execute(
            update(UserSession).where(IS_CLAIMED_SESSION).values(last_used_at=func.now()),
            bind_claims(claims),
        )
        session.commit()
    return user


def end_session(session: Session, claims: TokenClaims) -> None:
    session.execute(delete(UserSession).where(IS_CLAIMED_SESSION), bind_claims(claims))
    notify_subscribers(session, claims.session_id)
    session.commit()


def delete_idle_sessions(session: Session) -> None:
    session.execute(
        delete(UserSession).where(UserSession.last_used_at <= func.now() - IDLE_TIMEOUT)
    )
    session.commit()
