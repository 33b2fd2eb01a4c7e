"""Accepts the receipts of the app's fake store, `dev/shared/FakeBilling.ts`."""

import re
from decimal import Decimal
from typing import cast

from asterism.purchases.models import PurchaseStatus
from asterism.purchases.verification import InvalidReceiptError, Price, VerifiedPurchase

RECEIPT_PATTERN = re.compile(r"fake:(?P<status>pending|paid|failed):(?P<id>[\w-]{1,64})")
PRICE = Price(Decimal("24.99"), "EUR")


class DevelopmentVerifier:
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("The fake store did not issue the receipt")
        return VerifiedPurchase(match["id"], cast(PurchaseStatus, match["status"]), PRICE)
