from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the API registers the tables of every feature.
import saltus.api  # noqa: F401
from saltus.database import Base, get_database_url

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
