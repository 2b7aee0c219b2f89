import logging

from sqlalchemy.orm import Session

from saltus.auth.models import Account
from saltus.errors import RateLimitError
from saltus.mail.outbox import compose_mail, enqueue_mail
from saltus.rate_limits import get_rate_limiters
from saltus.sync.records import Share

logger = logging.getLogger(__name__)


def send_invitation(db: Session, owner: Account, share: Share) -> None:
    """Queue a mail that does not name the athlete, since the address may be mistyped."""
    if not owner.email_verified:
        return
    try:
        get_rate_limiters().invitation.record_request(f"from:{owner.id}")
        get_rate_limiters().invitation.record_request(f"to:{share.colleague_email}")
    except RateLimitError:
        # The share itself applies: a 429 would block the changes that are queued after it.
        logger.info("Invitation for share %s skipped: rate limit exceeded", share.id)
        return
    mail = compose_mail(
        "invitation",
        owner.id,
        share.colleague_email,
        owner_name=owner.display_name,
        owner_email=owner.email,
        colleague_email=share.colleague_email,
    )
    mail.athlete_id = share.athlete_id
    enqueue_mail(db, mail)
