import pytest
from sqlalchemy import update

from kwispel.auth.cleanup import delete_expired_rows
from kwispel.auth.models import EmailChallenge, UsedNonce, UserSession
from kwispel.config import SESSION_LIFETIME
from kwispel.extensions import db
from kwispel.models import get_current_time
from tests.auth.helpers import count_rows, post_as_guest, request_link

EXPIRING_MODELS = [EmailChallenge, UsedNonce, UserSession]


@pytest.fixture(autouse=True)
def create_expiring_rows(app_context, issuer):
    request_link()
    post_as_guest("/auth/google", **issuer.create_sign_in("google"))


def test_cleanup_keeps_current_rows():
    delete_expired_rows()

    assert [count_rows(model) for model in EXPIRING_MODELS] == [1, 1, 1]


def test_cleanup_deletes_expired_rows():
    now = get_current_time()
    db.session.execute(update(EmailChallenge).values(expires_at=now))
    db.session.execute(update(UsedNonce).values(expires_at=now))
    db.session.execute(update(UserSession).values(created_at=now - SESSION_LIFETIME))

    delete_expired_rows()

    assert [count_rows(model) for model in EXPIRING_MODELS] == [0, 0, 0]
