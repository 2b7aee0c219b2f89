"""Sliding-window rate limits. Each worker process counts on its own."""

import math
import time
from functools import cache
from threading import Lock
from typing import cast

from cachetools import TTLCache
from pyrate_limiter import Duration, InMemoryBucket, Rate, RateItem

from saltus.config import Settings, get_settings
from saltus.errors import RateLimitError

MAX_KEY_COUNT = 100_000


class RateLimiter:
    def __init__(self, limit: int, window: Duration) -> None:
        self._rate = Rate(limit, window)
        self._buckets: TTLCache[str, InMemoryBucket] = TTLCache(
            maxsize=MAX_KEY_COUNT, ttl=window.value / 1000
        )
        self._lock = Lock()

    def record_request(self, key: str) -> None:
        """Count one request for `key`, or raise `RateLimitError` when it is over the limit."""
        with self._lock:
            item = RateItem(key, timestamp=time.monotonic_ns() // 1_000_000)
            bucket = self._buckets[key] if key in self._buckets else InMemoryBucket([self._rate])
            bucket.leak(item.timestamp)
            if not bucket.put(item):
                wait_ms = cast(int, bucket.waiting(item))
                raise RateLimitError(max(1, math.ceil(wait_ms / 1000)))
            # The assignment restarts the TTL, so a bucket outlives its newest request's window.
            self._buckets[key] = bucket


class RateLimiters:
    def __init__(self, settings: Settings) -> None:
        self.client = RateLimiter(settings.rate_limit_client_per_minute, Duration.MINUTE)
        self.address = RateLimiter(settings.rate_limit_address_per_minute, Duration.MINUTE)
        self.code_mail = RateLimiter(settings.rate_limit_code_mails_per_hour, Duration.HOUR)
        self.invitation = RateLimiter(settings.rate_limit_invitations_per_hour, Duration.HOUR)
        self.report_mail = RateLimiter(settings.rate_limit_report_mails_per_hour, Duration.HOUR)


@cache
def get_rate_limiters() -> RateLimiters:
    return RateLimiters(get_settings())
