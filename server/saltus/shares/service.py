"""Shares, whether they arrive in a push or on their own routes. They never conflict."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement, Text, and_, literal_column, select
from sqlalchemy.orm import Session

from saltus.auth.models import Account
from saltus.database import generate_id
from saltus.errors import ConflictError, InvalidRequestError
from saltus.live.notifications import notify_accounts
from saltus.shares.grants import grant_access, revoke_grants
from saltus.shares.invitations import send_invitation
from saltus.shares.models import Grant
from saltus.sync.clock import advance_clock
from saltus.sync.models import Content, Record
from saltus.sync.ownership import get_owned_content
from saltus.sync.records import Share, ShareInput
from saltus.sync.storage import StoredRecord, delete_records, insert_records


def match_colleague_email(email: str) -> ColumnElement[bool]:
    """The expression is spelled as in the index `ix_records_colleague_email`."""
    return literal_column("(content ->> 'colleagueEmail')", Text) == email


def list_live_shares(db: Session, *conditions: ColumnElement[bool]) -> list[Share]:
    # With the type as a bound parameter, a cached plan could not use the partial index.
    query = select(Record.content).where(Record.type == literal_column("'share'"), *conditions)
    shares = [Share.model_validate(content) for content in db.scalars(query) if content]
    return [share for share in shares if share.status != "revoked"]


def write_share(db: Session, share: Share, *, is_tombstone: bool = False) -> Content | None:
    """Each share takes its own clock time, so that a pull can end a page between athletes."""
    share.changed_at = advance_clock(db).changed_at
    record = StoredRecord(
        id=share.id,
        type="share",
        owner_id=share.owner_id,
        athlete_id=share.athlete_id,
        session_id=None,
        content=None if is_tombstone else share.model_dump(mode="json"),
        changed_at=share.changed_at,
        device_id=None,
    )
    delete_records(db, [("share", share.id)])
    insert_records(db, [record])
    notify_accounts(db, [share.owner_id])
    return record.content


def activate_share(db: Session, share: Share, colleague_id: str) -> Content | None:
    share.status, share.colleague_id = "active", colleague_id
    content = write_share(db, share)
    grant_access(db, share.owner_id, share.athlete_id, colleague_id, share.changed_at)
    return content


def mark_revoked(db: Session, share: Share) -> Content | None:
    share.status = "revoked"
    content = write_share(db, share)
    condition = and_(Grant.athlete_id == share.athlete_id, Grant.colleague_id == share.colleague_id)
    revoke_grants(db, condition, share.changed_at)
    return content


def insert_share(db: Session, owner: Account, pushed: ShareInput) -> Content | None:
    share = Share(
        **dict(pushed), owner_id=owner.id, colleague_id=None, changed_at=datetime.now(UTC)
    )
    if share.status == "revoked":
        return write_share(db, share)
    is_same_athlete = Record.athlete_id == share.athlete_id
    if list_live_shares(db, is_same_athlete, match_colleague_email(share.colleague_email)):
        # Without a tombstone, a retry after the first share is revoked would grant access again.
        return write_share(db, share, is_tombstone=True)

    send_invitation(db, owner, share)
    colleague_id = db.scalar(
        select(Account.id).where(Account.email == share.colleague_email, Account.email_verified)
    )
    if colleague_id:
        return activate_share(db, share, colleague_id)
    share.status = "pending"
    return write_share(db, share)


def save_share(db: Session, owner: Account, pushed: ShareInput) -> Content | None:
    """Create or revoke a share. Return it, or None if it duplicates a live one.

    The caller holds the clock's lock and has checked that `owner` owns the share and its athlete.
    """
    content = db.scalar(select(Record.content).filter_by(type="share", id=pushed.id))
    if content is None:
        return insert_share(db, owner, pushed)
    share = Share.model_validate(content)
    if pushed.status == "revoked" and share.status != "revoked":
        share.updated_at = pushed.updated_at
        return mark_revoked(db, share)
    return content


def create_share(db: Session, owner: Account, athlete_id: str, colleague_email: str) -> Share:
    now = advance_clock(db).changed_at
    get_owned_content(db, owner.id, "athlete", athlete_id)
    if colleague_email == owner.email:
        raise InvalidRequestError("colleagueEmail is the owner's own address.")
    share = ShareInput(
        id=generate_id(),
        athlete_id=athlete_id,
        colleague_email=colleague_email,
        status="pending",
        created_at=now,
        updated_at=now,
    )
    content = save_share(db, owner, share)
    if content is None:
        raise ConflictError("share_exists", "The athlete is already shared with colleagueEmail.")
    return Share.model_validate(content)


def revoke_share(db: Session, owner: Account, share_id: str) -> None:
    now = advance_clock(db).changed_at
    share = Share.model_validate(get_owned_content(db, owner.id, "share", share_id))
    share.status, share.updated_at = "revoked", now
    save_share(db, owner, share)


def revoke_all_shares(db: Session) -> None:
    for share in list_live_shares(db):
        mark_revoked(db, share)


def activate_pending_shares(db: Session, colleague: Account) -> None:
    for share in list_live_shares(db, match_colleague_email(colleague.email)):
        activate_share(db, share, colleague.id)


def send_withheld_invitations(db: Session, owner: Account) -> None:
    """Invite the colleagues with whom `owner` shared while the address was unverified."""
    for share in list_live_shares(db, Record.owner_id == owner.id):
        send_invitation(db, owner, share)


def detach_account(db: Session, account: Account) -> None:
    """Before `account` is erased, end its colleagues' access and make shares with it pending."""
    revoke_grants(db, Grant.owner_id == account.id, advance_clock(db).changed_at)
    for share in list_live_shares(db, match_colleague_email(account.email)):
        share.status, share.colleague_id = "pending", None
        write_share(db, share)
