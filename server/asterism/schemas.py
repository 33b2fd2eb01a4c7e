"""Schemas shared by every domain."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiSchema(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ErrorResponse(ApiSchema):
    """The body of every error. Clients branch on `code`; `message` is for developers."""

    code: str
    message: str
