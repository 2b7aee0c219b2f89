"""Normalizes the pushed changes of every type, so that each rule is written once."""

from dataclasses import dataclass
from datetime import datetime

from saltus.sync import schemas
from saltus.sync.models import Content
from saltus.sync.records import RecordType
from saltus.sync.storage import RecordKey, StoredRecords


@dataclass(slots=True)
class PushedChange:
    key: RecordKey
    type: RecordType
    id: str
    athlete_id: str | None
    session_id: str | None
    ancestor_keys: list[RecordKey]
    fields: Content
    is_delete: bool
    sequence: int
    base_changed_at: datetime | None
    seen_until: datetime | None


def normalize_changes(request: schemas.PushRequest) -> list[PushedChange]:
    dumped_changes = request.model_dump(mode="json")["changes"]
    return [
        normalize_change(change, dumped_change["record"])
        for change, dumped_change in zip(request.changes, dumped_changes, strict=True)
    ]


def normalize_change(change: schemas.Change, fields: Content) -> PushedChange:
    athlete_id = session_id = seen_until = None
    ancestor_keys: list[RecordKey] = []
    if change.type == "trial" or change.type == "report":
        athlete_id, session_id = change.record.athlete_id, change.record.session_id
        ancestor_keys = [("athlete", athlete_id), ("session", session_id)]
    elif change.type == "session":
        athlete_id, session_id = change.record.athlete_id, change.record.id
        ancestor_keys = [("athlete", athlete_id)]
        seen_until = change.seen_until
    elif change.type == "share":
        athlete_id = change.record.athlete_id
        ancestor_keys = [("athlete", athlete_id)]
    elif change.type == "athlete":
        athlete_id = change.record.id
        seen_until = change.seen_until

    return PushedChange(
        key=(change.type, change.record.id),
        type=change.type,
        id=change.record.id,
        athlete_id=athlete_id,
        session_id=session_id,
        ancestor_keys=ancestor_keys,
        fields=fields,
        is_delete=fields.get("deleted", False),
        sequence=change.sequence,
        base_changed_at=change.base_changed_at,
        seen_until=seen_until,
    )


def collect_record_ids(changes: list[PushedChange]) -> set[str]:
    """Return the ids of the changed records and of their ancestors."""
    ancestor_ids = {record_id for change in changes for _, record_id in change.ancestor_keys}
    return ancestor_ids | {change.id for change in changes}


def has_tombstone(change: PushedChange, stored: StoredRecords) -> bool:
    """Return whether the record or one of its ancestors is deleted."""
    for key in (change.key, *change.ancestor_keys):
        record = stored.get(key)
        if record and record.content is None:
            return True
    return False
