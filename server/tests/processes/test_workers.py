import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

from websockets.sync.client import connect

from tests.support.builders import build_athlete, build_trial, create_address
from tests.support.device import sign_up


def push_trials(device, session):
    return [device.push_record("trial", build_trial(session))["id"] for _ in range(15)]


def pull_trial_ids(device):
    return [trial["id"] for trial in device.pull_records("trial")]


def test_pulls_during_concurrent_pushes_receive_each_trial_once(client, smtp, colleague):
    owners = [sign_up(client) for _ in range(6)]
    histories = [owner.push_history() for owner in owners]
    for owner, history in zip(owners, histories, strict=True):
        owner.share_athlete(history["athlete"], colleague.email)
    colleague.pull()
    pulled_ids = []

    with ThreadPoolExecutor(len(owners)) as executor:
        pushes = [
            executor.submit(push_trials, owner, history["session"])
            for owner, history in zip(owners, histories, strict=True)
        ]
        while not all(push.done() for push in pushes):
            pulled_ids += pull_trial_ids(colleague)
    pulled_ids += pull_trial_ids(colleague)

    assert sorted(pulled_ids) == sorted(trial_id for push in pushes for trial_id in push.result())


def test_100_concurrent_pushes_all_apply(owner):
    with ThreadPoolExecutor(100) as executor:
        pushes = [executor.submit(owner.add_device().push_history) for _ in range(100)]

    assert len(owner.pull()["changes"]) == sum(len(push.result()) for push in pushes)


def test_push_signals_the_connections_of_every_worker(server, owner):
    with ExitStack() as stack:
        url = f"ws://127.0.0.1:{server.port}/sync/live"
        websockets = [stack.enter_context(connect(url, proxy=None)) for _ in range(12)]
        for websocket in websockets:
            websocket.send(json.dumps({"token": owner.credentials["accessToken"]}))
            websocket.recv(timeout=20)

        owner.push_record("athlete", build_athlete())

        assert {json.loads(websocket.recv(timeout=20))["type"] for websocket in websockets} == {
            "pull"
        }


def test_workers_send_each_queued_mail_once(owner, history, smtp, server_database):
    recipient = create_address()
    smtp.is_available = False
    for _ in range(12):
        owner.email_report(history["report"], recipient=recipient)

    smtp.is_available = True

    assert len(smtp.list_delivered_messages(recipient, server_database)) == 12
