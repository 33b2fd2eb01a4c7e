from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base
from asterism.users.models import OwnerId

Store = Literal["apple", "google"]
PurchaseStatus = Literal["pending", "paid", "failed"]


class Purchase(Base):
    __tablename__ = "purchases"
    # A receipt unlocks one account.
    __table_args__ = (UniqueConstraint("store", "transaction_id"),)

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store: Mapped[Store] = mapped_column(Text)
    # Apple's originalTransactionId, or Google's purchase token.
    transaction_id: Mapped[str]
    status: Mapped[PurchaseStatus] = mapped_column(Text)
    # When Apple signed the receipt that set `status`. Null for Google, which signs no receipt.
    signed_at: Mapped[datetime | None]
    # In whole units of the ISO 4217 `currency`. Both are null until the store reports a price.
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
