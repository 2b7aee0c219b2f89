"""The rules that decide what each pushed change does. They work in memory, without SQL."""

from dataclasses import replace
from datetime import datetime
from typing import TypedDict

from saltus.auth.models import Account
from saltus.database import generate_id
from saltus.schemas import format_timestamp
from saltus.sync.changes import PushedChange, has_tombstone
from saltus.sync.models import Content
from saltus.sync.records import ConflictReason, RecordType
from saltus.sync.schemas import ChangeStatus
from saltus.sync.storage import StoredRecord, StoredRecords

VERSION_FIELDS = {"updatedAt", "changedAt"}


class ChangeResult(TypedDict):
    """The JSON of `schemas.Result`. Its records are valid already, so no model checks them."""

    type: RecordType
    id: str
    status: ChangeStatus
    record: Content | None
    conflict: Content | None


def build_result(
    change: PushedChange,
    status: ChangeStatus,
    record: Content | None = None,
    conflict: Content | None = None,
) -> ChangeResult:
    return {
        "type": change.type,
        "id": change.id,
        "status": status,
        "record": record,
        "conflict": conflict,
    }


def has_same_fields(first: Content, second: Content) -> bool:
    return all(first.get(name) == second[name] for name in second.keys() - VERSION_FIELDS)


class Merge:
    """Applies one device's changes to `stored`, and collects the rows to save in `modified`."""

    def __init__(
        self, stored: StoredRecords, account: Account, device_id: str, changed_at: datetime
    ) -> None:
        self.stored = stored
        self.initial_keys = set(stored)
        self.modified: StoredRecords = {}
        self.owner_id = account.id
        self.device_id = device_id
        self.changed_at = changed_at
        self._owner_name = account.display_name
        self._server_fields = {
            "ownerId": self.owner_id,
            "changedAt": format_timestamp(changed_at),
        }

    def is_retry(self, change: PushedChange) -> bool:
        record = self.stored.get(change.key)
        return record is not None and change.sequence <= record.sequences.get(self.device_id, -1)

    def apply_delete(self, change: PushedChange) -> ChangeResult:
        self._write_record(change, None)
        return build_result(change, "applied")

    def apply_change(self, change: PushedChange) -> ChangeResult:
        """Handle any change but a share and a delete that applies."""
        if has_tombstone(change, self.stored):
            return build_result(change, "deleted")

        record = self.stored.get(change.key)
        content = self._build_content(change)
        if record is None or record.content is None:
            return self._apply_edit(change, content)
        if self.is_retry(change):
            # The record exists, so a delete that is retried was refused the first time.
            status: ChangeStatus = "conflict" if change.is_delete else "applied"
            return build_result(change, status, record.content)
        if change.is_delete:
            self._record_sequence(change, record)
            conflict = self._add_conflict(change, "delete_refused", content, self.device_id)
            return build_result(change, "conflict", record.content, conflict)
        if change.base_changed_at == record.changed_at or record.device_id == self.device_id:
            return self._apply_edit(change, content)
        return self._resolve_concurrent_edit(change, content, record, record.content)

    def _apply_edit(self, change: PushedChange, content: Content) -> ChangeResult:
        self._record_sequence(change, self._write_record(change, content))
        return build_result(change, "applied", content)

    def _resolve_concurrent_edit(
        self, change: PushedChange, content: Content, record: StoredRecord, stored_content: Content
    ) -> ChangeResult:
        if content["updatedAt"] > stored_content["updatedAt"]:
            winner, loser, loser_device_id = content, stored_content, record.device_id
            self._apply_edit(change, content)
        else:
            winner, loser, loser_device_id = stored_content, content, self.device_id
            self._record_sequence(change, record)

        if has_same_fields(winner, loser):
            return build_result(change, "applied", winner)
        if change.type == "report":
            # A report is derived from its trials, so its losing version is not stored.
            return build_result(change, "conflict", winner)
        conflict = self._add_conflict(change, "concurrent_edit", loser, loser_device_id)
        return build_result(change, "conflict", winner, conflict)

    def _build_content(self, change: PushedChange) -> Content:
        content = change.fields | self._server_fields
        if change.type == "athlete":
            content["ownerName"] = self._owner_name
        return content

    def _build_row(self, change: PushedChange) -> StoredRecord:
        return StoredRecord(
            id=change.id,
            type=change.type,
            owner_id=self.owner_id,
            athlete_id=change.athlete_id,
            session_id=change.session_id,
            content=None,
            changed_at=self.changed_at,
            device_id=self.device_id,
        )

    def _write_record(self, change: PushedChange, content: Content | None) -> StoredRecord:
        record = self._build_row(change)
        record.content = content
        if previous := self.stored.get(change.key):
            record.sequences = previous.sequences
        self.stored[change.key] = self.modified[change.key] = record
        return record

    def _record_sequence(self, change: PushedChange, record: StoredRecord) -> None:
        record.sequences[self.device_id] = change.sequence
        self.modified[change.key] = record

    def _add_conflict(
        self,
        change: PushedChange,
        reason: ConflictReason,
        losing_version: Content,
        losing_device_id: str | None,
    ) -> Content:
        conflict = replace(
            self._build_row(change), id=generate_id(), type="conflict", device_id=losing_device_id
        )
        conflict.content = {
            "id": conflict.id,
            "athleteId": change.athlete_id,
            "recordType": change.type,
            "recordId": change.id,
            "reason": reason,
            "losingVersion": losing_version,
            "updatedAt": self._server_fields["changedAt"],
            **self._server_fields,
        }
        self.modified["conflict", conflict.id] = conflict
        return conflict.content
