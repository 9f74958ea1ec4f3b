"""Factories for places and what belongs to them. They apply no daily limit or duplicate check."""

import math
from io import BytesIO
from uuid import uuid4

from PIL import Image

from kwispel.extensions import db
from kwispel.media.service import retain_media, store_image
from kwispel.places.content import build_columns
from kwispel.places.enums import Category, ReportReason
from kwispel.places.feedback import update_counters
from kwispel.places.inputs import NewPlace, PlaceChanges
from kwispel.places.models import Confirmation, Photo, Place, Rating
from tests.support.users import create_user

UTRECHT = {"lat": 52.0907, "lon": 5.1214}
METRES_PER_DEGREE = 111_270


def offset_position(origin, north_m=0, east_m=0):
    """Return the position at an offset from `origin`, which is a place or a position."""
    lat, lon = (origin.lat, origin.lon) if isinstance(origin, Place) else origin.values()
    return {
        "lat": lat + north_m / METRES_PER_DEGREE,
        "lon": lon + east_m / (METRES_PER_DEGREE * math.cos(math.radians(lat))),
    }


def build_rectangle(south_west=UTRECHT, width_m=200, height_m=100):
    offsets = [(0, 0), (0, width_m), (height_m, width_m), (height_m, 0)]
    corners = [offset_position(south_west, north_m, east_m) for north_m, east_m in offsets]
    return [[corner["lon"], corner["lat"]] for corner in corners]


def build_place_body(category="water_point", **fields):
    """Return a valid body for POST /places, with `fields` replacing the defaults."""
    body = {"id": str(uuid4()), "category": category, "title": "Kraan bij vijver"}
    if Category(category).is_zone:
        body |= {"polygon": build_rectangle(), "seasonal": False}
    else:
        body |= {"point": UTRECHT}
    if category == Category.HOSPITALITY:
        body |= {"venueType": "cafe", "dogsInside": True}
    return body | fields


def create_place(author=None, *, confirm_count=0, ratings=(), hidden=False, **fields):
    """Store a place. `fields` are those of NewPlace, and `ratings` are stars of new members."""
    defaults = NewPlace.model_validate(build_place_body(fields.get("category", "water_point")))
    content = PlaceChanges.model_validate(defaults.model_dump() | fields)
    place = Place(author=author or create_user(), **build_columns(content.model_dump()))
    if hidden:
        place.hide(ReportReason.INAPPROPRIATE)
    db.session.add(place)
    db.session.commit()
    for _ in range(confirm_count):
        create_confirmation(place, create_user())
    for stars in ratings:
        create_rating(place, create_user(), stars)
    return place


def create_confirmation(place, user):
    db.session.add(Confirmation(place_id=place.id, user_id=user.id, distance_m=0))
    commit_counters(place)


def create_rating(place, user, stars):
    db.session.add(Rating(place_id=place.id, user_id=user.id, stars=stars))
    commit_counters(place)


def commit_counters(place):
    update_counters([place.id])
    db.session.commit()
    db.session.refresh(place)


def build_image_file(size=(40, 30), mode="RGB", color="red", image_format="JPEG", **save_options):
    file = BytesIO()
    Image.new(mode, size, color).save(file, image_format, **save_options)
    file.seek(0)
    return file


def create_photo(place=None, uploader=None, *, hidden=False):
    """Store a photo with its files."""
    place, uploader = place or create_place(), uploader or create_user()
    image = store_image(build_image_file())
    retain_media(image.media_id)
    photo = Photo(place=place, uploader=uploader, **vars(image))
    if hidden:
        photo.hide(ReportReason.INAPPROPRIATE)
    db.session.add(photo)
    db.session.commit()
    return photo


def upload_photo(client, place, file=None, **form):
    data = {"file": (file or build_image_file(), "photo.jpg"), **form}
    return client.post(f"/places/{place.id}/photos", data=data)
