import pytest

from tests.support.builders import CREATED, EARLIER, LATER


@pytest.fixture
def athlete(owner, history):
    """The version before the owner's first device changed the name."""
    owner.push_record("athlete", history["athlete"] | {"name": "Stored"})
    return history["athlete"]


@pytest.mark.parametrize(
    ("updated_at", "winner", "loser"),
    [(LATER, "Pushed", "Stored"), (CREATED, "Stored", "Pushed"), (EARLIER, "Stored", "Pushed")],
)
def test_newer_edit_wins_and_stored_one_wins_a_tie(tablet, athlete, updated_at, winner, loser):
    result = tablet.push_record("athlete", athlete | {"name": "Pushed", "updatedAt": updated_at})

    assert result["status"] == "conflict"
    assert result["record"]["name"] == winner
    assert result["conflict"]["losingVersion"]["name"] == loser


def test_other_devices_pull_the_conflict(owner, tablet, athlete):
    result = tablet.push_record("athlete", athlete | {"name": "Pushed"})

    assert owner.pull_records("conflict") == [result["conflict"]]


def test_losing_edit_keeps_the_stored_version(owner, tablet, athlete):
    owner.pull()

    tablet.push_record("athlete", athlete | {"name": "Pushed"})

    assert owner.pull_records("athlete") == []


def test_retry_of_a_losing_edit_adds_no_second_conflict(tablet, athlete):
    change = tablet.build_change("athlete", athlete | {"name": "Pushed"})
    tablet.push(change)

    tablet.push(change)

    assert len(tablet.pull_records("conflict")) == 1


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
def test_identical_content_leaves_no_conflict(tablet, athlete, updated_at):
    result = tablet.push_record("athlete", athlete | {"name": "Stored", "updatedAt": updated_at})

    assert result["status"] == "applied"
    assert tablet.pull_records("conflict") == []


def test_losing_report_leaves_no_conflict(owner, tablet, history):
    owner.push_record("report", history["report"] | {"text": "Stored"})

    result = tablet.push_record("report", history["report"] | {"text": "Pushed"})

    assert result["record"]["text"] == "Stored"
    assert tablet.pull_records("conflict") == []


def test_dismissal_removes_only_the_conflict_from_other_devices(owner, tablet, athlete):
    conflict = tablet.push_record("athlete", athlete | {"name": "Pushed"})["conflict"]
    owner.pull()

    tablet.push_delete("conflict", {"id": conflict["id"]})

    assert owner.pull()["removals"] == [{"type": "conflict", "id": conflict["id"]}]


def test_device_cannot_create_a_conflict(owner, tablet, athlete):
    conflict = tablet.push_record("athlete", athlete | {"name": "Pushed"})["conflict"]

    response = owner.send_push(owner.build_change("conflict", conflict))

    assert response.status_code == 422
