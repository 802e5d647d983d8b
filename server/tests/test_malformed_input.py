import json
from base64 import urlsafe_b64encode

import pytest

from app.errors import ErrorResponse
from tests.helpers import assert_error
from tests.routes import ALL_ROUTES, SUBMISSION_ID, call_route

JSON_HEADERS = {"Content-Type": "application/json"}
JSON_ROUTES = [route for route, options in ALL_ROUTES.items() if "json" in options]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b"\xff\xfe\xfd", b"[" * 20_000, b"9" * 5000]
UNUSUAL_STRINGS = ["", " ", "\x00", "👷", "%s'\"\\", "x" * 5000, "0000-00-00", "9999-12-31", "-1"]
UNUSUAL_VALUES = [
    *UNUSUAL_STRINGS,
    *("\ud800", "\ud800@example.com", "a@example.com\r\nBcc: b@example.com"),
    *(None, True, -1, 10**30, 1.5, float("nan"), float("inf")),
    *([], [None], ["\ud800"], [{}], [{"date": 10**30, "minutes": []}], {"\ud800": 1}),
]
UNUSUAL_CURSOR_KEYS = [
    None,
    SUBMISSION_ID,
    [SUBMISSION_ID, "0001-01-01"],
    ["9999-12-31", 10**80],
    ["0001-01-01T00:00:00+23:00", 1],
    ["9999-12-31T23:59:59-23:00", 1],
    ["2027-01-04T00:00:00Z", -(10**80)],
]


def list_fields(location):
    return [
        (route, field)
        for route, options in ALL_ROUTES.items()
        for field in options.get(location, {})
    ]


def encode_base64(text):
    return urlsafe_b64encode(text.encode()).decode()


def assert_no_server_error(response):
    assert response.status_code < 500, (response.request.url, response.request.content[:200])
    if response.is_error:
        ErrorResponse.model_validate(response.json())


@pytest.mark.parametrize("route", JSON_ROUTES)
def test_malformed_json_is_an_invalid_request(reviewer, route):
    for content in MALFORMED_BODIES:
        response = call_route(reviewer, route, json=None, content=content, headers=JSON_HEADERS)

        assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize(("route", "field"), list_fields("json"))
def test_body_field_never_causes_a_server_error(member, reviewer, route, field):
    for index, value in enumerate(UNUSUAL_VALUES):
        submission_id = member.submit_week(index)["id"] if field == "comment" else SUBMISSION_ID
        content = json.dumps(ALL_ROUTES[route]["json"] | {field: value})

        assert_no_server_error(
            call_route(
                reviewer, route, submission_id, json=None, content=content, headers=JSON_HEADERS
            )
        )


@pytest.mark.parametrize(("route", "field"), list_fields("params"))
def test_query_parameter_never_causes_a_server_error(reviewer, route, field):
    cursors = [encode_base64(json.dumps(key)) for key in UNUSUAL_CURSOR_KEYS]
    for value in UNUSUAL_STRINGS + cursors:
        params = ALL_ROUTES[route]["params"] | {field: value}

        assert_no_server_error(call_route(reviewer, route, params=params))


@pytest.mark.parametrize("route", [route for route in ALL_ROUTES if "{id}" in route])
def test_malformed_path_id_is_an_invalid_request(reviewer, route):
    assert_error(call_route(reviewer, route, "%00%ff"), 422, "invalid_request")


@pytest.mark.parametrize(
    "token_header",
    [
        "[]",
        "{}",
        '{"alg": "none"}',
        '{"alg": ["HS256"]}',
        '{"alg": {"name": 1}}',
        pytest.param("[" * 6000, id="deeply nested"),
    ],
)
def test_token_with_a_malformed_header_is_unauthenticated(member, token_header):
    _, claims, signature = member.token.split(".")
    member.token = f"{encode_base64(token_header)}.{claims}.{signature}"

    assert_error(member.get("/me"), 401, "unauthenticated")


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Basic YTpi", b"Bearer \xff.\xfe.\xfd"])
def test_malformed_authorization_header_is_unauthenticated(client, header):
    assert_error(client.get("/me", headers={"Authorization": header}), 401, "unauthenticated")


@pytest.mark.parametrize(
    "content_type", ["multipart/form-data", "multipart/form-data; boundary=x", "image/png"]
)
def test_malformed_multipart_body_is_an_invalid_request(reviewer, content_type):
    response = reviewer.request(
        "PUT", "/org/logo", content=b"--x\r\n\xff", headers={"Content-Type": content_type}
    )

    assert_error(response, 422, "invalid_request")
