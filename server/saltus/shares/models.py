from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from saltus.auth.models import Account
from saltus.database import Base, UuidString


class Grant(Base):
    """A colleague's access to an athlete: the only permission that a pull reads.

    A share is the owner's record. Its grant outlives both it and the owner's account, so that the
    colleague's devices still learn of the removal.
    """

    __tablename__ = "grants"
    __table_args__ = (
        Index(None, "colleague_id", "changed_at"),
        Index(None, "colleague_id", "granted_at"),
    )

    athlete_id: Mapped[UuidString] = mapped_column(primary_key=True)
    colleague_id: Mapped[UuidString] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    owner_id: Mapped[UuidString]
    # NULL while the colleague has no access.
    granted_at: Mapped[datetime | None]
    # The latest revocation, even if access was granted again since.
    revoked_at: Mapped[datetime | None]
    # The latest change of the grant or of the athlete's records. A pull skips older grants.
    changed_at: Mapped[datetime]
