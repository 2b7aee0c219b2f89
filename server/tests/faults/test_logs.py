import logging

from saltus.sync import pull
from tests.support.device import PASSWORD, sign_up


def test_logs_hold_no_secret_or_personal_data(client, smtp, caplog):
    caplog.set_level(logging.DEBUG, "saltus")
    device = sign_up(client)
    code = smtp.wait_for_code(device.email)
    device.request("POST", "/auth/verify-confirm", json={"code": code})
    history = device.push_history()
    smtp.recipient_reply = f"550 {device.email} is unknown"

    device.email_report(history["report"], recipient=device.email)
    smtp.list_delivered_messages(device.email)

    tokens = [device.credentials["accessToken"], device.credentials["refreshToken"]]
    secrets = [*tokens, PASSWORD, f" {code}", device.email, history["athlete"]["name"]]
    assert "undeliverable" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_unhandled_error_is_logged_without_its_message(owner, history, caplog, monkeypatch):
    def raise_error(*_arguments):
        raise ValueError(history["athlete"]["name"])

    monkeypatch.setattr(pull, "pull_page", raise_error)

    response = owner.request("GET", "/sync")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "ValueError" in caplog.text
    assert history["athlete"]["name"] not in caplog.text + response.text
