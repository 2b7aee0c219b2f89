"""A push advances the pull cursor only if the device misses nothing by it."""

import pytest

from tests.support.builders import build_athlete, build_share, create_address


def push_athlete(device):
    return device.push_with_cursor(device.build_change("athlete", build_athlete()))


def test_device_does_not_pull_what_it_pushed(owner):
    owner.cursor = push_athlete(owner)

    assert owner.pull()["changes"] == []


def test_later_change_follows_the_new_cursor(owner, tablet):
    owner.cursor = push_athlete(owner)

    athlete = tablet.push_record("athlete", build_athlete())["record"]

    assert owner.pull_records("athlete") == [athlete]


def test_write_of_another_account_does_not_block_the_cursor(owner, colleague, history):
    owner.pull()
    colleague.push_history()

    assert push_athlete(owner) > owner.cursor


def test_missing_cursor_is_not_advanced_past_stored_records(tablet, history):
    assert push_athlete(tablet) is None


def test_cursor_is_not_advanced_past_a_write_of_another_device(owner, tablet):
    owner.pull()
    tablet.push_history()

    assert push_athlete(owner) is None


@pytest.mark.parametrize(
    "change_shared_data",
    [
        lambda owner, history, share: owner.push_record("trial", history["trial"]),
        lambda owner, history, share: owner.push_delete("session", history["session"]),
        lambda owner, history, share: owner.revoke_share(share),
        lambda owner, history, share: owner.share_athlete(
            owner.push_history()["athlete"], share["colleagueEmail"]
        ),
        lambda owner, history, share: owner.delete_account(),
    ],
    ids=["edit", "delete", "revoke", "new share", "account deletion"],
)
def test_cursor_is_not_advanced_past_shared_data(
    owner, colleague, history, share, change_shared_data
):
    colleague.pull()
    change_shared_data(owner, history, share)

    assert push_athlete(colleague) is None


def test_delete_does_not_advance_the_cursor(owner, history):
    owner.pull()

    assert owner.push_with_cursor(owner.build_delete("session", history["session"])) is None


def test_share_does_not_advance_the_cursor(owner, history):
    owner.pull()
    change = owner.build_change("share", build_share(history["athlete"], create_address()))

    assert owner.push_with_cursor(change) is None
