"""Configures the production verifiers with a test root and a mock of Google's API."""

import pytest

from asterism.settings import Settings
from tests.support.app_store import Signer, create_leaf
from tests.support.google_play import run_google_play_mock


@pytest.fixture
def apple_root():
    return Signer("Root")


@pytest.fixture
def app_store(apple_root):
    return create_leaf(apple_root)


@pytest.fixture
def google_play():
    with run_google_play_mock() as server:
        yield server


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(settings, setting_overrides, apple_root, google_play, tmp_path):
    (tmp_path / "root.cer").write_bytes(apple_root.certificate_der)
    (tmp_path / "key.json").write_text(google_play.format_key_file())
    store_settings = {
        "apple_root_certificate_file": tmp_path / "root.cer",
        "google_service_account_file": tmp_path / "key.json",
        "google_play_api_url": google_play.url,
    }
    return Settings(**(settings.model_dump() | store_settings | setting_overrides))
