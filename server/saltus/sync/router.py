from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from saltus.auth.dependencies import CurrentAccount
from saltus.database import DatabaseSession
from saltus.errors import describe_errors
from saltus.mail.dependencies import MailDelivery
from saltus.schemas import Timestamp
from saltus.sync import pull, push
from saltus.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 5000


@router.post(
    "/push",
    response_model=PushResponse,
    dependencies=[MailDelivery],
    responses=describe_errors(403, 409),
)
def push_changes(body: PushRequest, db: DatabaseSession, account: CurrentAccount) -> Response:
    """Applies every change or none. A 403 or 422 names the refused changes in `rejections`."""
    with db.begin():
        response = push.push_changes(db, account, body)
    return Response(to_json(response), media_type="application/json")


@router.get("", response_model=PullResponse)
def pull_changes(
    db: DatabaseSession,
    account: CurrentAccount,
    since: Annotated[Timestamp | None, Query(description="The previous `nextSince`.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """A page exceeds `limit` when that is needed to keep records of equal time together."""
    with db.begin():
        page = pull.pull_page(db, account.id, since, limit)
    return Response(page, media_type="application/json")
