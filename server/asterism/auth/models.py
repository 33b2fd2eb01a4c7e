from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base
from asterism.users.models import OwnerId

SignInStatus = Literal["pending", "used", "unsent"]


class SignInRequest(Base):
    """One e-mailed code and link. The row outlives them, because the rate limits count rows."""

    __tablename__ = "sign_in_requests"

    request_id_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_ip: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    link_token_hash: Mapped[bytes]
    status: Mapped[SignInStatus] = mapped_column(Text, default="pending")
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    wrong_link_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class UserSession(Base):
    __tablename__ = "user_sessions"

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
