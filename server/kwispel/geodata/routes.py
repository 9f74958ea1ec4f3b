from apiflask import APIBlueprint

from kwispel.geodata.schemas import GeocodeQuery, GeocodeResults, TileMetadata

blueprint = APIBlueprint("geodata", __name__)


@blueprint.get("/geocode")
@blueprint.input(GeocodeQuery, location="query", arg_name="query")
@blueprint.output(GeocodeResults)
def geocode(query: GeocodeQuery) -> GeocodeResults:
    """Find towns, streets, addresses, postcodes and parks, best match first."""
    return GeocodeResults(results=[])


@blueprint.get("/tiles/metadata")
@blueprint.output(TileMetadata)
def get_tile_metadata() -> TileMetadata:
    """Describe the map data that the tiles show."""
    return TileMetadata(
        version="0", overview_max_zoom=11, max_zoom=19, detail_bounds=[], attribution=""
    )
