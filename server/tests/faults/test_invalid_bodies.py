"""No request body may cause a 5xx response."""

import copy
import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from saltus.errors import ErrorResponse
from tests.support.builders import build_share, create_address
from tests.support.device import PASSWORD

hypothesis_settings = settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

EDGE_TEXTS = [
    "",
    "\x00",
    "\ud800",
    "\\N\t\n\\.",
    "x" * 20_001,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.999999-23:59",
    "00000000-0000-0000-0000-000000000000",
    "ü@ü.example.com",
]
texts = st.sampled_from(EDGE_TEXTS) | st.text()
scalars = st.none() | st.booleans() | st.integers() | st.just(10**400) | st.floats() | texts
json_values = st.recursive(
    scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=4
)

JSON_ROUTES = [
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/refresh",
    "POST /auth/signout",
    "POST /auth/reset-request",
    "POST /auth/reset-confirm",
    "POST /auth/verify-request",
    "POST /auth/verify-confirm",
    "DELETE /auth/account",
    "POST /shares",
    "POST /sync/push",
]


def list_locations(value):
    """Return every (container, key) pair within `value`."""
    keys = (
        value if isinstance(value, dict) else range(len(value)) if isinstance(value, list) else []
    )
    return [location for key in keys for location in [(value, key), *list_locations(value[key])]]


def corrupt_body(data, body):
    body = copy.deepcopy(body)
    locations = list_locations(body)
    container, key = locations[data.draw(st.sampled_from(range(len(locations))))]
    container[key] = data.draw(json_values)
    return json.dumps(body)


def send_json(device, route, content):
    headers = device.headers | {"Content-Type": "application/json"}
    return device.client.request(*route.split(), content=content, headers=headers)


def check_response(response):
    assert response.status_code < 500
    if response.is_error:
        ErrorResponse.model_validate_json(response.content)


@pytest.mark.parametrize("route", JSON_ROUTES)
@hypothesis_settings
@given(content=st.binary() | json_values.map(json.dumps) | st.just("[" * 100_000))
def test_arbitrary_body(owner, route, content):
    check_response(send_json(owner, route, content))


@pytest.mark.parametrize("route", JSON_ROUTES[:-1])
@hypothesis_settings
@given(data=st.data())
def test_body_with_one_arbitrary_field(owner, history, route, data):
    body = {
        "email": create_address(),
        "password": f"not {PASSWORD}",
        "displayName": "Marta",
        "refreshToken": owner.credentials["refreshToken"],
        "code": "123456",
        "athleteId": history["athlete"]["id"],
        "colleagueEmail": create_address(),
    }

    check_response(send_json(owner, route, corrupt_body(data, body)))


@settings(hypothesis_settings, max_examples=150)
@given(data=st.data())
def test_push_with_one_arbitrary_field(owner, history, data):
    records = history | {"share": build_share(history["athlete"], create_address())}
    changes = [owner.build_change(*item) for item in records.items()]
    body = {"deviceId": owner.id, "epoch": None, "changes": changes}

    check_response(send_json(owner, "POST /sync/push", corrupt_body(data, body)))
    owner.pull()


encodable_texts = texts.map(lambda text: text.encode(errors="replace").decode()[:2000])


@pytest.mark.parametrize("name", ["since", "limit"])
@hypothesis_settings
@given(value=encodable_texts)
def test_arbitrary_pull_parameter(owner, name, value):
    check_response(owner.request("GET", "/sync", params={name: value}))


@hypothesis_settings
@given(share_id=encodable_texts)
def test_arbitrary_share_id(owner, share_id):
    check_response(owner.request("DELETE", f"/shares/x{quote(share_id)}"))


@pytest.mark.parametrize("name", ["recipient", "idempotencyKey", "fileName"])
@hypothesis_settings
@given(value=encodable_texts)
def test_report_mail_with_one_arbitrary_field(owner, history, name, value):
    check_response(owner.email_report(history["report"], **{name: value}))


@hypothesis_settings
@given(content=st.binary().map(lambda tail: b"--x\r\n" + tail))
def test_malformed_multipart_body(owner, history, content):
    headers = owner.headers | {"Content-Type": "multipart/form-data; boundary=x"}
    path = f"/reports/{history['report']['id']}/email"

    check_response(owner.client.post(path, content=content, headers=headers))
