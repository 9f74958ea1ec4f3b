from collections import Counter
from functools import partial

from sqlalchemy import func, select

from kwispel.auth.passwords import hash_password
from kwispel.extensions import db
from tests.support.concurrency import run_concurrently
from tests.support.users import create_client, create_user

EMAIL = "sanne@example.nl"
PASSWORD = "correct horse"


def create_user_with_password(**fields):
    return create_user(email=EMAIL, password_hash=hash_password(PASSWORD), **fields)


def post_as_guest(path, **body):
    return create_client().post(path, json=body)


def request_registration(**fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Sanne"} | fields
    return post_as_guest("/auth/register", **body)


def request_link(email=EMAIL, **fields):
    return post_as_guest("/auth/email", email=email, **fields)


def verify_link(token):
    return post_as_guest("/auth/verify", token=token)


def verify_code(challenge_response, code):
    return post_as_guest("/auth/verify", **challenge_response.json, code=code)


def sign_in_with_password(password=PASSWORD, email=EMAIL):
    return post_as_guest("/auth/password", email=email, password=password)


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def get_error(response):
    return response.status_code, response.json["code"]


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def post_concurrently(path, bodies):
    """Send all `bodies` at the same moment, and count the responses by status code."""
    requests = [partial(create_client().post, path, json=body) for body in bodies]
    return Counter(response.status_code for response in run_concurrently(requests))
