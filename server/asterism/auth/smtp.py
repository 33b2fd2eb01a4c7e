"""Mail delivery over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass, field
from ipaddress import ip_address
from typing import Literal
from urllib.parse import unquote

from anyio import CapacityLimiter, to_thread
from pydantic import AnyUrl

from asterism.auth.mail import MailDeliveryError, SignInMail, compose_message, get_domain

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
# Shorter than the app's request timeout, so that the app receives the 503.
SOCKET_TIMEOUT_SECONDS = 10
MAX_CONNECTION_COUNT = 20

Encryption = Literal["tls", "starttls", "none"]


@dataclass(frozen=True)
class SmtpConfig:
    host: str
    port: int
    encryption: Encryption
    username: str = ""
    password: str = field(default="", repr=False)


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def select_encryption(scheme: str, host: str) -> Encryption:
    if scheme == "smtps":
        return "tls"
    return "none" if is_loopback_host(host) else "starttls"


def parse_smtp_url(url: AnyUrl) -> SmtpConfig:
    # A URL encloses an IPv6 address in brackets.
    host = (url.host or "").strip("[]")
    return SmtpConfig(
        host=host,
        port=url.port or DEFAULT_PORTS[url.scheme],
        encryption=select_encryption(url.scheme, host),
        username=unquote(url.username or ""),
        password=unquote(url.password or ""),
    )


def describe_error(error: OSError) -> str:
    """Omit the text of the server's reply, which can quote the recipient or the message."""
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{type(error).__name__}: smtp_code={error.smtp_code}"
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return type(error).__name__
    return f"{type(error).__name__}: {error}"


class SmtpMailer:
    def __init__(self, config: SmtpConfig, sender: str) -> None:
        self._config = config
        self._sender = sender
        # A separate limit keeps a stalled SMTP server from occupying the routes' worker threads.
        self._thread_limiter = CapacityLimiter(MAX_CONNECTION_COUNT)

    async def send_mail(self, mail: SignInMail) -> None:
        try:
            await to_thread.run_sync(self._deliver_mail, mail, limiter=self._thread_limiter)
        except OSError as error:
            raise MailDeliveryError(describe_error(error)) from None

    def _deliver_mail(self, mail: SignInMail) -> None:
        with self._open_connection() as connection:
            if self._config.encryption == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self._config.username:
                connection.login(self._config.username, self._config.password)
            connection.send_message(compose_message(mail, self._sender))

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._config.host, self._config.port
        local_hostname = get_domain(self._sender)
        if self._config.encryption == "tls":
            # smtplib's own default context does not verify certificates.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                host, port, local_hostname, timeout=SOCKET_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(host, port, local_hostname, timeout=SOCKET_TIMEOUT_SECONDS)
