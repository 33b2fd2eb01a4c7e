from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from asterism.errors import UnauthorizedError
from asterism.users.models import User

SELECT_USER_FOR_UPDATE = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def get_or_create_user(session: Session, email: str) -> User:
    """The caller holds the advisory lock of `email`."""
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        session.add(user)
        session.flush()
    return user


def lock_user_if_exists(session: Session, user_id: UUID) -> User | None:
    """Reload the user and lock their row, which serializes all writes to their data."""
    return session.scalar(SELECT_USER_FOR_UPDATE, {"user_id": user_id})


def lock_user(session: Session, user_id: UUID) -> User:
    user = lock_user_if_exists(session, user_id)
    if user is None:
        raise UnauthorizedError("The account was deleted")
    return user


def iterate_locked_users(session: Session, user_ids: Select[UUID]) -> Iterator[User]:
    """Yield each user under their lock, and commit before continuing with the next."""
    for user_id in session.scalars(user_ids.distinct()).all():
        if user := lock_user_if_exists(session, user_id):
            yield user
        session.commit()
