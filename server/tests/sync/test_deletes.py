import pytest

from tests.support.builders import EARLIER, LATER, build_athlete, build_session, build_trial


def list_removed_types(device):
    return sorted(removal["type"] for removal in device.pull()["removals"])


def test_athlete_delete_removes_everything_beneath_it(owner, tablet, history, share):
    result = owner.push_delete("athlete", history["athlete"])

    assert (result["status"], result["record"]) == ("applied", None)
    assert list_removed_types(tablet) == ["athlete", "report", "session", "share", "trial"]


def test_session_delete_keeps_the_other_sessions(owner, tablet, history):
    other_session = owner.push_record("session", build_session(history["athlete"]))["record"]

    owner.push_delete("session", history["session"])

    assert tablet.pull_records("session") == [other_session]


def test_delete_erases_content_and_conflicts_from_the_database(owner, tablet, history, database):
    owner.push_record("session", history["session"] | {"notes": "erased winner"})
    tablet.push_record("session", history["session"] | {"notes": "erased loser"})
    owner.pull()

    owner.push_delete("athlete", history["athlete"] | {"notes": "erased athlete"})

    assert "erased" not in database.dump_rows()


@pytest.mark.parametrize("record_type", ["athlete", "session", "trial", "report"])
def test_edit_of_a_deleted_record_has_the_status_deleted(owner, tablet, history, record_type):
    owner.push_delete("athlete", history["athlete"])

    result = tablet.push_record(record_type, history[record_type] | {"updatedAt": LATER})

    assert (result["status"], result["record"]) == ("deleted", None)


def test_trial_of_an_unknown_session_of_a_deleted_athlete_is_deleted(owner, tablet, history):
    owner.push_delete("athlete", history["athlete"])

    result = tablet.push_record("trial", build_trial(build_session(history["athlete"])))

    assert result["status"] == "deleted"


def test_delete_of_an_unknown_id_stops_a_delayed_create(owner):
    athlete = build_athlete()
    delayed_create = owner.build_change("athlete", athlete)
    owner.push_delete("athlete", athlete)

    [result] = owner.push(delayed_create)

    assert result["status"] == "deleted"


def test_delete_needs_no_known_parent(owner):
    result = owner.push_delete("session", build_session(build_athlete()))

    assert result["status"] == "applied"


def test_no_result_holds_a_record_that_the_same_request_erases(owner, history):
    results = owner.push(
        owner.build_change("trial", build_trial(history["session"])),
        owner.build_delete("session", history["session"]),
    )

    assert [result["status"] for result in results] == ["deleted", "applied"]


@pytest.mark.parametrize("deleted_type", ["athlete", "session"])
def test_delete_loses_to_an_unseen_trial(owner, tablet, history, deleted_type):
    owner.pull()
    tablet.push_record("trial", build_trial(history["session"]))

    result = owner.push_delete(deleted_type, history[deleted_type])

    assert (result["status"], result["record"]) == ("conflict", history[deleted_type])
    assert result["conflict"]["reason"] == "delete_refused"
    assert len(tablet.pull_records("trial")) == 2


def test_delete_without_a_cursor_loses_to_any_other_device(tablet, history):
    assert tablet.push_delete("athlete", history["athlete"])["status"] == "conflict"


def test_delete_applies_once_the_write_is_pulled(owner, tablet, history):
    tablet.push_record("trial", build_trial(history["session"]))
    owner.pull()

    assert owner.push_delete("athlete", history["athlete"])["status"] == "applied"


def test_delete_loses_to_an_unseen_edit_that_lost_a_conflict(owner, tablet, history):
    owner.push_record("trial", history["trial"] | {"label": "Stored"})
    owner.pull()
    tablet.push_record("trial", history["trial"] | {"label": "Lost", "updatedAt": EARLIER})

    assert owner.push_delete("session", history["session"])["status"] == "conflict"


def test_delete_loses_to_an_unseen_edit_that_its_device_overwrote(owner, tablet, history):
    owner.pull()
    tablet.push_record("trial", history["trial"] | {"label": "Overwritten"})
    owner.push_record("trial", history["trial"] | {"label": "Won", "updatedAt": LATER})

    assert owner.push_delete("session", history["session"])["status"] == "conflict"


def test_unseen_write_to_another_session_does_not_stop_a_delete(owner, tablet, history):
    tablet.push_record("session", build_session(history["athlete"]))

    assert owner.push_delete("session", history["session"])["status"] == "applied"


def test_unseen_share_does_not_stop_a_delete(owner, tablet, colleague, history):
    tablet.share_athlete(history["athlete"], colleague.email)

    assert owner.push_delete("athlete", history["athlete"])["status"] == "applied"


def test_retry_of_a_refused_delete_stays_refused(owner, tablet, history):
    session = tablet.push_record("session", build_session(history["athlete"]))["record"]
    delete = owner.build_delete("athlete", history["athlete"])
    owner.push(delete)
    tablet.push_delete("session", session)

    [result] = owner.push(delete)

    assert (result["status"], result["record"]) == ("conflict", history["athlete"])
