import pytest
from sqlalchemy import func, update

from kwispel.extensions import db
from kwispel.media.errors import StorageUnavailableError
from kwispel.media.models import MediaDeletion
from kwispel.media.service import delete_due_media, retain_media, store_image
from kwispel.media.storage import DiskStorage
from tests.support.places import build_image_file, list_stored_media_ids


def make_deletions_due():
    db.session.execute(update(MediaDeletion).values(due_at=func.now()))
    db.session.commit()


@pytest.fixture
def media_id():
    return store_image(build_image_file()).media_id


def test_upload_in_progress_is_left_alone(media_id):
    delete_due_media()

    assert media_id in list_stored_media_ids()


def test_retained_media_is_never_deleted(media_id):
    retain_media(media_id)
    make_deletions_due()

    delete_due_media()

    assert media_id in list_stored_media_ids()


def test_media_past_its_grace_period_cannot_be_retained(media_id):
    make_deletions_due()

    with pytest.raises(StorageUnavailableError):
        retain_media(media_id)


def test_failed_deletion_is_retried(app, media_id, tmp_path):
    (tmp_path / "file").touch()
    make_deletions_due()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(app.extensions, "media_storage", DiskStorage(tmp_path / "file"))
        delete_due_media()

    make_deletions_due()
    delete_due_media()

    assert media_id not in list_stored_media_ids()
