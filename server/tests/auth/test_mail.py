import re
from concurrent.futures import ThreadPoolExecutor

import anyio
import pytest
from pydantic import AnyUrl

from asterism.auth.mail import MailDeliveryError, SignInMail
from asterism.auth.smtp import SmtpConfig, SmtpMailer, parse_smtp_url
from asterism.main import create_app
from dev.server_process import wait_until
from tests.support.database import count_rows
from tests.support.devices import get_error, request_code, verify_code, verify_link
from tests.support.smtp import create_certificate

LINK_PATTERN = r"https://api\.example\.com/auth/link\?token=([\w-]+)"


@pytest.fixture
def app(settings, smtp_server):
    settings.smtp_url = AnyUrl(smtp_server.url)
    return create_app(settings)


@pytest.fixture(scope="module")
def certificate_paths(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("tls"))


def read_body(smtp_server, subtype):
    return smtp_server.deliveries[0].message.get_body([subtype]).get_content()


def send_mail(smtp_server, encryption):
    config = SmtpConfig("127.0.0.1", smtp_server.port, encryption, "user", "password")
    mail = SignInMail("ada@example.com", "123456", "https://api.example.com/auth/link?token=abc")
    anyio.run(SmtpMailer(config, "sign-in@example.com").send_mail, mail)


def test_addresses_the_mail(client, smtp_server):
    request_code(client, "O'Neil+notes@example.com")

    [delivery] = smtp_server.deliveries
    assert delivery.recipients == ["o'neil+notes@example.com"]
    assert delivery.message["From"] == "Asterism <sign-in@example.com>"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_delivers_a_working_code(client, smtp_server, subtype):
    request_id = request_code(client).json()["requestId"]

    [code] = re.findall(r"[\n>](\d{6})[\r<]", read_body(smtp_server, subtype))

    assert verify_code(client, request_id, code).status_code == 200


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_delivers_a_working_link(client, smtp_server, subtype):
    request_id = request_code(client).json()["requestId"]

    [link_token] = re.findall(LINK_PATTERN, read_body(smtp_server, subtype))

    assert verify_link(client, request_id, link_token).status_code == 200


def test_omits_the_request_id_from_the_mail(client, smtp_server):
    request_id = request_code(client).json()["requestId"]

    assert request_id not in smtp_server.deliveries[0].message.as_string()


def test_reports_a_refused_mail(client, smtp_server):
    smtp_server.is_refusing = True

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_reports_an_smtp_timeout(client, smtp_server, monkeypatch):
    monkeypatch.setattr("asterism.auth.smtp.SOCKET_TIMEOUT_SECONDS", 0.01)
    smtp_server.greeting_event.clear()

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_does_not_count_unsent_mail_against_the_address(client, smtp_server):
    smtp_server.is_refusing = True
    for _ in range(5):
        request_code(client)
    smtp_server.is_refusing = False

    assert request_code(client).status_code == 200


def test_serves_other_routes_while_the_smtp_server_stalls(
    client, smtp_server, connection, monkeypatch
):
    monkeypatch.setattr("asterism.auth.smtp.SOCKET_TIMEOUT_SECONDS", 60)
    smtp_server.greeting_event.clear()
    # More requests than the server has database connections or worker threads.
    with ThreadPoolExecutor(45) as executor:
        requests = [
            executor.submit(request_code, client, f"user{index}@example.com") for index in range(45)
        ]
        wait_until(lambda: count_rows(connection, "sign_in_requests") == 45)

        response = client.get("/health")
        pending_count = sum(request.running() for request in requests)
        smtp_server.greeting_event.set()

    assert (response.status_code, pending_count) == (200, 45)


@pytest.mark.parametrize("encryption", ["tls", "starttls"])
def test_authenticates_and_delivers_over_tls(
    smtp_server, certificate_paths, monkeypatch, encryption
):
    smtp_server.encryption = encryption
    smtp_server.tls_context.load_cert_chain(*certificate_paths)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_paths[0]))

    send_mail(smtp_server, encryption)

    [delivery] = smtp_server.deliveries
    assert (delivery.is_encrypted, delivery.credentials) == (True, ["user", "password"])


@pytest.mark.parametrize("encryption", ["tls", "starttls"])
def test_refuses_an_untrusted_certificate(smtp_server, certificate_paths, encryption):
    smtp_server.encryption = encryption
    smtp_server.tls_context.load_cert_chain(*certificate_paths)

    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_mail(smtp_server, encryption)


def test_refuses_a_server_that_does_not_offer_starttls(smtp_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS extension not supported"):
        send_mail(smtp_server, "starttls")


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("smtp://127.0.0.1:1025", SmtpConfig("127.0.0.1", 1025, "none")),
        ("smtp://[::1]:25", SmtpConfig("::1", 25, "none")),
        ("smtp://localhost", SmtpConfig("localhost", 587, "none")),
        ("smtp://localhost.example.com", SmtpConfig("localhost.example.com", 587, "starttls")),
        ("smtp://192.0.2.1", SmtpConfig("192.0.2.1", 587, "starttls")),
        ("smtps://a%40b:p%2Fw@example.com", SmtpConfig("example.com", 465, "tls", "a@b", "p/w")),
    ],
)
def test_parses_an_smtp_url(url, expected):
    assert parse_smtp_url(AnyUrl(url)) == expected
