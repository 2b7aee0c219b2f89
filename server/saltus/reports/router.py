from typing import Annotated

from fastapi import APIRouter, Form, status

from saltus.auth.dependencies import CurrentAccount
from saltus.database import DatabaseSession
from saltus.errors import describe_errors
from saltus.mail.dependencies import MailDelivery
from saltus.reports import service
from saltus.reports.schemas import ReportMailForm, ReportMailResponse
from saltus.schemas import Id

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post(
    "/{report_id}/email",
    status_code=status.HTTP_202_ACCEPTED,
    dependencies=[MailDelivery],
    responses=describe_errors(401, 403, 404, 429),
)
def email_report(
    report_id: Id,
    form: Annotated[ReportMailForm, Form(media_type="multipart/form-data")],
    db: DatabaseSession,
    account: CurrentAccount,
) -> ReportMailResponse:
    with db.begin():
        mail_id = service.enqueue_report_mail(db, account, report_id, form)
    return ReportMailResponse(mail_id=mail_id)
