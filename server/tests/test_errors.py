from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from app.error_messages import ERROR_MESSAGES
from app.errors import HTTP_STATUSES, ErrorCode
from app.language import Language
from tests.builders import build_submission
from tests.helpers import assert_error, disconnect_database


@pytest.mark.parametrize("language", Language)
def test_every_code_has_a_status_and_a_message(language):
    assert set(ERROR_MESSAGES[language]) == set(HTTP_STATUSES) == set(ErrorCode)


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [
        ("es-MX,en;q=0.8", "Vuelve a iniciar sesión para continuar."),
        ("en-US,es;q=0.8", "Sign in again to continue."),
        ("fr", "Sign in again to continue."),
    ],
)
def test_message_follows_accept_language(client, header, expected_message):
    response = client.get("/me", headers={"Accept-Language": header})

    assert response.json()["message"] == expected_message


def test_validation_detail_names_the_cause(member):
    response = member.post("/submissions", build_submission(totalMinutes=1))

    assert "totalMinutes is 1 but days sum to 945" in response.json()["detail"]


def test_unknown_path_has_an_error_code(client):
    assert_error(client.get("/dev/mail"), 404, "not_found")


def test_unsupported_method_has_an_error_code(client):
    assert_error(client.put("/health"), 405, "method_not_allowed")


def test_oversized_json_has_an_error_code(member):
    response = member.post("/submissions", build_submission(padding="x" * 65536))

    assert_error(response, 413, "body_too_large")


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_is_service_unavailable(app, member, path):
    disconnect_database(app)

    assert_error(member.get(path), 503, "service_unavailable")


def test_unexpected_exception_reveals_no_detail(app, context):
    app.state.context = replace(context, session_factory=None)

    response = TestClient(app, raise_server_exceptions=False).get("/health")

    assert_error(response, 500, "internal_error")
    assert response.json()["detail"] is None


def test_no_browser_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
