"""Assembles the routes. Needs no settings, so that the OpenAPI file can be written anywhere."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from saltus.auth.router import router as auth_router
from saltus.database import get_engine
from saltus.error_handlers import add_error_handlers
from saltus.errors import describe_errors
from saltus.health.router import router as health_router
from saltus.live.listener import Listener
from saltus.live.router import router as live_router
from saltus.mail.delivery import retry_mail_forever
from saltus.reports.router import router as reports_router
from saltus.shares.router import router as shares_router
from saltus.sync.router import router as sync_router


@asynccontextmanager
async def run_background_tasks(_app: FastAPI) -> AsyncIterator[dict[str, Listener]]:
    listener = Listener()
    tasks = [
        asyncio.create_task(listener.listen_forever()),
        asyncio.create_task(retry_mail_forever()),
    ]
    yield {"listener": listener}
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    get_engine().dispose()


def create_api() -> FastAPI:
    app = FastAPI(
        title="Saltus",
        version="1.0.0",
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(413, 422, 503),
    )
    add_error_handlers(app)
    app.include_router(sync_router)
    app.include_router(live_router)
    app.include_router(auth_router)
    app.include_router(shares_router)
    app.include_router(reports_router)
    app.include_router(health_router)
    return app
