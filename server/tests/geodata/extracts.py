"""Writes small, invented OpenStreetMap files."""

import osmium
from osmium.osm import mutable

UTRECHT = (5.12, 52.09)
BRUSSELS = (4.35, 50.85)
MISSING_NODE_ID = 999_999


def shift_position(origin, east_m, north_m=0):
    return origin[0] + east_m / 68_400, origin[1] + north_m / 111_200


def build_square(corner, size_m):
    steps = [(0, 0), (size_m, 0), (size_m, size_m), (0, size_m), (0, 0)]
    return [shift_position(corner, *step) for step in steps]


class Extract:
    def __init__(self):
        self.nodes, self.ways, self.relations = [], [], []

    def add_node(self, position, tags=None):
        self.nodes.append(mutable.Node(id=len(self.nodes) + 1, location=position, tags=tags or {}))
        return len(self.nodes)

    def add_way(self, positions, tags=None):
        """A position of None refers to a node that is not in the file."""
        node_ids = {each: self.add_node(each) for each in dict.fromkeys(positions) if each}
        nodes = [node_ids.get(each, MISSING_NODE_ID) for each in positions]
        self.ways.append(mutable.Way(id=len(self.ways) + 1, nodes=nodes, tags=tags or {}))
        return len(self.ways)

    def add_relation(self, members, tags):
        self.relations.append(
            mutable.Relation(id=len(self.relations) + 1, members=members, tags=tags)
        )

    def add_street(self, start, name, tags=None):
        street_tags = {"highway": "residential", "name": name} | (tags or {})
        self.add_way([start, shift_position(start, 300)], street_tags)

    def add_address(self, position, street, house_number, postcode="", town=""):
        tags = {"street": street, "housenumber": house_number, "postcode": postcode, "city": town}
        return self.add_node(position, {f"addr:{key}": text for key, text in tags.items() if text})

    def write(self, path):
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for entity in (*self.nodes, *self.ways, *self.relations):
                writer.add(entity)
        return path


def add_utrecht(extract):
    extract.add_street(UTRECHT, "Oudegracht")
    for index, house_number in enumerate(["99", "99A", "9-2", "92", "43-BS", "14,16", "7B"]):
        position = shift_position(UTRECHT, 20 * index, 10)
        extract.add_address(position, "Oudegracht", house_number, "3511AB", "Utrecht")
    names = ["Burgemeester Reigerstraat", "1e Daalsedijk", "Plein 1944", "Sint Jacobsstraat"]
    for index, name in enumerate([*names, "Kerkstraat"], start=1):
        extract.add_street(shift_position(UTRECHT, 0, -100 * index), name)

    park_tags = {"leisure": "park", "name": "Wilhelminapark"}
    extract.add_way(build_square(shift_position(UTRECHT, 0, 200), 200), park_tags)
    shore = extract.add_way(build_square(shift_position(UTRECHT, 400, 200), 300))
    island = extract.add_way(build_square(shift_position(UTRECHT, 500, 300), 100))
    lake_members = [("w", shore, "outer"), ("w", island, "inner")]
    extract.add_relation(lake_members, {"type": "multipolygon", "natural": "water"})


def add_brussels(extract):
    name = "Rue du Canal - Vaartstraat"
    extract.add_street(BRUSSELS, name, {"name:fr": "Rue du Canal", "name:nl": "Vaartstraat"})
    extract.add_street(shift_position(BRUSSELS, 300), "Vaartstraat - Rue du Canal")
    extract.add_address(shift_position(BRUSSELS, 20, 10), name, "45", "1000", "Bruxelles - Brussel")
    house_tags = {"building": "yes", "addr:housenumber": "27"}
    house = extract.add_way(build_square(shift_position(BRUSSELS, 60, 10), 10), house_tags)
    extract.add_relation([("w", house, "house")], {"type": "associatedStreet", "name": name})
    extract.add_street(shift_position(BRUSSELS, 0, 200), "Boulevard Anspach - Anspachlaan")
    extract.add_street(shift_position(BRUSSELS, 0, 400), "Kerkstraat")


def build_sample_extract():
    extract = Extract()
    add_utrecht(extract)
    add_brussels(extract)
    for number in range(1, 21):
        extract.add_address(
            shift_position((6.3, 52.5), 10 * number), "Esweg", str(number), town="Kleindorp"
        )
    return extract
