from decimal import Decimal

import jwt
import pytest

from tests.support.app_store import TRANSACTION, UNRELATED_OID, Signer, create_leaf
from tests.support.devices import get_error

INVALID_RECEIPT = (422, "invalid_receipt")
REFUND_TIME = 1_710_000_000_000


def test_accepts_a_transaction_signed_under_the_root(device, app_store):
    response = device.post_purchase("apple", app_store.sign_transaction())

    assert response.json() == {"status": "paid", "entitlement": "full"}


def test_stores_the_price(device, app_store, connection):
    device.post_purchase("apple", app_store.sign_transaction())

    rows = connection.execute("SELECT status, amount, currency FROM purchases").fetchall()

    assert rows == [("paid", Decimal("24.99"), "EUR")]


def test_refuses_a_chain_under_another_root(device):
    receipt = create_leaf(Signer("Root")).sign_transaction()

    assert get_error(device.post_purchase("apple", receipt)) == INVALID_RECEIPT


def test_refuses_a_leaf_that_the_intermediate_did_not_issue(device, app_store):
    forged_leaf = create_leaf(Signer("Root"))
    forged_leaf.issuer = app_store.issuer

    assert (
        get_error(device.post_purchase("apple", forged_leaf.sign_transaction())) == INVALID_RECEIPT
    )


def test_refuses_a_signature_by_another_key(device, app_store):
    app_store.key = Signer("Other").key

    assert get_error(device.post_purchase("apple", app_store.sign_transaction())) == INVALID_RECEIPT


def test_refuses_an_unsigned_transaction(device, app_store):
    chain = jwt.get_unverified_header(app_store.sign_transaction())["x5c"]
    receipt = jwt.encode(TRANSACTION, None, "none", {"x5c": chain})

    assert get_error(device.post_purchase("apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("chain", [None, [], [1, 2, 3], ["AAAA"] * 3])
def test_refuses_a_malformed_chain(device, app_store, chain):
    receipt = jwt.encode(TRANSACTION, app_store.key, "ES256", {"x5c": chain})

    assert get_error(device.post_purchase("apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "options",
    [{"leaf_oid": UNRELATED_OID}, {"intermediate_oid": UNRELATED_OID}, {"is_authority": False}],
)
def test_refuses_a_chain_for_another_purpose(device, apple_root, options):
    receipt = create_leaf(apple_root, **options).sign_transaction()

    assert get_error(device.post_purchase("apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"bundleId": "com.example.other"}, id="another app"),
        pytest.param({"productId": "app.asterism.other"}, id="another product"),
        pytest.param({"type": "Consumable"}, id="consumable"),
        pytest.param({"environment": "Sandbox"}, id="sandbox"),
        pytest.param({"signedDate": 1_800_000_000_000}, id="signed after expiry"),
    ],
)
def test_refuses_an_inapplicable_transaction(device, app_store, fields):
    receipt = app_store.sign_transaction(**fields)

    assert get_error(device.post_purchase("apple", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("setting_overrides", [{"accept_test_purchases": True}])
def test_accepts_a_sandbox_transaction_when_configured(device, app_store):
    device.post_purchase("apple", app_store.sign_transaction(environment="Sandbox"))

    assert device.get_entitlement() == "full"


def post_refund(device, app_store):
    receipt = app_store.sign_transaction(signedDate=REFUND_TIME, revocationDate=REFUND_TIME)
    return device.post_purchase("apple", receipt).raise_for_status()


def test_revokes_the_unlock_after_a_refund(device, app_store):
    device.post_purchase("apple", app_store.sign_transaction())

    assert post_refund(device, app_store).json() == {"status": "failed", "entitlement": "free"}


@pytest.mark.parametrize("signed_date", [REFUND_TIME - 1, REFUND_TIME])
def test_ignores_a_receipt_from_before_a_known_refund(device, app_store, signed_date):
    post_refund(device, app_store)

    response = device.post_purchase("apple", app_store.sign_transaction(signedDate=signed_date))

    assert response.json() == {"status": "failed", "entitlement": "free"}


def test_unlocks_again_after_a_reversed_refund(device, app_store):
    post_refund(device, app_store)

    response = device.post_purchase("apple", app_store.sign_transaction(signedDate=REFUND_TIME + 1))

    assert response.json() == {"status": "paid", "entitlement": "full"}
