"""The updates socket of a real server process."""

import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.server_process import TIMEOUT_SECONDS


def open_socket(server):
    url = server.client.base_url.copy_with(scheme="ws", path="/sync/updates")
    return connect(str(url), proxy=None)


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    """Fail if a message arrives before the close frame."""
    with pytest.raises(ConnectionClosed) as error_info:
        receive_message(websocket)
    return error_info.value.rcvd.code


@contextmanager
def subscribe_to_updates(server, token):
    with open_socket(server) as websocket:
        websocket.send(json.dumps({"token": token}))
        receive_message(websocket)
        yield websocket
