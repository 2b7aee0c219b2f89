import os
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

SERVER_DIRECTORY = Path(__file__).parents[2]
ALEMBIC_CONFIG = Config(SERVER_DIRECTORY / "alembic.ini")
BASE_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql+psycopg:///saltus_dev")


class Database:
    """Runs SQL on its own connections, apart from the server's pool."""

    def __init__(self, name, base_url=BASE_URL):
        self.name = name
        url = base_url.set(drivername="postgresql+psycopg", database=name)
        self.url = url.render_as_string(hide_password=False)
        self.engine = create_engine(url, poolclass=NullPool)

    def execute(self, statement, **parameters):
        with self.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    def migrate(self):
        with patch.dict(os.environ, DATABASE_URL=self.url):
            command.upgrade(ALEMBIC_CONFIG, "head")

    def count_rows(self, table, **columns):
        condition = " AND ".join(f"{name} = :{name}" for name in columns) or "true"
        return self.execute(f"SELECT count(*) FROM {table} WHERE {condition}", **columns)[0][0]

    def has_blocked_query(self):
        return self.count_rows("pg_stat_activity", datname=self.name, wait_event_type="Lock") > 0

    def dump_rows(self):
        """Return the text of every row in every table."""
        tables = self.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return str([self.execute(f"SELECT t::text FROM {table} t") for (table,) in tables])

    def terminate_connections(self):
        maintenance_database.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = :name AND usename = current_user",
            name=self.name,
        )

    @contextmanager
    def refuse_connections(self):
        maintenance_database.execute(f"ALTER DATABASE {self.name} ALLOW_CONNECTIONS false")
        try:
            self.terminate_connections()
            yield
        finally:
            maintenance_database.execute(f"ALTER DATABASE {self.name} ALLOW_CONNECTIONS true")


maintenance_database = Database("postgres")


@contextmanager
def create_migrated_database():
    database = Database(f"saltus_test_{uuid4().hex}")
    maintenance_database.execute(f"CREATE DATABASE {database.name}")
    try:
        database.migrate()
        yield database
    finally:
        database.terminate_connections()
        maintenance_database.execute(f"DROP DATABASE {database.name}")
