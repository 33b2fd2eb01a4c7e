import pytest


@pytest.fixture
def content_directory(settings, tmp_path):
    settings.content_directory = tmp_path / "content"
    for name in ["templates", "tutorials"]:
        directory = settings.content_directory / name
        directory.mkdir(parents=True)
        (directory / "02-second.json").write_text(f'{{"id": "second-{name}"}}')
        (directory / "01-first.json").write_text('{"id": "first"}')
    (settings.content_directory / "tutorials" / "first.mp4").write_bytes(b"0123456789")
    (settings.content_directory / "outside.mp4").write_bytes(b"outside")


@pytest.mark.usefixtures("content_directory")
@pytest.mark.parametrize(
    ("path", "second_id"), [("/templates", "second-templates"), ("/tutorials", "second-tutorials")]
)
def test_lists_a_catalogue_in_file_name_order(device, path, second_id):
    response = device.send_request("GET", path)

    assert response.json() == {"entries": [{"id": "first"}, {"id": second_id}]}


@pytest.mark.parametrize(
    ("key", "media_type"), [("videoUrl", "video/mp4"), ("thumbnailUrl", "image/png")]
)
def test_serves_the_files_of_every_tutorial_without_a_token(client, device, key, media_type):
    entries = device.send_request("GET", "/tutorials").json()["entries"]

    media_types = {client.get(entry[key]).headers["Content-Type"] for entry in entries}

    assert media_types == {media_type}


@pytest.mark.usefixtures("content_directory")
def test_serves_a_range_of_a_video(client):
    response = client.get("/tutorials/first.mp4", headers={"Range": "bytes=2-4"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == "bytes 2-4/10"
    assert response.content == b"234"


@pytest.mark.usefixtures("content_directory")
def test_refuses_a_range_outside_the_video(client):
    response = client.get("/tutorials/first.mp4", headers={"Range": "bytes=20-"})

    assert response.status_code == 416


@pytest.mark.usefixtures("content_directory")
@pytest.mark.parametrize("file_name", ["missing.mp4", "01-first.json", "..%2Foutside.mp4", "%00"])
def test_serves_no_file_other_than_a_tutorials_media(client, file_name):
    response = client.get(f"/tutorials/{file_name}")

    assert response.status_code == 404
