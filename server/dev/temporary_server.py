"""Runs the development server on a database and a media directory that are removed on exit."""

import signal
import sys
from argparse import ArgumentParser
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import uvicorn
from pydantic import HttpUrl

from dev.databases import create_temporary_database
from dev.main import create_development_app
from dev.settings import LOOPBACK_HOST, DevelopmentSettings

STOP_SIGNALS = [signal.SIGINT, signal.SIGTERM]
# Every test signs in from the same IP.
HOURLY_SIGN_IN_LIMIT = 100_000


def exit_with_cleanup(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack, and keep a repeated signal from interrupting the cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port

    # uvicorn raises the signal again after its own shutdown.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_with_cleanup)

    with (
        create_temporary_database(DevelopmentSettings().database_url) as database_url,
        TemporaryDirectory(prefix="asterism-media-") as media_directory,
    ):
        settings = DevelopmentSettings(
            database_url=database_url,
            public_url=HttpUrl(f"http://{LOOPBACK_HOST}:{port}"),
            media_directory=Path(media_directory),
            hourly_sign_in_limit_per_ip=HOURLY_SIGN_IN_LIMIT,
        )
        app = create_development_app(settings)
        uvicorn.run(app, host=LOOPBACK_HOST, port=port, log_level="warning")


if __name__ == "__main__":
    main()
