from sqlalchemy import delete
from sqlalchemy.orm import Session

from asterism.auth.models import SignInRequest
from asterism.locks import LockNamespace, acquire_lock
from asterism.media.storage import MediaStorage
from asterism.media.usage import delete_asset_rows
from asterism.notifications import notify_subscribers
from asterism.sync.models import Record
from asterism.users.models import User
from asterism.users.service import lock_user


def delete_user(session: Session, storage: MediaStorage, user: User) -> None:
    """Erase the user's rows and files.

    The asset rows are committed first. If a later step fails, the account remains consistent:
    its images count as missing, and its devices upload them again.
    """
    delete_asset_rows(session, lock_user(session, user.id))
    session.commit()

    acquire_lock(session, LockNamespace.EMAIL, user.email)
    session.execute(delete(SignInRequest).where(SignInRequest.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
    # The previous statement waited for any push in progress, so this one sees its records.
    session.execute(
        delete(Record).where(Record.user_id == user.id),
        execution_options={"synchronize_session": False},
    )
    storage.delete_user_directory(user.id)
    notify_subscribers(session, user.id)
    session.commit()
