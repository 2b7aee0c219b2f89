from datetime import datetime
from typing import Any

from sqlalchemy import JSON, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from saltus.database import Base, UuidString
from saltus.sync.records import RecordType

Content = dict[str, Any]


class SyncClock(Base):
    """The single row whose lock orders every write of a synced record."""

    __tablename__ = "sync_clock"

    epoch: Mapped[UuidString] = mapped_column(primary_key=True)
    last_changed_at: Mapped[datetime]


class Record(Base):
    """A synced record of any type, or its tombstone.

    The server computes nothing from a record's fields, and the sync rules are the same for every
    type. One table lets each rule be written once, and makes a pull one index scan.
    """

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "owner_id", "changed_at"),
        Index(None, "athlete_id", "changed_at"),
        Index(
            "ix_records_colleague_email",
            text("(content ->> 'colleagueEmail')"),
            postgresql_where=text("type = 'share'"),
        ),
    )

    id: Mapped[UuidString] = mapped_column(primary_key=True)
    type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    # A foreign key's per-row trigger would take a quarter of an insert's time. Instead, writers
    # and the deletion of an account exclude each other through the clock's lock.
    owner_id: Mapped[UuidString]
    # The athlete and the session that the record is, or is beneath.
    athlete_id: Mapped[UuidString | None]
    session_id: Mapped[UuidString | None]
    # The record exactly as the API returns it (see records.py), or NULL for a tombstone.
    content: Mapped[Content | None] = mapped_column(JSON(none_as_null=True))
    changed_at: Mapped[datetime]
    # The device that wrote `content`. For a conflict, the one that wrote the losing version.
    device_id: Mapped[UuidString | None]
    # The highest sequence that each device has pushed for this record, by device id.
    sequences: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)
