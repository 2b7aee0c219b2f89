from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.builders import build_history, create_address, create_id
from tests.support.polling import wait_until


def test_mail_survives_an_smtp_outage_and_a_restart(server, server_database, owner, history, smtp):
    form = {"recipient": create_address(), "idempotencyKey": create_id()}
    smtp.is_available = False
    owner.email_report(history["report"], **form)

    server.kill()
    smtp.is_available = True
    server.start()
    owner.email_report(history["report"], **form)

    assert len(smtp.list_delivered_messages(form["recipient"], server_database)) == 1


def test_kill_during_a_push_stores_nothing_until_the_retry(server, server_database, owner):
    changes = [owner.build_change(*item) for item in build_history().items()]
    with ThreadPoolExecutor() as executor, server_database.engine.begin() as connection:
        # The push has inserted its records by the time that it waits for this table.
        connection.execute(text("LOCK TABLE grants"))
        executor.submit(owner.send_push, *changes)
        wait_until(server_database.has_blocked_query)
        server.kill()
    server.start()

    assert owner.pull()["changes"] == []
    assert {result["status"] for result in owner.push(*changes)} == {"applied"}


def test_connection_lost_during_a_push_returns_503(server_database, owner):
    changes = [owner.build_change(*item) for item in build_history().items()]
    with ThreadPoolExecutor() as executor, server_database.engine.begin() as connection:
        connection.execute(text("LOCK TABLE records IN SHARE MODE"))
        push = executor.submit(owner.send_push, *changes)
        wait_until(server_database.has_blocked_query)

        server_database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            " AND usename = current_user"
        )

        assert push.result().status_code == 503
