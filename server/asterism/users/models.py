from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base

Entitlement = Literal["free", "full"]

# The first primary-key column of a table that a user owns. Account deletion relies on the cascade.
OwnerId = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # In lower case.
    email: Mapped[str] = mapped_column(unique=True)
    entitlement: Mapped[Entitlement] = mapped_column(Text, default="free")
    # The total size of record payloads, images and topic messages. It changes under the row lock.
    storage_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
