"""Deletes of athletes and sessions, which reach every record beneath them."""

from pydantic_core import to_json
from sqlalchemy import or_, text
from sqlalchemy.orm import Session

from saltus.mail.models import OutboxMail
from saltus.mail.outbox import discard_mail
from saltus.shares.grants import revoke_grants
from saltus.shares.models import Grant
from saltus.sync.changes import PushedChange
from saltus.sync.merge import Merge

TARGETS = """
    json_to_recordset(CAST(:targets AS json))
    AS target(index int, athlete_id uuid, session_id uuid, seen_until timestamptz)
"""

# The target itself, its descendants and their conflicts. An athlete's `session_id` is NULL.
# `IS TRUE` makes the planner use the index on the athlete, not the one on the owner.
IS_IN_SUBTREE = """
    (records.owner_id = :owner_id) IS TRUE
    AND records.athlete_id = target.athlete_id
    AND (target.session_id IS NULL OR records.session_id = target.session_id)
    AND records.content IS NOT NULL
"""

SELECT_ALLOWED_TARGETS = text(f"""
    SELECT index FROM {TARGETS}
    WHERE NOT EXISTS (
        SELECT FROM records
        WHERE {IS_IN_SUBTREE}
          AND records.type <> 'share'
          AND records.device_id <> :device_id
          AND records.changed_at > coalesce(target.seen_until, '-infinity')
    )
""")

ERASE_SUBTREES = text(f"""
    UPDATE records SET content = NULL, changed_at = :changed_at
    FROM {TARGETS}
    WHERE {IS_IN_SUBTREE}
""")


def serialize_targets(deletes: list[PushedChange]) -> str:
    targets = [
        {
            "index": index,
            "athlete_id": delete.athlete_id,
            "session_id": delete.session_id,
            "seen_until": delete.seen_until,
        }
        for index, delete in enumerate(deletes)
    ]
    return to_json(targets).decode()


def select_allowed_deletes(
    db: Session, merge: Merge, deletes: list[PushedChange]
) -> list[PushedChange]:
    """Leave out each delete that would erase another device's write that it has not seen."""
    parameters = {
        "targets": serialize_targets(deletes),
        "owner_id": merge.owner_id,
        "device_id": merge.device_id,
    }
    return [deletes[index] for index in db.scalars(SELECT_ALLOWED_TARGETS, parameters)]


def erase_subtrees(db: Session, merge: Merge, deletes: list[PushedChange]) -> None:
    parameters = {
        "targets": serialize_targets(deletes),
        "owner_id": merge.owner_id,
        "changed_at": merge.changed_at,
    }
    db.execute(ERASE_SUBTREES, parameters)

    athlete_ids = [delete.id for delete in deletes if delete.type == "athlete"]
    session_ids = [delete.id for delete in deletes if delete.type == "session"]
    revoke_grants(db, Grant.athlete_id.in_(athlete_ids), merge.changed_at)
    discard_mail(
        db, or_(OutboxMail.athlete_id.in_(athlete_ids), OutboxMail.session_id.in_(session_ids))
    )
