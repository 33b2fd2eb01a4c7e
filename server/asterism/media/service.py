from uuid import UUID

from sqlalchemy.orm import Session

from asterism.errors import QuotaExceededError
from asterism.media.models import Asset
from asterism.media.storage import MediaStorage
from asterism.media.uploads import StagedImage
from asterism.notifications import notify_subscribers
from asterism.users.models import User
from asterism.users.service import lock_user


def find_asset(session: Session, user_id: UUID, asset_key: UUID) -> Asset | None:
    return session.get(Asset, {"user_id": user_id, "key": asset_key})


def check_quota(
    session: Session, user: User, asset_key: UUID, byte_count: int, quota_bytes: int
) -> None:
    """A repeated upload passes, because it stores nothing."""
    if find_asset(session, user.id, asset_key):
        return
    if user.storage_bytes + byte_count > quota_bytes:
        raise QuotaExceededError(quota_bytes)


def save_asset(
    session: Session,
    storage: MediaStorage,
    user_id: UUID,
    asset_key: UUID,
    image: StagedImage,
    quota_bytes: int,
) -> None:
    """Store the image, unless `asset_key` already has one."""
    user = lock_user(session, user_id)
    if find_asset(session, user_id, asset_key):
        return
    check_quota(session, user, asset_key, image.byte_count, quota_bytes)
    user.storage_bytes += image.byte_count
    storage.commit_upload(image.path, user_id, asset_key)
    session.add(
        Asset(
            user_id=user_id, key=asset_key, media_type=image.media_type, byte_count=image.byte_count
        )
    )
    # Other devices download an image once a sync stops reporting it as missing.
    notify_subscribers(session, user_id)
    session.commit()
