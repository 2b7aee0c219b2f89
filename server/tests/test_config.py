import pytest
from pydantic import ValidationError

from saltus.config import Settings


@pytest.mark.parametrize("secret", ["", "short"])
def test_server_needs_a_long_jwt_secret(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings()


def test_cors_origins_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com")

    assert Settings().cors_origins == ["https://a.example.com", "https://b.example.com"]


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "https://a.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
