"""Which fields a place of each category has, and the columns that follow from them."""

from typing import Any

import shapely
from geoalchemy2.shape import from_shape
from pydantic.alias_generators import to_camel

from kwispel.errors import ValidationFailedError
from kwispel.geodata.coverage import find_country
from kwispel.places.enums import Category
from kwispel.places.errors import OutsideCoverageError
from kwispel.places.geometry import build_valid_polygon, measure_area_m2
from kwispel.places.inputs import PlaceChanges
from kwispel.places.models import Place

ZONE_FIELDS = {
    "polygon",
    "seasonal",
    "season_note",
    "leash_periods",
    "default_leash_rule",
    "is_fenced",
    "has_swimming_water",
    "has_lighting",
}
FIELDS_BY_CATEGORY = {
    Category.OFFLEASH_ZONE: ZONE_FIELDS,
    Category.DOG_BEACH: ZONE_FIELDS,
    Category.HOSPITALITY: {"point", "venue_type", "dogs_inside"},
    Category.WATER_POINT: {"point", "is_closed_in_winter"},
    Category.WASH_AREA: {"point"},
    Category.SHOP: {"point"},
}
COMMON_FIELDS = {"category", "title", "description"}
# Required wherever they apply.
REQUIRED_FIELDS = {
    "category",
    "title",
    "point",
    "polygon",
    "venue_type",
    "dogs_inside",
    "seasonal",
    "default_leash_rule",
}


def read_fields(place: Place) -> dict[str, Any]:
    """Return the fields of `place` that its author can change."""
    fields = {name: getattr(place, name) for name in PlaceChanges.model_fields if name != "point"}
    point = None if place.category.is_zone else {"lat": place.lat, "lon": place.lon}
    return fields | {"point": point}


def build_columns(fields: dict[str, Any]) -> dict[str, Any]:
    """Validate a place's complete `fields`, and return the values of its columns."""
    applicable_names = list_applicable_fields(fields)
    missing_names = [name for name in applicable_names & REQUIRED_FIELDS if fields[name] is None]
    if missing_names:
        raise ValidationFailedError({to_camel(name): ["Field required"] for name in missing_names})

    columns = {
        name: fields[name] if name in applicable_names else None
        for name in PlaceChanges.model_fields
    }
    columns["description"] = columns["description"] or ""
    columns["season_note"] = columns["season_note"] or None
    columns["leash_periods"] = columns["leash_periods"] or []
    point = columns.pop("point")
    return columns | build_geometry_columns(point, columns["polygon"])


def list_applicable_fields(fields: dict[str, Any]) -> set[str]:
    names = COMMON_FIELDS | FIELDS_BY_CATEGORY.get(fields["category"], set())
    has_schedule = fields["seasonal"] and fields["leash_periods"]
    return names if has_schedule else names - {"leash_periods", "default_leash_rule"}


def build_geometry_columns(point: Any, vertices: Any) -> dict[str, Any]:
    shape: shapely.Point | shapely.Polygon
    if vertices is None:
        shape = shapely.Point(point["lon"], point["lat"])
        zone_columns = {}
    else:
        shape = build_valid_polygon(vertices)
        zone_columns = {
            "polygon": [list(vertex) for vertex in shape.exterior.coords[:-1]],
            "area_m2": round(measure_area_m2(shape), 1),
        }

    centroid = shape.centroid
    country = find_country(centroid.x, centroid.y)
    if country is None:
        raise OutsideCoverageError
    return {
        "geometry": from_shape(shape, srid=4326),
        "lat": centroid.y,
        "lon": centroid.x,
        "country": country,
        "area_m2": None,
        **zone_columns,
    }
