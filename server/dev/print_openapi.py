"""Prints the OpenAPI document. It does not connect to the database."""

import json

from dev.main import create_development_app

if __name__ == "__main__":
    print(json.dumps(create_development_app().openapi(), indent=2))
