from apiflask import APIBlueprint, FileSchema
from flask import Response

from kwispel.geodata.geocoder import service as geocoder
from kwispel.geodata.schemas import GeocodeQuery, GeocodeResults, TileMetadata, TileQuery
from kwispel.geodata.tiles import service as tiles
from kwispel.geodata.tiles.grid import Tile

VERSIONED_TILE_CACHING = "public, max-age=31536000, immutable"
UNVERSIONED_TILE_CACHING = "public, max-age=3600"

blueprint = APIBlueprint("geodata", __name__)


@blueprint.get("/geocode")
@blueprint.input(GeocodeQuery, location="query", arg_name="query")
@blueprint.output(GeocodeResults)
def list_geocode_results(query: GeocodeQuery) -> GeocodeResults:
    """Find towns, streets, addresses, postcodes and parks, best match first."""
    return GeocodeResults(results=geocoder.geocode_query(query))


@blueprint.get("/tiles/metadata")
@blueprint.output(TileMetadata)
def get_tile_metadata() -> TileMetadata:
    """Describe the map data that the tiles show."""
    return tiles.get_tile_metadata()


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>.png")
@blueprint.input(TileQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/png")
def get_tile(z: int, x: int, y: int, query: TileQuery) -> Response:
    """Return the 512 px image of a 256 pt XYZ tile."""
    version = tiles.get_tile_version()
    png = tiles.get_tile_png(Tile(z, x, y), version)
    caching = VERSIONED_TILE_CACHING if query.v == version else UNVERSIONED_TILE_CACHING
    return Response(png, mimetype="image/png", headers={"Cache-Control": caching})
