import json

import pytest

from tests.support.builders import (
    build_athlete,
    build_history,
    build_report,
    build_session,
    build_trial,
    create_id,
)


def list_rejections(response):
    return [(item["type"], item["id"], item["reason"]) for item in response.json()["rejections"]]


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("athlete", "massKg", 10),
        ("athlete", "massKg", float("nan")),
        ("athlete", "heightCm", 261),
        ("athlete", "name", "  "),
        ("athlete", "name", "x" * 121),
        ("athlete", "name", "lone \ud800"),
        ("athlete", "notes", "nul \x00"),
        ("athlete", "notes", "x" * 10_001),
        ("athlete", "birthDate", "2001-02-30"),
        ("athlete", "updatedAt", "2026-03-01T10:00:00"),
        ("athlete", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("session", "protocol", "team"),
        ("trial", "flightMs", 19.875),
        ("trial", "energyJ", float("inf")),
        ("trial", "label", "x" * 121),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_invalid_field_is_named(owner, record_type, field, value):
    record = build_history()[record_type] | {field: value}
    changes = [owner.build_change(record_type, record)]
    body = json.dumps({"deviceId": owner.id, "epoch": None, "changes": changes})

    response = owner.client.post(
        "/sync/push", content=body, headers=owner.headers | {"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert list_rejections(response) == [(record_type, record["id"], "invalid")]
    assert response.json()["rejections"][0]["message"].startswith(field)


def test_every_invalid_change_is_named(owner):
    athletes = [build_athlete(massKg=1, name=""), build_athlete(), build_athlete(sex="?")]

    response = owner.send_push(*(owner.build_change("athlete", athlete) for athlete in athletes))

    assert [item["index"] for item in response.json()["rejections"]] == [0, 2]


def test_change_without_type_or_id_is_named_by_index(owner):
    response = owner.send_push({"type": "mat", "record": {"id": 7}})

    assert list_rejections(response) == [(None, None, "invalid")]


def test_unknown_parent_is_refused(owner):
    session = build_session(build_athlete())

    response = owner.send_push(owner.build_change("session", session))

    assert response.status_code == 422
    assert list_rejections(response) == [("session", session["id"], "unknown_parent")]


def test_refused_push_applies_nothing(owner):
    owner.send_push(
        owner.build_change("athlete", build_athlete()),
        owner.build_change("session", build_session(build_athlete())),
    )

    assert owner.pull()["changes"] == []


def test_session_cannot_move_to_another_athlete(owner, history):
    session = history["session"] | {"athleteId": owner.push_history()["athlete"]["id"]}

    response = owner.send_push(owner.build_change("session", session))

    assert list_rejections(response) == [("session", session["id"], "parent_changed")]


def test_live_session_cannot_move_beneath_a_tombstone(owner, history):
    deleted_athlete = build_athlete()
    owner.push_delete("athlete", deleted_athlete)
    session = history["session"] | {"athleteId": deleted_athlete["id"]}

    response = owner.send_push(owner.build_change("session", session))

    assert list_rejections(response) == [("session", session["id"], "parent_changed")]


def test_trial_cannot_name_another_athlete_than_its_session(owner, history):
    trial = build_trial(history["session"], athleteId=owner.push_history()["athlete"]["id"])

    response = owner.send_push(owner.build_change("trial", trial))

    assert list_rejections(response) == [("trial", trial["id"], "parent_changed")]


def test_report_id_must_equal_its_session_id(owner, history):
    report = build_report(history["session"], id=create_id())

    response = owner.send_push(owner.build_change("report", report))

    assert list_rejections(response) == [("report", report["id"], "invalid")]


def test_record_may_occur_once_in_a_request(owner):
    athlete = build_athlete()

    response = owner.send_push(*(owner.build_change("athlete", athlete) for _ in range(2)))

    assert list_rejections(response) == [("athlete", athlete["id"], "duplicate")]


def test_403_also_names_the_changes_with_an_unknown_parent(colleague, history):
    orphan = build_session(build_athlete())

    response = colleague.send_push(
        colleague.build_change("session", orphan),
        colleague.build_change("athlete", history["athlete"]),
    )

    assert response.status_code == 403
    assert list_rejections(response) == [
        ("session", orphan["id"], "unknown_parent"),
        ("athlete", history["athlete"]["id"], "forbidden"),
    ]
