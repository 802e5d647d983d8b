from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Stops reading a request body once its declared or received size exceeds the limit.

    FastAPI's `max_body_size` answers in plain text, without the error code that clients expect.
    """

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.limits_by_path.get(scope["path"], MAX_BODY_BYTES)
        # The HTTP server has already rejected a Content-Length that is not a number.
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"body: exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
