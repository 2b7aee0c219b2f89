"""Adds mail to the outbox and discards it, in the caller's transaction."""

import re
from datetime import UTC, datetime, timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy import ColumnElement, delete, event, select
from sqlalchemy.orm import Session

from saltus.database import generate_id
from saltus.mail.attachments import delete_attachment
from saltus.mail.models import OutboxMail

MAIL_LIFETIME = timedelta(days=7)
QUEUED_MAIL_IDS_KEY = "queued_mail_ids"

templates = Environment(
    loader=PackageLoader("saltus.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def collapse_whitespace(text: str) -> str:
    """Return `text` as one line without control characters, as a mail header requires."""
    return re.sub(r"[\s\x00-\x1f\x7f-\x9f]+", " ", text).strip()


def compose_mail(template: str, account_id: str, recipient: str, **context: object) -> OutboxMail:
    """Render `template`.txt, whose first line is the subject, and `template`.html."""
    context = {name: collapse_whitespace(str(value)) for name, value in context.items()}
    subject, text_body = templates.get_template(f"{template}.txt").render(context).split("\n\n", 1)
    return OutboxMail(
        id=generate_id(),
        account_id=account_id,
        recipient=recipient,
        subject=subject,
        text_body=text_body,
        html_body=templates.get_template(f"{template}.html").render(context, subject=subject),
        expires_at=datetime.now(UTC) + MAIL_LIFETIME,
    )


def get_queued_mail_ids(db: Session) -> list[str]:
    """Return the list to which `enqueue_mail` appends for this session."""
    mail_ids: list[str] = db.info.setdefault(QUEUED_MAIL_IDS_KEY, [])
    return mail_ids


def enqueue_mail(db: Session, mail: OutboxMail) -> None:
    db.add(mail)
    get_queued_mail_ids(db).append(mail.id)


def discard_mail(db: Session, condition: ColumnElement[bool]) -> None:
    """Delete the matching mail, and its attachments once the transaction commits.

    A row in delivery is skipped. Should that attempt fail, the next one finds no attachment and
    drops the mail.
    """
    matching_ids = select(OutboxMail.id).where(condition)
    mail_ids = db.scalars(matching_ids).all()
    if not mail_ids:
        return
    unlocked_ids = matching_ids.with_for_update(skip_locked=True)
    db.execute(delete(OutboxMail).where(OutboxMail.id.in_(unlocked_ids)))

    @event.listens_for(db, "after_commit", once=True)
    def delete_attachments(_db: Session) -> None:
        for mail_id in mail_ids:
            delete_attachment(mail_id)
