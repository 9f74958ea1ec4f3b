"""Adds, serves and deletes photos. For a write, the caller has locked the `user` row."""

from typing import IO
from uuid import UUID

from sqlalchemy import delete, func, select

from kwispel.auth.models import User
from kwispel.errors import ForbiddenError, NotFoundError
from kwispel.extensions import db
from kwispel.media.images import ImageSize
from kwispel.media.service import StoredImage, read_media, retain_media, store_image
from kwispel.places.errors import IdConflictError, PhotoLimitReachedError
from kwispel.places.locking import insert_with_client_id, lock_places, lock_unhidden_place
from kwispel.places.models import Photo, Place
from kwispel.places.visibility import can_open_photo
from kwispel.rate_limits import RateLimit

DAILY_PHOTO_LIMIT = RateLimit("photos", "100 per day")
MAX_PHOTOS_PER_PLACE = 30


def find_repeated_photo(photo_id: UUID, place_id: UUID, user: User) -> Photo | None:
    """Return the photo if `user` has already stored it, as after a lost response."""
    photo = db.session.get(Photo, photo_id)
    if photo is not None and (photo.user_id, photo.place_id) != (user.id, place_id):
        raise IdConflictError(photo_id)
    return photo


def reserve_photo(place_id: UUID, user: User) -> None:
    """Lock the place, check that it takes another photo, and charge the daily limit."""
    lock_unhidden_place(place_id, user)
    photo_count = db.session.scalars(select(func.count()).where(Photo.place_id == place_id)).one()
    if photo_count >= MAX_PHOTOS_PER_PLACE:
        raise PhotoLimitReachedError(place_id, MAX_PHOTOS_PER_PLACE)
    DAILY_PHOTO_LIMIT.charge(user.id)


def prepare_photo(place_id: UUID, file: IO[bytes], user: User) -> StoredImage:
    """Store the image for `add_photo`. Releases every lock, since processing is slow."""
    # A trial run, so that a photo that would be refused costs no processing or storage.
    reserve_photo(place_id, user)
    # Unlike `rollback`, `close` expires no object, which could not be reloaded once deleted.
    db.session.close()
    return store_image(file)


def add_photo(photo_id: UUID, place_id: UUID, image: StoredImage, user: User) -> Photo:
    # The same upload may have been completed by another request in the meantime.
    if repeated_photo := find_repeated_photo(photo_id, place_id, user):
        return repeated_photo
    reserve_photo(place_id, user)
    retain_media(image.media_id)
    photo = Photo(
        id=photo_id,
        place_id=place_id,
        uploader=user,
        media_id=image.media_id,
        width=image.width,
        height=image.height,
    )
    insert_with_client_id(photo)
    db.session.commit()
    return photo


def delete_photo(photo_id: UUID, user: User) -> None:
    """Delete the uploader's own photo, also when its place has since been hidden."""
    query = select(Photo).join(Photo.place).where(Photo.id == photo_id)
    photo = db.session.scalar(query.where(can_open_photo(user) | (Photo.user_id == user.id)))
    if photo is None:
        raise NotFoundError("photo", photo_id)
    if photo.user_id != user.id:
        raise ForbiddenError(f"Only its uploader can delete photo {photo_id}.")
    lock_places(Place.id == photo.place_id)
    db.session.execute(delete(Photo).filter_by(id=photo_id))
    db.session.commit()


def read_photo_file(media_id: UUID, size: ImageSize, viewer: User | None) -> bytes:
    query = select(Photo.id).join(Photo.place).where(Photo.media_id == media_id)
    is_visible = db.session.scalar(query.where(can_open_photo(viewer))) is not None
    # Returns the connection to the pool before the storage, which may be slow, is asked.
    db.session.commit()
    content = read_media(media_id, size) if is_visible else None
    if content is None:
        raise NotFoundError("media", media_id)
    return content
