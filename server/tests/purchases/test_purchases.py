from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.database import count_rows
from tests.support.devices import get_error


@pytest.fixture
def receipt(app_store):
    return app_store.sign_transaction()


def test_unlocks_the_other_devices_of_the_account(device, second_device, receipt):
    device.post_purchase("apple", receipt)

    assert second_device.pull_page()["entitlement"] == "full"


def test_records_a_repeated_receipt_once(device, receipt, connection):
    device.post_purchase("apple", receipt).raise_for_status()

    device.post_purchase("apple", receipt).raise_for_status()

    assert count_rows(connection, "purchases") == 1


def test_refuses_a_receipt_that_another_account_has_used(
    device, other_user_device, app_store, receipt
):
    device.post_purchase("apple", receipt)
    restored_receipt = app_store.sign_transaction(transactionId="1001")

    response = other_user_device.post_purchase("apple", restored_receipt)

    assert get_error(response) == (409, "receipt_used")
    assert other_user_device.get_entitlement() == "free"


def test_unlocks_one_of_two_concurrent_accounts(device, other_user_device, receipt):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda buyer: buyer.post_purchase("apple", receipt), [device, other_user_device]
        )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_releases_the_receipt_of_a_deleted_account(device, other_user_device, receipt):
    device.post_purchase("apple", receipt)
    device.send_request("DELETE", "/me")

    other_user_device.post_purchase("apple", receipt)

    assert other_user_device.get_entitlement() == "full"


def test_retains_the_unlock_when_another_purchase_fails(device, google_play, receipt):
    device.post_purchase("apple", receipt)
    google_play.add_purchase("token", purchaseState=1)

    response = device.post_purchase("google", "token")

    assert response.json() == {"status": "failed", "entitlement": "full"}


@pytest.mark.parametrize("store", ["apple", "google"])
def test_refuses_a_receipt_of_the_fake_store(device, store):
    response = device.post_purchase(store, "fake:paid:1")

    assert get_error(response) == (422, "invalid_receipt")
    assert device.get_entitlement() == "free"


@pytest.mark.parametrize(
    ("store", "setting_overrides"),
    [
        ("apple", {"apple_root_certificate_file": None}),
        ("google", {"google_service_account_file": None}),
    ],
)
def test_responds_with_503_without_credentials(device, store):
    assert get_error(device.post_purchase(store, "token")) == (503, "store_unavailable")


def test_refuses_an_ended_session(device, receipt):
    device.send_request("POST", "/auth/logout")

    assert get_error(device.post_purchase("apple", receipt)) == (401, "unauthorized")


@pytest.mark.parametrize("text", ["", "a\x00", pytest.param("a" * 20_001, id="too long")])
def test_refuses_a_malformed_request(device, text):
    assert get_error(device.post_purchase("apple", text)) == (422, "invalid_request")
