"""Interprets OpenStreetMap tags."""

import re

from osmium.osm import TagList

from kwispel.geodata.models import FeatureKind

MAX_NAME_LENGTH = 120
ALTERNATE_NAME_KEYS = ("name:nl", "name:fr", "name:de", "name:fy", "alt_name", "official_name")
POSTCODE = re.compile(r"([1-9][0-9]{3}) ?([A-Z]{2})?")

KindsByTag = dict[str, dict[str, FeatureKind]]


def map_values(**values_by_kind: str) -> dict[str, FeatureKind]:
    """Invert `kind="value value"` arguments into a mapping from tag value to kind."""
    return {
        value: FeatureKind(kind)
        for kind, values in values_by_kind.items()
        for value in values.split()
    }


LINE_KINDS: KindsByTag = {
    "highway": map_values(
        motorway="motorway motorway_link trunk trunk_link",
        road_major="primary primary_link secondary secondary_link tertiary tertiary_link",
        road_minor="residential unclassified living_street pedestrian road busway",
        road_service="service track",
        path="footway path cycleway bridleway steps",
    ),
    "railway": map_values(rail="rail light_rail narrow_gauge"),
    "waterway": map_values(canal="river canal", stream="stream ditch drain"),
}
AREA_KINDS: KindsByTag = {
    "natural": map_values(
        water="water",
        forest="wood",
        grass="grassland heath scrub wetland",
        sand="beach sand dune",
    ),
    "waterway": map_values(water="riverbank dock"),
    "leisure": map_values(grass="park garden dog_park pitch golf_course playground common"),
    "landuse": map_values(
        water="basin reservoir",
        forest="forest",
        grass="grass village_green recreation_ground cemetery allotments",
        farmland="farmland meadow orchard vineyard",
        residential="residential commercial retail industrial farmyard railway",
    ),
}
PARK_VALUES = {
    "leisure": {"park", "dog_park", "nature_reserve", "garden"},
    "landuse": {"forest", "recreation_ground"},
    "natural": {"wood", "beach", "heath"},
}


def find_kind(tags: TagList, kinds_by_tag: KindsByTag) -> FeatureKind | None:
    for key, kinds in kinds_by_tag.items():
        if kind := kinds.get(tags.get(key) or ""):
            return kind
    return None


def find_area_kind(tags: TagList) -> FeatureKind | None:
    if tags.get("building", "no") != "no":
        return FeatureKind.BUILDING
    if tags.get("highway") == "pedestrian" and tags.get("area") == "yes":
        return FeatureKind.ROAD_AREA
    return find_kind(tags, AREA_KINDS)


def is_drawn_as_line(tags: TagList) -> bool:
    """Leave out what is underground, and the pavements and sidings that only add clutter."""
    return not (
        tags.get("area") == "yes"
        or tags.get("tunnel") == "culvert"
        or (tags.get("tunnel") == "yes" and "highway" not in tags)
        or tags.get("footway") in {"sidewalk", "crossing"}
        or tags.get("service") in {"parking_aisle", "driveway", "yard", "siding", "crossover"}
        or "indoor" in tags
    )


def is_park(tags: TagList) -> bool:
    return any(tags.get(key) in values for key, values in PARK_VALUES.items())


def get_name(tags: TagList, key: str) -> str | None:
    name = " ".join((tags.get(key) or "").split())
    return name if 0 < len(name) <= MAX_NAME_LENGTH else None


def list_alternate_names(tags: TagList, name: str) -> list[str]:
    names = (get_name(tags, key) for key in ALTERNATE_NAME_KEYS)
    return [other for other in names if other and other not in name]


def list_house_numbers(tags: TagList) -> list[str]:
    """Split "14,16" into its numbers. "9-2" and "29-31" each stay one."""
    numbers = re.split(r"[,;]", tags.get("addr:housenumber") or "")
    return [number.strip() for number in numbers if number.strip()]


def get_postcode(tags: TagList) -> str | None:
    """Return the postcode as "3511 AB" or "1000", or None if it has another form."""
    match = POSTCODE.fullmatch((tags.get("addr:postcode") or "").upper())
    return " ".join(filter(None, match.groups())) if match else None
