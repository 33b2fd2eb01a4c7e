from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base
from asterism.users.models import OwnerId


class Asset(Base):
    """An uploaded image. Its file is in place before the row is committed."""

    __tablename__ = "assets"

    user_id: Mapped[OwnerId]
    key: Mapped[UUID] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    byte_count: Mapped[int]
    # When the cleanup job first found that no record uses the asset.
    unused_since: Mapped[datetime | None]
