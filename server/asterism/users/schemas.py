from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from asterism.schemas import ApiSchema
from asterism.users.models import Entitlement


class UserResponse(ApiSchema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    entitlement: Entitlement
    created_at: datetime
