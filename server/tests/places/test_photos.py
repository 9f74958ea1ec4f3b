from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import delete, func, select, update

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.media.models import MediaDeletion
from kwispel.media.service import MAX_FILE_BYTES, delete_due_media
from kwispel.media.storage import DiskStorage
from kwispel.places import photos
from kwispel.places.models import Photo
from tests.support.places import (
    build_image_file,
    create_photo,
    create_place,
    list_stored_media_ids,
    upload_photo,
)
from tests.support.users import create_client


def get_image_size(client, url):
    return Image.open(BytesIO(client.get(url).data)).size


def test_uploaded_photo_is_in_the_detail(member_client):
    place = create_place()

    response = upload_photo(member_client, place)

    assert response.status_code == 201
    assert member_client.get(f"/places/{place.id}").json["photos"] == [response.json]


def test_media_has_a_full_size_and_a_thumbnail(member_client, guest_client):
    photo = upload_photo(member_client, create_place(), build_image_file((1600, 1200))).json
    url = f"/media/{photo['mediaId']}"

    assert get_image_size(guest_client, url) == (photo["width"], photo["height"]) == (1600, 1200)
    assert get_image_size(guest_client, f"{url}?size=thumbnail") == (480, 360)


def test_media_is_cached_only_on_the_device(guest_client):
    response = guest_client.get(f"/media/{create_photo().media_id}")

    assert response.headers["Cache-Control"] == "private, max-age=3600"


def test_unchanged_media_is_not_sent_again(guest_client):
    url = f"/media/{create_photo().media_id}"

    response = guest_client.get(
        url, headers={"If-None-Match": guest_client.get(url).headers["ETag"]}
    )

    assert response.status_code == 304


def test_oldest_photo_is_the_thumbnail(guest_client):
    oldest = create_photo()
    create_photo(oldest.place)

    place = guest_client.get(f"/places/{oldest.place_id}").json

    assert place["thumbnailMediaId"] == str(oldest.media_id)


def test_guest_cannot_upload(guest_client):
    assert upload_photo(guest_client, create_place()).status_code == 401


def test_upload_needs_a_file(member_client):
    response = member_client.post(f"/places/{create_place().id}/photos", data={"file": "text"})

    assert response.json["code"] == "validation_failed"


def test_unsupported_image_names_the_cause(member_client):
    response = upload_photo(member_client, create_place(), BytesIO(b"not an image"))

    assert (response.status_code, response.json["details"]) == (415, {"reason": "unknown_format"})


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_file_over_10_mb_is_refused(member_client, byte_count):
    response = upload_photo(member_client, create_place(), BytesIO(bytes(byte_count)))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_repeated_id_returns_the_stored_photo(member_client):
    place = create_place()
    first = upload_photo(member_client, place, id=uuid4())

    repeat = upload_photo(member_client, place, id=first.json["id"])

    assert (repeat.status_code, repeat.json) == (200, first.json)


def test_id_of_another_member_is_a_conflict(member_client):
    photo = create_photo()

    assert upload_photo(member_client, photo.place, id=photo.id).json["code"] == "id_conflict"


def test_31st_photo_of_a_place_is_refused(member, member_client):
    place = create_place()
    for _ in range(29):
        create_photo(place, member)

    responses = [upload_photo(member_client, place) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 409]
    assert responses[1].json["code"] == "photo_limit_reached"


def test_daily_limit_charges_each_stored_photo_once(member, member_client):
    for _ in range(98):
        photos.DAILY_PHOTO_LIMIT.charge(member.id)
    place = create_place()
    upload_photo(member_client, place, BytesIO(b"not an image"))

    status_codes = [upload_photo(member_client, place).status_code for _ in range(3)]

    assert status_codes == [201, 201, 429]


def test_only_the_uploader_deletes_a_photo():
    photo = create_photo()

    assert create_client(photo.place.author).delete(f"/photos/{photo.id}").status_code == 403


def test_uploader_deletes_their_photo_of_a_hidden_place():
    photo = create_photo(create_place(hidden=True))

    assert create_client(photo.uploader).delete(f"/photos/{photo.id}").status_code == 204


def delete_by_route(photo):
    create_client(photo.uploader).delete(f"/photos/{photo.id}")


def delete_with_place(photo):
    create_client(photo.place.author).delete(f"/places/{photo.place_id}")


def delete_with_uploader(photo):
    db.session.execute(delete(User).filter_by(id=photo.user_id))
    db.session.commit()


@pytest.mark.parametrize("delete_row", [delete_by_route, delete_with_place, delete_with_uploader])
def test_files_leave_with_their_row(delete_row):
    deleted, kept = create_photo(), create_photo()

    delete_row(deleted)
    delete_due_media()

    assert deleted.media_id not in list_stored_media_ids()
    assert kept.media_id in list_stored_media_ids()


def test_failure_after_the_files_are_written_leaves_no_orphan(member_client, monkeypatch):
    def fail_insert(_photo):
        raise RuntimeError("The worker crashed.")

    monkeypatch.setattr(photos, "insert_with_client_id", fail_insert)
    upload_photo(member_client, create_place())
    media_id = db.session.scalars(
        update(MediaDeletion).values(due_at=func.now()).returning(MediaDeletion.media_id)
    ).one()
    assert media_id in list_stored_media_ids()

    delete_due_media()

    assert media_id not in list_stored_media_ids()


def test_unwritable_storage_answers_503_and_stores_no_row(
    app, member_client, tmp_path, monkeypatch
):
    (tmp_path / "file").touch()
    monkeypatch.setitem(app.extensions, "media_storage", DiskStorage(tmp_path / "file"))

    response = upload_photo(member_client, create_place())

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert db.session.scalars(select(Photo)).all() == []
