import pytest

from kwispel.auth.models import Block, Role
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.places import viewport
from tests.support.places import UTRECHT, build_place_body, create_photo, create_place
from tests.support.users import create_client, create_user

VIEWPORT_URL = "/places?bbox=5,52,6,53"


def is_in_viewport(client, _photo):
    return bool(client.get(VIEWPORT_URL).json["places"])


def is_in_cluster(client, _photo):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(viewport, "MAX_PLACE_COUNT", 0)
        return bool(client.get(VIEWPORT_URL).json["clusters"])


def is_nearby(client, _photo):
    return bool(client.get("/places/nearby", query_string=UTRECHT).json["places"])


def is_in_search(client, _photo):
    return bool(client.get("/places/search?q=kraan").json["places"])


def has_detail(client, photo):
    return client.get(f"/places/{photo.place_id}").status_code == 200


def has_media(client, photo):
    return client.get(f"/media/{photo.media_id}").status_code == 200


def is_duplicate(client, _photo):
    return client.post("/places", json=build_place_body()).status_code == 409


def is_in_detail(client, photo):
    return bool(client.get(f"/places/{photo.place_id}").json["photos"])


def is_thumbnail(client, _photo):
    return client.get(VIEWPORT_URL).json["places"][0]["thumbnailMediaId"] is not None


PLACE_READS = [
    is_in_viewport,
    is_in_cluster,
    is_nearby,
    is_in_search,
    has_detail,
    has_media,
    is_duplicate,
]
PHOTO_READS = [is_in_detail, has_media]


def list_revealing_reads(reads, viewer, photo):
    client = create_client(viewer)
    return [read for read in reads if read(client, photo)]


def create_block(blocker, blocked):
    db.session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    db.session.commit()


@pytest.fixture
def photo_of_hidden_place():
    return create_photo(create_place(hidden=True))


def test_guest_sees_no_hidden_place(photo_of_hidden_place):
    assert list_revealing_reads(PLACE_READS, None, photo_of_hidden_place) == []


def test_member_sees_no_hidden_place(member, photo_of_hidden_place):
    assert list_revealing_reads(PLACE_READS, member, photo_of_hidden_place) == []


def test_suspended_moderator_sees_no_hidden_place(photo_of_hidden_place):
    moderator = create_user(role=Role.MODERATOR, suspended_at=get_current_time())

    assert list_revealing_reads(PLACE_READS, moderator, photo_of_hidden_place) == []


def test_author_sees_their_hidden_place(photo_of_hidden_place):
    author = photo_of_hidden_place.place.author

    assert list_revealing_reads(PLACE_READS, author, photo_of_hidden_place) == PLACE_READS


def test_moderator_sees_a_hidden_place(moderator, photo_of_hidden_place):
    assert list_revealing_reads(PLACE_READS, moderator, photo_of_hidden_place) == PLACE_READS


def test_author_sees_why_their_place_is_hidden(member, member_client):
    place = member_client.get(f"/places/{create_place(member, hidden=True).id}").json

    assert (place["status"], place["hiddenReason"]) == ("hidden", "inappropriate")


def test_guest_sees_no_hidden_photo():
    assert list_revealing_reads([*PHOTO_READS, is_thumbnail], None, create_photo(hidden=True)) == []


def test_author_of_the_place_sees_no_hidden_photo():
    photo = create_photo(hidden=True)

    assert list_revealing_reads([*PHOTO_READS, is_thumbnail], photo.place.author, photo) == []


def test_uploader_sees_their_hidden_photo_but_not_as_the_thumbnail():
    photo = create_photo(hidden=True)

    assert list_revealing_reads([*PHOTO_READS, is_thumbnail], photo.uploader, photo) == PHOTO_READS


def test_moderator_sees_a_hidden_photo(moderator):
    assert list_revealing_reads(PHOTO_READS, moderator, create_photo(hidden=True)) == PHOTO_READS


def test_blocker_sees_no_unverified_place_of_the_blocked_member(member):
    photo = create_photo()
    create_block(member, photo.place.author)

    assert list_revealing_reads(PLACE_READS, member, photo) == []


def test_blocker_sees_a_verified_place_of_the_blocked_member(member):
    photo = create_photo(create_place(confirm_count=3))
    create_block(member, photo.place.author)

    assert list_revealing_reads(PLACE_READS, member, photo) == PLACE_READS


def test_blocker_sees_no_photo_of_the_blocked_member(member):
    photo = create_photo()
    create_block(member, photo.uploader)

    assert list_revealing_reads([*PHOTO_READS, is_thumbnail], member, photo) == []


def test_block_hides_nothing_from_the_blocked_member(member):
    photo = create_photo()
    create_block(photo.place.author, member)

    assert list_revealing_reads(PLACE_READS, member, photo) == PLACE_READS


def test_moderator_can_open_what_they_blocked(moderator):
    photo = create_photo()
    create_block(moderator, photo.place.author)

    assert list_revealing_reads(PLACE_READS, moderator, photo) == [has_detail, has_media]
