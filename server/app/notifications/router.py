"""The WebSocket. Its token arrives in the first message, because URLs end up in access logs."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.caller import Caller
from app.auth.tokens import authenticate_token
from app.context import AppContext, Context
from app.notifications.broadcaster import (
    Event,
    Subscription,
    get_account_topic,
    get_reviewer_topic,
)
from app.notifications.schemas import AccountChangedMessage, AuthenticateMessage, ReadyMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
REAUTHENTICATION_INTERVAL_SECONDS = 60.0
CLOSE_INVALID_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408

router = APIRouter()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    token = await receive_token(websocket)
    if token is None:
        return
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(cancel_on_disconnect, websocket, task_group.cancel_scope)
        with suppress(WebSocketDisconnect):
            try:
                await forward_events(websocket, context, token)
                await websocket.close(CLOSE_UNAUTHENTICATED)
            except OperationalError:
                await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        task_group.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str | None:
    """Return the token of the first message, or None once the socket is closed."""
    try:
        with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await websocket.receive()
        if frame["type"] == "websocket.receive":
            return AuthenticateMessage.model_validate_json(frame.get("text") or "").token
    except TimeoutError:
        await websocket.close(CLOSE_AUTHENTICATION_TIMEOUT)
    except ValidationError:
        await websocket.close(CLOSE_INVALID_MESSAGE)
    return None


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


def get_topics(caller: Caller) -> set[str]:
    topics = {get_account_topic(caller.account_id)}
    if caller.membership and caller.membership.can_review:
        topics.add(get_reviewer_topic(caller.membership.organization_id))
    return topics


async def wait_for_event(subscription: Subscription) -> Event | None:
    with anyio.move_on_after(REAUTHENTICATION_INTERVAL_SECONDS):
        return await subscription.events.get()
    return None


async def forward_events(websocket: WebSocket, context: AppContext, token: str) -> None:
    """Send events until `token` stops being valid.

    Permissions are read again before each event, so a revoked token or role receives nothing.
    """
    registry = context.broadcaster.registry
    subscription = Subscription()
    caller = await run_in_threadpool(authenticate_token, context, token)
    if caller is None:
        return
    try:
        registry.set_topics(subscription, get_topics(caller))
        await websocket.send_text(ReadyMessage().model_dump_json())
        while True:
            event = await wait_for_event(subscription)
            previous_caller = caller
            caller = await run_in_threadpool(authenticate_token, context, token)
            if caller is None:
                return
            registry.set_topics(subscription, get_topics(caller))
            if caller != previous_caller:
                await websocket.send_text(AccountChangedMessage().model_dump_json())
            # A published `accountChanged` only triggers the comparison above.
            if event is None or isinstance(event.message, AccountChangedMessage):
                continue
            if event.topics & subscription.topics:
                await websocket.send_text(event.message.model_dump_json())
    finally:
        registry.set_topics(subscription, set())
