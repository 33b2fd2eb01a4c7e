"""Prints the production API's OpenAPI document. It does not connect to the database."""

import json

from asterism.main import create_app
from dev.settings import DevelopmentSettings

if __name__ == "__main__":
    print(json.dumps(create_app(DevelopmentSettings()).openapi(), indent=2))
