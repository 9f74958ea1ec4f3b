"""A member's profile and contributions."""

from sqlalchemy import func, select

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.places.models import Confirmation, Photo, Place
from kwispel.places.summaries import list_photos, list_places
from kwispel.profile.schemas import Contributions, ProfileChanges


def update_profile(changes: ProfileChanges, user: User) -> User:
    user.display_name = changes.display_name or user.display_name
    user.language = changes.language or user.language
    db.session.commit()
    return user


def get_contributions(user: User) -> Contributions:
    confirmation_count = select(func.count()).where(Confirmation.user_id == user.id)
    return Contributions(
        places=list_places(user, Place.author_id == user.id),
        photos=list_photos(user, Photo.user_id == user.id)[::-1],
        confirmation_count=db.session.scalars(confirmation_count).one(),
    )
