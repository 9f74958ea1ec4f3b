import pytest
from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.geodata.models import Address, MapFeature, MapLabel, SearchKey, Toponym
from kwispel.geodata.tiles import style
from tests.geodata.extracts import UTRECHT, Extract, shift_position
from tests.geodata.pixels import get_color

pytestmark = pytest.mark.usefixtures("map_data")

# In the sea off Scheveningen, where the overview has no land.
OFFSHORE = (4.22, 52.13)


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["geodata", *map(str, arguments)])


@pytest.fixture
def import_extract(run_command, tmp_path):
    return lambda extract: run_command("import-osm", extract.write(tmp_path / "other.osm.pbf"))


def count_rows():
    models = (MapFeature, MapLabel, Toponym, SearchKey, Address)
    return [db.session.scalar(select(func.count()).select_from(model)) for model in models]


def build_street_extract(start=UTRECHT):
    extract = Extract()
    extract.add_street(start, "Nieuwe Weg")
    return extract


def test_loading_again_changes_nothing(run_command):
    assert run_command("load").output == "The bundled data is up to date.\n"


def test_import_reports_progress(run_command, sample_path):
    assert "Reading sample.osm.pbf\nRead " in run_command("import-osm", sample_path).output


def test_importing_again_adds_no_rows(run_command, sample_path):
    expected = count_rows()

    run_command("import-osm", sample_path)

    assert count_rows() == expected


def test_overlapping_files_add_no_rows(run_command, sample_path):
    expected = count_rows()

    run_command("import-osm", sample_path, sample_path)

    assert count_rows() == expected


def test_import_replaces_the_previous_one(import_extract, guest_client):
    import_extract(build_street_extract())

    assert guest_client.get("/geocode?q=oudegracht+99").json["results"] == []


def test_import_changes_the_tile_version(import_extract, guest_client):
    previous_version = guest_client.get("/tiles/metadata").json["version"]

    import_extract(build_street_extract())

    assert guest_client.get("/tiles/metadata").json["version"] != previous_version


def test_way_with_a_missing_node_keeps_its_other_stretches(import_extract):
    extract = Extract()
    positions = [
        UTRECHT,
        shift_position(UTRECHT, 100),
        None,
        shift_position(UTRECHT, 300),
        shift_position(UTRECHT, 400),
    ]
    extract.add_way(positions, {"highway": "primary"})

    import_extract(extract)

    is_road = [
        get_color(shift_position(UTRECHT, east_m), 17) == style.ROAD for east_m in (50, 200, 350)
    ]
    assert is_road == [True, False, True]


def test_coastline_has_land_on_its_left(import_extract):
    extract = build_street_extract(OFFSHORE)
    southward = [shift_position(OFFSHORE, -200, 1000), shift_position(OFFSHORE, -200, -1000)]
    extract.add_way(southward, {"natural": "coastline"})
    extract.add_node(shift_position(OFFSHORE, -1000))

    import_extract(extract)

    colors = [get_color(shift_position(OFFSHORE, east_m, 500), 15) for east_m in (-230, -170)]
    assert colors == [style.WATER, style.LAND]


@pytest.mark.parametrize("file_name", ["notes.txt", "notes.osm.pbf", "notes.osm"])
def test_unreadable_file_is_refused_with_a_sentence(run_command, tmp_path, file_name):
    path = tmp_path / file_name
    path.write_text("This is not a map.")

    result = run_command("import-osm", path)

    assert result.exit_code == 1
    assert result.output.startswith(f"Error: {path} is not a readable OpenStreetMap file")


def test_file_from_another_country_is_refused(import_extract):
    result = import_extract(build_street_extract(start=(2.35, 48.85)))

    assert "holds nothing in the Netherlands or Belgium" in result.output


def test_failure_after_a_good_file_keeps_the_previous_data(run_command, sample_path, tmp_path):
    truncated_path = tmp_path / "truncated.osm.pbf"
    truncated_path.write_bytes(sample_path.read_bytes()[:-20])
    good_path = build_street_extract().write(tmp_path / "good.osm.pbf")
    expected = count_rows()

    result = run_command("import-osm", good_path, truncated_path)

    assert (result.exit_code, count_rows()) == (1, expected)


def test_file_without_map_content_keeps_the_previous_data(import_extract):
    extract = Extract()
    extract.add_node(UTRECHT)
    expected = count_rows()

    result = import_extract(extract)

    assert (result.exit_code, count_rows()) == (1, expected)
