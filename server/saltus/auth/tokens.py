import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import jwt
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from saltus.auth.models import Account, RefreshToken
from saltus.config import get_settings
from saltus.database import open_session
from saltus.errors import UnauthorizedError

JWT_ALGORITHM = "HS256"
REFRESH_TOKEN_IDLE_TIMEOUT = timedelta(days=90)

# Every request runs it, and `Session.get` would build the statement each time.
SELECT_ACCOUNT = select(Account).where(Account.id == bindparam("account_id"))


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token is missing, invalid, expired or revoked.")


class TokenClaims(NamedTuple):
    """The subject of a token. Only `get_token_account` checks that it is still valid."""

    account_id: str
    token_version: int


def create_access_token(account: Account) -> str:
    settings = get_settings()
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {"sub": account.id, "ver": account.token_version, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_access_token(access_token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            access_token,
            get_settings().jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "ver", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(claims["sub"], claims["ver"])


def authenticate_access_token(access_token: str) -> Account:
    """Return the detached account.

    The lookup has its own session: a request that held a connection while it waited for a thread
    could deadlock with the threads that wait for a connection.
    """
    claims = decode_access_token(access_token)
    with open_session() as db, db.begin():
        return get_token_account(db, claims)


def get_token_account(db: Session, claims: TokenClaims) -> Account:
    account = db.scalar(SELECT_ACCOUNT, {"account_id": claims.account_id})
    if account is None or account.token_version != claims.token_version:
        raise InvalidTokenError
    return account


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def create_refresh_token(db: Session, account: Account) -> str:
    db.execute(
        delete(RefreshToken).where(
            RefreshToken.account_id == account.id,
            RefreshToken.last_used_at <= func.now() - REFRESH_TOKEN_IDLE_TIMEOUT,
        )
    )
    refresh_token = secrets.token_urlsafe(32)
    db.add(
        RefreshToken(
            token_hash=hash_refresh_token(refresh_token),
            account_id=account.id,
            token_version=account.token_version,
        )
    )
    return refresh_token


def authenticate_refresh_token(db: Session, refresh_token: str) -> Account:
    """The token does not rotate, because a lost response would sign the assessor out."""
    token = db.scalar(
        update(RefreshToken)
        .where(
            RefreshToken.token_hash == hash_refresh_token(refresh_token),
            RefreshToken.last_used_at > func.now() - REFRESH_TOKEN_IDLE_TIMEOUT,
        )
        .values(last_used_at=func.now())
        .returning(RefreshToken)
    )
    if token is None:
        raise InvalidTokenError
    return get_token_account(db, TokenClaims(token.account_id, token.token_version))


def revoke_refresh_token(db: Session, refresh_token: str) -> None:
    token_hash = hash_refresh_token(refresh_token)
    db.execute(delete(RefreshToken).where(RefreshToken.token_hash == token_hash))


def revoke_all_tokens(db: Session, account: Account) -> None:
    account.token_version += 1
    db.execute(delete(RefreshToken).where(RefreshToken.account_id == account.id))
