"""Filters places, and finds them by title."""

import math
from typing import Any

from sqlalchemy import ColumnElement, select

from kwispel.auth.models import User
from kwispel.geodata.text import fold_text
from kwispel.places.inputs import PlaceFilters, PlaceSearchQuery
from kwispel.places.models import Place
from kwispel.places.schemas import PlaceSummary
from kwispel.places.summaries import list_places
from kwispel.places.visibility import is_place_visible

SEARCH_RESULT_COUNT = 8


def build_filter_conditions(filters: PlaceFilters) -> list[ColumnElement[bool]]:
    conditions = [
        (bool(filters.categories), Place.category.in_(sorted(filters.categories))),
        (filters.verified, Place.is_verified.is_(True)),
        (filters.fenced, Place.is_fenced.is_(True)),
        (filters.swimming_water, Place.has_swimming_water.is_(True)),
        (filters.dogs_inside, Place.dogs_inside.is_(True)),
    ]
    return [condition for is_set, condition in conditions if is_set]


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
        # A planar distance, since a short `q` matches too many rows for a geodesic one.
        north, east = (
            Place.lat - query.lat,
            (Place.lon - query.lon) * math.cos(math.radians(query.lat)),
        )
        tie_breaker = north * north + east * east
    order = (prefix_first, tie_breaker)
    # Choosing the ids first spares PostgreSQL from building a summary of every match.
    best_ids = select(Place.id).where(is_place_visible(viewer), *conditions).order_by(*order)
    return list_places(viewer, Place.id.in_(best_ids.limit(SEARCH_RESULT_COUNT)), order_by=order)
