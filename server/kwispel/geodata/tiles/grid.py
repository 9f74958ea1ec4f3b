"""The XYZ tile grid in Web Mercator. A tile is 256 points wide, whatever its pixel size."""

import math
from dataclasses import dataclass

OVERVIEW_MAX_ZOOM = 11
MAX_ZOOM = 19
TILE_SIZE_POINTS = 256
EARTH_RADIUS_M = 6_378_137
WORLD_SIZE_M = 2 * math.pi * EARTH_RADIUS_M
METRES_PER_POINT_AT_ZOOM_0 = WORLD_SIZE_M / TILE_SIZE_POINTS


@dataclass(frozen=True)
class Tile:
    zoom: int
    x: int
    y: int

    @property
    def is_valid(self) -> bool:
        return self.zoom <= MAX_ZOOM and max(self.x, self.y) < 1 << self.zoom

    @property
    def metres_per_point(self) -> float:
        return METRES_PER_POINT_AT_ZOOM_0 / (1 << self.zoom)

    def get_envelope(self, margin_points: float = 0) -> dict[str, float]:
        size = TILE_SIZE_POINTS * self.metres_per_point
        margin = margin_points * self.metres_per_point
        west = self.x * size - WORLD_SIZE_M / 2
        north = WORLD_SIZE_M / 2 - self.y * size
        return {
            "west": west - margin,
            "south": north - size - margin,
            "east": west + size + margin,
            "north": north + margin,
        }
