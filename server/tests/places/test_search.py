import pytest

from tests.support.places import UTRECHT, create_place, create_scattered_places, offset_position


def list_titles(client, path, **parameters):
    return [place["title"] for place in client.get(path, query_string=parameters).json["places"]]


def search_titles(client, text, **position):
    return list_titles(client, "/places/search", q=text, **position)


@pytest.mark.parametrize("text", ["’t hoekje", "t hoekje", "CAFE 't", "oekj", "hoekje café"])
def test_search_ignores_case_accents_punctuation_and_word_order(guest_client, text):
    create_place(title="Café 't Hoekje")
    create_place(title="De Bosrand")

    assert search_titles(guest_client, text) == ["Café 't Hoekje"]


@pytest.mark.parametrize("text", ["%", "_", "🐕", "\\", "k%n"])
def test_wildcard_is_not_a_pattern(guest_client, text):
    create_place(title="De Bosrand")

    assert search_titles(guest_client, text) == []


@pytest.mark.parametrize("text", ["", "\0", "a" * 101])
def test_empty_or_long_text_is_refused(guest_client, text):
    assert guest_client.get("/places/search", query_string={"q": text}).status_code == 422


def test_title_that_starts_with_the_text_comes_first(guest_client):
    create_place(title="Achter het bos")
    create_place(title="Bospad", point=offset_position(UTRECHT, 9000))

    assert search_titles(guest_client, "bos", **UTRECHT) == ["Bospad", "Achter het bos"]


def test_equal_matches_are_ordered_by_distance(guest_client):
    create_place(title="Bos A", point=offset_position(UTRECHT, 9000))
    create_place(title="Bos B")

    assert search_titles(guest_client, "bos", **UTRECHT) == ["Bos B", "Bos A"]


def test_nearby_is_ordered_by_metres_and_not_degrees(guest_client):
    create_place(title="North", point=offset_position(UTRECHT, north_m=1000))
    create_place(title="East", point=offset_position(UTRECHT, east_m=900))

    assert list_titles(guest_client, "/places/nearby", **UTRECHT) == ["East", "North"]


def test_nearby_lists_50_places(guest_client, member):
    create_scattered_places(51, member)

    assert len(list_titles(guest_client, "/places/nearby", **UTRECHT)) == 50
