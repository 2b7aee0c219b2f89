"""`WS /sync/live` tells an account's devices when to pull. It carries no records."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from saltus.auth.tokens import InvalidTokenError, authenticate_access_token
from saltus.database import OUTAGE_ERRORS
from saltus.live.listener import Listener
from saltus.schemas import ApiModel, Text

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 25
WS_4401_UNAUTHORIZED = 4401


class TokenMessage(ApiModel):
    token: Text


@router.websocket("/sync/live")
async def serve_live_connection(websocket: WebSocket) -> None:
    # A refused handshake looks like a network failure to the client, so accept and then close.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            await send_signals_until_disconnect(websocket, token)
        except InvalidTokenError:
            await websocket.close(WS_4401_UNAUTHORIZED)
        except OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


async def send_signals_until_disconnect(websocket: WebSocket, token: str) -> None:
    tasks = [
        asyncio.create_task(send_signals(websocket, token)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_signals(websocket: WebSocket, token: str) -> None:
    listener: Listener = websocket.state.listener
    account = await run_in_threadpool(authenticate_access_token, token)
    with listener.subscribe(account.id) as has_changes:
        await websocket.send_json({"type": "pull"})
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(has_changes.wait(), HEARTBEAT_SECONDS)
            signal = "pull" if has_changes.is_set() else "heartbeat"
            has_changes.clear()
            # The token can expire or be revoked while the connection is open.
            await run_in_threadpool(authenticate_access_token, token)
            await websocket.send_json({"type": signal})
