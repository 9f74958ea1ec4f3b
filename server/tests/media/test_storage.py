import pytest

from kwispel.media.errors import StorageUnavailableError
from kwispel.media.storage import DiskStorage, create_storage
from tests.support.s3 import run_s3_server


@pytest.fixture(scope="module")
def s3_settings(settings):
    with run_s3_server(settings) as s3_settings:
        yield s3_settings


@pytest.fixture(params=["disk", "s3"])
def storage(request, tmp_path, s3_settings):
    return DiskStorage(tmp_path) if request.param == "disk" else create_storage(s3_settings)


def test_written_file_can_be_read(storage):
    storage.write_file("ab/written.jpg", b"content")

    assert storage.read_file("ab/written.jpg") == b"content"


def test_deleted_file_reads_as_none(storage):
    storage.write_file("ab/deleted.jpg", b"content")

    storage.delete_file("ab/deleted.jpg")

    assert storage.read_file("ab/deleted.jpg") is None


def test_deleting_a_missing_file_succeeds(storage):
    storage.delete_file("cd/missing.jpg")

    assert storage.read_file("cd/missing.jpg") is None


def test_missing_bucket_is_an_outage_and_not_a_missing_file(s3_settings):
    storage = create_storage(s3_settings.model_copy(update={"s3_bucket": "missing"}))

    with pytest.raises(StorageUnavailableError):
        storage.read_file("ab/written.jpg")
