"""A certificate chain with the structure of the App Store's, under a generated root."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"
ASN1_NULL = b"\x05\x00"

TRANSACTION = {
    "originalTransactionId": "1000",
    "transactionId": "1000",
    "bundleId": "app.asterism",
    "productId": "app.asterism.full",
    "type": "Non-Consumable",
    "environment": "Production",
    # November 2023, while the certificates were valid.
    "signedDate": 1_700_000_000_000,
    "price": 24_990,
    "currency": "EUR",
}


class Signer:
    """A key and its certificate, which is self-signed without an `issuer`."""

    def __init__(self, name, issuer=None, oid=UNRELATED_OID, is_authority=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        self.issuer = issuer or self
        self.certificate_der = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(self.issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2023, 1, 1, tzinfo=UTC))
            .not_valid_after(datetime(2025, 1, 1, tzinfo=UTC))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL), critical=False
            )
            .sign(self.issuer.key, SHA256())
            .public_bytes(Encoding.DER)
        )

    def sign_transaction(self, **fields):
        chain = [self, self.issuer, self.issuer.issuer]
        headers = {"x5c": [b64encode(signer.certificate_der).decode() for signer in chain]}
        return jwt.encode({**TRANSACTION, **fields}, self.key, "ES256", headers)


def create_leaf(root, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_authority=True):
    intermediate = Signer("Intermediate", root, intermediate_oid, is_authority)
    return Signer("Leaf", intermediate, leaf_oid, is_authority=False)
