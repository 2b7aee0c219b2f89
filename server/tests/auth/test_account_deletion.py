import pytest

from saltus.auth.tokens import InvalidTokenError, decode_access_token
from saltus.database import open_session
from saltus.sync.push import push_changes
from saltus.sync.schemas import PushRequest
from tests.support.builders import build_athlete
from tests.support.device import sign_in
from tests.support.polling import wait_until


def test_wrong_password_deletes_nothing(owner, history):
    response = owner.delete_account("wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "invalid_credentials")
    assert owner.pull_records("athlete") == [history["athlete"]]


def test_deleted_account_has_no_access(client, owner):
    owner.delete_account()

    assert owner.request("GET", "/sync").status_code == 401
    assert sign_in(client, owner.email).status_code == 401


def test_deletion_erases_everything_that_the_account_owns(owner, history, database, smtp):
    smtp.is_available = False
    owner.email_report(history["report"])

    owner.delete_account()

    wait_until(lambda: database.count_rows("outbox", account_id=owner.account_id) == 0)
    assert owner.account_id not in database.dump_rows()


def test_removal_outlives_the_account_of_the_owner(owner, colleague, history, share):
    colleague.pull()

    owner.delete_account()

    assert colleague.pull()["removals"] == [{"type": "athlete", "id": history["athlete"]["id"]}]


def test_share_with_a_deleted_account_is_pending_again(owner, colleague, share):
    colleague.delete_account()

    [stored] = owner.pull_records("share")

    assert (stored["status"], stored["colleagueId"]) == ("pending", None)


def test_push_that_was_authenticated_before_the_deletion_is_refused(owner):
    claims = decode_access_token(owner.credentials["accessToken"])
    changes = [owner.build_change("athlete", build_athlete())]
    owner.delete_account()

    with open_session() as db, pytest.raises(InvalidTokenError):
        push_changes(db, claims, PushRequest(device_id=owner.id, epoch=None, changes=changes))
