"""The cases that the app's tests run as well, so that both sides judge input alike."""

import json
from pathlib import Path

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.places.geometry import cast_to_geography, measure_area_m2
from tests.support.places import build_place_body, build_rectangle

CASES_DIRECTORY = Path(__file__).parents[3] / "test" / "cases"


def parametrize_cases(file_name, *, is_valid):
    cases = json.loads((CASES_DIRECTORY / file_name).read_text())
    selected = [case for case in cases if (case["fault"] is None) == is_valid]
    return pytest.mark.parametrize("case", selected, ids=lambda case: case["name"])


def add_zone(client, **fields):
    return client.post("/places", json=build_place_body("offleash_zone", **fields)).json


@parametrize_cases("polygons.json", is_valid=True)
def test_valid_polygon_has_its_area(member_client, case):
    zone = add_zone(member_client, polygon=case["polygon"])

    assert zone["areaM2"] == pytest.approx(case["areaM2"], rel=1e-4, abs=0.2)


@parametrize_cases("polygons.json", is_valid=False)
def test_invalid_polygon_names_its_fault(member_client, case):
    error = add_zone(member_client, polygon=case["polygon"])

    assert (error["code"], error["details"]) == ("invalid_polygon", {"reason": case["fault"]})


@parametrize_cases("text.json", is_valid=True)
def test_valid_text_is_normalized(member_client, case):
    zone = add_zone(member_client, **{case["field"]: case["input"]})

    assert zone[case["field"]] == case["normalized"]


@parametrize_cases("text.json", is_valid=False)
def test_invalid_text_names_its_field(member_client, case):
    error = add_zone(member_client, **{case["field"]: case["input"]})

    assert list(error["details"]["fields"]) == [case["field"]]


@given(st.floats(49.5, 53.6), st.floats(10, 5000), st.floats(10, 5000))
def test_area_matches_the_geodesic_area_of_postgis(lat, width_m, height_m):
    polygon = shapely.Polygon(build_rectangle({"lat": lat, "lon": 5}, width_m, height_m))

    geography = cast_to_geography(func.ST_GeomFromText(polygon.wkt, 4326))
    geodesic_area_m2 = db.session.scalar(select(func.ST_Area(geography)))

    assert measure_area_m2(polygon) == pytest.approx(geodesic_area_m2, rel=1e-4)
