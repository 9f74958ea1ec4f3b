"""Polygon validity, area and distance."""

import math
from itertools import groupby
from typing import Any

import shapely
from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, cast, func

from kwispel.places.errors import InvalidPolygonError
from kwispel.places.fields import Vertex

MIN_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 100
MIN_AREA_M2 = 100
MAX_AREA_M2 = 5_000_000
# About 0.01 m². Vertices whose convex hull is smaller lie on one line.
COLLINEAR_TOLERANCE_DEGREES2 = 1e-12

WGS84_POLAR_RADIUS_M = 6_356_752.314245
WGS84_ECCENTRICITY_SQUARED = 0.00669437999014


def remove_repeated_vertices(vertices: list[Vertex]) -> list[Vertex]:
    """Drop each vertex that equals its predecessor, and a closing vertex."""
    distinct = [vertex for vertex, _repeats in groupby(vertices)]
    is_closed = len(distinct) > 1 and distinct[0] == distinct[-1]
    return distinct[:-1] if is_closed else distinct


def measure_area_m2(polygon: shapely.Polygon) -> float:
    """Return the area on the WGS 84 ellipsoid, by its curvature at the centroid.

    The app scales Turf's spherical area by the same radius, so both accept the same polygons.
    """
    latitude = math.radians(polygon.centroid.y)
    radius_m = WGS84_POLAR_RADIUS_M / (1 - WGS84_ECCENTRICITY_SQUARED * math.sin(latitude) ** 2)
    return polygon.area * math.radians(radius_m) ** 2 * math.cos(latitude)


def build_valid_polygon(vertices: list[Vertex]) -> shapely.Polygon:
    distinct_vertices = remove_repeated_vertices(vertices)
    if len(distinct_vertices) < MIN_VERTEX_COUNT:
        raise InvalidPolygonError("too_few_vertices")
    if len(distinct_vertices) > MAX_VERTEX_COUNT:
        raise InvalidPolygonError("too_many_vertices")

    polygon = shapely.Polygon(distinct_vertices)
    if polygon.convex_hull.area < COLLINEAR_TOLERANCE_DEGREES2:
        raise InvalidPolygonError("too_small")
    if not polygon.is_valid:
        raise InvalidPolygonError("self_intersection")

    area_m2 = measure_area_m2(polygon)
    if area_m2 < MIN_AREA_M2:
        raise InvalidPolygonError("too_small")
    if area_m2 > MAX_AREA_M2:
        raise InvalidPolygonError("too_large")
    return polygon


def build_sql_point(lon: Any, lat: Any) -> ColumnElement[Any]:
    return func.ST_Point(lon, lat, 4326)


def cast_to_geography(geometry: Any) -> ColumnElement[Any]:
    """Make PostGIS measure `geometry` in metres."""
    return cast(geometry, Geography(geometry_type=None))
