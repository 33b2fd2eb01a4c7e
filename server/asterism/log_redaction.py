"""Removal of tokens and users' data from what libraries write to the logs."""

import logging

import psycopg
from sqlalchemy.engine import ExceptionContext
from websockets.frames import Frame


def remove_query_string(record: logging.LogRecord) -> bool:
    """Cut each path argument at its query string, which holds the token of a sign-in link."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def exclude_websocket_frames(record: logging.LogRecord) -> bool:
    """Drop the debug lines that quote frames, because a socket's first frame holds a token."""
    return not any(isinstance(value, Frame) for value in record.args or ())


def install_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    # uvicorn writes WebSocket traffic to this logger.
    logging.getLogger("uvicorn.error").addFilter(remove_query_string)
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
