from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from saltus.live.notifications import notify_accounts
from saltus.shares.models import Grant

MARK_GRANTS_CHANGED = text("""
    UPDATE grants SET changed_at = :changed_at
    WHERE athlete_id = ANY(string_to_array(:athlete_ids, ',')::uuid[])
      AND owner_id = :owner_id
      AND granted_at IS NOT NULL
    RETURNING colleague_id::text
""")


def grant_access(
    db: Session, owner_id: str, athlete_id: str, colleague_id: str, changed_at: datetime
) -> None:
    values = {"owner_id": owner_id, "granted_at": changed_at, "changed_at": changed_at}
    db.execute(
        insert(Grant)
        .values(athlete_id=athlete_id, colleague_id=colleague_id, **values)
        .on_conflict_do_update(index_elements=["athlete_id", "colleague_id"], set_=values)
    )
    notify_accounts(db, [colleague_id])


def revoke_grants(db: Session, condition: ColumnElement[bool], changed_at: datetime) -> None:
    colleague_ids = db.scalars(
        update(Grant)
        .where(condition, Grant.granted_at.is_not(None))
        .values(granted_at=None, revoked_at=changed_at, changed_at=changed_at)
        .returning(Grant.colleague_id)
    )
    notify_accounts(db, colleague_ids)


def mark_grants_changed(
    db: Session, owner_id: str, athlete_ids: Collection[str], changed_at: datetime
) -> Sequence[str]:
    """Make the colleagues' next pull include these athletes, and return the colleagues' ids."""
    parameters = {
        "owner_id": owner_id,
        "athlete_ids": ",".join(athlete_ids),
        "changed_at": changed_at,
    }
    return db.scalars(MARK_GRANTS_CHANGED, parameters).all()
