from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from asterism.schemas import ApiSchema
from asterism.users.schemas import UserResponse

# RFC 5322's atom without "?", so that an address cannot contain a MIME encoded word.
ATOM = r"[A-Za-z0-9!#$%&'*+/=^_`{|}~-]+"
DOMAIN_LABEL = r"[A-Za-z0-9-]+"

EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=rf"^{ATOM}(\.{ATOM})*@{DOMAIN_LABEL}(\.{DOMAIN_LABEL})+$",
    ),
]
SignInCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
RandomToken = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class CodeRequest(ApiSchema):
    email: EmailAddress


class CodeResponse(ApiSchema):
    """`requestId` is a secret of the requesting device. It is not in the e-mail."""

    request_id: str


class VerifyRequest(ApiSchema):
    """Has exactly one of `code` and `linkToken`."""

    request_id: RandomToken
    code: SignInCode | None = None
    link_token: RandomToken | None = None

    @model_validator(mode="after")
    def require_one_credential(self) -> Self:
        if (self.code is None) == (self.link_token is None):
            raise ValueError("exactly one of code and linkToken is required")
        return self


class VerifyResponse(ApiSchema):
    token: str
    user: UserResponse
