from datetime import datetime

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from asterism.database import Base
from asterism.users.models import OwnerId


class TopicMessage(Base):
    """A topic exists while it has a message."""

    __tablename__ = "topic_messages"

    user_id: Mapped[OwnerId]
    topic_name: Mapped[str] = mapped_column(primary_key=True)
    # Increases within a topic. It is assigned under the user's lock.
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    value: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
