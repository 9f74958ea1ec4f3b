import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kwispel.geodata.geocoder.keys import list_one_edit_variants
from tests.geodata.extracts import BRUSSELS, UTRECHT
from tests.support.database import record_queries
from tests.support.users import create_client

pytestmark = pytest.mark.usefixtures("map_data")


def list_results(query, near=None):
    position = {"lon": near[0], "lat": near[1]} if near else {}
    return create_client().get("/geocode", query_string={"q": query, **position}).json["results"]


def list_names(query, near=None):
    return [result["name"] for result in list_results(query, near)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("liege", "Liège"),
        ("Luik", "Liège"),
        ("Elsene", "Ixelles"),
        ("den bosch", "'s-Hertogenbosch"),
        ("’s hertogenbosch", "'s-Hertogenbosch"),
        ("Ĳmuiden", "IJmuiden"),
        ("utrehct", "Utrecht"),
        ("amst", "Amsterdam"),
        ("amstred", "Amsterdam"),
        ("st niklaas", "Sint-Niklaas"),
        ("centraal utrecht", "Utrecht Centraal"),
        ("overvecht", "Overvecht"),
        ("Gent, België", "Gent"),
        ("Bergen aan Zee", "Bergen aan Zee"),
        ("son en breugel", "Son en Breugel"),
        ("utrecht leidsche rijn", "Utrecht Leidsche Rijn"),
    ],
)
def test_bundled_name_comes_first(query, expected):
    assert list_names(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("oudegr", "Oudegracht"),
        ("reigerstraat", "Burgemeester Reigerstraat"),
        ("Burg. Reigerstr.", "Burgemeester Reigerstraat"),
        ("St. Jacobsstraat", "Sint Jacobsstraat"),
        ("eerste daalsedijk", "1e Daalsedijk"),
        ("1e daalsedijk", "1e Daalsedijk"),
        ("plein 1944", "Plein 1944"),
        ("bd anspach", "Boulevard Anspach - Anspachlaan"),
        ("anspach boulevard", "Boulevard Anspach - Anspachlaan"),
        ("wilhelminapark", "Wilhelminapark"),
        ("kleindorp", "Kleindorp"),
        ("3511 AB Utrecht", "3511 AB"),
    ],
)
def test_imported_name_comes_first(query, expected):
    assert list_names(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Oudegracht 99", "99"),
        ("oudegracht99", "99"),
        ("Oudegracht 99a", "99A"),
        ("Oudegracht 99-A Utrecht", "99A"),
        ("Oudegracht 9-2", "9-2"),
        ("Oudegracht 92", "92"),
        ("Oudegracht 43 bs", "43-BS"),
        ("Oudegracht 16", "16"),
        ("Oudegracht 7", "7B"),
        ("3511AB 99", "99"),
        ("Utrecht, Oudegracht 99", "99"),
        ("Oudegracht 99, 3511 AB Utrecht", "99"),
        ("Oudegracht 99 utr", "99"),
        ("Oudegrahct 99 Utrecht", "99"),
        ("Oudegracht 99 Utrehct", "99"),
        ("Oudegrahct 99 a Utrecht", "99A"),
        ("Utrecht, Oudegrahct 99", "99"),
    ],
)
def test_address_comes_first(query, expected):
    assert list_names(query)[0] == f"Oudegracht {expected}"


@pytest.mark.parametrize(
    ("query", "other_query"), [("3511 AB", "3511ab"), ("Oudegracht 99", "99 oudegracht utrecht")]
)
def test_equivalent_queries_have_the_same_results(query, other_query):
    assert list_results(query) == list_results(other_query) != []


def test_address_has_its_position_postcode_and_town():
    assert list_results("Oudegracht 99")[0] == {
        "name": "Oudegracht 99",
        "matchedName": None,
        "kind": "address",
        "parent": "3511 AB Utrecht",
        "country": "NL",
        "lon": 5.12,
        "lat": 52.09009,
    }


def test_address_with_a_typo_needs_one_typo_lookup():
    with record_queries() as statements:
        list_results("Oudegrahct 99 Utrecht")

    # The whole query as a name, the stored names, the town, the street and the house number.
    assert len(statements) == 5


def test_unknown_house_number_gives_the_street():
    assert list_names("Oudegracht 500") == ["Oudegracht"]


def test_unknown_street_gives_the_town():
    assert list_names("Ginnekenweg 12, Breda") == ["Breda"]


def test_unknown_part_of_a_district_gives_the_district():
    assert list_names("Cadzand-Bad") == ["Cadzand"]


def test_last_word_of_a_district_does_not_give_the_district():
    assert list_results("qqqqxxxx zon") == []


def test_unknown_name_in_an_ambiguous_district_has_no_results():
    assert list_results("qqqqxxxx centrum") == []


@pytest.mark.parametrize("query", ["Vaartstraat", "Rue du Canal", "rue canal bruxelles"])
def test_brussels_street_is_one_result_in_either_language(query):
    assert list_names(query) == ["Rue du Canal - Vaartstraat"]


def test_house_gets_its_street_from_a_relation():
    assert list_names("vaartstraat 27") == ["Rue du Canal - Vaartstraat 27"]


def test_result_tells_which_alternate_name_matched():
    assert list_results("luik")[0]["matchedName"] == "Luik"


def test_town_is_listed_once_and_before_its_station():
    near_station = (5.7057, 50.8498)

    results = list_results("maastricht", near_station)

    assert [each["kind"] for each in results if each["name"] == "Maastricht"] == [
        "locality",
        "station",
    ]


def test_town_has_the_province_of_its_own_municipality():
    """Limburg has a municipality named Bergen too."""
    near_alkmaar = (4.75, 52.63)

    assert list_results("bergen", near_alkmaar)[0]["parent"] == "Noord-Holland"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Bergen NH", ("Bergen", "Noord-Holland")),
        ("Bergen (N.H.)", ("Bergen", "Noord-Holland")),
        ("Bergen L", ("Bergen", "Limburg")),
        ("Bergen, Limburg", ("Bergen", "Limburg")),
        ("Spa Luik", ("Spa", "Liège")),
        ("Hengelo Gld", ("Hengelo", "Bronckhorst")),
        ("Hasselt Ov", ("Hasselt", "Zwartewaterland")),
    ],
)
def test_province_chooses_between_namesakes(query, expected):
    result = list_results(query)[0]

    assert (result["name"], result["parent"]) == expected


def test_town_of_an_address_can_have_its_province():
    assert list_names("Oudegracht 99 Utrecht Ut")[0] == "Oudegracht 99"


def test_larger_namesake_comes_first():
    assert list_results("hasselt")[0]["country"] == "BE"


@pytest.mark.parametrize(("near", "expected"), [(UTRECHT, "NL"), (BRUSSELS, "BE")])
def test_nearer_namesake_comes_first(near, expected):
    assert list_results("kerkstraat", near)[0]["country"] == expected


def test_nearby_street_comes_before_a_distant_town():
    assert list_names("sint ja", UTRECHT)[0] == "Sint Jacobsstraat"


def test_named_town_outweighs_the_position():
    assert [each["parent"] for each in list_results("kerkstraat utrecht", BRUSSELS)] == ["Utrecht"]


def test_at_most_eight_results():
    assert len(list_results("s")) == 8


@pytest.mark.parametrize("query", ["%", "_", "🐕", "#", "\\", "qqqqxxxx"])
def test_text_that_names_nothing_has_no_results(query):
    assert list_results(query) == []


@pytest.mark.parametrize("query", ["\x00", " ", "a" * 101])
def test_empty_or_overlong_query_is_refused(guest_client, query):
    assert guest_client.get("/geocode", query_string={"q": query}).status_code == 422


@settings(max_examples=40)
@given(st.sampled_from(sorted(list_one_edit_variants("reigerstraat"))))
def test_any_one_typo_is_forgiven(query):
    assert "Burgemeester Reigerstraat" in list_names(query)[:3]


@settings(max_examples=60)
@given(st.text(max_size=100) | st.text("ab 19-", max_size=100))
def test_no_query_is_a_server_error(query):
    assert create_client().get("/geocode", query_string={"q": query}).status_code in (200, 422)
