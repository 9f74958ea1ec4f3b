"""Divides an imported area into land and sea, which OpenStreetMap gives only as a coastline."""

from collections.abc import Iterator, Sequence
from functools import cache

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from kwispel.geodata.coverage import load_country_areas
from kwispel.geodata.files import read_geojson
from kwispel.geodata.imports.bundled import OVERVIEW_PATH
from kwispel.geodata.models import FeatureKind

# About 1 cm.
PROBE_OFFSET_DEGREES = 1e-7
# The share of the coastline around a face that must agree on its side.
MIN_AGREEMENT = 0.9


@cache
def load_overview_land() -> BaseGeometry:
    features = read_geojson(OVERVIEW_PATH)
    return shapely.union_all([area for tags, area in features if tags["kind"] == FeatureKind.LAND])


def build_probes(coastlines: Sequence[shapely.Geometry], side: int) -> shapely.STRtree:
    """Return a point beside each coastline segment: on its left for `side` 1, else on its right."""
    positions, line_indexes = shapely.get_coordinates(
        shapely.get_parts(coastlines), return_index=True
    )
    is_segment = (np.diff(line_indexes) == 0) & np.diff(positions, axis=0).any(axis=1)
    starts, ends = positions[:-1][is_segment], positions[1:][is_segment]
    dx, dy = (ends - starts).T
    normals = np.column_stack([-dy, dx]) / np.hypot(dx, dy)[:, np.newaxis]
    probes = (starts + ends) / 2 + side * PROBE_OFFSET_DEGREES * normals
    return shapely.STRtree(shapely.get_parts(shapely.points(probes)))


def split_land_and_sea(
    extent: BaseGeometry, coastlines: Sequence[shapely.Geometry]
) -> Iterator[tuple[FeatureKind, BaseGeometry]]:
    """Cut the covered part of `extent` along `coastlines`, which have the land on their left.

    Where they do not decide, such as inland or at a gap in them, the overview's land is used.
    """
    land_probes, sea_probes = build_probes(coastlines, 1), build_probes(coastlines, -1)
    for country_area in load_country_areas().values():
        frame = country_area & extent
        if frame.area == 0:
            continue
        edges = shapely.union_all([frame.boundary, *coastlines])
        for face in shapely.polygonize([edges]).geoms:
            if not frame.contains(face.point_on_surface()):
                continue
            land_count = len(land_probes.query(face, "contains"))
            sea_count = len(sea_probes.query(face, "contains"))
            if land_count > MIN_AGREEMENT * (land_count + sea_count):
                yield FeatureKind.GROUND, face
            elif sea_count > MIN_AGREEMENT * (land_count + sea_count):
                yield FeatureKind.SEA, face
            elif (land := face & load_overview_land()).area > 0:
                yield FeatureKind.GROUND, land
