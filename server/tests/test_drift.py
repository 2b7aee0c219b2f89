from alembic import command

from saltus.openapi import OPENAPI_PATH, render_openapi
from tests.support.database import ALEMBIC_CONFIG, create_migrated_database


def test_migrations_match_the_models():
    command.check(ALEMBIC_CONFIG)


def test_migrations_can_be_reverted(monkeypatch):
    with create_migrated_database() as database:
        monkeypatch.setenv("DATABASE_URL", database.url)

        command.downgrade(ALEMBIC_CONFIG, "base")

        assert database.count_rows("pg_tables", schemaname="public") == 1


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run `python -m saltus.openapi`"
