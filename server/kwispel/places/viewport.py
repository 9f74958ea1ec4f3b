"""Answers a viewport, which every movement of the map requests.

One statement chooses between places and clusters and renders the JSON, and it is built once for
each kind of viewer and set of filters. In Python, either takes several times as long as the query.
"""

import math
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Double,
    Integer,
    Select,
    Text,
    and_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
    text,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.places.browsing import build_filter_conditions
from kwispel.places.inputs import Bounds, PlaceFilters, ViewportQuery
from kwispel.places.models import CELLS_PER_DEGREE, Place
from kwispel.places.summaries import build_json_array, select_summaries
from kwispel.places.visibility import ViewerKey, get_viewer_key, is_place_visible

MAX_PLACE_COUNT = 300
# The longest side of a viewport spans between half this many groups and this many.
MAX_GROUPS_PER_SIDE = 14
# At the latitude of NL and BE, a group of this shape is square on the map.
GROUP_HEIGHT_PER_WIDTH = 0.62

WEST, SOUTH, EAST, NORTH = (bindparam(side, type_=Double) for side in Bounds._fields)
GROUP_WIDTH = bindparam("group_width", type_=Integer)
GROUP_HEIGHT = bindparam("group_height", type_=Integer)
# A prepared statement's plan expects a few rows and would group by sorting, which spills to disk
# for a whole country. With a constant of an unordered type in the key, PostgreSQL must hash.
UNSORTABLE_KEY = text("CAST('0' AS xid)")


def render_viewport(query: ViewportQuery, viewer: User | None) -> str:
    """Return the JSON of ViewportContent."""
    filters = PlaceFilters.model_validate(dict(query))
    group_width = choose_group_width(query.bbox)
    parameters = query.bbox._asdict() | {
        "group_width": group_width,
        "group_height": round(group_width * GROUP_HEIGHT_PER_WIDTH),
        "max_place_count": MAX_PLACE_COUNT,
        "viewer_id": viewer and viewer.id,
    }
    statement = build_statement(filters, get_viewer_key(viewer))
    return db.session.connection().scalars(statement, parameters).one()


def choose_group_width(bounds: Bounds) -> int:
    """Return a power of two of cells, so that panning leaves the clusters where they are."""
    width, height = bounds.east - bounds.west, bounds.north - bounds.south
    side_cells = max(width, height / GROUP_HEIGHT_PER_WIDTH) * CELLS_PER_DEGREE
    return 1 << math.ceil(side_cells / MAX_GROUPS_PER_SIDE).bit_length()


@lru_cache(maxsize=256)
def build_statement(filters: PlaceFilters, viewer: ViewerKey | None) -> Select[str]:
    conditions = [is_place_visible(viewer), *build_filter_conditions(filters)]
    clusters = select_clusters(conditions).cte()
    places = (
        select_summaries(viewer)
        .where(overlaps_box(WEST, SOUTH, EAST, NORTH), *conditions)
        # gzip finds a repeated `authorId` only in the preceding 32 kB. `id` makes the order the
        # same in every viewport, on which the app's clusters depend.
        .order_by(Place.author_id, Place.id)
    )
    place_count = select(func.sum(clusters.c["count"])).scalar_subquery()
    nothing = func.json_build_array()
    # PostgreSQL runs only the branch that applies.
    content = case(
        (
            place_count > bindparam("max_place_count"),
            func.json_build_object("places", nothing, "clusters", build_json_array(clusters)),
        ),
        else_=func.json_build_object(
            "places", build_json_array(places.subquery()), "clusters", nothing
        ),
    )
    return select(cast(content, Text))


def select_clusters(conditions: list[ColumnElement[bool]]) -> CompoundSelect[Any, Any, int]:
    """Group the places that `overlaps_box` selects, reading nearly all from the covering index."""
    is_centroid_inside = and_(
        Place.cell_x.between(convert_to_cell(WEST), convert_to_cell(EAST)),
        Place.cell_y.between(convert_to_cell(SOUTH), convert_to_cell(NORTH)),
    )
    # A zone whose centroid is outside the viewport can only reach into it across an edge.
    crosses_edge = or_(
        overlaps_box(WEST, SOUTH, WEST, NORTH),
        overlaps_box(EAST, SOUTH, EAST, NORTH),
        overlaps_box(WEST, SOUTH, EAST, SOUTH),
        overlaps_box(WEST, NORTH, EAST, NORTH),
    )
    groups = (
        select(
            average_cells(Place.cell_y).label("lat"),
            average_cells(Place.cell_x).label("lon"),
            func.count().label("count"),
        )
        .where(*conditions)
        .group_by(Place.cell_x // GROUP_WIDTH, Place.cell_y // GROUP_HEIGHT, UNSORTABLE_KEY)
    )
    return union_all(
        groups.where(is_centroid_inside), groups.where(crosses_edge, ~is_centroid_inside)
    )


def average_cells(cell: InstrumentedAttribute[int]) -> ColumnElement[Any]:
    """Return the mean in degrees. For integers, `sum` is much faster than `avg`."""
    return cast(func.sum(cell) // func.count(), Double) / CELLS_PER_DEGREE


def convert_to_cell(degrees: ColumnElement[Any]) -> ColumnElement[int]:
    return cast(degrees * CELLS_PER_DEGREE, Integer)


def overlaps_box(*west_south_east_north: ColumnElement[Any]) -> ColumnElement[bool]:
    return Place.geometry.bool_op("&&")(func.ST_MakeEnvelope(*west_south_east_north, 4326))
