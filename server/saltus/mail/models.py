from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from saltus.database import Base, UuidString


class OutboxMail(Base):
    """A mail that SMTP has not accepted yet.

    The row is locked during a delivery attempt. It has no foreign keys, so that a cascading delete
    never waits for SMTP.
    """

    __tablename__ = "outbox"

    id: Mapped[UuidString] = mapped_column(primary_key=True)
    account_id: Mapped[UuidString]
    # The records that the mail is about. Deleting one of them discards the mail.
    athlete_id: Mapped[UuidString | None]
    session_id: Mapped[UuidString | None]

    recipient: Mapped[str]
    reply_to: Mapped[str | None]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attachment_name: Mapped[str | None]

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    expires_at: Mapped[datetime]
