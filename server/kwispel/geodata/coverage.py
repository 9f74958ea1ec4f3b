"""The area that Kwispel covers: both countries with their beaches and territorial sea."""

from enum import StrEnum
from functools import cache

import shapely
from shapely.geometry.base import BaseGeometry

from kwispel.geodata.files import DATA_DIRECTORY, read_geojson

# About 1 m, which closes the gaps between the two polygons along their shared border.
BORDER_TOLERANCE_DEGREES = 0.00001


class Country(StrEnum):
    NL = "NL"
    BE = "BE"


@cache
def load_country_areas() -> dict[Country, BaseGeometry]:
    features = read_geojson(DATA_DIRECTORY / "coverage.geojson.gz")
    areas = {Country(properties["country"]): geometry for properties, geometry in features}
    shapely.prepare(list(areas.values()))
    return areas


def find_country(lon: float, lat: float) -> Country | None:
    """Return the country that contains the position, or None outside the coverage area."""
    areas = load_country_areas()
    for country, area in areas.items():
        if shapely.intersects_xy(area, lon, lat):
            return country
    for country, area in areas.items():
        if area.dwithin(shapely.Point(lon, lat), BORDER_TOLERANCE_DEGREES):
            return country
    return None
