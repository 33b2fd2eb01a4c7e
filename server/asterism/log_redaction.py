"""Removal of tokens and users' data from what libraries write to the logs."""

import logging
import re

import psycopg
from sqlalchemy.engine import ExceptionContext
from websockets.frames import Frame

TOPIC_PATH_PATTERN = re.compile(r"/topics/.*?(?P<action>/(?:push|fetch|shrink))?$")


def redact_path(path: str) -> str:
    """Remove a topic's name, and the query string, which holds the token of a sign-in link."""
    return TOPIC_PATH_PATTERN.sub(r"/topics/{name}\g<action>", path.partition("?")[0])


def redact_path_arguments(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_path(value) if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def exclude_websocket_frames(record: logging.LogRecord) -> bool:
    """Drop the debug lines that quote frames, because a socket's first frame holds a token."""
    return not any(isinstance(value, Frame) for value in record.args or ())


def install_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_path_arguments)
    # uvicorn writes WebSocket traffic to this logger.
    logging.getLogger("uvicorn.error").addFilter(redact_path_arguments)
    logging.getLogger("uvicorn.error").addFilter(exclude_websocket_frames)


def redact_driver_error(error: BaseException) -> None:
    """Replace the messages in which PostgreSQL quotes the rejected value or row."""
    if isinstance(error, psycopg.DataError | psycopg.IntegrityError):
        error.args = (f"sqlstate={error.sqlstate}, constraint={error.diag.constraint_name}",)


def redact_database_error(context: ExceptionContext) -> None:
    """SQLAlchemy's exception holds a copy of the driver's message."""
    redact_driver_error(context.original_exception)
    if context.sqlalchemy_exception is not None:
        context.sqlalchemy_exception.args = (str(context.original_exception),)
