import pytest
from pydantic import ValidationError

from asterism.main import create_app
from asterism.settings import Settings


def test_reads_the_database_url_from_the_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/example")

    assert Settings().database_url == "postgresql://localhost/example"


def test_refuses_to_start_without_a_database_url(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match=r"database_url\s+Field required"):
        create_app()


def test_rejects_a_url_of_another_database_system():
    with pytest.raises(ValidationError, match="database_url"):
        Settings(database_url="sqlite:///example.db")


def test_omits_credentials_from_a_validation_error():
    with pytest.raises(ValidationError) as error_info:
        Settings(database_url="mysql://user:secret@localhost/example")

    assert "secret" not in str(error_info.value)
