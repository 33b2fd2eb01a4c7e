"""An SMTP server on loopback that records what it receives."""

import ssl
import subprocess
from base64 import b64decode
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread


@dataclass
class Delivery:
    recipients: list[str]
    credentials: list[str]
    is_encrypted: bool
    message: EmailMessage


class SmtpHandler(BaseRequestHandler):
    def setup(self):
        self.reader = self.request.makefile("rb")
        self.recipients = []
        self.credentials = []

    def finish(self):
        self.reader.close()
        self.request.close()

    def handle(self):
        self.server.greeting_event.wait()
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            if self.server.encryption == "tls":
                self.start_tls()
            self.send_reply("220 Ready")
            while line := self.reader.readline().decode().strip():
                verb, _, argument = line.partition(" ")
                self.handle_command(verb.upper(), argument)

    def handle_command(self, verb, argument):
        match verb:
            case "EHLO" if self.server.encryption == "starttls":
                self.send_reply("250-Hello\r\n250-STARTTLS\r\n250 AUTH PLAIN")
            case "EHLO":
                self.send_reply("250-Hello\r\n250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.credentials = b64decode(argument.split()[1]).decode().split("\0")[1:]
                self.send_reply("235 Authenticated")
            case "RCPT" if self.server.is_refusing:
                self.send_reply(f"550 Refused {argument}")
            case "RCPT":
                self.recipients.append(argument.partition(":")[2].strip("<>"))
                self.send_reply("250 OK")
            case "DATA":
                self.send_reply("354 Continue")
                self.receive_message()
                self.send_reply("250 OK")
            case "QUIT":
                self.send_reply("221 Bye")
            case _:
                self.send_reply("250 OK")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def receive_message(self):
        content = b""
        while (line := self.reader.readline()) not in (b".\r\n", b""):
            content += line.removeprefix(b".")
        message = message_from_bytes(content, policy=policy.default)
        is_encrypted = isinstance(self.request, ssl.SSLSocket)
        self.server.deliveries.append(
            Delivery(self.recipients, self.credentials, is_encrypted, message)
        )


class SmtpServer(ThreadingTCPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.encryption = "none"
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.is_refusing = False
        self.deliveries = []
        # Clearing it stalls new connections.
        self.greeting_event = Event()
        self.greeting_event.set()


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.greeting_event.set()
            server.shutdown()


def create_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1, and return its path and its key's."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test"
        " -addext subjectAltName=IP:127.0.0.1 -out certificate.pem -keyout key.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem", directory / "key.pem"
