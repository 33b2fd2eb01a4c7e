"""Creates and migrates the development database, or exits with the reason on stderr."""

import sys

import psycopg

from dev.databases import create_database_if_missing, migrate_database
from dev.settings import DevelopmentSettings


def main() -> None:
    try:
        database_url = DevelopmentSettings().database_url
        create_database_if_missing(database_url)
    except ValueError as error:
        sys.exit(f"A setting is invalid (see .env.example): {error}")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"PostgreSQL is unavailable: {reason}\n"
            "Start PostgreSQL, or set DATABASE_URL in .env (see .env.example)."
        )
    migrate_database(database_url)


if __name__ == "__main__":
    main()
