"""Runs `python -m dev` as a child process."""

import json
import os
import subprocess
import sys
from contextlib import closing
from http.client import HTTPConnection

import pytest

from app.config import SERVER_DIRECTORY
from dev.database import create_temporary_database
from dev.processes import find_free_port, run_server
from tests.builders import User
from tests.helpers import assert_error, create_http_client, request_code, verify_code


@pytest.fixture(scope="module")
def port(server_url):
    port = find_free_port()
    with create_temporary_database(server_url, "test") as url, run_server(["dev"], url, port):
        yield port


@pytest.fixture
def client(port):
    with create_http_client(port) as client:
        yield client


def get_startup_error(database_url, port):
    variables = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "SERVER_HOST": "127.0.0.1",
        "SERVER_PORT": str(port),
    }
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        capture_output=True,
        text=True,
        timeout=90,
    )
    assert result.returncode == 1
    assert "Traceback" not in result.stderr
    return result.stderr


@pytest.mark.parametrize("role", ["member", "reviewer"])
def test_seeded_account_signs_in_with_its_mailed_code(client, role):
    email = f"{role}@example.com"
    request_code(client, email)
    code = client.get("/dev/mail", params={"recipient": email}).json()["code"]

    account = verify_code(client, email, code).json()["account"]

    assert (account["orgName"], account["role"]) == ("Northside Builders", role)


def test_dev_routes_create_an_organization_and_set_its_plan(client):
    created = client.post("/dev/organizations", json={"name": "Fresh Crew"}).json()
    client.put(f"/dev/organizations/{created['orgId']}/plan", json={"planStatus": "inactive"})

    account = User(client, created["reviewerToken"]).get("/me").json()

    assert (account["joinCode"], account["planStatus"]) == (created["joinCode"], "inactive")


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:8081", 200),
        ("http://127.0.0.1:4173", 200),
        ("http://localhost.example.com", 400),
    ],
)
def test_only_localhost_origins_pass_the_preflight(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PATCH",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert client.options("/me", headers=headers).status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("POST", "/submissions", "application/json"),
        ("PUT", "/org/logo", "multipart/form-data; boundary=x"),
    ],
)
@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_413_before_it_ends(port, method, path, content_type, is_chunked):
    chunk = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    chunk += b"0" * 1_200_000
    with closing(HTTPConnection("127.0.0.1", port, timeout=30)) as connection:
        connection.putrequest(method, path)
        connection.putheader("Content-Type", content_type)
        if is_chunked:
            connection.putheader("Transfer-Encoding", "chunked")
            connection.endheaders(b"%x\r\n%s\r\n" % (len(chunk), chunk))
        else:
            connection.putheader("Content-Length", 10**9)
            connection.endheaders()

        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "body_too_large")


def test_reset_starts_from_an_empty_database(server_url):
    port = find_free_port()
    with create_temporary_database(server_url, "test") as url, create_http_client(port) as client:
        with run_server(["dev"], url, port):
            token = client.post("/dev/organizations", json={}).json()["reviewerToken"]

        with run_server(["dev", "--reset"], url, port):
            assert_error(User(client, token).get("/me"), 401, "unauthenticated")


def test_unreachable_mysql_is_reported_with_its_fix(database_url):
    url = database_url.set(host="127.0.0.1", port=find_free_port())

    assert "Start MySQL" in get_startup_error(url, find_free_port())


def test_refused_login_is_reported_with_its_fix(database_url):
    url = database_url.set(username="jobsite_unknown", password="hunter2")

    message = get_startup_error(url, find_free_port())

    assert "CREATE USER" in message
    assert "hunter2" not in message


def test_occupied_port_is_reported_with_its_fix(database_url, port):
    assert "SERVER_PORT" in get_startup_error(database_url, port)
