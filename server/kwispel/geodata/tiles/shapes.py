"""Fetches and draws a tile's lines and polygons."""

import json
from collections import defaultdict

from PIL import Image, ImageDraw
from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.tiles import style
from kwispel.geodata.tiles.grid import TILE_SIZE_POINTS, Tile

# Pillow draws without antialiasing, so shapes are drawn at twice the final size.
CANVAS_SCALE = 4
CANVAS_SIZE = TILE_SIZE_POINTS * CANVAS_SCALE
# Half the widest line: a road just outside the tile still reaches into it.
MARGIN_POINTS = 20
MIN_WIDTH_FOR_ROUND_JOINTS = 8

Path = list[list[int]]
# A line is one path. A polygon is its outer ring, followed by its holes.
Shape = list[Path]
ShapesByKind = dict[str, list[Shape]]

# Simplifying precedes clipping, so that adjacent tiles cut the same geometry.
SHAPES_QUERY = text("""
    SELECT kind, ST_AsGeoJSON(ST_TransScale(
        ST_CollectionExtract(ST_Collect(ST_ClipByBox2D(
            ST_Simplify(geometry, 1 / :pixels_per_metre),
            ST_MakeEnvelope(:west, :south, :east, :north, 3857)))),
        :offset_x, :offset_y, :pixels_per_metre, -:pixels_per_metre), 0, 0)
    FROM map_features
    WHERE geometry && ST_MakeEnvelope(:west, :south, :east, :north, 3857)
      AND min_zoom <= :zoom AND max_zoom >= :zoom
    GROUP BY kind
""")


def parse_shapes(geojson: str | None) -> list[Shape]:
    match json.loads(geojson or "null"):
        case {"type": "MultiPolygon", "coordinates": polygons}:
            return [polygon for polygon in polygons if polygon]
        case {"type": "MultiLineString", "coordinates": lines}:
            return [[line] for line in lines if line]
        case _:
            return []


def fetch_shapes(tile: Tile) -> ShapesByKind:
    """Return the features around `tile` in canvas pixels."""
    envelope = tile.get_envelope()
    parameters = tile.get_envelope(MARGIN_POINTS) | {
        "zoom": tile.zoom,
        "offset_x": -envelope["west"],
        "offset_y": -envelope["north"],
        "pixels_per_metre": CANVAS_SCALE / tile.metres_per_point,
    }
    rows = db.session.execute(SHAPES_QUERY, parameters)
    return defaultdict(list, {kind: parse_shapes(geojson) for kind, geojson in rows})


def stroke_shapes(canvas: Image.Image, shapes: list[Shape], color: str, width: float) -> None:
    draw = ImageDraw.Draw(canvas)
    pixel_width = max(1, round(width * CANVAS_SCALE))
    radius = (pixel_width - 1.5) / 2
    for path in (path for shape in shapes for path in shape):
        draw.line(path, color, pixel_width)
        if pixel_width >= MIN_WIDTH_FOR_ROUND_JOINTS:
            for x, y in path:
                draw.ellipse((x - radius + 1, y - radius + 1, x + radius, y + radius), color)


def fill_shapes(canvas: Image.Image, shapes: list[Shape], color: str) -> None:
    draw = ImageDraw.Draw(canvas)
    for outer_ring, *holes in shapes:
        if holes:
            fill_polygon_with_holes(canvas, outer_ring, holes, color)
        else:
            draw.polygon(outer_ring, color)


def fill_polygon_with_holes(
    canvas: Image.Image, outer_ring: Path, holes: list[Path], color: str
) -> None:
    """Paint through a mask of the polygon's size: Pillow's own polygons have no holes."""
    xs, ys = zip(*outer_ring, strict=True)
    left, top = min(xs), min(ys)
    mask = Image.new("1", (max(xs) - left + 1, max(ys) - top + 1))
    draw = ImageDraw.Draw(mask)
    for ring in (outer_ring, *holes):
        draw.polygon([(x - left, y - top) for x, y in ring], fill=int(ring is outer_ring))
    canvas.paste(color, (left, top), mask)


def draw_layers(
    canvas: Image.Image, layers: list[style.Layer], shapes: ShapesByKind, zoom: int
) -> None:
    for layer in layers:
        if not layer.min_zoom <= zoom <= layer.max_zoom:
            continue
        if layer.widths:
            stroke_shapes(canvas, shapes[layer.kind], layer.color, layer.get_width(zoom))
        else:
            fill_shapes(canvas, shapes[layer.kind], layer.color)


def draw_casings(canvas: Image.Image, shapes: ShapesByKind, zoom: int) -> None:
    """Outline all roads before any is filled, so that no outline crosses a junction."""
    for layer in style.ROAD_LAYERS:
        if layer.casing_color and zoom >= layer.casing_min_zoom:
            width = layer.get_width(zoom) + 2 * style.CASING_WIDTH_POINTS
            stroke_shapes(canvas, shapes[layer.kind], layer.casing_color, width)


def draw_grid(canvas: Image.Image) -> None:
    draw = ImageDraw.Draw(canvas, "RGBA")
    for offset in range(0, CANVAS_SIZE, style.GRID_SPACING_POINTS * CANVAS_SCALE):
        draw.rectangle((offset, 0, offset + CANVAS_SCALE - 1, CANVAS_SIZE), style.GRID)
        draw.rectangle((0, offset, CANVAS_SIZE, offset + CANVAS_SCALE - 1), style.GRID)


def draw_shapes(shapes: ShapesByKind, zoom: int) -> Image.Image:
    canvas = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), style.WATER)
    draw_layers(canvas, style.BASE_LAYERS, shapes, zoom)
    if zoom >= style.GRID_MIN_ZOOM:
        draw_grid(canvas)
    draw_layers(canvas, style.GROUND_LAYERS, shapes, zoom)
    draw_casings(canvas, shapes, zoom)
    draw_layers(canvas, style.ROAD_LAYERS + style.OVERLAY_LAYERS, shapes, zoom)
    return canvas
