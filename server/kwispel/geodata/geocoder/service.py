"""Answers a query with the best results of all its readings."""

from collections.abc import Iterator
from dataclasses import replace
from enum import Enum, auto
from functools import cache

from kwispel.geodata.distance import LonLat, estimate_distance_km
from kwispel.geodata.geocoder.keys import split_bilingual_name
from kwispel.geodata.geocoder.lookup import (
    AddressMatch,
    Candidate,
    StoredNames,
    find_addresses,
    find_stored_names,
    find_toponyms,
)
from kwispel.geodata.geocoder.parsing import Reading, list_readings
from kwispel.geodata.models import GeocodeKind
from kwispel.geodata.schemas import GeocodeQuery, GeocodeResult
from kwispel.geodata.text import fold_text

MAX_RESULT_COUNT = 8
MAX_AREAS_PER_READING = 3
AREA_RADIUS_KM = 12
DUPLICATE_RADIUS_KM = 0.5
# Results that score this far under the best one are left out.
MAX_SCORE_GAP = 8

EXACT_NUMBER_SCORE = 4
OTHER_SUFFIX_SCORE = 1
UNKNOWN_NUMBER_SCORE = -2
NAMED_TOWN_SCORE = 1.5
AREA_SCORE_FACTOR = 0.2
# Offsets the nearness that a name has by lying in its area, so "den haag" stays one name.
SPLIT_QUERY_PENALTY = 2
TYPO_PENALTY = 2


class TypoLocation(Enum):
    NOWHERE = auto()
    NAME = auto()
    AREA = auto()


def build_address(toponym: Candidate, address: AddressMatch, number_key: str) -> Candidate:
    is_exact_number = address.number_key == number_key
    relevance = toponym.relevance + (EXACT_NUMBER_SCORE if is_exact_number else OTHER_SUFFIX_SCORE)
    alternate_name = toponym.alternate_name
    return replace(
        toponym,
        kind=GeocodeKind.ADDRESS,
        name=f"{address.street} {address.house_number}",
        alternate_name=alternate_name and f"{alternate_name} {address.house_number}",
        parent=" ".join(filter(None, [address.postcode, address.town])) or None,
        lon=address.lon,
        lat=address.lat,
        relevance=relevance,
        score=relevance + address.nearness,
    )


def resolve_house_number(
    toponyms: list[Candidate], number_key: str, origin: LonLat | None
) -> Iterator[Candidate]:
    """Yield the addresses with the number, and in their place each street that lacks it."""
    addresses = find_addresses(toponyms, int(number_key.split()[0]), origin)
    for toponym in toponyms:
        matches = [address for address in addresses if address.matched_id == toponym.toponym_id]
        yield from (build_address(toponym, address, number_key) for address in matches)
        if not matches and toponym.kind in (GeocodeKind.STREET, GeocodeKind.POSTCODE):
            yield replace(toponym, score=toponym.score + UNKNOWN_NUMBER_SCORE)


def score_within_area(candidate: Candidate, area: Candidate) -> Candidate:
    parent = f" {fold_text(candidate.parent or '')} "
    is_named = any(f" {fold_text(name)} " in parent for name in split_bilingual_name(area.name))
    area_score = AREA_SCORE_FACTOR * area.score + (NAMED_TOWN_SCORE if is_named else 0)
    return replace(candidate, score=candidate.score + area_score - SPLIT_QUERY_PENALTY)


def is_named_district(area: Candidate, reading: Reading) -> bool:
    """Require the whole name, since "markt" is also an exact key of Centrale Markt."""
    return area.kind == GeocodeKind.DISTRICT and fold_text(area.name) == " ".join(reading.area)


def can_match(reading: Reading, typo: TypoLocation, stored_names: StoredNames) -> bool:
    """Tell whether the index holds each part of `reading` in which no typo is assumed."""
    has_name = stored_names.contains(reading.name, is_prefix=not reading.is_area_last)
    has_area = not reading.area or stored_names.contains(
        reading.area, is_prefix=reading.is_area_last
    )
    return (has_name or typo is TypoLocation.NAME) and (has_area or typo is TypoLocation.AREA)


def list_stages(readings: list[Reading]) -> Iterator[tuple[TypoLocation, list[Reading]]]:
    """Yield the readings to try for each location of a typo, those in postal order first."""
    stored_names = find_stored_names(
        words for reading in readings for words in (reading.name, reading.area) if words
    )
    for typo in TypoLocation:
        viable_readings = [each for each in readings if can_match(each, typo, stored_names)]
        yield typo, [each for each in viable_readings if each.is_postal_order]
        yield typo, [each for each in viable_readings if not each.is_postal_order]


class Search:
    def __init__(self, origin: LonLat | None) -> None:
        self.origin = origin
        # Readings share their parts, so each lookup is made once.
        self.find_toponyms = cache(find_toponyms)

    def match_name(
        self, reading: Reading, origin: LonLat | None, typo: TypoLocation
    ) -> list[Candidate]:
        toponyms = self.find_toponyms(
            reading.name,
            origin,
            is_prefix=not reading.is_area_last,
            has_typo=typo is TypoLocation.NAME,
            areas_only=False,
        )
        if reading.number_key is None:
            return toponyms
        return list(resolve_house_number(toponyms, reading.number_key, origin))

    def match_areas(self, reading: Reading, typo: TypoLocation) -> list[Candidate]:
        areas = self.find_toponyms(
            reading.area,
            self.origin,
            is_prefix=reading.is_area_last,
            has_typo=typo is TypoLocation.AREA,
            areas_only=True,
        )
        exact_areas = [area for area in areas if area.is_exact]
        return (exact_areas or areas)[:MAX_AREAS_PER_READING]

    def match_reading(self, reading: Reading, typo: TypoLocation) -> list[Candidate]:
        if not reading.area:
            return [] if typo is TypoLocation.AREA else self.match_name(reading, self.origin, typo)
        return [
            score_within_area(candidate, area)
            for area in self.match_areas(reading, typo)
            for candidate in self.match_name(reading, LonLat(area.lon, area.lat), typo)
            if estimate_distance_km(candidate, area) < AREA_RADIUS_KM
        ]

    def is_whole_name(self, query: str) -> bool:
        """Tell whether `query` is one name, as "Bergen aan Zee" is, and not a name in an area."""
        folded_query = fold_text(query)
        if " " not in folded_query:
            return False
        reading = Reading(tuple(folded_query.split()), (), None, is_area_last=False)
        matches = self.match_name(reading, self.origin, TypoLocation.NOWHERE)
        return any(fold_text(match.name) == folded_query for match in matches)

    def find_candidates(self, readings: list[Reading]) -> list[Candidate]:
        """Stop at the first stage with a match that accounts for the whole query."""
        candidates = []
        for typo, stage_readings in list_stages(readings):
            is_explained = False
            for reading in stage_readings:
                matches = self.match_reading(reading, typo)
                is_explained |= any(
                    reading.number_key is None or match.kind == GeocodeKind.ADDRESS
                    for match in matches
                )
                penalty = 0 if typo is TypoLocation.NOWHERE else TYPO_PENALTY
                candidates += [replace(match, score=match.score - penalty) for match in matches]
            if is_explained:
                break
        return candidates

    def find_named_towns(self, readings: list[Reading]) -> list[Candidate]:
        """Return the town that a query names beside something that is not in the index.

        Some villages are bundled only as a district, so a district with a unique name counts too.
        """
        towns, districts = [], []
        for reading in readings:
            areas = self.match_areas(reading, TypoLocation.NOWHERE) if reading.area else []
            exact_areas = [area for area in areas if area.is_exact]
            towns += [area for area in exact_areas if area.kind == GeocodeKind.LOCALITY]
            if len(exact_areas) == 1 and is_named_district(exact_areas[0], reading):
                districts += exact_areas
        return towns or districts


def is_duplicate(candidate: Candidate, other: Candidate) -> bool:
    """Tell whether both are one thing, found through two readings or mapped twice."""
    return (
        candidate.kind == other.kind
        and candidate.name == other.name
        and estimate_distance_km(candidate, other) < DUPLICATE_RADIUS_KM
    )


def select_best(candidates: list[Candidate]) -> list[Candidate]:
    ranked = sorted(candidates, key=lambda candidate: -candidate.score)
    best: list[Candidate] = []
    for candidate in ranked:
        if len(best) == MAX_RESULT_COUNT or ranked[0].score - candidate.score > MAX_SCORE_GAP:
            break
        if not any(is_duplicate(candidate, other) for other in best):
            best.append(candidate)
    return best


def build_result(candidate: Candidate) -> GeocodeResult:
    # "Station Venlo" tells nothing that the name Venlo and its kind do not.
    is_redundant = candidate.name in (candidate.alternate_name or "")
    return GeocodeResult(
        name=candidate.name,
        matched_name=None if is_redundant else candidate.alternate_name,
        kind=candidate.kind,
        parent=candidate.parent,
        country=candidate.country,
        lat=round(candidate.lat, 6),
        lon=round(candidate.lon, 6),
    )


def geocode_query(query: GeocodeQuery) -> list[GeocodeResult]:
    origin = None if query.lon is None or query.lat is None else LonLat(query.lon, query.lat)
    search, readings = Search(origin), list_readings(query.q)
    if search.is_whole_name(query.q):
        readings = [reading for reading in readings if not reading.area]
    candidates = search.find_candidates(readings) or search.find_named_towns(readings)
    return [build_result(candidate) for candidate in select_best(candidates)]
