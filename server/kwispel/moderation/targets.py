"""The places and photos that reports and decisions are about."""

from uuid import UUID

from sqlalchemy import select

from kwispel.auth.models import User
from kwispel.errors import NotFoundError
from kwispel.extensions import db
from kwispel.moderation.models import TargetType
from kwispel.moderation.schemas import ModerationTarget
from kwispel.places.locking import lock_place
from kwispel.places.models import Photo, Place


def lock_target(target_type: TargetType, target_id: UUID, viewer: User) -> Place | Photo:
    """Lock the place, and for a photo then also the photo. Blocking its uploader is no obstacle."""
    if target_type == TargetType.PLACE:
        return lock_place(target_id, viewer)
    place_id = db.session.scalar(select(Photo.place_id).filter_by(id=target_id))
    if place_id is not None:
        lock_place(place_id, viewer)
    photo = db.session.get(
        Photo, target_id, with_for_update={"key_share": True, "of": Photo}, populate_existing=True
    )
    if photo is None:
        raise NotFoundError("photo", target_id)
    return photo


def get_reference_columns(target: Place | Photo) -> dict[str, UUID | None]:
    """Return the values with which a report or a decision refers to `target`."""
    if isinstance(target, Photo):
        return {"place_id": target.place_id, "photo_id": target.id}
    return {"place_id": target.id, "photo_id": None}


def build_preview(target: Place | Photo) -> ModerationTarget:
    photo, place = (target, target.place) if isinstance(target, Photo) else (None, target)
    author = photo.uploader if photo else place.author
    return ModerationTarget(
        type=TargetType.PHOTO if photo else TargetType.PLACE,
        id=target.id,
        place_id=place.id,
        title=place.title,
        description="" if photo else place.description,
        category=place.category,
        media_id=photo.media_id if photo else None,
        author=author,
        is_author_suspended=author is not None and author.is_suspended,
    )
