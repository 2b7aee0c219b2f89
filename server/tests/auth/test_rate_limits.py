from tests.support.builders import create_address
from tests.support.device import sign_in


def test_address_limit_returns_429_with_retry_after(client, owner, override_settings):
    override_settings(RATE_LIMIT_ADDRESS_PER_MINUTE=1)
    sign_in(client, owner.email, "wrong")

    response = sign_in(client, owner.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 61


def test_address_limit_does_not_affect_other_addresses(client, owner, override_settings):
    override_settings(RATE_LIMIT_ADDRESS_PER_MINUTE=1)
    sign_in(client, create_address())

    assert sign_in(client, owner.email).status_code == 200


def test_client_limit_spans_addresses(client, override_settings):
    override_settings(RATE_LIMIT_CLIENT_PER_MINUTE=2)

    status_codes = [sign_in(client, create_address()).status_code for _ in range(3)]

    assert status_codes == [401, 401, 429]


def test_reset_requests_are_limited_for_unknown_addresses_too(client, override_settings):
    override_settings(RATE_LIMIT_CODE_MAILS_PER_HOUR=1)
    body = {"email": create_address()}

    status_codes = [client.post("/auth/reset-request", json=body).status_code for _ in range(2)]

    assert status_codes == [204, 429]


def test_sync_is_not_limited(owner, override_settings):
    override_settings(RATE_LIMIT_CLIENT_PER_MINUTE=1, RATE_LIMIT_ADDRESS_PER_MINUTE=1)

    assert {owner.request("GET", "/sync").status_code for _ in range(3)} == {200}
