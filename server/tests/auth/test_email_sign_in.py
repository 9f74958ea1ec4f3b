from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select, update

from kwispel.auth.models import EmailChallenge, User
from kwispel.auth.schemas import normalize_email
from kwispel.extensions import db
from tests.auth.helpers import (
    EMAIL,
    count_rows,
    get_error,
    get_wrong_code,
    post_as_guest,
    post_concurrently,
    request_link,
    verify_code,
    verify_link,
)
from tests.support.users import create_user


def age_challenges(minutes):
    expires_at = EmailChallenge.expires_at - timedelta(minutes=minutes)
    db.session.execute(update(EmailChallenge).values(expires_at=expires_at))
    db.session.commit()


def test_link_creates_an_account_without_a_display_name(mailbox):
    request_link(language="en")

    user = verify_link(mailbox.get_last_mail().link_token).json["user"]

    assert (user["email"], user["displayName"], user["language"]) == (EMAIL, None, "en")


def test_code_signs_in_to_the_existing_account(mailbox):
    user = create_user(email=EMAIL)

    response = verify_code(request_link(), mailbox.get_last_mail().code)

    assert response.json["user"]["id"] == str(user.id)


def test_address_is_trimmed_and_lower_cased(mailbox):
    user = create_user(email="sanne@example.nl")

    response = verify_code(request_link(" Sanne@Example.NL "), mailbox.get_last_mail().code)

    assert response.json["user"]["id"] == str(user.id)


def test_international_domain_is_delivered_as_punycode(mailbox):
    request_link("sanne@belgië.example.com")

    assert mailbox.get_last_mail().recipients == ["sanne@xn--belgi-rsa.example.com"]


@given(st.from_regex(r"[a-zA-Z0-9+_]{1,20}@[a-zA-Z]{1,20}\.(nl|BE)", fullmatch=True))
def test_normalization_ignores_case_and_padding(address):
    assert normalize_email(f" {address.swapcase()} ") == normalize_email(address)


def test_link_survives_a_mail_scanner(mailbox, guest_client):
    request_link()
    mail = mailbox.get_last_mail()

    guest_client.get(mail.link_url)

    assert verify_link(mail.link_token).status_code == 200


def test_link_works_once(mailbox):
    request_link()
    link_token = mailbox.get_last_mail().link_token

    assert [verify_link(link_token).status_code for _ in range(2)] == [200, 401]


def test_link_carries_its_token_in_the_fragment(mailbox):
    request_link()

    mail = mailbox.get_last_mail()
    assert mail.link_url == f"https://kwispel.example.com/sign-in?lang=nl#token={mail.link_token}"


def test_used_link_voids_its_code(mailbox):
    challenge = request_link()
    mail = mailbox.get_last_mail()

    verify_link(mail.link_token)

    assert verify_code(challenge, mail.code).json["details"] == {"reason": "expired"}


def test_wrong_code_names_the_reason(mailbox):
    response = verify_code(request_link(), get_wrong_code(mailbox.get_last_mail().code))

    assert response.json["details"] == {"reason": "wrong_code"}


def test_link_works_after_nine_minutes(mailbox):
    request_link()
    age_challenges(minutes=9)

    assert verify_link(mailbox.get_last_mail().link_token).status_code == 200


def test_link_is_refused_after_ten_minutes(mailbox):
    request_link()
    age_challenges(minutes=10)

    response = verify_link(mailbox.get_last_mail().link_token)

    assert get_error(response) == (401, "invalid_credentials")


def test_code_is_refused_after_ten_minutes(mailbox):
    challenge = request_link()
    age_challenges(minutes=10)

    response = verify_code(challenge, mailbox.get_last_mail().code)

    assert response.json["details"] == {"reason": "expired"}


def test_database_holds_neither_code_nor_link_token(mailbox):
    request_link()
    mail = mailbox.get_last_mail()

    challenge = db.session.scalars(select(EmailChallenge)).one()

    assert mail.code.encode() not in challenge.code_hash
    assert mail.link_token.encode() not in challenge.link_token_hash


def test_concurrent_uses_of_one_link_grant_one_session(mailbox):
    request_link()
    body = {"token": mailbox.get_last_mail().link_token}

    assert post_concurrently("/auth/verify", [body] * 5) == {200: 1, 401: 4}


def test_concurrent_uses_of_one_code_grant_one_session(mailbox):
    body = request_link().json | {"code": mailbox.get_last_mail().code}

    assert post_concurrently("/auth/verify", [body] * 5) == {200: 1, 401: 4}


def test_concurrent_first_sign_ins_create_one_account(mailbox):
    for _ in range(4):
        request_link()
    bodies = [{"token": mail.link_token} for mail in mailbox.messages]

    assert post_concurrently("/auth/verify", bodies) == {200: 4}
    assert count_rows(User) == 1


@pytest.mark.parametrize("body", [{}, {"code": "123456"}, {"token": ""}, {"code": "12345a"}])
def test_incomplete_proof_is_a_validation_error(body):
    assert get_error(post_as_guest("/auth/verify", **body)) == (422, "validation_failed")
