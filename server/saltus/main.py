"""The production entry point: `uvicorn saltus.main:app`."""

import gc

from fastapi.middleware.cors import CORSMiddleware

from saltus.api import create_api
from saltus.config import get_settings
from saltus.logs import configure_logging
from saltus.middleware import BodyLimitMiddleware, NoStoreMiddleware, UnhandledErrorMiddleware

GC_ALLOCATION_THRESHOLD = 50_000

settings = get_settings()
configure_logging(settings.log_level)

app = create_api()
app.add_middleware(BodyLimitMiddleware)
app.add_middleware(UnhandledErrorMiddleware)
app.add_middleware(NoStoreMiddleware)
app.add_middleware(
    CORSMiddleware,
    allow_origins=settings.cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)

# A push allocates thousands of short-lived objects. With the default settings, each would trigger
# several collections, some of which traverse every imported module.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
