import email
import email.policy
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from threading import Barrier

import httpx2
from sqlalchemy import func, select

from app.clock import get_utc_now
from app.database import create_database_engine, create_session_factory
from dev.processes import find_free_port


class FakeClock:
    def __init__(self):
        self.now = get_utc_now()

    def get_now(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class SmtpInbox:
    """An aiosmtpd handler that refuses the next `failure_count` messages and stores the rest."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


def assert_error(response, status_code, code):
    assert (response.status_code, response.json().get("code")) == (status_code, code)
    assert response.json()["message"]


def run_concurrently(*functions):
    """Release one thread for each function at the same instant, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def get_ids(items):
    return [item["id"] for item in items]


def count_rows(session_factory, model):
    with session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))


def extract_code(text):
    return re.search(r"\d{6}", text)[0]


def request_code(client, address, **fields):
    return client.post("/auth/request-code", json={"email": address, **fields})


def obtain_code(client, mailer, address):
    assert request_code(client, address).status_code == 204
    return extract_code(mailer.last_emails[address.strip().lower()].body)


def verify_code(client, address, code, **fields):
    return client.post("/auth/verify", json={"email": address, "code": code, **fields})


def sign_in(client, mailer, address, **fields):
    response = verify_code(client, address, obtain_code(client, mailer, address), **fields)
    assert response.status_code == 200
    return response.json()


def disconnect_database(app):
    engine = create_database_engine(f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/jobsite")
    app.state.context = replace(app.state.context, session_factory=create_session_factory(engine))


def create_http_client(port):
    return httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False)
