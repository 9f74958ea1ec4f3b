"""The places and photos that reports and decisions are about."""

from uuid import UUID

from sqlalchemy import select

from kwispel.errors import NotFoundError
from kwispel.extensions import db
from kwispel.moderation.models import TargetType
from kwispel.moderation.schemas import ModerationTarget
from kwispel.places.locking import lock_places
from kwispel.places.models import Photo, Place


def lock_target(target_type: TargetType, target_id: UUID) -> Place | Photo:
    """Lock the target's place, which every write to one of its photos locks too."""
    target: Place | Photo | None
    if target_type == TargetType.PLACE:
        target = next(iter(lock_places(Place.id == target_id)), None)
    else:
        lock_places(Place.id.in_(select(Photo.place_id).filter_by(id=target_id)))
        target = db.session.get(Photo, target_id, populate_existing=True)
    if target is None:
        raise NotFoundError(target_type, target_id)
    return target


def get_place(target: Place | Photo) -> Place:
    return target.place if isinstance(target, Photo) else target


def get_reference_columns(target: Place | Photo) -> dict[str, UUID | None]:
    """Return the values with which a report or a decision refers to `target`."""
    if isinstance(target, Photo):
        return {"place_id": target.place_id, "photo_id": target.id}
    return {"place_id": target.id, "photo_id": None}


def build_preview(target: Place | Photo) -> ModerationTarget:
    place = get_place(target)
    photo = target if isinstance(target, Photo) else None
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
