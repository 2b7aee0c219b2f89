import re

from anyio import from_thread
from fastapi import UploadFile
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from saltus.auth.models import Account
from saltus.errors import ForbiddenError, InvalidRequestError, TooLargeError
from saltus.mail.attachments import write_attachment
from saltus.mail.models import OutboxMail
from saltus.mail.outbox import collapse_whitespace, compose_mail, enqueue_mail
from saltus.rate_limits import get_rate_limiters
from saltus.reports.models import ReportMailRequest
from saltus.reports.schemas import ReportMailForm
from saltus.sync.ownership import get_owned_content

MAX_PDF_MB = 5
MAX_FILE_STEM_LENGTH = 150


def read_pdf(file: UploadFile) -> bytes:
    content = file.file.read()
    if len(content) > MAX_PDF_MB * 1024 * 1024:
        raise TooLargeError(f"file exceeds the limit of {MAX_PDF_MB} MB.")
    if not content.startswith(b"%PDF-"):
        raise InvalidRequestError("file is not a PDF.")
    return content


def build_attachment_name(file_name: str) -> str:
    """Return a name that is valid on every file system and always ends in ".pdf"."""
    stem = re.sub(r'[<>:"/\\|?*]|\.pdf$', " ", file_name, flags=re.IGNORECASE)
    return f"{collapse_whitespace(stem)[:MAX_FILE_STEM_LENGTH].strip('. ') or 'report'}.pdf"


def compose_report_mail(
    db: Session, account: Account, report_id: str, form: ReportMailForm
) -> OutboxMail:
    athlete_id = get_owned_content(db, account.id, "report", report_id)["athleteId"]
    mail = compose_mail(
        "report",
        account.id,
        form.recipient,
        athlete_name=get_owned_content(db, account.id, "athlete", athlete_id)["name"],
        assessor_name=account.display_name,
        assessor_email=account.email,
    )
    mail.athlete_id = athlete_id
    mail.session_id = report_id
    mail.reply_to = account.email
    mail.attachment_name = build_attachment_name(form.file_name or form.file.filename or "")
    return mail


def enqueue_report_mail(db: Session, account: Account, report_id: str, form: ReportMailForm) -> str:
    """Queue the mail once for each idempotency key, and return its id."""
    if request := db.get(ReportMailRequest, (account.id, form.idempotency_key)):
        return request.mail_id
    mail = compose_report_mail(db, account, report_id, form)
    if not account.email_verified:
        raise ForbiddenError("email_not_verified", "The account's address is not verified.")
    pdf = read_pdf(form.file)
    get_rate_limiters().report_mail.record_request(account.id)

    # A concurrent request with the same key waits here, and then receives the first one's id.
    mail_id = db.execute(
        insert(ReportMailRequest)
        .values(account_id=account.id, idempotency_key=form.idempotency_key, mail_id=mail.id)
        .on_conflict_do_update(
            index_elements=["account_id", "idempotency_key"],
            set_={"mail_id": ReportMailRequest.mail_id},
        )
        .returning(ReportMailRequest.mail_id)
    ).scalar_one()
    if mail_id == mail.id:
        from_thread.run(write_attachment, mail.id, pdf)
        enqueue_mail(db, mail)
    return mail_id
