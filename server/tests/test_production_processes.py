"""Runs the production entry points as child processes on a real Redis."""

import json
from dataclasses import replace

import pytest
from websockets.sync.client import connect

from dev.processes import find_free_port, run_module, run_server, wait_until
from dev.seed import TOKEN_SECRET
from tests.helpers import create_http_client, extract_code, request_code, verify_code

pytestmark = pytest.mark.redis

WORKER_ARGUMENTS = ["celery", "-A", "app.worker", "worker", "--concurrency=1"]


@pytest.fixture
def variables(redis_settings, smtp_settings, tmp_path):
    return {
        "REDIS_URL": str(redis_settings.redis_url),
        "REDIS_KEY_PREFIX": redis_settings.redis_key_prefix,
        "SMTP_HOST": smtp_settings.smtp_host,
        "SMTP_PORT": str(smtp_settings.smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "hours@example.com",
        "TOKEN_SECRET": TOKEN_SECRET,
        "UPLOAD_DIRECTORY": str(tmp_path),
        "WORKER_COUNT": "1",
    }


def receive_message(websocket):
    return json.loads(websocket.recv(timeout=30))


def test_event_reaches_a_websocket_on_another_instance(member, reviewer, database_url, variables):
    http_port, websocket_port = find_free_port(), find_free_port()
    with (
        run_server(["app"], database_url, websocket_port, **variables),
        run_server(["app"], database_url, http_port, **variables),
        connect(f"ws://127.0.0.1:{websocket_port}/ws", proxy=None) as websocket,
        create_http_client(http_port) as client,
    ):
        websocket.send(json.dumps({"type": "authenticate", "token": reviewer.token}))
        assert receive_message(websocket) == {"type": "ready"}

        submission = replace(member, client=client).submit_week()

        assert receive_message(websocket)["submissionId"] == submission["id"]


class TestWorkerProcess:
    @pytest.fixture
    def client(self, session_factory, database_url, variables):
        port = find_free_port()
        with (
            run_module(WORKER_ARGUMENTS, database_url, **variables),
            run_server(["app"], database_url, port, **variables),
            create_http_client(port) as client,
        ):
            yield client

    def test_delivers_a_sign_in_code(self, client, smtp_inbox):
        request_code(client, "alex@example.com")

        wait_until(lambda: smtp_inbox.messages)

        code = extract_code(smtp_inbox.messages[0].get_content())
        assert verify_code(client, "alex@example.com", code).status_code == 200

    def test_delivers_a_decision_email(self, member, reviewer, smtp_inbox):
        reviewer.approve_submission(member.submit_week())

        wait_until(lambda: smtp_inbox.messages)

        assert smtp_inbox.recipients == [member.email]
