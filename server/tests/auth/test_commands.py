import pytest

from kwispel.auth.models import Role
from kwispel.extensions import db


@pytest.fixture
def set_role(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["users", "set-role", *arguments])


def test_set_role_makes_a_moderator(set_role, member):
    set_role(member.email.upper(), "moderator")

    db.session.refresh(member)
    assert member.role == Role.MODERATOR


def test_role_applies_from_the_next_request(set_role, moderator, moderator_client):
    assert moderator_client.get("/reports").status_code == 200

    set_role(moderator.email, "member")

    assert moderator_client.get("/reports").status_code == 403


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["unknown@example.nl", "moderator"], "No account has the email address"),
        (["sanne", "moderator"], "Invalid value for 'EMAIL'"),
        (["sanne@example.nl", "admin"], "'admin' is not one of 'member', 'moderator'"),
    ],
)
def test_bad_argument_is_explained(set_role, arguments, expected_message):
    result = set_role(*arguments)

    assert result.exit_code != 0
    assert expected_message in result.output
