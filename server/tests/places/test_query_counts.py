import pytest

from tests.support.database import record_queries
from tests.support.places import create_photo, create_place


def count_queries(client, url):
    with record_queries() as statements:
        assert client.get(url).status_code == 200
    return len(statements)


@pytest.mark.parametrize(
    ("url", "expected_count"),
    [
        ("/places?bbox=5,52,6,53", 1),
        ("/places/nearby?lat=52&lon=5", 1),
        ("/places/search?q=kraan", 1),
    ],
)
@pytest.mark.parametrize("place_count", [1, 5])
def test_list_takes_a_fixed_number_of_queries(guest_client, url, expected_count, place_count):
    for _ in range(place_count):
        create_photo()

    assert count_queries(guest_client, url) == expected_count


@pytest.mark.parametrize("row_count", [1, 5])
def test_detail_takes_a_fixed_number_of_queries(member_client, row_count):
    place = create_place(confirm_count=row_count, ratings=[4] * row_count)
    for _ in range(row_count):
        create_photo(place)

    # The session, the place with its author, and the photos with their uploaders.
    assert count_queries(member_client, f"/places/{place.id}") == 3
