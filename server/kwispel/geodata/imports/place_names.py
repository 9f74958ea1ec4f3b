"""Reads the bundled names of towns, municipalities, districts and stations."""

import math
import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache, partial

from kwispel.geodata.coverage import Country
from kwispel.geodata.distance import estimate_distance_km
from kwispel.geodata.files import DATA_DIRECTORY, read_csv
from kwispel.geodata.models import GeocodeKind
from kwispel.geodata.text import fold_text

PLACE_NAMES_PATH = DATA_DIRECTORY / "place_names.csv.gz"
MIN_POPULATION = 500
NAMESAKE_RADIUS_KM = {
    GeocodeKind.LOCALITY: 3,
    GeocodeKind.MUNICIPALITY: 20,
    GeocodeKind.NEIGHBOURHOOD: 6,
    GeocodeKind.DISTRICT: 6,
    GeocodeKind.STATION: 6,
}
# What the statistics office adds to a name: "Wijk 03 Overvecht", "Bergen (NH.)".
ADMINISTRATIVE_AFFIX = re.compile(r"^Wijk \d+:? *| \(\w+\.\)$")
PARENT_NAMES = {
    "'s-Gravenhage": "Den Haag",
    "Brussels Hoofdstedelijk Gewest": "Brussel",
    "Fryslan": "Fryslân",
    "Henegouwen": "Hainaut",
    "Luik": "Liège",
    "Luxemburg": "Luxembourg",
    "Namen": "Namur",
    "Provincie Antwerpen": "Antwerpen",
    "Sudwest-Fryslan": "Súdwest-Fryslân",
    "Waals-Brabant": "Brabant wallon",
}


@dataclass
class PlaceName:
    kind: GeocodeKind
    name: str
    alternate_names: list[str]
    parent: str
    country: Country
    population: int
    lon: float
    lat: float
    is_namesake: bool = False
    province: str | None = None

    @property
    def importance(self) -> float:
        size = math.log10(self.population)
        match self.kind:
            case GeocodeKind.LOCALITY:
                return size
            case GeocodeKind.MUNICIPALITY:
                return size - 1
            case GeocodeKind.STATION if self.is_namesake:
                return 1
            case GeocodeKind.STATION:
                return 4 if "Centra" in self.name else 3
            case _:
                return size - 1.5


def parse_row(row: dict[str, str]) -> PlaceName:
    return PlaceName(
        kind=GeocodeKind(row["kind"]),
        name=ADMINISTRATIVE_AFFIX.sub("", row["name"]),
        # "Brussel (Elsene)" would make every commune a match for "brussel".
        alternate_names=[
            name for name in row["alternate_names"].split("|") if name and "(" not in name
        ],
        parent=PARENT_NAMES.get(row["parent"], ADMINISTRATIVE_AFFIX.sub("", row["parent"])),
        country=Country(row["country"]),
        population=max(int(row["population"] or 0), MIN_POPULATION),
        lon=float(row["lon"]),
        lat=float(row["lat"]),
    )


def mark_namesakes(places: list[PlaceName]) -> None:
    """Mark each place that has the name of a nearby place of a more prominent kind."""
    kinds = list(NAMESAKE_RADIUS_KM)
    places_by_name: dict[str, list[PlaceName]] = defaultdict(list)
    for place in sorted(places, key=lambda place: (kinds.index(place.kind), -place.population)):
        place.is_namesake = any(
            estimate_distance_km(place, other) < NAMESAKE_RADIUS_KM[place.kind]
            for other in places_by_name[fold_text(place.name)]
        )
        for name in (place.name, *place.alternate_names):
            places_by_name[fold_text(name)].append(place)


def assign_provinces(places: list[PlaceName]) -> None:
    """Set each province. It is also a Dutch town's parent where that would repeat its name."""
    municipalities_by_name: dict[str, list[PlaceName]] = defaultdict(list)
    for place in places:
        if place.kind == GeocodeKind.MUNICIPALITY:
            municipalities_by_name[PARENT_NAMES.get(place.name, place.name)].append(place)
    for place in places:
        if place.country == Country.BE or place.kind == GeocodeKind.MUNICIPALITY:
            place.province = place.parent
        elif municipalities := municipalities_by_name[place.parent]:
            # Both Noord-Holland and Limburg have a Bergen.
            place.province = min(municipalities, key=partial(estimate_distance_km, place)).parent
            if place.kind == GeocodeKind.LOCALITY and place.parent.startswith(place.name):
                place.parent = place.province


@cache
def read_place_names() -> list[PlaceName]:
    """Return the bundled names. Of a town's namesakes, only the station is kept."""
    places = [place for place in map(parse_row, read_csv(PLACE_NAMES_PATH)) if place.name]
    mark_namesakes(places)
    assign_provinces(places)
    return [place for place in places if not place.is_namesake or place.kind == GeocodeKind.STATION]
