"""The life cycle of an account. No function hashes a password inside a transaction."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from saltus.auth.codes import InvalidCodeError, redeem_code, send_code
from saltus.auth.models import Account
from saltus.auth.passwords import hash_password, verify_password
from saltus.auth.tokens import TokenClaims, get_token_account, revoke_all_tokens
from saltus.errors import ConflictError, ForbiddenError, UnauthorizedError
from saltus.live.notifications import notify_accounts
from saltus.mail.models import OutboxMail
from saltus.mail.outbox import discard_mail
from saltus.shares import service as shares
from saltus.sync.clock import advance_clock
from saltus.sync.models import Record


def find_account(db: Session, email: str) -> Account | None:
    return db.scalar(select(Account).where(Account.email == email))


def create_account(db: Session, email: str, password: str, display_name: str) -> Account:
    account: Account | None = db.scalar(
        insert(Account)
        .values(email=email, password_hash=hash_password(password), display_name=display_name)
        .on_conflict_do_nothing()
        .returning(Account)
    )
    if account is None:
        raise ConflictError("email_taken", "An account with this email exists.")
    send_code(db, account, "verification")
    return account


def authenticate_password(db: Session, email: str, password: str) -> Account:
    with db.begin():
        account = find_account(db, email)
    is_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise UnauthorizedError("invalid_credentials", "The email or the password is wrong.")
    return account


def request_reset(db: Session, email: str) -> None:
    if account := find_account(db, email):
        send_code(db, account, "reset")


def reset_password(db: Session, email: str, code: str, password: str) -> None:
    password_hash = hash_password(password)
    advance_clock(db)
    account = find_account(db, email)
    if account is None:
        raise InvalidCodeError
    redeem_code(db, account, "reset", code)
    account.password_hash = password_hash
    revoke_all_tokens(db, account)
    mark_verified(db, account)


def verify_address(db: Session, current_account: Account, code: str) -> Account:
    advance_clock(db)
    account = get_token_account(db, TokenClaims(current_account.id, current_account.token_version))
    redeem_code(db, account, "verification", code)
    mark_verified(db, account)
    return account


def mark_verified(db: Session, account: Account) -> None:
    """The caller holds the clock's lock, so no share of the address is created meanwhile."""
    if not account.email_verified:
        account.email_verified = True
        shares.activate_pending_shares(db, account)
        shares.send_withheld_invitations(db, account)
    notify_accounts(db, [account.id])


def delete_account(db: Session, account: Account, password: str) -> None:
    # Not 401, which tells the app to refresh its token and try again.
    if not verify_password(password, account.password_hash):
        raise ForbiddenError("invalid_credentials", "The password is wrong.")
    advance_clock(db)
    shares.detach_account(db, account)
    discard_mail(db, OutboxMail.account_id == account.id)
    db.execute(delete(Record).where(Record.owner_id == account.id))
    db.execute(delete(Account).where(Account.id == account.id))
    notify_accounts(db, [account.id])
