"""The production entry point: `uvicorn saltus.main:app`."""

from fastapi.middleware.cors import CORSMiddleware

from saltus.api import create_api
from saltus.config import get_settings
from saltus.logs import configure_logging
from saltus.middleware import BodyLimitMiddleware, UnhandledErrorMiddleware

settings = get_settings()
configure_logging(settings.log_level)

app = create_api()
app.add_middleware(BodyLimitMiddleware)
app.add_middleware(UnhandledErrorMiddleware)
app.add_middleware(
    CORSMiddleware,
    allow_origins=settings.cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
