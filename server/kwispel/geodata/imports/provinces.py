"""The ways in which people add a province to a town's name: "Bergen NH", "Hengelo (Gld)"."""

from kwispel.geodata.imports.place_names import PlaceName
from kwispel.geodata.models import GeocodeKind

# Not districts: "Centrum Utrecht" means the city, not each Centrum of the province.
QUALIFIED_KINDS = {GeocodeKind.LOCALITY, GeocodeKind.MUNICIPALITY}
OTHER_SPELLINGS_BY_PROVINCE = {
    "Brabant wallon": ["Waals-Brabant"],
    "Drenthe": ["Dr"],
    "Flevoland": ["Fl"],
    "Fryslân": ["Friesland", "Fr", "Frl"],
    "Gelderland": ["Gld", "Gl"],
    "Groningen": ["Gr", "Gn"],
    "Hainaut": ["Henegouwen"],
    "Liège": ["Luik"],
    "Limburg": ["L", "Lb"],
    "Luxembourg": ["Luxemburg"],
    "Namur": ["Namen"],
    "Noord-Brabant": ["Brabant", "NB", "NBr"],
    "Noord-Holland": ["NH"],
    "Oost-Vlaanderen": ["OVl"],
    "Overijssel": ["Ov"],
    "Utrecht": ["Ut", "Utr"],
    "West-Vlaanderen": ["WVl"],
    "Zeeland": ["Zld", "Zl"],
    "Zuid-Holland": ["ZH"],
}


def list_qualified_names(place: PlaceName) -> list[str]:
    if not place.province or place.kind not in QUALIFIED_KINDS:
        return []
    spellings = [place.province, *OTHER_SPELLINGS_BY_PROVINCE.get(place.province, [])]
    return [f"{place.name} {spelling}" for spelling in spellings]
