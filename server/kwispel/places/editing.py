"""Creates, edits and deletes places. The caller has locked the `user` row."""

from uuid import UUID

from sqlalchemy import delete, func, select

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.places.content import build_columns, read_fields
from kwispel.places.errors import DuplicatePlaceError, IdConflictError
from kwispel.places.geometry import cast_to_geography
from kwispel.places.inputs import NewPlace, PlaceChanges
from kwispel.places.locking import insert_with_client_id, lock_own_place
from kwispel.places.models import Confirmation, Place
from kwispel.places.visibility import is_place_visible
from kwispel.rate_limits import RateLimit

DAILY_PLACE_LIMIT = RateLimit("places", "20 per day")
DUPLICATE_DISTANCE_M = 25
# More than DUPLICATE_DISTANCE_M in every direction, anywhere in the coverage area.
DUPLICATE_SEARCH_DEGREES = 0.0005


def is_repeated_place(place_id: UUID, user: User) -> bool:
    """Tell whether `user` has already stored `place_id`, as after a lost response."""
    place = db.session.get(Place, place_id)
    if place is not None and place.author_id != user.id:
        raise IdConflictError(place_id)
    return place is not None


def create_place(new_place: NewPlace, user: User) -> Place:
    place = Place(id=new_place.id, author_id=user.id, **build_columns(new_place.model_dump()))
    if not new_place.allow_duplicate:
        check_for_duplicate(place, user)
    DAILY_PLACE_LIMIT.charge(user.id)
    insert_with_client_id(place)
    db.session.commit()
    return place


def check_for_duplicate(place: Place, viewer: User) -> None:
    geometry = func.ST_GeomFromWKB(bytes(place.geometry.data), 4326)
    distance_m = func.ST_Distance(cast_to_geography(Place.geometry), cast_to_geography(geometry))
    query = (
        select(Place.id, distance_m.label("distance_m"))
        .where(
            Place.geometry.bool_op("&&")(func.ST_Expand(geometry, DUPLICATE_SEARCH_DEGREES)),
            Place.category == place.category,
            distance_m <= DUPLICATE_DISTANCE_M,
            is_place_visible(viewer),
        )
        .order_by("distance_m")
        .limit(1)
    )
    if nearest := db.session.execute(query).first():
        raise DuplicatePlaceError(nearest.id, round(nearest.distance_m))


def update_place(place_id: UUID, changes: PlaceChanges, user: User) -> None:
    place = lock_own_place(place_id, user)
    columns = build_columns(
        read_fields(place) | changes.model_dump(include=changes.model_fields_set)
    )
    if any(getattr(place, name) != columns[name] for name in ("category", "lat", "lon", "polygon")):
        reset_verification(place)
    for name, value in columns.items():
        setattr(place, name, value)
    place.updated_at = get_current_time()
    db.session.commit()


def reset_verification(place: Place) -> None:
    db.session.execute(delete(Confirmation).filter_by(place_id=place.id))
    place.confirm_count = 0
    place.is_verified = False


def delete_place(place_id: UUID, user: User) -> None:
    db.session.delete(lock_own_place(place_id, user))
    db.session.commit()
