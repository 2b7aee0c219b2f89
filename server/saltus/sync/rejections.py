"""Finds the changes that make the server refuse a whole push, and names each of them."""

import re
from typing import Any, get_args

from fastapi import status

from saltus.auth.models import Account
from saltus.errors import ApiError, ErrorResponse, FieldError, Rejection, RejectionReason
from saltus.schemas import UUID_PATTERN
from saltus.sync.changes import PushedChange, has_tombstone
from saltus.sync.records import RecordType
from saltus.sync.storage import RecordKey, StoredRecords

REJECTION_MESSAGES: dict[RejectionReason, str] = {
    "forbidden": "The record or its parent belongs to another account.",
    "duplicate": "The request has more than one change of this record.",
    "unknown_parent": "The record's athleteId or sessionId names no record.",
    "parent_changed": "The record's athleteId or sessionId differs from the stored one.",
    "self_share": "colleagueEmail is the owner's own address.",
}


def check_changes(changes: list[PushedChange], stored: StoredRecords, account: Account) -> None:
    """Raise 403 if any change is forbidden, else 422 if any contradicts the stored records."""
    pushed = {change.key: change for change in changes}
    owner_id, owner_email = account.id, account.email
    rejections = [
        Rejection(
            index=index,
            type=change.type,
            id=change.id,
            reason=reason,
            message=REJECTION_MESSAGES[reason],
        )
        for index, change in enumerate(changes)
        if (reason := find_rejection_reason(change, stored, pushed, owner_id, owner_email))
    ]
    if not rejections:
        return
    message = f"{len(rejections)} of {len(changes)} changes are refused; none was applied."
    if any(rejection.reason == "forbidden" for rejection in rejections):
        body = ErrorResponse(code="forbidden", message=message, rejections=rejections)
        raise ApiError(status.HTTP_403_FORBIDDEN, body)
    body = ErrorResponse(code="invalid_request", message=message, rejections=rejections)
    raise ApiError(status.HTTP_422_UNPROCESSABLE_CONTENT, body)


def find_rejection_reason(
    change: PushedChange,
    stored: StoredRecords,
    pushed: dict[RecordKey, PushedChange],
    owner_id: str,
    owner_email: str,
) -> RejectionReason | None:
    for key in (change.key, *change.ancestor_keys):
        record = stored.get(key)
        if record and record.owner_id != owner_id:
            return "forbidden"
    if pushed[change.key] is not change:
        return "duplicate"
    if change.type == "conflict":
        return None
    if change.type == "share" and change.fields["colleagueEmail"] == owner_email:
        return "self_share"

    record = stored.get(change.key)
    if record and (record.athlete_id, record.session_id) != (change.athlete_id, change.session_id):
        return "parent_changed"
    if has_tombstone(change, stored):
        return None
    for key in change.ancestor_keys:
        ancestor = stored.get(key) or pushed.get(key)
        if ancestor is None and not change.is_delete:
            return "unknown_parent"
        if ancestor and ancestor.athlete_id != change.athlete_id:
            return "parent_changed"
    return None


def list_invalid_changes(body: Any, errors: list[FieldError]) -> list[Rejection]:
    """Name the changes of a push `body` that failed validation, each with its first error."""
    rejections: dict[int, Rejection] = {}
    for error in errors:
        match error.loc:
            case ["body", "changes", int(index), *_] if index not in rejections:
                change = body["changes"][index]
                rejections[index] = Rejection(
                    index=index,
                    type=parse_record_type(change),
                    id=parse_record_id(change),
                    reason="invalid",
                    message=f"{error.loc[-1]}: {error.msg}",
                )
    return list(rejections.values())


def parse_record_type(change: Any) -> str | None:
    match change:
        case {"type": str(record_type)} if record_type in get_args(RecordType):
            return record_type
    return None


def parse_record_id(change: Any) -> str | None:
    match change:
        case {"record": {"id": str(record_id)}} if re.fullmatch(UUID_PATTERN, record_id):
            return record_id
    return None
