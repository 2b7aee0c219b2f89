from sqlalchemy import text

from saltus.database import get_engine
from tests.support.builders import build_athlete


def test_terminated_connections_are_replaced_without_an_error(owner, history, database):
    database.terminate_connections()

    assert owner.pull_records("athlete") == [history["athlete"]]


def test_outage_returns_503_with_retry_after(client, owner, database):
    with database.refuse_connections():
        responses = [client.get("/health"), owner.send_push(), owner.request("GET", "/sync")]

    assert {(item.status_code, item.json()["code"]) for item in responses} == {(503, "unavailable")}
    assert all("Retry-After" in response.headers for response in responses)


def test_push_succeeds_after_an_outage(owner, database):
    change = owner.build_change("athlete", build_athlete())
    with database.refuse_connections():
        owner.send_push(change)

    assert owner.push(change)[0]["status"] == "applied"


def test_lock_timeout_returns_503(owner, database, override_settings):
    override_settings(DATABASE_LOCK_TIMEOUT_SECONDS=0.05)
    get_engine().dispose()
    get_engine.cache_clear()
    try:
        with database.engine.begin() as connection:
            connection.execute(text("SELECT FROM sync_clock FOR UPDATE"))
            response = owner.send_push()
    finally:
        get_engine().dispose()
        get_engine.cache_clear()

    assert response.status_code == 503
