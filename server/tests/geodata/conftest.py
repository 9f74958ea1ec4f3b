import pytest

from kwispel.geodata.imports.bundled import load_bundled_data
from kwispel.geodata.imports.datasets import compute_version, get_loaded_version
from kwispel.geodata.imports.osm import import_osm_files
from kwispel.geodata.models import DatasetName
from tests.geodata.extracts import build_sample_extract


@pytest.fixture(scope="session")
def sample_path(tmp_path_factory):
    return build_sample_extract().write(tmp_path_factory.mktemp("osm") / "sample.osm.pbf")


@pytest.fixture
def map_data(sample_path):
    """The bundled data and the sample extract, imported again only after a test replaced it."""
    load_bundled_data()
    if get_loaded_version(DatasetName.DETAIL) != compute_version([sample_path]):
        import_osm_files([sample_path], report_progress=print)
