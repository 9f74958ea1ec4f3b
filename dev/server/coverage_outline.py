"""Writes the app's copy of the coverage area. Run it in server/ when the bundled borders change.

PYTHONPATH=.. poetry run python -m dev.server.coverage_outline
"""

import json
from pathlib import Path

import shapely

from kwispel.geodata.coverage import load_country_areas

OUTPUT_PATH = Path(__file__).parents[2] / "src/lib/geometry/coverage-outline.json"
# The margin exceeds the tolerance, so that the app refuses nothing that the server accepts.
MARGIN_DEGREES = 0.006
TOLERANCE_DEGREES = 0.004


def main() -> None:
    coverage = shapely.union_all(list(load_country_areas().values()))
    # Enclaves are left to the server.
    outline = shapely.get_exterior_ring(coverage.buffer(MARGIN_DEGREES).simplify(TOLERANCE_DEGREES))
    vertices = [[round(lon, 3), round(lat, 3)] for lon, lat in shapely.get_coordinates(outline)]
    if not shapely.Polygon(vertices).contains(coverage):
        raise ValueError(f"MARGIN_DEGREES={MARGIN_DEGREES} leaves out part of the coverage area.")
    OUTPUT_PATH.write_text(json.dumps(vertices, separators=(",", ":")) + "\n")


if __name__ == "__main__":
    main()
