"""A mock of Google's token endpoint and of the Play Developer API, on loopback."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.settings import LOOPBACK_HOST

APPLICATIONS_PATH = "/androidpublisher/v3/applications"
ACCESS_TOKEN = "mock-access-token"
ORDER = {"total": {"currencyCode": "EUR", "units": "24", "nanos": 990_000_000}}
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(401, {})
        elif self.server.failure_status:
            self.send_json(self.server.failure_status, {})
        elif self.path in self.server.resources_by_path:
            self.send_json(200, self.server.resources_by_path[self.path])
        else:
            self.send_json(400, {})

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            [assertion] = parse_qs(body)["assertion"]
            jwt.decode(
                assertion, PRIVATE_KEY.public_key(), ["RS256"], audience=self.server.token_url
            )
            self.send_json(200, {"access_token": ACCESS_TOKEN})
        else:
            purchase = self.server.resources_by_path[self.path.removesuffix(":acknowledge")]
            purchase["acknowledgementState"] = 1
            self.send_json(200, {})

    def send_json(self, status, body):
        self.send_response_only(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class GooglePlayMock(HTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), RequestHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.token_url = f"{self.url}/token"
        self.failure_status = None
        self.resources_by_path = {f"{APPLICATIONS_PATH}/app.asterism/orders/GPA.1": ORDER}

    def add_purchase(self, token, package="app.asterism", **fields):
        purchase = {"purchaseState": 0, "acknowledgementState": 0, "orderId": "GPA.1", **fields}
        path = f"{APPLICATIONS_PATH}/{package}/purchases/products/app.asterism.full/tokens/{token}"
        self.resources_by_path[path] = purchase
        return purchase

    def format_key_file(self):
        pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return json.dumps(
            {
                "client_email": "server@example.com",
                "private_key": pem.decode(),
                "token_uri": self.token_url,
            }
        )


@contextmanager
def run_google_play_mock():
    with GooglePlayMock() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
