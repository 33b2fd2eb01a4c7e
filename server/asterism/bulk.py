"""Transfer of hundreds of values or rows in one statement."""

from collections.abc import Callable, Iterable, Sequence
from contextlib import closing
from uuid import UUID

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import BindParameter, ColumnElement, Dialect, any_, cast
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, Session
from sqlalchemy.types import UserDefinedType

from asterism.database import Base
from asterism.log_redaction import redact_driver_error


def format_uuid_array(values: list[UUID] | None) -> str:
    return "{" + ",".join(value.hex for value in values or ()) + "}"


class UuidArray(UserDefinedType[list[UUID]]):
    """Binds an array literal directly, which is faster than psycopg's generic list adapter."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "UUID[]"

    def bind_processor(self, dialect: Dialect) -> Callable[[list[UUID] | None], str]:
        return format_uuid_array


def match_any(
    column: Mapped[UUID], values: list[UUID] | BindParameter[list[UUID]]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one parameter for any number of values."""
    return column == any_(cast(values, UuidArray()))


def copy_rows(
    session: Session, model: type[Base], column_names: list[str], rows: Iterable[Sequence[object]]
) -> None:
    """Insert rows with a binary COPY, in the session's transaction.

    SQLAlchemy has no COPY, so this calls the driver and handles errors as the engine would.
    """
    connection = session.connection()
    statement = SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)").format(
        Identifier(model.__tablename__), SQL(", ").join(map(Identifier, column_names))
    )
    type_names = [
        model.__table__.c[name].type.compile(connection.dialect).lower() for name in column_names
    ]
    try:
        with closing(connection.connection.cursor()) as cursor, cursor.copy(statement) as copy:
            copy.set_types(type_names)
            for row in rows:
                copy.write_row(row)
    except psycopg.OperationalError as error:
        raise OperationalError(None, None, error) from error
    except psycopg.Error as error:
        redact_driver_error(error)
        raise
