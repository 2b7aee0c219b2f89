from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from saltus.database import DatabaseSession
from saltus.schemas import ApiModel
from saltus.sync.models import SyncClock

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(db: DatabaseSession) -> HealthResponse:
    """Succeeds when the database is reachable and has the schema."""
    with db.begin():
        db.execute(select(SyncClock.epoch)).one()
    return HealthResponse(status="ok")
