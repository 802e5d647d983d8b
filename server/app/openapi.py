"""Writes openapi.json, from which the app's client types are generated."""

import json
from typing import Any

from pydantic import TypeAdapter

from app.config import SERVER_DIRECTORY
from app.main import create_api
from app.notifications.schemas import AuthenticateMessage, ServerMessage

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
MESSAGE_ADAPTERS: dict[str, TypeAdapter[Any]] = {
    "AuthenticateMessage": TypeAdapter(AuthenticateMessage),
    "ServerMessage": TypeAdapter(ServerMessage),
}


def render_openapi() -> str:
    document = create_api().openapi()
    schemas = document["components"]["schemas"]
    # OpenAPI cannot describe a WebSocket route, so its messages are added as plain schemas.
    for name, adapter in MESSAGE_ADAPTERS.items():
        schema = adapter.json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        for definition_name, definition in schema.pop("$defs", {}).items():
            schemas.setdefault(definition_name, definition)
        schemas[name] = schema
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
