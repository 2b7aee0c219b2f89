from fastapi import BackgroundTasks, Depends

from saltus.database import DatabaseSession
from saltus.mail.delivery import deliver_queued_mail
from saltus.mail.outbox import get_queued_mail_ids


async def schedule_delivery(db: DatabaseSession, background_tasks: BackgroundTasks) -> None:
    """After the response, make the first attempt at the mail that the endpoint has queued."""
    background_tasks.add_task(deliver_queued_mail, get_queued_mail_ids(db))


MailDelivery = Depends(schedule_delivery)
