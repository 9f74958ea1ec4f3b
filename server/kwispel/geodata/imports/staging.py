"""Streams records into temporary tables, in bounded memory."""

import re
from collections.abc import Callable, Iterable
from functools import lru_cache
from itertools import islice

from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.geocoder.keys import build_number_key, split_bilingual_name
from kwispel.geodata.imports.datasets import copy_rows
from kwispel.geodata.imports.records import AddressRecord, FeatureRecord, NameRecord, Record
from kwispel.geodata.models import FeatureKind
from kwispel.geodata.text import fold_text
from kwispel.geodata.tiles.grid import OVERVIEW_MAX_ZOOM

BATCH_SIZE = 50_000
LEADING_NUMBER = re.compile(r"[0-9]{1,6}\b")

DETAIL_MIN_ZOOM = OVERVIEW_MAX_ZOOM + 1
MIN_ZOOM_BY_KIND = {
    FeatureKind.ROAD_MINOR: 13,
    FeatureKind.PATH: 15,
    FeatureKind.STREAM: 14,
    FeatureKind.ROAD_SERVICE: 15,
    FeatureKind.BUILDING: 15,
}

COLUMNS_BY_TABLE = {
    "staged_features": {
        "source_id": "bigint",
        "kind": "featurekind",
        "min_zoom": "int",
        "geometry": "geometry(Geometry, 4326)",
    },
    "staged_names": {
        "kind": "geocodekind",
        "name": "text",
        "name_key": "text",
        "languages": "text",
        "alternate_names": "text",
        "geometry": "geometry(Geometry, 4326)",
    },
    "staged_addresses": {
        "street": "text",
        "name_key": "text",
        "house_number": "text",
        "number": "int",
        "number_key": "text",
        "postcode": "text",
        "town": "text",
        "geometry": "geometry(Geometry, 4326)",
    },
}
# Joins lists of names, which SQL can then aggregate like any other text.
NAME_SEPARATOR = "|"

Row = tuple[object, ...]


@lru_cache(maxsize=10_000)
def build_name_key(name: str) -> str:
    """Return a key that ignores the spelling details and the language order of a name."""
    return "/".join(sorted(fold_text(part).replace(" ", "") for part in split_bilingual_name(name)))


def build_feature_row(feature: FeatureRecord) -> Row:
    min_zoom = MIN_ZOOM_BY_KIND.get(feature.kind, DETAIL_MIN_ZOOM)
    return feature.source_id, feature.kind.value, min_zoom, feature.geometry


def build_name_row(record: NameRecord) -> Row:
    return (
        record.kind.value,
        record.name,
        build_name_key(record.name),
        NAME_SEPARATOR.join(record.name.split(" - ")),
        NAME_SEPARATOR.join(record.alternate_names),
        record.geometry,
    )


def build_address_row(address: AddressRecord) -> Row:
    number_key = build_number_key(address.house_number)
    number = LEADING_NUMBER.match(number_key)
    return (
        address.street,
        build_name_key(address.street),
        address.house_number,
        number and number.group(),
        number_key,
        address.postcode,
        address.town,
        address.geometry,
    )


def stage_batch(records: list[Record]) -> None:
    rows_by_table = {
        "staged_features": (build_feature_row(r) for r in records if isinstance(r, FeatureRecord)),
        "staged_names": (build_name_row(r) for r in records if isinstance(r, NameRecord)),
        "staged_addresses": (build_address_row(r) for r in records if isinstance(r, AddressRecord)),
    }
    for table_name, rows in rows_by_table.items():
        copy_rows(table_name, list(COLUMNS_BY_TABLE[table_name]), rows)


def stage_records(records: Iterable[Record], report_progress: Callable[[str], None]) -> None:
    for table_name, columns in COLUMNS_BY_TABLE.items():
        definitions = ", ".join(f"{name} {type_name}" for name, type_name in columns.items())
        db.session.execute(text(f"CREATE TEMP TABLE {table_name} ({definitions}) ON COMMIT DROP"))

    record_count = 0
    iterator = iter(records)
    while batch := list(islice(iterator, BATCH_SIZE)):
        stage_batch(batch)
        record_count += len(batch)
        report_progress(f"Read {record_count:,} records")
    db.session.execute(text(f"ANALYZE {', '.join(COLUMNS_BY_TABLE)}"))
