from alembic import context

# Importing the application registers every domain's models on `Base.metadata`.
import asterism.main  # noqa: F401
from asterism.database import Base, create_database_engine
from asterism.settings import DatabaseSettings


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            context.configure(connection=connection, target_metadata=Base.metadata)
            with context.begin_transaction():
                context.run_migrations()
    finally:
        engine.dispose()


run_migrations()
