"""Set-based reads and writes of `records`. The ORM is too slow for 500 rows a request."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import cast

import psycopg
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from saltus.sync.models import Content
from saltus.sync.records import RecordType

RecordKey = tuple[RecordType, str]


@dataclass(slots=True)
class StoredRecord:
    """A row of `models.Record`."""

    id: str
    type: RecordType
    owner_id: str
    athlete_id: str | None
    session_id: str | None
    content: Content | None
    changed_at: datetime
    device_id: str | None
    sequences: dict[str, int] = field(default_factory=dict)


StoredRecords = dict[RecordKey, StoredRecord]

record_list_adapter = TypeAdapter(list[StoredRecord])

LOAD_RECORDS = text("""
    SELECT coalesce(json_agg(records), '[]')::text
    FROM records
    WHERE id = ANY(string_to_array(:ids, ',')::uuid[])
""")

DELETE_RECORDS = text("""
    DELETE FROM records
    USING unnest(CAST(:types AS text[]), CAST(:ids AS uuid[])) AS target(type, id)
    WHERE records.id = target.id AND records.type = target.type
""")

COPY_RECORDS = """
    COPY records (
        id, type, owner_id, athlete_id, session_id, content, changed_at, device_id, sequences
    ) FROM STDIN
"""


def load_records(db: Session, record_ids: Collection[str]) -> StoredRecords:
    rows = db.execute(LOAD_RECORDS, {"ids": ",".join(record_ids)}).scalar_one()
    return {(record.type, record.id): record for record in record_list_adapter.validate_json(rows)}


def delete_records(db: Session, keys: Collection[RecordKey]) -> None:
    if keys:
        types, ids = zip(*keys, strict=True)
        db.execute(DELETE_RECORDS, {"types": list(types), "ids": list(ids)})


def insert_records(db: Session, records: Collection[StoredRecord]) -> None:
    """COPY is about twice as fast as one INSERT that unpacks the rows from JSON."""
    connection = cast(psycopg.Connection, db.connection().connection.driver_connection)
    # Nearly all records have the same time, and formatting it costs more than the rest of a row.
    timestamps = {time: time.isoformat() for time in {record.changed_at for record in records}}
    with connection.cursor() as cursor, cursor.copy(COPY_RECORDS) as copy:
        for record in records:
            copy.write_row(
                (
                    record.id,
                    record.type,
                    record.owner_id,
                    record.athlete_id,
                    record.session_id,
                    to_json(record.content).decode() if record.content else None,
                    timestamps[record.changed_at],
                    record.device_id,
                    to_json(record.sequences).decode(),
                )
            )
