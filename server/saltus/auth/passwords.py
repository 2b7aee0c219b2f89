import secrets
from functools import cache

import bcrypt

from saltus.config import get_settings

MAX_PASSWORD_BYTES = 72


def hash_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(get_settings().bcrypt_cost)).decode()


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    encoded_password = password.encode()
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    return bcrypt.checkpw(encoded_password, (password_hash or get_dummy_hash()).encode())
