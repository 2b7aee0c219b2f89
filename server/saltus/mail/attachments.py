"""The PDFs of queued mail, one file for each mail id."""

import asyncio
import os
import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

import aiofiles

from saltus.config import get_settings

UUID_GLOB = "????????-????-????-????-????????????"


def get_attachment_path(mail_id: str) -> Path:
    return get_settings().attachment_directory / f"{mail_id}.pdf"


async def write_attachment(mail_id: str, content: bytes) -> None:
    path = get_attachment_path(mail_id)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


def delete_attachment(mail_id: str) -> None:
    get_attachment_path(mail_id).unlink(missing_ok=True)


def delete_attachments_older_than(age: timedelta) -> None:
    cutoff_seconds = time.time() - age.total_seconds()
    for path in get_settings().attachment_directory.glob(f"{UUID_GLOB}.pdf"):
        # Another worker can delete the file first.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_seconds:
                path.unlink()
