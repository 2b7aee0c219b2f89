"""Moves mail from the outbox to SMTP. Row locks keep two workers from sending the same mail."""

import asyncio
import logging
import smtplib
from datetime import UTC, datetime, timedelta

from anyio import CapacityLimiter, to_thread
from sqlalchemy import func, select

from saltus.config import get_settings
from saltus.database import open_session
from saltus.logs import describe_exception
from saltus.mail.attachments import delete_attachment, delete_attachments_older_than
from saltus.mail.models import OutboxMail
from saltus.mail.outbox import MAIL_LIFETIME
from saltus.mail.smtp import send_mail

logger = logging.getLogger(__name__)

MAX_BACKOFF_EXPONENT = 7

# An attempt holds a thread and a database connection. A slow SMTP server must not exhaust them.
delivery_limiter = CapacityLimiter(2)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    exponent = min(attempt_count - 1, MAX_BACKOFF_EXPONENT)
    return timedelta(seconds=get_settings().mail_retry_seconds * 2**exponent)


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, FileNotFoundError)


def attempt_delivery(mail: OutboxMail) -> bool:
    """Return whether `mail` is finished: sent, expired or undeliverable."""
    if mail.expires_at <= datetime.now(UTC):
        logger.error("Mail %s expired after %d attempts", mail.id, mail.attempt_count)
        return True
    try:
        send_mail(mail)
    except Exception as error:
        # SMTP replies quote addresses, so the log has only the type of the error.
        if is_permanent_failure(error):
            logger.error("Mail %s is undeliverable: %s", mail.id, type(error).__name__)
            return True
        logger.warning("Mail %s will be retried: %s", mail.id, type(error).__name__)
        return False
    logger.info("Mail %s sent", mail.id)
    return True


def deliver_next_mail(mail_id: str | None = None) -> bool:
    """Attempt the oldest due mail, or only `mail_id`. Return whether there was one."""
    query = (
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= func.now())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with open_session() as db:
        mail = db.scalar(query.where(OutboxMail.id == mail_id) if mail_id else query)
        if mail is None:
            return False
        if attempt_delivery(mail):
            delete_attachment(mail.id)
            db.delete(mail)
        else:
            mail.attempt_count += 1
            mail.next_attempt_at = datetime.now(UTC) + calculate_retry_delay(mail.attempt_count)
        db.commit()
    return True


async def deliver_queued_mail(mail_ids: list[str]) -> None:
    for mail_id in mail_ids:
        await to_thread.run_sync(deliver_next_mail, mail_id, limiter=delivery_limiter)


async def retry_mail_forever() -> None:
    while True:
        try:
            while await to_thread.run_sync(deliver_next_mail, limiter=delivery_limiter):
                pass
            # A crash between writing a file and committing its row leaves a file without mail.
            await to_thread.run_sync(delete_attachments_older_than, MAIL_LIFETIME)
        except Exception as error:
            logger.error("Processing the outbox failed: %s", describe_exception(error))
        await asyncio.sleep(get_settings().mail_retry_seconds)
