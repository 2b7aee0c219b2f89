from tests.support.builders import (
    EARLIER,
    LATER,
    build_share,
    build_trial,
    create_address,
    create_id,
)
from tests.support.device import sign_up


def build_removal(athlete):
    return {"type": "athlete", "id": athlete["id"]}


def post_share(device, athlete, colleague_email):
    body = {"athleteId": athlete["id"], "colleagueEmail": colleague_email}
    return device.request("POST", "/shares", json=body)


def test_share_with_a_verified_account_is_active(share, colleague):
    assert (share["status"], share["colleagueId"]) == ("active", colleague.account_id)


def test_new_share_delivers_history_older_than_the_cursor(owner, colleague, history):
    colleague.pull()

    owner.share_athlete(history["athlete"], colleague.email.upper())

    assert {change["type"]: change["record"] for change in colleague.pull()["changes"]} == history


def test_colleague_sees_the_name_of_the_owner(colleague, share):
    assert colleague.pull_records("athlete")[0]["ownerName"] == "Marta Ruiz"


def test_colleague_receives_later_changes_of_the_shared_athlete(owner, colleague, history, share):
    colleague.pull()
    owner.push_history()

    trial = owner.push_record("trial", build_trial(history["session"]))["record"]

    assert colleague.pull()["changes"] == [{"type": "trial", "record": trial}]


def test_colleague_receives_the_removal_of_a_session(owner, colleague, history, share):
    colleague.pull()

    owner.push_delete("session", history["session"])

    assert {"type": "session", "id": history["session"]["id"]} in colleague.pull()["removals"]


def test_colleague_sees_neither_shares_nor_conflicts(owner, tablet, colleague, history, share):
    owner.share_athlete(history["athlete"], create_address())
    owner.push_record("athlete", history["athlete"] | {"name": "Stored"})
    tablet.push_record("athlete", history["athlete"] | {"name": "Lost"})

    assert {change["type"] for change in colleague.pull()["changes"]} == set(history)


def test_device_cannot_choose_the_colleague_or_activate_a_share(owner, colleague, history):
    share = build_share(
        history["athlete"], create_address(), status="active", colleagueId=colleague.account_id
    )

    stored = owner.push_record("share", share)["record"]

    assert (stored["status"], stored["colleagueId"]) == ("pending", None)


def test_device_cannot_change_the_address_of_a_share(owner, share):
    edit = share | {"colleagueEmail": create_address(), "updatedAt": LATER}

    assert owner.push_record("share", edit)["record"] == share


def test_verification_activates_a_pending_share(client, smtp, owner, history):
    share = owner.share_athlete(history["athlete"], create_address())
    colleague = sign_up(client, share["colleagueEmail"])
    colleague.pull()
    owner.pull()

    colleague.verify_address(smtp)

    assert colleague.pull_records("athlete") == [history["athlete"]]
    assert owner.pull_records("share")[0]["status"] == "active"


def test_revoke_reaches_the_colleague_as_a_removal_only(owner, colleague, history, share):
    colleague.pull()
    owner.push_record("trial", build_trial(history["session"]))

    owner.revoke_share(share)

    page = colleague.pull()
    assert (page["changes"], page["removals"]) == ([], [build_removal(history["athlete"])])


def test_revoke_applies_despite_an_older_time(tablet, share):
    revoked = tablet.revoke_share(share | {"updatedAt": EARLIER, "changedAt": None})

    assert revoked["status"] == "revoked"


def test_revoke_is_final(owner, tablet, share):
    owner.revoke_share(share)

    result = tablet.push_record("share", share | {"updatedAt": LATER})

    assert result["record"]["status"] == "revoked"


def test_share_that_was_revoked_offline_grants_nothing(owner, colleague, history):
    owner.revoke_share(build_share(history["athlete"], colleague.email))

    assert colleague.pull()["changes"] == []


def test_sharing_again_delivers_the_history_after_the_removal(owner, colleague, history, share):
    colleague.pull()
    owner.revoke_share(share)

    owner.share_athlete(history["athlete"], colleague.email)

    page = colleague.pull()
    assert page["removals"] == [build_removal(history["athlete"])]
    assert len(page["changes"]) == len(history)


def test_repeated_revoke_does_not_end_a_newer_share(owner, tablet, colleague, history, share):
    owner.revoke_share(share)
    owner.share_athlete(history["athlete"], colleague.email)

    tablet.revoke_share(share)

    assert colleague.pull_records("athlete") == [history["athlete"]]


def test_second_live_share_with_one_address_is_deleted(tablet, colleague, history, share):
    result = tablet.push_record("share", build_share(history["athlete"], colleague.email))

    assert (result["status"], result["record"]) == ("deleted", None)


def test_retried_second_share_does_not_undo_a_revoke(owner, tablet, colleague, history, share):
    change = tablet.build_change("share", build_share(history["athlete"], colleague.email))
    tablet.push(change)
    owner.revoke_share(share)

    tablet.push(change)

    assert colleague.pull()["changes"] == []


def test_deleted_athlete_reaches_the_colleague_as_a_removal(owner, colleague, history, share):
    colleague.pull()

    owner.push_delete("athlete", history["athlete"])

    assert colleague.pull()["removals"] == [build_removal(history["athlete"])]


def test_pushed_share_with_the_own_address_is_refused(owner, history):
    change = owner.build_change("share", build_share(history["athlete"], owner.email))

    assert owner.send_push(change).json()["rejections"][0]["reason"] == "self_share"


def test_post_shares_the_athlete(owner, colleague, history):
    response = post_share(owner, history["athlete"], colleague.email)

    assert owner.pull_records("share") == [response.json()]
    assert colleague.pull_records("athlete") == [history["athlete"]]


def test_post_refuses_the_own_address(owner, history):
    assert post_share(owner, history["athlete"], owner.email).status_code == 422


def test_post_refuses_a_second_live_share(owner, colleague, history, share):
    assert post_share(owner, history["athlete"], colleague.email).json()["code"] == "share_exists"


def test_post_refuses_an_unknown_athlete(owner):
    assert post_share(owner, {"id": create_id()}, create_address()).status_code == 404


def test_delete_route_revokes_the_share(owner, colleague, history, share):
    owner.request("DELETE", f"/shares/{share['id']}")

    assert colleague.pull()["removals"] == [build_removal(history["athlete"])]
