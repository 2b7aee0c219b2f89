"""Set-based reads and writes of `records`. The ORM is too slow for 500 rows a request."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from saltus.sync.models import Content
from saltus.sync.records import RecordType

RecordKey = tuple[RecordType, UUID]


@dataclass(slots=True)
class StoredRecord:
    """A row of `models.Record`."""

    id: UUID
    type: RecordType
    owner_id: UUID
    athlete_id: UUID | None
    session_id: UUID | None
    content: Content | None
    changed_at: datetime
    device_id: UUID | None
    sequences: dict[str, int] = field(default_factory=dict)


StoredRecords = dict[RecordKey, StoredRecord]

record_list_adapter = TypeAdapter(list[StoredRecord])

LOAD_RECORDS = text("""
    SELECT coalesce(json_agg(records), '[]')::text
    FROM records
    WHERE id = ANY(ARRAY(SELECT json_array_elements_text(CAST(:ids AS json))::uuid))
""")

SAVE_RECORDS = text("""
    INSERT INTO records
    SELECT * FROM json_populate_recordset(NULL::records, CAST(:rows AS json))
    ON CONFLICT (id, type) DO UPDATE
    SET content = excluded.content,
        changed_at = excluded.changed_at,
        device_id = excluded.device_id,
        sequences = excluded.sequences
""")


def load_records(db: Session, record_ids: Collection[UUID]) -> StoredRecords:
    rows = db.execute(LOAD_RECORDS, {"ids": to_json(record_ids).decode()}).scalar_one()
    return {(record.type, record.id): record for record in record_list_adapter.validate_json(rows)}


def save_records(db: Session, records: list[StoredRecord]) -> None:
    if records:
        db.execute(SAVE_RECORDS, {"rows": record_list_adapter.dump_json(records).decode()})
