"""Factories for places and what belongs to them. They apply no daily limit or duplicate check."""

import math
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import text

from kwispel.config import get_settings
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


def create_scattered_places(count, author, spacing_m=10, **fields):
    """Store `count` water points on a grid to the north-east of UTRECHT, in one transaction."""
    for index in range(count):
        row, column = divmod(index, 20)
        point = offset_position(UTRECHT, row * spacing_m, column * spacing_m)
        content = NewPlace.model_validate(build_place_body(point=point, **fields))
        db.session.add(Place(author=author, **build_columns(content.model_dump())))
    db.session.commit()


def list_stored_media_ids():
    """Return the media id of each file in storage, so each id once for each image size."""
    paths = get_settings().media_directory.rglob("*.jpg")
    return [UUID(path.stem.rpartition("-")[0]) for path in paths]


def list_miscounted_place_ids():
    """Return the places whose counters differ from their rows."""
    query = text("""
        SELECT id FROM places WHERE (confirm_count, rating_count, rating_sum) <> (
            (SELECT count(*) FROM confirmations WHERE place_id = places.id),
            (SELECT count(*) FROM ratings WHERE place_id = places.id),
            (SELECT coalesce(sum(stars), 0) FROM ratings WHERE place_id = places.id)
        )
    """)
    return db.session.scalars(query).all()
