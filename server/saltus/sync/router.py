"""The endpoints open their session and load the account themselves.

As dependencies, these would add three thread switches and a transaction to each request.
"""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response
from pydantic_core import to_json

from saltus.auth.dependencies import AccessTokenClaims
from saltus.auth.tokens import get_token_account
from saltus.database import open_session
from saltus.errors import describe_errors
from saltus.mail.delivery import deliver_queued_mail
from saltus.mail.outbox import get_queued_mail_ids
from saltus.schemas import Timestamp
from saltus.sync import pull, push
from saltus.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 5000


@router.post("/push", response_model=PushResponse, responses=describe_errors(403, 409))
def push_changes(
    body: PushRequest, claims: AccessTokenClaims, background_tasks: BackgroundTasks
) -> Response:
    """Applies every change or none. A 403 or 422 names the refused changes in `rejections`."""
    with open_session() as db, db.begin():
        response = push.push_changes(db, claims, body)
        background_tasks.add_task(deliver_queued_mail, get_queued_mail_ids(db))
    return Response(to_json(response), media_type="application/json")


@router.get("", response_model=PullResponse)
def pull_changes(
    claims: AccessTokenClaims,
    since: Annotated[Timestamp | None, Query(description="The previous `nextSince`.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """A page exceeds `limit` when that is needed to keep records of equal time together."""
    with open_session() as db, db.begin():
        account = get_token_account(db, claims)
        page = pull.pull_page(db, account.id, since, limit)
    return Response(page, media_type="application/json")
