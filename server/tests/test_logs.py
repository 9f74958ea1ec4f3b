import logging
from io import StringIO

import pytest

from kwispel import health
from kwispel.logs import LOG_FORMAT, RedactingFormatter
from tests.support.users import create_user


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "kwispel")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_line_has_the_request_id_the_route_and_the_status(guest_client, log):
    response = guest_client.get("/health")

    assert (
        f"[{response.headers['X-Request-ID']}] kwispel.requests: GET /health 200" in log.getvalue()
    )


def test_request_id_of_a_proxy_is_kept(guest_client):
    response = guest_client.get("/health", headers={"X-Request-ID": "proxy-1"})

    assert response.headers["X-Request-ID"] == "proxy-1"


def test_malformed_request_id_is_replaced(guest_client):
    response = guest_client.get("/health", headers={"X-Request-ID": "] forged line"})

    assert response.headers["X-Request-ID"].isalnum()


@pytest.mark.parametrize("url", ["/places/nearby?lat=52.16849&lon=5", "/tiles/15/16849/10811.png"])
def test_position_stays_out_of_the_log(guest_client, log, url):
    guest_client.get(url)

    assert "200" in log.getvalue()
    assert ".16849" not in log.getvalue()
    assert "/16849" not in log.getvalue()


def test_database_error_is_logged_without_its_row(guest_client, log, monkeypatch):
    monkeypatch.setattr(health, "select", lambda _value: create_user(display_name="Sanne" * 7))

    assert guest_client.get("/health").status_code == 500
    assert "psycopg.errors.CheckViolation" in log.getvalue()
    assert "SanneSanne" not in log.getvalue()


def test_message_of_a_library_is_redacted(log):
    logging.getLogger("library").warning("GET /places?lat=52 from ip=192.0.2.1 by a@example.com")

    assert log.getvalue().endswith("GET /places<redacted> from <redacted> by <redacted>\n")
