"""Run after restoring a backup, before the server starts: `python -m saltus.restore`."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from saltus.database import generate_id, open_session
from saltus.shares.service import revoke_all_shares
from saltus.sync.models import SyncClock


def start_new_epoch(db: Session) -> None:
    """Make every device upload its records again, and revoke every restored share."""
    db.execute(update(SyncClock).values(epoch=generate_id()))
    revoke_all_shares(db)


if __name__ == "__main__":
    with open_session() as session, session.begin():
        start_new_epoch(session)
