from pydantic import Field

from kwispel.geodata.coverage import Country
from kwispel.geodata.models import GeocodeKind
from kwispel.schemas import Latitude, Longitude, RequestModel, ResponseModel, SearchText


class GeocodeQuery(RequestModel):
    q: SearchText
    lat: Latitude | None = None
    lon: Longitude | None = None


class GeocodeResult(ResponseModel):
    name: str
    matched_name: str | None = Field(
        description="The alternate name that matched, such as Luik for Liège, if `name` did not."
    )
    kind: GeocodeKind
    parent: str | None = Field(description="The town, municipality or province that it lies in.")
    country: Country
    lat: float
    lon: float


class GeocodeResults(ResponseModel):
    results: list[GeocodeResult]


class TileBounds(ResponseModel):
    west: float
    south: float
    east: float
    north: float


class TileMetadata(ResponseModel):
    version: str = Field(description="Changes with the tiles. Send it as `v` in tile URLs.")
    overview_max_zoom: int = Field(description="Past this zoom, only `detailBounds` has streets.")
    max_zoom: int
    detail_bounds: list[TileBounds]
    attribution: str


class TileQuery(RequestModel):
    v: str | None = Field(None, description="The current `version` makes the response immutable.")
