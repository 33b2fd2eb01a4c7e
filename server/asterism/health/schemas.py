from typing import Literal

from asterism.schemas import ApiSchema


class HealthResponse(ApiSchema):
    status: Literal["ok"]
