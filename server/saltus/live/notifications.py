from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANNEL = "sync_changes"
NOTIFY_ACCOUNTS = text(
    f"SELECT pg_notify('{CHANNEL}', id::text) FROM unnest(CAST(:account_ids AS uuid[])) AS id"
)


def notify_accounts(db: Session, account_ids: Iterable[UUID]) -> None:
    """Tell the accounts' connected devices to pull, once the transaction commits."""
    if unique_ids := list(set(account_ids)):
        db.execute(NOTIFY_ACCOUNTS, {"account_ids": unique_ids})
