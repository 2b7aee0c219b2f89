"""Builds a page of a pull in one statement, and therefore from one snapshot."""

from datetime import datetime

from sqlalchemy import text
from sqlalchemy.orm import Session

from saltus.schemas import MIN_TIMESTAMP

# The cursor is a time, so a page never ends between rows of equal time. Every source is cut to
# one page before they are combined, which keeps the cost of a page independent of what follows.
FIRST_PAGE = "ORDER BY visible_at FETCH FIRST (:limit) ROWS WITH TIES"

# `IS TRUE` keeps the planner from using an index for a condition. With stale statistics, it would
# otherwise search all of an account's rows for those of one athlete.
IS_COVERED_BY_GRANT = """
    grants.athlete_id = records.athlete_id
    AND (grants.owner_id = records.owner_id) IS TRUE
    AND records.type NOT IN ('share', 'conflict')
"""

OWN_RECORDS = f"""
    SELECT changed_at AS visible_at, type, id, content
    FROM records
    WHERE owner_id = :account_id AND changed_at > :since
    {FIRST_PAGE}
"""

# Records older than a grant become visible at the time of the grant.
SHARED_HISTORY = f"""
    SELECT grants.granted_at AS visible_at, type, id, content
    FROM grants JOIN records ON {IS_COVERED_BY_GRANT}
    WHERE grants.colleague_id = :account_id
      AND grants.granted_at > :since
      AND records.changed_at <= grants.granted_at
    {FIRST_PAGE}
"""

SHARED_CHANGES = f"""
    SELECT changes.*
    FROM (
        SELECT owner_id, min(granted_at) AS first_granted_at
        FROM grants
        WHERE colleague_id = :account_id AND changed_at > :since AND granted_at IS NOT NULL
        GROUP BY owner_id
    ) AS owners, LATERAL (
        SELECT records.changed_at AS visible_at, type, id, content
        FROM records
        WHERE records.owner_id = owners.owner_id
          AND records.changed_at > greatest(:since, owners.first_granted_at)
          AND records.changed_at > (
              SELECT granted_at FROM grants
              WHERE {IS_COVERED_BY_GRANT} AND (grants.colleague_id = :account_id) IS TRUE
          )
        {FIRST_PAGE}
    ) AS changes
"""

REVOKED_ATHLETES = """
    SELECT revoked_at AS visible_at, 'athlete', athlete_id, NULL::json
    FROM grants
    WHERE colleague_id = :account_id AND changed_at > :since AND revoked_at > :since
"""

SELECT_PAGE = text(f"""
    WITH page AS (
        ({OWN_RECORDS})
        UNION ALL ({SHARED_HISTORY})
        UNION ALL ({SHARED_CHANGES})
        UNION ALL ({REVOKED_ATHLETES})
        {FIRST_PAGE}
    ), totals AS (
        SELECT
            json_agg(json_build_object('type', type, 'record', content))
                FILTER (WHERE content IS NOT NULL) AS changes,
            json_agg(json_build_object('type', type, 'id', id))
                FILTER (WHERE content IS NULL) AS removals,
            max(visible_at) AS last_visible_at,
            count(*) >= :limit AS has_more
        FROM page
    )
    SELECT json_build_object(
        'changes', coalesce(changes, '[]'),
        'removals', coalesce(removals, '[]'),
        'nextSince', to_char(
            CASE WHEN has_more THEN last_visible_at ELSE last_changed_at END AT TIME ZONE 'UTC',
            'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
        ),
        'hasMore', has_more,
        'epoch', epoch
    )::text
    FROM totals, sync_clock
""")

SELECT_LAST_CHANGED_AT = text("""
    SELECT greatest(
        (SELECT max(changed_at) FROM records WHERE owner_id = :account_id),
        (SELECT max(changed_at) FROM grants WHERE colleague_id = :account_id)
    )
""")


def has_changes_since(db: Session, account_id: str, since: datetime | None) -> bool:
    """Return false only if a pull from `since` would be empty."""
    last_changed_at = db.scalar(SELECT_LAST_CHANGED_AT, {"account_id": account_id})
    return last_changed_at is not None and last_changed_at > (since or MIN_TIMESTAMP)


def pull_page(db: Session, account_id: str, since: datetime | None, limit: int) -> str:
    """Return the JSON of a `PullResponse`."""
    parameters = {"account_id": account_id, "since": since or MIN_TIMESTAMP, "limit": limit}
    page: str = db.execute(SELECT_PAGE, parameters).scalar_one()
    return page
