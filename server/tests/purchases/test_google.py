from decimal import Decimal

import pytest

from tests.support.devices import get_error

TOKEN = "abc.AO-J1_token"


@pytest.mark.parametrize(
    ("state", "status", "entitlement"),
    [(0, "paid", "full"), (1, "failed", "free"), (2, "pending", "free")],
)
def test_maps_the_purchase_state(device, google_play, state, status, entitlement):
    google_play.add_purchase(TOKEN, purchaseState=state)

    response = device.post_purchase("google", TOKEN)

    assert response.json() == {"status": status, "entitlement": entitlement}


def test_updates_a_pending_purchase_once_it_is_paid(device, google_play, connection):
    purchase = google_play.add_purchase(TOKEN, purchaseState=2, orderId=None)
    device.post_purchase("google", TOKEN).raise_for_status()
    purchase.update(purchaseState=0, orderId="GPA.1")

    device.post_purchase("google", TOKEN)

    rows = connection.execute("SELECT status, amount, currency FROM purchases").fetchall()
    assert rows == [("paid", Decimal("24.99"), "EUR")]


@pytest.mark.parametrize(("state", "expected_acknowledgement"), [(0, 1), (2, 0)])
def test_acknowledges_only_a_paid_purchase(device, google_play, state, expected_acknowledgement):
    purchase = google_play.add_purchase(TOKEN, purchaseState=state)

    device.post_purchase("google", TOKEN).raise_for_status()

    assert purchase["acknowledgementState"] == expected_acknowledgement


def test_unlocks_when_the_order_is_unreadable(device, google_play):
    google_play.add_purchase(TOKEN, orderId="GPA.unknown")

    device.post_purchase("google", TOKEN)

    assert device.get_entitlement() == "full"


@pytest.mark.parametrize("receipt", ["forged", f"{TOKEN}#1", f"x/../{TOKEN}"])
def test_refuses_a_forged_token(device, google_play, receipt):
    google_play.add_purchase(TOKEN)

    assert get_error(device.post_purchase("google", receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"package": "com.example.other"}, id="another app"),
        pytest.param({"purchaseType": 0}, id="licence tester"),
    ],
)
def test_refuses_an_inapplicable_purchase(device, google_play, fields):
    google_play.add_purchase(TOKEN, **fields)

    assert get_error(device.post_purchase("google", TOKEN)) == (422, "invalid_receipt")


@pytest.mark.parametrize("status", [200, 403, 500])
def test_reports_an_unusable_response_as_an_outage(device, google_play, status):
    google_play.failure_status = status

    assert get_error(device.post_purchase("google", TOKEN)) == (503, "store_unavailable")


def test_logs_an_outage_without_the_token(device, google_play, caplog):
    google_play.failure_status = 500

    device.post_purchase("google", TOKEN)

    assert caplog.messages == ["Google Play request failed: operation=verify_receipt, cause=500"]
