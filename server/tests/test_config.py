import pytest

from app.config import ApiSettings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql://jobsite:p%40ss@db.example.com/jobsite",
    "REDIS_URL": "redis://redis.example.com/0",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_SENDER": "Jobsite Timesheet <hours@example.com>",
    "TOKEN_SECRET": "x" * 32,
    "UPLOAD_DIRECTORY": "uploads",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    monkeypatch.setitem(ApiSettings.model_config, "env_file", None)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_process(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ApiSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", "hunter2"),
        ("DATABASE_URL", "hunter2"),
        ("DATABASE_URL", "postgresql://jobsite:hunter2@db.example.com/jobsite"),
        ("DATABASE_URL", "mysql://jobsite:hunter2@db.example.com"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings(ApiSettings)

    assert "hunter2" not in str(error.value)


def test_database_url_gets_the_pymysql_driver():
    expected = "mysql+pymysql://jobsite:p%40ss@db.example.com/jobsite"

    assert load_settings(ApiSettings).database_url == expected


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 192.0.2.0/24,")

    networks = load_settings(ApiSettings).trusted_proxies

    assert list(map(str, networks)) == ["127.0.0.1/32", "192.0.2.0/24"]
