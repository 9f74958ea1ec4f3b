"""A grid of cells of about 11 km, which lets a short prefix be searched near a position."""

import math

CELL_WIDTH_DEGREES = 0.16
CELL_HEIGHT_DEGREES = 0.1
CELLS_PER_ROW = 10_000
# The cell of towns and stations, which are found from anywhere.
NATIONWIDE_CELL = -1


def get_cell(lon: float, lat: float) -> int:
    row, column = math.floor(lat / CELL_HEIGHT_DEGREES), math.floor(lon / CELL_WIDTH_DEGREES)
    return row * CELLS_PER_ROW + column


def list_cells_around(lon: float, lat: float) -> list[int]:
    centre = get_cell(lon, lat)
    return [centre + row * CELLS_PER_ROW + column for row in (-1, 0, 1) for column in (-1, 0, 1)]
