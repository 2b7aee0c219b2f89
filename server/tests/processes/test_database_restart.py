"""The mode `fast` is an orderly shutdown. After `immediate`, PostgreSQL runs crash recovery."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.builders import build_athlete
from tests.support.cluster import PrivateCluster
from tests.support.device import sign_up
from tests.support.polling import wait_until
from tests.support.server_process import ServerProcess

pytestmark = pytest.mark.parametrize("mode", ["fast", "immediate"])


@pytest.fixture(scope="module")
def cluster():
    with PrivateCluster() as cluster:
        cluster.database.migrate()
        yield cluster


@pytest.fixture(scope="module")
def server(environment, cluster, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("server") / "uvicorn.log"
    with ServerProcess(cluster.database, log_path, worker_count=1) as server:
        yield server


@pytest.fixture
def owner(client):
    return sign_up(client)


def test_acknowledged_push_survives_a_restart(cluster, owner, mode):
    athlete = owner.push_record("athlete", build_athlete())["record"]

    cluster.stop(mode)
    cluster.start()

    assert owner.pull_records("athlete") == [athlete]


def test_push_that_a_restart_interrupts_stores_nothing_until_the_retry(cluster, owner, mode):
    change = owner.build_change("athlete", build_athlete())
    # The push has inserted its record by the time that it waits for this table. A prepared
    # transaction holds the lock without a connection, so the shutdown cannot release it first.
    cluster.database.execute("BEGIN; LOCK TABLE grants IN SHARE MODE; PREPARE TRANSACTION 'lock'")
    with ThreadPoolExecutor() as executor:
        push = executor.submit(owner.send_push, change)
        wait_until(cluster.database.has_blocked_query)
        cluster.stop(mode)
    cluster.start()
    cluster.database.execute("ROLLBACK PREPARED 'lock'")

    assert push.result().status_code == 503
    assert owner.pull()["changes"] == []
    assert owner.push(change)[0]["status"] == "applied"
