from concurrent.futures import ThreadPoolExecutor

from saltus.auth.tokens import decode_access_token
from saltus.database import open_session
from saltus.sync.push import push_changes
from saltus.sync.schemas import PushRequest
from tests.support.builders import build_athlete, build_share, build_trial
from tests.support.polling import wait_until


def pull_pages(device, limit):
    pages = [device.pull(limit=limit)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull(limit=limit))
    return pages


def list_ids(*pages):
    return [change["record"]["id"] for page in pages for change in page["changes"]]


def test_new_account_pulls_an_empty_page(owner):
    page = owner.pull()

    assert (page["changes"], page["removals"], page["hasMore"]) == ([], [], False)


def test_pull_returns_only_what_changed_since_the_cursor(owner, tablet, history):
    tablet.pull()
    trial = owner.push_record("trial", build_trial(history["session"]))

    assert list_ids(tablet.pull()) == [trial["id"]]


def test_pages_deliver_each_record_once(owner):
    athlete_ids = [owner.push_record("athlete", build_athlete())["id"] for _ in range(5)]

    pages = pull_pages(owner, limit=2)

    assert [len(page["changes"]) for page in pages] == [2, 2, 1]
    assert list_ids(*pages) == athlete_ids


def test_page_never_splits_records_of_equal_time(owner, history):
    assert len(owner.pull(limit=1)["changes"]) == len(history)


def test_pages_interleave_own_records_shared_history_and_shared_changes(owner, colleague):
    expected_ids = []
    for _ in range(3):
        history = owner.push_history()
        owner.share_athlete(history["athlete"], colleague.email)
        expected_ids += [record["id"] for record in history.values()]
        expected_ids.append(colleague.push_record("athlete", build_athlete())["id"])
        expected_ids.append(owner.push_record("trial", build_trial(history["session"]))["id"])

    pages = pull_pages(colleague, limit=1)

    assert sorted(list_ids(*pages)) == sorted(expected_ids)


def test_athletes_shared_in_one_push_arrive_on_separate_pages(owner, colleague):
    athletes = [owner.push_history()["athlete"] for _ in range(2)]
    owner.push(*(owner.build_change("share", build_share(a, colleague.email)) for a in athletes))

    assert len(colleague.pull(limit=1)["changes"]) == 4


def test_pull_does_not_skip_a_transaction_that_commits_late(owner, tablet, database):
    claims = decode_access_token(owner.credentials["accessToken"])
    slow_athlete, fast_athlete = build_athlete(), build_athlete()
    changes = [owner.build_change("athlete", slow_athlete)]
    slow_request = PushRequest(device_id=owner.id, epoch=None, changes=changes)

    with ThreadPoolExecutor() as executor, open_session() as slow_session:
        push_changes(slow_session, claims, slow_request)
        fast_push = executor.submit(owner.push_record, "athlete", fast_athlete)
        wait_until(lambda: fast_push.done() or database.has_blocked_query())
        page_before_commit = tablet.pull()
        slow_session.commit()

    assert list_ids(page_before_commit, tablet.pull()) == [slow_athlete["id"], fast_athlete["id"]]


def test_page_may_not_be_cached(owner):
    assert owner.request("GET", "/sync").headers["Cache-Control"] == "no-store"
