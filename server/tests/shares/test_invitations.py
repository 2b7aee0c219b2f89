from tests.support.builders import build_share, create_address
from tests.support.device import sign_up
from tests.support.smtp import get_body


def test_invitation_names_the_owner_but_not_the_athlete(smtp, colleague, history, share):
    body = get_body(smtp.wait_for_message(colleague.email))

    assert "Marta Ruiz" in body
    assert history["athlete"]["name"] not in body


def test_retried_share_invites_once(smtp, owner, history):
    change = owner.build_change("share", build_share(history["athlete"], create_address()))

    owner.push(change)
    owner.push(change)

    assert len(smtp.list_delivered_messages(change["record"]["colleagueEmail"])) == 1


def test_unverified_owner_shares_without_an_invitation(client, smtp, colleague):
    owner = sign_up(client)

    share = owner.share_athlete(owner.push_history()["athlete"], colleague.email)

    assert share["status"] == "active"
    assert smtp.list_delivered_messages(colleague.email) == []


def test_verification_sends_the_withheld_invitation(client, smtp, colleague):
    owner = sign_up(client)
    owner.share_athlete(owner.push_history()["athlete"], colleague.email)

    owner.verify_address(smtp)

    assert len(smtp.list_delivered_messages(colleague.email)) == 1


def test_share_over_the_rate_limit_applies_without_mail(smtp, owner, colleague, override_settings):
    override_settings(RATE_LIMIT_INVITATIONS_PER_HOUR=1)

    for _ in range(2):
        owner.share_athlete(owner.push_history()["athlete"], colleague.email)

    assert len(colleague.pull_records("athlete")) == 2
    assert len(smtp.list_delivered_messages(colleague.email)) == 1
