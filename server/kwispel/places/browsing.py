"""Finds places by viewport, by distance and by title."""

import math
from typing import Any

from sqlalchemy import ColumnElement, and_, func, or_, select, union_all

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.geodata.text import fold_text
from kwispel.places.fields import Position
from kwispel.places.geometry import build_sql_point, cast_to_geography
from kwispel.places.inputs import Bounds, NearbyQuery, PlaceFilters, PlaceSearchQuery, ViewportQuery
from kwispel.places.models import CELLS_PER_DEGREE, Place
from kwispel.places.schemas import PlaceCluster, PlaceSummary, ViewportContent
from kwispel.places.summaries import list_places
from kwispel.places.visibility import is_place_visible

MAX_VIEWPORT_PLACE_COUNT = 300
NEARBY_PLACE_COUNT = 50
SEARCH_RESULT_COUNT = 8
# At the latitude of NL and BE, a group of this shape is square on the map.
GROUP_HEIGHT_PER_WIDTH = 0.62


def build_filter_conditions(filters: PlaceFilters) -> list[ColumnElement[bool]]:
    conditions = [
        (bool(filters.categories), Place.category.in_(filters.categories)),
        (filters.verified, Place.is_verified.is_(True)),
        (filters.fenced, Place.is_fenced.is_(True)),
        (filters.swimming_water, Place.has_swimming_water.is_(True)),
        (filters.dogs_inside, Place.dogs_inside.is_(True)),
    ]
    return [condition for is_set, condition in conditions if is_set]


def overlaps_bounds(west: float, south: float, east: float, north: float) -> ColumnElement[bool]:
    return Place.geometry.bool_op("&&")(func.ST_MakeEnvelope(west, south, east, north, 4326))


def find_viewport_content(query: ViewportQuery, viewer: User | None) -> ViewportContent:
    conditions = build_filter_conditions(query)
    clusters = find_clusters(query.bbox, is_place_visible(viewer), *conditions)
    if sum(cluster.count for cluster in clusters) > MAX_VIEWPORT_PLACE_COUNT:
        return ViewportContent(places=[], clusters=clusters)
    places = list_places(viewer, overlaps_bounds(*query.bbox), *conditions)
    return ViewportContent(places=places, clusters=[])


def find_clusters(bounds: Bounds, *conditions: ColumnElement[bool]) -> list[PlaceCluster]:
    west, south, east, north = (round(degrees * CELLS_PER_DEGREE) for degrees in bounds)
    is_centroid_inside = and_(Place.cell_x.between(west, east), Place.cell_y.between(south, north))
    crosses_edge = or_(
        overlaps_bounds(bounds.west, bounds.south, bounds.west, bounds.north),
        overlaps_bounds(bounds.east, bounds.south, bounds.east, bounds.north),
        overlaps_bounds(bounds.west, bounds.south, bounds.east, bounds.south),
        overlaps_bounds(bounds.west, bounds.north, bounds.east, bounds.north),
    )
    cells = select(Place.cell_x, Place.cell_y).where(*conditions)
    members = union_all(
        cells.where(is_centroid_inside), cells.where(crosses_edge, ~is_centroid_inside)
    ).subquery()
    longest_side = max(east - west, (north - south) / GROUP_HEIGHT_PER_WIDTH, 1)
    group_width = 2 ** max(1, math.ceil(math.log2(longest_side / 10)))
    group_height = round(group_width * GROUP_HEIGHT_PER_WIDTH)
    query = select(func.sum(members.c.cell_x), func.sum(members.c.cell_y), func.count()).group_by(
        members.c.cell_x // group_width, members.c.cell_y // group_height
    )
    return [
        PlaceCluster(
            lon=round(x_sum / count) / CELLS_PER_DEGREE,
            lat=round(y_sum / count) / CELLS_PER_DEGREE,
            count=count,
        )
        for x_sum, y_sum, count in db.session.execute(query)
    ]


def measure_centroid_distance(position: Position) -> ColumnElement[Any]:
    """An ordering by distance that the index on `centroid` serves."""
    return Place.centroid.op("<->")(cast_to_geography(build_sql_point(position)))


def find_nearby_places(query: NearbyQuery, viewer: User | None) -> list[PlaceSummary]:
    return list_places(
        viewer,
        *build_filter_conditions(query),
        order_by=(measure_centroid_distance(query),),
        limit=NEARBY_PLACE_COUNT,
    )


def search_places(query: PlaceSearchQuery, viewer: User | None) -> list[PlaceSummary]:
    """Find titles that hold every word of `q`: those that start with `q`, then the nearest."""
    words = fold_text(query.q).split()
    if not words:
        return []
    # Folded words hold only letters and digits, so they need no escaping in a LIKE pattern.
    conditions = [Place.title_key.like(f"%{word}%") for word in words]
    prefix_first = Place.title_key.like("".join(words) + "%").desc()
    tie_breaker: Any = Place.title_key
    if query.lat is not None and query.lon is not None:
        tie_breaker = measure_centroid_distance(Position(lat=query.lat, lon=query.lon))
    return list_places(
        viewer, *conditions, order_by=(prefix_first, tie_breaker), limit=SEARCH_RESULT_COUNT
    )
