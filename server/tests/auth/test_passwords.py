from datetime import timedelta

import pytest
from sqlalchemy import update

from kwispel.auth import passwords
from kwispel.auth.models import User, UserSession
from kwispel.extensions import db
from kwispel.models import get_current_time
from tests.auth.helpers import (
    EMAIL,
    PASSWORD,
    create_user_with_password,
    get_error,
    sign_in_with_password,
)
from tests.support.users import create_client, create_user

NEW_PASSWORD = "battery staple"


@pytest.fixture
def user():
    return create_user_with_password()


def create_old_session_client(user):
    client = create_client(user)
    created_at = get_current_time() - timedelta(minutes=10)
    db.session.execute(update(UserSession).values(created_at=created_at))
    db.session.commit()
    return client


def change_password(client, **fields):
    return client.put("/me/password", json={"password": NEW_PASSWORD, **fields})


def test_right_password_signs_in(user):
    assert sign_in_with_password().json["user"]["id"] == str(user.id)


def test_refusal_is_the_same_for_every_kind_of_address(user):
    passwordless_user = create_user()
    emails = [user.email, passwordless_user.email, "unknown@example.nl"]

    responses = [sign_in_with_password("wrong password", email) for email in emails]

    assert {get_error(response) for response in responses} == {(401, "invalid_credentials")}
    assert len({response.text for response in responses}) == 1


def test_composed_and_decomposed_accents_are_the_same_password():
    create_user(email=EMAIL, password_hash=passwords.hash_password("café-crème"))

    assert sign_in_with_password("cafe\u0301-cre\u0300me").status_code == 200


def test_password_that_changes_during_verification_grants_no_session(user, monkeypatch):
    def verify_while_password_changes(_password, _password_hash):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash="changed"))
        return True

    monkeypatch.setattr(passwords, "verify_password", verify_while_password_changes)

    assert sign_in_with_password().status_code == 401


def test_recent_session_replaces_the_password_without_the_current_one(user):
    change_password(create_client(user))

    assert sign_in_with_password(NEW_PASSWORD).status_code == 200


def test_replaced_password_is_refused(user):
    change_password(create_client(user))

    assert sign_in_with_password(PASSWORD).status_code == 401


def test_old_session_changes_the_password_with_the_current_one(user):
    response = change_password(create_old_session_client(user), currentPassword=PASSWORD)

    assert response.status_code == 204


@pytest.mark.parametrize("fields", [{}, {"currentPassword": "wrong password"}])
def test_old_session_needs_the_current_password(user, fields):
    response = change_password(create_old_session_client(user), **fields)

    assert get_error(response) == (403, "wrong_password")


def test_old_session_cannot_set_a_first_password(member):
    assert get_error(change_password(create_old_session_client(member))) == (403, "wrong_password")


def test_change_ends_only_the_other_sessions(user, member_client):
    client, other_device_client = create_client(user), create_client(user)

    change_password(client)

    clients = [client, other_device_client, member_client]
    assert [each.delete("/auth/session").status_code for each in clients] == [204, 401, 204]


def test_wrong_current_passwords_count_towards_the_limit(user):
    client = create_client(user)
    for _ in range(10):
        change_password(client, currentPassword="wrong password")

    assert change_password(client, currentPassword=PASSWORD).status_code == 429


def test_new_password_lifts_the_limit(user):
    for _ in range(10):
        sign_in_with_password("wrong password")

    change_password(create_client(user))

    assert sign_in_with_password(NEW_PASSWORD).status_code == 200


def test_account_without_an_address_cannot_have_a_password():
    response = change_password(create_client(create_user(email=None)))

    assert get_error(response) == (403, "forbidden")
