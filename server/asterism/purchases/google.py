"""Verification of purchase tokens with the Google Play Developer API."""

import logging
import re
import time
from decimal import Decimal
from http import HTTPStatus
from typing import Literal

import httpx2
import jwt
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError

from asterism.purchases.models import PurchaseStatus
from asterism.purchases.verification import (
    APP_ID,
    PRODUCT_ID,
    InvalidReceiptError,
    Price,
    StoreUnavailableError,
    VerifiedPurchase,
)
from asterism.schemas import ApiSchema

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 600
REQUEST_TIMEOUT_SECONDS = 5
NANOS_PER_UNIT = 10**9
TEST_PURCHASE_TYPE = 0
# The token becomes a path segment and a unique key, so it must have exactly one spelling.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2000}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
STATUSES_BY_STATE: dict[int, PurchaseStatus] = {0: "paid", 1: "failed", 2: "pending"}
REQUEST_ERRORS = (httpx2.HTTPError, ValidationError)

logger = logging.getLogger(__name__)


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    """The JSON key file of a Google Cloud service account."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str


class ProductPurchase(ApiSchema):
    purchase_state: Literal[0, 1, 2]
    acknowledgement_state: int = 0
    purchase_type: int | None = None
    order_id: str | None = None


class Money(ApiSchema):
    currency_code: str
    units: int = 0
    nanos: int = 0


class Order(ApiSchema):
    total: Money


def log_failure(operation: str, error: Exception) -> None:
    """Omit the error's message, which quotes a URL with the purchase token."""
    cause = (
        error.response.status_code
        if isinstance(error, httpx2.HTTPStatusError)
        else type(error).__name__
    )
    logger.error("Google Play request failed: operation=%s, cause=%s", operation, cause)


async def fetch_access_token(client: httpx2.AsyncClient, account: ServiceAccount) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": account.client_email,
        "aud": account.token_uri,
        "scope": OAUTH_SCOPE,
        "iat": issued_at,
        "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
    }
    assertion = jwt.encode(claims, account.private_key.get_secret_value(), "RS256")
    response = await client.post(
        account.token_uri, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
    )
    return TokenResponse.model_validate_json(response.raise_for_status().content).access_token


async def fetch_price(client: httpx2.AsyncClient, order_id: str) -> Price | None:
    """Return None on failure, because the unlock does not depend on the price."""
    try:
        response = await client.get(f"orders/{order_id}")
        total = Order.model_validate_json(response.raise_for_status().content).total
    except REQUEST_ERRORS as error:
        log_failure("fetch_price", error)
        return None
    return Price(total.units + Decimal(total.nanos) / NANOS_PER_UNIT, total.currency_code)


async def acknowledge_purchase(client: httpx2.AsyncClient, purchase_path: str) -> None:
    """Only log a failure: the app also acknowledges, and Google refuses the later request."""
    try:
        (await client.post(f"{purchase_path}:acknowledge", json={})).raise_for_status()
    except httpx2.HTTPError as error:
        log_failure("acknowledge_purchase", error)


class GoogleVerifier:
    def __init__(self, key_file_json: bytes, api_url: HttpUrl, accept_test_purchases: bool) -> None:
        self._account = ServiceAccount.model_validate_json(key_file_json)
        self._base_url = f"{str(api_url).rstrip('/')}/androidpublisher/v3/applications/{APP_ID}/"
        self._accept_test_purchases = accept_test_purchases

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("The receipt is not a purchase token")
        try:
            async with httpx2.AsyncClient(
                base_url=self._base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
            ) as client:
                access_token = await fetch_access_token(client, self._account)
                client.headers["Authorization"] = f"Bearer {access_token}"
                return await self._verify_token(client, receipt)
        except REQUEST_ERRORS as error:
            log_failure("verify_receipt", error)
            raise StoreUnavailableError("The request to Google Play failed") from None

    async def _verify_token(self, client: httpx2.AsyncClient, token: str) -> VerifiedPurchase:
        purchase_path = f"purchases/products/{PRODUCT_ID}/tokens/{token}"
        response = await client.get(purchase_path)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play has no such purchase: product_id={PRODUCT_ID}")
        purchase = ProductPurchase.model_validate_json(response.raise_for_status().content)
        if purchase.purchase_type == TEST_PURCHASE_TYPE and not self._accept_test_purchases:
            raise InvalidReceiptError(f"Test purchase: purchase_type={purchase.purchase_type}")

        status = STATUSES_BY_STATE[purchase.purchase_state]
        if status == "paid" and not purchase.acknowledgement_state:
            await acknowledge_purchase(client, purchase_path)
        price = await fetch_price(client, purchase.order_id) if purchase.order_id else None
        return VerifiedPurchase(token, status, price)
