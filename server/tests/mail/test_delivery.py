import os

import pytest

from saltus.mail.attachments import get_attachment_path
from saltus.mail.delivery import calculate_retry_delay
from tests.support.builders import create_address, create_id
from tests.support.polling import wait_until


@pytest.fixture
def recipient():
    return create_address()


@pytest.fixture
def queued_mail_id(owner, history, smtp, recipient):
    smtp.is_available = False
    return owner.email_report(history["report"], recipient=recipient).json()["mailId"]


def test_mail_is_delivered_once_when_smtp_returns(smtp, recipient, queued_mail_id):
    smtp.is_available = True

    [message] = smtp.list_delivered_messages(recipient)

    assert queued_mail_id in message["Message-ID"]


def test_pdf_is_kept_until_it_is_sent(smtp, recipient, queued_mail_id):
    assert get_attachment_path(queued_mail_id).exists()

    smtp.is_available = True
    smtp.list_delivered_messages(recipient)

    assert not get_attachment_path(queued_mail_id).exists()


@pytest.mark.parametrize("record_type", ["athlete", "session"])
def test_delete_erases_the_queued_pdf(owner, history, queued_mail_id, record_type):
    owner.push_delete(record_type, history[record_type])

    assert not get_attachment_path(queued_mail_id).exists()


def test_account_deletion_erases_the_queued_pdf(owner, queued_mail_id):
    owner.delete_account()

    assert not get_attachment_path(queued_mail_id).exists()


def test_mail_without_its_pdf_is_dropped(smtp, recipient, queued_mail_id):
    get_attachment_path(queued_mail_id).unlink()

    assert smtp.list_delivered_messages(recipient) == []


def test_old_pdf_without_mail_is_erased(queued_mail_id):
    orphan_path = get_attachment_path(create_id())
    orphan_path.touch()

    os.utime(orphan_path, (0, 0))

    wait_until(lambda: not orphan_path.exists())
    assert get_attachment_path(queued_mail_id).exists()


def test_expired_mail_is_dropped(smtp, database, recipient, queued_mail_id):
    database.execute("UPDATE outbox SET expires_at = now() WHERE id = :id", id=queued_mail_id)
    smtp.is_available = True

    assert smtp.list_delivered_messages(recipient) == []


def test_permanently_refused_recipient_is_not_retried(owner, history, smtp, recipient):
    smtp.recipient_reply = "550 No such user"

    owner.email_report(history["report"], recipient=recipient)

    assert smtp.list_delivered_messages(recipient) == []


def test_temporarily_refused_recipient_is_retried(owner, history, smtp, database, recipient):
    smtp.recipient_reply = "451 Try again later"
    owner.email_report(history["report"], recipient=recipient)
    query = "SELECT 1 FROM outbox WHERE recipient = :recipient AND attempt_count > 0"
    wait_until(lambda: database.execute(query, recipient=recipient))

    smtp.recipient_reply = "250 OK"

    assert len(smtp.list_delivered_messages(recipient)) == 1


def test_retry_delay_doubles_up_to_a_maximum(override_settings):
    override_settings(MAIL_RETRY_SECONDS=5)

    delays = [calculate_retry_delay(count).total_seconds() for count in (1, 2, 3, 8, 1000)]

    assert delays == [5, 10, 20, 640, 640]
