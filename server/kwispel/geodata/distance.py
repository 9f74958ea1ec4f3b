"""Planar distances for ranking, accurate to about 5% between 49.5° and 53.7° north."""

import math
from typing import NamedTuple, Protocol

KM_PER_DEGREE_LON = 69.0
KM_PER_DEGREE_LAT = 111.2


class HasPosition(Protocol):
    @property
    def lon(self) -> float: ...

    @property
    def lat(self) -> float: ...


class LonLat(NamedTuple):
    lon: float
    lat: float


def estimate_distance_km(first: HasPosition, second: HasPosition) -> float:
    return math.hypot(
        (first.lon - second.lon) * KM_PER_DEGREE_LON, (first.lat - second.lat) * KM_PER_DEGREE_LAT
    )
