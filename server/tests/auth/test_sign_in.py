from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.database import advance_time, count_rows
from tests.support.devices import (
    get_error,
    request_code,
    sign_in,
    start_sign_in,
    verify_code,
    verify_link,
)


def get_wrong_code(mail):
    return f"{(int(mail.code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(client, request_id, mail, count):
    for _ in range(count):
        verify_code(client, request_id, get_wrong_code(mail))


def submit_20_wrong_codes(client, mailer):
    for _ in range(4):
        submit_wrong_codes(client, *start_sign_in(client, mailer), count=5)


def test_creates_a_free_account_on_the_first_sign_in(client, mailer):
    request_id, mail = start_sign_in(client, mailer)

    user = verify_code(client, request_id, mail.code).json()["user"]

    assert (user["email"], user["entitlement"]) == ("ada@example.com", "free")


def test_creates_no_account_before_verification(client, connection):
    request_code(client).raise_for_status()

    assert count_rows(connection, "users") == 0


def test_treats_addresses_as_case_insensitive(client, mailer, device):
    second_device = sign_in(client, mailer, " Ada@Example.COM ")

    assert (
        second_device.send_request("GET", "/me").json() == device.send_request("GET", "/me").json()
    )


@pytest.mark.parametrize("email", ["ada@example.com", "unknown@example.com"])
def test_responds_alike_whether_or_not_the_account_exists(client, device, email):
    response = request_code(client, email)

    assert (response.status_code, list(response.json())) == (200, ["requestId"])


def test_signs_in_with_the_link_after_a_scanner_opened_it(client, mailer):
    request_id, mail = start_sign_in(client, mailer)
    client.get(mail.link).raise_for_status()

    assert verify_link(client, request_id, mail.link_token).status_code == 200


def test_rejects_the_link_of_another_request(client, mailer):
    request_id, _ = start_sign_in(client, mailer)
    _, other_mail = start_sign_in(client, mailer, "bob@example.com")

    response = verify_link(client, request_id, other_mail.link_token)

    assert get_error(response) == (401, "invalid_code")


def test_rejects_a_link_without_its_request_id(client, mailer):
    _, mail = start_sign_in(client, mailer)

    assert get_error(verify_link(client, "unknown", mail.link_token)) == (401, "request_expired")


def test_rejects_the_code_in_place_of_the_link_token(client, mailer):
    request_id, mail = start_sign_in(client, mailer)

    assert get_error(verify_link(client, request_id, mail.code)) == (401, "invalid_code")


def test_rejects_the_link_after_the_code_was_used(client, mailer):
    request_id, mail = start_sign_in(client, mailer)
    verify_code(client, request_id, mail.code)

    assert get_error(verify_link(client, request_id, mail.link_token)) == (401, "request_expired")


def test_accepts_only_one_of_several_concurrent_uses_of_a_code(client, mailer):
    request_id, mail = start_sign_in(client, mailer)

    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(lambda _: verify_code(client, request_id, mail.code), range(10))

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 9}


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
def test_expires_a_code_after_10_minutes(client, mailer, connection, minutes, expected_status):
    request_id, mail = start_sign_in(client, mailer)
    advance_time(connection, minutes=minutes)

    assert verify_code(client, request_id, mail.code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_expires_a_code_after_5_wrong_attempts(client, mailer, wrong_count, expected_status):
    request_id, mail = start_sign_in(client, mailer)
    submit_wrong_codes(client, request_id, mail, wrong_count)

    assert verify_code(client, request_id, mail.code).status_code == expected_status


def test_counts_a_wrong_link_as_an_attempt(client, mailer):
    request_id, mail = start_sign_in(client, mailer)
    submit_wrong_codes(client, request_id, mail, 4)
    verify_link(client, request_id, "wrong")

    assert get_error(verify_link(client, request_id, mail.link_token)) == (401, "request_expired")


def test_compares_only_5_of_many_concurrent_wrong_codes(client, mailer):
    request_id, mail = start_sign_in(client, mailer)
    wrong_code = get_wrong_code(mail)

    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda _: verify_code(client, request_id, wrong_code), range(20))

    assert Counter(response.json()["code"] for response in responses) == {
        "invalid_code": 5,
        "request_expired": 15,
    }


def test_rejects_a_correct_code_after_20_wrong_codes_in_a_day(client, mailer, connection):
    submit_20_wrong_codes(client, mailer)
    advance_time(connection, hours=22)
    request_id, mail = start_sign_in(client, mailer)

    assert get_error(verify_code(client, request_id, mail.code)) == (401, "link_required")


def test_accepts_the_link_after_20_wrong_codes_in_a_day(client, mailer):
    submit_20_wrong_codes(client, mailer)
    request_id, mail = start_sign_in(client, mailer)

    assert verify_link(client, request_id, mail.link_token).status_code == 200


def test_accepts_codes_again_a_day_after_20_wrong_codes(client, mailer, connection):
    submit_20_wrong_codes(client, mailer)
    advance_time(connection, days=1)
    request_id, mail = start_sign_in(client, mailer)

    assert verify_code(client, request_id, mail.code).status_code == 200


def test_stores_no_credential_in_plain_text(client, mailer, connection):
    request_id, mail = start_sign_in(client, mailer)

    row = connection.execute(
        "SELECT request_id_hash, code_hash, link_token_hash FROM sign_in_requests"
    ).fetchone()

    assert [
        text for text in [request_id, mail.code, mail.link_token] if text.encode() in b"".join(row)
    ] == []
