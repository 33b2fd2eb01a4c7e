"""Requests whose body is generated as the server reads it. `TestClient` buffers bodies."""

from httpx2 import ASGITransport, AsyncClient

from asterism.settings import MEBIBYTE

CHUNK_BYTES = 64 * 1024
# The start of a multipart body whose boundary is "b".
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class StreamedBody:
    """`prefix`, followed by 100 MB of spaces."""

    def __init__(self, prefix=b""):
        self.prefix = prefix
        self.read_bytes = 0

    async def __aiter__(self):
        yield self.prefix
        while self.read_bytes < 100 * MEBIBYTE:
            self.read_bytes += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


def stream_request(device, method, path, body, headers):
    async def send_request():
        transport = ASGITransport(device.client.app)
        async with AsyncClient(transport=transport, base_url="http://testserver") as client:
            all_headers = {"Authorization": f"Bearer {device.token}", **headers}
            return await client.request(method, path, content=body, headers=all_headers)

    return device.client.portal.call(send_request)
