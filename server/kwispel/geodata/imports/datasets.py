"""Replaces a dataset in one transaction, so that readers see the old rows until it commits."""

import hashlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import cast

import numpy as np
import psycopg
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry
from sqlalchemy import delete, func, select, text

from kwispel.extensions import db
from kwispel.geodata.models import (
    WEB_MERCATOR_SRID,
    Address,
    Dataset,
    DatasetName,
    MapFeature,
    MapLabel,
    SearchKey,
    Toponym,
)
from kwispel.geodata.tiles.grid import EARTH_RADIUS_M

# Increase it with any change to what an import stores, so that `geodata load` loads again.
FORMAT_VERSION = 4
IMPORT_LOCK_NAME = "geodata import"


def compute_version(paths: Iterable[Path]) -> str:
    digest = hashlib.sha256(str(FORMAT_VERSION).encode())
    for path in paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()


def get_loaded_version(name: DatasetName) -> str | None:
    return db.session.scalar(select(Dataset.version).filter_by(name=name))


def project_positions(positions: NDArray[np.float64]) -> NDArray[np.float64]:
    lon, lat = np.radians(positions).T
    return np.column_stack([EARTH_RADIUS_M * lon, EARTH_RADIUS_M * np.arcsinh(np.tan(lat))])


def encode_projected(geometry: BaseGeometry) -> str:
    """Convert a WGS 84 geometry to Web Mercator, in the form that COPY takes."""
    projected = shapely.transform(geometry, project_positions)
    return f"SRID={WEB_MERCATOR_SRID};{projected.wkb_hex}"


def copy_rows(table_name: str, columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Stream `rows` into the table with COPY, inside the session's transaction."""
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor().copy(f"COPY {table_name} ({', '.join(columns)}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)


@contextmanager
def replace_dataset(name: DatasetName, version: str) -> Iterator[Dataset]:
    """Delete the dataset's rows, let the block insert new ones, and commit unless it raises."""
    try:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(IMPORT_LOCK_NAME))))
        for model in (MapFeature, MapLabel, SearchKey, Toponym):
            db.session.execute(delete(model).filter_by(dataset=name))
        if name == DatasetName.DETAIL:
            db.session.execute(delete(Address))
        yield db.session.merge(Dataset(name=name, version=version, bounds=[]))
        db.session.execute(
            text("ANALYZE map_features, map_labels, search_keys, toponyms, addresses")
        )
        db.session.commit()
    finally:
        db.session.rollback()
