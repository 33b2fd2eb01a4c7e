"""Verification of StoreKit 2 signed transactions. It makes no network request."""

from base64 import b64decode
from datetime import datetime
from decimal import Decimal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from asterism.purchases.verification import (
    APP_ID,
    PRODUCT_ID,
    InvalidReceiptError,
    Price,
    VerifiedPurchase,
)
from asterism.schemas import ApiSchema

# The root also certifies developers' keys. These extensions mark the App Store's own chain.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
MILLIUNITS_PER_UNIT = 1000

DECODING_ERRORS = (
    InvalidSignature,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class Transaction(ApiSchema):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    type: str
    environment: str
    signed_date: AwareDatetime
    revocation_date: datetime | None = None
    # In milliunits of `currency`.
    price: int | None = None
    currency: str | None = None

    def get_price(self) -> Price | None:
        if self.price is None or self.currency is None:
            return None
        return Price(Decimal(self.price) / MILLIUNITS_PER_UNIT, self.currency)


def decode_transaction(receipt: str, root: x509.Certificate) -> Transaction:
    """Raise one of `DECODING_ERRORS` unless an App Store key under `root` signed `receipt`."""
    # The sender chooses the header's root, so only the configured one is trusted.
    leaf, intermediate, _supplied_root = (
        x509.load_der_x509_certificate(b64decode(encoded_certificate))
        for encoded_certificate in jwt.get_unverified_header(receipt).get("x5c", [])
    )
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic curve key")

    transaction = Transaction.model_validate(jwt.decode(receipt, public_key, algorithms=["ES256"]))
    # A receipt can arrive after its certificates have expired.
    if not all(
        certificate.not_valid_before_utc
        <= transaction.signed_date
        <= certificate.not_valid_after_utc
        for certificate in (leaf, intermediate, root)
    ):
        raise ValueError(f"A certificate was not valid: signed_date={transaction.signed_date}")
    return transaction


class AppleVerifier:
    def __init__(self, root_certificate_der: bytes, accept_test_purchases: bool) -> None:
        self._root = x509.load_der_x509_certificate(root_certificate_der)
        self._accept_test_purchases = accept_test_purchases

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            transaction = decode_transaction(receipt, self._root)
        except DECODING_ERRORS as error:
            raise InvalidReceiptError("The App Store did not sign the receipt") from error
        if transaction.bundle_id != APP_ID:
            raise InvalidReceiptError(f"Unexpected app: bundle_id={transaction.bundle_id}")
        if transaction.product_id != PRODUCT_ID or transaction.type != "Non-Consumable":
            raise InvalidReceiptError(
                f"Unexpected product: product_id={transaction.product_id}, type={transaction.type}"
            )
        if transaction.environment != "Production" and not self._accept_test_purchases:
            raise InvalidReceiptError(f"Test purchase: environment={transaction.environment}")
        return VerifiedPurchase(
            transaction.original_transaction_id,
            "paid" if transaction.revocation_date is None else "failed",
            transaction.get_price(),
            transaction.signed_date,
        )
