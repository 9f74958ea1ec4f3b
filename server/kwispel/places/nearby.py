"""Answers the nearby list. As for the viewport, one cached statement renders the JSON."""

from functools import lru_cache

from sqlalchemy import Double, Select, Text, bindparam, cast, func, select

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.places.browsing import build_filter_conditions
from kwispel.places.geometry import build_sql_point, cast_to_geography
from kwispel.places.inputs import NearbyQuery, PlaceFilters
from kwispel.places.models import Place
from kwispel.places.summaries import build_json_array, select_summaries
from kwispel.places.visibility import ViewerKey, get_viewer_key, is_place_visible

NEARBY_PLACE_COUNT = 50
ORIGIN = build_sql_point(bindparam("lon", type_=Double), bindparam("lat", type_=Double))


def render_nearby_places(query: NearbyQuery, viewer: User | None) -> str:
    """Return the JSON of PlaceList."""
    statement = build_statement(PlaceFilters.model_validate(dict(query)), get_viewer_key(viewer))
    parameters = {"lat": query.lat, "lon": query.lon, "viewer_id": viewer and viewer.id}
    return db.session.connection().scalars(statement, parameters).one()


@lru_cache(maxsize=256)
def build_statement(filters: PlaceFilters, viewer: ViewerKey | None) -> Select[str]:
    places = (
        select_summaries(viewer)
        .where(is_place_visible(viewer), *build_filter_conditions(filters))
        .order_by(Place.centroid.op("<->")(cast_to_geography(ORIGIN)))
        .limit(NEARBY_PLACE_COUNT)
    )
    return select(cast(func.json_build_object("places", build_json_array(places.subquery())), Text))
