import pytest

from kwispel.auth.models import AppleRefreshToken, Provider, ProviderIdentity, Role
from kwispel.extensions import db
from tests.support.places import create_confirmation, create_photo, create_place, create_rating
from tests.support.reports import create_report, hide_target
from tests.support.users import create_client, create_user


@pytest.fixture
def active_member(moderator_client, guest_client):
    """A member to whom every column that can refer to a user refers."""
    user = create_user(display_name="Willemijn", password_hash="secret hash")
    moderator_client.put(f"/users/{user.id}/suspension")
    moderator_client.delete(f"/users/{user.id}/suspension")
    user.role = Role.MODERATOR
    db.session.add(ProviderIdentity(provider=Provider.APPLE, subject="apple-subject", user=user))
    db.session.add(AppleRefreshToken(user_id=user.id, token="secret token"))
    client = create_client(user)
    guest_client.post("/auth/email", json={"email": user.email})

    create_place(user, confirm_count=3)
    create_place(user)
    other_place = create_place()
    create_photo(other_place, user)
    create_confirmation(other_place, user)
    create_rating(other_place, user, stars=4)
    create_report(other_place, reporter=user)
    hide_target(client, create_place())
    client.put(f"/me/blocks/{create_user().id}")
    moderator_client.put(f"/me/blocks/{user.id}")
    return user
