from sqlalchemy.orm import Session

from saltus.errors import ForbiddenError, NotFoundError
from saltus.sync.models import Content, Record
from saltus.sync.records import RecordType


def get_owned_content(
    db: Session, owner_id: str, record_type: RecordType, record_id: str
) -> Content:
    record = db.get(Record, (record_id, record_type))
    if record and record.owner_id != owner_id:
        raise ForbiddenError("forbidden", f"The {record_type} belongs to another account.")
    if record is None or record.content is None:
        raise NotFoundError(f"No {record_type} has the id {record_id}.")
    return record.content
