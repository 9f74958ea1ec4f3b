"""Reads the map as the tile routes draw it."""

import io
import math

from PIL import Image

from tests.support.users import create_client

TILE_SIZE_PIXELS = 512


def project_to_pixel(position, zoom):
    lon, lat = position
    fractions = (lon / 360 + 0.5, 0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau)
    return [int(fraction * TILE_SIZE_PIXELS * 2**zoom) for fraction in fractions]


def get_tile_path(position, zoom):
    x, y = (pixel // TILE_SIZE_PIXELS for pixel in project_to_pixel(position, zoom))
    return f"/tiles/{zoom}/{x}/{y}.png"


def get_color(position, zoom):
    image = Image.open(io.BytesIO(create_client().get(get_tile_path(position, zoom)).data))
    x, y = (pixel % TILE_SIZE_PIXELS for pixel in project_to_pixel(position, zoom))
    return "#{:02X}{:02X}{:02X}".format(*image.convert("RGB").getpixel((x, y)))
