"""Removes what a member has contributed, when their account is deleted."""

from sqlalchemy import delete, select, union

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.places.feedback import update_counters
from kwispel.places.locking import lock_places
from kwispel.places.models import Confirmation, Photo, Place, Rating


def remove_contributions(user: User) -> None:
    """Delete all of it except verified places, which lose their author with the `user` row.

    The caller has locked that row, and then deletes it and commits.
    """
    affected_place_ids = union(
        select(Place.id).filter_by(author_id=user.id),
        select(Confirmation.place_id).filter_by(user_id=user.id),
        select(Rating.place_id).filter_by(user_id=user.id),
        select(Photo.place_id).filter_by(user_id=user.id),
    )
    places = lock_places(Place.id.in_(affected_place_ids))
    for model in (Confirmation, Rating, Photo):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    db.session.execute(delete(Place).filter_by(author_id=user.id, is_verified=False))
    update_counters([place.id for place in places])
