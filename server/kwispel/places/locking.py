"""Row locks for writes. Lock the acting user first, then places in id order, then photos."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import IntegrityError

from kwispel.auth.models import User
from kwispel.errors import ForbiddenError, NotFoundError
from kwispel.extensions import db
from kwispel.places.errors import IdConflictError, PlaceHiddenError
from kwispel.places.models import Photo, Place
from kwispel.places.visibility import can_open_place


def lock_places(*conditions: ColumnElement[bool]) -> list[Place]:
    query = (
        select(Place)
        .where(*conditions)
        .order_by(Place.id)
        .with_for_update(key_share=True, of=Place)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(query))


def lock_place(place_id: UUID, viewer: User) -> Place:
    places = lock_places(Place.id == place_id, can_open_place(viewer))
    if not places:
        raise NotFoundError("place", place_id)
    return places[0]


def lock_own_place(place_id: UUID, user: User) -> Place:
    place = lock_place(place_id, user)
    if place.author_id != user.id:
        raise ForbiddenError(f"Only its author can change place {place_id}.")
    return place


def lock_unhidden_place(place_id: UUID, user: User) -> Place:
    place = lock_place(place_id, user)
    if place.hidden:
        raise PlaceHiddenError(place_id)
    return place


def insert_with_client_id(row: Place | Photo) -> None:
    """Insert `row`. No lock covers another member who sends the same id at the same moment."""
    row_id = row.id
    db.session.add(row)
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise IdConflictError(row_id) from error
        raise
