"""OpenAPI descriptions of the binary bodies, which have no Pydantic model."""

BINARY_SCHEMA = {"type": "string", "format": "binary"}

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": BINARY_SCHEMA},
                "required": ["file"],
            }
        }
    },
}

IMAGE_RESPONSE = {"content": {"image/*": {"schema": BINARY_SCHEMA}}}
