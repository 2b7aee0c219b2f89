from sqlalchemy.orm import Session

from saltus.auth.models import Account
from saltus.auth.tokens import TokenClaims, get_token_account
from saltus.errors import ConflictError
from saltus.live.notifications import notify_accounts
from saltus.schemas import format_timestamp
from saltus.shares.grants import mark_grants_changed
from saltus.shares.service import save_share
from saltus.sync.changes import PushedChange, collect_record_ids, has_tombstone, normalize_changes
from saltus.sync.clock import advance_clock
from saltus.sync.deletes import erase_subtrees, select_allowed_deletes
from saltus.sync.merge import ChangeResult, Merge, build_result
from saltus.sync.pull import has_changes_since
from saltus.sync.records import ShareInput
from saltus.sync.rejections import check_changes
from saltus.sync.schemas import PushRequest
from saltus.sync.storage import RecordKey, delete_records, insert_records, load_records


def push_changes(db: Session, claims: TokenClaims, request: PushRequest) -> dict[str, object]:
    """Apply all of the changes or none, and return the content of a `PushResponse`."""
    changes = normalize_changes(request)
    record_ids = collect_record_ids(changes)

    changed_at, epoch = advance_clock(db)
    # The account can have been deleted while the request waited for the lock.
    account = get_token_account(db, claims)
    if request.epoch not in (None, epoch):
        raise ConflictError("epoch_mismatch", "The server was restored from a backup.", epoch)
    stored = load_records(db, record_ids)
    check_changes(changes, stored, account)
    was_up_to_date = not has_changes_since(db, account.id, request.since)

    # Deletes go first, so that no result holds a record that the same request erases.
    merge = Merge(stored, account, request.device_id, changed_at)
    results = apply_deletes(db, merge, changes)
    for change in changes:
        if change.type != "share" and change.key not in results:
            results[change.key] = merge.apply_change(change)
    save_merge(db, merge)

    for change in changes:
        if change.type == "share":
            results[change.key] = apply_share(db, merge, account, change)

    is_up_to_date = was_up_to_date and all(is_plain_write(result) for result in results.values())
    return {
        "epoch": epoch,
        "nextSince": format_timestamp(changed_at) if is_up_to_date else None,
        "results": [results[change.key] for change in changes],
    }


def is_plain_write(result: ChangeResult) -> bool:
    """Return whether the result holds all that the change wrote. Deletes and shares write more."""
    return result["status"] == "applied" and bool(result["record"]) and result["type"] != "share"


def apply_deletes(
    db: Session, merge: Merge, changes: list[PushedChange]
) -> dict[RecordKey, ChangeResult]:
    """Return the results of the deletes that apply. `Merge.apply_change` handles the others."""
    deletes = [
        change
        for change in changes
        if change.is_delete
        and not has_tombstone(change, merge.stored)
        and not merge.is_retry(change)
    ]
    dismissals = [delete for delete in deletes if delete.type == "conflict"]
    subtree_deletes = [delete for delete in deletes if delete.type != "conflict"]
    if subtree_deletes:
        subtree_deletes = select_allowed_deletes(db, merge, subtree_deletes)
        erase_subtrees(db, merge, subtree_deletes)
    return {delete.key: merge.apply_delete(delete) for delete in dismissals + subtree_deletes}


def save_merge(db: Session, merge: Merge) -> None:
    records = merge.modified.values()
    if not records:
        return
    delete_records(db, merge.modified.keys() & merge.initial_keys)
    insert_records(db, records)
    athlete_ids = {record.athlete_id for record in records if record.athlete_id}
    colleague_ids = mark_grants_changed(db, merge.owner_id, athlete_ids, merge.changed_at)
    notify_accounts(db, [merge.owner_id, *colleague_ids])


def apply_share(db: Session, merge: Merge, account: Account, change: PushedChange) -> ChangeResult:
    if has_tombstone(change, merge.stored):
        return build_result(change, "deleted")
    content = save_share(db, account, ShareInput.model_validate(change.fields))
    return build_result(change, "applied" if content else "deleted", content)
