from typing import Annotated

from pydantic import Field

from asterism.purchases.models import PurchaseStatus, Store
from asterism.schemas import ApiSchema
from asterism.users.models import Entitlement

MAX_RECEIPT_LENGTH = 20_000


class PurchaseRequest(ApiSchema):
    """`receipt` is StoreKit's signed transaction, or Google Play's purchase token."""

    store: Store
    receipt: Annotated[str, Field(max_length=MAX_RECEIPT_LENGTH, pattern=r"^[ -~]+$")]


class PurchaseResponse(ApiSchema):
    status: PurchaseStatus
    entitlement: Entitlement
