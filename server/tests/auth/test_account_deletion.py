"""What deleting an account does to its sign-in data."""

import pytest

from dev.server.identity_issuer import REFRESH_TOKEN_PREFIX, create_authorization_code
from kwispel.auth.apple_tokens import revoke_orphaned_apple_tokens
from kwispel.auth.email_flows import send_deletion_code, verify_deletion_code
from kwispel.auth.errors import InvalidCredentialsError
from kwispel.auth.models import (
    AppleRefreshToken,
    EmailChallenge,
    Language,
    ProviderIdentity,
    User,
    UserSession,
)
from kwispel.auth.users import find_user
from kwispel.extensions import db
from tests.auth.helpers import EMAIL, count_rows, post_as_guest, request_link
from tests.support.users import create_client

AUTHORIZATION_CODE = create_authorization_code()
REFRESH_TOKEN = REFRESH_TOKEN_PREFIX + AUTHORIZATION_CODE


@pytest.fixture
def apple_user(issuer):
    issuer.revoked_tokens.clear()
    body = issuer.create_sign_in("apple", EMAIL)
    post_as_guest("/auth/apple", **body, authorizationCode=AUTHORIZATION_CODE)
    return find_user(EMAIL)


def delete_account(user):
    create_client(user).delete("/me")


def test_deletion_leaves_no_row(apple_user):
    request_link()

    delete_account(apple_user)

    models = [User, UserSession, EmailChallenge, ProviderIdentity, AppleRefreshToken]
    assert sum(map(count_rows, models)) == 0


def test_deletion_revokes_the_token_at_apple(apple_user, issuer):
    delete_account(apple_user)

    assert issuer.revoked_tokens == [REFRESH_TOKEN]


def test_token_of_a_remaining_account_is_not_revoked(apple_user, member, issuer):
    delete_account(member)

    assert issuer.revoked_tokens == []


def test_failed_revocation_is_retried(apple_user, issuer, settings, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "apple_auth_url", settings.apple_auth_url + "/missing")
        delete_account(apple_user)
    assert issuer.revoked_tokens == []

    revoke_orphaned_apple_tokens()

    assert issuer.revoked_tokens == [REFRESH_TOKEN]


def test_token_that_apple_refuses_does_not_block_the_others(issuer):
    issuer.revoked_tokens.clear()
    for token in ("malformed", REFRESH_TOKEN):
        db.session.add(AppleRefreshToken(token=token))
        db.session.commit()

    revoke_orphaned_apple_tokens()

    assert issuer.revoked_tokens == [REFRESH_TOKEN]


def test_refused_authorization_code_does_not_stop_the_sign_in(issuer):
    body = issuer.create_sign_in("apple")

    assert post_as_guest("/auth/apple", **body, authorizationCode="unknown").status_code == 200


def test_deletion_code_names_the_account(member, mailbox):
    challenge_id = send_deletion_code(member.email, Language.EN)

    assert verify_deletion_code(challenge_id, mailbox.get_last_mail().code) == member


def test_unknown_address_gets_a_mail_without_a_code(mailbox):
    send_deletion_code(EMAIL, Language.EN)

    mail = mailbox.get_last_mail()
    assert (mail.subject, mail.code) == ("This address has no Kwispel account", None)


def test_deletion_code_does_not_sign_in(member, mailbox):
    challenge_id = send_deletion_code(member.email, Language.EN)

    response = post_as_guest(
        "/auth/verify", challengeId=challenge_id, code=mailbox.get_last_mail().code
    )

    assert response.status_code == 401


def test_sign_in_code_does_not_delete(member, mailbox):
    challenge_id = request_link(member.email).json["challengeId"]

    with pytest.raises(InvalidCredentialsError):
        verify_deletion_code(challenge_id, mailbox.get_last_mail().code)
