"""A signed-in API client, and the data that it sends."""

from urllib.parse import quote
from uuid import uuid4

DEVICE_ID = "aaaaaaaa-0000-4000-8000-000000000000"
OTHER_DEVICE_ID = "bbbbbbbb-0000-4000-8000-000000000000"
ASSET_KEY = "cccccccc-0000-4000-8000-000000000000"
PNG_BYTES = b"\x89PNG\r\n\x1a\n01"


def create_record(updated_at=100, device_id=DEVICE_ID, **fields):
    return {
        "kind": "object",
        "id": str(uuid4()),
        "updatedAt": updated_at,
        "deletedAt": None,
        "revisionId": str(uuid4()),
        "deviceId": device_id,
        "versionVector": {device_id: updated_at},
        "payload": "{}",
        **fields,
    }


def create_records(count, **fields):
    return [create_record(**fields) for _ in range(count)]


def create_edit(record, **fields):
    """Return a later revision by the same device."""
    return create_record(record["updatedAt"] + 100, record["deviceId"], id=record["id"], **fields)


def create_concurrent_edit(record, updated_at, **fields):
    """Return a revision by a device that has not seen `record`."""
    return create_record(updated_at, OTHER_DEVICE_ID, id=record["id"], **fields)


def list_payloads(records):
    return [record["payload"] for record in records]


def collect_ids(records):
    return {record["id"] for record in records}


class Device:
    def __init__(self, client, token):
        self.client = client
        self.token = token

    def send_request(self, method, path, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=all_headers, **options)

    def post_sync(self, records=(), cursor=None):
        return self.send_request("POST", "/sync", json={"cursor": cursor, "records": list(records)})

    def push_records(self, *records):
        return self.post_sync(records).raise_for_status().json()

    def pull_page(self, cursor=None):
        return self.post_sync(cursor=cursor).raise_for_status().json()

    def pull_records(self, cursor=None):
        """Follow the cursor to the last page."""
        page = self.pull_page(cursor)
        return page["records"] + (self.pull_records(page["cursor"]) if page["hasMore"] else [])

    def upload_asset(self, content=PNG_BYTES, asset_key=ASSET_KEY):
        return self.send_request("PUT", f"/media/{asset_key}", files={"file": ("image", content)})

    def download_asset(self, asset_key=ASSET_KEY):
        return self.send_request("GET", f"/media/{asset_key}")

    def post_purchase(self, store, receipt):
        return self.send_request("POST", "/purchases", json={"store": store, "receipt": receipt})

    def get_entitlement(self):
        return self.send_request("GET", "/me").json()["entitlement"]

    def post_topic(self, name, action, body):
        return self.send_request("POST", f"/topics/{quote(name, safe='')}/{action}", json=body)

    def push_message(self, name, value):
        return self.post_topic(name, "push", {"value": value})

    def fetch_values(self, name, **body):
        response = self.post_topic(name, "fetch", body).raise_for_status()
        return [message["value"] for message in response.json()["messages"]]

    def shrink_topic(self, name, retain_count):
        return self.post_topic(name, "shrink", {"retainCount": retain_count})


def request_code(client, email="ada@example.com", **options):
    return client.post("/auth/request", json={"email": email}, **options)


def verify_code(client, request_id, code):
    return client.post("/auth/verify", json={"requestId": request_id, "code": code})


def verify_link(client, request_id, link_token):
    return client.post("/auth/verify", json={"requestId": request_id, "linkToken": link_token})


def start_sign_in(client, mailer, email="ada@example.com"):
    """Return the request's id and its mail."""
    request_id = request_code(client, email).raise_for_status().json()["requestId"]
    return request_id, mailer.get_latest_mail()


def sign_in(client, mailer, email="ada@example.com"):
    request_id, mail = start_sign_in(client, mailer, email)
    response = verify_code(client, request_id, mail.code).raise_for_status()
    return Device(client, response.json()["token"])


def get_error(response):
    return response.status_code, response.json()["code"]
