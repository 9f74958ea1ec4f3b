"""Loads the overview map and the place names that ship with the server."""

import math
import re
from collections.abc import Iterator
from itertools import starmap

import shapely

from kwispel.geodata.coverage import Country, find_country
from kwispel.geodata.distance import estimate_distance_km
from kwispel.geodata.files import DATA_DIRECTORY, read_geojson
from kwispel.geodata.imports.datasets import (
    compute_version,
    copy_rows,
    encode_projected,
    get_loaded_version,
    replace_dataset,
)
from kwispel.geodata.imports.place_names import PLACE_NAMES_PATH, PlaceName, read_place_names
from kwispel.geodata.imports.provinces import list_qualified_names
from kwispel.geodata.imports.toponyms import NewToponym, store_toponyms
from kwispel.geodata.models import DatasetName, FeatureKind, GeocodeKind, LabelKind
from kwispel.geodata.tiles.grid import MAX_ZOOM, OVERVIEW_MAX_ZOOM

OVERVIEW_PATH = DATA_DIRECTORY / "overview.geojson.gz"

# Roads, rail, rivers and provinces are up to 1 km off, which shows past the overview's zoom.
ZOOM_RANGES = {
    FeatureKind.LAND_OUTSIDE: (0, MAX_ZOOM),
    FeatureKind.LAND: (0, MAX_ZOOM),
    FeatureKind.URBAN: (6, MAX_ZOOM),
    FeatureKind.LAKE: (0, MAX_ZOOM),
    FeatureKind.RIVER: (6, OVERVIEW_MAX_ZOOM),
    FeatureKind.MOTORWAY: (6, OVERVIEW_MAX_ZOOM),
    FeatureKind.ROAD_MAJOR: (8, OVERVIEW_MAX_ZOOM),
    FeatureKind.RAIL: (9, OVERVIEW_MAX_ZOOM),
    FeatureKind.PROVINCE_BORDER: (7, OVERVIEW_MAX_ZOOM),
    FeatureKind.COUNTRY_BORDER: (3, MAX_ZOOM),
}

# The first zoom for a town of at least this population.
MIN_ZOOM_BY_POPULATION = {700_000: 5, 180_000: 6, 55_000: 7, 20_000: 8, 6_000: 9, 1_500: 10, 0: 11}
# A town also waits for the zoom at which every larger town is this far away.
MIN_ISOLATION_POINTS = 30
KM_PER_POINT_AT_ZOOM_0 = 97
FRENCH_SPEAKING_PROVINCES = {"Brabant wallon", "Hainaut", "Liège", "Luxembourg", "Namur"}
# Statistical districts that nobody uses as a place name.
UNLABELLED_DISTRICT = re.compile(
    r"buiten(gebied|wijk)|verspreid|landelijk|bedrijven|industrie|e\.o\.|omgeving|[,/]| en ", re.I
)

FEATURE_COLUMNS = ("dataset", "kind", "min_zoom", "max_zoom", "geometry")
LABEL_COLUMNS = ("dataset", "kind", "text", "min_zoom", "priority", "angle_degrees", "geometry")


def list_feature_rows() -> Iterator[tuple[object, ...]]:
    for properties, geometry in read_geojson(OVERVIEW_PATH):
        kind = (
            FeatureKind.LAKE if properties["kind"] == "water" else FeatureKind(properties["kind"])
        )
        min_zoom, max_zoom = ZOOM_RANGES[kind]
        # Only the Dutch urban areas are accurate.
        if kind == FeatureKind.URBAN and find_country(*geometry.centroid.coords[0]) != Country.NL:
            max_zoom = OVERVIEW_MAX_ZOOM
        yield DatasetName.BUNDLED.value, kind.value, min_zoom, max_zoom, encode_projected(geometry)


def find_town_min_zoom(town: PlaceName, larger_towns: list[PlaceName]) -> int:
    zoom = next(zoom for size, zoom in MIN_ZOOM_BY_POPULATION.items() if town.population >= size)
    isolation_km = min((estimate_distance_km(town, other) for other in larger_towns), default=1e3)
    isolation_zoom = math.log2(MIN_ISOLATION_POINTS * KM_PER_POINT_AT_ZOOM_0 / max(isolation_km, 1))
    return max(zoom, round(isolation_zoom))


def get_town_label_kind(population: int) -> LabelKind:
    if population >= 180_000:
        return LabelKind.CITY
    return LabelKind.TOWN if population >= 20_000 else LabelKind.VILLAGE


def list_labels(places: list[PlaceName]) -> Iterator[tuple[PlaceName, LabelKind, int]]:
    """Yield each place that gets a label, with the label's kind and first zoom."""
    larger_towns: list[PlaceName] = []
    for place in sorted(places, key=lambda place: -place.population):
        match place.kind:
            case GeocodeKind.LOCALITY:
                min_zoom = find_town_min_zoom(place, larger_towns)
                yield place, get_town_label_kind(place.population), min_zoom
                if place.population >= 6_000:
                    larger_towns.append(place)
            case GeocodeKind.STATION:
                yield place, LabelKind.STATION, 14
            case GeocodeKind.NEIGHBOURHOOD:
                yield place, LabelKind.QUARTER, 12
            case GeocodeKind.DISTRICT if not UNLABELLED_DISTRICT.search(place.name):
                yield place, LabelKind.QUARTER, 12 if place.population >= 10_000 else 13


def list_label_rows(places: list[PlaceName]) -> Iterator[tuple[object, ...]]:
    for place, kind, min_zoom in list_labels(places):
        anchor = encode_projected(shapely.Point(place.lon, place.lat))
        is_bare_station = kind == LabelKind.STATION and place.is_namesake
        text = f"{get_station_word(place)} {place.name}" if is_bare_station else place.name
        yield DatasetName.BUNDLED.value, kind.value, text, min_zoom, place.population, 0, anchor


def get_station_word(station: PlaceName) -> str:
    return "Gare" if station.parent in FRENCH_SPEAKING_PROVINCES else "Station"


def build_toponym(toponym_id: int, place: PlaceName) -> NewToponym:
    alternate_names = place.alternate_names
    if place.kind == GeocodeKind.STATION:
        alternate_names = [*alternate_names, f"{get_station_word(place)} {place.name}"]
    return NewToponym(
        id=toponym_id,
        kind=place.kind,
        name=place.name,
        alternate_names=alternate_names,
        parent=place.parent or None,
        country=place.country,
        lon=place.lon,
        lat=place.lat,
        importance=place.importance,
        qualified_names=list_qualified_names(place),
    )


def load_bundled_data() -> bool:
    """Load the bundled data unless it is loaded already, and return whether anything changed."""
    version = compute_version([OVERVIEW_PATH, PLACE_NAMES_PATH])
    if get_loaded_version(DatasetName.BUNDLED) == version:
        return False
    places = read_place_names()
    with replace_dataset(DatasetName.BUNDLED, version):
        copy_rows("map_features", FEATURE_COLUMNS, list_feature_rows())
        copy_rows("map_labels", LABEL_COLUMNS, list_label_rows(places))
        store_toponyms(DatasetName.BUNDLED, list(starmap(build_toponym, enumerate(places))))
    return True
