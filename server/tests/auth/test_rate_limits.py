from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from asterism.auth.dependencies import normalize_ip
from tests.support.database import advance_time
from tests.support.devices import get_error, request_code


@pytest.fixture
def request_from(app, client, settings):
    """Makes an in-process request with the given peer IP, through uvicorn's proxy middleware."""

    def send_request(peer_ip, email="ada@example.com", **options):
        proxied_app = ProxyHeadersMiddleware(app, settings.forwarded_allow_ips or "127.0.0.1")
        return request_code(TestClient(proxied_app, client=(peer_ip, 1234)), email, **options)

    return send_request


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def exhaust_limit(client):
    for _ in range(5):
        request_code(client)


def test_allows_5_requests_for_an_address_from_one_ip(client):
    with ThreadPoolExecutor(12) as executor:
        responses = executor.map(request_code, [client] * 12)

    assert count_statuses(responses) == {200: 5, 429: 7}


def test_allows_20_requests_for_an_address_from_all_ips(request_from):
    responses = [request_from(f"192.0.2.{index}") for index in range(21)]

    assert count_statuses(responses) == {200: 20, 429: 1}


def test_allows_100_requests_from_one_ip(client):
    responses = [request_code(client, f"user{index}@example.com") for index in range(101)]

    assert count_statuses(responses) == {200: 100, 429: 1}


def test_sends_no_mail_for_a_limited_request(client, mailer):
    exhaust_limit(client)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert len(mailer.mails) == 5


def test_reports_when_to_retry(client, connection):
    exhaust_limit(client)
    advance_time(connection, minutes=40)

    response = request_code(client)

    assert int(response.headers["Retry-After"]) == pytest.approx(1200, abs=60)


def test_allows_requests_again_after_an_hour(client, connection):
    exhaust_limit(client)
    advance_time(connection, hours=1)

    assert request_code(client).status_code == 200


@pytest.mark.parametrize(
    ("proxy_ips", "peer_ip", "expected_statuses"),
    [
        (None, "192.0.2.1", {200: 5, 429: 1}),
        (None, "127.0.0.1", {200: 5, 429: 1}),
        ("192.0.2.9", "192.0.2.1", {200: 5, 429: 1}),
        ("192.0.2.9", "192.0.2.9", {200: 6}),
    ],
)
def test_counts_forwarded_ips_only_from_a_configured_proxy(
    request_from, settings, proxy_ips, peer_ip, expected_statuses
):
    settings.forwarded_allow_ips = proxy_ips

    responses = [
        request_from(peer_ip, headers={"X-Forwarded-For": f"198.51.100.{index}"})
        for index in range(6)
    ]

    assert count_statuses(responses) == expected_statuses


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("not an IP", "unknown"),
    ],
)
def test_normalizes_a_client_ip(host, expected):
    assert normalize_ip(host) == expected
