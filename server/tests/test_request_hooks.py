import json
from io import BytesIO

import pytest

from kwispel.config import MAX_JSON_BODY_BYTES
from kwispel.extensions import db
from tests.support.places import build_place_body, create_place


@pytest.mark.parametrize("url", ["/health", "/unknown", "/privacy"])
def test_response_has_security_headers(guest_client, url):
    headers = guest_client.get(url).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_json_is_not_cached(guest_client):
    assert guest_client.get("/places?bbox=5,52,6,53").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/places/{id}/confirm", "application/json"),
        ("/places/{id}/photos", "multipart/form-data; boundary=b"),
    ],
)
def test_no_database_connection_is_held_while_the_body_arrives(member_client, path, content_type):
    url, pool = path.format(id=create_place().id), db.engine.pool
    connection_counts = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(pool.checkedout())
            return super().readinto(buffer)

    member_client.post(url, input_stream=ObservedBody(b"{}"), content_type=content_type)

    assert connection_counts == {0}


def test_large_json_body_is_refused_unread(member_client):
    body = BytesIO(json.dumps({"title": "a" * MAX_JSON_BODY_BYTES}).encode())

    response = member_client.post("/places", input_stream=body, content_type="application/json")

    assert (response.status_code, body.tell()) == (413, 0)


def post_chunked(client, path, body):
    """Send `body` without a Content-Length, as gunicorn passes on a chunked request."""
    return client.post(
        path,
        json=body,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )


def test_large_chunked_json_body_is_refused(member_client):
    response = post_chunked(member_client, "/places", {"title": "a" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_small_chunked_json_body_is_accepted(member_client):
    assert post_chunked(member_client, "/places", build_place_body()).status_code == 201


@pytest.mark.parametrize(
    "body", ["[" * 60_000, "{", b"\xff\xfe", "[1]", '{"point": {"lat": NaN}}'], ids=range(5)
)
def test_malformed_json_is_a_client_error(member_client, body):
    response = member_client.post("/places", data=body, content_type="application/json")

    assert response.json["code"] in ("bad_request", "validation_failed")
