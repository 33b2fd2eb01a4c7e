from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, Text, Uuid, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base
from asterism.sync.schemas import RecordKind
from asterism.users.models import OwnerId


class Record(Base):
    """The current revision of a `SyncRecord`."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index("ix_records_with_assets", "user_id", postgresql_where=text("asset_keys <> '{}'")),
        Index(
            "ix_records_purgeable",
            "stored_at",
            postgresql_where=text(
                "payload IS NOT NULL AND (deleted_at IS NOT NULL OR source_record_id IS NOT NULL)"
            ),
        ),
    )

    # No foreign key: its check is a third of an insert's time, and a push already holds the lock on
    # the user's row. `delete_user` therefore deletes these rows itself.
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The revision's position in the order of the user's writes.
    sequence: Mapped[int] = mapped_column(BigInteger)
    # By the database's clock. `updated_at` and `deleted_at` come from a device's clock.
    stored_at: Mapped[datetime] = mapped_column(server_default=func.now())
    kind: Mapped[RecordKind] = mapped_column(Text)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[int | None] = mapped_column(BigInteger)
    revision_id: Mapped[UUID]
    device_id: Mapped[UUID]
    version_vector: Mapped[dict[str, int]] = mapped_column(JSONB)
    payload: Mapped[str | None]
    asset_keys: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    source_record_id: Mapped[UUID | None]


class Commit(Base):
    """One push that stored records. `sequence` is that of its last record."""

    __tablename__ = "commits"

    user_id: Mapped[OwnerId]
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # Random, so that a sequence number that is reused after a restore has a different tag.
    tag: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
