from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

import httpx2

from dev.processes import find_free_port, run_server, wait_until
from tests.builders import build_submission
from tests.helpers import create_http_client

MEMBER_COUNT = 8
SUBMISSIONS_PER_MEMBER = 40
KILL_THRESHOLDS = [30, 120]


def submit_with_retries(user, bodies, acknowledged_ids):
    """Send each body until it is acknowledged, and never afterwards."""

    def try_submission(body):
        try:
            response = user.post("/submissions", body)
        except httpx2.TransportError:
            return False
        assert response.status_code in (200, 201), response.text
        return True

    for body in bodies:
        wait_until(partial(try_submission, body))
        acknowledged_ids.append(body["id"])


def test_acknowledged_submissions_are_stored_once_across_kills(builder, organization, database_url):
    port = find_free_port()
    workloads = [
        (
            builder.create_user(organization),
            list(map(build_submission, range(SUBMISSIONS_PER_MEMBER))),
        )
        for _ in range(MEMBER_COUNT)
    ]
    acknowledged_ids = []

    with create_http_client(port) as client, ThreadPoolExecutor(MEMBER_COUNT) as executor:
        futures = [
            executor.submit(
                submit_with_retries, replace(user, client=client), bodies, acknowledged_ids
            )
            for user, bodies in workloads
        ]
        for threshold in KILL_THRESHOLDS:
            with run_server(["dev"], database_url, port) as process:
                wait_until(lambda threshold=threshold: len(acknowledged_ids) >= threshold)
                process.kill()
            assert len(acknowledged_ids) < MEMBER_COUNT * SUBMISSIONS_PER_MEMBER
        with run_server(["dev"], database_url, port):
            for future in futures:
                future.result()

    for user, bodies in workloads:
        stored = reversed(user.list_items("/submissions"))
        assert [{key: item[key] for key in bodies[0]} for item in stored] == bodies
