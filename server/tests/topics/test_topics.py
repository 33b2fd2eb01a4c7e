from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.devices import Device, get_error


def push_values(device, *values, name="inbox"):
    for value in values:
        device.push_message(name, value).raise_for_status()


def insert_messages(connection, topic_count=1, message_count=1, value="x"):
    """Fill the topics "1", "2" and so on."""
    connection.execute(
        "INSERT INTO topic_messages (user_id, topic_name, sequence, value)"
        " SELECT id, topic, sequence, %s"
        " FROM users, generate_series(1, %s::int) topic, generate_series(1, %s::int) sequence",
        [value, topic_count, message_count],
    )


def test_push_returns_the_message_count_of_its_topic(device):
    push_values(device, "a")
    push_values(device, "b", name="other")

    assert device.push_message("inbox", "c").json() == {"messageCount": 2}


@pytest.mark.parametrize(
    ("body", "expected_values"),
    [
        ({}, ["a", "b", "c"]),
        ({"limit": 2}, ["b", "c"]),
        ({"limit": 0}, []),
        ({"limit": 2**70}, ["a", "b", "c"]),
    ],
)
def test_fetch_returns_the_newest_messages_oldest_first(device, body, expected_values):
    push_values(device, "a", "b", "c")

    assert device.fetch_values("inbox", **body) == expected_values


def test_fetch_of_an_unknown_topic_is_empty(device):
    assert device.fetch_values("inbox") == []


@pytest.mark.parametrize(
    ("retain_count", "expected_deleted_count", "expected_values"),
    [(0, 3, []), (2, 1, ["b", "c"]), (2**70, 0, ["a", "b", "c"])],
)
def test_shrink_retains_the_newest_messages(
    device, retain_count, expected_deleted_count, expected_values
):
    push_values(device, "a", "b", "c")

    response = device.shrink_topic("inbox", retain_count)

    assert response.json() == {"deletedCount": expected_deleted_count}
    assert device.fetch_values("inbox") == expected_values


def test_shrink_retains_other_topics(device):
    push_values(device, "a")
    push_values(device, "b", name="other")

    device.shrink_topic("inbox", 0)

    assert device.fetch_values("other") == ["b"]


def test_stores_every_concurrent_push(device):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda value: push_values(device, value), "abcdef"))

    assert sorted(device.fetch_values("inbox")) == ["a", "b", "c", "d", "e", "f"]


@pytest.mark.parametrize("name", ["to do", "Café 🌟", "a/push", "50%", "a?b#c", "wait..."])
def test_stores_the_name_unchanged(device, connection, name):
    push_values(device, "a", name=name)

    assert connection.execute("SELECT topic_name FROM topic_messages").fetchall() == [(name,)]


# Starlette's test client decodes a path twice, so this needs a server process.
def test_decodes_the_name_once(start_server, device, connection):
    push_values(Device(start_server().client, device.token), "a", name="%2F")

    assert connection.execute("SELECT topic_name FROM topic_messages").fetchall() == [("%2F",)]


@pytest.mark.parametrize("name", ["", "a" * 101, "a\x00", "a\tb", "a/../b"])
def test_rejects_an_invalid_name(device, name):
    assert get_error(device.push_message(name, "a")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("push", {}),
        ("push", {"value": 1}),
        ("push", {"value": "a\x00"}),
        ("fetch", {"limit": -1}),
        ("shrink", {}),
        ("shrink", {"retainCount": 1.5}),
    ],
)
def test_rejects_an_invalid_body(device, action, body):
    assert get_error(device.post_topic("inbox", action, body)) == (422, "invalid_request")


def test_limits_a_message_to_64_kib(device):
    push_values(device, "é" * 32_768)

    response = device.push_message("inbox", "é" * 32_768 + "a")

    assert get_error(response) == (413, "content_too_large")


def test_limits_a_topic_to_10000_messages(device, connection):
    insert_messages(connection, message_count=9999)
    push_values(device, "a", name="1")

    assert get_error(device.push_message("1", "b")) == (409, "topic_full")


def test_limits_an_account_to_100_topics(device, connection):
    insert_messages(connection, topic_count=99)
    push_values(device, "a", "b", name="100")

    assert get_error(device.push_message("101", "a")) == (409, "too_many_topics")


def test_does_not_count_an_emptied_topic(device, connection):
    insert_messages(connection, topic_count=100)

    device.shrink_topic("1", 0)

    assert device.push_message("101", "a").status_code == 200


def test_does_not_count_the_topics_of_other_users(device, connection, request):
    insert_messages(connection, topic_count=100)
    other_user_device = request.getfixturevalue("other_user_device")

    assert other_user_device.push_message("inbox", "a").status_code == 200


def test_limits_a_fetch_to_16_mib(device, connection):
    insert_messages(connection, message_count=257, value="x" * 65_536)

    assert len(device.fetch_values("1", limit=256)) == 256
    assert get_error(device.post_topic("1", "fetch", {})) == (413, "response_too_large")


def test_shares_the_storage_quota_with_images(device, settings):
    settings.storage_quota_bytes = 8
    device.upload_asset(b"GIF89a").raise_for_status()
    push_values(device, "é")

    assert get_error(device.push_message("inbox", "a")) == (413, "quota_exceeded")


def test_shrink_releases_the_storage_of_deleted_messages(device, connection):
    push_values(device, "é", "abc")

    device.shrink_topic("inbox", 1)

    assert connection.execute("SELECT storage_bytes FROM users").fetchall() == [(3,)]
