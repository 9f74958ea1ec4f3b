"""The geocoder's queries: which keys exist, toponyms by key, and addresses by toponym."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.coverage import Country
from kwispel.geodata.distance import KM_PER_DEGREE_LAT, KM_PER_DEGREE_LON, LonLat
from kwispel.geodata.geocoder.cells import NATIONWIDE_CELL, list_cells_around
from kwispel.geodata.geocoder.keys import (
    build_query_keys,
    list_one_edit_variants,
    list_spellings,
)
from kwispel.geodata.geocoder.parsing import Words
from kwispel.geodata.models import GeocodeKind

MAX_CANDIDATE_COUNT = 24
# More than the streets that share the most common name, Kerkstraat.
MAX_ROWS_PER_KEY = 1500
# Shorter keys are one edit away from too many names.
TYPO_KEY_LENGTHS = range(3, 48)
MIN_TYPO_PREFIX_LENGTH = 6
# Sorts after every character, so that `key + LAST_CHARACTER` ends the range of the prefix `key`.
LAST_CHARACTER = "\U0010ffff"

# Scores are on the scale of log10 of a town's population.
EXACT_MATCH_SCORE = 3.0
MAX_NEARNESS_SCORE = 3.5


def build_nearness_sql(table_name: str) -> str:
    """Score 3.5 at :lon and :lat, 1.8 at 10 km, and 0 from 150 km on or without a position."""
    distance_km = f"""sqrt((({table_name}.lon - :lon) * {KM_PER_DEGREE_LON}) ^ 2
                         + (({table_name}.lat - :lat) * {KM_PER_DEGREE_LAT}) ^ 2)"""
    return f"greatest(0, {MAX_NEARNESS_SCORE} - 1.6 * log(1 + {distance_km}))"


# If any key has the prefix `probe`, the smallest key >= `probe` has it.
NEXT_KEYS_QUERY = text("""
    SELECT probe, coalesce((SELECT min(key) FROM search_keys WHERE key >= probe), '')
    FROM unnest(string_to_array(:probes, ' ')) AS probe
""")

# The first scan stops early for a short prefix. The second then supplies what matters most: all
# towns and stations, and the streets around the position.
TOPONYMS_QUERY = text(f"""
    WITH hit AS (
        SELECT search_key.*, key = probe AS is_exact
        FROM unnest(string_to_array(:probes, ' ')) AS probe, LATERAL (
            SELECT * FROM search_keys WHERE key BETWEEN probe AND probe || :range_end
            ORDER BY key LIMIT :max_rows) AS search_key
        UNION ALL
        SELECT search_key.*, key = probe
        FROM unnest(string_to_array(:local_probes, ' ')) AS probe,
             unnest(CAST(:cells AS int[])) AS local_cell, LATERAL (
            SELECT * FROM search_keys
            WHERE cell = local_cell AND key BETWEEN probe AND probe || :range_end
            OFFSET 0) AS search_key
    ), best AS (
        SELECT *, relevance + {build_nearness_sql("hit")} AS score
        FROM hit, LATERAL (
            SELECT weight + is_exact::int * {EXACT_MATCH_SCORE}::float8) AS _(relevance)
        WHERE is_area OR NOT :areas_only
        ORDER BY score DESC, toponym_id, alternate_name NULLS FIRST LIMIT {3 * MAX_CANDIDATE_COUNT}
    )
    SELECT id, kind, name, alternate_name, parent, country, toponyms.lon, toponyms.lat,
           is_exact, relevance, score
    FROM best, LATERAL (SELECT * FROM toponyms WHERE id = toponym_id LIMIT 1) AS toponyms
    ORDER BY score DESC, id, alternate_name NULLS FIRST
""")

ADDRESSES_QUERY = text(f"""
    WITH address AS (
        SELECT street_id AS matched_id, * FROM addresses
        WHERE street_id = ANY(CAST(:ids AS int[])) AND number = :number
        UNION ALL
        SELECT toponyms.id, addresses.* FROM toponyms JOIN addresses ON postcode = name
        WHERE toponyms.id = ANY(CAST(:postcode_ids AS int[])) AND number = :number
    )
    SELECT matched_id, street.name AS street, house_number, number_key, postcode,
           coalesce(town, parent) AS town, address.lon, address.lat,
           {build_nearness_sql("address")} AS nearness
    FROM address JOIN toponyms AS street ON street.id = street_id
    ORDER BY length(number_key), number_key
""")


@dataclass(frozen=True)
class Candidate:
    toponym_id: int
    kind: GeocodeKind
    name: str
    alternate_name: str | None
    parent: str | None
    country: Country
    lon: float
    lat: float
    is_exact: bool
    # The score without its nearness.
    relevance: float
    score: float


@dataclass(frozen=True)
class AddressMatch:
    # The id of the street or postcode through which the address was found.
    matched_id: int
    street: str
    house_number: str
    number_key: str
    postcode: str | None
    town: str | None
    lon: float
    lat: float
    nearness: float


@dataclass(frozen=True)
class StoredNames:
    exact_names: set[Words]
    prefix_names: set[Words]

    def contains(self, name: Words, *, is_prefix: bool) -> bool:
        return name in (self.prefix_names if is_prefix else self.exact_names)


def bind_origin(origin: LonLat | None) -> dict[str, float | None]:
    return {"lon": origin.lon if origin else None, "lat": origin.lat if origin else None}


def find_stored_names(names: Iterable[Words]) -> StoredNames:
    """Tell in one query which of `names` the index holds as they were typed."""
    keys_by_name = {name: build_query_keys(name) for name in names}
    probes = " ".join(set().union(*keys_by_name.values()))
    rows = db.session.execute(NEXT_KEYS_QUERY, {"probes": probes}).all()
    exact_keys = {probe for probe, next_key in rows if next_key == probe}
    prefix_keys = {probe for probe, next_key in rows if next_key.startswith(probe)}
    return StoredNames(
        exact_names={name for name, keys in keys_by_name.items() if keys & exact_keys},
        prefix_names={name for name, keys in keys_by_name.items() if keys & prefix_keys},
    )


def find_toponyms(
    words: Words, origin: LonLat | None, *, is_prefix: bool, has_typo: bool, areas_only: bool
) -> list[Candidate]:
    """Return the best toponyms for `words`. With `has_typo`, those that are one edit away."""
    spellings = list_spellings(words)
    keys = {"".join(spelling) for spelling in spellings}
    if has_typo:
        typed_key = "".join(words)
        if len(typed_key) not in TYPO_KEY_LENGTHS:
            return []
        probes = set().union(*map(list_one_edit_variants, {typed_key, "".join(spellings[0])}))
        is_prefix = is_prefix and len(typed_key) >= MIN_TYPO_PREFIX_LENGTH
    else:
        probes = build_query_keys(words)
    parameters = bind_origin(origin) | {
        "probes": " ".join(probes),
        "local_probes": " ".join(keys) if is_prefix and not has_typo else "",
        "cells": [NATIONWIDE_CELL, *(list_cells_around(*origin) if origin else [])],
        "range_end": LAST_CHARACTER if is_prefix else "",
        "max_rows": MAX_ROWS_PER_KEY,
        "areas_only": areas_only,
    }
    candidates: dict[int, Candidate] = {}
    for row in db.session.execute(TOPONYMS_QUERY, parameters):
        candidates.setdefault(row.id, Candidate(*row))
    return list(candidates.values())[:MAX_CANDIDATE_COUNT]


def find_addresses(
    candidates: list[Candidate], number: int, origin: LonLat | None
) -> list[AddressMatch]:
    """Return the addresses with `number`, with any suffix, in the streets and postcodes given."""
    street_ids = [each.toponym_id for each in candidates if each.kind == GeocodeKind.STREET]
    postcode_ids = [each.toponym_id for each in candidates if each.kind == GeocodeKind.POSTCODE]
    if not street_ids and not postcode_ids:
        return []
    parameters = bind_origin(origin) | {
        "ids": street_ids,
        "postcode_ids": postcode_ids,
        "number": number,
    }
    return [AddressMatch(*row) for row in db.session.execute(ADDRESSES_QUERY, parameters)]
