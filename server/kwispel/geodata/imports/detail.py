"""Replaces the street detail: its map, its labels and its geocoder index."""

from collections.abc import Callable, Iterable, Sequence

from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.imports.datasets import replace_dataset
from kwispel.geodata.imports.detail_index import store_addresses, store_detail_toponyms
from kwispel.geodata.imports.detail_map import store_detail_map
from kwispel.geodata.imports.records import Record
from kwispel.geodata.imports.staging import stage_records
from kwispel.geodata.models import DatasetName

# West, south, east and north.
Bounds = tuple[float, float, float, float]


def replace_street_detail(
    records: Iterable[Record],
    version: str,
    bounds: Sequence[Bounds],
    report_progress: Callable[[str], None],
) -> None:
    """Store `records` in place of the current street detail, or change nothing on an error."""
    with replace_dataset(DatasetName.DETAIL, version) as dataset:
        dataset.bounds = [list(area_bounds) for area_bounds in bounds]
        # The default of 4 MB makes sorting a country's buildings take many passes over the disk.
        db.session.execute(text("SET LOCAL work_mem = '128MB'"))
        stage_records(records, report_progress)
        report_progress("Building the map")
        store_detail_map()
        report_progress("Indexing streets, parks and postcodes")
        store_detail_toponyms()
        report_progress("Indexing house numbers")
        store_addresses()
