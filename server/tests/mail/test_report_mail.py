from concurrent.futures import ThreadPoolExecutor

import pytest

from saltus.config import Settings
from tests.support.builders import PDF, create_address, create_id
from tests.support.device import sign_up
from tests.support.smtp import get_body

MAX_PDF_BYTES = 5 * 1024 * 1024


@pytest.fixture
def send_report(owner, history, smtp):
    def send_and_receive(athlete_name="Inés Carvalho", **fields):
        owner.push_record("athlete", history["athlete"] | {"name": athlete_name})
        recipient = create_address()
        response = owner.email_report(history["report"], recipient=recipient, **fields)
        assert response.status_code == 202
        return smtp.wait_for_message(recipient)

    return send_and_receive


def test_mail_has_text_html_and_the_pdf(send_report):
    message = send_report()

    assert "Inés Carvalho" in get_body(message)
    assert "Inés Carvalho" in get_body(message, "html")
    assert [part.get_content() for part in message.iter_attachments()] == [PDF]


def test_replies_go_to_the_assessor(send_report, owner):
    assert send_report()["Reply-To"] == owner.email


def test_name_stays_text_in_html(send_report):
    html = get_body(send_report('<b>O\'Brien & "Jo"</b>'), "html")

    assert "&lt;b&gt;O&#39;Brien &amp; &#34;Jo&#34;&lt;/b&gt;" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Jo\r\nBcc: other@example.com", "Jo Bcc: other@example.com"),
        ("Jo\u2028Berg\n\nNotes", "Jo Berg Notes"),
        ("=?utf-8?q?Jo=0ABcc:?=", "= ?utf-8?q?Jo=0ABcc:?="),
        ("Jo\u200cBerg", "Jo\u200cBerg"),
    ],
)
def test_name_stays_text_in_the_subject(send_report, name, expected_name):
    message = send_report(name)

    assert (message["Subject"], message["Bcc"]) == (f"Jump report for {expected_name}", None)


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Inés 2026-03-01.pdf", "Inés 2026-03-01.pdf"),
        ('../a\r\n"b".exe', "a b .exe.pdf"),
        ("", "upload.pdf"),
        (".pdf", "report.pdf"),
    ],
)
def test_attachment_has_a_safe_pdf_name(send_report, file_name, expected_name):
    [attachment] = send_report(fileName=file_name).iter_attachments()

    assert attachment.get_filename() == expected_name


def test_retry_after_delivery_sends_nothing(owner, history, smtp):
    form = {"recipient": create_address(), "idempotencyKey": create_id()}
    first = owner.email_report(history["report"], **form)

    second = owner.email_report(history["report"], **form)

    assert second.json() == first.json()
    assert len(smtp.list_delivered_messages(form["recipient"])) == 1


def test_concurrent_retries_send_once(owner, history, smtp):
    form = {"recipient": create_address(), "idempotencyKey": create_id()}

    with ThreadPoolExecutor(6) as executor:
        futures = [executor.submit(owner.email_report, history["report"], **form) for _ in range(6)]

    assert len({future.result().json()["mailId"] for future in futures}) == 1
    assert len(smtp.list_delivered_messages(form["recipient"])) == 1


def test_idempotency_key_belongs_to_one_account(owner, colleague, smtp):
    form = {"recipient": create_address(), "idempotencyKey": create_id()}

    for device in (owner, colleague):
        device.email_report(device.push_history()["report"], **form)

    assert len(smtp.list_delivered_messages(form["recipient"])) == 2


def test_unverified_account_cannot_send(client):
    device = sign_up(client)

    response = device.email_report(device.push_history()["report"])

    assert (response.status_code, response.json()["code"]) == (403, "email_not_verified")


def test_report_of_a_deleted_session_is_not_found(owner, history):
    owner.push_delete("session", history["session"])

    assert owner.email_report(history["report"]).status_code == 404


def test_file_must_be_a_pdf(owner, history):
    assert owner.email_report(history["report"], pdf=b"<html>").status_code == 422


def test_pdf_may_have_5_mb(send_report):
    [attachment] = send_report(pdf=PDF.ljust(MAX_PDF_BYTES)).iter_attachments()

    assert len(attachment.get_content()) == MAX_PDF_BYTES


def test_larger_pdf_is_refused_with_the_limit(owner, history):
    response = owner.email_report(history["report"], pdf=PDF.ljust(MAX_PDF_BYTES + 1))

    assert response.status_code == 413
    assert "5 MB" in response.json()["message"]


def test_rate_limit_refuses_new_mail_but_not_a_retry(owner, history, override_settings):
    override_settings(RATE_LIMIT_REPORT_MAILS_PER_HOUR=1)

    responses = [owner.email_report(history["report"], idempotencyKey=key) for key in "aba"]

    assert [response.status_code for response in responses] == [202, 429, 202]


def test_default_rate_limit_allows_a_squad_of_60():
    assert Settings.model_fields["rate_limit_report_mails_per_hour"].default >= 60
