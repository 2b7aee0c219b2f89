"""`TestClient` buffers request bodies, so these tests need a real server."""

import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

BYTES_PER_MB = 1024 * 1024
ROUTE_LIMITS = [("/sync/push", 2), ("/auth/signin", 2), ("/reports/any/email", 6)]


@pytest.mark.parametrize(("path", "limit_mb"), ROUTE_LIMITS)
class TestOversizedBody:
    def test_declared_length_is_refused_before_the_body_is_sent(self, server, path, limit_mb):
        with closing(HTTPConnection("127.0.0.1", server.port, timeout=20)) as connection:
            connection.request(
                "POST", path, headers={"Content-Length": limit_mb * BYTES_PER_MB + 1}
            )

            response = connection.getresponse()

            assert response.status == 413
            assert f"{limit_mb} MB" in json.load(response)["message"]

    def test_chunked_body_is_refused(self, client, path, limit_mb):
        response = client.post(path, content=iter([b" " * BYTES_PER_MB] * limit_mb + [b" "]))

        assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_chunked_body_at_the_limit_is_accepted(client):
    body = json.dumps({"refreshToken": "unknown"}).encode().ljust(2 * BYTES_PER_MB)

    response = client.post(
        "/auth/signout", content=iter([body]), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 204
