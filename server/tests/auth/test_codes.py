import pytest

from tests.support.builders import create_address
from tests.support.device import sign_in, sign_up
from tests.support.polling import wait_until

NEW_PASSWORD = "a new password"


@pytest.fixture
def unverified_device(client):
    return sign_up(client)


@pytest.fixture
def code(unverified_device, smtp):
    return smtp.wait_for_code(unverified_device.email)


@pytest.fixture
def reset_code(client, smtp, unverified_device, code):
    client.post("/auth/reset-request", json={"email": unverified_device.email})
    return smtp.wait_for_code(unverified_device.email)


def confirm_verification(device, code):
    return device.request("POST", "/auth/verify-confirm", json={"code": code})


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-confirm", json=body)


def test_second_device_learns_of_the_verification(unverified_device, code):
    confirm_verification(unverified_device, code)

    response = unverified_device.add_device().request("GET", "/auth/account")

    assert response.json()["assessor"]["emailVerified"] is True


@pytest.mark.parametrize(("failure_count", "status_code"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(unverified_device, code, failure_count, status_code):
    for _ in range(failure_count):
        confirm_verification(unverified_device, "wrong")

    assert confirm_verification(unverified_device, code).status_code == status_code


def test_code_expires_after_15_minutes(unverified_device, code, database):
    database.execute("UPDATE one_time_codes SET expires_at = expires_at - interval '15 minutes'")

    assert confirm_verification(unverified_device, code).json()["code"] == "invalid_code"


def test_new_code_replaces_the_previous_one(unverified_device, code, smtp):
    unverified_device.request("POST", "/auth/verify-request")

    assert confirm_verification(unverified_device, code).status_code == 400
    assert (
        confirm_verification(
            unverified_device, smtp.wait_for_code(unverified_device.email)
        ).status_code
        == 200
    )


def test_code_is_stored_hashed_once_its_mail_is_sent(unverified_device, code, database):
    wait_until(lambda: database.count_rows("outbox", account_id=unverified_device.account_id) == 0)

    assert database.count_rows("one_time_codes", code_hash=code) == 0


def test_verification_code_does_not_reset_the_password(client, unverified_device, code):
    assert confirm_reset(client, unverified_device.email, code).status_code == 400


def test_reset_replaces_the_password(client, unverified_device, reset_code):
    confirm_reset(client, unverified_device.email, reset_code)

    assert sign_in(client, unverified_device.email).status_code == 401
    assert sign_in(client, unverified_device.email, NEW_PASSWORD).status_code == 200


def test_reset_code_works_once(client, unverified_device, reset_code):
    confirm_reset(client, unverified_device.email, reset_code)

    assert confirm_reset(client, unverified_device.email, reset_code).status_code == 400


def test_reset_ends_earlier_tokens(client, unverified_device, reset_code):
    confirm_reset(client, unverified_device.email, reset_code)

    body = {"refreshToken": unverified_device.credentials["refreshToken"]}
    assert client.post("/auth/refresh", json=body).status_code == 401
    assert unverified_device.request("GET", "/sync").status_code == 401


def test_reset_verifies_the_address(client, owner, history, unverified_device, reset_code):
    owner.share_athlete(history["athlete"], unverified_device.email)

    confirm_reset(client, unverified_device.email, reset_code)

    assert sign_in(client, unverified_device.email, NEW_PASSWORD).json()["assessor"][
        "emailVerified"
    ]
    assert owner.pull_records("share")[0]["status"] == "active"


def test_reset_request_does_not_reveal_an_account(client, owner):
    known = client.post("/auth/reset-request", json={"email": owner.email})
    unknown = client.post("/auth/reset-request", json={"email": create_address()})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_reset_confirmation_does_not_reveal_an_account(client, owner):
    known = confirm_reset(client, owner.email, "000000")
    unknown = confirm_reset(client, create_address(), "000000")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
