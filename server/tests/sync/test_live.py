from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from saltus.live import router
from tests.support.builders import build_athlete, build_trial

PULL = {"type": "pull"}
HEARTBEAT = {"type": "heartbeat"}


@contextmanager
def connect_live(device):
    with device.client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": device.credentials["accessToken"]})
        assert websocket.receive_json() == PULL
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as error:
        list(iter(websocket.receive_json, None))
    return error.value.code


def test_push_signals_the_other_devices_of_the_owner(owner, tablet):
    with connect_live(tablet) as websocket:
        owner.push_record("athlete", build_athlete())

        assert websocket.receive_json() == PULL


def test_new_trial_signals_the_colleague(owner, colleague, history, share):
    with connect_live(colleague) as websocket:
        owner.push_record("trial", build_trial(history["session"]))

        assert websocket.receive_json() == PULL


def test_revoke_signals_the_colleague(owner, colleague, share):
    with connect_live(colleague) as websocket:
        owner.revoke_share(share)

        assert websocket.receive_json() == PULL


def test_unshared_athlete_does_not_signal_the_colleague(owner, colleague, share, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_SECONDS", 0.5)
    with connect_live(colleague) as websocket:
        owner.push_record("athlete", build_athlete())

        assert websocket.receive_json() == HEARTBEAT


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON"])
def test_invalid_first_message_closes_with_4401(client, message):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == 4401


def test_silent_client_is_closed_with_4401(client, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/sync/live") as websocket:
        assert receive_close_code(websocket) == 4401


def test_account_deletion_closes_the_connection(owner):
    with connect_live(owner) as websocket:
        owner.delete_account()

        assert receive_close_code(websocket) == 4401


def test_lost_database_connection_signals_a_pull(owner, database):
    with connect_live(owner) as websocket:
        database.terminate_connections()

        assert websocket.receive_json() == PULL
