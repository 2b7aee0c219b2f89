import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from saltus.database import CONNECT_TIMEOUT_SECONDS, get_database_url
from saltus.live.notifications import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Listener:
    """Passes PostgreSQL's notifications on to the WebSocket connections of this worker."""

    def __init__(self) -> None:
        self._events_by_account: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account has something to pull."""
        event = asyncio.Event()
        events = self._events_by_account.setdefault(account_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account[account_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection lost: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        url = get_database_url().set(drivername="postgresql").render_as_string(hide_password=False)
        async with await psycopg.AsyncConnection.connect(
            url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications are lost while there is no connection.
            for account_id in self._events_by_account:
                self._set_events(account_id)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, account_id: str) -> None:
        for event in self._events_by_account.get(account_id, ()):
            event.set()
