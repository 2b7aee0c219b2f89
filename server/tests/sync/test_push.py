import pytest

from tests.support.builders import (
    EARLIER,
    build_athlete,
    build_history,
    build_session,
    build_trial,
    create_id,
)


@pytest.mark.parametrize("record_type", ["athlete", "session", "trial", "report"])
def test_second_device_pulls_every_pushed_field(owner, tablet, record_type):
    history = build_history()
    owner.push(*(owner.build_change(*item) for item in history.items()))

    [record] = tablet.pull_records(record_type)

    assert record.items() >= history[record_type].items()


def test_result_holds_the_record_that_a_pull_returns(owner, tablet):
    result = owner.push_record("athlete", build_athlete())

    assert result["status"] == "applied"
    assert [result["record"]] == tablet.pull_records("athlete")


def test_owner_comes_from_the_token(owner, colleague):
    result = owner.push_record("athlete", build_athlete(ownerId=colleague.account_id))

    assert result["record"]["ownerId"] == owner.account_id


def test_times_are_returned_in_utc_with_milliseconds(owner):
    result = owner.push_record("athlete", build_athlete(updatedAt="2026-03-01T12:00:00.1+02:00"))

    assert result["record"]["updatedAt"] == "2026-03-01T10:00:00.100Z"


def test_child_may_precede_its_parent_in_one_request(owner):
    changes = [owner.build_change(*item) for item in reversed(build_history().items())]

    results = owner.push(*changes)

    assert [result["type"] for result in results] == ["report", "trial", "session", "athlete"]
    assert {result["status"] for result in results} == {"applied"}


def test_edit_of_the_current_version_applies_despite_a_slow_clock(tablet, history):
    edit = history["athlete"] | {"name": "Edited", "updatedAt": EARLIER}

    result = tablet.push_record("athlete", edit)

    assert (result["status"], result["record"]["name"]) == ("applied", "Edited")


def test_device_overwrites_its_own_version_after_a_lost_response(owner):
    athlete = build_athlete()
    owner.push_record("athlete", athlete)

    result = owner.push_record("athlete", athlete | {"name": "Edited", "updatedAt": EARLIER})

    assert (result["status"], result["record"]["name"]) == ("applied", "Edited")


def test_retry_changes_nothing(owner):
    change = owner.build_change("athlete", build_athlete())
    first_results = owner.push(change)

    assert owner.push(change) == first_results


def test_delayed_request_does_not_undo_a_later_edit(owner, history):
    delayed_change = owner.build_change("athlete", history["athlete"] | {"name": "First"})
    owner.push_record("athlete", history["athlete"] | {"name": "Second"})

    [result] = owner.push(delayed_change)

    assert result["record"]["name"] == "Second"


def test_retry_does_not_undo_the_edit_of_another_device(owner, tablet):
    change = owner.build_change("athlete", build_athlete())
    [created] = owner.push(change)
    tablet.push_record("athlete", created["record"] | {"name": "Edited", "updatedAt": EARLIER})

    [result] = owner.push(change)

    assert (result["record"]["name"], result["conflict"]) == ("Edited", None)


def test_records_of_different_types_may_share_an_id(owner):
    athlete = build_athlete()
    session = build_session(athlete, id=athlete["id"])

    owner.push(owner.build_change("athlete", athlete), owner.build_change("session", session))

    assert len(owner.pull()["changes"]) == 2


def test_push_takes_500_changes(owner, history):
    changes = [owner.build_change("trial", build_trial(history["session"])) for _ in range(500)]

    assert len(owner.push(*changes)) == 500


def test_push_refuses_501_changes(owner, history):
    changes = [owner.build_change("trial", build_trial(history["session"])) for _ in range(501)]

    response = owner.send_push(*changes)

    assert response.status_code == 422
    assert "500" in response.json()["message"]


def test_push_with_another_epoch_applies_nothing(owner):
    response = owner.send_push(owner.build_change("athlete", build_athlete()), epoch=create_id())

    page = owner.pull()
    assert (response.status_code, response.json()["code"]) == (409, "epoch_mismatch")
    assert (response.json()["epoch"], page["changes"]) == (page["epoch"], [])
