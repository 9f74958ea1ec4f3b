import pytest
import shapely

from kwispel.geodata.coverage import Country, find_country, load_country_areas

# Coastal and border positions. The expected countries are model-labelled.
POSITIONS = [
    ("Scheveningen beach", 4.2775, 52.1135, Country.NL),
    ("Noordwijk beach", 4.4265, 52.244, Country.NL),
    ("Maasvlakte 2 beach", 3.965, 51.955, Country.NL),
    ("De Panne beach", 2.58, 51.1025, Country.BE),
    ("Knokke beach", 3.29, 51.3545, Country.BE),
    ("Schiermonnikoog beach", 6.16, 53.503, Country.NL),
    ("Texel", 4.715, 53.085, Country.NL),
    ("Marker Wadden", 5.365, 52.585, Country.NL),
    ("Hulst", 4.052, 51.28, Country.NL),
    ("Baarle-Nassau west", 4.915, 51.447, Country.NL),
    ("Zondereigen", 4.8735, 51.4015, Country.BE),
    ("Eijsden", 5.709, 50.778, Country.NL),
    ("Gemmenich", 5.997, 50.747, Country.BE),
    ("Aachen", 6.084, 50.776, None),
    ("Emmerich", 6.247, 51.833, None),
    ("Selfkant Tueddern", 5.9, 51.013, None),
    ("Borkum", 6.67, 53.588, None),
    ("Givet", 4.825, 50.138, None),
    ("Bonaire", -68.27, 12.15, None),
]


@pytest.mark.parametrize(("name", "lon", "lat", "expected"), POSITIONS)
def test_position_has_its_country(name, lon, lat, expected):
    assert find_country(lon, lat) == expected, name


def test_gaps_along_the_shared_border_are_covered():
    coverage = shapely.union_all(list(load_country_areas().values()))
    holes = [
        shapely.Polygon(ring) for part in shapely.get_parts(coverage) for ring in part.interiors
    ]
    gap_points = [hole.point_on_surface() for hole in holes if hole.area < 1e-8]

    assert gap_points
    assert all(find_country(point.x, point.y) for point in gap_points)
