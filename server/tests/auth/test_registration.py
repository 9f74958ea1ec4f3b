import pytest
from sqlalchemy import select

from kwispel.auth.models import EmailChallenge, User
from kwispel.auth.users import find_user
from kwispel.extensions import db
from tests.auth.helpers import (
    EMAIL,
    PASSWORD,
    count_rows,
    create_user_with_password,
    get_error,
    request_link,
    request_registration,
    sign_in_with_password,
    verify_code,
    verify_link,
)


def test_mailed_code_creates_the_account(mailbox):
    challenge = request_registration(language="fr")

    user = verify_code(challenge, mailbox.get_last_mail().code).json["user"]

    expected = {"email": EMAIL, "displayName": "Sanne", "language": "fr", "hasPassword": True}
    assert user.items() >= expected.items()


def test_no_account_exists_before_the_code():
    assert request_registration().status_code == 202
    assert count_rows(User) == 0


def test_registered_password_signs_in(mailbox):
    verify_code(request_registration(), mailbox.get_last_mail().code)

    assert sign_in_with_password().status_code == 200


def test_password_is_stored_as_argon2id():
    request_registration()

    assert db.session.scalar(select(EmailChallenge.password_hash)).startswith("$argon2id$")


def test_role_in_the_body_is_ignored(mailbox):
    challenge = request_registration(role="moderator")

    assert verify_code(challenge, mailbox.get_last_mail().code).json["user"]["role"] == "member"


def test_registration_mail_holds_no_link(mailbox):
    request_registration()

    assert mailbox.get_last_mail().link_url is None


def test_code_works_only_with_its_own_challenge(mailbox):
    other_challenge = request_registration(password="another person's password")
    request_registration()

    response = verify_code(other_challenge, mailbox.get_last_mail().code)

    assert get_error(response) == (401, "invalid_credentials")


def test_unproven_password_does_not_open_a_later_account(mailbox):
    request_registration(password="another person's password")
    request_link()
    verify_link(mailbox.get_last_mail().link_token)

    assert sign_in_with_password("another person's password").status_code == 401


def test_earlier_registration_cannot_set_a_password_on_a_later_account(mailbox):
    registration = request_registration()
    registration_code = mailbox.get_last_mail().code
    request_link()
    verify_link(mailbox.get_last_mail().link_token)

    assert verify_code(registration, registration_code).status_code == 401
    assert not find_user(EMAIL).has_password


def test_known_address_gets_a_mail_without_a_code(mailbox):
    create_user_with_password(language="en")

    request_registration()

    mail = mailbox.get_last_mail()
    assert (mail.subject, mail.code) == ("You already have a Kwispel account", None)


def test_known_address_keeps_its_password():
    create_user_with_password()

    request_registration(password="another person's password")

    assert sign_in_with_password(PASSWORD).status_code == 200


def test_known_and_unknown_addresses_get_the_same_responses():
    create_user_with_password()

    def collect_responses(email):
        challenge = request_registration(email=email)
        attempts = [verify_code(challenge, "000000").json for _ in range(6)]
        return challenge.status_code, challenge.json.keys(), attempts

    assert collect_responses(EMAIL) == collect_responses("unknown@example.nl")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sanne"),
        ("email", "Sanne <sanne@example.nl>"),
        ("email", "sanne@example.nl\r\nBcc: joris@example.nl"),
        ("email", "sanné@example.nl"),
        ("email", "=?utf-8?q?sanne?=@example.nl"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", "\ud800" * 8),
        ("displayName", " S "),
        ("displayName", "🐕"),
        ("displayName", "\x00\u200b"),
        ("displayName", "x" * 31),
        ("language", "de"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(field, value):
    response = request_registration(**{field: value})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [("🐕" * 30, "🐕" * 30), ("e\u0301" * 30, "é" * 30), (" Sanne\n<b>Bo ", "Sanne <b>Bo")],
)
def test_display_name_is_normalized_before_counting(mailbox, display_name, expected):
    challenge = request_registration(displayName=display_name)

    response = verify_code(challenge, mailbox.get_last_mail().code)

    assert response.json["user"]["displayName"] == expected
