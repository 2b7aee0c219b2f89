from datetime import UTC, datetime, timedelta

import jwt
import pytest

from saltus.config import get_settings
from tests.support.builders import create_address
from tests.support.device import PASSWORD, sign_in, sign_up


def send_sign_up(client, **fields):
    body = {"email": create_address(), "password": PASSWORD, "displayName": "Marta"} | fields
    return client.post("/auth/signup", json=body)


def send_refresh(device):
    body = {"refreshToken": device.credentials["refreshToken"]}
    return device.client.post("/auth/refresh", json=body)


def backdate_refresh_tokens(database, device, day_count):
    database.execute(
        "UPDATE refresh_tokens SET last_used_at = last_used_at - :age WHERE account_id = :id",
        age=timedelta(days=day_count),
        id=device.account_id,
    )


def test_new_account_works_before_verification(client):
    device = sign_up(client)

    assert device.credentials["assessor"]["emailVerified"] is False
    assert device.push_history()["athlete"]["ownerId"] == device.account_id


def test_address_is_trimmed_and_lower_cased(client):
    address = create_address()

    assert sign_up(client, f" {address.upper()} ").email == address


def test_address_has_one_account(client, owner):
    response = send_sign_up(client, email=owner.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("password", "status_code"), [("x" * 7, 422), ("x" * 8, 201), ("é" * 36, 201), ("é" * 37, 422)]
)
def test_password_has_8_characters_to_72_bytes(client, password, status_code):
    assert send_sign_up(client, password=password).status_code == status_code


def test_validation_error_does_not_echo_the_password(client):
    assert "hunter2" not in send_sign_up(client, password="hunter2").text


def test_password_is_not_truncated_at_sign_in(client):
    address = create_address()
    send_sign_up(client, email=address, password="x" * 72)

    assert sign_in(client, address, "x" * 73).status_code == 401


def test_sign_in_returns_the_same_assessor(client, owner):
    assert sign_in(client, owner.email).json()["assessor"]["id"] == owner.account_id


def test_wrong_password_and_unknown_address_get_the_same_response(client, owner):
    wrong_password = sign_in(client, owner.email, "wrong")
    unknown_address = sign_in(client, create_address())

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()


def test_database_holds_no_password_or_refresh_token(owner, database):
    rows = database.dump_rows()

    assert PASSWORD not in rows
    assert owner.credentials["refreshToken"] not in rows


def test_refresh_can_be_repeated_after_a_lost_response(client, owner):
    send_refresh(owner)

    headers = {"Authorization": f"Bearer {send_refresh(owner).json()['accessToken']}"}

    assert client.get("/auth/account", headers=headers).json()["assessor"]["id"] == owner.account_id


def test_refresh_token_expires_after_90_days_without_use(owner, database):
    backdate_refresh_tokens(database, owner, 90)

    assert send_refresh(owner).status_code == 401


def test_use_extends_a_refresh_token(owner, database):
    backdate_refresh_tokens(database, owner, 89)
    send_refresh(owner)
    backdate_refresh_tokens(database, owner, 89)

    assert send_refresh(owner).status_code == 200


def test_sign_out_revokes_the_refresh_token(client, owner):
    client.post("/auth/signout", json={"refreshToken": owner.credentials["refreshToken"]})

    assert send_refresh(owner).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, owner):
    other_token = sign_in(client, owner.email).json()["refreshToken"]

    client.post("/auth/signout", json={"refreshToken": other_token})

    assert send_refresh(owner).status_code == 200


def test_access_token_lasts_15_minutes(owner):
    claims = jwt.decode(owner.credentials["accessToken"], options={"verify_signature": False})

    assert claims["exp"] - datetime.now(UTC).timestamp() == pytest.approx(15 * 60, abs=60)


def test_expired_access_token_is_refused(client, owner):
    claims = {"sub": owner.account_id, "ver": 0, "exp": datetime.now(UTC) - timedelta(seconds=1)}
    token = jwt.encode(claims, get_settings().jwt_secret.get_secret_value())

    response = client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_access_token_of_another_secret_is_refused(owner, override_settings):
    override_settings(JWT_SECRET="another secret that the tests use")

    assert owner.request("GET", "/sync").status_code == 401
