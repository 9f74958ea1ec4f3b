import pytest
from sqlalchemy import select, update

from kwispel import create_app
from kwispel.auth.throttles import CLIENT_LIMIT, get_client_network
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.rate_limits import RateLimitCounter
from tests.auth.helpers import (
    EMAIL,
    create_user_with_password,
    get_wrong_code,
    post_concurrently,
    request_link,
    request_registration,
    sign_in_with_password,
    verify_code,
    verify_link,
)
from tests.support.users import IsolatedClient

CLIENT_ADDRESS = "203.0.113.7"


def get_exceeded_limit(response):
    """Return the name of the limit, and the approximate minutes until its window ends."""
    assert response.status_code == 429
    retry_after_minutes = int(response.headers["Retry-After"]) / 60
    return response.json["details"]["limit"], pytest.approx(retry_after_minutes, abs=3)


def send_wrong_codes(mailbox, count):
    challenge = request_link()
    for _ in range(count):
        verify_code(challenge, get_wrong_code(mailbox.get_last_mail().code))
    return challenge


def charge_client_requests(address, count):
    for _ in range(count):
        CLIENT_LIMIT.charge(address)
    db.session.commit()


def create_worker_client(settings, **changes):
    """Return a client of another app instance, which shares only the database."""
    app = create_app(settings.model_copy(update=changes))
    return IsolatedClient(app, app.response_class)


def test_sixth_mail_in_an_hour_is_refused(mailbox):
    for _ in range(4):
        request_link()
    request_registration(email=EMAIL.upper())

    assert get_exceeded_limit(request_link()) == ("mails", 60)
    assert len(mailbox.messages) == 5


def test_mail_limit_is_exact_under_concurrency(mailbox):
    assert post_concurrently("/auth/email", [{"email": EMAIL}] * 8) == {202: 5, 429: 3}


def test_mail_limit_holds_across_workers(settings):
    for _ in range(5):
        request_link()

    response = create_worker_client(settings).post("/auth/email", json={"email": EMAIL})

    assert get_exceeded_limit(response) == ("mails", 60)


def test_right_password_is_refused_after_ten_wrong_ones():
    create_user_with_password()
    for _ in range(10):
        sign_in_with_password("wrong password")

    assert get_exceeded_limit(sign_in_with_password()) == ("wrong_passwords", 15)


def test_right_passwords_are_not_counted():
    create_user_with_password()

    assert {sign_in_with_password().status_code for _ in range(11)} == {200}


def test_password_limit_is_exact_under_concurrency_for_an_unknown_address():
    body = {"email": EMAIL, "password": "wrong password"}

    assert post_concurrently("/auth/password", [body] * 12) == {401: 10, 429: 2}


def test_password_limit_ends_with_its_window():
    create_user_with_password()
    for _ in range(10):
        sign_in_with_password("wrong password")

    db.session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))
    db.session.commit()

    assert sign_in_with_password().status_code == 200


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_has_five_tries(mailbox, wrong_code_count, expected_status):
    challenge = send_wrong_codes(mailbox, wrong_code_count)

    assert verify_code(challenge, mailbox.get_last_mail().code).status_code == expected_status


def test_codes_are_refused_after_ten_wrong_ones_in_a_day(mailbox):
    send_wrong_codes(mailbox, 5)
    send_wrong_codes(mailbox, 5)

    response = verify_code(request_link(), mailbox.get_last_mail().code)

    assert get_exceeded_limit(response) == ("wrong_codes", 24 * 60)


def test_right_codes_are_not_counted(mailbox):
    challenges = [send_wrong_codes(mailbox, count) for count in (4, 4, 1)]

    responses = map(verify_code, challenges, [mail.code for mail in mailbox.messages])

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_link_still_works_after_ten_wrong_codes(mailbox):
    send_wrong_codes(mailbox, 5)
    send_wrong_codes(mailbox, 5)
    request_link()

    assert verify_link(mailbox.get_last_mail().link_token).status_code == 200


def test_code_limit_is_exact_under_concurrency(mailbox):
    bodies = [
        request_link().json | {"code": get_wrong_code(mailbox.get_last_mail().code)}
        for _ in range(3)
    ]

    assert post_concurrently("/auth/verify", bodies * 4) == {401: 10, 429: 2}


def test_request_101_from_one_address_is_refused():
    charge_client_requests("127.0.0.1", 99)

    assert verify_link("unknown").status_code == 401
    assert get_exceeded_limit(verify_link("unknown")) == ("auth_requests", 10)


def test_sign_out_is_never_throttled(member_client):
    charge_client_requests("127.0.0.1", 100)

    assert member_client.delete("/auth/session").status_code == 204


@pytest.mark.parametrize(
    ("hop_count", "forwarded_for", "expected_status"),
    [
        (0, CLIENT_ADDRESS, 401),
        (1, CLIENT_ADDRESS, 429),
        (1, f"198.51.100.1, {CLIENT_ADDRESS}", 429),
        (1, f"{CLIENT_ADDRESS}, 198.51.100.1", 401),
        (2, f"{CLIENT_ADDRESS}, 198.51.100.1", 429),
    ],
)
def test_client_address_comes_from_the_trusted_hops(
    settings, hop_count, forwarded_for, expected_status
):
    charge_client_requests(CLIENT_ADDRESS, 100)
    client = create_worker_client(settings, trusted_proxy_hops=hop_count)

    response = client.post(
        "/auth/verify", json={"token": "unknown"}, headers={"X-Forwarded-For": forwarded_for}
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        (CLIENT_ADDRESS, CLIENT_ADDRESS),
        (f"::ffff:{CLIENT_ADDRESS}", CLIENT_ADDRESS),
        ("2001:db8:1:2:a:b:c:d", "2001:db8:1:2::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_network_groups_one_subscriber(remote_address, expected):
    assert get_client_network(remote_address) == expected


def test_counters_hold_no_address():
    request_link()

    assert EMAIL.encode() not in b"".join(db.session.scalars(select(RateLimitCounter.key_hash)))
