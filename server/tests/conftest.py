"""The tests share one database and stay independent by creating their own accounts."""

import os
from threading import Thread
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from saltus.config import Settings, get_settings
from saltus.rate_limits import get_rate_limiters
from tests.support.database import create_migrated_database
from tests.support.device import sign_up
from tests.support.smtp import SmtpServer


@pytest.fixture(scope="session")
def database():
    with create_migrated_database() as database:
        yield database


@pytest.fixture(scope="session")
def smtp(database):
    with SmtpServer(database) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session", autouse=True)
def environment(database, smtp, tmp_path_factory):
    setting_names = {name.upper() for name in Settings.model_fields}
    variables = {name: value for name, value in os.environ.items() if name not in setting_names}
    variables |= {name: "100000" for name in setting_names if name.startswith("RATE_LIMIT_")}
    variables |= {
        "DATABASE_URL": database.url,
        "JWT_SECRET": "a secret that only the tests use!",
        "BCRYPT_COST": "4",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp.port),
        "SMTP_TLS": "none",
        "MAIL_RETRY_SECONDS": "0.1",
        "ATTACHMENT_DIRECTORY": str(tmp_path_factory.mktemp("attachments")),
    }
    with patch.dict(os.environ, variables, clear=True):
        yield


@pytest.fixture(autouse=True)
def reset_shared_state(smtp):
    get_settings.cache_clear()
    get_rate_limiters.cache_clear()
    smtp.reset_state()


@pytest.fixture
def override_settings(monkeypatch):
    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        get_settings.cache_clear()
        get_rate_limiters.cache_clear()

    return set_variables


@pytest.fixture(scope="session")
def client(environment):
    # The module reads the settings when it is imported.
    from saltus.main import app

    with TestClient(app) as client:
        yield client


@pytest.fixture
def owner(client, smtp):
    return sign_up(client).verify_address(smtp)


@pytest.fixture
def tablet(owner):
    """A second device of the owner's account."""
    return owner.add_device()


@pytest.fixture
def colleague(client, smtp):
    return sign_up(client, display_name="Jonas Berg").verify_address(smtp)


@pytest.fixture
def history(owner):
    return owner.push_history()


@pytest.fixture
def share(owner, colleague, history):
    return owner.share_athlete(history["athlete"], colleague.email)
