"""Every route and record type, for every kind of caller."""

import pytest

from saltus.api import create_api
from tests.support.builders import (
    build_report,
    build_session,
    build_share,
    build_trial,
    create_address,
)
from tests.support.device import sign_up

OTHER_ACCOUNTS = ["colleague", "revoked colleague", "unverified colleague", "stranger"]
EXPECTED_REFUSALS = dict.fromkeys(OTHER_ACCOUNTS, 403) | {"no token": 401}
RECORD_TYPES = ["athlete", "session", "trial", "report", "share", "conflict"]
PUBLIC_PATHS = {
    "/health",
    "/auth/signup",
    "/auth/signin",
    "/auth/refresh",
    "/auth/signout",
    "/auth/reset-request",
    "/auth/reset-confirm",
}
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.fixture
def records(owner, tablet, history, share):
    owner.push_record("trial", history["trial"] | {"label": "Stored"})
    conflict = tablet.push_record("trial", history["trial"] | {"label": "Lost"})["conflict"]
    return history | {"share": share, "conflict": {"id": conflict["id"], "deleted": True}}


@pytest.fixture
def callers(client, smtp, owner, colleague, history, records):
    revoked, stranger = (sign_up(client).verify_address(smtp) for _ in range(2))
    owner.revoke_share(owner.share_athlete(history["athlete"], revoked.email))
    unverified = sign_up(client)
    owner.share_athlete(history["athlete"], unverified.email)
    anonymous = owner.add_device()
    anonymous.headers = {}
    return {
        "colleague": colleague,
        "revoked colleague": revoked,
        "unverified colleague": unverified,
        "stranger": stranger,
        "no token": anonymous,
    }


@pytest.fixture
def check_owner_only(owner, callers):
    """Assert that every other caller is refused and changes nothing, and that the owner is not."""

    def check_request(send_request):
        owner.pull()

        status_codes = {role: send_request(device).status_code for role, device in callers.items()}

        page = owner.pull()
        assert status_codes == EXPECTED_REFUSALS
        assert (page["changes"], page["removals"]) == ([], [])
        assert send_request(owner).is_success

    return check_request


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_needs_a_token(client, method, path):
    assert client.request(method, path).status_code == 401


def test_only_owner_and_colleague_pull_records(owner, callers):
    devices = {"owner": owner} | {role: callers[role] for role in OTHER_ACCOUNTS}

    pulled_types = {
        role: {change["type"] for change in device.pull()["changes"]}
        for role, device in devices.items()
    }

    assert pulled_types == {
        "owner": set(RECORD_TYPES),
        "colleague": {"athlete", "session", "trial", "report"},
        "revoked colleague": set(),
        "unverified colleague": set(),
        "stranger": set(),
    }


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_only_owner_changes_a_record(check_owner_only, records, record_type):
    record = records[record_type]

    check_owner_only(lambda device: device.send_push(device.build_change(record_type, record)))


@pytest.mark.parametrize("record_type", ["athlete", "session"])
def test_only_owner_deletes_a_record(check_owner_only, records, record_type):
    record = records[record_type]

    check_owner_only(lambda device: device.send_push(device.build_delete(record_type, record)))


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_only_owner_writes_to_a_tombstone(check_owner_only, owner, records, record_type):
    owner.pull()
    owner.push_delete("athlete", records["athlete"])
    record = records[record_type]

    check_owner_only(lambda device: device.send_push(device.build_change(record_type, record)))


@pytest.mark.parametrize("record_type", ["session", "trial", "report", "share"])
def test_only_owner_adds_a_child(check_owner_only, owner, records, record_type):
    session = owner.push_record("session", build_session(records["athlete"]))["record"]
    record = {
        "session": build_session(records["athlete"]),
        "trial": build_trial(session),
        "report": build_report(session),
        "share": build_share(records["athlete"], create_address()),
    }[record_type]

    check_owner_only(lambda device: device.send_push(device.build_change(record_type, record)))


def test_only_owner_posts_a_share(check_owner_only, records):
    body = {"athleteId": records["athlete"]["id"], "colleagueEmail": create_address()}

    check_owner_only(lambda device: device.request("POST", "/shares", json=body))


def test_only_owner_revokes_a_share(check_owner_only, records):
    check_owner_only(lambda device: device.request("DELETE", f"/shares/{records['share']['id']}"))


def test_only_owner_emails_a_report(check_owner_only, records):
    check_owner_only(lambda device: device.email_report(records["report"]))


def test_own_athlete_gives_no_access_to_the_session_of_another_account(colleague, records):
    trial = build_trial(records["session"], athleteId=colleague.push_history()["athlete"]["id"])

    assert colleague.send_push(colleague.build_change("trial", trial)).status_code == 403
