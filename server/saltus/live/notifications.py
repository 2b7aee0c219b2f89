from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANNEL = "sync_changes"
NOTIFY_ACCOUNTS = text(
    f"SELECT pg_notify('{CHANNEL}', id) FROM unnest(CAST(:account_ids AS text[])) AS id"
)


def notify_accounts(db: Session, account_ids: Iterable[str]) -> None:
    """Tell the accounts' connected devices to pull, once the transaction commits."""
    if unique_ids := list(set(account_ids)):
        db.execute(NOTIFY_ACCOUNTS, {"account_ids": unique_ids})
