"""The one-time codes that verify an address and reset a password."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from saltus.auth.models import Account, CodePurpose, OneTimeCode
from saltus.config import get_settings
from saltus.errors import BadRequestError
from saltus.mail.outbox import compose_mail, enqueue_mail

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "The code is wrong, expired, used or out of attempts.")


def hash_code(account: Account, code: str) -> str:
    """The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{account.id}:{code}".encode(), "sha256").hexdigest()


def send_code(db: Session, account: Account, purpose: CodePurpose) -> None:
    """Replace the account's code for `purpose` and queue its mail."""
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": hash_code(account, code), "attempt_count": 0, "expires_at": expires_at}
    db.execute(
        insert(OneTimeCode)
        .values(account_id=account.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["account_id", "purpose"], set_=values)
    )
    mail = compose_mail(
        purpose, account.id, account.email, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    mail.expires_at = expires_at
    enqueue_mail(db, mail)


def redeem_code(db: Session, account: Account, purpose: CodePurpose, code: str) -> None:
    """Consume `code`, or commit the failed attempt and raise `InvalidCodeError`."""
    stored_code = db.scalar(
        update(OneTimeCode)
        .where(
            OneTimeCode.account_id == account.id,
            OneTimeCode.purpose == purpose,
            OneTimeCode.attempt_count < MAX_ATTEMPT_COUNT,
            OneTimeCode.expires_at > func.now(),
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode)
    )
    if not stored_code or not hmac.compare_digest(stored_code.code_hash, hash_code(account, code)):
        db.commit()
        raise InvalidCodeError
    db.delete(stored_code)
