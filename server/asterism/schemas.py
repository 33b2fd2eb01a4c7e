"""Schemas shared by every domain."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


def check_storable_text(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    try:
        text.encode()
    except UnicodeEncodeError:
        raise ValueError("text must not contain a lone surrogate") from None
    return text


# JSON can express two things that a PostgreSQL TEXT value cannot hold.
StorableText = Annotated[str, AfterValidator(check_storable_text)]


class ApiSchema(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # Keeps users' data out of logged exceptions.
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiSchema):
    """The body of every error. Clients branch on `code`; `message` is for developers."""

    code: str
    message: str
