"""The interface that each store's verifier implements."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from http import HTTPStatus
from typing import Annotated, Protocol

from fastapi import Depends, Request

from asterism.errors import ApiError
from asterism.purchases.models import PurchaseStatus, Store

# The iOS bundle identifier and the Android application id.
APP_ID = "app.asterism"
PRODUCT_ID = "app.asterism.full"


@dataclass(frozen=True)
class Price:
    amount: Decimal
    currency: str


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    status: PurchaseStatus
    price: Price | None
    signed_at: datetime | None = None


class InvalidReceiptError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_receipt", reason)


class StoreUnavailableError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", reason)


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Raise `InvalidReceiptError` or `StoreUnavailableError` on failure."""


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


async def get_verifiers(request: Request) -> PurchaseVerifiers:
    verifiers: PurchaseVerifiers = request.app.state.purchase_verifiers
    return verifiers


AppVerifiers = Annotated[PurchaseVerifiers, Depends(get_verifiers)]
