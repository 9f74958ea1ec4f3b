from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from flask_jwt_extended import create_access_token, decode_token

from kwispel.auth.sessions import create_session_token
from kwispel.extensions import db
from tests.auth.helpers import create_user_with_password, get_error, sign_in_with_password
from tests.support.users import create_client


def sign_out(token):
    return create_client().delete("/auth/session", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def claims(member):
    token = create_session_token(member)
    db.session.commit()
    return decode_token(token)


def test_sign_out_revokes_the_token():
    create_user_with_password()
    token = sign_in_with_password().json["token"]

    assert [sign_out(token).status_code for _ in range(2)] == [204, 401]


def test_sign_out_keeps_other_devices_signed_in(member, member_client):
    create_client(member).delete("/auth/session")

    assert member_client.delete("/auth/session").status_code == 204


def test_session_grant_is_not_cacheable():
    create_user_with_password()

    assert sign_in_with_password().cache_control.no_store


def test_token_lasts_90_days(claims):
    assert timedelta(seconds=claims["exp"] - claims["iat"]) == timedelta(days=90)


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "é"])
def test_malformed_token_is_401(token):
    assert get_error(sign_out(token)) == (401, "unauthorized")


def test_expired_token_is_401(claims):
    token = create_access_token(claims["sub"], expires_delta=timedelta(seconds=-1))

    assert get_error(sign_out(token)) == (401, "unauthorized")


def test_token_signed_with_another_key_is_401(claims):
    token = jwt.encode(claims, jwt.Key.load(uuid4().hex, "HS256"), "HS256")

    assert get_error(sign_out(token)) == (401, "unauthorized")


def test_unsigned_token_is_401(claims):
    assert get_error(sign_out(jwt.encode(claims, None, "none"))) == (401, "unauthorized")
