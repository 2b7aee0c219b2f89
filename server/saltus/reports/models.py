from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from saltus.auth.models import Account
from saltus.database import Base, UuidString


class ReportMailRequest(Base):
    """An accepted request. It outlives its mail, so that a late retry sends nothing."""

    __tablename__ = "report_mail_requests"

    account_id: Mapped[UuidString] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    mail_id: Mapped[UuidString]
