"""These tests have their own database, so that only their own server sends their mail."""

import pytest

from tests.support.database import create_migrated_database
from tests.support.server_process import ServerProcess

WORKER_COUNT = 3


@pytest.fixture(scope="package")
def server_database():
    with create_migrated_database() as database:
        yield database


@pytest.fixture(scope="package")
def server(environment, server_database, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("server") / "uvicorn.log"
    with ServerProcess(server_database, log_path, WORKER_COUNT) as server:
        yield server


@pytest.fixture
def client(server):
    return server.client
