"""Reads places and photos as response bodies, without building ORM objects for places."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CTE, ColumnElement, Numeric, Select, Subquery, case, cast, func, select

from kwispel.auth.models import User
from kwispel.auth.schemas import Member
from kwispel.errors import NotFoundError
from kwispel.extensions import db
from kwispel.places import schemas
from kwispel.places.enums import GeometryType, PlaceStatus
from kwispel.places.models import Confirmation, Photo, Place, Rating
from kwispel.places.schemas import PlaceDetail, PlaceSummary
from kwispel.places.visibility import Viewer, can_open_place, is_photo_visible, is_place_visible

CENTROID = func.json_build_object("lat", Place.lat, "lon", Place.lon)
IS_POINT = Place.polygon.is_(None)
TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'
# The fields of PlaceSummary that are not simply the column of the same name.
DERIVED_FIELDS = {
    "geometry_type": case((IS_POINT, GeometryType.POINT.value), else_=GeometryType.POLYGON.value),
    "point": case((IS_POINT, CENTROID)),
    "centroid": CENTROID,
    "status": case(
        (Place.hidden_at.is_not(None), PlaceStatus.HIDDEN.value),
        (Place.is_verified, PlaceStatus.VERIFIED.value),
        else_=PlaceStatus.UNVERIFIED.value,
    ),
    # Rounding a numeric sends a half upwards, so that 4.25 becomes 4.3.
    "rating_average": func.round(
        cast(Place.rating_sum, Numeric) / func.nullif(Place.rating_count, 0), 1
    ),
    "created_at": func.to_char(Place.created_at, TIME_FORMAT),
    "updated_at": func.to_char(Place.updated_at, TIME_FORMAT),
}
SUMMARY_COLUMNS = [
    (DERIVED_FIELDS[name] if name in DERIVED_FIELDS else getattr(Place, name)).label(field.alias)
    for name, field in PlaceSummary.model_fields.items()
    if name != "thumbnail_media_id"
]
SUMMARY_LIST = TypeAdapter(list[PlaceSummary])


def select_summaries(viewer: Viewer | None) -> Select[Any]:
    """Select rows that PostgreSQL's `to_json` turns into the JSON of PlaceSummary."""
    thumbnail_media_id = (
        select(Photo.media_id)
        .where(Photo.place_id == Place.id, Photo.hidden_at.is_(None), is_photo_visible(viewer))
        .order_by(Photo.created_at)
        .limit(1)
        .scalar_subquery()
    )
    return select(*SUMMARY_COLUMNS, thumbnail_media_id.label("thumbnailMediaId"))


def build_json_array(rows: CTE | Subquery) -> ColumnElement[Any]:
    array = func.coalesce(func.json_agg(rows.table_valued()), func.json_build_array())
    return select(array).scalar_subquery()


def list_places(
    viewer: User | None,
    *conditions: ColumnElement[bool],
    order_by: tuple[Any, ...] = (Place.created_at.desc(),),
) -> list[PlaceSummary]:
    """Return the places that `viewer` may see and that meet `conditions`, in one query."""
    query = select_summaries(viewer).where(is_place_visible(viewer), *conditions)
    rows = db.session.execute(query.order_by(*order_by))
    return SUMMARY_LIST.validate_python([row._asdict() for row in rows])


def list_photos(viewer: User | None, *conditions: ColumnElement[bool]) -> list[schemas.Photo]:
    """Return the photos that `viewer` may see and that meet `conditions`, oldest first."""
    query = (
        select(Photo)
        .join(Photo.place)
        .where(can_open_place(viewer), is_photo_visible(viewer), *conditions)
        .order_by(Photo.created_at)
    )
    return [schemas.Photo.model_validate(photo) for photo in db.session.scalars(query)]


def get_place_detail(place_id: UUID, viewer: User | None) -> PlaceDetail:
    viewer_id = viewer.id if viewer else None
    own_rating = select(Rating.stars).filter_by(place_id=place_id, user_id=viewer_id)
    own_confirmation = select(Confirmation).filter_by(place_id=place_id, user_id=viewer_id)
    query = (
        select_summaries(viewer)
        .add_columns(
            User,
            own_rating.scalar_subquery().label("own_rating"),
            own_confirmation.exists().label("has_confirmed"),
        )
        .outerjoin_from(Place, Place.author)
        .where(Place.id == place_id, can_open_place(viewer))
    )
    row = db.session.execute(query).one_or_none()
    if row is None:
        raise NotFoundError("place", place_id)
    author = row.User and Member.model_validate(row.User)
    photos = list_photos(viewer, Photo.place_id == place_id)
    return PlaceDetail(**row._asdict(), author=author, photos=photos)
