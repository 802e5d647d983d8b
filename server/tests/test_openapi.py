import json

import pytest

from app.openapi import OPENAPI_PATH, render_openapi


@pytest.fixture(scope="module")
def document():
    return json.loads(render_openapi())


def test_committed_document_is_current(document):
    committed = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert committed == document, "openapi.json is stale: run `python -m app.openapi`"


def test_property_names_are_camel_case(document):
    schemas = document["components"]["schemas"].values()

    assert [
        name for schema in schemas for name in schema.get("properties", {}) if "_" in name
    ] == []


def test_every_error_response_uses_the_error_schema(document):
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for methods in document["paths"].values()
        for operation in methods.values()
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }

    assert references == {"#/components/schemas/ErrorResponse"}
