import pytest
from pydantic import ValidationError

from asterism.main import create_app
from asterism.settings import Settings


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, environment):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_reads_the_database_url_from_the_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/example")

    assert Settings().database_url == "postgresql://localhost/example"


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL", "MEDIA_DIRECTORY"]
)
def test_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=rf"{name.lower()}\s+Field required"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "sqlite:///example.db"),
        ("jwt_secret", "short"),
        ("smtp_url", "https://mail.example.com"),
        ("mail_from", "Asterism"),
        ("public_url", "api.example.com"),
    ],
)
def test_rejects_an_invalid_setting(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{name: value})


def test_omits_credentials_from_a_validation_error():
    with pytest.raises(ValidationError) as error_info:
        Settings(database_url="mysql://user:secret@localhost/example")

    assert "secret" not in str(error_info.value)


def test_limits_an_account_to_5_gib_by_default():
    assert Settings().storage_quota_bytes == 5 * 1024**3
